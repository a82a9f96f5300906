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

/** What is read from a cell with this XML after its address. */
async function shown(xml: string, formats: string[] = []) {
  const row = `<row r="1"><c r="A1"><v>1</v></c><c r="B1"${xml}</c></row>`;
  return (await sheetsOf(aWorkbook({ List: row }, { formats })))[0]!.rows[0]!.cells[1];
}

test('a merged cell holds for each row beside it, and one across both limits is of neither side', async () => {
  const List = sheetXml([
    ['Area', 'Item', 'Min °C', 'Max °C'],
    ['Dairy', 'Milk', 0, 5],
    [null, 'Cream', 1],
    [null, 'Ices', '-18 or below'],
    ['Bar', 'Juice', 8],
    [null, 'Soup', 63],
  ]);
  const reading = await readingOf(aWorkbook({ List }, { merges: ['A2:A4', 'D2:D3', 'C4:D4', 'C5:D5'] }));
  assert.deepEqual(itemsIn(reading), [
    'Milk: 0.0 to 5.0 °C · Dairy',
    'Cream: 1.0 to 5.0 °C · Dairy',
    'Ices: -18.0 °C or below · Dairy',
    'Soup: 63.0 °C or above',
  ]);
  assert.deepEqual([...reading.bareFigures], [['8 °C', ['Juice']]]);
});

test('a number is read with the words of its format, and never loses its sign', async () => {
  const cases: [number, string, string][] = [
    [41, '0"°F"', '41°F'],
    [18, '"-"0\\ \\°\\C', '-18 °C'],
    [63, '"≥ "General" °C"', '≥ 63 °C'],
    [5, '"<"0.0', '<5'],
    [-18, '\\+0"°C";\\-0"°C"', '-18°C'],
    [-18, '0;[Red]0', '-18'],
    [-18, '_(* #,##0_);_(* \\(#,##0\\);_(* "-"_)', '-18'],
    [0, '_(* #,##0_);_(* \\(#,##0\\);_(* "-"_)', '0'],
  ];
  for (const [value, format, expected] of cases)
    assert.equal(await shown(` s="1"><v>${value}</v>`, [format]), expected, format);
});

test('a range that was taken for a sum is read as typed, and one taken for a date is told so', async () => {
  assert.equal(await shown('><f>-18--22</f><v>4</v>'), '-18--22');
  assert.equal(await shown('><f>C1-2</f><v>4</v>'), '4');
  const List = sheetXml([
    ['Item', 'Limit'],
    ['Milk', 46392],
  ]).replace('<c r="B2"', '$& s="1"');
  const reading = await readingOf(aWorkbook({ List }, { formats: ['d\\-mmm'] }));
  assert.match(leftOutOf(reading).join(), /Milk: The date 2027-01-05 .* turns “1-5” into a date/);
});

test('a raised or struck-out digit does not join the figure beside it', async () => {
  const rich = (look: string, text: string, after: string) =>
    shown(
      ` t="inlineStr"><is><r><t>0-5</t></r><r><rPr>${look}<sz val="11"/></rPr><t>${text}</t></r><r><t>${after}</t></r></is>`,
    );
  const raised = '<vertAlign val="superscript"/>';
  assert.equal(await rich(raised, '0', 'C'), '0-5°C');
  assert.equal(await rich(raised, '1', ''), '0-5^1');
  assert.equal(await rich('<strike/>', '8', 'C'), '0-5 C');
  assert.equal(await rich('<strike val="0"/>', '8', 'C'), '0-58C');
});

test('a hidden sheet is not offered, and a hidden row is left out', async () => {
  const list = sheetXml([
    ['Item', 'Max °C'],
    ['Milk', 8],
    ['Milk', 5],
  ]);
  const now = list.replace('<row r="2"', '$& hidden="1"');
  const reading = await readingOf(aWorkbook({ Old: list, Now: now }, { hiddenSheet: 'Old' }));
  assert.deepEqual(
    [itemsIn(reading), leftOutOf(reading)],
    [['Milk: 5.0 °C or below'], ['2 Milk: It is hidden in the spreadsheet']],
  );
});
