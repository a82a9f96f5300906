// A day in a few words.
import { counted } from '../basics/text';
import { missedIn, type DayRecord } from './days';
import { needsAction } from './fails';

const checkCounts = ({ checks }: DayRecord) => ({
  owed: checks.filter(({ state }) => state !== 'closed').length,
  done: checks.filter(({ state }) => state === 'done').length,
});

/** For the strip of days: how much of it is done, and its words with the most telling first. */
export function glanceAt(record: DayRecord) {
  const { checks, readings, closed, signOffs, changedSinceSignOff } = record;
  const { owed, done } = checkCounts(record);
  const missed = missedIn(checks).length;
  const open = record.fails.filter(needsAction).length;
  return {
    share: owed > 0 ? done / owed : Math.min(1, readings.length),
    words: [
      signOffs.length > 0 && (changedSinceSignOff ? 'Changed' : 'Signed'),
      open > 0 && `${open} open`,
      missed > 0 && `${missed} missed`,
      closed.length > 0 && 'Closed',
    ].filter((word) => word !== false),
    wanting: open + missed > 0 || changedSinceSignOff,
  };
}

/** "21 readings, 1 failed · 2 of 3 checks done" */
export function describeDay(record: DayRecord): string {
  const { readings } = record;
  const { owed, done } = checkCounts(record);
  const failed = readings.filter(({ result }) => result === 'F').length;
  const measured =
    readings.length > 0 ? `${counted(readings.length, 'reading')}, ${failed} failed` : 'No readings';
  return owed > 0 ? `${measured} · ${done} of ${counted(owed, 'check')} done` : measured;
}
