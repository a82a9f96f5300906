// Sorts a sheet's rows into headings, groups and items, before any limit is judged.
import { groupNameField } from '../../basics/fields';
import type { Unit } from '../../basics/temperature';
import { parseUnit, withPlainDegrees } from '../degrees';
import {
  columnsAmendedBy,
  columnsNamedBy,
  headsAnyOf,
  limitPlaces,
  otherLimitColumn,
  unitInHeading,
  type Columns,
} from './columns';
import { parseLimit } from './limitText';
import type { LimitCell } from './rowLimits';
import { filledCells, type Row, type Sheet } from './worksheet';

export interface ListedRow {
  /** "8", or "8 of Freezers" among several sheets. */
  number: string;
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

/** A sentence across the sheet is a note, and too long for a group's name. */
export const namesGroup = ({ alone, label }: ListedRow) => alone && groupNameField.safeParse(label).success;

/** What holds for the rows below, until a later row says otherwise. */
interface Headings {
  columns: Columns;
  /** The heading of the items, and how many cells the headings have. */
  label?: string;
  width: number;
  /** Of the figures in each place. */
  units: (Unit | undefined)[];
  /** From a section's name, such as "Grill (°F)". */
  sectionUnit?: Unit;
}

/** A column with no unit in its heading has that of the other side, or of the heading that this one amends. */
function headingsOf(row: Row | undefined, columns: Columns, amended?: Headings): Headings {
  const own = limitPlaces(columns).map((place) => unitInHeading(row?.cells[place]));
  const units: Headings['units'] = [];
  limitPlaces(columns).forEach((place, index) => {
    units[place] = own[index] ?? own.find(Boolean) ?? amended?.units[place] ?? amended?.units.find(Boolean);
  });
  const width = Math.max(row?.cells.length ?? Infinity, amended?.width ?? 0);
  return { columns, label: amended?.label ?? row?.cells[columns.item!], width, units };
}

function listedRow(row: Row, { columns, width, units, sectionUnit }: Headings): ListedRow {
  const cellAt = (place: number | undefined) => row.cells[place ?? -1] ?? '';
  const limitCell = (place: number | undefined, side?: LimitCell['side']): LimitCell => ({
    text: cellAt(place),
    side,
    headingUnit: sectionUnit ?? units[place ?? -1],
  });
  const places = limitPlaces(columns);
  // One cell across both columns belongs to neither side.
  const across = row.spans?.find(
    ([left, right]) => places.includes(left) && places.some((place) => place > left && place <= right),
  );
  const first = row.cells.findIndex(Boolean);
  const leads = first === columns.group || (first <= columns.item! && !places.includes(first));
  const alone = filledCells(row).length === 1 && leads && !row.hidden;
  const spills = row.cells.slice(width).some(Boolean);
  return {
    number: String(row.number),
    label: alone ? cellAt(first) : cellAt(columns.item),
    group: alone ? '' : cellAt(columns.group),
    unitCell: cellAt(columns.unit),
    limitCells: across
      ? [limitCell(across[0])]
      : [limitCell(columns.limit), limitCell(columns.low, 'low'), limitCell(columns.high, 'high')],
    alone,
    flaw: row.hidden
      ? 'It is hidden in the spreadsheet'
      : spills
        ? 'It has more cells than there are headings. Put quotes around a cell with a comma'
        : undefined,
  };
}

/** The rows below the first headings. Later ones may be whole, if `named` finds them, or give only a side or a unit. */
function listedBelow(rows: readonly Row[], start: Headings, named: (row: Row) => Columns | undefined) {
  let headings = start;
  let directlyBelow = true;
  let repeated = false;
  const listed = rows.flatMap((row): ListedRow | [] => {
    const whole = named(row);
    const amended = whole ? undefined : columnsAmendedBy(row, headings.columns);
    const amends = directlyBelow;
    directlyBelow = !!(whole ?? amended);
    if (whole) {
      headings = headingsOf(row, whole, amends ? headings : undefined);
      repeated ||= !amends;
      return [];
    }
    const own = listedRow(row, headings);
    if (amended) {
      headings = headingsOf(row, amended, headings);
      const isName = own.label && own.label !== headings.label;
      return isName ? { ...own, alone: true, limitCells: [], flaw: undefined } : [];
    }
    if (namesGroup(own)) {
      const unit = /°[cf]\b/.exec(withPlainDegrees(/\d/.test(own.label) ? '' : own.label))?.[0];
      headings = { ...headings, sectionUnit: parseUnit(unit) };
    }
    return row.cells.some(Boolean) ? own : [];
  });
  return { listed, repeated };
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
  const start = rows.findIndex(columnsNamedBy);
  const columns = rows[start] && columnsNamedBy(rows[start]);
  if (!columns) return undefined;
  const below = withoutIdleColumns(rows, start, columns).slice(start + 1);
  const section = rows.slice(start + 1);
  const next = section.findIndex((row) => columnsNamedBy(row) ?? columnsAmendedBy(row, columns));
  if (otherLimitColumn(next < 0 ? section : section.slice(0, next), columns) !== undefined) return undefined;
  const { listed, repeated } = listedBelow(below, headingsOf(rows[start], columns), columnsNamedBy);
  // Where each section has headings of its own, the row above the first is its name and no title.
  const above = repeated && rows[start - 1] && listedRow(rows[start - 1]!, headingsOf(undefined, columns));
  return { columns, listed: above && above.alone ? [above, ...listed] : listed };
}

/** By the columns that the user has named. */
export function rowsInColumns(rows: readonly Row[], columns: Columns): ListedRow[] {
  const firstItem = rows.findIndex(({ cells }) =>
    limitPlaces(columns).some((place) => parseLimit(cells[place] ?? '', 'C')),
  );
  const start = rows.slice(0, Math.max(firstItem, 0)).findLastIndex((row) => filledCells(row).length > 1);
  const above = rows
    .slice(0, rows[start] && headsAnyOf(rows[start], columns) ? start : start + 1)
    .map((row) => ({
      ...listedRow(row, headingsOf(undefined, columns)),
      alone: false,
      flaw: 'It is above the first item',
    }));
  return [
    ...above,
    ...listedBelow(rows.slice(start + 1), headingsOf(rows[start], columns), () => undefined).listed,
  ];
}

/** Each sheet by its own headings. Its name is the group of its first rows. */
export const rowsOfSheets = (sheets: readonly Sheet[]): ListedRow[] =>
  sheets.flatMap(({ name, rows }) => {
    const listed = rowsUnderHeadings(rows)?.listed ?? [];
    const tab = { number: '0', label: name, group: '', unitCell: '', limitCells: [], alone: true };
    return (listed[0] && !namesGroup(listed[0]) ? [tab, ...listed] : listed).map((row) => ({
      ...row,
      number: `${row.number} of ${name}`,
    }));
  });
