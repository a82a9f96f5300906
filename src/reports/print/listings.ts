// The parts that both prints have after their readings. Results are words, as an F by a value reads as Fahrenheit.
import type { TFunction } from 'i18next';

import type { AccuracyTest } from '../../domain/accuracy/accuracyTest';
import { decimalsFor, formatAgainst } from '../../domain/basics/limits';
import { fullLabel, isolated, lines } from '../../domain/basics/text';
import type { Stamp } from '../../domain/basics/time';
import { isFail, type Batch } from '../../domain/cooling/batch';
import type { DayRecord } from '../../domain/day/days';
import type { SideRecords } from '../../domain/export/week';
import { deletionIn } from '../../domain/journal/amendments';
import type { Reading, StoredReading } from '../../domain/readings/reading';
import type { CATALOGUES } from '../../language';
import { testResultWord, describePoints } from '../../language/accuracy';
import { describeLimits, resultWord } from '../../language/common';
import { describeBatchState, describeMeasurement, describeStage } from '../../language/cooling';
import { describeClosed } from '../../language/day';
import type { Display } from '../../language/display';
import { describeDeletion, signature } from '../../language/readings';
import { batchStory, describeMeasured, notesUnder, otherLocation } from '../notes';
import type { Column, Listing, TextRow } from './textTable';

export const when = (stamp: Stamp, display: Display) => `${display.date(stamp)} ${display.time(stamp)}`;

type ColumnName = keyof typeof CATALOGUES.en.export.column;

const KINDS: Partial<Record<ColumnName, Column['kind']>> = {
  date: 'whole',
  time: 'whole',
  when: 'whole',
  day: 'whole',
  started: 'whole',
  source: 'whole',
  value: 'value',
  letter: 'result',
  result: 'result',
};

export const columnsOf = (names: ColumnName[], t: TFunction): Column[] =>
  names.map((name) => ({ heading: t(`export.column.${name}`), kind: KINDS[name] }));

/** A reading's fields in the words of the prints. */
export const readingWords = (reading: Reading, { t, unit }: Display) => ({
  item: isolated(fullLabel(reading)),
  user: isolated(reading.userName),
  limits: describeLimits(reading, unit, t, decimalsFor(reading.value, reading, unit)),
  value: formatAgainst(reading.value, reading, unit),
  source: t(`export.source.${reading.source}`),
});

export const readingColumns = (t: TFunction) =>
  columnsOf(['when', 'item', 'user', 'limits', 'value', 'source', 'result'], t);

export function readingRow(reading: Reading, note: string, display: Display): TextRow {
  const { item, user, limits, value, source } = readingWords(reading, display);
  const cells = [
    when(reading, display),
    item,
    user,
    limits,
    value,
    source,
    resultWord(reading.result, display.t),
  ];
  return { cells, note, failed: reading.result === 'F' };
}

/** `location` is the one in the page's heading. */
export function sideListings(records: SideRecords, location: string, display: Display): Listing[] {
  const { t } = display;

  function batchRow(batch: Batch): TextRow {
    const values = batch.measurements.map((one) => describeMeasured(batch, one, display)).join(' · ');
    return {
      cells: [
        when(batch.start, display),
        isolated(fullLabel(batch.start)),
        describeMeasurement(batch, batch.timedFrom, display),
        batch.stages.map((stage) => describeStage(batch, stage, display)).join(' · '),
        describeBatchState(batch, t),
      ],
      note: lines(
        t('export.measured', { values }),
        batchStory(batch, display),
        otherLocation(batch.start, location, t),
      ),
      failed: isFail(batch),
    };
  }

  const accuracyRow = (test: AccuracyTest): TextRow => ({
    cells: [
      when(test, display),
      test.typed ? t('export.typedIn', { name: test.thermometerName }) : test.thermometerName,
      test.by ?? '',
      describePoints(test, display),
      testResultWord(test, t),
    ],
    note: lines(
      ...test.points.map(({ note }) => note && t('export.note', { text: note })),
      otherLocation(test.points[0]!, location, t),
    ),
    failed: !test.passed,
  });

  function deletedRow(reading: StoredReading) {
    const deletion = describeDeletion(deletionIn(reading.amendments)!, display);
    const note = lines(
      deletion,
      notesUnder(reading, undefined, display),
      otherLocation(reading, location, t),
    );
    return readingRow(reading, note, display);
  }

  return [
    {
      title: t('export.section.cooling'),
      columns: columnsOf(['started', 'item', 'timedFrom', 'stages', 'result'], t),
      rows: records.batches.map(batchRow),
    },
    {
      title: t('export.section.accuracy'),
      columns: columnsOf(['when', 'thermometer', 'user', 'values', 'result'], t),
      rows: records.accuracyTests.map(accuracyRow),
    },
    { title: t('export.section.deleted'), columns: readingColumns(t), rows: records.deleted.map(deletedRow) },
  ];
}

export type SignedDay = Pick<DayRecord, 'day' | 'closed' | 'signOffs' | 'changedSinceSignOff'>;

export const describeSignOffs = ({ closed, signOffs, changedSinceSignOff }: SignedDay, display: Display) =>
  lines(
    closed[0] && describeClosed(closed[0], display),
    ...signOffs.map((one) => `${signature(one, display)}${one.comment ? `: ${isolated(one.comment)}` : ''}`),
    changedSinceSignOff && display.t('export.changedSinceSigned'),
  ) || display.t('export.notSigned');
