// The parts that both prints have after their readings. Results are words, as an F by a value reads as Fahrenheit.
import type { AccuracyTest } from '../../domain/accuracy/accuracyTest';
import { testResultWord, describePoints } from '../../domain/accuracy/words';
import { isFail, type Batch } from '../../domain/cooling/batch';
import { batchTitle, describeBatchState, describeMeasurement, describeStage } from '../../domain/cooling/words';
import type { DayRecord } from '../../domain/day/days';
import { describeClosed } from '../../domain/day/words';
import { fullLabel, isolated } from '../../domain/basics/text';
import type { Display, Stamp } from '../../domain/basics/time';
import { deletionIn } from '../../domain/journal/amendments';
import { decimalsFor, describeLimits, formatAgainst, resultWord } from '../../domain/basics/limits';
import type { Reading, StoredReading } from '../../domain/readings/reading';
import { describeDeletion, signature } from '../../domain/readings/remarks';
import { batchNotes, describeMeasured } from '../notes';
import { lines, notesUnder, otherLocation } from '../notes';
import type { Column, Listing, TextRow } from './textTable';

export const when = (stamp: Stamp, display: Display) => `${display.date(stamp)} ${display.time(stamp)}`;

/** A reading's fields in the words of the prints. */
export const readingWords = (reading: Reading, { unit }: Display) => ({
  item: isolated(fullLabel(reading)),
  user: isolated(reading.userName),
  limits: describeLimits(reading, unit, decimalsFor(reading.value, reading, unit)),
  value: formatAgainst(reading.value, reading, unit),
  source: reading.source === 'manual' ? 'Manual' : 'Probe',
});

export const READING_COLUMNS: Column[] = [
  { heading: 'When', kind: 'whole' },
  { heading: 'Item' },
  { heading: 'User' },
  { heading: 'Limits' },
  { heading: 'Value', kind: 'value' },
  { heading: 'Source', kind: 'whole' },
  { heading: 'Result', kind: 'result' },
];

export function readingRow(reading: Reading, note: string, display: Display): TextRow {
  const { item, user, limits, value, source } = readingWords(reading, display);
  const cells = [when(reading, display), item, user, limits, value, source, resultWord(reading.result)];
  return { cells, note, failed: reading.result === 'F' };
}

/** What stands beside the readings of some dates. Each list is in the order in which it is printed. */
export interface SideRecords {
  batches: Batch[];
  accuracyTests: AccuracyTest[];
  deleted: StoredReading[];
}

const cooling = (batches: Batch[], location: string, display: Display): Listing => ({
  title: 'Cooling',
  columns: [
    { heading: 'Started', kind: 'whole' },
    { heading: 'Item' },
    { heading: 'Timed from' },
    { heading: 'Stages' },
    { heading: 'Result', kind: 'result' },
  ],
  rows: batches.map((batch) => ({
    cells: [
      when(batch.start, display),
      batchTitle(batch),
      describeMeasurement(batch, batch.timedFrom, display),
      batch.stages.map((stage) => describeStage(batch, stage, display)).join(' · '),
      describeBatchState(batch),
    ],
    note: lines(
      `Measured: ${batch.measurements.map((one) => describeMeasured(batch, one, display)).join(' · ')}`,
      ...batchNotes(batch, display),
      otherLocation(batch.start, location),
    ),
    failed: isFail(batch),
  })),
});

const accuracy = (checks: AccuracyTest[], location: string, display: Display): Listing => ({
  title: 'Probe accuracy',
  columns: [
    { heading: 'When', kind: 'whole' },
    { heading: 'Thermometer' },
    { heading: 'User' },
    { heading: 'Values' },
    { heading: 'Result', kind: 'result' },
  ],
  rows: checks.map((check) => ({
    cells: [
      when(check, display),
      `${check.thermometerName}${check.typed ? ' (typed in)' : ''}`,
      check.by ?? '',
      describePoints(check, display.unit),
      testResultWord(check),
    ],
    note: lines(
      ...check.points.map(({ note }) => note && `Note: ${note}`),
      otherLocation(check.points[0]!, location),
    ),
    failed: !check.passed,
  })),
});

const deletions = (readings: StoredReading[], location: string, display: Display): Listing => ({
  title: 'Deleted readings',
  columns: READING_COLUMNS,
  rows: readings.map((reading) => {
    const deletion = describeDeletion(deletionIn(reading.amendments)!);
    const note = lines(deletion, notesUnder(reading, undefined, display), otherLocation(reading, location));
    return readingRow(reading, note, display);
  }),
});

/** `location` is the one in the page's heading. */
export const sideListings = (records: SideRecords, location: string, display: Display): Listing[] => [
  cooling(records.batches, location, display),
  accuracy(records.accuracyTests, location, display),
  deletions(records.deleted, location, display),
];

export type SignedDay = Pick<DayRecord, 'day' | 'closed' | 'signOffs' | 'changedSinceSignOff'>;

export const describeSignOffs = ({ closed, signOffs, changedSinceSignOff }: SignedDay) =>
  lines(
    ...closed.slice(0, 1).map(describeClosed),
    ...signOffs.map((one) => `${signature(one)}${one.comment ? `: ${isolated(one.comment)}` : ''}`),
    changedSinceSignOff && 'Changed since sign-off',
  ) || 'Not signed off';
