import { isOpenFail } from '../../cooling/batch';
import { missedIn, type DayRecord } from '../../day/days';
import { needsAction } from '../../day/fails';
import type { StoredReading } from '../../readings/reading';
import { describeCounts } from '../../readings/remarks';
import { counted } from '../../basics/text';
import { tallyOfBatches } from '../record';
import { readingsOf, type Week } from './week';

const failedIn = (readings: StoredReading[]) => readings.filter(({ result }) => result === 'F').length;

/** "840 readings, 2 failed · 29 of 30 checks done, 1 missed · 1 fail still open" */
export function describeWeek(week: Week): string {
  const readings = readingsOf(week);
  const checks = week.days.flatMap((day) => day.checks);
  const done = checks.filter(({ state }) => state === 'done').length;
  const missed = missedIn(checks).length;
  const open = [...week.fails.values()].filter(needsAction).length + week.batches.filter(isOpenFail).length;
  return [
    describeCounts({
      total: readings.length,
      failed: failedIn(readings),
      deleted: week.deleted.length,
      deletedFailed: failedIn(week.deleted),
    }),
    done + missed > 0 && `${done} of ${counted(done + missed, 'check')} done, ${missed} missed`,
    tallyOfBatches(week.batches),
    open > 0 && `${counted(open, 'fail')} still open`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "120 readings, 1 failed, 2 checks missed" */
export function describeDay({ readings, checks }: DayRecord) {
  const [failed, missed] = [failedIn(readings), missedIn(checks).length];
  const parts = [
    counted(readings.length, 'reading'),
    failed > 0 && `${failed} failed`,
    missed > 0 && `${counted(missed, 'check')} missed`,
  ];
  return { text: parts.filter(Boolean).join(', '), amiss: failed + missed > 0 };
}
