import assert from 'node:assert/strict';
import { test } from 'node:test';

import { aProfile, aReading, NOON } from '../../test/support/builders';
import { displayIn } from '../../test/support/language';
import { nameDay } from './common';
import { failsOf } from '../domain/day/fails';
import { dayOf, MINUTE_MS, withDayHeadings } from '../domain/basics/time';
import type { Reading, StoredReading } from '../domain/readings/reading';
import { rowWords } from './rowWords';

const profile = aProfile();
const display = displayIn('en');

const stored = (fields: Partial<Reading>): StoredReading => ({
  ...aReading(profile, fields),
  phoneId: profile.id,
  seq: 1,
  ordinal: 1,
  location: '',
  syncState: 'local',
  amendments: [],
});

const TODAY = dayOf({ instant: NOON, offsetMin: 0 });
const wordsOf = (fields: Partial<Reading>) => rowWords(stored(fields), display, TODAY);

/** The second line of each reading of one fail. */
function remarksOf(...chain: StoredReading[]) {
  const [fail] = failsOf(chain);
  return chain.map((reading) => rowWords({ ...reading, fail }, display, TODAY).remarks.join(' · '));
}

test('an ordinary pass has nothing under its five parts', () => {
  const { remarks, doubts, underValue } = wordsOf({ label: 'Tuna mayonnaise' });
  assert.deepEqual([remarks, doubts, underValue], [[], [], undefined]);
});

test('an answer is on the second line without the label, and is spoken with it', () => {
  const { label, remarks, spoken } = wordsOf({ label: 'Delivery, chilled', answer: 'Hill Farm' });
  assert.deepEqual([label, remarks], ['Delivery, chilled', ['Hill Farm']]);
  assert.match(spoken, /^Delivery, chilled: Hill Farm, Pass/);
});

test('the date has its year only when that is not this year, by the reading’s own clock', () => {
  const instant = Date.UTC(2027, 0, 1, 2);
  assert.equal(wordsOf({ instant }).date, '1 Jan');
  assert.equal(wordsOf({ instant, offsetMin: -300 }).date, '31 Dec 2026');
  assert.equal(wordsOf({ instant: Date.UTC(2028, 0, 6) }).date, '6 Jan 2028');
});

test('a fail that prints as its limit keeps one decimal, and is told apart under it', () => {
  const { value, remarks } = wordsOf({ value: 5020 });
  assert.deepEqual([value, remarks], ['5.0 °C', ['5.02 °C is above 5.00 °C']]);
  const cooked = stored({ value: 73_870, low: 73_889, high: 300_000 });
  assert.deepEqual(rowWords(cooked, { ...display, unit: 'F' }, TODAY).remarks, [
    '164.97 °F is below 165.00 °F',
  ]);
});

test('a failed row tells its end, and a recheck says what it is', () => {
  const fail = stored({ value: 9000, note: 'Door closed' });
  const recheck = (value: number) => stored({ value, instant: NOON + 41 * MINUTE_MS, about: fail.id });
  assert.deepEqual(remarksOf(fail, recheck(3600)), ['Door closed · 3.6 °C at 12:41', 'Recheck']);
  assert.equal(remarksOf(fail, recheck(8000))[1], 'Recheck · No action recorded');
  assert.deepEqual(remarksOf(fail), ['Door closed']);
  assert.deepEqual(remarksOf({ ...fail, note: null }), ['No action recorded']);
});

test('doubts are spoken, and one from a later version is not lost', () => {
  const { doubts, spoken } = wordsOf({ doubts: ['unstable', 'wet' as never] });
  assert.deepEqual(doubts, ['Stored before stable', 'Warning: wet']);
  assert.equal(spoken, `Whole milk, Pass, 4.0 °C, 6 Jan 2027 12:00, ${doubts.join(', ')}`);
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
