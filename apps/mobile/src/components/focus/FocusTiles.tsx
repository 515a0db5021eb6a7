import { sessionStreak } from '@hourwick/core/analytics';
import { formatDuration } from '@hourwick/core/calendar';
import { plural, SECOND } from '@hourwick/core/model';
import { useMemo } from 'react';

import { Tile, Tiles } from '@/components/ui/Tile';
import { Txt } from '@/components/ui/Txt';
import { useLedger } from '@/providers/tracker';

export function FocusTiles() {
  const ledger = useLedger();
  const { sessions } = ledger.data;
  const streak = useMemo(() => sessionStreak(sessions), [sessions]);
  const { start, end } = ledger.locale.calendar.spanOf(ledger.today);
  const seconds = sessions.startingIn(start, end).reduce((sum, session) => sum + session.actualSeconds, 0);
  return (
    <Tiles>
      <Tile label="Session streak" glyph="flame" value={streak} testID="session-streak">
        <Txt kind="caption">in a row</Txt>
      </Tile>
      <Tile label="Focused today" value={formatDuration(seconds * SECOND)} testID="focused-today">
        <Txt kind="caption">{plural(ledger.day(ledger.today).sessions, 'session')}</Txt>
      </Tile>
    </Tiles>
  );
}
