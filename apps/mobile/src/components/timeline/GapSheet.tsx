import { formatDuration, formatSpan } from '@hourwick/core/calendar';
import { fillGap } from '@hourwick/core/entries';
import { type Category, lengthOf, type Span } from '@hourwick/core/model';

import { CategoryPills } from '@/components/categories/CategoryPills';
import { Sheet } from '@/components/ui/Sheet';
import { useLocale, useTracker } from '@/providers/tracker';

export interface GapSheetProps {
  gap: Span;
  onClose: () => void;
}

export function GapSheet({ gap, onClose }: GapSheetProps) {
  const tracker = useTracker();
  const length = formatDuration(lengthOf(gap));

  function fill({ id, name }: Category) {
    onClose();
    void tracker.run(fillGap(gap, id), { undo: `Logged ${length} of ${name}.` });
  }

  return (
    <Sheet
      title="What were you doing?"
      subtitle={`${formatSpan(gap, useLocale())} · ${length}`}
      onClose={onClose}
    >
      <CategoryPills onPick={fill} />
    </Sheet>
  );
}
