import { type DayRecord, glanceAt } from '../../domain/day/days';
import { countChecks } from '../../domain/export/record';
import { describeBatchCounts } from '../../language/cooling';
import type { Display } from '../../language/display';
import { describeCounts } from '../../language/readings';
import { sum } from '../print/measure';
import { describeChecks } from '../summary';

/** "840 readings, 2 failed", "30 checks: 28 done, 1 late, 1 missed", "1 open fail" */
export function weekTallies(days: DayRecord[], { t }: Display): string[] {
  const glances = days.map(glanceAt);
  const total = (figure: 'failedReadings' | 'failedBatches' | 'open') =>
    sum(glances.map((day) => day[figure]));
  const count = (kind: 'readings' | 'deleted' | 'batches') => sum(days.map((day) => day[kind].length));
  const deletedFailed = sum(glances.map(({ deletedFails }) => deletedFails.length));
  return [
    describeCounts(
      { total: count('readings'), failed: total('failedReadings'), deleted: count('deleted'), deletedFailed },
      t,
    ),
    describeChecks(countChecks(days), t),
    describeBatchCounts({ total: count('batches'), failed: total('failedBatches') }, t),
    total('open') > 0 ? t('day.waiting.openFails', { count: total('open') }) : '',
  ].filter(Boolean);
}
