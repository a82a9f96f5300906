import { pageToFile } from '../../db/readings/exports';
import type { Unit } from '../../domain/basics/temperature';
import { createCsvLines, CSV_START } from '../../domain/export/csv/readings';
import { accuracyCsv, coolingCsv } from '../../domain/export/csv/series';
import { csvFileName } from '../../domain/export/fileName';
import type { FileToWrite } from '../../platform/exportFiles.types';
import type { Snapshot } from './snapshot';

async function* readingsCsv({ profile, pages }: Snapshot, unit: Unit) {
  const lines = createCsvLines(profile, unit);
  yield CSV_START;
  for await (const page of pages(pageToFile)) yield lines(page);
}

/** One for each kind of record that the snapshot holds. */
export function csvFiles(snapshot: Snapshot, unit: Unit, madeAt: number): FileToWrite[] {
  const { profile, counts, batches, accuracyTests } = snapshot;
  const kinds = [
    { of: 'readings', count: counts.total, pieces: readingsCsv(snapshot, unit) },
    { of: 'cooling', count: batches.length, pieces: [coolingCsv(profile, batches, unit)] },
    {
      of: 'probe-checks',
      count: accuracyTests.length,
      pieces: [accuracyCsv(profile, accuracyTests, unit)],
    },
  ];
  return kinds
    .filter(({ count }) => count > 0)
    .map(({ of, pieces }) => ({ name: csvFileName(profile, madeAt, of), mimeType: 'text/csv', pieces }));
}
