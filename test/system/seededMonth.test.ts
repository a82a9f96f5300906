// A month with fails, deletions, changed limits, renamed items, early, late, missed and closed checks, a phone in
// another time zone, and the nights when the clocks go back.
// What each output shows is read back from it, and compared with the ledger that the cooks kept.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readDays } from '../../src/db/day/days';
import { countReadings } from '../../src/db/readings/tallies';
import { chartedReadings } from '../../src/db/readings/chart';
import { type DayRecord, glanceAt } from '../../src/domain/day/days';
import { chartOf } from '../../src/domain/readings/chart';
import { DAY_MS } from '../../src/domain/basics/time';
import { makeList } from '../../src/services/export/list';
import { makeWeekSheets } from '../../src/services/export/weekSheet';
import { createFakeClock } from '../support/fakeClock';
import { DISPLAY } from '../support/dayFacts';
import { csvRows } from '../support/handedOver';
import { wholeCsv } from '../support/outlets';
import { gridPieces, rowsUnder, textOf } from '../support/printed';
import { seedKitchen, THRICE_DAILY, type LedgerLine } from '../support/seededKitchen';

process.env.TZ = 'America/New_York';

const seeding = seedKitchen({
  firstDay: Date.parse('2026-10-15') / DAY_MS,
  days: 33,
  items: 12,
  times: THRICE_DAILY,
  failsOneIn: 25,
  lateChecks: true,
  zones: ['America/New_York', 'Europe/London'],
});

async function month() {
  const kitchen = await seeding;
  const kept = kitchen.ledger.filter(({ deleted }) => !deleted);
  return {
    ...kitchen,
    kept,
    deleted: kitchen.ledger.filter((line) => line.deleted),
    all: { profileId: kitchen.profile.id },
  };
}

// The ledger's own words, by each phone's time zone and none of the app's code.
type Moment = Pick<LedgerLine, 'instant' | 'zone'>;
const inWords =
  (options: Intl.DateTimeFormatOptions, locale = 'en-GB') =>
  ({ instant, zone = 'America/New_York' }: Moment) =>
    new Date(instant).toLocaleString(locale, { ...options, timeZone: zone }).replace(',', '');
const timeOf = inWords({ hour: '2-digit', minute: '2-digit' });
const dateOf = inWords({ day: 'numeric', month: 'short', year: 'numeric' });
const isoDate = inWords({ dateStyle: 'short' }, 'sv');
const ownDay = (line: Moment) => Date.parse(isoDate(line)) / DAY_MS;
const sheetDay = inWords({ weekday: 'short', day: 'numeric', month: 'short' });
const checkDay = (day: number) => sheetDay({ instant: day * DAY_MS, zone: 'UTC' });
const degrees = (value: number) => (value / 1000).toFixed(1);
const fails = ({ value, low, high }: LedgerLine) => value < low || value > high;
const labelOf = ({ label, answer }: LedgerLine) => [label, answer].filter(Boolean).join(': ');
const limitsOf = ({ low, high }: LedgerLine) =>
  low === -50_000
    ? `${degrees(high)} or below`
    : high === 300_000
      ? `${degrees(low)} or above`
      : `${degrees(low)} to ${degrees(high)}`;

const sorted = (rows: unknown[][]) => rows.map((row) => row.join(' | ')).sort();
const assertSame = (shown: unknown[][], expected: unknown[][]) =>
  assert.deepEqual(sorted(shown), sorted(expected));

test('the month has all that it should', async () => {
  const { kept, deleted, missed, checks, profile } = await month();
  const kinds = (lines: LedgerLine[], of: (line: LedgerLine) => unknown) => new Set(lines.map(of)).size;
  const ofItem = (place: number) => kept.filter(({ itemId }) => itemId === profile.items[place]!.id);
  const counts = {
    fails: kept.filter(fails).length,
    rechecks: kept.filter(({ about }) => about).length,
    deletedFails: deleted.filter(fails).length,
    misses: missed.length,
    afterMidnight: kept.filter((line) => line.check && !line.zone && line.check.day !== ownDay(line)).length,
    early: kept.filter((line) => line.check?.time === '12:00' && timeOf(line) < '12:00').length,
    fromLondon: kept.filter(({ zone }) => zone).length,
    late: checks.filter(({ state }) => state === 'late').length,
    notInUse: checks.filter(({ state }) => state === 'notInUse').length,
    labels: kinds(ofItem(0), ({ label }) => label),
    limits: kinds(ofItem(1), ({ high }) => high),
    offsets: kinds(kept, ({ offsetMin }) => offsetMin),
    locations: kinds(kept, ({ location }) => location),
  };
  for (const [what, count] of Object.entries(counts)) assert.ok(count > 1, what);
});

test('the CSV has each reading that was kept', async () => {
  const { core, all, kept } = await month();
  assertSame(
    csvRows(await wholeCsv(core, all, 'C')).map((row) => [
      row.location,
      row.date,
      row.time!.slice(0, 5),
      row.operator,
      row.item,
      row.high,
      row.value,
      row.result,
    ]),
    kept.map((line) => [
      line.location,
      isoDate(line),
      timeOf(line),
      line.userName,
      labelOf(line),
      degrees(line.high),
      degrees(line.value),
      fails(line) ? 'F' : 'P',
    ]),
  );
});

test('the list has them too, and each deletion', async () => {
  const { core, all, kept, deleted } = await month();
  const { html } = await makeList(core, all, DISPLAY, {});
  assertSame(
    rowsUnder(null, html).map(([date, time, item, user, , value, result]) => [
      date,
      time,
      item,
      user,
      value,
      result,
    ]),
    kept.map((line) => [
      dateOf(line),
      timeOf(line),
      labelOf(line),
      line.userName,
      `${degrees(line.value)} °C`,
      fails(line) ? 'F' : 'P',
    ]),
  );
  assertSame(
    rowsUnder('Deleted readings', html).map(([when, item]) => [when, item]),
    deleted.map((line) => [`${dateOf(line)} ${timeOf(line)}`, line.label]),
  );
  const tally = `${kept.length.toLocaleString('en')} readings, ${kept.filter(fails).length} failed · ${deleted.length} deleted (${deleted.filter(fails).length} failed)`;
  assert.ok(textOf(html).includes(tally), tally);
});

test('the sheets give each reading one place, each miss a box and each fail a line', async () => {
  const { core, all, kept, deleted, missed } = await month();
  const { html } = await makeWeekSheets(core, all, DISPLAY, {});
  const pieces = gridPieces(html);
  const inRow = ({ answer }: LedgerLine) => !answer;
  // A value from a week's last night is on its check's sheet too, marked as not counted there.
  const [carried, placed] = [true, false].map((marked) =>
    pieces.filter(({ text, small }) => /\d/.test(text) && small.includes(' +') === marked),
  );

  assertSame(
    placed!.map(({ label, limits, day, time, text, small, boxed }) => [
      ...[label, limits, day, small.includes('extra') ? 'extra' : time, text, small.slice(0, 5), boxed],
      ...['late', 'deleted fail'].map((mark) => small.includes(mark)),
    ]),
    [...kept.filter(inRow), ...deleted.filter(fails)].map((line) => {
      const { label, value, about } = line;
      // A deleted fail stays on the sheet of its own date.
      const nextWeek = line.deleted && sheetDay(line).startsWith('Mon') && line.check!.day < ownDay(line);
      const check = nextWeek ? { day: ownDay(line), time: '07:00', late: false } : line.check;
      const day = check ? checkDay(check.day) : sheetDay(line);
      return [
        ...[
          label,
          limitsOf(line),
          day,
          about ? 'extra' : check?.time,
          degrees(value),
          timeOf(line),
          fails(line),
        ],
        ...[!!check?.late && !line.deleted, line.deleted],
      ];
    }),
  );
  const values = (some: typeof pieces) =>
    some.map(({ label, text, small }) => [label, text, small.slice(0, 5)]);
  assertSame(values(carried!), values(pieces.filter(({ small }) => small.includes('*'))));
  assertSame(
    pieces
      .filter(({ text }) => text === 'MISS')
      .map(({ label, day, time, boxed }) => [label, day, time, boxed]),
    missed.map(({ label, day, time }) => [label, checkDay(day), time, true]),
  );

  const listed = (lines: LedgerLine[]) =>
    lines.map((line) => [`${sheetDay(line)} ${timeOf(line)}`, labelOf(line), `${degrees(line.value)} °C`]);
  const shown = (rows: string[][]) => rows.map(([when, item, , , value]) => [when, item, value]);
  assertSame(shown(rowsUnder('Other readings', html)), listed(kept.filter((line) => !inRow(line))));
  assertSame(shown(rowsUnder('Deleted readings', html)), listed(deleted));
  const numbered = rowsUnder('Fails and what was done', html)
    .filter(([number]) => number!.startsWith('#'))
    .filter((row) => !row.at(-1)!.startsWith('Taken outside'));
  assertSame(shown(numbered.map((row) => row.slice(1))), listed(kept.filter(fails)));

  assertSame(
    numbered.flatMap((row) => row.at(-1)!.match(/(?<=Recheck passed: )\S+ °C/) ?? []).map((value) => [value]),
    kept.filter(({ about }) => about).map(({ value }) => [`${degrees(value)} °C`]),
  );
});

/** Sums each figure of the headings that match, on the first page of each week or list. */
function headingTotals(html: string, pattern: RegExp) {
  const headings = [...textOf(html).matchAll(/\|([^|]* failed[^|]*(?:\|Printed[^|]*)?) · Page 1 of/g)];
  const found = headings.map(
    ([, heading]) =>
      heading!
        .replace(/(\d),(\d)/g, '$1$2')
        .match(pattern)
        ?.slice(1) ?? [],
  );
  return (place: number) => found.reduce((sum, figures) => sum + Number(figures[place] ?? 0), 0);
}

function printedTotals({ html }: { html: string }) {
  const readings = headingTotals(html, /(\d+) readings?, (\d+) failed/);
  const checks = headingTotals(html, /(\d+) done, (\d+) late, (\d+) missed(?:, (\d+) not in use)?/);
  return { readings: [0, 1].map(readings), checks: [0, 1, 2, 3].map(checks) };
}

for (const [reader, offsetMin] of [
  ['America/New_York', -300],
  ['Europe/London', 0],
] as const)
  test(`Today, View Readings, the CSV and both prints give the ledger’s totals for any dates, seen from ${reader}`, async (t) => {
    const { core: own, filter: whole, kept, checks } = await month();
    process.env.TZ = reader;
    t.after(() => (process.env.TZ = 'America/New_York'));
    const core = { ...own, clock: createFakeClock(own.clock.now().instant, offsetMin) };
    const STATES = ['done', 'late', 'missed', 'notInUse'];
    const counts = (states: { state: string }[]) =>
      STATES.map((one) => states.filter(({ state }) => state === one).length);
    const split = (results: (string | undefined)[]) => [
      results.length,
      results.filter((one) => one === 'F').length,
    ];

    // All of it, one day, the dates up to and from each clock change, and a fortnight.
    for (const [from, to] of [
      [0, 32],
      [1, 1],
      [4, 9],
      [10, 16],
      [17, 17],
      [12, 25],
    ] as const) {
      const filter = { ...whole, fromDay: whole.fromDay + from, toDay: whole.fromDay + to };
      const within = (day: number) => day >= filter.fromDay && day <= filter.toDay;
      const ledger = {
        readings: split(kept.filter((line) => within(ownDay(line))).map((line) => (fails(line) ? 'F' : 'P'))),
        checks: counts(checks.filter(({ day }) => within(day))),
      };
      const days: DayRecord[] = [];
      const glanced = (figure: 'failedReadings' | 'done' | 'late' | 'missed') =>
        days.reduce((sum, day) => sum + glanceAt(day)[figure], 0);
      for (let day = filter.fromDay; day <= filter.toDay; day++)
        days.push(...(await readDays(core.sql, filter.profileId, day, day, core.clock.now())));
      const listed = await countReadings(core.sql, filter);
      assert.deepEqual(
        {
          today: {
            readings: [days.flatMap(({ readings }) => readings).length, glanced('failedReadings')],
            checks: [
              glanced('done'),
              glanced('late'),
              glanced('missed'),
              counts(days.flatMap((day) => day.checks))[3],
            ],
          },
          viewReadings: [listed.total, listed.failed],
          csv: split(csvRows(await wholeCsv(core, filter, 'C')).map(({ result }) => result)),
          list: printedTotals(await makeList(core, filter, DISPLAY, {})),
          weekSheets: printedTotals(await makeWeekSheets(core, filter, DISPLAY, {})),
        },
        {
          today: ledger,
          viewReadings: ledger.readings,
          csv: ledger.readings,
          list: ledger,
          weekSheets: ledger,
        },
        `days ${from} to ${to}`,
      );
    }
  });

test('each item’s chart has its readings, with the fails marked', async () => {
  const { core, all, kept, profile } = await month();
  for (const { id: itemId } of profile.items) {
    const chart = chartOf(await chartedReadings(core.sql, { ...all, itemId }), {}, DISPLAY, 4);
    assertSame(
      chart!.points.map(({ id, dot }) => [id, dot === 'fail']),
      kept.filter((line) => line.itemId === itemId).map((line) => [line.id, fails(line)]),
    );
  }
});
