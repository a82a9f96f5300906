import { isolated } from '../../domain/basics/text';
import type { Display } from '../../domain/basics/time';
import type { ListedReading } from '../../domain/readings/rowWords';
import { lines, notesUnder, otherLocation } from '../notes';
import { describeChecks, type CheckCounts, type RecordSummary } from '../../domain/export/record';
import { describeSignOffs, readingWords, sideListings, type SideRecords, type SignedDay } from './listings';
import { pagesOf, printout } from './pages';
import { UPRIGHT, type Printout } from '../../domain/export/paper';
import { textTable, type Column, type Listing } from './textTable';

/** A reading in the words of the print, which its preview shows too. `location` is the one in the heading. */
export const printRow = (reading: ListedReading, location: string, display: Display) => ({
  ...readingWords(reading, display),
  date: display.date(reading),
  time: display.time(reading),
  result: reading.result,
  note: lines(notesUnder(reading, reading.fail, display), otherLocation(reading, location)),
});

export type PrintRow = ReturnType<typeof printRow>;

/** What follows the readings in the list. */
export interface ListEnding extends SideRecords {
  signedDays: SignedDay[];
  /** Of the filter's dates, for every item and user. */
  checks: CheckCounts;
}

export const withChecks = (summary: RecordSummary, { checks }: ListEnding): RecordSummary => ({
  ...summary,
  tallies: [...summary.tallies, describeChecks(checks)].filter(Boolean),
});

export const endingListings = (ending: ListEnding, location: string, display: Display): Listing[] => [
  ...sideListings(ending, location, display),
  {
    title: 'Signed off',
    columns: [{ heading: 'Day', kind: 'whole' }, { heading: 'By' }],
    rows: ending.signedDays.map((day) => ({ cells: [display.day(day.day), describeSignOffs(day)] })),
  },
];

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

export function listPrint(
  summary: RecordSummary,
  readings: PrintRow[],
  ending: Listing[],
  madeAt: string,
): Printout {
  const title = [summary.title, summary.location].filter(Boolean).map(isolated).join(' · ');
  const rows = readings.map((row) => ({
    cells: COLUMNS.map(({ field }) => row[field]),
    note: row.note,
    failed: row.result === 'F',
  }));
  const pages = pagesOf(UPRIGHT, {
    title,
    warnings: summary.warnings,
    lines: [`Temperature readings · ${summary.scope}`, summary.tallies.join(' · '), `As of ${madeAt}`],
    tables: [{ columns: COLUMNS, rows }, ...ending].map((listing) => textTable(UPRIGHT, listing)),
  });
  return printout(UPRIGHT, title, pages);
}
