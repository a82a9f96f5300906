import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  aWorkbook,
  asksColumns,
  itemsIn,
  leftOutOf,
  listOf,
  spreadsheetOf,
  sheetXml,
  unusedIn,
} from '../../../../test/support/spreadsheets';
import { likelyColumns } from './columns';
import { parseList } from './parseList';

const itemsOf = (content: Uint8Array | string) => itemsIn(listOf(content));

test('a second row of headings gives the sides or the unit', () => {
  for (const headings of [
    'Item,Temperature (°F),,Notes\n,Min,Max',
    'Item,Limit °F,,Notes\nItem,From,To,',
    'Item,Min,Max,Notes\n,°F,°F',
    'Daily log\nItem,Temperature (°F),,Notes\nItem,Min,Max,Notes',
    'Item,Min (°F),Max,Notes',
  ]) {
    const list = listOf(`${headings}\nMilk,33,41,Top shelf\nPeas,,0,`);
    assert.deepEqual(
      [itemsIn(list), leftOutOf(list)],
      [['Milk: 33.0 to 41.0 °F', 'Peas: 0.0 °F or below'], []],
      headings,
    );
  }
});

test('a section may turn the side round or change the unit', () => {
  const turned = 'Item,Max °C\nMilk,5\nHot food,Min\nSoup,63';
  const expected = ['Milk: 5.0 °C or below', 'Soup: 63.0 °C or above · Hot food'];
  assert.deepEqual(itemsOf(turned), expected);
  assert.deepEqual(itemsIn(listOf(turned, { columns: ['item', 'high'] })), expected);
  assert.deepEqual(itemsOf('Item,Min °C,Max °C\nGrill,Min °F,\nBurger,155,200'), [
    'Burger: 155.0 to 200.0 °F · Grill',
  ]);
  assert.deepEqual(itemsIn(listOf('Item,Max °C\nBar (°F)\nMilk,41\nLine F\nHam,5', { unit: 'C' })), [
    'Milk: 41.0 °F or below · Bar (°F)',
    'Ham: 5.0 °C or below · Line F',
  ]);
});

test('the unit is asked for after a section whose unit is not its column’s', () => {
  assert.deepEqual(listOf('Item,Max °C\nFREEZERS (°F)\nFries,0\nPeas\nIce,0').withoutUnit, ['Ice']);
  assert.deepEqual(listOf('Item,Max °C\nFRIDGES (°C)\nMilk,5\nBar\nCream,5').withoutUnit, []);
});

test('a word in the place of a limit is no heading', () => {
  const list = listOf('Item,Max °C\nOven,Low\nBread,N/C\nMilk,5');
  assert.deepEqual([itemsIn(list), leftOutOf(list).length], [['Milk: 5.0 °C or below'], 2]);
});

const marksFor = (text: string) =>
  Array.from(likelyColumns(spreadsheetOf(text).worksheets[0]!.rows), (role) => role ?? '')
    .join()
    .replace(/,+$/, '');

test('beside another column of whole limits, the user says which counts', () => {
  const stock = 'Item,Min,Max,Temp\nMilk,2,6,41F or below\nSoup,1,3,135F+';
  assert.ok(asksColumns(stock));
  assert.ok(asksColumns('Item,Cook temp,Holding temp\nWings,165+,135+'));
  const list = listOf(stock, { columns: ['item', undefined, undefined, 'limit'] });
  assert.deepEqual(itemsIn(list), ['Milk: 41.0 °F or below', 'Soup: 135.0 °F or above']);
  assert.deepEqual(unusedIn(list), ['Min', 'Max']);
});

test('Low and High are never marked for the user', () => {
  for (const text of [
    'Food,Cold,Hot\nRice,41°F,135°F',
    'Dish,Core temp °C,Min\nPie,75,2',
    'Milk\t0\t5\nHam\t0\t4',
  ])
    assert.deepEqual([asksColumns(text), marksFor(text)], [true, 'item'], text);
  assert.ok(asksColumns('Dish,Min\nPie,75'));
  assert.equal(marksFor('Area,Item,Keep at\nBar,Milk,0-5\nBar,Ham,0-4'), 'group,item,limit');
});

test('each of several Limit columns makes its own item', () => {
  const list = listOf('Food,Cold,Hot\nRice,41°F,135°F\nDip,41°F,\nStew,,135°F', {
    columns: ['item', 'limit', 'limit'],
    directions: { '41 °F': 'below', '135 °F': 'above' },
  });
  assert.deepEqual(itemsIn(list), [
    'Rice (Cold): 41.0 °F or below',
    'Rice (Hot): 135.0 °F or above',
    'Dip (Cold): 41.0 °F or below',
    'Stew (Hot): 135.0 °F or above',
  ]);
});

test('lists side by side are all read, each with its own groups, or the other is listed as not used', () => {
  const text = 'Group,Item,Limit °C,,Group,Item,Limit °F\nBar,Milk,0-5,,Grill,Patty,155+\n,Ham,0-4';
  assert.ok(asksColumns(text));
  const one = ['group', 'item', 'limit'] as const;
  assert.deepEqual(itemsIn(listOf(text, { columns: [...one, undefined, ...one] })), [
    'Milk: 0.0 to 5.0 °C · Bar',
    'Ham: 0.0 to 4.0 °C · Bar',
    'Patty: 155.0 °F or above · Grill',
  ]);
  assert.deepEqual(unusedIn(listOf(text, { columns: [...one] })), ['Group', 'Item', 'Limit °F']);
});

test('an item’s cell may hold its limit, unless a dash could be a minus', () => {
  const lines = [
    'Milk: 0-5°C',
    'Fish 2: 0,5 to 2 °C',
    'Lamb max. +2°C',
    'HOT',
    'Hot hold 135°F+',
    'Soup - 63°C or above',
  ];
  const doubtful = [
    'Freezer - 18°C or below',
    'Freezer 2 -18°C',
    'Jam 5°C unless sealed',
    'Stew 75°C then 0-5°C',
  ];
  const text = [...lines, ...doubtful].join('\n');
  assert.equal(marksFor(text), 'itemWithLimit');
  const list = listOf(text, { columns: ['itemWithLimit'] });
  assert.deepEqual(itemsIn(list), [
    'Milk: 0.0 to 5.0 °C',
    'Fish 2: 0.5 to 2.0 °C',
    'Lamb: 2.0 °C or below',
    'Hot hold: 135.0 °F or above · HOT',
    'Soup: 63.0 °C or above · HOT',
  ]);
  assert.equal(leftOutOf(list).length, doubtful.length);
});

test('a heading ends the group above it, however long it is and whatever its unused cells hold', () => {
  const list = listOf(
    [
      'Item,Limit °C,When',
      'FREEZERS\nPeas,max -18,08:00',
      'HOT WELLS - probe every two hours while we serve\nSoup,63+',
      'Oven,,Each batch\nPie,75+',
      'Everything below is checked by the duty manager only\nStew,75+',
    ].join('\n'),
  );
  assert.deepEqual(itemsIn(list), [
    'Peas: -18.0 °C or below · FREEZERS',
    'Soup: 63.0 °C or above · HOT WELLS',
    'Pie: 75.0 °C or above · Oven',
    'Stew: 75.0 °C or above',
  ]);
  assert.deepEqual(unusedIn(list), ['When']);
});

test('a group that is written only on a section’s first row holds for the section', () => {
  const list = listOf('Group,Item,Limit °C\nBar,Milk,0-5\n,Ham,0-5\nOven,Bread,\n,Pie,75+');
  assert.deepEqual(
    itemsIn(list).map((item) => item.split(' · ')[1]),
    ['Bar', 'Bar', 'Oven'],
  );
});

test('Spanish headings are known, with or without their accents', () => {
  for (const text of [
    'Artículo,Límite,Grupo\nLeche,de 0 a 4 °C,Barra',
    'ALIMENTO;Mín;Máx;Unidad;Grupo\nLeche;0;4;°C;Barra',
    'Producto,Temperatura minima (°C),Temperatura máxima (°C),Grupo\nLeche,0,4,Barra',
  ])
    assert.deepEqual(itemsOf(text), ['Leche: 0.0 to 4.0 °C · Barra'], text);
});

test('several worksheets make one list, each under its own headings and name', () => {
  const { worksheets } = spreadsheetOf(
    aWorkbook({
      Cold: sheetXml([
        ['Item', 'Max °C'],
        ['Rice', 5],
        ['Ham', 'ask'],
      ]),
      Hot: sheetXml([
        ['Item', 'Min °F'],
        ['Rice', 135],
        ['Pie', 140],
      ]),
    }),
  );
  const list = parseList(worksheets, 'C', { typed: { 'Cold:3:0': '0-4 C' } })!;
  assert.deepEqual(itemsIn(list), [
    'Rice (Cold): 5.0 °C or below · Cold',
    'Ham: 0.0 to 4.0 °C · Cold',
    'Rice (Hot): 135.0 °F or above · Hot',
    'Pie: 140.0 °F or above · Hot',
  ]);
});

test('a heading with both units gives neither, and a range leaves no room for a second limit', () => {
  assert.deepEqual(listOf('Item,Limit (°C or °F)\nMilk,0-5', { columns: ['item', 'limit'] }).withoutUnit, [
    'Milk',
  ]);
  assert.deepEqual(leftOutOf(listOf('Item,Min °C,Max °C\nMilk,1-4,8')), [
    '2 Milk: The row has a range and another limit',
  ]);
});

test('a row with words for a limit, above items, is asked about: it may be a heading', () => {
  for (const words of ['Check every 2h', 'Keep above 63°C at all times', 'Temp', 'n/a']) {
    const text = `Item,Limit °C\nFREEZERS\nPeas,max -18\nCones,Dry\nHam,max -18\nHOT,${words}\nSoup,63+\nBuns,Fresh`;
    const asked = listOf(text);
    assert.deepEqual(
      [Object.fromEntries(asked.mayBeHeadings), asked.settled],
      [{ Dry: ['Cones'], [words]: ['HOT'] }, false],
    );
    const list = listOf(text, { headings: { Dry: 'leftOut', [words]: 'heading' } });
    assert.deepEqual(itemsIn(list), [
      'Peas: -18.0 °C or below · FREEZERS',
      'Ham: -18.0 °C or below · FREEZERS',
      'Soup: 63.0 °C or above · HOT',
    ]);
    assert.deepEqual([leftOutOf(list).length, list.settled], [2, true]);
  }
});

test('a heading may stand alone in the column of limits, or on the way there', () => {
  const list = listOf('Item,Life,Limit °C\n,,COLD\nHam,2 days,0-5\n,HOT,\nSoup,4 h,63+', {
    headings: { COLD: 'heading', HOT: 'heading' },
  });
  assert.deepEqual(itemsIn(list), ['Ham: 0.0 to 5.0 °C · COLD', 'Soup: 63.0 °C or above · HOT']);
});

test('a unit in an item’s name holds for that item only', () => {
  assert.deepEqual(itemsOf('Item,Max °C\nFreezer 2 (°F),0\nMilk,5'), [
    'Freezer 2 (°F): 0.0 °F or below',
    'Milk: 5.0 °C or below',
  ]);
});

test('a group that stands on a later row of column headings holds for the rows below', () => {
  for (const row of ['Hot,,Min', 'Hot,Item,Min °C'])
    assert.deepEqual(
      itemsOf(`Group,Item,Max °C\nCold,Milk,5\n${row}\n,Soup,63`),
      ['Milk: 5.0 °C or below · Cold', 'Soup: 63.0 °C or above · Hot'],
      row,
    );
});

test('a later heading changes the unit, whatever its other words', () => {
  assert.deepEqual(itemsOf('Item,Limit °C\nMilk,0-5\nDownstairs,Keep at °F\nPatties,max 0'), [
    'Milk: 0.0 to 5.0 °C',
    'Patties: 0.0 °F or below · Downstairs',
  ]);
});

test('the Min and Max that a fridge has logged are not taken for its limits', () => {
  for (const text of [
    'Item,Limit °C,Min °C,Max °C\nFridge,5,2,9',
    'Item,Temp °C,Min °C,Max °C\nFridge,0-5,2,9',
  ])
    assert.ok(asksColumns(text), text);
  assert.deepEqual(itemsOf('Item,Min °C,Max °C,Temp\nFridge,0,5,9'), ['Fridge: 0.0 to 5.0 °C']);
});

test('a ditto mark in the group column means the group above', () => {
  const rowsWith = (ditto: string) => [
    ['Group', 'Item', 'Max °C'],
    ['Fridges', 'Milk', '5'],
    [ditto, 'Ham', '4'],
    [ditto, 'Fish', '2'],
    ['Freezers', '', ''],
    [ditto, 'Peas', '-18'],
  ];
  const expected = [
    'Milk: 5.0 °C or below · Fridges',
    'Ham: 4.0 °C or below · Fridges',
    'Fish: 2.0 °C or below · Fridges',
    'Peas: -18.0 °C or below · Freezers',
  ];
  const text = (rows: string[][], separator = '\t') => rows.map((cells) => cells.join(separator)).join('\n');
  for (const ditto of ['"', '”', "''", '〃', 'Ditto', 'ídem']) {
    const rows = rowsWith(ditto);
    assert.deepEqual(itemsOf(aWorkbook({ List: sheetXml(rows) })), expected, ditto);
    assert.deepEqual(itemsOf(text(rows)), expected, ditto);
    assert.deepEqual(itemsOf(text(rows.map((cells) => [...cells].reverse()))), expected, ditto);
  }
  assert.deepEqual(itemsOf(text(rowsWith('""""'), ',')), expected);
});

test('pasted quotes hold a cell of several lines, but two ditto marks do not swallow a row', () => {
  const pasted = '"\nMilk"\t"5\n"\t"a ""b"""\n"\tHam\t"\n"\tFish\t"';
  assert.deepEqual(
    spreadsheetOf(pasted).worksheets[0]!.rows.map(({ cells }) => cells),
    [
      ['Milk', '5', 'a "b"'],
      ['"', 'Ham', '"'],
      ['"', 'Fish', '"'],
    ],
  );
});

test('unasked, the limit of a section heading goes to no row below it, and those rows are listed', () => {
  const list = listOf('Item,Limit\nMilk,0-5°C\nHOT HOLDING,63°C or above\nSoup\nGravy');
  assert.deepEqual(itemsIn(list), ['Milk: 0.0 to 5.0 °C', 'HOT HOLDING: 63.0 °C or above']);
  assert.deepEqual(
    leftOutOf(list).map((line) => line.split(':')[0]),
    ['4 Soup', '5 Gravy'],
  );
});

test('a limit above rows that have none is asked about, and may be a heading’s limit for them all', () => {
  const text = 'Item,Limit\nFREEZER,max -18°C\nPeas\nHOT,63°C+\nSoup\nGravy\nStew\nBAR\nMilk,0-5°C\nSigned';
  const asked = listOf(text);
  assert.deepEqual([[...asked.mayShareLimit.keys()], asked.settled], [['Milk', 'HOT'], false]);
  const list = listOf(text, {
    sharing: { FREEZER: 'heading', HOT: 'heading', Milk: 'item' },
    typed: { ':6:0': '70°C+' },
  });
  assert.deepEqual(itemsIn(list), [
    'Peas: -18.0 °C or below · FREEZER',
    'Soup: 63.0 °C or above · HOT',
    'Gravy: 70.0 °C or above · HOT',
    'Stew: 63.0 °C or above · HOT',
    'Milk: 0.0 to 5.0 °C · BAR',
  ]);
  assert.deepEqual([leftOutOf(list), list.settled], [['10 Signed: The row has no limit'], true]);
});

test('a heading with a limit may stand in the group column, or above items with their own limits', () => {
  const shared = listOf('Group,Item,Min,Unit\nHot,,135,F\n,Soup', {
    sharing: { Hot: 'heading' },
    columns: ['group', 'item', 'low', 'unit'],
  });
  assert.deepEqual(itemsIn(shared), ['Soup: 135.0 °F or above · Hot']);
  const own = listOf('Item,Limit °C\nHOT,63+\nSoup,70+', { typed: { ':2:0': null } });
  assert.deepEqual(itemsIn(own), ['Soup: 70.0 °C or above · HOT']);
});

test('the unit is asked for below a name in another unit that may be a heading', () => {
  const text = 'Item,Max °C\nMilk,5\nFREEZERS (°F),Check daily\nFries,0';
  assert.deepEqual(listOf(text, { headings: { 'Check daily': 'heading' } }).withoutUnit, ['Fries']);
  assert.deepEqual(listOf(text.replace('°F', '°C')).withoutUnit, []);
});
