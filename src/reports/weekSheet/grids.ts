// Gives each of a week's readings its one place: a check's cell, a day's cell, or the list of other readings.
import type { Limits } from '../../domain/basics/limits';
import { nameKey } from '../../domain/basics/text';
import { dayOf, wallClockMs, type Day } from '../../domain/basics/time';
import type { Check } from '../../domain/day/checks';
import type { NotInUse } from '../../domain/day/entries';
import { inOrderTaken, isAnswered, isKept } from '../../domain/day/progress';
import type { Week } from '../../domain/export/week';
import type { FoodItem } from '../../domain/profile/profile';
import type { StoredReading } from '../../domain/readings/reading';

export interface PlacedReading {
  reading: StoredReading;
  /**
   * Without one, it was on time for its cell. An `extra` counts for no check at all. A reading is `moved` if its
   * item changed group while both groups' checks were open: it answers both, and the first has its value.
   */
  role?: 'late' | 'extra' | 'otherCheck' | 'deleted' | 'moved';
}

export interface Cell {
  readings: PlacedReading[];
  notInUse: NotInUse[];
  /** Why its check has no answer. A check that is still to come has none. */
  gap?: 'missed' | 'removed' | 'closed';
}

export interface GridColumn {
  day: Day;
  /** A column without one is for its whole day. */
  check?: Check;
}

/** An item under one label and one pair of limits. */
export interface GridRow extends Limits {
  itemId: string;
  label: string;
  /** Its label in the row above, if it was renamed. Without this, that row would seem to go unmeasured. */
  formerly?: string;
  cells: Map<GridColumn, Cell>;
}

export interface Grid {
  /** Its group's name. Empty for the items that have no group. */
  title: string;
  columns: GridColumn[];
  rows: GridRow[];
}

type Draft = Omit<Grid, 'rows'> & { rows: Map<string, GridRow> };

function getOrAdd<Key, Value>(map: Map<Key, Value>, key: Key, make: () => Value): Value {
  if (!map.has(key)) map.set(key, make());
  return map.get(key)!;
}

function cellOf(grid: Draft, { itemId, label, low, high }: Omit<GridRow, 'cells'>, column: GridColumn): Cell {
  const key = `${itemId} ${low} ${high} ${label}`;
  const row = getOrAdd(grid.rows, key, () => ({ itemId, label, low, high, cells: new Map() }));
  return getOrAdd(row.cells, column, () => ({ readings: [], notInUse: [] }));
}

function placeCheck(grid: Draft, check: Check, placed: Set<StoredReading>) {
  const { day, items, state } = check;
  const column = { day, check };
  grid.title = check.group.name;
  grid.columns.push(column);
  for (const line of items) {
    for (const reading of line.readings) {
      const role = placed.has(reading) ? 'moved' : line.late ? 'late' : undefined;
      cellOf(grid, reading, column).readings.push({ reading, role });
      placed.add(reading);
    }
    if (line.readings.length > 0 && line.notInUse.length === 0) continue;
    const cell = cellOf(grid, { ...line.item, itemId: line.item.id }, column);
    cell.notInUse = line.notInUse;
    if (!isAnswered(line) && (state === 'missed' || state === 'closed'))
      cell.gap = state === 'missed' && line.removed ? 'removed' : state;
  }
}

function nearest(checks: Check[], time: number): Check | undefined {
  const distances = checks.map(({ at }) => Math.abs(at - time));
  return checks[distances.indexOf(Math.min(...distances))];
}

/** The nearest check that is of that day or was open at that time. Failing that, a column for the day. */
function columnFor({ columns }: Draft, day: Day, time: number): GridColumn {
  const near = columns.flatMap(({ check }) =>
    check && (check.day === day || (check.opens <= time && time < check.ends)) ? check : [],
  );
  const check = nearest(near, time);
  const column = columns.find((one) => one.check === check && (check || one.day === day));
  if (column) return column;
  const later = columns.findIndex((one) => one.day > day);
  const added = { day };
  columns.splice(later < 0 ? columns.length : later, 0, added);
  return added;
}

function withFormerLabel(row: GridRow, place: number, rows: GridRow[]): GridRow {
  const above = rows[place - 1];
  return above?.itemId === row.itemId && above.label !== row.label ? { ...row, formerly: above.label } : row;
}

/** `items` gives the order of the rows, and the groups of the items without times. */
export function placeReadings(week: Week, items: readonly FoodItem[]) {
  const listed = new Map(items.map((item, place) => [item.id, { ...item, place }]));
  const [timed, untimed] = [new Map<string, Draft>(), new Map<string, Draft>()];
  const emptyGrid = (title: string, columns: GridColumn[]) => () => ({ title, columns, rows: new Map() });
  const dayColumns = week.days.map(({ day }) => ({ day }));
  const placed = new Set<StoredReading>();
  const checksOfItem = new Map<string, Check[]>();
  for (const check of week.days.flatMap((day) => day.checks)) {
    placeCheck(getOrAdd(timed, check.group.id, emptyGrid('', [])), check, placed);
    for (const { item } of check.items) getOrAdd(checksOfItem, item.id, () => []).push(check);
  }

  const timeOf = (reading: StoredReading) => wallClockMs(week.inKitchen(reading));
  const loose = [...week.readings, ...week.deleted.filter(({ result }) => result === 'F')];
  const others = new Set<StoredReading>();
  for (const reading of loose.filter((one) => !placed.has(one)).sort(inOrderTaken)) {
    const item = listed.get(reading.itemId);
    const time = timeOf(reading);
    const check = nearest(checksOfItem.get(reading.itemId) ?? [], time);
    const deleted = !isKept(reading);
    if (!check && (item?.ask || reading.answer)) {
      if (!deleted) others.add(reading);
      continue;
    }
    const title = item?.group ?? '';
    const grid = check
      ? timed.get(check.group.id)!
      : getOrAdd(untimed, nameKey(title), emptyGrid(title, dayColumns));
    const role = deleted ? 'deleted' : week.forOtherChecks.has(reading.id) ? 'otherCheck' : check && 'extra';
    cellOf(grid, reading, columnFor(grid, dayOf(reading), time)).readings.push({ reading, role });
  }

  const closedColumns = dayColumns.filter(
    (_, at) => week.days[at]!.closed.length > 0 && !week.days[at]!.worked,
  );
  for (const grid of untimed.values())
    for (const row of grid.rows.values())
      for (const column of closedColumns) cellOf(grid, row, column).gap = 'closed';

  const placeOf = ({ itemId }: GridRow) => listed.get(itemId)?.place ?? items.length;
  const startOf = ({ cells }: GridRow) =>
    Math.min(
      ...[...cells].map(([{ check }, { readings }]) =>
        readings[0] ? timeOf(readings[0].reading) : (check?.at ?? Infinity),
      ),
    );
  const byPlace = (a: GridRow, b: GridRow) => placeOf(a) - placeOf(b) || startOf(a) - startOf(b);
  const inOrder = (drafts: Map<string, Draft>): Grid[] =>
    [...drafts.values()]
      .map((grid) => ({ ...grid, rows: [...grid.rows.values()].sort(byPlace).map(withFormerLabel) }))
      .sort((a, b) => byPlace(a.rows[0]!, b.rows[0]!));
  return { grids: [...inOrder(timed), ...inOrder(untimed)], others };
}
