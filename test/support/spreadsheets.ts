import assert from 'node:assert/strict';

import { strToU8, zipSync } from 'fflate';

import { openFile } from '../../src/domain/checklist/openFile';
import { readSheet, type Answers } from '../../src/domain/checklist/sheet/readSheet';
import type { Unit } from '../../src/domain/temperature';

type Cell = string | number | null;

/** A line check as kitchens print them: titles, sections, other columns, and limits in words. */
export const LINE_CHECK: Cell[][] = [
  ['Daily line check'],
  [],
  ['Date:', null, 'Manager:'],
  ['Item', 'Shelf life', 'Temp', 'AM', 'PM'],
  ['COLD SIDE'],
  ['Slaw ', '2 days', '41°F/5°C'],
  ['Brisket', '3 days', '41°F/5°C'],
  ['Rolls', '1 day', 'Room Temp'],
  ['Napkins'],
  [],
  ['HOT SIDE'],
  ['Brisket', '4 hours', '135°F+'],
  ['Chili', '4 hours', '135°F or above'],
  ['Wings', null, '165° F/15 seconds'],
  ['FREEZER'],
  ['Patties', null, '0°F or below'],
];

function cellXml(cell: Cell, address: string): string {
  if (typeof cell !== 'string') return cell === null ? '' : `<c r="${address}"><v>${cell}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

export const sheetXml = (rows: Cell[][]) =>
  rows
    .map((cells, row) => {
      const xml = cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${row + 1}`));
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');

/** The least that makes an .xlsx file, from the XML of each sheet's rows. */
export function aWorkbook(sheets: Record<string, string>): Uint8Array {
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const each = (xml: (name: string, n: number) => string) => names.map(xml).join('');
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${type}" Target="worksheets/s${n}.xml"/>`)}</Relationships>`,
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/worksheets/s${n}.xml`,
        `<worksheet><sheetData>${sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

export async function sheetsOf(content: Uint8Array | string) {
  const outcome = await openFile(typeof content === 'string' ? strToU8(content) : content);
  assert.ok('sheets' in outcome, JSON.stringify(outcome));
  return outcome.sheets;
}

/** The file's first sheet, whose columns must be known. */
export async function readingOf(content: Uint8Array | string, answers: Answers = {}, appUnit: Unit = 'C') {
  const reading = readSheet((await sheetsOf(content))[0]!, appUnit, answers);
  assert.ok(reading, 'the columns were not found');
  return reading;
}
