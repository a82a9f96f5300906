import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { english } from '../../../../test/support/language';
import {
  aWorkbook,
  asksColumns,
  confirmationsIn,
  itemsIn,
  leftOutOf,
  LINE_CHECK,
  listOf,
  refusalOf,
  sheetXml,
  spreadsheetOf,
  unusedIn,
} from '../../../../test/support/spreadsheets';
import { describeRemark } from '../../../language/checklist';
import { countFault } from '../form';
import { nameFromFile, openFile } from '../openFile';
import { whyUnlikely } from '../unlikely';
import { itemsOf, type Answers, type ParsedList } from './parseList';

const remarksIn = ({ rows }: ParsedList) =>
  rows.flatMap((row) =>
    row.kind === 'item' ? row.remarks.map((remark) => describeRemark(remark, english)) : [],
  );
const questionsIn = ({ withoutUnit, bareFigures }: ParsedList) => [
  withoutUnit,
  Object.fromEntries(bareFigures),
];

const COLUMNS =
  'Label,Low,High,Unit,Group\r\nCream,0,5,C,Fridges\r\nSorbet,,-18,C,Freezers\r\n"Soup, leek",63,,C,Hot wells\r\n,,,,\r\n';
const COLUMN_ITEMS = [
  'Cream: 0.0 to 5.0 °C · Fridges',
  'Sorbet: -18.0 °C or below · Freezers',
  'Soup, leek: 63.0 °C or above · Hot wells',
];

test('a list with headings and units needs no question, however it was saved', () => {
  const rows = COLUMNS.replace('Soup, leek', 'Soup# leek');
  const separatedBy = (separator: string) => rows.replaceAll(',', separator).replace('#', ',');
  for (const text of [
    COLUMNS,
    `\uFEFF${separatedBy(';')}`,
    separatedBy('\t').replaceAll('\r\n', '\n'),
    separatedBy(', ').replace('Cream', ' "Cream"'),
    `Our kitchen\n\nRevised in May\n${COLUMNS.replace('Label,Low,High', 'FOOD ITEM,Min. temp,max_temp')}`,
    COLUMNS.replaceAll('\r\n', ',checked\r\n'),
  ]) {
    const list = listOf(text);
    assert.deepEqual([itemsIn(list), leftOutOf(list), questionsIn(list)], [COLUMN_ITEMS, [], [[], {}]], text);
  }
});

const lineCheck = aWorkbook({ Line: sheetXml(LINE_CHECK) });
const DIRECTIONS = { '41 °F': 'below', '165 °F': 'above' } as const;

test('a bare figure is asked about once, and its rows wait for the answer', () => {
  const list = listOf(lineCheck, {}, 'F');
  assert.deepEqual(questionsIn(list), [
    [],
    { '41 °F': ['Slaw', 'Brisket (COLD SIDE)'], '165 °F': ['Wings'] },
  ]);
  assert.equal(list.rows.filter(({ kind }) => kind === 'waiting').length, 3);
  assert.deepEqual([...listOf(lineCheck, {}, 'C').bareFigures.keys()], ['5 °C', '165 °F']);
});

test('a line check gives its sections as groups, and says what it left out and does not check', () => {
  const list = listOf(lineCheck, { directions: DIRECTIONS }, 'F');
  assert.deepEqual(itemsIn(list), [
    'Slaw: 41.0 °F or below · COLD SIDE',
    'Brisket (COLD SIDE): 41.0 °F or below · COLD SIDE',
    'Brisket (HOT SIDE): 135.0 °F or above · HOT SIDE',
    'Chili: 135.0 °F or above · HOT SIDE',
    'Wings: 165.0 °F or above · HOT SIDE',
    'Patties: 0.0 °F or below · FREEZER',
  ]);
  assert.match(
    leftOutOf(list).join('\n'),
    /^8 Rolls: “Room Temp” is not a limit.*\n9 Napkins: The row has no limit$/,
  );
  assert.deepEqual(remarksIn(list), [
    'Written as “41°F/5°C”',
    'Written as “41°F/5°C”',
    '“15 seconds” is not checked',
  ]);
});

test('a typed limit makes an item of a group or of a row left out, and a blank leaves a row out', () => {
  const list = listOf(
    lineCheck,
    { directions: DIRECTIONS, typed: { 'Line:8:0': '60-75 F', 'Line:14:0': '', 'Line:15:0': 'max 0F' } },
    'F',
  );
  assert.deepEqual(itemsIn(list).slice(2), [
    'Rolls: 60.0 to 75.0 °F · COLD SIDE',
    'Brisket (HOT SIDE): 135.0 °F or above · HOT SIDE',
    'Chili: 135.0 °F or above · HOT SIDE',
    'FREEZER: 0.0 °F or below · HOT SIDE',
    'Patties: 0.0 °F or below · HOT SIDE',
  ]);
});

test('under headings that are not known, the user says which column is which, and gives the missing unit', () => {
  const text =
    'Relevé;;\n;;\nProduit;Famille;Température\nJambon;Viandes;0-2\nYaourt;Laitiers;+2...+4,5 °C\nGlace;Surgelés;-18°C à -22°C\n';
  assert.ok(asksColumns(text));
  const columns: Answers['columns'] = ['item', 'group', 'limit'];
  assert.deepEqual(questionsIn(listOf(text, { columns })), [['Jambon'], {}]);
  assert.deepEqual(itemsIn(listOf(text, { columns, unit: 'C' })), [
    'Jambon: 0.0 to 2.0 °C · Viandes',
    'Yaourt: 2.0 to 4.5 °C · Laitiers',
    'Glace: -22.0 to -18.0 °C · Surgelés',
  ]);
});

test('rows with no headings lose none, and a blank in one of two columns is no limit', () => {
  const text = 'Chiller\t0\t5\nFreezer\t\t−18\nGravy\t63\t\n';
  const columns: Answers['columns'] = ['item', 'low', 'high'];
  assert.deepEqual(itemsIn(listOf(text, { columns, unit: 'C' })), [
    'Chiller: 0.0 to 5.0 °C',
    'Freezer: -18.0 °C or below',
    'Gravy: 63.0 °C or above',
  ]);
});

test('headings that leave a doubt are not guessed at', () => {
  for (const headings of [
    'Item,Product,Limit',
    'Item,Min °C,Max °C,Min °F,Max °F',
    'Item,From,Max',
    'Item,Temp,Temp',
  ])
    assert.ok(asksColumns(`${headings}\nMilk,0,5`), headings);
});

test('a heading may give the unit, a limit wins over a reading, and each section may have its own headings', () => {
  const text =
    'Fridges\nItem,Temp,Critical limit (°C)\nMilk,3.1,under 5\n\nGrill\nItem,Min °F,Max °F\nBurger,155,\n';
  const list = listOf(text);
  assert.deepEqual(itemsIn(list), ['Milk: 5.0 °C or below · Fridges', 'Burger: 155.0 °F or above · Grill']);
  assert.deepEqual(remarksIn(list), ['“under 5” became “5 or below”']);
});

test('a row that contradicts itself or another is left out, with its cause', () => {
  const rows = [
    'Brie,10,5,C',
    'Cod,max 8,,C',
    'Ham,0,41F,C',
    'Egg,0,5,kg',
    'Tea,0,999,C',
    ',0,5,C',
    'Milk,0,5,C',
    'milk,0,8,C',
    'Jam,0,5,C,Bar',
    'Ice,-18,-22,C',
  ];
  const list = listOf(`Item,Low,High,Unit\n${rows.join('\n')}`);
  assert.deepEqual(itemsIn(list), ['Milk: 0.0 to 5.0 °C', 'Ice: -22.0 to -18.0 °C']);
  assert.deepEqual(leftOutOf(list), [
    '2 Brie: The low limit (10) must be less than the high limit (5)',
    '3 Cod: “max 8” is in the column of low limits',
    '4 Ham: The row has both °C and °F',
    '5 Egg: “kg” is not °C or °F',
    '6 Tea: Keep the high limit within -50 to 300 °C',
    '7 : The row names no item',
    '9 milk: Row 8 has the same label',
    '10 Jam: The row has more cells than there are headings. Put quotes around a cell with a comma',
  ]);
});

test('an error or an uncalculated formula in a workbook is not taken for a blank', () => {
  const xml = sheetXml([
    ['Item', 'Min °C', 'Max °C'],
    ['Milk', 0, 1111],
    ['Ham', 0, 2222],
  ])
    .replace('><v>1111</v>', ' t="e"><f>X1</f><v>#REF!</v>')
    .replace('<v>2222</v>', '<f>B3+5</f><v></v>');
  const list = listOf(aWorkbook({ List: xml }));
  assert.match(leftOutOf(list).join('\n'), /Milk: “#REF!”.*\n.*Ham: “#UNCALCULATED”/);
  assert.deepEqual(itemsIn(list), []);
});

test('a limit that cannot be meant is pointed out, and those of the examples are not', () => {
  const rows = [
    'Frozen peas,-18 or above',
    'Freezer,18 or below',
    'Gravy,63 or below',
    'Salad fridge,max 41',
    'Soup,63 F or above',
    'Ham,33-41',
    'Wings,165+',
    'Milk,0-5',
    'Frozen pie (cooked),75+',
    'COOKING',
    'Rice (cooling),8 or below',
    'Stew,8 or below',
    'FREEZERS',
    'HOT HOLDING,63+',
  ];
  const text = `Item,Limit °C\n${rows.join('\n')}`;
  const items = itemsOf(listOf(text, { confirmed: confirmationsIn(listOf(text)) }).rows);
  assert.deepEqual(items.map(whyUnlikely), [
    ...['lukewarm', 'thawed', 'lukewarm', 'lukewarm', 'lukewarm', 'lukewarm', 'fahrenheit'],
    ...[undefined, undefined, undefined, 'coldForHot', 'hotInCold'],
  ]);
  for (const name of ['uk', 'us']) {
    const example = openFile(readFileSync(`examples/${name}-kitchen.json`));
    assert.deepEqual(
      'checklist' in example && [example.checklist.items.filter(whyUnlikely), example.ignoredKeys],
      [[], []],
    );
  }
});

test('a limit that passes lukewarm food is left out until its own row is confirmed', () => {
  const text =
    'Item,Min,Max\nRice,135-70°F\nMilk,0 °C,\nDough,24 °C,25 °C\nWater,50 °C,\nWine,,24.9 °C\nTea,50.1 °C,';
  const list = listOf(text);
  assert.deepEqual(itemsIn(list), ['Wine: 24.9 °C or below', 'Tea: 50.1 °C or above']);
  assert.equal(leftOutOf(list)[0], '2 Rice: 70.0 to 135.0 °F would pass lukewarm food');
  const confirmed = confirmationsIn(list).slice(2, 3);
  assert.deepEqual(itemsIn(listOf(text, { confirmed })).slice(0, -2), ['Dough: 24.0 to 25.0 °C']);
});

test('a confirmation does not hold for a limit that a later answer changes', () => {
  const text = 'Item,Limit\nDough,30°C';
  const confirmed = confirmationsIn(listOf(text, { directions: { '30 °C': 'below' } }));
  const count = (way: 'below' | 'above') =>
    itemsIn(listOf(text, { confirmed, directions: { '30 °C': way } })).length;
  assert.deepEqual([count('below'), count('above')], [1, 0]);
});

test('on a replace, a row that gives no item leaves the item of its name as it is', () => {
  const stored = itemsOf(
    listOf('Item,Limit °C\nCOLD\nRice,0-5\nHam,0-4\nEgg,0-3\nCod,0-2\nHOT\nRice,63+').rows,
  );
  const { rows } = listOf('Item,Limit °C\nCOLD\nRice,ask\nHam,0-40\nEgg,\nTofu,0-5\nHOT\nRice,70+');
  assert.deepEqual(
    itemsOf(rows, stored).map(({ label, low, high }) => [label, low, high]),
    [
      ['Rice (COLD)', 0, 5000],
      ['Ham', 0, 4000],
      ['Egg', 0, 3000],
      ['Tofu', 0, 5000],
      ['Rice (HOT)', 70_000, 300_000],
    ],
  );
});

test('more than 500 items cannot be confirmed', () => {
  const list = (length: number) =>
    `Item,Limit\n${Array.from({ length }, (_, n) => `Tray ${n},0-5 C`).join('\n')}`;
  assert.equal(countFault({ items: itemsOf(listOf(list(500)).rows) }), undefined);
  assert.deepEqual(countFault({ items: itemsOf(listOf(list(501)).rows) }), {
    code: 'tooMany',
    list: 'items',
    found: 501,
    most: 500,
  });
  assert.match(refusalOf(list(2001)), /more than 2,000 rows/);
});

test('a file that cannot be read is told why, in the words of its own format', () => {
  assert.match(
    refusalOf(Buffer.from('Item,Limit\nPâté,0 to 5 °C', 'latin1')),
    /Save it as "CSV UTF-8", or choose the .xlsx/,
  );
  for (const encoding of ['latin1', 'utf16le'] as const)
    assert.match(refusalOf(Buffer.from('{"profile": {"name": "Café"}}', encoding)), /Save the file as UTF-8/);
  assert.match(refusalOf(readFileSync('assets/icon.png')), /picture cannot be imported/);
  assert.match(refusalOf(Buffer.from('d0cf11e0a1b11ae1', 'hex')), /old .xls workbook/);
  assert.match(refusalOf(lineCheck.subarray(0, 400)), /damaged/);
  assert.match(refusalOf('Item,Limit\n"Milk,0-5\nHam,0-5'), /^Row 2 has a double quote/);
  assert.match(refusalOf('Milk\nHam'), /needs a column of items and a column of limits/);
  assert.match(refusalOf('\n\n'), /empty/);
});

test('the name of the file suggests that of the profile', () => {
  assert.deepEqual(['line_check v2.xlsx', undefined].map(nameFromFile), ['line check v2', '']);
});

test('a checklist is known after any amount of blank space', () => {
  const text = `${'\n'.repeat(5000)}{"profile": {"name": "Bar"}, "items": []}`;
  assert.ok('checklist' in openFile(Buffer.from(text)));
});

const SAMPLES = '../shared/spreadsheets';
const _ = undefined;
const holding = { '41 °F': 'below', '135 °F': 'above', '165 °F': 'above' } as const;

/** The user's answers, the items, and the first words of all that is listed as left out or not used. */
const SAMPLE_RESULTS: Record<string, [Answers, string, string]> = {
  'columns.csv': [
    {},
    'Whole milk: 0 to 5 °C · Fridges; Ice cream: -18 °C or below · Freezers; Soup, tomato: 63 °C or above · Hot wells',
    '',
  ],
  'line-check.xlsx': [
    { directions: holding },
    'Coleslaw: 41 °F or below · COLD SIDE; Pulled pork (COLD SIDE): 41 °F or below · COLD SIDE; Pulled pork (HOT SIDE): 135 °F or above · HOT SIDE; Gravy: 135 °F or above · HOT SIDE; Chicken breast: 165 °F or above · HOT SIDE; Fries: 0 °F or below · FREEZER',
    '9 Burger buns; 10 Side plates; Shelf life; Utensil; AM; PM',
  ],
  'semicolons.csv': [
    { columns: ['item', _, 'limit'], unit: 'C' },
    'Steak haché: 0 to 2 °C; Crème fraîche: 2 to 4.5 °C; Sorbet: -22 to -18 °C; Potage: 63 °C or above',
    'Famille',
  ],
  'pasted.txt': [
    { columns: ['item', 'low', 'high'], unit: 'C' },
    'Walk-in chiller: 0 to 5 °C; Walk-in freezer: -18 °C or below; Gravy: 63 °C or above',
    '',
  ],
  'holding.csv': [
    { columns: ['item', 'limit', 'limit'], directions: holding },
    'Rice (Cold hold): 41 °F or below; Rice (Hot hold): 135 °F or above; Beans (Cold hold): 41 °F or below; Beans (Hot hold): 135 °F or above; Salsa (Cold hold): 41 °F or below; Queso (Hot hold): 135 °F or above',
    '',
  ],
  'sections.csv': [
    {},
    'Walk-in: 0 to 5 °C · FRIDGES; Chest freezer: -18 °C or below · FREEZERS; Soup kettle: 63 °C or above · HOT HOLDING; Bain marie: 63 °C or above · HOT HOLDING; Roast chicken: 75 °C or above · Cooking',
    'Times',
  ],
  'lukewarm.csv': [{}, 'Walk-in cooler: 41 °F or below', '3 Cooling rice; 4 Proofing dough'],
  'side-by-side.csv': [
    { columns: ['item', 'limit', _, 'item', 'limit'] },
    'Dairy fridge: 0 to 5 °C; Fish fridge: 0 to 2 °C; Chest freezer: -18 °C or below; Ice cream: -18 °C or below',
    '',
  ],
  'limit-inside-item-cell.xlsx': [
    { columns: ['itemWithLimit'] },
    'Minced lamb: 2 °C or below; Whole chicken: 4 °C or below; Frozen peas: -18 °C or below',
    'Mon; Tue',
  ],
  'side-table.csv': [
    { columns: ['item', 'limit'], unit: 'C' },
    'Épaule: 0 to 4 °C; Jarret: 0 to 4 °C; Abats: 0 to 3 °C; Haché: 0 to 2 °C',
    'Étape; N°',
  ],
  'cdata-limit.xlsx': [{}, 'Dairy fridge: 0 to 5 °C; Fish fridge: 0 to 2 °C', ''],
  'time-cell.xlsx': [{}, 'Dairy fridge: 0 to 5 °C; Soup well: 63 °C or above', 'Check at'],
  'no-addresses.xlsx': [{}, 'Dairy fridge: 0 to 5 °C; Fish fridge: 0 to 2 °C', ''],
};

if (existsSync(SAMPLES))
  test('each sample spreadsheet gives its result', () => {
    const sample = (name: string) => readFileSync(`${SAMPLES}/${name}`);
    for (const [name, [answers, items, listed]] of Object.entries(SAMPLE_RESULTS)) {
      const list = listOf(sample(name), answers, name === 'line-check.xlsx' ? 'F' : 'C');
      assert.equal(list.mayShareLimit.size, 0, name);
      const leftOut = leftOutOf(list).map((line) => line.split(':')[0]);
      assert.deepEqual(
        [
          asksColumns(sample(name)),
          itemsIn(list).join('; ').replaceAll('.0 ', ' '),
          [...leftOut, ...unusedIn(list)].join('; '),
        ],
        [!!answers.columns, items, listed],
        name,
      );
    }
    const long = sample('long-sheet.xlsx');
    assert.equal(itemsIn(listOf(long)).length, 3);
    assert.deepEqual(spreadsheetOf(long).skipped, [{ name: 'All products', why: 'tooManyRows' }]);
    assert.match(refusalOf(sample('windows-1252.csv')), /Save it as "CSV UTF-8", or choose the .xlsx/);
  });
