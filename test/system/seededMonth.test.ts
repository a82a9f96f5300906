// A month with fails, misses, deletions, changed limits, renamed items and the night when the clocks go back.
// What each output shows is read back from it, and compared with the ledger that the cooks kept.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chartedReadings } from '../../src/db/readings/chart';
import { chartOf } from '../../src/domain/readings/chart';
import { DAY_MS } from '../../src/domain/basics/time';
import { makeList } from '../../src/services/export/list';
import { makeSheets } from '../../src/services/export/weekSheet';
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

// The ledger's own words, by the machine's clock and none of the app's code.
const inWords = (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat('en-GB', options).format;
const timeOf = inWords({ hour: '2-digit', minute: '2-digit' });
const dateOf = inWords({ day: 'numeric', month: 'short', year: 'numeric' });
const sheetDay = (instant: number) =>
  inWords({ weekday: 'short', day: 'numeric', month: 'short' })(instant).replace(',', '');
const checkDay = (day: number) => sheetDay(day * DAY_MS + DAY_MS / 2);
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
  const { kept, deleted, missed, profile } = await month();
  const kinds = (lines: LedgerLine[], of: (line: LedgerLine) => unknown) => new Set(lines.map(of)).size;
  const ofItem = (place: number) => kept.filter(({ itemId }) => itemId === profile.items[place]!.id);
  const counts = {
    fails: kept.filter(fails).length,
    rechecks: kept.filter(({ about }) => about).length,
    deletedFails: deleted.filter(fails).length,
    misses: missed.length,
    afterMidnight: kept.filter(({ check, instant }) => check && checkDay(check.day) !== sheetDay(instant))
      .length,
    labels: kinds(ofItem(0), ({ label }) => label),
    limits: kinds(ofItem(1), ({ high }) => high),
    offsets: kinds(kept, ({ offsetMin }) => offsetMin),
    locations: kinds(kept, ({ location }) => location),
  };
  for (const [what, count] of Object.entries(counts)) assert.ok(count > 1, what);
});

test('the CSV has each reading that was kept', async () => {
  const { core, all, kept } = await month();
  const isoDate = new Intl.DateTimeFormat('sv').format;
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
      isoDate(line.instant),
      timeOf(line.instant),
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
      dateOf(line.instant),
      timeOf(line.instant),
      labelOf(line),
      line.userName,
      `${degrees(line.value)} °C`,
      fails(line) ? 'F' : 'P',
    ]),
  );
  assertSame(
    rowsUnder('Deleted readings', html).map(([when, item]) => [when, item]),
    deleted.map(({ instant, label }) => [`${dateOf(instant)} ${timeOf(instant)}`, label]),
  );
  const tally = `${kept.length.toLocaleString('en')} readings, ${kept.filter(fails).length} failed · ${deleted.length} deleted (${deleted.filter(fails).length} failed)`;
  assert.ok(textOf(html).includes(tally), tally);
});

test('the sheets give each reading one place, each miss a dash and each fail a line', async () => {
  const { core, all, kept, deleted, missed } = await month();
  const { html } = await makeSheets(core, all, DISPLAY, {});
  const pieces = gridPieces(html);
  const inCell = ({ check, label }: LedgerLine) => check !== undefined || label === 'Salad bar';

  assertSame(
    pieces
      .filter(({ text }) => /\d/.test(text))
      .map(({ label, limits, day, time, text, small, boxed }) => [
        label,
        limits,
        day,
        time,
        text,
        small.slice(0, 5),
        boxed,
      ]),
    kept.filter(inCell).map((line) => {
      const { label, check, instant, value } = line;
      return [
        label,
        limitsOf(line),
        check ? checkDay(check.day) : sheetDay(instant),
        check?.time,
        degrees(value),
        timeOf(instant),
        fails(line),
      ];
    }),
  );
  assertSame(
    pieces.filter(({ text }) => text === '–').map(({ label, day, time }) => [label, day, time]),
    missed.map(({ label, day, time }) => [label, checkDay(day), time]),
  );

  const listed = (lines: LedgerLine[]) =>
    lines.map((line) => [
      `${sheetDay(line.instant)} ${timeOf(line.instant)}`,
      labelOf(line),
      `${degrees(line.value)} °C`,
    ]);
  const shown = (rows: string[][]) => rows.map(([when, item, , , value]) => [when, item, value]);
  assertSame(
    shown(rowsUnder('Other readings', html)),
    listed(kept.filter((line) => !inCell(line) && !line.about)),
  );
  assertSame(shown(rowsUnder('Deleted readings', html)), listed(deleted));
  const numbered = rowsUnder('Fails and what was done', html).filter(([number]) => number!.startsWith('#'));
  assertSame(shown(numbered.map((row) => row.slice(1))), listed(kept.filter(fails)));

  assertSame(
    numbered
      .flatMap((row) => row.at(-1)!.match(/\S+ °C at \d\d:\d\d(?= \(recheck passed\)$)/) ?? [])
      .map((recheck) => [recheck]),
    kept
      .filter(({ about }) => about)
      .map(({ value, instant }) => [`${degrees(value)} °C at ${timeOf(instant)}`]),
  );

  const tallies = [...textOf(html).matchAll(/ · (\d+) readings?, (\d+) failed[^|]*Page 1 of/g)];
  const total = (place: number) => tallies.reduce((sum, tally) => sum + Number(tally[place]), 0);
  assert.deepEqual([total(1), total(2)], [kept.length, kept.filter(fails).length]);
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
