import type { TimerView } from '@hourwick/core/timer';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Glyph } from '@/components/ui/Glyph';
import { categoryGlyph } from '@/components/ui/glyphs';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { layout, radius, space } from '@/theme';

/** The category and title that the session's entry will carry. */
export function SubjectButton({ category, title }: Pick<TimerView, 'category' | 'title'>) {
  const subject = title ? `${category.name} · ${title}` : category.name;
  return (
    <Tap
      aria-label={`Category and title: ${subject}`}
      onPress={() => router.navigate('/focus-subject')}
      style={[layout.frosted, layout.tightRow, styles.button]}
    >
      <Glyph name={categoryGlyph(category.icon)} size={16} color={category.color} />
      <Txt kind="label" numberOfLines={1} style={layout.shrink}>
        {subject}
      </Txt>
      <Glyph name="chevron-down" size={16} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%', paddingHorizontal: space.lg, borderRadius: radius.pill },
});
