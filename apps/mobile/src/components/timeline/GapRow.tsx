import { formatDuration } from '@hourwick/core/calendar';
import { lengthOf, type Span } from '@hourwick/core/model';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { colors, layout } from '@/theme';

export interface GapRowProps extends Span {
  onPress: (gap: Span) => void;
}

export const GapRow = memo(function GapRow({ onPress, ...gap }: GapRowProps) {
  return (
    <Tap
      testID="gap-row"
      accessibilityHint="Fills the gap"
      onPress={() => onPress(gap)}
      style={[layout.column, layout.tightRow, styles.row]}
    >
      <Glyph name="plus" size={14} color={colors.muted} />
      <Txt kind="caption" tabular style={layout.shrink}>
        {formatDuration(lengthOf(gap))} untracked
      </Txt>
    </Tap>
  );
});

const styles = StyleSheet.create({ row: { paddingLeft: 48 } });
