// Sorts a worksheet's cells into titles, column headings and lists of rows, before any limit is judged.
import type { Unit } from '../../basics/temperature';
import { parseUnit, withDegreeSigns } from '../degrees';
import {
  columnsAmendedBy,
  columnsNamedBy,
  hasOtherLimits,
  limitPlaces,
  listsOf,
  unitInHeading,
  type Columns,
  type ListColumns,
} from './columns';
import { parseLimit, splitLimit } from './limitText';
import { isWords, type LimitCell, type RowProblem } from './rowLimits';
import { columnLetters, filledCells, isUnusable, type Row, type Worksheet } from './worksheet';

/** One would-be item. A row of the worksheet gives several where it has several lists or limits. */
export interface ListedRow {
  key: string;
  worksheet: string;
  number: number;
  label: string;
  /** From the group column. */
  group: string;
  unitCell: string;
  /** Only the filled ones. */
  limitCells: LimitCell[];
  /** Why it cannot be an item, whatever its limit says. */
  problem?: RowProblem;
}

export interface UnusedColumn {
  worksheet: string;
  place: number;
  firstCell: string;
}

export interface Layout {
  columns: Columns;
  titles: ListedRow[];
  lists: ListedRow[][];
  unusedColumns: UnusedColumn[];
}

/** What holds for the rows below, until a later row says otherwise. */
interface Headings {
  list: ListColumns;
  cells: string[];
  /** The unit of each column of limits, by its place. */
  units: (Unit | undefined)[];
  /** From a section's name, such as "Grill (°F)". */
  sectionUnit?: Unit;
}

/** A column with no unit in its heading has that of the other side, or of the heading that this one amends. */
function headingsOf(cells: string[], list: ListColumns, amended?: Headings): Headings {
  const ownUnit = (place = -1) => unitInHeading(cells[place]);
  const units: Headings['units'] = [];
  for (const place of limitPlaces(list))
    units[place] =
      ownUnit(place) ??
      ownUnit(list.low) ??
      ownUnit(list.high) ??
      amended?.units[place] ??
      (list.limits.length > 1 ? undefined : amended?.units.find(Boolean));
  return { list, cells: amended ? Object.assign([...cells], amended.cells) : cells, units };
}

const blankRow = (worksheet: string, { number }: Row, slot: string, label: string): ListedRow => ({
  key: `${worksheet}:${number}:${slot}`,
  worksheet,
  number,
  label,
  group: '',
  unitCell: '',
  limitCells: [],
});

/** The unit that a name gives its limits. "Grill (°F)" gives one, and "Grill, 75 °C" does not. */
const unitInName = (name: string) => parseUnit(/[^\d ] ?(°[cf])\b/.exec(withDegreeSigns(name))?.[1]);

function namesOtherUnit(name: string, { sectionUnit, units }: Headings) {
  const unit = unitInName(name);
  return unit && unit !== (sectionUnit ?? units.find(Boolean));
}

/** After a section in another unit than its columns', a section that names no unit could be in either. */
function sectionNamed(name: string, headings: Headings): Headings {
  const { units, sectionUnit: before } = headings;
  const mixed = before && units.some((unit) => unit && unit !== before);
  return { ...headings, sectionUnit: unitInName(name), units: mixed ? [] : units };
}

/** The label and the limit of each item that a row gives. */
function itemsIn({ cells, spans }: Row, { list, units, sectionUnit, cells: headings }: Headings) {
  const label = cells[list.item] ?? '';
  const cellAt = (place = -1, side?: LimitCell['side']): LimitCell[] =>
    cells[place]
      ? [{ text: cells[place], side, headingUnit: unitInName(label) ?? sectionUnit ?? units[place] }]
      : [];
  const places = limitPlaces(list);
  if (places.length === 0) {
    const split = splitLimit(label);
    const limitCells = split ? [{ text: split.limit, headingUnit: sectionUnit }] : [];
    return [{ place: list.item, label: split?.label ?? label, limitCells }];
  }
  const filled = list.limits.filter((place) => cells[place]);
  if (list.limits.length > 1 && filled.length > 0)
    return filled.map((place) => ({
      place,
      label: label && `${label} (${headings[place] || columnLetters(place)})`,
      limitCells: cellAt(place),
    }));
  // One cell across both columns belongs to neither side.
  const across = spans?.find(
    ([left, right]) => places.includes(left) && places.some((place) => place > left && place <= right),
  );
  const sides = [...cellAt(list.low, 'low'), ...cellAt(list.high, 'high'), ...cellAt(filled[0])];
  return [{ place: list.item, label, limitCells: across ? cellAt(across[0]) : sides }];
}

const placesIn = (list: ListColumns) =>
  [list.item, list.unit, list.group, ...limitPlaces(list)].filter((place) => place !== undefined);

const DITTO = /^(?:["“”″〃]|''|ditto|[ií]dem)$/i;

interface Walk {
  worksheet: string;
  /** Finds whole headings further down. */
  named(row: Row): Columns | undefined;
  use(row: Row, places: number[]): void;
}

/** One list's rows. Later headings may be whole, or give only a side or a unit. */
function listBelow(rows: readonly Row[], start: Headings, isFirst: boolean, { worksheet, named, use }: Walk) {
  let headings = start;
  let followsHeadings = true;
  let groupAbove = '';
  return rows.flatMap((row): ListedRow[] => {
    const columns = named(row);
    const whole = columns && listsOf(columns)![0];
    const amended = whole ?? columnsAmendedBy(row, headings.list);
    // A row of column headings may also name a section, in the item's or the group's column.
    const section = [headings.list.group, whole ? undefined : headings.list.item]
      .map((place = -1) =>
        columns?.[place] || row.cells[place] === headings.cells[place] ? '' : row.cells[place],
      )
      .findLast(Boolean);
    if (amended) headings = headingsOf(row.cells, amended, whole && !followsHeadings ? undefined : headings);
    followsHeadings = !!amended;
    const { list } = headings;
    const places = placesIn(list);
    use(row, places);
    const [name = '', groupCell = '', unitCell = ''] = [list.item, list.group, list.unit].map(
      (place = -1) => row.cells[place],
    );
    const group = DITTO.test(groupCell) ? groupAbove : groupCell;
    groupAbove = (amended ? section : group) || groupAbove;
    const blank = (place: number, label: string) => blankRow(worksheet, row, String(place), label);
    if (amended) return section ? [blank(list.item, section)] : [];

    const unseen = (texts: string[]): RowProblem | undefined => {
      const text = texts.find(isUnusable);
      return row.hidden ? { code: 'hidden' } : text === undefined ? undefined : { code: 'unusable', text };
    };
    const items = itemsIn(row, headings);
    if (items[0]!.limitCells.length === 0 && !(name && group)) {
      // A section's name may stand in the group column, or further left than the items.
      const lead = row.cells.findIndex((cell, place) => isFirst && place < list.item && /\p{L}/u.test(cell));
      const label = name || group || (places.includes(lead) ? '' : (row.cells[lead] ?? ''));
      if (!name && !group) use(row, [lead]);
      // Words alone between the item and its limit may be a centred heading, so they are asked about.
      const text = row.cells.slice(list.item + 1, Math.max(...places)).find((cell) => /\p{L}/u.test(cell));
      if (!label && !unitCell && text)
        return [{ ...blank(list.item, ''), limitCells: [{ text }], problem: unseen([text]) }];
      if (label) headings = sectionNamed(label, headings);
      return label || unitCell ? [{ ...blank(list.item, label), problem: unseen([label]) }] : [];
    }
    // "FREEZERS (°F), Check daily" may be a heading, so the rows below it could be in either unit.
    if (namesOtherUnit(name, headings) && items[0]!.limitCells.every(({ text }) => isWords(text)))
      headings = { ...headings, units: [], sectionUnit: undefined };
    // In a text file, a comma that is not in quotes moves every later cell to the right.
    const spills =
      !worksheet && headings.cells.length > 0 && row.cells.slice(headings.cells.length).some(Boolean);
    return items.map(({ place, label, limitCells }) => ({
      ...blank(place, label),
      group,
      unitCell,
      limitCells,
      problem:
        unseen([label, group, ...limitCells.map(({ text }) => text)]) ??
        (spills ? { code: 'extraCells' } : undefined),
    }));
  });
}

/** `start` is the index of the row of column headings, or -1 if there is none. */
function layoutFrom(
  { name, rows }: Worksheet,
  columns: Columns,
  start: number,
  named: Walk['named'],
): Layout {
  const used = new Map(rows.map((row) => [row, new Set<number>()]));
  const use: Walk['use'] = (row, places) => places.forEach((place) => used.get(row)!.add(place));
  const headingRow = rows[start];
  const below = rows.slice(start + 1);
  const all = listsOf(columns)!;
  const lists = all.map((list, index) => {
    if (headingRow) use(headingRow, placesIn(list));
    const headings = headingsOf(headingRow?.cells ?? [], list);
    return listBelow(below, headings, index === 0, { worksheet: name, named, use });
  });

  // Headings that are not known may be an item with an unreadable limit, so they are shown like a title.
  const above = rows.slice(0, headingRow && named(headingRow) ? start : start + 1);
  const last = above.at(-1);
  // Where each section has headings of its own, the row above the first is its name and no title.
  if (last && filledCells(last).length === 1 && !last.hidden && below.slice(1).some(named))
    lists[0]!.unshift(blankRow(name, above.pop()!, 'title', filledCells(last)[0]!));
  const titles = above.map((row) => ({
    ...blankRow(name, row, 'title', row.cells[all[0]!.item] ?? ''),
    problem: { code: 'title', text: filledCells(row).join(' · ') } as const,
  }));

  const unused = new Map<number, UnusedColumn>();
  for (const row of rows.slice(Math.max(start, 0)))
    row.cells.forEach((firstCell, place) => {
      if (firstCell && !used.get(row)!.has(place) && !unused.has(place))
        unused.set(place, { worksheet: name, place, firstCell });
    });
  return { columns, titles, lists, unusedColumns: [...unused.values()].sort((a, b) => a.place - b.place) };
}

/** By the worksheet's own headings. Nothing if they are missing or leave a doubt. */
export function layoutByHeadings(worksheet: Worksheet): Layout | undefined {
  const start = worksheet.rows.findIndex(columnsNamedBy);
  const columns = start >= 0 && columnsNamedBy(worksheet.rows[start]!);
  if (!columns) return undefined;
  const [list] = listsOf(columns)!;
  const below = worksheet.rows.slice(start + 1);
  const next = below.findIndex((row) => columnsNamedBy(row) ?? columnsAmendedBy(row, list!));
  if (hasOtherLimits(next < 0 ? below : below.slice(0, next), columns)) return undefined;
  return layoutFrom(worksheet, columns, start, columnsNamedBy);
}

/** By the columns that the user has marked. Their headings are the last words above the first limit. */
export function layoutByMarks(worksheet: Worksheet, columns: Columns): Layout {
  const lists = listsOf(columns)!;
  const limitsIn = (row: Row) =>
    lists.flatMap((list) => itemsIn(row, headingsOf([], list)).flatMap(({ limitCells }) => limitCells));
  const firstItem = worksheet.rows.findIndex((row) =>
    limitsIn(row).some(({ text }) => parseLimit(text, 'C')),
  );
  const above = worksheet.rows.slice(0, Math.max(firstItem, 0));
  const heads = (row: Row) =>
    columns.includes('itemWithLimit') ? filledCells(row).length > 1 : limitsIn(row).length > 0;
  const whole = above.findLastIndex((row) => heads(row) && row.cells[lists[0]!.item]);
  return layoutFrom(worksheet, columns, whole >= 0 ? whole : above.findLastIndex(heads), () => undefined);
}
