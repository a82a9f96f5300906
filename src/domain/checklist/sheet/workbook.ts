import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readWorkbookFile from 'read-excel-file/universal';

import { MOST_ROWS, rowOf, TOO_MANY_ROWS, type Sheet } from './sheet';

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

function cellsSpanned(sheetXml: string): number {
  let rows = sheetXml.split(/[<:]row\b/, MOST_CELLS / CELLS_A_ROW_COSTS + 2).length - 1;
  let columns = 0;
  for (const [, letters = '', digits] of sheetXml.matchAll(
    /[\s:]r\s*=\s*["'](?:([A-Z]{0,3})(\d{1,7})["'])?/g,
  )) {
    if (!digits) return Infinity;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      [...letters].reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows * Math.max(columns, CELLS_A_ROW_COSTS);
}

/**
 * The workbook's XML in an archive with no compression, or nothing if it is too big. The library has no limits
 * of its own, and would unzip a large part in a Worker, which a phone does not have.
 */
function bounded(bytes: Uint8Array): Uint8Array | undefined {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter: (part) =>
      /\.xml(\.rels)?$/.test(part.name) && (size += part.size + part.originalSize) <= MOST_UNZIPPED_BYTES,
  });
  if (size > MOST_UNZIPPED_BYTES) return undefined;
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!/[<:]sheetData\b/.test(xml)) continue;
    const sheetXml = prepared(xml);
    cells += cellsSpanned(sheetXml);
    parts[name] = strToU8(sheetXml);
  }
  // An archive cannot be dated before 1980, as a phone's clock may be.
  return cells > MOST_CELLS ? undefined : zipSync(parts, { level: 0, mtime: '2000-01-01' });
}

/** A spreadsheet program makes a date of "1-4". It is written so that no limit can be read from it. */
const textOf = (value: unknown) =>
  value instanceof Date ? `Date ${value.toISOString().slice(0, 10)}` : String(value ?? '');

/** The sheets of an .xlsx file that could hold a list, or why there are none. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[] | string> {
  try {
    const archive = bounded(bytes);
    if (!archive) return TOO_BIG;
    const sheets = (await readWorkbookFile(archive)).map(({ sheet, data = [] }) => ({
      name: sheet,
      rows: data.flatMap((values, index) => rowOf(index + 1, values.map(textOf)) ?? []),
    }));
    const lists = sheets.filter(({ rows }) => rows.length > 0 && rows.length <= MOST_ROWS);
    return lists.length === 0 && sheets.some(({ rows }) => rows.length > 0) ? TOO_MANY_ROWS : lists;
  } catch {
    return DAMAGED;
  }
}
