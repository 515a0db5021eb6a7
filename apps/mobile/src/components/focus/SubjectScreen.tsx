import { problemWith, titleSchema } from '@hourwick/core/model';
import { setFocusSubject } from '@hourwick/core/timer';
import { useState } from 'react';

import { CategoryPills } from '@/components/categories/CategoryPills';
import { TitleField } from '@/components/editor/TitleField';
import { Page, PageScroll } from '@/components/shell/Page';
import { Labelled } from '@/components/ui/Labelled';
import { Txt } from '@/components/ui/Txt';
import { useFormExit } from '@/hooks/use-form-exit';
import { useTimerView } from '@/hooks/use-timer-view';

export function SubjectScreen() {
  const timer = useTimerView();
  const [categoryId, setCategoryId] = useState(timer.category.id);
  const [title, setTitle] = useState(timer.title ?? '');
  const problem = problemWith(titleSchema, title.trim());
  const exit = useFormExit(categoryId !== timer.category.id || title.trim() !== (timer.title ?? ''), {
    problem,
  });

  return (
    <Page
      title="Focus on"
      action={{ label: 'Save', onPress: () => exit.save(setFocusSubject(categoryId, title)) }}
    >
      <PageScroll>
        <Labelled label="Category">
          <CategoryPills chosenId={categoryId} onPick={({ id }) => setCategoryId(id)} />
        </Labelled>
        <TitleField categoryId={categoryId} value={title} problem={problem} onChange={setTitle} />
        <Txt kind="caption">Each work phase goes on your Timeline with this category and title.</Txt>
      </PageScroll>
    </Page>
  );
}
