import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading, NOON } from '../../../test/support/builders';
import { failsOf } from '../day/fails';
import { createDateStyle, dayOf, MINUTE_MS, nameDay, withDayHeadings } from '../basics/time';
import type { Reading, StoredReading } from './reading';
import { rowWords } from './rowWords';

const profile = aProfile();
const display = { ...createDateStyle('en-GB', true), unit: 'C' } as const;

const stored = (fields: Partial<Reading>): StoredReading => ({
  ...aReading(profile, fields),
  phoneId: profile.id,
  seq: 1,
  ordinal: 1,
  location: '',
  syncState: 'local',
  amendments: [],
});

/** The second line of each reading of one fail. */
function remarksOf(...chain: StoredReading[]) {
  const [fail] = failsOf(chain);
  return chain.map((reading) => rowWords({ ...reading, fail }, display).remark);
}

test('an ordinary pass has nothing under its five parts', () => {
  const { remark, doubts, noted } = rowWords(stored({ label: 'Tuna mayonnaise' }), display);
  assert.deepEqual([remark, doubts, noted], ['', '', false]);
});

test('a cut label is given in full when another shortens alike, or when it holds an answer', () => {
  assert.equal(rowWords(stored({ label: 'Line fridge 2' }), display, true).remark, 'Line fridge 2');
  assert.equal(rowWords(stored({ label: 'Line fridge' }), display, true).remark, '');
  const { label, remark } = rowWords(stored({ label: 'Poultry', answer: 'duck' }), display);
  assert.deepEqual([label, remark], ['Poultry: duck', 'Poultry: duck']);
});

test('a fail that prints as its limit keeps one decimal, and is told apart under it', () => {
  const { value, remark } = rowWords(stored({ value: 5020 }), display);
  assert.deepEqual([value, remark], ['5.0 °C', '5.02 °C is above 5.00 °C']);
  const cooked = stored({ value: 73_870, low: 73_889, high: 300_000 });
  assert.equal(rowWords(cooked, { ...display, unit: 'F' }).remark, '164.97 °F is below 165.00 °F');
});

test('a failed row tells its end, and a recheck says what it is', () => {
  const fail = stored({ value: 9000, note: 'Door closed' });
  const recheck = stored({ value: 3600, instant: NOON + 41 * MINUTE_MS, about: fail.id });
  assert.deepEqual(remarksOf(fail, recheck), ['Door closed · 3.6 °C at 12:41', 'Recheck']);
  assert.deepEqual(remarksOf(fail), ['Door closed · not rechecked']);
  assert.deepEqual(remarksOf({ ...fail, note: null }), ['No action recorded']);
});

test('a doubt is in words on the row and is spoken, and one from a later version is not lost', () => {
  const { doubts, spoken } = rowWords(stored({ doubts: ['unstable', 'wet' as never] }), display);
  assert.equal(doubts, 'Stored before stable · In doubt: wet');
  assert.equal(spoken, `Whole milk, Pass, 4.0 °C, 6 Jan 2027 12:00, ${doubts}`);
});

test('each run of rows with one local date gets a heading', () => {
  const rows = [0, -13 * 60, 0].map((offsetMin) => stored({ offsetMin }));
  const today = dayOf(rows[0]!);
  const lines = withDayHeadings([rows[0]!, ...rows, stored({ instant: Date.UTC(2027, 0, 4) })]);
  assert.deepEqual(
    lines.map((line) => ('heads' in line ? nameDay(line.heads, today, display) : '-')),
    ['Today', '-', '-', 'Yesterday', '-', 'Today', '-', 'Mon 4 Jan 2027', '-'],
  );
});
