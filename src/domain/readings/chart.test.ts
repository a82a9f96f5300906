import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { NOON } from '../../../test/support/builders';
import { displayIn } from '../../../test/support/language';
import { gridValue, holds } from '../../../test/support/property';
import { describeChart } from '../../language/readings';
import { chartOf, readingAt, type Charted } from './chart';
import { judge } from '../basics/limits';
import { DAY_MS } from '../basics/time';

const display = displayIn('en');
const TODAY = Math.floor(NOON / DAY_MS);

/** One a day, ending today. */
const daily = (...fields: Partial<Charted>[]): Charted[] =>
  fields.map((one, n) => ({
    id: `${n}`,
    instant: NOON - (fields.length - 1 - n) * DAY_MS,
    offsetMin: 0,
    value: 3000,
    low: 0,
    high: 5000,
    ...one,
  }));

test('every point is in the frame, and is red just when it lies outside the band of its own time', () => {
  const limits = fc.constantFrom(
    { low: 0, high: 5000 },
    { low: 0, high: 8000 },
    { low: -50_000, high: 8000 },
    { low: 63_000, high: 300_000 },
  );
  holds(
    fc.property(fc.array(fc.tuple(gridValue, limits), { minLength: 1, maxLength: 80 }), (drawn) => {
      const readings = daily(...drawn.map(([value, own]) => ({ value, ...own })));
      const { points, bands } = chartOf(readings, {}, display, 4)!;
      points.forEach(({ x, y, dot }, n) => {
        const band = bands.find(({ left, right }) => left <= x && x < right)!;
        const passed = judge(readings[n]!.value, readings[n]!) === 'P';
        assert.ok(x >= 0 && x <= 1 && y > 0 && y < 1);
        assert.deepEqual([band.top <= y && y <= band.bottom, dot !== 'fail'], [passed, passed]);
      });
    }),
  );
});

test('the summary gives the spread and the limits, and never shows a fail as its limit', () => {
  const summaryOf = (...fields: Partial<Charted>[]) =>
    describeChart(chartOf(daily(...fields), {}, display, 4)!, display);
  assert.equal(summaryOf({ value: 2600 }, { value: 5020 }), '2.6 °C to 5.02 °C · Limits 0.0 to 5.0 °C');
  assert.equal(summaryOf({ high: 8000 }, {}), '3.0 °C · Latest limits 0.0 to 5.0 °C');
  assert.equal(chartOf([], {}, display, 4), null);
});

test('the axis spans the chosen dates: hours for a day, weekdays for a week, dates beyond', () => {
  const datesOf = (days: number) =>
    chartOf(daily({}), { fromDay: TODAY - days + 1, toDay: TODAY }, display, 4)!.dates;
  assert.deepEqual(datesOf(1), ['04:00', '12:00', '20:00']);
  assert.deepEqual(datesOf(7), ['Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed']);
  assert.deepEqual(datesOf(30), ['11 Dec', '19 Dec', '26 Dec', '3 Jan']);
});

test('a tap finds the nearest reading, and none when it is far from all', () => {
  const chart = chartOf(daily({ value: 1000 }, { value: 9000 }), {}, display, 4)!;
  const size = { width: 200, height: 100 };
  assert.equal(readingAt(chart, { x: 160, y: 15 }, size), '1');
  assert.equal(readingAt(chart, { x: 50, y: 15 }, size), undefined);
});

test('a tap midway between a pass and a fail opens the fail', () => {
  const chart = chartOf(daily({ value: 5000 }, { value: 5001 }), {}, display, 4)!;
  assert.equal(readingAt(chart, { x: 19, y: chart.points[0]!.y * 100 }, { width: 40, height: 100 }), '1');
});

test('dates never crowd each other, however wide the chart', () => {
  holds(
    fc.property(fc.integer({ min: 8, max: 60 }), fc.integer({ min: 1, max: 14 }), (days, most) => {
      const { dates } = chartOf(daily({}), { fromDay: TODAY - days + 1, toDay: TODAY }, display, most)!;
      assert.ok(dates.length > 0);
      assert.ok(dates.length <= most && new Set(dates).size === dates.length);
    }),
  );
});
