import { tidy } from '../basics/text';
import { decodeText, MOST_BYTES } from './checklist';
import type { Refusal } from './fault';
import { readChecklist, type ChecklistOutcome } from './read';
import { splitLimit } from './spreadsheet/limitText';
import { readSeparated } from './spreadsheet/separated';
import { readWorkbook } from './spreadsheet/workbook';
import { filledCells, type Row, type Spreadsheet } from './spreadsheet/worksheet';

export type FileContent = ChecklistOutcome | Spreadsheet | Refusal;

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const OLD_OFFICE = [0xd0, 0xcf, 0x11, 0xe0];

const SPACE = 0x20;
const HEAD_BYTES = 4096;
const LIKE_JSON = /^[\u00bb\u00bf\u00ef\u00fe\u00ff]*(?:\{|\[[{"\]]|\/[/*])|```|"(?:items|profile)":/i;

/** In whatever encoding, since the advice on a wrong one differs between the formats. */
const looksLikeJson = (bytes: Uint8Array) =>
  LIKE_JSON.test(String.fromCharCode(...bytes.filter((byte) => byte > SPACE).subarray(0, HEAD_BYTES)));

const mayBeItem = (row: Row) => filledCells(row).length > 1 || splitLimit(filledCells(row)[0]!);

/** With only the worksheets that could hold a list. */
function listsIn(read: Spreadsheet | Refusal): Spreadsheet | Refusal {
  if ('code' in read) return read;
  const filled = read.worksheets.filter(({ rows }) => rows.length > 0);
  const worksheets = filled.filter(({ rows }) => rows.some(mayBeItem));
  const others = filled.filter((worksheet) => !worksheets.includes(worksheet));
  const skipped = [...read.skipped, ...others.map(({ name }) => ({ name, why: 'noList' }) as const)];
  if (worksheets.length > 0) return { worksheets, skipped };
  if (skipped.some(({ why }) => why === 'tooManyRows')) return { code: 'tooManyRows' };
  return { code: skipped.length > 0 ? 'noList' : 'empty' };
}

/** Rows copied from a spreadsheet. */
export const openPasted = (text: string) =>
  listsIn(text.length > MOST_BYTES ? { code: 'tooLarge' } : readSeparated(text));

/** What a file holds, judged by its content and never by its name or type. */
export function openFile(bytes: Uint8Array, storedAddresses?: readonly string[]): FileContent {
  const startsWith = (mark: number[]) => mark.every((byte, index) => bytes[index] === byte);
  if (bytes.length > MOST_BYTES) return { code: 'tooLarge' };
  if (startsWith(ZIP)) return listsIn(readWorkbook(bytes));
  if (startsWith(OLD_OFFICE)) return { code: 'oldWorkbook' };
  if (looksLikeJson(bytes)) return readChecklist(bytes, storedAddresses);
  const text = decodeText(bytes);
  return text === null ? { code: 'notUtf8' } : openPasted(text);
}

/** "line_check.xlsx" suggests "line check". */
export const nameFromFile = (fileName = '') => tidy(fileName.replace(/\.\w+$/, '').replaceAll('_', ' '));
