import { formatDuration } from '@hourwick/core/calendar';
import { MINUTE } from '@hourwick/core/model';

import { Txt } from '@/components/ui/Txt';
import { colors } from '@/theme';

function Delta({ sign, size, versus }: { sign: number; size: string; versus: string }) {
  if (sign === 0) return <Txt kind="caption">Level {versus}</Txt>;
  return (
    <Txt kind="caption" role="note" aria-label={`${sign > 0 ? 'Up' : 'Down'} ${size} ${versus}`}>
      <Txt kind="caption" color={sign > 0 ? colors.good : colors.danger}>
        {sign > 0 ? '▲' : '▼'} {size}
      </Txt>{' '}
      {versus}
    </Txt>
  );
}

export const CountDelta = ({ count, versus }: { count: number; versus: string }) => (
  <Delta sign={count} size={String(Math.abs(count))} versus={versus} />
);

export const TimeDelta = ({ length, versus }: { length: number; versus: string }) => (
  <Delta sign={Math.round(length / MINUTE)} size={formatDuration(Math.abs(length))} versus={versus} />
);
