import { counted } from '../../domain/basics/text';
import { isFail, isOpenFail } from '../../domain/cooling/batch';
import { describeBatchCounts } from '../../domain/cooling/words';
import type { DayRecord } from '../../domain/day/days';
import { needsAction } from '../../domain/day/fails';
import type { StoredReading } from '../../domain/readings/reading';
import { describeCounts } from '../../domain/readings/remarks';
import { describeChecks, countChecks } from '../../domain/export/record';

const failedIn = (readings: StoredReading[]) => readings.filter(({ result }) => result === 'F').length;

/** "840 readings, 2 failed · 30 checks: 28 done, 1 late, 1 missed · 1 fail still open" */
export function tallyOfDays(days: DayRecord[]) {
  const readings = days.flatMap((day) => day.readings);
  const deleted = days.flatMap((day) => day.deleted);
  const batches = days.flatMap((day) => day.batches);
  const checks = countChecks(days);
  const open =
    days.flatMap(({ fails }) => fails).filter(needsAction).length + batches.filter(isOpenFail).length;
  const [failed, deletedFailed, failedBatches] = [
    failedIn(readings),
    failedIn(deleted),
    batches.filter(isFail).length,
  ];
  const parts = [
    describeCounts({ total: readings.length, failed, deleted: deleted.length, deletedFailed }),
    describeChecks(checks),
    describeBatchCounts({ total: batches.length, failed: failedBatches }),
    open > 0 && `${counted(open, 'fail')} still open`,
  ];
  return {
    text: parts.filter(Boolean).join(' · '),
    amiss: failed + deletedFailed + failedBatches + checks.late + checks.missed > 0,
  };
}
