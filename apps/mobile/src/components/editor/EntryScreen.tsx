import { dayRows, draftOf, type EntryDraft, findEntry, newDraft } from '@hourwick/core/entries';
import { isLoaded } from '@hourwick/core/model';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Page, PageScroll } from '@/components/shell/Page';
import { Blank, ReadingHistory } from '@/components/ui/Blank';
import { useServices } from '@/providers/services';
import { useTracked } from '@/providers/tracker';

import { EntryForm } from './EntryForm';

/**
 * Edits the entry with the route parameter `id`. Without it, creates one on the Timeline's day,
 * over the gap that begins at the epoch milliseconds `gapStart` if there is one.
 */
export function EntryScreen() {
  const { id, gapStart } = useLocalSearchParams<{ id?: string; gapStart?: string }>();
  const { newId } = useServices();
  const [opened, setOpened] = useState<{ draft: EntryDraft; deepSession?: boolean }>();
  const state = useTracked((current) => (opened ? null : current));
  if (!state) return opened && <EntryForm initial={opened.draft} deepSession={opened.deepSession} />;

  const { ledger, pickedDay } = state;
  const day = pickedDay ?? ledger.today;
  const entry = id ? findEntry(ledger.data, id) : undefined;
  if (entry) setOpened({ draft: draftOf(entry), deepSession: entry.deepSession });
  else if (!id && ledger.reaches(day)) {
    const { data, locale, now } = ledger;
    const draft = newDraft(data, locale.calendar, day, now, newId());
    const rows = gapStart ? dayRows(data, locale.calendar, day, now) : [];
    const gap = rows.find((row) => row.kind === 'gap' && row.start === Number(gapStart));
    setOpened({ draft: gap ? { ...draft, start: gap.start, end: gap.end } : draft });
  }

  return (
    <Page title="Activity">
      <PageScroll>
        {isLoaded(ledger.data) ? (
          <Blank glyph="search" title="That entry no longer exists." />
        ) : (
          <ReadingHistory />
        )}
      </PageScroll>
    </Page>
  );
}
