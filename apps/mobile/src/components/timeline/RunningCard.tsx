import { formatTime } from '@hourwick/core/calendar';
import { categoryOf, type TimeEntry, toInstant } from '@hourwick/core/model';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stopwatch } from '@/components/shell/Clocks';
import { Glyph, GlyphTile } from '@/components/ui/Glyph';
import { categoryGlyph } from '@/components/ui/glyphs';
import { RoundButton } from '@/components/ui/RoundButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/use-room';
import { useStopTracking } from '@/hooks/use-tap-action';
import { useData, useLocale } from '@/providers/tracker';
import { colors, layout, space, tint } from '@/theme';

import { EarlierSheet } from './EarlierSheet';
import { openEntry } from './EntryCard';

const MIN_TITLE_WIDTH = 76;

export function RunningCard({ entry }: { entry: TimeEntry }) {
  const stopTracking = useStopTracking();
  const locale = useLocale();
  const textScale = useTextScale();
  const { name, color, icon } = categoryOf(useData('categories'), entry.categoryId);
  const [isMoving, setIsMoving] = useState(false);
  const start = toInstant(entry.start);

  return (
    <View
      testID="running-card"
      style={[layout.frosted, { borderColor: tint(color, 0.45), backgroundColor: tint(color, 0.12) }]}
    >
      <View style={[layout.row, styles.main]}>
        <Tap
          accessibilityHint="Edits the running entry"
          onPress={() => openEntry(entry)}
          style={[layout.fill, layout.row]}
        >
          <GlyphTile name={categoryGlyph(icon)} color={color} />
          <View style={[layout.fill, layout.spread]}>
            <View style={[styles.text, { flexBasis: MIN_TITLE_WIDTH * textScale }]}>
              <Txt kind="eyebrow" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                Running
              </Txt>
              <Txt kind="strong" numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {entry.title ?? name}
              </Txt>
            </View>
            <Stopwatch since={entry.start} kind="figure" />
          </View>
        </Tap>
        <RoundButton label="Stop" glyph="square" solid={color} onPress={stopTracking} />
      </View>
      <Tap
        aria-label="Switched earlier"
        onPress={() => setIsMoving(true)}
        style={[layout.spread, styles.earlier]}
      >
        <Txt kind="caption" tabular>
          Since {formatTime(start, locale)}
        </Txt>
        <View style={[layout.tightRow, layout.shrink]}>
          <Glyph name="rotate-ccw" size={14} />
          <Txt kind="caption" color={colors.text}>
            Switched earlier?
          </Txt>
        </View>
      </Tap>
      {isMoving && <EarlierSheet start={start} onClose={() => setIsMoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  main: { paddingHorizontal: space.lg, paddingVertical: space.md },
  text: { flexGrow: 1, flexShrink: 1 },
  earlier: {
    alignContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.frost,
  },
});
