// The files of cooling batches and accuracy tests. Their first five columns are those of the readings' file.
import { isAccurate, limitsAround, type AccuracyTest, type AccuracyPoint } from '../../accuracy/accuracyTest';
import { decimalsFor } from '../../basics/limits';
import { formatNumber, toTypedDegrees, type MilliC, type Unit } from '../../basics/temperature';
import { fullLabel, lines } from '../../basics/text';
import { dayOf, type Stamp } from '../../basics/time';
import type { Batch, Stage } from '../../cooling/batch';
import { formatBatchValue } from '../../cooling/figures';
import { clockTime, isoDate } from '../calendar';
import { recordTitle, type RecordHeading } from '../record';
import { csvStart, textCell } from './cells';
import { batchNote, doubtNotes, measurementNote } from './words';

const LEAD = 'profile,location,date,time,operator';

const lead = (profile: RecordHeading, entry: Stamp & { location: string; by?: string }) => [
  textCell(recordTitle(profile)),
  textCell(entry.location),
  isoDate(dayOf(entry)),
  clockTime(entry),
  textCell(entry.by ?? ''),
];

const file = (header: string, rows: (string | number)[][]) =>
  csvStart(header) + rows.map((cells) => `${cells.join(',')}\r\n`).join('');

const dateAndTime = (stamp: Stamp) => `${isoDate(dayOf(stamp))} ${clockTime(stamp)}`;

const STAGE_FIELDS = ['target', 'deadline', 'value', 'time'];
const STAGES = [0, 1];

/** A line for each batch. */
export function coolingCsv(profile: RecordHeading, batches: readonly Batch[], unit: Unit): string {
  const stageHeads = STAGES.flatMap((stage) => STAGE_FIELDS.map((field) => `stage${stage + 1}_${field}`));
  const rows = batches.map((batch) => {
    const figure = (value: MilliC) => formatBatchValue(batch, value, unit).split(' ')[0]!;
    const stageCells = (stage?: Stage) => [
      stage ? toTypedDegrees(stage.to, unit) : '',
      stage ? dateAndTime(stage.deadline) : '',
      stage?.proof ? figure(stage.proof.value) : '',
      stage?.proof ? dateAndTime(stage.proof) : '',
    ];
    return [
      ...lead(profile, batch.start),
      textCell(fullLabel(batch.start)),
      figure(batch.timedFrom.value),
      dateAndTime(batch.timedFrom),
      ...STAGES.flatMap((stage) => stageCells(batch.stages[stage])),
      unit,
      batch.state,
      textCell(lines(...batch.measurements.map((one) => measurementNote(batch, one, unit)))),
      textCell(batchNote(batch, unit)),
    ];
  });
  return file(
    `${LEAD},item,start_value,start_time,${stageHeads.join(',')},unit,result,measurements,note`,
    rows,
  );
}

/** A line for each value in water. */
export function accuracyCsv(profile: RecordHeading, checks: readonly AccuracyTest[], unit: Unit): string {
  function row(point: AccuracyPoint) {
    const decimals = decimalsFor(point.value, limitsAround(point.expected), unit);
    return [
      ...lead(profile, point),
      textCell(point.thermometerName),
      formatNumber(point.expected, unit, decimals),
      formatNumber(point.value, unit, decimals),
      unit,
      isAccurate(point) ? 'P' : 'F',
      point.source,
      textCell(lines(point.note, ...doubtNotes(point.doubts))),
    ];
  }
  const rows = checks.flatMap(({ points }) => points.map(row).reverse());
  return file(`${LEAD},thermometer,expected,value,unit,result,source,note`, rows);
}
