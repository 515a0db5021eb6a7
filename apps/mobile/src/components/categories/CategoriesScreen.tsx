import { describeGoal } from '@hourwick/core/analytics';
import { moveCategory, setArchived } from '@hourwick/core/categories';
import { activeCategories, type Category } from '@hourwick/core/model';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page, PageScroll } from '@/components/shell/Page';
import { ActionButton } from '@/components/ui/ActionButton';
import { GlyphTile } from '@/components/ui/Glyph';
import { categoryGlyph } from '@/components/ui/glyphs';
import { RoundButton } from '@/components/ui/RoundButton';
import { RowGroup } from '@/components/ui/Rows';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useTextScale } from '@/hooks/use-room';
import { useData, useTracker } from '@/providers/tracker';
import { layout, space } from '@/theme';

function CategoryLine({ category, children }: { category: Category; children: ReactNode }) {
  const { id, name, icon, color, productive, goal } = category;
  const flexBasis = 160 * useTextScale();
  const detail = [productive ? 'Productive' : 'Not productive', goal && describeGoal(goal)]
    .filter(Boolean)
    .join('\n');
  return (
    <View style={styles.line}>
      <Tap
        aria-label={`Edit ${name}`}
        accessibilityHint={detail}
        onPress={() => router.navigate({ pathname: '/category', params: { id } })}
        style={[layout.row, styles.main, { flexBasis }]}
      >
        <GlyphTile name={categoryGlyph(icon)} color={color} />
        <View style={layout.fill}>
          <Txt kind="strong">{name}</Txt>
          <Txt kind="caption">{detail}</Txt>
        </View>
      </Tap>
      <View style={styles.tools}>{children}</View>
    </View>
  );
}

export function CategoriesScreen() {
  const tracker = useTracker();
  const categories = useData('categories');
  const active = activeCategories(categories);
  const archived = categories.filter((category) => category.archived);
  return (
    <Page title="Categories">
      <PageScroll>
        <ActionButton label="Add category" glyph="plus" onPress={() => router.navigate('/category')} />
        <RowGroup footnote="Tap one to rename it, change its look or give it a goal.">
          {active.map((category, index) => (
            <CategoryLine key={category.id} category={category}>
              <RoundButton
                bare
                label={`Move ${category.name} up`}
                glyph="arrow-up"
                disabled={index === 0}
                onPress={() => tracker.run(moveCategory(category.id, -1))}
              />
              <RoundButton
                bare
                label={`Move ${category.name} down`}
                glyph="arrow-down"
                disabled={index === active.length - 1}
                onPress={() => tracker.run(moveCategory(category.id, 1))}
              />
            </CategoryLine>
          ))}
        </RowGroup>
        {archived.length > 0 && (
          <RowGroup title="Archived" footnote="These stay in your history and figures.">
            {archived.map((category) => (
              <CategoryLine key={category.id} category={category}>
                <RoundButton
                  bare
                  label={`Restore ${category.name}`}
                  glyph="archive-restore"
                  onPress={() => tracker.run(setArchived(category.id, false))}
                />
              </CategoryLine>
            ))}
          </RowGroup>
        )}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: space.xs,
  },
  main: { flexGrow: 1, flexShrink: 1, paddingLeft: space.md, paddingVertical: space.md },
  tools: { flexDirection: 'row' },
});
