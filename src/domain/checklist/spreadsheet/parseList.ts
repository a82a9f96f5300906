import { labelField } from '../../basics/fields';
import type { Unit } from '../../basics/temperature';
import { nameKey, tidy } from '../../basics/text';
import { faultOf, type ChecklistItem } from '../checklist';
import { countFault } from '../form';
import { withGroupsSpelledAlike } from '../group';
import { checkItem, openEnd } from '../item';
import type { Columns } from './columns';
import { namesGroup, rowsInColumns, rowsOfSheets, rowsUnderHeadings, type ListedRow } from './layout';
import { limitsOfRow, type LimitAnswers } from './rowLimits';
import type { Sheet } from './worksheet';

export interface Answers extends LimitAnswers {
  columns?: Columns;
  /** Limits typed in the review, by row. One makes its row an item, and a blank one leaves the row out. */
  typed?: Record<string, string | undefined>;
}

/** What became of one row. */
export type RowOutcome = { number: string; label: string } & (
  | { kind: 'item'; item: ChecklistItem; remarks: string[] }
  | { kind: 'group' }
  | { kind: 'waiting' }
  | { kind: 'leftOut'; reason: string }
);

export interface SheetReading {
  /** Of a single sheet. */
  columns?: Columns;
  rows: RowOutcome[];
  items: ChecklistItem[];
  /** The labels of the rows with no unit written. */
  withoutUnit: string[];
  /** Each figure with no direction, with the labels of the rows that have it. */
  bareFigures: Map<string, string[]>;
  /** What stands in the way of using it, besides open questions. */
  problem?: string;
}

function withTyped(row: ListedRow, text: string | undefined): ListedRow {
  if (text === undefined) return row;
  const flaw = tidy(text) ? undefined : 'You left it out';
  return { ...row, alone: false, flaw, unitCell: '', limitCells: [{ text: tidy(text) }] };
}

const faultIn = (checked: ReturnType<typeof checkItem>) => Object.values(checked.faults).find(Boolean) ?? '';

/** A label that several groups have gets its group's name. */
function withOwnLabels(rows: RowOutcome[], groupOf: Map<string, string>): RowOutcome[] {
  const groupsByLabel = new Map<string, Set<string>>();
  for (const { label, number, kind } of rows) {
    if (kind !== 'item' && kind !== 'waiting') continue;
    const groups = groupsByLabel.get(nameKey(label)) ?? new Set();
    groupsByLabel.set(nameKey(label), groups.add(nameKey(groupOf.get(number) ?? '')));
  }
  const firstRows = new Map<string, string>();
  return rows.map((row) => {
    if (row.kind !== 'item') return row;
    const { number, item } = row;
    const shared = item.group && groupsByLabel.get(nameKey(row.label))!.size > 1;
    const label = shared ? `${item.label} (${item.group})` : item.label;
    const fault = shared && faultOf(labelField.safeParse(label));
    const first = firstRows.get(nameKey(label));
    if (fault || first)
      return { number, label, kind: 'leftOut', reason: fault || `Row ${first} has the same label` };
    firstRows.set(nameKey(label), number);
    return { ...row, label, item: { ...item, label } };
  });
}

function problemWith(rows: RowOutcome[], items: ChecklistItem[]): string | undefined {
  if (!rows.some(({ kind }) => kind === 'item' || kind === 'waiting'))
    return 'No row has an item and a limit';
  return countFault({ items });
}

/** What a sheet says, given the answers so far. Nothing until its columns are known. */
export function readSheet(sheet: Sheet, appUnit: Unit, answers: Answers): SheetReading | undefined {
  const layout = answers.columns
    ? { columns: answers.columns, listed: rowsInColumns(sheet.rows, answers.columns) }
    : rowsUnderHeadings(sheet.rows);
  return layout && { columns: layout.columns, ...readRows(layout.listed, appUnit, answers) };
}

/** As one list. */
export const readSheets = (sheets: readonly Sheet[], appUnit: Unit, answers: Answers) =>
  readRows(rowsOfSheets(sheets), appUnit, answers);

function readRows(written: ListedRow[], appUnit: Unit, answers: Answers): SheetReading {
  const listed = written.map((row) => withTyped(row, answers.typed?.[row.number]));
  const wanted = listed.filter(({ number }) => answers.typed?.[number]?.trim() !== '');
  const named = wanted.filter((row) => !row.alone || namesGroup(row));
  const groupRows = new Set(named.filter((row, index) => row.alone && named[index + 1]?.alone === false));

  const withoutUnit: string[] = [];
  const bareFigures = new Map<string, string[]>();
  const groupOf = new Map<string, string>();
  let groupAbove = '';

  function outcomeOf(row: ListedRow): RowOutcome {
    const { number, label } = row;
    const leftOut = (reason: string) => ({ number, label, kind: 'leftOut', reason }) as const;
    if (groupRows.has(row)) {
      groupAbove = label;
      return { number, label, kind: 'group' };
    }
    const found =
      row.flaw ?? (label ? limitsOfRow(row.limitCells, row.unitCell, appUnit, answers) : 'It names no item');
    if (typeof found === 'string') return leftOut(found);

    const { limits, asksUnit, bareFigure, remarks } = found;
    const group = row.group || groupAbove;
    groupOf.set(number, group);
    if (asksUnit) withoutUnit.push(label);
    if (bareFigure && !bareFigures.get(bareFigure)?.push(label)) bareFigures.set(bareFigure, [label]);
    if (!limits) return { number, label, kind: 'waiting' };
    const { unit, low = openEnd('low', unit), high = openEnd('high', unit) } = limits;
    const checked = checkItem({ label, unit, low, high, group });
    return checked.item
      ? { number, label, kind: 'item', item: checked.item, remarks }
      : leftOut(faultIn(checked));
  }

  const rows = withOwnLabels(listed.map(outcomeOf), groupOf);
  const items = withGroupsSpelledAlike(
    rows.flatMap((row) => (row.kind === 'item' ? row.item : [])),
    [],
  );
  return {
    rows,
    items,
    withoutUnit,
    bareFigures,
    problem: problemWith(rows, items),
  };
}
