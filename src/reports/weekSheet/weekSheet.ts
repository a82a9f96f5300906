import { isFail, type Batch } from '../../domain/cooling/batch';
import { batchTitle } from '../../domain/cooling/words';
import { failIdOf, type Fail } from '../../domain/day/fails';
import { isolated } from '../../domain/basics/text';
import type { Display } from '../../domain/basics/time';
import { byTime } from '../../domain/journal/entry';
import type { StoredReading } from '../../domain/readings/reading';
import { wholeNote } from '../../domain/readings/remarks';
import { dayOf } from '../../domain/basics/time';
import { batchNotes } from '../notes';
import { describeDates } from '../../domain/export/filter';
import { clockMinute } from '../../domain/export/csv/words';
import {
  describeSignOffs,
  READING_COLUMNS,
  readingRow,
  readingWords,
  sideListings,
  when,
} from '../print/listings';
import { bracketedDoubts, failStory, lines, notesUnder } from '../notes';
import { pagesOf, printout } from '../print/pages';
import { SIDEWAYS } from '../../domain/export/paper';
import { textTable, type Column, type Listing } from '../print/textTable';
import { recordTitle, warningsOf, type RecordContents, type RecordHeading } from '../../domain/export/record';
import { placeReadings } from './grids';
import { GRID_STYLE, gridTables } from './gridTable';
import { createMarks } from './marks';
import { tallyOfDays } from './tally';
import { type Week } from '../../domain/export/week';

/** Longer notes keep a line of their own, where they take less paper than in a narrow column. */
const SHORT_NOTE = 120;

/** Headings go, as the cells explain themselves, and notes take as few lines as they can. */
function terse({ title, columns, rows }: Listing): Listing {
  return {
    title,
    columns: [...columns.map(({ kind }) => ({ heading: '', kind })), { heading: '' }],
    rows: rows.map(({ cells, failed, note: whole = '' }) => {
      const note = whole.replaceAll('\n', ' · ');
      return note.length <= SHORT_NOTE
        ? { cells: [...cells, note], failed }
        : { cells: [...cells, ''], note, failed };
    }),
  };
}

const NUMBERED_COLUMNS: Column[] = [{ heading: 'No.', kind: 'whole' }, ...READING_COLUMNS.slice(0, 5)];

function numberedRow(number: number, reading: StoredReading, note: string, display: Display) {
  const { item, user, limits, value } = readingWords(reading, display);
  return { cells: [`#${number}`, when(reading, display), item, user, limits, value], note };
}

const failedBatchRow = (batch: Batch, display: Display) => ({
  cells: ['', when(batch.start, display), batchTitle(batch), batch.start.by ?? '', '', ''],
  note: lines(...batchNotes(batch, display)),
});

/** "Dock 1", or "Dock 1, then Dock 2 from Wed 6 Jan 12:00" */
function describeLocations(readings: StoredReading[], present: string, display: Display): string {
  const firsts = new Map<string, StoredReading>();
  for (const reading of readings)
    if (!firsts.has(reading.location ?? present)) firsts.set(reading.location ?? present, reading);
  const stays = [...firsts].map(([location, first], at) =>
    at === 0 ? location : `then ${isolated(location || 'no location')} from ${when(first, display)}`,
  );
  return stays.length > 0 ? stays.filter(Boolean).join(', ') : present;
}

/** One week's pages. */
export function weekPages(
  week: Week,
  profile: RecordContents['profile'],
  madeAt: string,
  phone: Display,
): string[] {
  // A cell has no room for AM and PM, so the whole sheet is on the 24-hour clock.
  const display: Display = {
    ...phone,
    date: (stamp) => `${phone.weekday(dayOf(stamp))} ${phone.dayAndMonth(dayOf(stamp))}`,
    time: clockMinute,
  };
  const { grids, others } = placeReadings(week, profile.items);
  const { readings } = week;
  const [fromDay, toDay] = [week.days[0]!.day, week.days.at(-1)!.day];
  const isOutside = (reading: StoredReading) => dayOf(reading) < fromDay || dayOf(reading) > toDay;
  const failOf = (reading: StoredReading): Fail | undefined => week.fails.get(failIdOf(reading));

  const fails = [...week.fails.values()].sort((a, b) => byTime(a.first, b.first));
  const listed = new Set(others);
  const noted = readings.filter((one) => !listed.has(one) && (one.answer || wholeNote(one)) && !failOf(one));
  const numbers = new Map([
    ...fails.flatMap(({ first, rechecks }, at) =>
      [first, ...rechecks].map(({ id }) => [id, at + 1] as const),
    ),
    ...noted.map(({ id }, at) => [id, fails.length + at + 1] as const),
  ]);

  const marks = createMarks();
  if (grids.length > 0) marks.mark('Boxed value:', 'failed');
  if (numbers.size > 0) marks.mark('#', 'see the numbered line');
  const tables = grids.flatMap((grid) => gridTables(grid, { display, marks, numbers, isOutside }));

  function otherRow(reading: StoredReading) {
    const number = numbers.get(reading.id);
    const note = number
      ? lines(
          `${failOf(reading)!.first.id === reading.id ? 'See' : 'Recheck of'} #${number}`,
          ...bracketedDoubts(reading),
        )
      : notesUnder(reading, undefined, display);
    return readingRow(reading, note, display);
  }

  const location = describeLocations(readings, profile.location, display);
  const listings: Listing[] = [
    {
      title: 'Fails and what was done',
      columns: NUMBERED_COLUMNS,
      rows: [
        ...fails.map((fail, at) => {
          const note = lines(
            isOutside(fail.first) && 'Taken outside these dates, not counted',
            failStory(fail, display),
          );
          return numberedRow(at + 1, fail.first, note, display);
        }),
        ...week.batches.filter(isFail).map((batch) => failedBatchRow(batch, display)),
      ],
    },
    {
      title: 'Notes',
      columns: NUMBERED_COLUMNS,
      rows: noted.map((one) => numberedRow(numbers.get(one.id)!, one, wholeNote(one) ?? '', display)),
    },
    {
      title: 'Other readings',
      columns: READING_COLUMNS,
      rows: others.map(otherRow),
    },
    ...sideListings(week, location, display),
  ];
  const signOffs = {
    title: 'Signed off',
    columns: week.days.map(({ day }) => ({ heading: `${phone.weekday(day)} ${phone.dayAndMonth(day)}` })),
    rows: [{ cells: week.days.map((day) => describeSignOffs(day)) }],
  };

  return pagesOf(SIDEWAYS, {
    title: [recordTitle(profile), location].filter(Boolean).map(isolated).join(' · '),
    warnings: warningsOf(profile),
    lines: [`${describeDates({ fromDay, toDay }, phone)} · ${tallyOfDays(week.days).text} · As of ${madeAt}`],
    key: marks.key(),
    tables: [...tables, ...[...listings.map(terse), signOffs].map((listing) => textTable(SIDEWAYS, listing))],
  });
}

export const sheetPrint = (profile: RecordHeading, pages: string[]) =>
  printout(SIDEWAYS, `${recordTitle(profile)} · Week sheet`, pages, GRID_STYLE);
