// A day in a few figures.
import { isFail, isOpenFail } from '../cooling/batch';
import { lateIn, missedIn, type DayRecord } from './days';
import { needsAction } from './fails';

export function glanceAt({ readings, deleted, fails, batches, checks }: DayRecord) {
  const failedReadings = readings.filter(({ result }) => result === 'F').length;
  const failedBatches = batches.filter(isFail).length;
  return {
    failedReadings,
    failedBatches,
    failed: failedReadings + failedBatches,
    open: fails.filter(needsAction).length + batches.filter(isOpenFail).length,
    deletedFails: deleted.filter(({ result }) => result === 'F'),
    /** The checks that were needed. */
    owed: checks.filter(({ state }) => state !== 'closed' && state !== 'notInUse').length,
    done: checks.filter(({ state }) => state === 'done').length,
    late: lateIn(checks).length,
    missed: missedIn(checks).length,
  };
}

/** A day on which every check was missed is one too. */
export const isWorkingDay = ({ worked, checks }: DayRecord) => worked || missedIn(checks).length > 0;
