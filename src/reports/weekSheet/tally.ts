import { dotted } from '../../domain/basics/text';
import type { DayRecord } from '../../domain/day/days';
import { glanceAt } from '../../domain/day/glance';
import { countChecks } from '../../domain/export/record';
import { describeBatchCounts } from '../../language/cooling';
import type { Display } from '../../language/display';
import { describeCounts } from '../../language/readings';
import { sum } from '../print/measure';
import { describeChecks } from '../summary';

/** "840 readings, 2 failed · 30 checks: 28 done, 1 late, 1 missed · 1 fail with no action" */
export function tallyOfDays(days: DayRecord[], { t }: Display) {
  const glances = days.map((day) => ({ ...day, ...glanceAt(day) }));
  const total = (count: (day: (typeof glances)[number]) => number) => sum(glances.map(count));
  const open = total((day) => day.open);
  return {
    text: dotted(
      describeCounts(
        {
          total: total((day) => day.readings.length),
          failed: total((day) => day.failedReadings),
          deleted: total((day) => day.deleted.length),
          deletedFailed: total((day) => day.deletedFails.length),
        },
        t,
      ),
      describeChecks(countChecks(days), t),
      describeBatchCounts(
        {
          total: total((day) => day.batches.length),
          failed: total((day) => day.failedBatches),
        },
        t,
      ),
      open > 0 && t('export.tally.openFails', { count: open }),
    ),
    amiss: total((day) => day.failed + day.deletedFails.length + day.late + day.missed) > 0,
  };
}
