import { formatDate, formatTime } from '@hourwick/core/calendar';
import { toInstant } from '@hourwick/core/model';
import { router } from 'expo-router';
import { useState } from 'react';

import { RowGroup, TapRow } from '@/components/ui/Rows';
import { useOneAtATime } from '@/hooks/use-one-at-a-time';
import { useData, useLocale, useToday, useTracker } from '@/providers/tracker';
import { eraseData, exportData, pickImportFile } from '@/stores/data-tasks';
import { colors } from '@/theme';

function useLastExport(): string {
  const { lastExportAt } = useData('appSettings');
  const locale = useLocale();
  const today = useToday();
  if (!lastExportAt) return 'Never exported';
  const at = toInstant(lastExportAt);
  return `Last export ${formatDate(locale.calendar.dayOf(at), today)}, ${formatTime(at, locale)}`;
}

export function DataRows() {
  const tracker = useTracker();
  const lastExport = useLastExport();
  const runExclusively = useOneAtATime();
  const [progress, setProgress] = useState<{ backup?: string; csv?: string }>({});

  const exportAs = (format: 'backup' | 'csv') =>
    runExclusively(async () => {
      const show = (fraction: number) =>
        setProgress({ [format]: `Preparing… ${Math.round(100 * fraction)}%` });
      show(0);
      await exportData(tracker, format, show);
      setProgress({});
    });

  async function openImport() {
    if (await pickImportFile(tracker)) router.navigate('/import');
  }

  async function erase() {
    const confirmed = await tracker.prompts.confirm({
      title: 'Erase all data?',
      lines: [
        'Every entry, session, category and setting goes, and the timer stops. Only a backup can bring them back.',
      ],
      typed: 'DELETE',
      confirm: 'Erase',
      destructive: true,
    });
    if (confirmed && (await eraseData(tracker))) router.dismissTo('/');
  }

  return (
    <RowGroup
      title="Your data"
      footnote="Your data lives only on this phone. If you lose the phone or remove the app, a backup is the only way to get it back."
    >
      <TapRow
        label="Export backup"
        detail={progress.backup ?? lastExport}
        glyph="upload"
        onPress={() => exportAs('backup')}
      />
      <TapRow
        label="Export CSV"
        detail={progress.csv ?? 'Your entries, for a spreadsheet'}
        glyph="file-spreadsheet"
        onPress={() => exportAs('csv')}
      />
      <TapRow
        label="Import a file"
        detail="A backup, or a CSV from another tracker"
        glyph="download"
        onPress={() => runExclusively(openImport)}
      />
      <TapRow
        label="Erase all data"
        glyph="trash"
        color={colors.danger}
        onPress={() => runExclusively(erase)}
      />
    </RowGroup>
  );
}
