import { NewerData } from '@hourwick/core/storage';
import { UnrecognisedFile } from '@hourwick/core/transfer';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { PageGround, PageScroll } from '@/components/shell/Page';
import { ActionButton } from '@/components/ui/ActionButton';
import { Blank } from '@/components/ui/Blank';
import { Txt } from '@/components/ui/Txt';
import { usePrompts } from '@/providers/prompts';
import { useServices } from '@/providers/services';
import {
  keepWhatIsReadable,
  type RecoveryTask,
  restoreFromBackup,
  shareRawData,
} from '@/stores/recovery-tasks';
import { colors } from '@/theme';

export interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => Promise<void>;
}

/** Shown in place of the app when its data cannot be read. Nothing is written until the user confirms. */
export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const services = useServices();
  const prompts = usePrompts();
  const [isBusy, setIsBusy] = useState(false);
  const isNewer = error instanceof NewerData;

  const offer = (task: RecoveryTask) => ({
    disabled: isBusy,
    async onPress() {
      setIsBusy(true);
      try {
        if (await task(services, prompts)) await onRetry();
      } catch (failure) {
        if (!(failure instanceof UnrecognisedFile))
          prompts.fail(failure, 'That did not work, and nothing changed.');
        else
          void prompts.confirm({
            title: 'File not recognised',
            lines: [failure.message],
            confirm: 'OK',
            decline: null,
          });
      }
      setIsBusy(false);
    },
  });

  return (
    <PageGround>
      <PageScroll>
        <Blank
          glyph="triangle-alert"
          title={isNewer ? 'Update Hourwick to open your data' : 'Your data could not be read'}
          detail="Nothing has been changed or erased."
        >
          <ActionButton label="Retry" {...offer(async () => true)} />
          <ActionButton label="Export raw data" tone="quiet" {...offer(shareRawData)} />
          {!isNewer && (
            <ActionButton label="Restore from a backup" tone="quiet" {...offer(restoreFromBackup)} />
          )}
          {!isNewer && (
            <ActionButton label="Keep what can be read" tone="quiet" {...offer(keepWhatIsReadable)} />
          )}
          {error instanceof Error && (
            <Txt kind="caption" centred selectable>
              {error.message}
            </Txt>
          )}
          {isBusy && <ActivityIndicator aria-label="Working" color={colors.accent} />}
        </Blank>
      </PageScroll>
    </PageGround>
  );
}
