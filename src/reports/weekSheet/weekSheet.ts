import { dotted, fullLabel, isolated, lines } from '../../domain/basics/text';
import { dayOf, type Stamp } from '../../domain/basics/time';
import { isFail, type Batch } from '../../domain/cooling/batch';
import { failOf } from '../../domain/day/fails';
import { clockMinute } from '../../domain/export/calendar';
import { SIDEWAYS } from '../../domain/export/paper';
import type { RecordContents, RecordHeading } from '../../domain/export/record';
import type { Week } from '../../domain/export/week';
import { byTime } from '../../domain/journal/entry';
import type { StoredReading } from '../../domain/readings/reading';
import type { Display } from '../../language/display';
import { describeDates } from '../../language/filter';
import { wholeNote } from '../../language/readings';
import { batchStory, bracketedDoubts, failStory, notesUnder } from '../notes';
import {
  describeSignOffs,
  readingColumns,
  readingRow,
  readingWords,
  sideListings,
  when,
} from '../print/listings';
import { pagesOf, printout } from '../print/pages';
import { textTable, type Listing } from '../print/textTable';
import { headingOf } from '../summary';
import { placeReadings } from './grids';
import { dayHeading, GRID_STYLE, gridTables } from './gridTable';
import { createMarks } from './marks';
import { weekTallies } from './tally';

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

function numberedRow(number: number, reading: StoredReading, note: string, display: Display) {
  const { item, user, limits, value } = readingWords(reading, display);
  return { cells: [`#${number}`, when(reading, display), item, user, limits, value], note };
}

const failedBatchRow = (batch: Batch, display: Display) => ({
  cells: ['', when(batch.start, display), fullLabel(batch.start), batch.start.by ?? '', '', ''],
  note: batchStory(batch, display),
});

/** "Dock 1", or "Dock 1, from Wed 6 Jan 12:00: Dock 2" */
function describeLocations(readings: StoredReading[], present: string, display: Display): string {
  const { t } = display;
  const arrivals: { location: string; first: StoredReading }[] = [];
  for (const first of readings) {
    const { location = present } = first;
    // Two phones that have not synced may take turns all day, so a move to one place is said once a day.
    const said = arrivals
      .slice(1)
      .some((one) => one.location === location && dayOf(one.first) === dayOf(first));
    if (location !== arrivals.at(-1)?.location && !said) arrivals.push({ location, first });
  }
  const stays = arrivals.map(({ location, first }, at) =>
    at === 0
      ? location
      : t('export.location.moved', {
          time: when(first, display),
          location: isolated(location) || t('export.location.none'),
        }),
  );
  return stays.length > 0 ? stays.filter(Boolean).join(', ') : present;
}

/** One week's pages. */
export function weekPages(
  week: Week,
  profile: RecordContents['profile'],
  now: Stamp,
  phone: Display,
): string[] {
  const { t } = phone;
  // A cell has no room for AM and PM, so the whole sheet is on the 24-hour clock.
  const display: Display = {
    ...phone,
    date: (stamp) => dayHeading(dayOf(stamp), phone),
    time: clockMinute,
  };
  const { grids, others } = placeReadings(week, profile.items);
  const { readings } = week;
  const [fromDay, toDay] = [week.days[0]!.day, week.days.at(-1)!.day];
  const isOutside = (reading: StoredReading) => dayOf(reading) < fromDay || dayOf(reading) > toDay;

  const fails = [...week.fails.values()].sort((a, b) => byTime(a.first, b.first));
  const listed = new Set(others);
  const noted = readings.filter(
    (one) => !listed.has(one) && (one.answer || wholeNote(one, display)) && !failOf(one, week.fails),
  );
  const numbers = new Map([
    ...fails.flatMap(({ first, rechecks }, at) =>
      [first, ...rechecks].map(({ id }) => [id, at + 1] as const),
    ),
    ...noted.map(({ id }, at) => [id, fails.length + at + 1] as const),
  ]);

  const marks = createMarks(t);
  if (grids.length > 0) marks.mark('boxed');
  if (numbers.size > 0) marks.mark('numbered');
  const tables = grids.flatMap((grid) => gridTables(grid, { display, marks, numbers, isOutside }));

  function otherRow(reading: StoredReading) {
    const number = numbers.get(reading.id);
    const note = number
      ? lines(
          t(fails[number - 1]!.first.id === reading.id ? 'export.grid.seeFail' : 'export.grid.recheckOf', {
            number,
          }),
          ...bracketedDoubts(reading.doubts, t),
        )
      : notesUnder(reading, undefined, display);
    return readingRow(reading, note, display);
  }

  const location = describeLocations(readings, profile.location, display);
  const numberedColumns = [{ heading: '', kind: 'whole' } as const, ...readingColumns(t).slice(0, 5)];
  const listings: Listing[] = [
    {
      title: t('export.section.fails'),
      columns: numberedColumns,
      rows: [
        ...fails.map((fail, at) => {
          const note = lines(isOutside(fail.first) && t('export.grid.outside'), failStory(fail, display));
          return numberedRow(at + 1, fail.first, note, display);
        }),
        ...week.batches.filter(isFail).map((batch) => failedBatchRow(batch, display)),
      ],
    },
    {
      title: t('export.section.notes'),
      columns: numberedColumns,
      rows: noted.map((one) =>
        numberedRow(numbers.get(one.id)!, one, wholeNote(one, display) ?? '', display),
      ),
    },
    {
      title: t('export.section.others'),
      columns: readingColumns(t),
      rows: others.map(otherRow),
    },
    ...sideListings(week, location, display),
  ];
  const signOffs = {
    title: t('export.section.signOffs'),
    columns: week.days.map(({ day }) => ({ heading: dayHeading(day, phone) })),
    rows: [{ cells: week.days.map((day) => describeSignOffs(day, phone)) }],
  };

  const { title, warnings } = headingOf(profile, t);
  return pagesOf(SIDEWAYS, t, {
    title: dotted(isolated(title), isolated(location)),
    warnings,
    lines: [
      dotted(
        describeDates({ fromDay, toDay }, phone),
        ...weekTallies(week.days, phone),
        t('export.page.asOf', { time: when(now, phone) }),
      ),
    ],
    key: marks.key(),
    tables: [...tables, ...[...listings.map(terse), signOffs].map((listing) => textTable(SIDEWAYS, listing))],
  });
}

export const weekSheetPrint = (profile: RecordHeading, pages: string[], { t, language }: Display) =>
  printout(
    SIDEWAYS,
    language,
    dotted(headingOf(profile, t).title, t('export.print.layout.weekSheet')),
    pages,
    GRID_STYLE,
  );
