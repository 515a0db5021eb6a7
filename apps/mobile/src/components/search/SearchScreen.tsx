import { formatDate, formatDuration, formatTime } from '@hourwick/core/calendar';
import { type Block, searchEntries, type SearchQuery, type SearchResult } from '@hourwick/core/entries';
import { JobCancelled, runJob } from '@hourwick/core/jobs';
import { isLoaded, lengthOf, plural } from '@hourwick/core/model';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CategoryPill } from '@/components/categories/CategoryPills';
import { Page, PageScroll } from '@/components/shell/Page';
import { EntryCard } from '@/components/timeline/EntryCard';
import { Blank, ReadingHistory } from '@/components/ui/Blank';
import { Pill } from '@/components/ui/Pill';
import { PillStrip } from '@/components/ui/PillStrip';
import { BareTextBox } from '@/components/ui/TextBox';
import { Txt } from '@/components/ui/Txt';
import { useData, useLocale, useToday, useTracked } from '@/providers/tracker';
import { layout, space } from '@/theme';

/** The latest finished search. A new query or new data cancels the one under way. */
function useSearch(query: SearchQuery | null) {
  const data = useTracked((state) => state.ledger.data);
  const [found, setFound] = useState<SearchResult & { query: SearchQuery }>();
  useEffect(() => {
    if (!query || !isLoaded(data)) return;
    const signal = { aborted: false };
    runJob(searchEntries(data, query, Date.now()), { signal }).then(
      (result) => setFound({ ...result, query }),
      (error: unknown) => {
        if (!(error instanceof JobCancelled)) throw error;
      },
    );
    return () => {
      signal.aborted = true;
    };
  }, [data, query]);
  return found;
}

function Match({ block }: { block: Block }) {
  const locale = useLocale();
  const when = `${formatDate(locale.calendar.dayOf(block.start), useToday())}, ${formatTime(block.start, locale)}`;
  return (
    <View style={[layout.column, styles.match]}>
      <EntryCard
        testID="search-row"
        entry={block.entry}
        length={lengthOf(block)}
        when={when}
        remark={block.entry.note}
      />
    </View>
  );
}

const renderMatch = ({ item }: { item: Block }) => <Match block={item} />;

export function SearchScreen() {
  const categories = useData('categories');
  const [query, setQuery] = useState<SearchQuery>({ text: '', categoryId: null });
  const isAsking = query.text.trim() !== '' || query.categoryId !== null;
  const found = useSearch(isAsking ? query : null);
  const paddingBottom = useSafeAreaInsets().bottom + space.xl;
  const filter = (categoryId: string | null) => ({
    chosen: query.categoryId === categoryId,
    onPress: () => setQuery({ ...query, categoryId }),
  });

  return (
    <Page title="Search">
      <View style={[layout.column, layout.stack]}>
        <BareTextBox
          label="Search titles and notes"
          placeholder="Titles and notes"
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          value={query.text}
          onChangeText={(text) => setQuery({ ...query, text })}
        />
        <PillStrip role="radiogroup" aria-label="Category">
          <Pill label="All" {...filter(null)} />
          {categories.map((category) => (
            <CategoryPill key={category.id} category={category} {...filter(category.id)} />
          ))}
        </PillStrip>
      </View>
      {isAsking && found?.matches.length ? (
        <>
          <View accessible style={[layout.column, layout.spread, styles.total]}>
            <Txt kind="eyebrow">{plural(found.matches.length, 'match', 'matches')}</Txt>
            <Txt kind="strong" tabular testID="search-total">
              {formatDuration(found.total)}
            </Txt>
          </View>
          <FlashList
            key={JSON.stringify(found.query)}
            data={found.matches}
            renderItem={renderMatch}
            keyExtractor={(block) => block.entry.id}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </>
      ) : (
        <PageScroll>
          {!isAsking && (
            <Blank
              glyph="search"
              title="Search all your history"
              detail="Type a word or pick a category to see how much time it took."
            />
          )}
          {isAsking &&
            (found ? (
              <Blank glyph="search" title="No matches" detail="Try fewer words, or another category." />
            ) : (
              <ReadingHistory />
            ))}
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  total: { paddingTop: space.md, paddingBottom: space.sm },
  match: { paddingVertical: space.xs },
});
