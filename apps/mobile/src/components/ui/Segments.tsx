import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, space } from '@/theme';

import { Tap } from './Tap';
import { Txt } from './Txt';

export interface SegmentsProps<T extends string> {
  label: string;
  options: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
}

export function Segments<T extends string>({ label, options, value, onChange }: SegmentsProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {(Object.keys(options) as T[]).map((option) => (
        <Tap
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={styles.segment}
        >
          <View style={[layout.centre, styles.thumb, option === value && styles.chosen]}>
            <Txt kind="label" color={option === value ? colors.text : colors.muted}>
              {options[option]}
            </Txt>
          </View>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.frost,
  },
  segment: { flexGrow: 1, minWidth: '33%', padding: space.xs },
  thumb: { flexGrow: 1, paddingHorizontal: space.xs, borderRadius: radius.control - 3 },
  chosen: { backgroundColor: colors.frostStrong },
});
