// Sorts a sheet's rows into headings, groups and items, before any limit is judged.
import { columnsNamedBy, unitInHeading, type Columns } from './columns';
import { parseLimit } from './limitText';
import type { LimitCell } from './rowLimits';
import { filledCells, type Row } from './sheet';

export interface ListedRow {
  number: number;
  label: string;
  /** From its own column. */
  group: string;
  unitCell: string;
  limitCells: LimitCell[];
  /** It has only a first cell, as a group's row does. */
  alone: boolean;
  /** Why it cannot be an item, whatever its limit says. */
  flaw?: string;
}

const limitPlaces = ({ limit, low, high }: Columns) =>
  [limit, low, high].filter((place) => place !== undefined);

function listedRow(row: Row, columns: Columns, headings: Row | undefined): ListedRow {
  const cellAt = (place: number | undefined) => row.cells[place ?? -1] ?? '';
  const limitCell = (role: 'limit' | 'low' | 'high'): LimitCell => ({
    text: cellAt(columns[role]),
    side: role === 'limit' ? undefined : role,
    headingUnit: unitInHeading(headings?.cells[columns[role] ?? -1]),
  });
  const first = row.cells.findIndex(Boolean);
  const leads = first === columns.group || (first <= columns.item! && !limitPlaces(columns).includes(first));
  const alone = filledCells(row).length === 1 && leads;
  const spills = headings && row.cells.slice(headings.cells.length).some(Boolean);
  return {
    number: row.number,
    label: alone ? cellAt(first) : cellAt(columns.item),
    group: alone ? '' : cellAt(columns.group),
    unitCell: cellAt(columns.unit),
    limitCells: [limitCell('limit'), limitCell('low'), limitCell('high')],
    alone,
    flaw: spills
      ? 'It has more cells than there are headings. Put quotes around a cell with a comma'
      : undefined,
  };
}

/** Without the unused columns that say nothing of a row: a numbering, or one word all the way down. */
function withoutIdleColumns(rows: readonly Row[], start: number, columns: Columns): Row[] {
  const below = rows.slice(start + 1);
  const idle = rows[start]!.cells.map((_, place) => {
    if (Object.values(columns).includes(place)) return false;
    const cells = below.map((row) => row.cells[place] ?? '');
    return cells.every((cell) => cell === cells[0]) || cells.every((cell) => /^\d+$/.test(cell));
  });
  return rows.map((row, index) =>
    index > start ? { ...row, cells: row.cells.map((cell, place) => (idle[place] ? '' : cell)) } : row,
  );
}

/** By the sheet's own headings, which may be repeated or change further down. Nothing if it has none. */
export function rowsUnderHeadings(
  rows: readonly Row[],
): { columns: Columns; listed: ListedRow[] } | undefined {
  const named = rows.map(columnsNamedBy);
  const start = named.findIndex(Boolean);
  const columns = named[start];
  if (!columns) return undefined;
  let current = start;
  const listed = withoutIdleColumns(rows, start, columns).flatMap((row, index) => {
    if (named[index]) current = index;
    return index > current && row.cells.some(Boolean) ? listedRow(row, named[current]!, rows[current]) : [];
  });
  // Where each section has headings of its own, the row above the first is its name and no title.
  const above = current > start && rows[start - 1] && listedRow(rows[start - 1]!, columns, undefined);
  return { columns, listed: above && above.alone ? [above, ...listed] : listed };
}

/** By the columns that the user has named. */
export function rowsInColumns(rows: readonly Row[], columns: Columns): ListedRow[] {
  const firstItem = rows.findIndex(({ cells }) =>
    limitPlaces(columns).some((place) => parseLimit(cells[place] ?? '', 'C')),
  );
  const headings = rows.slice(0, Math.max(firstItem, 0)).findLast((row) => filledCells(row).length > 1);
  return rows.map((row) =>
    headings && row.number <= headings.number
      ? { ...listedRow(row, columns, undefined), alone: false, flaw: 'It is above the first item' }
      : listedRow(row, columns, headings),
  );
}
