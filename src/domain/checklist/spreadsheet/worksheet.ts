import { tidy } from '../../basics/text';

/** Far above 500 items with their groups, and low enough to read at once on a phone. */
export const MOST_ROWS = 2000;
/** Cells further right count as one more column, so that the review can list it as not used. */
export const MOST_COLUMNS = 100;
/** More than any label or limit, so a cell that is cut is still refused. */
const MOST_CELL_UNITS = 1000;

export interface Row {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
  /** The first and last place of each cell that is merged across columns. */
  spans?: [number, number][];
  hidden?: boolean;
}

export interface Worksheet {
  /** Empty for a CSV or TSV file, and for pasted rows. */
  name: string;
  /** Only those that have anything in them. */
  rows: Row[];
}

interface SkippedWorksheet {
  name: string;
  why: 'hidden' | 'tooManyRows' | 'noList' | 'notChosen';
}

export interface Spreadsheet {
  worksheets: Worksheet[];
  skipped: SkippedWorksheet[];
}

export const cellText = (text: string) => text && tidy(text.slice(0, MOST_CELL_UNITS));

/** A spreadsheet's error, such as #REF!, or the workbook reader's mark on a cell that it will not trust. */
export const isUnusable = (cell: string) => /^#(?:N\/A|[A-Z/0]+[!?]|UNCALCULATED|HIDDEN |STRUCK )/.test(cell);

export const filledCells = ({ cells }: Row) => cells.filter(Boolean);

/** "A" for place 0, and "AA" for 26. */
export const columnLetters = (place: number): string =>
  place < 0 ? '' : columnLetters(Math.floor(place / 26) - 1) + String.fromCharCode(65 + (place % 26));
