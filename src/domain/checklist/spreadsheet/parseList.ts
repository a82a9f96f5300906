// What becomes of each row of a spreadsheet, given what the user has answered so far.
import { groupNameField } from '../../basics/fields';
import type { Unit } from '../../basics/temperature';
import { nameKey, tidy } from '../../basics/text';
import type { ChecklistItem } from '../checklist';
import { withGroupsSpelledAlike } from '../group';
import { checkItem, openEnd } from '../item';
import { passesLukewarm } from '../unlikely';
import type { Columns } from './columns';
import { layoutByHeadings, layoutByMarks, type ListedRow, type UnusedColumn } from './layout';
import { limitsOfRow, type LimitAnswers, type Remark, type RowProblem } from './rowLimits';
import type { Worksheet } from './worksheet';

export interface Answers extends LimitAnswers {
  columns?: Columns;
  /** Limits typed in the review, by a row's key. A limit makes the row an item, and a blank leaves it out. */
  typed?: Record<string, string | undefined>;
  /** The `confirmation` of each lukewarm limit that the user has accepted. */
  confirmed?: string[];
}

export type ParsedRow = Pick<ListedRow, 'key' | 'worksheet' | 'number' | 'label' | 'group'> &
  (
    | { kind: 'item'; item: ChecklistItem; remarks: Remark[] }
    | { kind: 'heading' }
    | { kind: 'waiting' }
    | { kind: 'leftOut'; problem: RowProblem }
  );

export interface ParsedList {
  /** Those of the first worksheet. */
  columns: Columns;
  rows: ParsedRow[];
  unusedColumns: UnusedColumn[];
  /** The labels of the rows with no unit written. */
  withoutUnit: string[];
  /** Each figure with no direction, with the labels of the rows that have it. */
  bareFigures: Map<string, string[]>;
}

function withTyped(row: ListedRow, typed: string | undefined): ListedRow {
  if (typed === undefined) return row;
  const text = tidy(typed);
  return text
    ? { ...row, problem: undefined, unitCell: '', limitCells: [{ text }] }
    : { ...row, problem: { code: 'byUser' } };
}

/** A heading that is too long for a group gives its first words: "HOT HOLDING - check every 2 hours…". */
const groupNamedBy = (heading: string) =>
  [heading, heading.split(/ [-–—] |[:(,.]/)[0]]
    .map((name) => groupNameField.safeParse(name).data)
    .find(Boolean);

type GroupedRow = ListedRow & { isHeading?: boolean };

/** A name with no limit, directly above an item, is the group of the rows below it. */
function grouped(list: ListedRow[], firstGroup: string): GroupedRow[] {
  const wanted = list.filter(({ problem }) => problem?.code !== 'byUser' && problem?.code !== 'hidden');
  const isName = (row: ListedRow) => row.limitCells.length === 0 && !row.group && !!row.label;
  const headings = new Set(
    wanted.filter((row, n) => isName(row) && wanted[n + 1] && !isName(wanted[n + 1]!)),
  );
  // Where the group column repeats its names, a blank in it means no group.
  const fillsDown = !list.some(
    ({ group, number }, n) => group && group === list[n + 1]?.group && number !== list[n + 1]?.number,
  );
  let current = firstGroup;
  return list.map((row) => {
    if (headings.has(row)) current = groupNamedBy(row.label) ?? '';
    else if (row.group && fillsDown) current = row.group;
    return { ...row, group: row.group || current, isHeading: headings.has(row) };
  });
}

/** A label that several groups have gets its group's name, also where one of its rows is left out. */
function withOwnLabels(rows: GroupedRow[]): GroupedRow[] {
  const groupsByLabel = new Map<string, Set<string>>();
  for (const { label, group, limitCells } of rows) {
    const key = nameKey(label);
    if (limitCells.length > 0)
      groupsByLabel.set(key, (groupsByLabel.get(key) ?? new Set()).add(nameKey(group)));
  }
  return rows.map((row) => {
    const { label, group, isHeading } = row;
    const isShared = label && group && !isHeading && (groupsByLabel.get(nameKey(label))?.size ?? 0) > 1;
    return isShared ? { ...row, label: `${label} (${group})` } : row;
  });
}

/** Nothing until the columns are known. Of several worksheets, each one's name is the group of its first rows. */
export function parseList(
  worksheets: readonly Worksheet[],
  appUnit: Unit,
  answers: Answers,
): ParsedList | undefined {
  const layouts = worksheets.map((worksheet) =>
    answers.columns ? layoutByMarks(worksheet, answers.columns) : layoutByHeadings(worksheet),
  );
  if (!layouts.every((layout) => !!layout)) return undefined;
  const answered = (rows: ListedRow[]) => rows.map((row) => withTyped(row, answers.typed?.[row.key]));
  const listed = layouts.flatMap(({ titles, lists }, index): GroupedRow[] => [
    ...answered(titles),
    ...lists.flatMap((list) => grouped(answered(list), layouts.length > 1 ? worksheets[index]!.name : '')),
  ]);

  const withoutUnit: string[] = [];
  const bareFigures = new Map<string, string[]>();
  const firstRows = new Map<string, number>();

  function parseRow(row: GroupedRow): ParsedRow {
    const { key, worksheet, number, label, group } = row;
    const facts = { key, worksheet, number, label, group };
    const leftOut = (problem: RowProblem): ParsedRow => ({ ...facts, kind: 'leftOut', problem });
    if (row.isHeading) return { ...facts, kind: 'heading' };
    if (row.problem || !label) return leftOut(row.problem ?? { code: 'noItem' });
    const found = limitsOfRow(row.limitCells, row.unitCell, appUnit, answers);
    if ('code' in found) return leftOut(found);

    const { limits, asksUnit, bareFigure, remarks } = found;
    if (asksUnit) withoutUnit.push(label);
    if (bareFigure && !bareFigures.get(bareFigure)?.push(label)) bareFigures.set(bareFigure, [label]);
    if (!limits) return { ...facts, kind: 'waiting' };
    const { unit, low = openEnd('low', unit), high = openEnd('high', unit) } = limits;
    const { item, faults } = checkItem({ label, unit, low, high, group });
    if (!item) return leftOut({ code: 'invalid', fault: Object.values(faults).find(Boolean)! });

    const first = firstRows.get(nameKey(label));
    if (first) return leftOut({ code: 'sameLabel', row: first });
    // It names the figures too, so an answer that changes them needs a new confirmation.
    const confirmation = `${key}:${item.low}:${item.high}`;
    if (passesLukewarm(item) && !answers.confirmed?.includes(confirmation))
      return leftOut({ code: 'lukewarm', item, confirmation });
    firstRows.set(nameKey(label), number);
    return { ...facts, kind: 'item', item, remarks };
  }

  return {
    columns: layouts[0]!.columns,
    rows: withOwnLabels(listed).map(parseRow),
    unusedColumns: layouts.flatMap(({ unusedColumns }) => unusedColumns),
    withoutUnit,
    bareFigures,
  };
}

/** The items to store. A row that gives none leaves the stored item of its name as it is. */
export function itemsOf(rows: readonly ParsedRow[], stored: readonly ChecklistItem[] = []): ChecklistItem[] {
  const untouched = new Map(stored.map((item) => [nameKey(item.label), item]));
  for (const row of rows) if (row.kind === 'item') untouched.delete(nameKey(row.label));
  const items = rows.flatMap((row) => {
    if (row.kind === 'item') return row.item;
    return [row.label, `${row.label} (${row.group})`].map(nameKey).flatMap((key) => {
      const item = untouched.get(key);
      untouched.delete(key);
      return item ?? [];
    });
  });
  return withGroupsSpelledAlike(items, []);
}
