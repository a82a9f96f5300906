import { missedIn, type DayRecord } from '../../day/days';
import type { StoredReading } from '../../reading';
import { describeCounts } from '../../remarks';
import { counted } from '../../text';
import { tallyOfBatches } from '../record';
import { readingsOf, type Week } from './week';

const failedIn = (readings: StoredReading[]) => readings.filter(({ result }) => result === 'F').length;

/** "840 readings, 2 failed · 29 of 30 checks done, 1 missed · 1 fail with no action recorded" */
export function describeWeek(week: Week): string {
  const readings = readingsOf(week);
  const checks = week.days.flatMap((day) => day.checks);
  const done = checks.filter(({ state }) => state === 'done').length;
  const missed = missedIn(checks).length;
  const unanswered = [...week.fails.values()].filter(({ end }) => end === 'noAction').length;
  return [
    describeCounts({
      total: readings.length,
      failed: failedIn(readings),
      deleted: week.deleted.length,
      deletedFailed: failedIn(week.deleted),
    }),
    done + missed > 0 && `${done} of ${counted(done + missed, 'check')} done, ${missed} missed`,
    unanswered > 0 && `${counted(unanswered, 'fail')} with no action recorded`,
    tallyOfBatches(week.batches),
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
