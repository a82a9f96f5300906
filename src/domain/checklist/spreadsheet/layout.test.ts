import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  aWorkbook,
  itemsIn,
  leftOutOf,
  readingOf,
  sheetsOf,
  sheetXml,
} from '../../../../test/support/spreadsheets';
import { likelyColumns } from './columns';
import { readSheet, readSheets } from './parseList';

const itemsOf = async (content: Uint8Array | string) => itemsIn(await readingOf(content));

test('a second row of headings gives the sides or the unit', async () => {
  for (const headings of [
    'Item,Temperature (°F),,Notes\n,Min,Max',
    'Item,Limit °F,,Notes\nItem,From,To,',
    'Item,Min,Max,Notes\n,°F,°F',
    'Daily log\nItem,Temperature (°F),,Notes\nItem,Min,Max,Notes',
    'Item,Min (°F),Max,Notes',
  ]) {
    const reading = await readingOf(`${headings}\nMilk,33,41,Top shelf\nPeas,,0,`);
    assert.deepEqual(
      [itemsIn(reading), leftOutOf(reading)],
      [['Milk: 33.0 to 41.0 °F', 'Peas: 0.0 °F or below'], []],
      headings,
    );
  }
});

test('a section may turn the side round or change the unit', async () => {
  const turned = 'Item,Max °C\nMilk,5\nHot food,Min\nSoup,63';
  const expected = ['Milk: 5.0 °C or below', 'Soup: 63.0 °C or above · Hot food'];
  assert.deepEqual(await itemsOf(turned), expected);
  assert.deepEqual(itemsIn(await readingOf(turned, { columns: { item: 0, high: 1 } })), expected);
  assert.deepEqual(await itemsOf('Item,Min °C,Max °C\nGrill,Min °F,\nBurger,155,200'), [
    'Burger: 155.0 to 200.0 °F · Grill',
  ]);
  assert.deepEqual(await itemsOf('Item,Max °C\nBar (°F)\nMilk,41\nLine F\nHam,5'), [
    'Milk: 41.0 °F or below · Bar (°F)',
    'Ham: 5.0 °C or below · Line F',
  ]);
});

test('a word in the place of a limit is no heading', async () => {
  const reading = await readingOf('Item,Max °C\nOven,Low\nBread,N/C\nMilk,5');
  assert.deepEqual([itemsIn(reading), leftOutOf(reading).length], [['Milk: 5.0 °C or below'], 2]);
});

test('beside another column of whole limits, the user says which counts', async () => {
  const [stock] = await sheetsOf('Item,Min,Max,Temp\nMilk,2,6,41F or below\nSoup,1,3,135F+');
  assert.equal(readSheet(stock!, 'C', {}), undefined);
  const reading = readSheet(stock!, 'C', { columns: likelyColumns(stock!.rows) })!;
  assert.deepEqual(
    [itemsIn(reading), leftOutOf(reading)],
    [['Milk: 41.0 °F or below', 'Soup: 135.0 °F or above'], []],
  );
  const [two] = await sheetsOf('Item,Cook temp,Holding temp\nWings,165+,135+');
  assert.equal(readSheet(two!, 'C', {}), undefined);
});

test('a sentence between the rows is no group', async () => {
  const note = 'Call the manager if anything at all is out of range';
  assert.deepEqual(await itemsOf(`Item,Limit °F\nFridges °C\n${note}\nMilk,0-5`), [
    'Milk: 0.0 to 5.0 °C · Fridges °C',
  ]);
});

test('several sheets make one list, each under its own headings and name', async () => {
  const sheets = await sheetsOf(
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
  const reading = readSheets(sheets, 'C', { typed: { '3 of Cold': '0-4 C' } });
  assert.deepEqual(itemsIn(reading), [
    'Rice (Cold): 5.0 °C or below · Cold',
    'Ham: 0.0 to 4.0 °C · Cold',
    'Rice (Hot): 135.0 °F or above · Hot',
    'Pie: 140.0 °F or above · Hot',
  ]);
});

test('a heading with both units gives neither, and a range leaves no room for a second limit', async () => {
  assert.deepEqual(
    (await readingOf('Item,Limit (°C or °F)\nMilk,0-5', { columns: { item: 0, limit: 1 } })).withoutUnit,
    ['Milk'],
  );
  assert.deepEqual(leftOutOf(await readingOf('Item,Min °C,Max °C\nMilk,1-4,8')), [
    '2 Milk: It has a range and another limit',
  ]);
});
