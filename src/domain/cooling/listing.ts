import type { Stamp } from '../basics/time';
import type { Batch } from './batch';

/** Newest first. `whole` is false while older ones are still to be read. */
interface Page<Row> {
  rows: readonly Row[];
  whole: boolean;
}

type ListedBatch = Stamp & { id: string; batch: Batch };

const reach = ({ rows, whole }: Page<Stamp>) => (whole ? -Infinity : (rows.at(-1)?.instant ?? -Infinity));

/**
 * Readings and batches in one list, newest first. It goes back only as far as both pages do, so that no row later
 * appears above the finger. `shortOf` names the page to lengthen.
 */
export function withBatches<Row extends Stamp>(readings: Page<Row>, batches: Page<Batch>) {
  const listed = batches.rows.map((batch): ListedBatch => ({
    id: batch.id,
    instant: batch.start.instant,
    offsetMin: batch.start.offsetMin,
    batch,
  }));
  const [readingsReach, batchesReach] = [reach(readings), reach({ ...batches, rows: listed })];
  const oldest = Math.max(readingsReach, batchesReach);
  return {
    rows: [...readings.rows, ...listed]
      .filter(({ instant }) => instant >= oldest)
      .sort((a, b) => b.instant - a.instant),
    shortOf: batchesReach > readingsReach ? ('batches' as const) : ('readings' as const),
  };
}
