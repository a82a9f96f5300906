import assert from 'node:assert/strict';

import { strToU8, zipSync } from 'fflate';

import { openFile } from '../../src/domain/checklist/openFile';
import {
  itemsOf,
  parseList,
  type Answers,
  type ParsedList,
} from '../../src/domain/checklist/spreadsheet/parseList';
import type { Unit } from '../../src/domain/basics/temperature';
import { describeFileProblem, describeItem, describeRowProblem } from '../../src/language/checklist';
import { english } from './language';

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

interface Extras {
  /** Of the first sheet, such as "B2:B4". */
  merges?: string[];
  hiddenSheet?: string;
  /** The number formats of the cell styles from 1 on. */
  formats?: string[];
  /** Of the first sheet, from 1. */
  hiddenColumn?: number;
}

/** An .xlsx file from the XML of each sheet's rows, with the namespaces that spreadsheet programs declare. */
export function aWorkbook(
  sheets: Record<string, string>,
  { merges = [], hiddenSheet, formats = [], hiddenColumn }: Extras = {},
): Uint8Array {
  const spaces =
    'xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="http://schemas.openxmlformats.org/officeDocument/2006/relationships"';
  const merged = `<mergeCells>${merges.map((cells) => `<mergeCell ref="${cells}"/>`).join('')}</mergeCells>`;
  const codes = formats.map(
    (code, n) =>
      `<numFmt numFmtId="${164 + n}" formatCode="${code.replaceAll('"', '&quot;').replaceAll('<', '&lt;')}"/>`,
  );
  const styles = formats.map((_, n) => `<xf numFmtId="${164 + n}"/>`);
  const columns = hiddenColumn
    ? `<cols><col min="${hiddenColumn}" max="${hiddenColumn}" hidden="1"/></cols>`
    : '';
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const each = (xml: (name: string, n: number) => string) => names.map(xml).join('');
  const parts = {
    'xl/workbook.xml': `<workbook ${spaces}><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}"${name === hiddenSheet ? ' state="hidden"' : ''} r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${type}" Target="worksheets/s${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': `<styleSheet><numFmts>${codes.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`,
    ...Object.fromEntries(
      names.map((name, n) => [
        `xl/worksheets/s${n}.xml`,
        `<worksheet ${spaces}>${n === 0 ? columns : ''}<sheetData>${sheets[name]}</sheetData>${n === 0 ? merged : ''}</worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])));
}

type Content = Uint8Array | string;

const opened = (content: Content) => openFile(typeof content === 'string' ? strToU8(content) : content);

export function spreadsheetOf(content: Content) {
  const outcome = opened(content);
  assert.ok('worksheets' in outcome, JSON.stringify(outcome));
  return outcome;
}

export function refusalOf(content: Content) {
  const outcome = opened(content);
  assert.ok('code' in outcome || 'problems' in outcome, 'the file was accepted');
  return ('code' in outcome ? [outcome] : outcome.problems)
    .map((problem) => describeFileProblem(problem, english))
    .join();
}

export const asksColumns = (content: Content) => !parseList(spreadsheetOf(content).worksheets, 'C', {});

/** The file's first worksheet, whose columns must be known. */
export function listOf(content: Content, answers: Answers = {}, appUnit: Unit = 'C') {
  const list = parseList(spreadsheetOf(content).worksheets.slice(0, 1), appUnit, answers);
  assert.ok(list, 'the columns were not found');
  return list;
}

const plainSpaces = (text: string) => text.replace(/\s/g, ' ');

export const itemsIn = ({ rows }: ParsedList) =>
  itemsOf(rows).map((item) => plainSpaces(`${item.label}: ${describeItem(item, english)}`));

/** Titles aside. */
export const leftOutOf = ({ rows }: ParsedList) =>
  rows.flatMap((row) =>
    row.kind === 'leftOut' && row.problem.code !== 'title'
      ? plainSpaces(`${row.number} ${row.label}: ${describeRowProblem(row.problem, english)}`)
      : [],
  );

export const unusedIn = ({ unusedColumns }: ParsedList) => unusedColumns.map(({ firstCell }) => firstCell);

/** What the user would give to accept every lukewarm limit. */
export const confirmationsIn = ({ rows }: ParsedList) =>
  rows.flatMap((row) =>
    row.kind === 'leftOut' && row.problem.code === 'lukewarm' ? row.problem.confirmation : [],
  );
