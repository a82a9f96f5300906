import { tidy } from '../../basics/text';

/** Far above 500 items with their groups, and low enough to read at once on a phone. */
export const MOST_ROWS = 2000;
const MOST_COLUMNS = 100;
/** More than any label or limit, so a cell that is cut is still refused. */
const MOST_CELL_UNITS = 1000;

export const TOO_MANY_ROWS = `There are more than ${MOST_ROWS} rows. Keep only the list of items.`;

/** Stands before a date, which a spreadsheet program makes of "1-5", so that no limit can be read from it. */
export const DATE = 'The date';

export interface Row {
  /** As a spreadsheet program numbers it. */
  number: number;
  cells: string[];
  /** The first and last place of each cell that is merged across columns. */
  spans?: [number, number][];
  hidden?: boolean;
}

/** The rows of a sheet that have anything in them. */
export interface Sheet {
  name: string;
  rows: Row[];
}

/** Nothing for an empty row. */
export function rowOf(number: number, texts: readonly string[]): Row | undefined {
  const cells = texts.slice(0, MOST_COLUMNS).map((text) => text && tidy(text.slice(0, MOST_CELL_UNITS)));
  return cells.some(Boolean) ? { number, cells } : undefined;
}

export const filledCells = ({ cells }: Row) => cells.filter(Boolean);
