import { useState } from 'react';
import { useStore } from 'zustand';

import { RealEndDialog } from '@/components/editor/RealEndDialog';
import type { ActionButtonProps } from '@/components/ui/ActionButton';
import { Dialog, DialogFrame } from '@/components/ui/Dialog';
import { TextBox } from '@/components/ui/TextBox';
import { Txt } from '@/components/ui/Txt';
import { usePrompts } from '@/providers/prompts';
import type { Confirmation } from '@/stores/prompts';

interface AskProps extends Confirmation {
  onAnswer: (confirmed: boolean) => void;
}

function Ask({ title, lines, confirm, decline = 'Cancel', destructive, typed, onAnswer }: AskProps) {
  const [text, setText] = useState('');
  const buttons: ActionButtonProps[] = [
    {
      label: confirm,
      tone: destructive ? 'danger' : 'accent',
      disabled: typed !== undefined && text.trim() !== typed,
      onPress: () => onAnswer(true),
    },
  ];
  if (decline) buttons.unshift({ label: decline, tone: 'quiet', onPress: () => onAnswer(false) });
  return (
    <Dialog title={title} buttons={buttons}>
      {lines.map((line, index) => (
        <Txt key={index}>{line}</Txt>
      ))}
      {typed && (
        <TextBox
          label={`Type ${typed} to confirm`}
          value={text}
          onChangeText={setText}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </Dialog>
  );
}

/** One window serves the whole queue: iOS drops a window that opens while another closes. */
export function DialogQueue() {
  const dialog = useStore(usePrompts().state, (state) => state.dialogs[0]);
  if (!dialog) return null;
  return (
    <DialogFrame
      label={'confirmation' in dialog ? dialog.confirmation.title : 'Real end'}
      onClose={() => dialog.answer(null)}
    >
      {'confirmation' in dialog ? (
        <Ask key={dialog.key} {...dialog.confirmation} onAnswer={dialog.answer} />
      ) : (
        <RealEndDialog key={dialog.key} question={dialog.realEnd} onAnswer={dialog.answer} />
      )}
    </DialogFrame>
  );
}
