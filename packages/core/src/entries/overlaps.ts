import { type Change, NeedsAnswer, patch, type Trim } from '../change';
import {
  floorToMinute,
  isFinished,
  lengthOf,
  SHORTEST_ENTRY,
  type Span,
  spanOf,
  type TimeEntry,
  toInstant,
  toIso,
} from '../model';
import { paused } from '../timer/phases';
import { blocksIn, finishedBlocksIn } from './queries';
import { addEntry, finishedOver, removeEntry } from './records';
import { stopLive } from './stop';

/** The time that an entry needs. An ongoing one must also clear the whole of an entry that holds now. */
function claimOf({ data, now }: Change, entry: TimeEntry): Span {
  if (isFinished(entry)) return spanOf(entry);
  const start = toInstant(entry.start);
  const edge = Math.max(start, now);
  const [current] = finishedBlocksIn(data, { start: edge, end: edge + 1 });
  return { start, end: current?.end ?? edge };
}

const ifLongEnough = (span: Span) => (lengthOf(span) >= SHORTEST_ENTRY ? span : null);

export function trimsFor(change: Change, entry: TimeEntry): Trim[] {
  const claim = claimOf(change, entry);
  if (lengthOf(claim) === 0) return [];
  return blocksIn(change.data, claim, change.now).map(({ entry: other, start, end }) => {
    const tail = { start: claim.end, end };
    const keepsRunning = isFinished(entry) && claim.end <= end;
    return {
      entry: other,
      span: { start, end },
      head: ifLongEnough({ start, end: claim.start }),
      tail: isFinished(other) ? ifLongEnough(tail) : keepsRunning ? tail : null,
    };
  });
}

/** Moves an edge that clashes with a neighbour only by seconds that the user cannot see. */
export function snapToNeighbours(change: Change, entry: TimeEntry): TimeEntry {
  const claim = claimOf(change, entry);
  const snapped = { ...entry };
  for (const other of blocksIn(change.data, claim, change.now)) {
    if (floorToMinute(other.end) === floorToMinute(claim.start)) snapped.start = toIso(other.end);
    else if (entry.end && floorToMinute(other.start) === floorToMinute(claim.end)) {
      snapped.end = toIso(other.start);
    }
  }
  return snapped;
}

/** Stores an entry and trims whatever is in its way. Unless `mayTrim`, it asks before it trims. */
export function placeEntry(change: Change, entry: TimeEntry, mayTrim = false): void {
  const trims = trimsFor(change, entry);
  if (trims.length > 0 && !mayTrim && !change.answers.trim) throw new NeedsAnswer({ kind: 'overlap', trims });

  for (const { entry: other, head, tail } of trims) {
    removeEntry(change, other);
    if (head) addEntry(change, finishedOver(change, other, head));
    if (tail) {
      const id = head ? change.newId() : other.id;
      addEntry(change, { ...other, id, start: toIso(tail.start), updatedAt: toIso(change.now) });
    }
  }
  if (!isFinished(entry)) {
    stopLive(change);
    if (change.data.timerRuntime.phase === 'work') {
      patch(change, { timerRuntime: paused(change.data.timerRuntime, change.now) });
      change.notices.push('The focus timer is paused while you track this.');
    }
  }
  addEntry(change, entry);
}
