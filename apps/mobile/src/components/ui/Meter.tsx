import { clamp } from '@hourwick/core/model';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '@/theme';

export interface MeterProps {
  fraction: number;
  /** Without one, the meter is decoration beside text that says the same. */
  label?: string;
  color?: string;
  height?: number;
}

export function Meter({ fraction, label, color = colors.accent, height = 6 }: MeterProps) {
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      {...(label && {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      })}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.hairline },
});
