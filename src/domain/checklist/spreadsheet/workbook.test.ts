import assert from 'node:assert/strict';
import { test } from 'node:test';

import { strToU8, zipSync } from 'fflate';

import {
  asksColumns,
  aWorkbook,
  itemsIn,
  leftOutOf,
  listOf,
  refusalOf,
  spreadsheetOf,
  sheetXml,
  unusedIn,
} from '../../../../test/support/spreadsheets';

/** What is read from a cell with this XML after its address. */
function shown(xml: string, formats: string[] = []) {
  const row = `<row r="1"><c r="A1"><v>1</v></c><c r="B1"${xml}</c></row>`;
  return spreadsheetOf(aWorkbook({ List: row }, { formats })).worksheets[0]!.rows[0]!.cells[1];
}

test('a merged cell holds for each row beside it, and one across both limits is of neither side', () => {
  const List = sheetXml([
    ['Area', 'Item', 'Min °C', 'Max °C'],
    ['Dairy', 'Milk', 0, 5],
    [null, 'Cream', 1],
    [null, 'Ices', '-18 or below'],
    ['Bar', 'Juice', 8],
    [null, 'Soup', 63],
  ]);
  const list = listOf(aWorkbook({ List }, { merges: ['A2:A4', 'D2:D3', 'C4:D4', 'C5:D5'] }));
  assert.deepEqual(itemsIn(list), [
    'Milk: 0.0 to 5.0 °C · Dairy',
    'Cream: 1.0 to 5.0 °C · Dairy',
    'Ices: -18.0 °C or below · Dairy',
    'Soup: 63.0 °C or above',
  ]);
  assert.deepEqual([...list.bareFigures], [['8 °C', ['Juice']]]);
});

test('a number is read with the words of its format, and never loses its sign', () => {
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
    assert.equal(shown(` s="1"><v>${value}</v>`, [format]), expected, format);
});

test('a range that was taken for a sum is read as typed, and one taken for a date is told so', () => {
  assert.equal(shown('><f>-18--22</f><v>4</v>'), '-18--22');
  assert.equal(shown('><f>C1-2</f><v>4</v>'), '4');
  const List = sheetXml([
    ['Item', 'Limit'],
    ['Milk', 46392],
  ]).replace('<c r="B2"', '$& s="1"');
  const list = listOf(aWorkbook({ List }, { formats: ['d\\-mmm'] }));
  assert.match(leftOutOf(list).join(), /Milk: 2027-01-05 is a date.* turns “1-5” into a date/);
});

test('a raised or struck-out digit does not join the figure beside it', () => {
  const rich = (look: string, text: string, after: string) =>
    shown(
      ` t="inlineStr"><is><r><t>0-5</t></r><r><rPr>${look}<sz val="11"/></rPr><t>${text}</t></r><r><t>${after}</t></r></is>`,
    );
  const raised = '<vertAlign val="superscript"/>';
  assert.equal(rich(raised, '0', 'C'), '0-5°C');
  assert.equal(rich(raised, '1', ''), '0-5^1');
  assert.equal(rich('<strike/>', '8', 'C'), '0-5 C');
  assert.equal(rich('<strike val="0"/>', '8', 'C'), '0-58C');
});

test('a hidden sheet is not offered, and a hidden row is left out', () => {
  const old = sheetXml([
    ['Item', 'Max °C'],
    ['Milk', 8],
    ['Milk', 5],
  ]);
  const now = old.replace('<row r="2"', '$& hidden="1"');
  const list = listOf(aWorkbook({ Old: old, Now: now }, { hiddenSheet: 'Old' }));
  assert.deepEqual(
    [itemsIn(list), leftOutOf(list)],
    [['Milk: 5.0 °C or below'], ['2 Milk: The row is hidden in the spreadsheet']],
  );
});

test('a cell is never taken for a blank, however its XML is written', () => {
  const cases = {
    ' t="inlineStr"><is><t><![CDATA[5 °C]]></t></is>': '5 °C',
    ' t="inlineStr"><is><t>5<!-- old -->&#176;C_x000D_</t><rPh><t>go</t></rPh></is>': '5°C',
    ' t="inlineStr"><is><r><rPr><strike/></rPr><t>5</t></r></is>': '#STRUCK 5',
    ' t="d"><v>07:00:00</v>': '07:00:00',
    ' t="b"><v>0</v>': 'FALSE',
    ' t="s"><v>7</v>': '#UNCALCULATED',
    ' t="e">': '#UNCALCULATED',
    '><f t="shared" si="0"/>': '#UNCALCULATED',
    '>\n  <v> 4.0999999999999996 </v>\n': '4.1',
  };
  for (const [xml, expected] of Object.entries(cases)) assert.equal(shown(xml), expected, xml);
});

test('rows and cells need no addresses', () => {
  const List = sheetXml([
    ['Item', 'Min °C', 'Max °C'],
    ['Milk', 0, 5],
  ]).replace(/ r="\w+"/g, '');
  assert.deepEqual(itemsIn(listOf(aWorkbook({ List }))), ['Milk: 0.0 to 5.0 °C']);
});

test('a worksheet that is too long, hidden or no list is named', () => {
  const rows = (length: number) => sheetXml(Array.from({ length }, () => ['Milk', 5]));
  const tabs = {
    List: rows(2),
    Stock: rows(2001),
    Old: rows(2),
    Cover: sheetXml([['Our kitchen']]),
    Blank: '',
  };
  assert.deepEqual(spreadsheetOf(aWorkbook(tabs, { hiddenSheet: 'Old' })).skipped, [
    { name: 'Stock', why: 'tooManyRows' },
    { name: 'Old', why: 'hidden' },
    { name: 'Cover', why: 'noList' },
  ]);
});

test('an .ods or Numbers file is named for what it is, and broken XML is refused', () => {
  assert.match(refusalOf(zipSync({ 'content.xml': strToU8('<a/>') })), /OpenDocument/);
  assert.match(refusalOf(zipSync({ 'Index/Document.iwa': strToU8('x') })), /Apple Numbers/);
  assert.match(refusalOf(aWorkbook({ List: '<row><c><v>1</c></row>' })), /damaged/);
});

test('a hidden column gives no limit, and is listed', () => {
  const List = sheetXml([
    ['Item', 'Min °C', 'Max °C', 'New max °C'],
    ['Milk', 0, 8, 5],
  ]);
  const workbook = aWorkbook({ List }, { hiddenColumn: 3 });
  assert.ok(asksColumns(workbook));
  const list = listOf(workbook, { columns: ['item', 'low', undefined, 'high'] });
  assert.deepEqual([itemsIn(list), unusedIn(list)], [['Milk: 0.0 to 5.0 °C'], ['#HIDDEN Max °C']]);
});

test('a value that a merged cell covers is not read', () => {
  const List = sheetXml([
    ['Item', 'Limit °C'],
    ['HOT', '0-8'],
    ['Soup', '63+'],
  ]);
  assert.deepEqual(itemsIn(listOf(aWorkbook({ List }, { merges: ['A2:B2'] }))), [
    'Soup: 63.0 °C or above · HOT',
  ]);
});

/** Each program's habits: its prefix for elements, the folder before a part's path, and its word for "yes". */
const PROGRAMS = { Excel: ['', '', '1'], LibreOffice: ['', '', 'true'], 'Open XML SDK': ['x:', '/xl/', '1'] };

for (const [program, [prefix, folder, yes]] of Object.entries(PROGRAMS))
  test(`a workbook in the form of ${program} is read, without its struck-out rows`, () => {
    const texts = ['Item', 'Max °C', 'Milk', 'Ham'].map(
      (text) => `<si><t xml:space="preserve">${text}</t></si>`,
    );
    const row = (name: number, limit: string, style = 0) =>
      `<row hidden="false"><c t="s" s="${style}"><v>${name}</v></c>${limit}</row>`;
    const rows = [
      row(0, '<c t="s"><v>1</v></c>'),
      row(2, '<c s="1"><v>8</v></c>', 1),
      row(2, '<c t="n"><f aca="false">2+3</f><v>5.0</v></c>'),
      row(3, '<c><v>8</v></c>', 1),
      row(4, '<c t="str"><f>Z1</f><v>4 °C</v></c>'),
    ];
    const fonts = `<fonts><font><strike val="0"/></font><font><strike val="${yes}"/></font></fonts>`;
    const parts = {
      workbook: '<workbook><sheets><sheet name="List" state="visible" rel:id="a"/></sheets></workbook>',
      texts: `<sst>${texts.join('')}<si><r><t>Co</t></r><r><rPr><b/></rPr><t>d</t></r></si></sst>`,
      styles: `<styleSheet>${fonts}<cellXfs><xf fontId="0"/><xf fontId="1"><alignment/></xf></cellXfs></styleSheet>`,
      list: `<worksheet><cols><col min="1" max="16384" hidden="false"/></cols><sheetData>${rows.join('\r\n')}</sheetData></worksheet>`,
    };
    const relations = `<Relationships><Relationship Id="a" Target="${folder}list.xml"/><Relationship Id="b" Type="x/sharedStrings" Target="${folder}texts.xml"/></Relationships>`;
    const files = Object.entries(parts).map(([name, xml]) => [
      `xl/${name}.xml`,
      strToU8(`\uFEFF<?xml version="1.0" encoding="UTF-8"?>\r\n${xml.replace(/<\/?/g, `$&${prefix}`)}`),
    ]);
    const list = listOf(
      zipSync({ ...Object.fromEntries(files), 'xl/_rels/workbook.xml.rels': strToU8(relations) }),
    );
    assert.deepEqual(itemsIn(list), ['Milk: 5.0 °C or below', 'Cod: 4.0 °C or below']);
    assert.match(leftOutOf(list).join('\n'), /^2 .*Milk.*struck out.*\n4 .*Ham.*struck out/);
  });
