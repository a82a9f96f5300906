import { tidy } from '../basics/text';
import { MOST_BYTES } from './checklist';
import { decodeText, EMPTY_FILE } from './fileText';
import { readChecklist, TOO_LARGE, type ChecklistOutcome } from './read';
import { readSeparated } from './spreadsheet/separated';
import { filledCells, type Sheet } from './spreadsheet/worksheet';
import { readWorkbook } from './spreadsheet/workbook';

export type FileContent = ChecklistOutcome | { sheets: Sheet[] };

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

const OLD_WORKBOOK = 'This is an old .xls workbook, or one with a password. Save it as .xlsx with none.';
const NOT_UTF8 =
  'This is not UTF-8 text. Save it as "CSV UTF-8", or choose the .xlsx. A PDF or picture cannot be imported.';
const NO_COLUMNS = 'This is not a checklist. A list needs a column of items and a column of limits.';

const SPACE = 0x20;
const HEAD_BYTES = 4096;
const LIKE_JSON = /^[\u00bb\u00bf\u00ef\u00fe\u00ff]*(?:\{|\[[{"\]]|\/[/*])|```|"(?:items|profile)":/i;

/** In whatever encoding, since the advice on a wrong one differs between the formats. */
const looksLikeJson = (bytes: Uint8Array) =>
  LIKE_JSON.test(String.fromCharCode(...bytes.filter((byte) => byte > SPACE).subarray(0, HEAD_BYTES)));

function listsIn(read: Sheet | Sheet[] | string): { sheets: Sheet[] } | { problems: string[] } {
  if (typeof read === 'string') return { problems: [read] };
  const all = [read].flat().filter(({ rows }) => rows.length > 0);
  const sheets = all.filter(({ rows }) => rows.some((row) => filledCells(row).length > 1));
  return sheets.length > 0 ? { sheets } : { problems: [all.length > 0 ? NO_COLUMNS : EMPTY_FILE] };
}

/** Rows copied from a spreadsheet. */
export const openPasted = (text: string) =>
  listsIn(text.length > MOST_BYTES ? TOO_LARGE : readSeparated(text));

/** What a file holds, judged by its content and never by its name or type. */
export async function openFile(bytes: Uint8Array, storedAddresses?: readonly string[]): Promise<FileContent> {
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (bytes.length > MOST_BYTES) return { problems: [TOO_LARGE] };
  if (startsWith(ZIP)) return listsIn(await readWorkbook(bytes));
  if (startsWith(OLD_OFFICE)) return { problems: [OLD_WORKBOOK] };
  if (looksLikeJson(bytes)) return readChecklist(bytes, storedAddresses);
  const text = decodeText(bytes);
  return text === null ? { problems: [NOT_UTF8] } : openPasted(text);
}

/** "line_check.xlsx" suggests "line check". */
export const nameFromFile = (fileName = '') => tidy(fileName.replace(/\.\w+$/, '').replaceAll('_', ' '));
