import assert from 'node:assert/strict';
import { test } from 'node:test';

import { textOf } from '../../../test/support/printed';
import { UPRIGHT } from '../../domain/export/paper';
import { textTable, type Column } from './textTable';

const COLUMNS: Column[] = [
  { heading: 'When', kind: 'whole' },
  ...['Item', 'User', 'Limits'].map((heading) => ({ heading })),
  { heading: 'Value', kind: 'whole' },
];

const cellsOf = (user: string) => [
  'Jan 6, 2027 12:00 PM',
  'Walk-in cooler',
  user,
  '135.0 °F or above',
  '165.0 °F P Manual entry',
];

for (const name of ['Maria Fernanda de los Santos Villanueva.', 'W'.repeat(40)])
  test(`one user called ${name} makes no other row taller`, () => {
    const rows = Array.from({ length: 30 }, () => ({ cells: cellsOf('Early shift') }));
    const heightWith = (user: string) =>
      textTable(UPRIGHT, { columns: COLUMNS, rows: [...rows, { cells: cellsOf(user) }] }).rows[0]!.height;
    assert.equal(heightWith(name), heightWith('Ann'));
  });

for (const between of ['\n', ' · '])
  test(`a note longer than a page is cut into pieces that fit, and loses no word (${JSON.stringify(between)})`, () => {
    const note = Array.from({ length: 400 }, (_, n) => `Recheck failed: step${n}`).join(between);
    const { rows } = textTable(UPRIGHT, { columns: COLUMNS, rows: [{ cells: cellsOf('Ann'), note }] });
    for (const { height } of rows) assert.ok(height < UPRIGHT.height / 2);
    const printed = textOf(rows.map(({ html }) => html).join(''));
    assert.deepEqual(printed.match(/step\d+/g), note.match(/step\d+/g));
  });
