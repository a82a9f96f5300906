import { dotted, fullLabel, isolated, lines } from '../../domain/basics/text';
import { dayOf, type Stamp } from '../../domain/basics/time';
import { isFail } from '../../domain/cooling/batch';
import { glanceAt } from '../../domain/day/days';
import { failOf } from '../../domain/day/fails';
import { clockMinute } from '../../domain/export/calendar';
import { SIDEWAYS } from '../../domain/export/paper';
import type { RecordContents, RecordHeading } from '../../domain/export/record';
import { isOutside, type Week } from '../../domain/export/week';
import type { StoredReading } from '../../domain/readings/reading';
import { describeBatchCounts } from '../../language/cooling';
import type { Display } from '../../language/display';
import { describeDates } from '../../language/filter';
import { describeCounts, wholeNote } from '../../language/readings';
import { batchStory, failStory } from '../notes';
import {
  describeSignOffs,
  listingOf,
  READING_COLUMNS,
  readingWords,
  sideListings,
  when,
} from '../print/listings';
import { sum } from '../print/measure';
import { pagesOf, printout } from '../print/pages';
import { textTable, type Listing } from '../print/textTable';
import { describeChecks, headingOf } from '../summary';
import { placeReadings } from './grids';
import { dayHeading, GRID_STYLE, gridTables } from './gridTable';
import { createMarks } from './marks';

const NUMBERED_COLUMNS = ['number', 'when', 'item', 'user', 'limits', 'value'] as const;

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

/** "840 readings, 2 failed · 30 checks: 28 done, 1 late, 1 missed · 1 open fail" */
function describeTotals({ counts, days, batches }: Week, { t }: Display) {
  const checks = days.flatMap((day) => day.checks.map(({ state }) => state));
  const open = sum(days.map((day) => glanceAt(day).open));
  return dotted(
    describeCounts(counts, t),
    describeChecks(checks, t),
    describeBatchCounts({ total: batches.length, failed: batches.filter(isFail).length }, t),
    open > 0 && t('day.waiting.openFails', { count: open }),
  );
}

/** One week's pages. */
export function weekPages(week: Week, profile: RecordContents['profile'], now: Stamp, phone: Display) {
  const { t } = phone;
  // A cell has no room for AM and PM, so the whole sheet is on the 24-hour clock.
  const display: Display = { ...phone, date: (stamp) => dayHeading(dayOf(stamp), phone), time: clockMinute };
  const location = describeLocations(week.readings, profile.location, display);
  const { grids, others } = placeReadings(week, profile.items);

  // Each fail and each note gets a numbered line under the grids. A recheck has the number of its fail.
  const fails = [...week.fails.values()];
  const noted = week.readings.filter(
    (one) => !others.has(one) && (one.answer || wholeNote(one, display)) && !failOf(one, week.fails),
  );
  const numbered = [...fails.map((fail) => [fail.first, ...fail.rechecks]), ...noted.map((one) => [one])];
  const numbers = new Map(numbered.flatMap((line, at) => line.map(({ id }) => [id, `#${at + 1}`])));

  const marks = createMarks(t);
  if (grids.length > 0) marks.mark('boxed');
  if (numbers.size > 0) marks.mark('numbered');
  const tables = grids.flatMap((grid) => gridTables(grid, { display, marks, numbers, dates: week }));

  const wordsOf = (reading: StoredReading) =>
    readingWords({ ...reading, fail: failOf(reading, week.fails) }, location, display);
  const numberedRow = (reading: StoredReading, story: string | null) => ({
    ...wordsOf(reading),
    number: numbers.get(reading.id),
    note: lines(isOutside(reading, week) && t('export.grid.outside'), story),
    // Under the heading of fails, bold type would only take more paper.
    failed: false,
  });
  const failRows = fails.map((fail) => numberedRow(fail.first, failStory(fail, display)));
  const batchRows = week.batches.filter(isFail).map((batch) => ({
    when: when(batch.start, display),
    item: fullLabel(batch.start),
    user: batch.start.by,
    note: batchStory(batch, display),
  }));
  const noteRows = noted.map((reading) => numberedRow(reading, wholeNote(reading, display)));
  const listings = [
    listingOf('fails', NUMBERED_COLUMNS, [...failRows, ...batchRows], t),
    listingOf('notes', NUMBERED_COLUMNS, noteRows, t),
    listingOf('others', READING_COLUMNS, [...others].map(wordsOf), t),
    ...sideListings(week, location, display),
  ];
  const signOffs = {
    title: t('export.section.signOffs'),
    columns: week.days.map(({ day }) => ({ heading: dayHeading(day, phone) })),
    rows: [{ cells: week.days.map((day) => describeSignOffs(day, phone)) }],
  };

  const { title, warnings } = headingOf(profile, t);
  const printedAt = t('export.page.asOf', { time: when(now, phone) });
  return pagesOf(SIDEWAYS, t, {
    title: dotted(isolated(title), isolated(location)),
    warnings,
    lines: [dotted(describeDates(week, phone), describeTotals(week, phone), printedAt)],
    key: marks.key(),
    tables: [...tables, ...[...listings.map(terse), signOffs].map((listing) => textTable(SIDEWAYS, listing))],
  });
}

export function weekSheetPrint(profile: RecordHeading, pages: string[], { t, language }: Display) {
  const title = dotted(headingOf(profile, t).title, t('export.print.layout.weekSheet'));
  return printout(SIDEWAYS, language, title, pages, GRID_STYLE);
}
