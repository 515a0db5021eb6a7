import { formatDuration } from '@hourwick/core/calendar';
import { categoryOf, isDeepWork, type TimeEntry } from '@hourwick/core/model';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GlyphTile } from '@/components/ui/Glyph';
import { categoryGlyph } from '@/components/ui/glyphs';
import { Tap, type TapProps } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/use-room';
import { useData } from '@/providers/tracker';
import { colors, layout, space, tint } from '@/theme';

export const openEntry = ({ id }: TimeEntry) => router.navigate({ pathname: '/entry', params: { id } });

export interface EntryCardProps extends TapProps {
  entry: TimeEntry;
  length: number;
  when: string;
  remark?: string | null;
}

export function EntryCard({ entry, length, when, remark, ...rest }: EntryCardProps) {
  const { name, color, icon } = categoryOf(useData('categories'), entry.categoryId);
  const badge = entry.source === 'pomodoro' ? 'Focus' : isDeepWork(entry) ? 'Deep' : null;
  const duration = formatDuration(length);
  // With large text, the duration wraps below the title.
  const flexBasis = useTextScale() > 1.3 ? '100%' : '52%';
  return (
    <Tap
      aria-label={[entry.title, name, when, duration, isDeepWork(entry) && 'deep work', remark]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openEntry(entry)}
      {...rest}
      style={[layout.frosted, layout.row, styles.card]}
    >
      <View style={[styles.bar, { backgroundColor: color }]} />
      <GlyphTile name={categoryGlyph(icon)} color={color} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Txt kind="strong" numberOfLines={2} style={[styles.title, { flexBasis }]}>
            {entry.title ?? name}
          </Txt>
          <Txt kind="strong" tabular>
            {duration}
          </Txt>
        </View>
        <View style={styles.details}>
          <Txt kind="caption" tabular style={layout.shrink}>
            {when}
          </Txt>
          {badge && (
            <Txt kind="eyebrow" style={styles.badge}>
              {badge}
            </Txt>
          )}
        </View>
        {remark ? (
          <Txt kind="caption" numberOfLines={2}>
            {remark}
          </Txt>
        ) : null}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', paddingHorizontal: space.lg, paddingVertical: space.md - 1 },
  bar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  title: { flexGrow: 1, flexShrink: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: 7,
    borderRadius: space.sm,
    fontSize: 10,
    color: colors.accent,
    backgroundColor: tint(colors.accent, 0.16),
  },
});
