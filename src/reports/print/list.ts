import { dotted, isolated, lines } from '../../domain/basics/text';
import type { Stamp } from '../../domain/basics/time';
import type { ListedReading } from '../../domain/day/fails';
import { UPRIGHT, type Printout } from '../../domain/export/paper';
import type { CheckCounts, RecordSummary } from '../../domain/export/record';
import type { SideRecords } from '../../domain/export/week';
import type { Display } from '../../language/display';
import { notesUnder, otherLocation } from '../notes';
import { describeChecks } from '../summary';
import { columnsOf, describeSignOffs, readingWords, sideListings, when, type SignedDay } from './listings';
import { pagesOf, printout } from './pages';
import { textTable, type Listing } from './textTable';

/** A reading in the words of the print, which its preview shows too. `location` is the one in the heading. */
export const printRow = (reading: ListedReading, location: string, display: Display) => ({
  ...readingWords(reading, display),
  date: display.date(reading),
  time: display.time(reading),
  letter: reading.result,
  note: lines(notesUnder(reading, reading.fail, display), otherLocation(reading, location, display.t)),
});

export type PrintRow = ReturnType<typeof printRow>;

/** What the list holds beside its readings. */
export interface ListEnding extends SideRecords {
  signedDays: SignedDay[];
  /** Of the filter's dates, for every item and user. */
  checks: CheckCounts;
}

export const withChecks = (
  summary: RecordSummary,
  { checks }: ListEnding,
  { t }: Display,
): RecordSummary => ({
  ...summary,
  tallies: [...summary.tallies, describeChecks(checks, t)].filter(Boolean),
});

export const endingListings = (ending: ListEnding, location: string, display: Display): Listing[] => [
  ...sideListings(ending, location, display),
  {
    title: display.t('export.section.signOffs'),
    columns: columnsOf(['day', 'by'], display.t),
    rows: ending.signedDays.map((day) => ({ cells: [display.day(day.day), describeSignOffs(day, display)] })),
  },
];

const FIELDS = ['date', 'time', 'item', 'user', 'limits', 'value', 'letter', 'source'] as const;

export function listPrint(
  summary: RecordSummary,
  readings: PrintRow[],
  ending: Listing[],
  now: Stamp,
  display: Display,
): Printout {
  const { t } = display;
  const title = dotted(isolated(summary.title), isolated(summary.location));
  const rows = readings.map((row) => ({
    cells: FIELDS.map((field) => row[field]),
    note: row.note,
    failed: row.letter === 'F',
  }));
  const pages = pagesOf(UPRIGHT, t, {
    title,
    warnings: summary.warnings,
    lines: [
      dotted(t('export.page.readings'), summary.scope),
      dotted(...summary.tallies),
      t('export.page.asOf', { time: when(now, display) }),
    ],
    tables: [{ columns: columnsOf([...FIELDS], t), rows }, ...ending].map((listing) =>
      textTable(UPRIGHT, listing),
    ),
  });
  return printout(UPRIGHT, display.language, title, pages);
}
