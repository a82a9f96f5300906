import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/universal';

import { elementsIn, formatsIn, withNumbersAsShown, withRunsAsShown } from './numberFormat';
import { DATE, MOST_ROWS, rowOf, TOO_MANY_ROWS, type Row, type Sheet } from './worksheet';

const MOST_UNZIPPED_BYTES = 8 * 1_048_576;
/** The library fills in every row and cell up to the last one with a value. */
const MOST_CELLS = 1_000_000;
const CELLS_A_ROW_COSTS = 20;

const TOO_BIG = 'The workbook is too big inside. Copy the list of items into a new workbook.';
const DAMAGED = 'This is not an .xlsx workbook, or it is damaged. Save it again as .xlsx or "CSV UTF-8".';

const EMPTY_CELL = /<(?:\w+:)?c(?: [^<>]*)?\/>/g;
const EMPTY_ROW = /<((?:\w+:)?row) r=[^<>]*(?:\/>|><\/\1>)/g;
const ERROR_TYPE = /(<(?:\w+:)?c [^<>]*?t=")e"/g;
const UNCALCULATED =
  /<c (r="\w+")(?![^<>]*t="str")[^<>]*><f[^<>]*>(?:[^<]*<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/g;

/** Without cells that are only formatted. The library reads an error or an uncalculated formula as a blank, which here would mean "no limit". */
const prepared = (sheetXml: string) =>
  sheetXml
    .replace(EMPTY_CELL, '')
    .replace(EMPTY_ROW, '')
    .replace(ERROR_TYPE, '$1str"')
    .replace(UNCALCULATED, '<c $1 t="str"><v>#UNCALCULATED</v></c>');

const columnNumber = (letters: string) =>
  [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);

function cellsSpanned(sheetXml: string): number {
  let rows = sheetXml.split(/[<:]row\b/, MOST_CELLS / CELLS_A_ROW_COSTS + 2).length - 1;
  let columns = 0;
  for (const [, letters = '', digits] of sheetXml
    .replaceAll('xmlns:r', '')
    .matchAll(/[\s:]r\s*=\s*["'](?:([A-Z]{0,3})(\d{1,7})["'])?/g)) {
    if (!digits) return Infinity;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(columns, columnNumber(letters));
  }
  return rows * Math.max(columns, CELLS_A_ROW_COSTS);
}

/** What the library does not tell of a sheet. Rows are counted from 1, and places in them from 0. */
interface Layout {
  merges: { top: number; bottom: number; left: number; right: number }[];
  hiddenRows: Set<number>;
}

const HIDDEN_ROW = /<(?:\w+:)?row r="(\d+)"[^<>]* hidden="(?:1|true)"/g;
const MERGE = /[<:]mergeCell ref="([A-Z]{1,3})(\d{1,7}):([A-Z]{1,3})(\d{1,7})"/g;

const layoutOf = (sheetXml: string): Layout => ({
  merges: Array.from(sheetXml.matchAll(MERGE), ([, left, top, right, bottom]) => ({
    top: Number(top),
    bottom: Number(bottom),
    left: columnNumber(left!) - 1,
    right: columnNumber(right!) - 1,
  })),
  hiddenRows: new Set(Array.from(sheetXml.matchAll(HIDDEN_ROW), ([, number]) => Number(number))),
});

/**
 * The workbook's XML in an archive with no compression, or nothing if it is too big. The library has no limits
 * of its own, and would unzip a large part in a Worker, which a phone does not have.
 */
function bounded(bytes: Uint8Array) {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter: (part) =>
      /\.xml(\.rels)?$/.test(part.name) && (size += part.size + part.originalSize) <= MOST_UNZIPPED_BYTES,
  });
  if (size > MOST_UNZIPPED_BYTES) return undefined;
  const xmlOf = (path: string) => strFromU8(parts[path] ?? new Uint8Array());
  const formats = formatsIn(xmlOf('xl/styles.xml'));
  const layouts = new Map<string, Layout>();
  let cells = 0;
  for (const path of Object.keys(parts)) {
    let xml = withRunsAsShown(xmlOf(path));
    if (/[<:]sheetData\b/.test(xml)) {
      xml = prepared(xml);
      const layout = layoutOf(xml);
      layouts.set(path, layout);
      cells += layout.merges.reduce(
        (sum, { top, bottom }) => sum + Math.abs(bottom - top),
        cellsSpanned(xml),
      );
      if (cells > MOST_CELLS) return undefined;
      xml = withNumbersAsShown(xml, formats);
    }
    parts[path] = strToU8(xml);
  }
  const paths = new Map(
    elementsIn(xmlOf('xl/_rels/workbook.xml.rels'), 'Relationship').map(({ Id, Target = '' }) => [
      Id,
      Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`,
    ]),
  );
  // Nothing for a sheet that is hidden, or is a chart.
  const tabs = elementsIn(xmlOf('xl/workbook.xml'), 'sheet').map(({ id, state = 'visible' }) =>
    state === 'visible' ? layouts.get(paths.get(id) ?? '') : undefined,
  );
  // An archive cannot be dated before 1980, as a phone's clock may be.
  return { archive: zipSync(parts, { level: 0, mtime: '2000-01-01' }), tabs };
}

const textOf = (value: unknown) =>
  value instanceof Date ? `${DATE} ${value.toISOString().slice(0, 10)}` : String(value ?? '');

/** A merged cell holds for every row that it stands beside: left blank, it would mean "no limit". */
function rowsOf(data: unknown[][], { merges, hiddenRows }: Layout): Row[] {
  const rows = data.map((values, index) => rowOf(index + 1, values.map(textOf)));
  for (const { top, bottom, left, right } of merges) {
    const text = rows[top - 1]?.cells[left];
    if (!text) continue;
    for (const row of rows.slice(top - 1, bottom)) {
      if (!row) continue;
      row.cells[left] = text;
      if (right > left) (row.spans ??= []).push([left, right]);
    }
  }
  return rows.flatMap((row) => (row ? { ...row, hidden: hiddenRows.has(row.number) } : []));
}

/** The visible sheets of an .xlsx file that could hold a list, or why there are none. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | string> {
  try {
    const workbook = bounded(bytes);
    if (!workbook) return TOO_BIG;
    const read = await readWorkbookFile(workbook.archive);
    if (read.length !== workbook.tabs.length) return DAMAGED;
    const sheets = read.flatMap(({ sheet, data = [] }, index) => {
      const layout = workbook.tabs[index];
      return layout ? { name: sheet, rows: rowsOf(data, layout) } : [];
    });
    const lists = sheets.filter(({ rows }) => rows.length > 0 && rows.length <= MOST_ROWS);
    return lists.length === 0 && sheets.some(({ rows }) => rows.length > 0) ? TOO_MANY_ROWS : lists;
  } catch {
    return DAMAGED;
  }
}
