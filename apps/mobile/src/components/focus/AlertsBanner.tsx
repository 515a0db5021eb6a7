import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTracked, useTracker } from '@/providers/tracker';
import { colors, layout, space, tint } from '@/theme';

export interface AlertsBannerProps {
  text: string;
  /** Something should ring, so the banner shows even if the system has not asked yet. */
  isNeeded: boolean;
}

export function AlertsBanner({ text, isNeeded }: AlertsBannerProps) {
  const tracker = useTracker();
  const access = useTracked((state) => state.alertAccess);
  if (access === 'allowed' || (access === 'unasked' && !isNeeded)) return null;
  return (
    <Tap onPress={() => tracker.allowAlerts()} style={[layout.frosted, layout.row, styles.banner]}>
      <Glyph name="bell-off" size={16} color={colors.accent} />
      <Txt kind="caption" color={colors.text} style={layout.fill}>
        {text}
      </Txt>
      <Glyph name="chevron-right" size={16} color={colors.muted} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderColor: tint(colors.accent, 0.35),
    backgroundColor: tint(colors.accent, 0.1),
  },
});
