// Gives each of a week's readings its one place: a check's cell, a day's cell, or the list of other readings.
import type { Check } from '../../day/checks';
import type { DayRecord } from '../../day/days';
import type { NotInUse } from '../../day/entries';
import { isAnswered, readingsIn } from '../../day/progress';
import { byTime } from '../../journal/entry';
import type { Limits } from '../../basics/limits';
import type { FoodItem } from '../../profile/profile';
import type { StoredReading } from '../../readings/reading';
import { nameKey } from '../../basics/text';
import type { Day } from '../../basics/time';
import type { Week } from './week';

export interface Cell {
  readings: StoredReading[];
  notInUse: NotInUse[];
  /** Why it holds nothing. A check that is still to come has no cell at all. */
  gap?: 'missed' | 'removed' | 'closed';
}

export interface GridColumn {
  day: Day;
  /** The check's wall-clock time. Items without times have a column a day. */
  at?: number;
}

/** An item under one label and one pair of limits. */
export interface GridRow extends Limits {
  itemId: string;
  label: string;
  /** Its label in the row above, if it was renamed in this week. */
  formerly?: string;
  cells: Map<GridColumn, Cell>;
}

export interface Grid {
  title: string;
  columns: GridColumn[];
  rows: GridRow[];
}

type Draft = Omit<Grid, 'rows'> & { rows: Map<string, GridRow> };

function held<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!map.has(key)) map.set(key, make());
  return map.get(key)!;
}

function cellOf(grid: Draft, { itemId, label, low, high }: Omit<GridRow, 'cells'>, column: GridColumn): Cell {
  const row = held(grid.rows, `${itemId} ${low} ${high} ${label}`, () => ({
    itemId,
    label,
    low,
    high,
    cells: new Map(),
  }));
  return held(row.cells, column, () => ({ readings: [], notInUse: [] }));
}

function placeCheck(grids: Map<string, Draft>, { group, day, at, items, state }: Check) {
  const grid = held(grids, group.id, () => ({ title: '', columns: [], rows: new Map() }));
  const column = { day, at };
  grid.title = group.name;
  grid.columns.push(column);
  for (const line of items) {
    for (const reading of line.readings) cellOf(grid, reading, column).readings.push(reading);
    if (line.readings.length > 0 && line.notInUse.length === 0) continue;
    const cell = cellOf(grid, { ...line.item, itemId: line.item.id }, column);
    cell.notInUse = line.notInUse;
    if (!isAnswered(line) && (state === 'missed' || state === 'closed'))
      cell.gap = state === 'missed' && line.removed ? 'removed' : state;
  }
}

/** Those that count for no check, and whether a day's cell can hold each: it has no room for an answer. */
function unscheduled({ checks, readings }: DayRecord) {
  const counted = new Set(checks.flatMap(readingsIn));
  const timed = new Set(checks.flatMap(({ items }) => items.map(({ item }) => item.id)));
  return readings
    .filter((reading) => !counted.has(reading))
    .map((reading) => ({ reading, daily: !timed.has(reading.itemId) && !reading.answer }));
}

function withFormerLabel(row: GridRow, place: number, rows: GridRow[]): GridRow {
  const above = rows[place - 1];
  return above?.itemId === row.itemId && above.label !== row.label ? { ...row, formerly: above.label } : row;
}

/** `items` gives the order of the rows, and the groups of the items without times. */
export function placeReadings({ days, strays }: Week, items: readonly FoodItem[]) {
  const listed = new Map(items.map(({ id, group }, place) => [id, { group, place }]));
  const [timed, untimed] = [new Map<string, Draft>(), new Map<string, Draft>()];
  const dayColumns = days.map(({ day }) => ({ day }));
  const others = [...strays];

  for (const [index, day] of days.entries()) {
    for (const check of day.checks) placeCheck(timed, check);
    for (const { reading, daily } of unscheduled(day)) {
      if (!daily) {
        others.push(reading);
        continue;
      }
      const title = listed.get(reading.itemId)?.group ?? 'Item';
      const grid = held(untimed, nameKey(title), () => ({ title, columns: dayColumns, rows: new Map() }));
      cellOf(grid, reading, dayColumns[index]!).readings.push(reading);
    }
  }

  const closedColumns = dayColumns.filter(
    (_, at) => days[at]!.closed.length > 0 && days[at]!.readings.length === 0,
  );
  for (const grid of untimed.values())
    for (const row of grid.rows.values())
      for (const column of closedColumns) cellOf(grid, row, column).gap = 'closed';

  const placeOf = ({ itemId }: GridRow) => listed.get(itemId)?.place ?? items.length;
  const inOrder = (drafts: Map<string, Draft>): Grid[] =>
    [...drafts.values()]
      .map((grid) => ({
        ...grid,
        rows: [...grid.rows.values()].sort((a, b) => placeOf(a) - placeOf(b)).map(withFormerLabel),
      }))
      .sort((a, b) => placeOf(a.rows[0]!) - placeOf(b.rows[0]!));
  return { grids: [...inOrder(timed), ...inOrder(untimed)], others: others.sort(byTime) };
}
