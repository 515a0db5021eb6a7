import type { PickedFile } from '@hourwick/core/ports';
import { describePreview, type Preview, type SheetChoices } from '@hourwick/core/transfer';
import { Redirect, router, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { Page, PageScroll } from '@/components/shell/Page';
import { ActionButton } from '@/components/ui/ActionButton';
import { Blank } from '@/components/ui/Blank';
import { Meter } from '@/components/ui/Meter';
import { Txt } from '@/components/ui/Txt';
import { useTracked, useTracker } from '@/providers/tracker';
import { importData } from '@/stores/data-tasks';

import { ColumnPicker } from './ColumnPicker';
import { ImportError } from './ImportError';
import { PreviewLists } from './PreviewLists';
import { SheetQuestionCard } from './SheetQuestionCard';
import { useImport } from './use-import';

function ImportSteps({ file }: { file: PickedFile }) {
  const tracker = useTracker();
  const navigation = useNavigation();
  const [choices, setChoices] = useState<SheetChoices>({});
  const [productive, setProductive] = useState<Record<string, boolean>>({});
  const [mode, setMode] = useState<'preview' | 'columns' | 'importing'>('preview');
  const [percent, setPercent] = useState(0);
  const onProgress = useCallback((fraction: number) => setPercent(Math.round(100 * fraction)), []);
  const { sheet, outcome } = useImport(file, choices, onProgress);

  const preview = mode === 'preview' && outcome && 'summary' in outcome ? outcome : undefined;
  const lines = preview && describePreview(preview);
  const hasChanges = lines && lines.add.length + lines.update.length > 0;

  function choose(changes: SheetChoices) {
    setChoices({ ...choices, ...changes });
    setMode('preview');
  }

  async function commit({ incoming }: Preview) {
    setMode('importing');
    onProgress(0);
    const categories = incoming.categories.map((each) => ({
      ...each,
      productive: productive[each.id] ?? each.productive,
    }));
    if (!(await importData(tracker, { ...incoming, categories }, onProgress))) setMode('preview');
    else if (navigation.isFocused()) router.dismissTo('/');
  }

  function step() {
    if (!outcome || mode === 'importing') {
      const title = outcome ? 'Importing…' : 'Reading the file…';
      return (
        <Blank glyph="download" title={title} detail={`${percent}%`}>
          <Meter label={title} fraction={percent / 100} />
        </Blank>
      );
    }
    const question = 'question' in outcome ? outcome.question : undefined;
    if (mode === 'columns' || question?.kind === 'columns') {
      return (
        sheet && (
          <ColumnPicker
            sheet={sheet}
            initial={choices.columns ?? sheet.columns}
            onDone={(columns) => choose({ columns })}
          />
        )
      );
    }
    return (
      <>
        {'cause' in outcome && <ImportError cause={outcome.cause} />}
        {question && <SheetQuestionCard question={question} onChoose={choose} />}
        {preview && (
          <Txt>{hasChanges ? 'Nothing changes until you press Import.' : 'This file holds nothing new.'}</Txt>
        )}
        {preview && <PreviewLists preview={preview} productive={productive} onProductive={setProductive} />}
        {sheet && <ActionButton label="Choose columns" tone="quiet" onPress={() => setMode('columns')} />}
      </>
    );
  }

  return (
    <Page
      title={file.name}
      action={preview && { label: 'Import', disabled: !hasChanges, onPress: () => commit(preview) }}
    >
      <PageScroll>{step()}</PageScroll>
    </Page>
  );
}

export function ImportScreen() {
  const file = useTracked((state) => state.pickedFile);
  return file ? <ImportSteps file={file} /> : <Redirect href="/settings" />;
}
