import { draftOf, type EntryDraft, findEntry, newDraft } from '@hourwick/core/entries';
import { isLoaded } from '@hourwick/core/model';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Page, PageScroll } from '@/components/shell/Page';
import { Blank, ReadingHistory } from '@/components/ui/Blank';
import { useServices } from '@/providers/services';
import { useTracked } from '@/providers/tracker';

import { EntryForm } from './EntryForm';

/** Edits the entry that `id` names, or else a new one on the Timeline's day. */
export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { newId } = useServices();
  const [opened, setOpened] = useState<{ draft: EntryDraft; deepSession?: boolean }>();
  const state = useTracked((current) => (opened ? null : current));
  if (!state) return opened && <EntryForm initial={opened.draft} deepSession={opened.deepSession} />;

  const { ledger, pickedDay } = state;
  const day = pickedDay ?? ledger.today;
  const entry = id ? findEntry(ledger.data, id) : undefined;
  if (entry) setOpened({ draft: draftOf(entry), deepSession: entry.deepSession });
  else if (!id && ledger.reaches(day)) {
    setOpened({ draft: newDraft(ledger.data, ledger.locale.calendar, day, ledger.now, newId()) });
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
