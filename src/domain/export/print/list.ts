import type { Display } from '../../display';
import { decimalsFor, describeLimits, formatAgainst } from '../../limits';
import type { ExportedReading, RecordSummary } from '../record';
import { pagesOf, printout } from './pages';
import { UPRIGHT, type Printout } from './paper';
import { textTable, type Column } from './textTable';

/** One web view lays the whole print out at once, and it has no time limit. */
export const MOST_PRINTED = 5000;

/** A reading in the words of the print, which its preview shows too. */
export function printRow(reading: Omit<ExportedReading, 'seq'>, { unit, date, time }: Display) {
  return {
    date: date(reading),
    time: time(reading),
    item: reading.label,
    user: reading.userName,
    limits: describeLimits(reading, unit, decimalsFor(reading.value, reading, unit)),
    value: formatAgainst(reading.value, reading, unit),
    result: reading.result,
    source: reading.source === 'manual' ? 'Manual' : 'Probe',
    note: reading.note,
  };
}

export type PrintRow = ReturnType<typeof printRow>;

const COLUMNS: (Column & { field: keyof PrintRow })[] = [
  { field: 'date', heading: 'Date', kind: 'whole' },
  { field: 'time', heading: 'Time', kind: 'whole' },
  { field: 'item', heading: 'Item' },
  { field: 'user', heading: 'User' },
  { field: 'limits', heading: 'Limits' },
  { field: 'value', heading: 'Value', kind: 'value' },
  { field: 'result', heading: 'P/F', kind: 'result' },
  { field: 'source', heading: 'Source', kind: 'whole' },
];

export function listPrint(summary: RecordSummary, readings: PrintRow[], madeAt: string): Printout {
  const title = [summary.title, summary.location].filter(Boolean).join(' · ');
  const rows = readings.map((row) => ({
    cells: COLUMNS.map(({ field }) => row[field] ?? ''),
    note: row.note ? `Note: ${row.note}` : undefined,
    failed: row.result === 'F',
  }));
  const pages = pagesOf(UPRIGHT, {
    title,
    warnings: summary.warning ? [summary.warning] : [],
    lines: [`Temperature readings · ${summary.scope}`, `${summary.tally} · As of ${madeAt}`],
    tables: [textTable(UPRIGHT, { columns: COLUMNS, rows })],
  });
  return printout(UPRIGHT, title, pages);
}
