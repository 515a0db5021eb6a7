import { deleteEntry, draftProblems, type EntryDraft, saveEntry, startLive } from '@hourwick/core/entries';
import { router } from 'expo-router';
import { useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { CategoryPills } from '@/components/categories/CategoryPills';
import { Page, PageScroll } from '@/components/shell/Page';
import { ActionButton, ButtonRow } from '@/components/ui/ActionButton';
import { Labelled } from '@/components/ui/Labelled';
import { RowGroup, SwitchRow } from '@/components/ui/Rows';
import { TextBox } from '@/components/ui/TextBox';
import { useFormExit } from '@/hooks/use-form-exit';
import { useData, useTracker } from '@/providers/tracker';

import { TimeFields } from './TimeFields';
import { TitleField } from './TitleField';

export interface EntryFormProps {
  initial: EntryDraft;
  /** The entry is deep work through its focus session, whatever the switch says. */
  deepSession?: boolean;
}

export function EntryForm({ initial, deepSession }: EntryFormProps) {
  const tracker = useTracker();
  const [draft, setDraft] = useState(initial);
  const edit = (changes: Partial<EntryDraft>) => setDraft((current) => ({ ...current, ...changes }));
  const setOngoing = (isOngoing: boolean) =>
    edit({ end: isOngoing ? null : (initial.end ?? tracker.context().now) });
  const problems = draftProblems(draft, useData('running'), tracker.context().now);
  const exit = useFormExit(!shallow(draft, initial), problems);

  async function save() {
    if (!(await exit.save(saveEntry(draft)))) return;
    // The Timeline follows an entry that was saved to another day.
    const { pickedDay, ledger } = tracker.state.getState();
    const { calendar } = ledger.locale;
    const shown = calendar.spanOf(pickedDay ?? ledger.today);
    if (draft.start >= shown.end || (draft.end ?? Infinity) <= shown.start)
      tracker.showDay(calendar.dayOf(draft.start));
  }

  async function continueNow() {
    const again = startLive({ ...initial, title: initial.title || null });
    if (!(await exit.mayDiscard()) || !(await exit.finish(again))) return;
    tracker.showDay(tracker.ledger.today);
    router.dismissTo('/');
  }

  return (
    <Page title={initial.isNew ? 'New activity' : 'Edit activity'} action={{ label: 'Save', onPress: save }}>
      <PageScroll>
        {!initial.isNew && (
          <ButtonRow>
            {initial.end === null ? (
              <ActionButton
                label="Set end"
                glyph="clock"
                tone="quiet"
                disabled={draft.end !== null}
                onPress={() => setOngoing(false)}
              />
            ) : (
              <ActionButton
                label="Continue"
                accessibilityHint="Starts tracking this again"
                glyph="play"
                tone="quiet"
                onPress={continueNow}
              />
            )}
            <ActionButton
              label="Delete"
              glyph="trash"
              tone="danger"
              onPress={() => exit.finish(deleteEntry(draft.id), 'Entry deleted.')}
            />
          </ButtonRow>
        )}
        <Labelled label="Category">
          <CategoryPills chosenId={draft.categoryId} onPick={({ id }) => edit({ categoryId: id })} />
        </Labelled>
        <TitleField
          categoryId={draft.categoryId}
          value={draft.title}
          problem={problems.title}
          onChange={(title) => edit({ title })}
        />
        <TimeFields draft={draft} problems={problems} onChange={edit} />
        <RowGroup>
          <SwitchRow
            label="Ongoing"
            detail="Keeps running until you stop it"
            value={draft.end === null}
            onChange={setOngoing}
          />
          <SwitchRow
            label="Deep work"
            detail={
              deepSession ? 'A full focus session always counts' : 'Counts toward your score and streak'
            }
            disabled={deepSession}
            value={deepSession || draft.deepWork}
            onChange={(deepWork) => edit({ deepWork })}
          />
        </RowGroup>
        <TextBox
          label="Note"
          placeholder="Optional"
          multiline
          value={draft.note}
          problem={problems.note}
          onChangeText={(note) => edit({ note })}
        />
      </PageScroll>
    </Page>
  );
}
