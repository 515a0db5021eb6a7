import { formatDuration, formatSpan } from '@hourwick/core/calendar';
import { fillGap } from '@hourwick/core/entries';
import { type Category, lengthOf, type Span } from '@hourwick/core/model';
import { router } from 'expo-router';

import { CategoryPills } from '@/components/categories/CategoryPills';
import { ActionButton } from '@/components/ui/ActionButton';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale, useTracker } from '@/providers/tracker';

export interface GapSheetProps {
  gap: Span;
  onClose: () => void;
}

export function GapSheet({ gap, onClose }: GapSheetProps) {
  const tracker = useTracker();
  const length = formatDuration(lengthOf(gap));

  function fillWithCategory({ id, name }: Category) {
    onClose();
    void tracker.run(fillGap(gap, id), { undo: `Logged ${length} of ${name}.` });
  }

  function openEditor() {
    onClose();
    router.navigate({ pathname: '/entry', params: { gapStart: gap.start } });
  }

  return (
    <Sheet
      title="What were you doing?"
      subtitle={`${formatSpan(gap, useLocale())} · ${length}`}
      onClose={onClose}
    >
      <CategoryPills onPick={fillWithCategory} />
      <ActionButton label="Log only part of it" tone="quiet" onPress={openEditor} />
    </Sheet>
  );
}
