import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import {
  aWorkbook,
  itemsIn,
  leftOutOf,
  LINE_CHECK,
  readingOf,
  sheetsOf,
  sheetXml,
} from '../../../../test/support/spreadsheets';
import { nameFromFile, openFile } from '../openFile';
import { whyUnlikely } from '../unlikely';
import { likelyColumns, withRole } from './columns';
import { readSheet, type SheetReading } from './parseList';

const remarksIn = ({ rows }: SheetReading) => rows.flatMap((row) => (row.kind === 'item' ? row.remarks : []));
const questionsIn = ({ withoutUnit, bareFigures }: SheetReading) => [
  withoutUnit,
  Object.fromEntries(bareFigures),
];

async function problemOf(bytes: Uint8Array | string) {
  const outcome = await openFile(typeof bytes === 'string' ? Buffer.from(bytes) : bytes);
  assert.ok('problems' in outcome, 'the file was accepted');
  return outcome.problems.join();
}

const COLUMNS =
  'Label,Low,High,Unit,Group\r\nCream,0,5,C,Fridges\r\nSorbet,,-18,C,Freezers\r\n"Soup, leek",63,,C,Hot wells\r\n,,,,\r\n';
const COLUMN_ITEMS = [
  'Cream: 0.0 to 5.0 °C · Fridges',
  'Sorbet: -18.0 °C or below · Freezers',
  'Soup, leek: 63.0 °C or above · Hot wells',
];

test('a list with headings and units needs no question, however it was saved', async () => {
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
    const reading = await readingOf(text);
    assert.deepEqual(
      [itemsIn(reading), leftOutOf(reading), questionsIn(reading)],
      [COLUMN_ITEMS, [], [[], {}]],
      text,
    );
  }
});

const lineCheck = aWorkbook({ Line: sheetXml(LINE_CHECK) });
const DIRECTIONS = { '41 °F': 'below', '165 °F': 'above' } as const;

test('a bare figure is asked about once, and its rows wait for the answer', async () => {
  const reading = await readingOf(lineCheck, {}, 'F');
  assert.deepEqual(questionsIn(reading), [[], { '41 °F': ['Slaw', 'Brisket'], '165 °F': ['Wings'] }]);
  assert.equal(reading.rows.filter(({ kind }) => kind === 'waiting').length, 3);
  assert.deepEqual([...(await readingOf(lineCheck, {}, 'C')).bareFigures.keys()], ['5 °C', '165 °F']);
});

test('a line check gives its sections as groups, and says what it left out and does not check', async () => {
  const reading = await readingOf(lineCheck, { directions: DIRECTIONS }, 'F');
  assert.deepEqual(itemsIn(reading), [
    'Slaw: 41.0 °F or below · COLD SIDE',
    'Brisket (COLD SIDE): 41.0 °F or below · COLD SIDE',
    'Brisket (HOT SIDE): 135.0 °F or above · HOT SIDE',
    'Chili: 135.0 °F or above · HOT SIDE',
    'Wings: 165.0 °F or above · HOT SIDE',
    'Patties: 0.0 °F or below · FREEZER',
  ]);
  assert.match(
    leftOutOf(reading).join('\n'),
    /^8 Rolls: “Room Temp” is not a limit.*\n9 Napkins: It has no limit$/,
  );
  assert.deepEqual(remarksIn(reading), [
    'Written as “41°F/5°C”',
    'Written as “41°F/5°C”',
    '“15 seconds” is not checked',
  ]);
});

test('a typed limit makes an item of a group or of a row left out, and a blank leaves a row out', async () => {
  const reading = await readingOf(
    lineCheck,
    { directions: DIRECTIONS, typed: { 8: '60-75 F', 14: '', 15: 'max 0F' } },
    'F',
  );
  assert.deepEqual(itemsIn(reading).slice(2), [
    'Rolls: 60.0 to 75.0 °F · COLD SIDE',
    'Brisket (HOT SIDE): 135.0 °F or above · HOT SIDE',
    'Chili: 135.0 °F or above · HOT SIDE',
    'FREEZER: 0.0 °F or below · HOT SIDE',
    'Patties: 0.0 °F or below · HOT SIDE',
  ]);
});

test('under headings that are not known, the user says which column is which, and gives the missing unit', async () => {
  const text =
    'Relevé;;\n;;\nProduit;Famille;Température\nJambon;Viandes;0-2\nYaourt;Laitiers;+2...+4,5 °C\nGlace;Surgelés;-18°C à -22°C\n';
  const [sheet] = await sheetsOf(text);
  assert.equal(readSheet(sheet!, 'C', {}), undefined);
  const columns = withRole(likelyColumns(sheet!.rows), 'group', 1);
  assert.deepEqual(questionsIn(await readingOf(text, { columns })), [['Jambon'], {}]);
  assert.deepEqual(itemsIn(await readingOf(text, { columns, unit: 'C' })), [
    'Jambon: 0.0 to 2.0 °C · Viandes',
    'Yaourt: 2.0 to 4.5 °C · Laitiers',
    'Glace: -22.0 to -18.0 °C · Surgelés',
  ]);
});

test('rows with no headings lose none, and a blank in one of two columns is no limit', async () => {
  const text = 'Chiller\t0\t5\nFreezer\t\t−18\nGravy\t63\t\n';
  const columns = likelyColumns((await sheetsOf(text))[0]!.rows);
  assert.deepEqual(itemsIn(await readingOf(text, { columns, unit: 'C' })), [
    'Chiller: 0.0 to 5.0 °C',
    'Freezer: -18.0 °C or below',
    'Gravy: 63.0 °C or above',
  ]);
});

test('headings that leave a doubt are not guessed at', async () => {
  for (const headings of [
    'Item,Product,Limit',
    'Item,Min °C,Max °C,Min °F,Max °F',
    'Item,From,Max',
    'Item,Temp,Temp',
  ])
    assert.equal(readSheet((await sheetsOf(`${headings}\nMilk,0,5`))[0]!, 'C', {}), undefined, headings);
});

test('a heading may give the unit, a limit wins over a reading, and each section may have its own headings', async () => {
  const text =
    'Fridges\nItem,Temp,Critical limit (°C)\nMilk,3.1,under 5\n\nGrill\nItem,Min °F,Max °F\nBurger,155,\n';
  const reading = await readingOf(text);
  assert.deepEqual(itemsIn(reading), [
    'Milk: 5.0 °C or below · Fridges',
    'Burger: 155.0 °F or above · Grill',
  ]);
  assert.deepEqual(remarksIn(reading), ['“under 5” became “5 or below”']);
});

test('a row that contradicts itself or another is left out, with its cause', async () => {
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
  const reading = await readingOf(`Item,Low,High,Unit\n${rows.join('\n')}`);
  assert.deepEqual(itemsIn(reading), ['Milk: 0.0 to 5.0 °C', 'Ice: -22.0 to -18.0 °C']);
  assert.deepEqual(leftOutOf(reading), [
    '2 Brie: The low limit (10) must be less than the high limit (5)',
    '3 Cod: “max 8” is in the column of low limits',
    '4 Ham: It has both °C and °F',
    '5 Egg: “kg” is not °C or °F',
    '6 Tea: Keep the high limit within -50 to 300 °C',
    '7 : It names no item',
    '9 milk: Row 8 has the same label',
    '10 Jam: It has more cells than there are headings. Put quotes around a cell with a comma',
  ]);
});

test('an error or an uncalculated formula in a workbook is not taken for a blank', async () => {
  const xml = sheetXml([
    ['Item', 'Min °C', 'Max °C'],
    ['Milk', 0, 1111],
    ['Ham', 0, 2222],
  ])
    .replace('><v>1111</v>', ' t="e"><f>X1</f><v>#REF!</v>')
    .replace('<v>2222</v>', '<f>B3+5</f><v></v>');
  const reading = await readingOf(aWorkbook({ List: xml }));
  assert.match(leftOutOf(reading).join('\n'), /Milk: “#REF!”.*\n.*Ham: “#UNCALCULATED”/);
  assert.equal(reading.problem, 'No row has an item and a limit');
});

test('a limit that cannot be meant is pointed out, and those of the examples are not', async () => {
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
  ];
  const { items } = await readingOf(`Item,Limit °C\n${rows.join('\n')}`);
  assert.deepEqual(
    items.map((item) => !!whyUnlikely(item)),
    [true, true, true, true, true, true, true, false, false],
  );
  for (const name of ['uk', 'us']) {
    const example = await openFile(readFileSync(`examples/${name}-kitchen.json`));
    assert.deepEqual(
      'checklist' in example && [example.checklist.items.filter(whyUnlikely), example.ignoredKeys],
      [[], []],
    );
  }
});

test('more than 500 items cannot be confirmed', async () => {
  const list = (length: number) =>
    `Item,Limit\n${Array.from({ length }, (_, n) => `Tray ${n},0-5 C`).join('\n')}`;
  assert.equal((await readingOf(list(500))).problem, undefined);
  assert.equal((await readingOf(list(501))).problem, 'There are 501 items, and the most is 500');
  assert.match(await problemOf(list(2001)), /more than 2000 rows/);
});

test('a file that cannot be read is told why, in the words of its own format', async () => {
  assert.match(
    await problemOf(Buffer.from('Item,Limit\nPâté,0 to 5 °C', 'latin1')),
    /Save it as "CSV UTF-8", or choose the .xlsx/,
  );
  for (const encoding of ['latin1', 'utf16le'] as const)
    assert.match(
      await problemOf(Buffer.from('{"profile": {"name": "Café"}}', encoding)),
      /Save the file as UTF-8/,
    );
  assert.match(await problemOf(readFileSync('assets/icon.png')), /picture cannot be imported/);
  assert.match(await problemOf(Buffer.from('d0cf11e0a1b11ae1', 'hex')), /old .xls workbook/);
  assert.match(await problemOf(lineCheck.subarray(0, 400)), /damaged/);
  assert.match(await problemOf('Item,Limit\n"Milk,0-5\nHam,0-5'), /^Row 2 has a double quote/);
  assert.match(await problemOf('Milk\nHam'), /needs a column of items and a column of limits/);
  assert.match(await problemOf('\n\n'), /empty/);
});

test('the name of the file suggests that of the profile', () => {
  assert.deepEqual(['line_check v2.xlsx', undefined].map(nameFromFile), ['line check v2', '']);
});

test('a checklist is known after any amount of blank space', async () => {
  const text = `${'\n'.repeat(5000)}{"profile": {"name": "Bar"}, "items": []}`;
  assert.ok('checklist' in (await openFile(Buffer.from(text))));
});
