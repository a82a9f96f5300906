// The tables of words that both prints have.
import type { TFunction } from 'i18next';

import type { AccuracyTest } from '../../domain/accuracy/accuracyTest';
import { decimalsFor, formatAgainst } from '../../domain/basics/limits';
import { dotted, fullLabel, isolated, lines } from '../../domain/basics/text';
import type { Stamp } from '../../domain/basics/time';
import { isFail, type Batch } from '../../domain/cooling/batch';
import type { DayRecord } from '../../domain/day/days';
import type { ListedReading } from '../../domain/day/fails';
import type { SideRecords } from '../../domain/export/week';
import type { CATALOGUES } from '../../language';
import { testResultWord, describePoints } from '../../language/accuracy';
import { describeLimits, resultWord } from '../../language/common';
import { describeBatchState, describeMeasurement, describeStage } from '../../language/cooling';
import { describeClosed } from '../../language/day';
import type { Display } from '../../language/display';
import { signature } from '../../language/readings';
import { batchStory, describeMeasured, notesUnder, otherLocation } from '../notes';
import type { Column, Listing } from './textTable';

export const when = (stamp: Stamp, display: Display) => `${display.date(stamp)} ${display.time(stamp)}`;

type ColumnName = keyof typeof CATALOGUES.en.export.column;

const KINDS: Partial<Record<ColumnName, Column['kind']>> = {
  number: 'whole',
  date: 'whole',
  time: 'whole',
  when: 'whole',
  started: 'whole',
  source: 'whole',
  value: 'value',
  letter: 'result',
  result: 'result',
};

/** Picks the named columns from each row's words. */
export const listingOf = (
  section: keyof typeof CATALOGUES.en.export.section | undefined,
  columns: readonly ColumnName[],
  rows: (Partial<Record<ColumnName | 'note', string>> & { failed?: boolean })[],
  t: TFunction,
): Listing => ({
  title: section && t(`export.section.${section}`),
  columns: columns.map((name) => ({ heading: t(`export.column.${name}`), kind: KINDS[name] })),
  rows: rows.map(({ note, failed, ...row }) => ({
    cells: columns.map((name) => row[name] ?? ''),
    note,
    failed,
  })),
});

/** These give the result as a word, because an F beside a value reads as Fahrenheit. */
export const READING_COLUMNS = ['when', 'item', 'user', 'limits', 'value', 'source', 'result'] as const;

/** Here and below, `location` is the one in the page's heading. */
export function readingWords(reading: ListedReading, location: string, display: Display) {
  const { t, unit } = display;
  const [date, time] = [display.date(reading), display.time(reading)];
  return {
    date,
    time,
    when: `${date} ${time}`,
    item: isolated(fullLabel(reading)),
    user: isolated(reading.userName),
    limits: describeLimits(reading, unit, t, decimalsFor(reading.value, reading, unit)),
    value: formatAgainst(reading.value, reading, unit),
    source: t(`export.source.${reading.source}`),
    letter: reading.result,
    result: resultWord(reading.result, t),
    note: lines(notesUnder(reading, display), otherLocation(reading, location, t)),
    failed: reading.result === 'F',
  };
}

function batchWords(batch: Batch, location: string, display: Display) {
  const { t } = display;
  const values = dotted(...batch.measurements.map((one) => describeMeasured(batch, one, display)));
  return {
    started: when(batch.start, display),
    item: isolated(fullLabel(batch.start)),
    timedFrom: describeMeasurement(batch, batch.timedFrom, display),
    stages: dotted(...batch.stages.map((stage) => describeStage(batch, stage, display))),
    result: describeBatchState(batch, t),
    note: lines(
      t('export.measured', { values }),
      batchStory(batch, display),
      otherLocation(batch.start, location, t),
    ),
    failed: isFail(batch),
  };
}

const accuracyWords = (test: AccuracyTest, location: string, display: Display) => ({
  when: when(test, display),
  thermometer: test.typed
    ? display.t('export.typedIn', { name: test.thermometerName })
    : test.thermometerName,
  user: test.by,
  values: describePoints(test, display),
  result: testResultWord(test, display.t),
  note: lines(
    ...test.points.map(({ note }) => note && display.t('export.note', { text: note })),
    otherLocation(test.points[0]!, location, display.t),
  ),
  failed: !test.passed,
});

/** The tables that follow the readings. */
export function sideListings(records: SideRecords, location: string, display: Display): Listing[] {
  const batches = records.batches.map((batch) => batchWords(batch, location, display));
  const tests = records.accuracyTests.map((test) => accuracyWords(test, location, display));
  const deleted = records.deleted.map((reading) => readingWords(reading, location, display));
  return [
    listingOf('cooling', ['started', 'item', 'timedFrom', 'stages', 'result'], batches, display.t),
    listingOf('accuracy', ['when', 'thermometer', 'user', 'values', 'result'], tests, display.t),
    listingOf('deleted', READING_COLUMNS, deleted, display.t),
  ];
}

export type SignedDay = Pick<DayRecord, 'day' | 'closed' | 'signOffs' | 'changedSinceSignOff'>;

export const describeSignOffs = ({ closed, signOffs, changedSinceSignOff }: SignedDay, display: Display) =>
  lines(
    closed[0] && describeClosed(closed[0], display),
    ...signOffs.map((one) => `${signature(one, display)}${one.comment ? `: ${isolated(one.comment)}` : ''}`),
    changedSinceSignOff && display.t('export.changedSinceSigned'),
  ) || display.t('export.notSigned');
