// The prints as Chromium lays them out, without the app around them.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { listPrint, printRow } from '../../src/domain/export/print/list';
import type { Reading } from '../../src/domain/reading';
import { createDateStyle } from '../../src/domain/time';
import { aProfile, aReading } from '../support/builders';
import { openPress, PAPER_SIZES, pagesIn } from './support/press';

const opening = openPress();
after(async () => (await opening).close());

const TEXTS = [
  'Moved to the walk-in chiller and checked again. ',
  'WARM MEMO ',
  'Перенесено в холодильник ',
  'x',
];
const filled = (n: number, length: number) => ''.padEnd(length, TEXTS[n % TEXTS.length]);

const display = { unit: 'F', ...createDateStyle('en-US', false) } as const;

function listOf(changes: (n: number) => Partial<Reading>) {
  const profile = aProfile();
  const summary = {
    title: filled(1, 60),
    location: filled(0, 80),
    scope: 'All dates',
    tally: '120',
    warning: null,
  };
  const rows = Array.from({ length: 120 }, (_, n) => printRow(aReading(profile, changes(n)), display));
  return listPrint(summary, rows, 'Jan 6, 2027');
}

/** Each gives the changes to the nth reading. */
const LONG_PRINTS: Record<string, (n: number) => Partial<Reading>> = {
  'long notes': (n) => ({
    value: n * 100,
    label: filled(n, 1 + (n % 60)),
    note: filled(n >> 2, (n * 37) % 400),
  }),
  'failures of one item': () => ({ value: 9000, label: 'Butter torte for dessert' }),
  'failures in wide letters': () => ({ value: 9000, userName: 'ШЕФ ЮЖНЫЙ', label: 'W'.repeat(60) }),
  'failures with a short note': () => ({ value: 9000, note: 'Discarded' }),
};

for (const [name, changes] of Object.entries(LONG_PRINTS)) {
  test(`each numbered page of a list of ${name} is one sheet, on A4 and on US Letter`, async () => {
    const list = listOf(changes);
    for (const size of PAPER_SIZES)
      assert.equal(await (await opening).sheets(list, size), pagesIn(list), size);
  });
}

test('a long name is not broken in the middle', async () => {
  const press = await opening;
  const userName = 'Wolfeschlegelsteinhausen';
  await press.show(listOf(() => ({ value: 9000, userName, label: 'Chicken and sweetcorn soup, hot well' })));
  const lines = await press.page
    .getByText(userName)
    .first()
    .evaluate((cell) => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return range.getClientRects().length;
    });
  assert.equal(lines, 1);
});
