import { router } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { Blank } from '@/components/ui/Blank';
import { useOneAtATime } from '@/hooks/use-one-at-a-time';
import { useTracker } from '@/providers/tracker';
import { pickImportFile } from '@/stores/data-tasks';
import { colors } from '@/theme';

export function ImportError({ cause }: { cause: string }) {
  const tracker = useTracker();
  const runExclusively = useOneAtATime();

  async function restartImport() {
    if (await pickImportFile(tracker)) router.replace('/import');
  }

  return (
    <Blank glyph="triangle-alert" color={colors.danger} title="File not recognised" detail={cause}>
      <ActionButton label="Pick another file" onPress={() => runExclusively(restartImport)} />
    </Blank>
  );
}
