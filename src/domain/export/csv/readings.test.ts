import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { aProfile, aReading } from '../../../../test/support/builders';
import type { Reading } from '../../readings/reading';
import { RANGE_HIGH, RANGE_LOW, toGrid, UNITS, type Unit } from '../../basics/temperature';
import { createCsvLines, CSV_START } from './readings';

const profile = aProfile();

const lineOf = (changes: Partial<Reading>, unit: Unit = 'C', place = profile) =>
  createCsvLines(
    { ...place, restoring: false },
    unit,
  )([aReading(place, { location: place.location, ...changes })]);

function cellsOf(...args: Parameters<typeof lineOf>) {
  const { data, errors } = parse<Record<string, string>>(CSV_START + lineOf(...args), {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  assert.deepEqual([errors, data.length], [[], 1]);
  return data[0]!;
}

function numbersOf(changes: Partial<Reading>, unit?: Unit) {
  const { low, high, value, result } = cellsOf(changes, unit);
  return [low, high, value, result];
}

test('a file is a byte-order mark, the header and plain lines that end in CRLF', () => {
  assert.equal(
    CSV_START + lineOf({ source: 'manual' }),
    '\uFEFFprofile,location,date,time,operator,item,low,high,value,unit,result,source,note\r\n' +
      'Harbour Kitchen,Main line,2027-01-06,12:00:00,Early shift,Whole milk,0.0,5.0,4.0,C,P,manual,\r\n',
  );
});

test('numbers are in the chosen unit, and a one-sided limit is the end of the range', () => {
  assert.deepEqual(numbersOf({}, 'F'), ['32.0', '41.0', '39.2', 'P']);
  assert.equal(cellsOf({}, 'F').unit, 'F');
  assert.deepEqual(numbersOf({ low: RANGE_LOW, high: -15_000, value: -18_000 }), [
    '-50.0',
    '-15.0',
    '-18.0',
    'P',
  ]);
});

test('a fail that would print as its limit gets the decimals that tell them apart', () => {
  assert.deepEqual(numbersOf({ value: 5020 }), ['0.00', '5.00', '5.02', 'F']);
  const hotHolding = { low: toGrid(135, 'F'), high: RANGE_HIGH, value: 57_200 };
  assert.deepEqual(numbersOf(hotHolding, 'F'), ['135.00', '572.00', '134.96', 'F']);
});

test('the numbers on a line always give the result on that line', () => {
  const near = fc.integer({ min: -120, max: 120 });
  const limit = fc.integer({ min: -40_000, max: 200_000 });
  fc.assert(
    fc.property(limit, near, near, fc.constantFrom(...UNITS), (low, span, off, unit) => {
      const cells = cellsOf({ low, high: low + 1 + Math.abs(span), value: low + off }, unit);
      const within = Number(cells.value) >= Number(cells.low) && Number(cells.value) <= Number(cells.high);
      assert.equal(cells.result, within ? 'P' : 'F');
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('date and time are what the kitchen’s clock read', () => {
  const stamp = {
    instant: fc.integer({ min: -1e10, max: 4e12 }),
    offsetMin: fc.integer({ min: -840, max: 840 }),
  };
  fc.assert(
    fc.property(fc.record(stamp), ({ instant, offsetMin }) => {
      const { date, time } = cellsOf({ instant, offsetMin });
      assert.equal(Date.parse(`${date}T${time}Z`) - offsetMin * 60_000, Math.floor(instant / 1000) * 1000);
    }),
    { seed: 25 },
  );
});

test('a formula is neutralised in every text column, also over several lines', () => {
  for (const text of ['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nDiscarded', ' =1', '\t1']) {
    const named = aProfile({ name: text, location: text });
    const cells = cellsOf({ userName: text, label: text, note: text }, 'C', named);
    for (const column of ['profile', 'location', 'operator', 'item', 'note'])
      assert.equal(cells[column], `'${text}`);
  }
  assert.match(lineOf({ note: 'Cold;=1+1' }), /,"Cold;=1\+1"\r\n$/);
});

test('any other text comes back as it was typed', () => {
  const unit = fc.oneof(fc.constantFrom('"', ',', '\n', '\r\n', ' ', '='), fc.string({ unit: 'grapheme' }));
  const text = fc.string({ unit }).map((rest) => `é${rest}`);
  fc.assert(
    fc.property(text, text, text, (userName, label, note) => {
      const cells = cellsOf({ userName, label, note });
      assert.deepEqual([cells.operator, cells.item, cells.note], [userName, label, note]);
    }),
    { seed: 33 },
  );
});

test('every line of a practice profile says so', () => {
  assert.equal(cellsOf({}, 'C', aProfile({ practice: true })).profile, 'PRACTICE ONLY: Harbour Kitchen');
});
