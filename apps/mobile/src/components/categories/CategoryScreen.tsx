import { categoryProblems, deleteCategory, isCategoryUsed, saveCategory } from '@hourwick/core/categories';
import { type Category, newCategory } from '@hourwick/core/model';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { Page, PageScroll } from '@/components/shell/Page';
import { RowGroup, SwitchRow, TapRow } from '@/components/ui/Rows';
import { TextBox } from '@/components/ui/TextBox';
import { useFormExit } from '@/hooks/use-form-exit';
import { useTracked, useTracker } from '@/providers/tracker';
import { colors } from '@/theme';

import { GoalFields } from './GoalFields';
import { LookFields } from './LookFields';

/** Edits the category that `id` names, or else a new one. */
export function CategoryScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const tracker = useTracker();
  const data = useTracked((state) => state.ledger.data);
  const [initial] = useState(
    () =>
      data.categories.find((category) => category.id === id) ??
      newCategory(data.categories, tracker.ports.newId(), '', tracker.context().now),
  );
  const [draft, setDraft] = useState(initial);
  const [hasTried, setHasTried] = useState(false);
  const edit = (changes: Partial<Category>) => setDraft((current) => ({ ...current, ...changes }));
  const isNew = initial.id !== id;
  const isUsed = useMemo(() => !isNew && isCategoryUsed(data, initial.id), [isNew, data, initial]);
  const problems = categoryProblems(data.categories, draft);
  const exit = useFormExit(JSON.stringify(draft) !== JSON.stringify(initial), problems);

  function save(changes?: Partial<Category>) {
    setHasTried(true);
    void exit.save(saveCategory({ ...draft, ...changes }));
  }

  async function remove() {
    const title = `Delete ${initial.name}?`;
    const confirmed = await tracker.prompts.confirm({
      title,
      lines: ['It holds no time.'],
      confirm: 'Delete',
      destructive: true,
    });
    if (confirmed) await exit.finish(deleteCategory(initial.id));
  }

  return (
    <Page title={isNew ? 'New category' : 'Edit category'} action={{ label: 'Save', onPress: () => save() }}>
      <PageScroll>
        <TextBox
          label="Name"
          autoFocus={isNew}
          returnKeyType="done"
          value={draft.name}
          problem={hasTried || draft.name ? problems.name : undefined}
          onChangeText={(name) => edit({ name })}
        />
        <RowGroup>
          <SwitchRow
            label="Productive"
            detail="Counts toward your focus score, peak hour and best day"
            value={draft.productive}
            onChange={(productive) => edit({ productive })}
          />
        </RowGroup>
        <GoalFields initial={initial.goal} problem={problems.goal} onChange={(goal) => edit({ goal })} />
        <LookFields color={draft.color} icon={draft.icon} onChange={edit} />
        {!isNew && (
          <RowGroup
            footnote={isUsed ? 'A category that is in use can be archived, but not deleted.' : undefined}
          >
            <TapRow
              label={initial.archived ? 'Restore' : 'Archive'}
              glyph={initial.archived ? 'archive-restore' : 'archive'}
              onPress={() => save({ archived: !initial.archived })}
            />
            {isUsed === false && (
              <TapRow label="Delete category" glyph="trash" color={colors.danger} onPress={remove} />
            )}
          </RowGroup>
        )}
      </PageScroll>
    </Page>
  );
}
