import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { anyUnit, holds } from '../../../../test/support/property';
import { confirmationsIn } from '../../../../test/support/spreadsheets';
import { judge } from '../../basics/limits';
import type { Columns } from './columns';
import { itemsOf, parseList, type Answers, type ParsedList } from './parseList';
import type { Row } from './worksheet';

const _ = undefined;
/** Headings, what their columns hold, and whether the user has to mark them. */
const SHAPES: [string, Columns, boolean][] = [
  ['Item,Limit,Notes', ['item', 'limit', _], false],
  ['Group,Item,Min,Max,Unit,Notes', ['group', 'item', 'low', 'high', 'unit', _], false],
  ['Food,Cold,Hot', ['item', 'limit', 'limit'], true],
  ['Food,Cold,Hot', ['item', 'low', 'high'], true],
  ['Item,Limit,,Item,Limit', ['item', 'limit', _, 'item', 'limit'], true],
  ['Item,Limit,,Item,Limit', ['item', 'limit'], true],
  ['No,Delivery,Mon', [_, 'itemWithLimit', _], true],
];
const FIGURES = [-18, 0, 5, 24, 25, 41, 50, 63, 70, 135];

const figure = fc.constantFrom(...FIGURES);
const limit = fc
  .tuple(
    fc.constantFrom('#', '#', '# or below', '# or above', '@ to #', 'max #', '#+', 'ask', '-'),
    figure,
    figure,
  )
  .chain(([form, one, other]) =>
    fc.constantFrom('', '°C', '°F').map((unit) => form.replace('@', `${other}`).replace('#', one + unit)),
  );
const cellsOfRow = fc.array(fc.option(limit, { freq: 4 }), { minLength: 7, maxLength: 7 });

const spreadsheet = fc
  .record({
    shape: fc.constantFrom(...SHAPES),
    titles: fc.nat(2),
    body: fc.array(cellsOfRow, { minLength: 1, maxLength: 12 }),
    unit: anyUnit,
    way: fc.constantFrom('below' as const, 'above' as const),
  })
  .map(({ shape: [headings, columns, marked], titles, body, unit, way }) => {
    const filled = body.map((limits, row) =>
      limits.map((text, place) => {
        // Each name is different, so that the review can be searched for it.
        const name = `w${String.fromCharCode(97 + row, 97 + place)}`;
        const role = columns[place];
        if (text === null) return '';
        if (role === 'itemWithLimit') return `${name}: ${text}`;
        return role === 'unit' ? unit : role && role !== 'item' && role !== 'group' ? text : name;
      }),
    );
    const rows: Row[] = [
      ...[['Our kitchen'], ['Date', '', 'Site']].slice(0, titles),
      headings.split(','),
      ...filled,
    ]
      .map((cells, index) => ({ number: index + 1, cells }))
      .filter(({ cells }) => cells.some(Boolean));
    const directions = Object.fromEntries(
      FIGURES.flatMap((at) => [`${at} °C`, `${at} °F`]).map((at) => [at, way]),
    );
    const answers: Answers = { columns: marked ? columns : undefined, unit, directions };
    const parse = (more?: Answers) => parseList([{ name: 'List', rows }], unit, { ...answers, ...more })!;
    return { rows, columns, headingRow: titles + 1, parse };
  });

function isAccountedFor({ rows, unusedColumns }: ParsedList, row: Row, place: number, columns: Columns) {
  const cell = row.cells[place]!;
  const own = rows.filter(({ number }) => number === row.number);
  if (unusedColumns.some((column) => column.place === place)) return !columns[place];
  if (own.some((parsed) => parsed.kind === 'leftOut' && parsed.problem.code === 'title')) return true;
  const name = /^w[a-z]{2}/.exec(cell)?.[0];
  if (name) return own.some(({ label, group }) => label.includes(name) || group === name);
  // A limit's figures are on an item of its row, or the row says why not.
  const figures = (cell.match(/-?\d+/g) ?? []).map(Number);
  return own.some((parsed) => {
    if (parsed.kind !== 'item') return parsed.kind === 'leftOut' || figures.length === 0;
    const { low, high, unit } = parsed.item;
    const ends = [low, high].map((end) => (unit === 'C' ? end / 1000 : (end * 9) / 5000 + 32));
    return figures.every((written) => ends.some((end) => Math.abs(end - written) < 0.01));
  });
}

test('every filled cell is used, or its row or column is listed', () =>
  holds(
    fc.property(spreadsheet, ({ rows, columns, headingRow, parse }) => {
      const list = parse();
      for (const row of rows.filter(({ number }) => number !== headingRow))
        row.cells.forEach((cell, place) =>
          assert.ok(!cell || isAccountedFor(list, row, place, columns), `${cell} in ${JSON.stringify(rows)}`),
        );
    }),
  ));

test('no limit that passes lukewarm food is saved without its own confirmation', async () => {
  const lukewarmIn = ({ rows }: ParsedList) =>
    itemsOf(rows).filter((item) =>
      Array.from({ length: 251 }, (_, tenths) => 25_000 + tenths * 100).some(
        (value) => judge(value, item) === 'P',
      ),
    );
  let confirmations = 0;
  await holds(
    fc.property(spreadsheet, ({ parse }) => {
      assert.deepEqual(lukewarmIn(parse()), []);
      for (const confirmation of confirmationsIn(parse())) {
        confirmations++;
        assert.equal(lukewarmIn(parse({ confirmed: [confirmation] })).length, 1);
      }
    }),
  );
  assert.ok(confirmations > 100);
});
