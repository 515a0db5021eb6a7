import { formatCountdown, formatStopwatch } from '@hourwick/core/calendar';
import { SECOND, toInstant } from '@hourwick/core/model';
import { currentRun, secondsLeft } from '@hourwick/core/timer';

import { Txt, type TxtProps } from '@/components/ui/Txt';
import { useInSight } from '@/hooks/use-in-sight';
import { useSecondHand } from '@/hooks/use-second-hand';
import { useData } from '@/providers/tracker';

/** How long the live entry has run. */
export function Stopwatch({ since, kind }: { since: string; kind: TxtProps['kind'] }) {
  const start = toInstant(since);
  const seconds = Math.max(0, useSecondHand(start) - start) / SECOND;
  return (
    <Txt kind={kind} tabular maxFontSizeMultiplier={1.3} testID={useInSight() ? 'running-time' : undefined}>
      {formatStopwatch(seconds)}
    </Txt>
  );
}

/** Seconds left in the running or paused phase. The caller renders each second. */
export function useSecondsLeft(): number {
  const timer = useData('timerRuntime');
  return secondsLeft(timer, useSecondHand(currentRun(timer)?.end ?? null));
}

export function SmallCountdown() {
  return (
    <Txt kind="strong" tabular maxFontSizeMultiplier={1.3}>
      {formatCountdown(useSecondsLeft())}
    </Txt>
  );
}
