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
import { isWords, limitsOfRow, type LimitAnswers, type Remark, type RowProblem } from './rowLimits';
import type { Worksheet } from './worksheet';

export interface Answers extends LimitAnswers {
  columns?: Columns;
  /** By a row's key. A typed limit makes the row an item, a blank leaves it out, and null makes it a heading. */
  typed?: Record<string, string | null | undefined>;
  /** The `confirmation` of each lukewarm limit that the user has accepted. */
  confirmed?: string[];
  /** What the rows with words in place of a limit are, by those words. */
  headings?: Record<string, 'heading' | 'leftOut'>;
  /** What a row with a limit is, when the rows below it have none. By its label. */
  sharing?: Record<string, 'heading' | 'item'>;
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
  /** Each text that is no limit, with the labels of the rows that have it and stand above items. */
  mayBeHeadings: Map<string, string[]>;
  /** The label of each row with a limit, with the labels of the rows below it that have none. */
  mayShareLimit: Map<string, string[]>;
  /** There is an item, and every question has its answer. */
  settled: boolean;
}

function withTyped(row: ListedRow, typed: string | null | undefined): ListedRow {
  if (typed === undefined) return row;
  if (typed === null) return { ...row, group: '', limitCells: [] };
  const text = tidy(typed);
  return text
    ? { ...row, problem: undefined, unitCell: '', limitCells: [{ text }] }
    : { ...row, problem: { code: 'byUser' } };
}

const isName = (row: ListedRow) => row.limitCells.length === 0 && !row.group && !!row.label;
const hasLimit = ({ label, group, problem, limitCells }: ListedRow) =>
  (label || group) && !problem && limitCells.some(({ text }) => !isWords(text));

/** Notes a question for the review, and tells whether the user has answered that the row is a heading. */
type Ask = (about: string, label: string) => boolean;

/** "HOT, 63°C+" above "Soup" and "Gravy" may be a heading. If the user says so, its limit moves to them. */
function withSharedLimits(list: ListedRow[], ask: Ask): ListedRow[] {
  const rows = [...list];
  // From the bottom up, since a name directly above an item is that item's heading, and takes no limit.
  let end = list.length;
  for (const [index, row] of [...list.entries()].reverse()) {
    if (isName(row)) continue;
    const { limitCells, unitCell } = row;
    const label = row.label || row.group;
    const takers = list.slice(index + 1, end).filter((name) => hasLimit(row) && ask(label, name.label));
    takers.forEach((name, step) => (rows[index + 1 + step] = { ...name, limitCells, unitCell }));
    if (takers.length > 0) rows[index] = { ...row, label, group: '', limitCells: [] };
    end = takers.length > 0 ? index : index - 1;
  }
  return rows;
}

/** A heading that is too long for a group gives its first words: "HOT HOLDING - check every 2 hours…". */
const groupNamedBy = (heading: string) =>
  [heading, heading.split(/ [-–—] |[:(,.]/)[0]]
    .map((name) => groupNameField.safeParse(name).data)
    .find(Boolean);

type GroupedRow = ListedRow & { isHeading?: boolean };

/** "HOT, Check every 2h" is a heading and "Rolls, Room temp" is not. Only the user can tell them apart. */
function wordsForLimit({ limitCells, group, problem }: ListedRow) {
  const hasWords = !group && !problem && limitCells.every(({ text }) => isWords(text));
  return hasWords ? limitCells.map(({ text }) => text).join(' · ') : '';
}

/** A name with no limit, directly above an item, is the group of the rows below it. */
function grouped(list: ListedRow[], firstGroup: string, ask: Ask): GroupedRow[] {
  const wanted = list.filter(({ problem }) => problem?.code !== 'byUser' && problem?.code !== 'hidden');
  const headings = new Map<ListedRow, string>();
  for (const [index, row] of wanted.entries()) {
    const next = wanted[index + 1];
    if (!next || isName(next) || row.problem) continue;
    const words = wordsForLimit(row);
    const name = row.label || words;
    if (words ? ask(words, name) : isName(row)) headings.set(row, name);
  }
  // Where the group column repeats its names, a blank in it means no group.
  const fillsDown = !list.some(
    ({ group, number }, n) => group && group === list[n + 1]?.group && number !== list[n + 1]?.number,
  );
  let current = firstGroup;
  return list.map((row) => {
    const heading = headings.get(row);
    if (heading) current = groupNamedBy(heading) ?? '';
    else if (row.group && fillsDown) current = row.group;
    return { ...row, label: heading ?? row.label, group: row.group || current, isHeading: !!heading };
  });
}

/** A label that several groups have gets its group's name, also where one of its rows is left out. */
function withOwnLabels(rows: GroupedRow[]): GroupedRow[] {
  const groupsByLabel = new Map<string, Set<string>>();
  for (const { label, group, limitCells, isHeading } of rows) {
    const key = nameKey(label);
    if (limitCells.length > 0 && !isHeading)
      groupsByLabel.set(key, (groupsByLabel.get(key) ?? new Set()).add(nameKey(group)));
  }
  return rows.map((row) => {
    const { label, group, isHeading } = row;
    const isShared = label && group && !isHeading && (groupsByLabel.get(nameKey(label))?.size ?? 0) > 1;
    return isShared ? { ...row, label: `${label} (${group})` } : row;
  });
}

function addLabel(question: Map<string, string[]>, about: string, label: string) {
  if (!question.get(about)?.push(label)) question.set(about, [label]);
}

const asker =
  (question: Map<string, string[]>, answers: Record<string, string> = {}): Ask =>
  (about, label) => {
    addLabel(question, about, label);
    return answers[about] === 'heading';
  };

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
  const mayBeHeadings = new Map<string, string[]>();
  const mayShareLimit = new Map<string, string[]>();
  const askHeading = asker(mayBeHeadings, answers.headings);
  const askSharing = asker(mayShareLimit, answers.sharing);
  const answered = (rows: ListedRow[]) => rows.map((row) => withTyped(row, answers.typed?.[row.key]));
  const listed = layouts.flatMap(({ titles, lists }, index): GroupedRow[] => [
    ...answered(titles),
    ...lists
      .map((list) => answered(withSharedLimits(list, askSharing)))
      .flatMap((list) => grouped(list, layouts.length > 1 ? worksheets[index]!.name : '', askHeading)),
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
    if (bareFigure) addLabel(bareFigures, bareFigure, label);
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

  const rows = withOwnLabels(listed).map(parseRow);
  const has = (wanted: ParsedRow['kind']) => rows.some(({ kind }) => kind === wanted);
  const undecided =
    [...mayBeHeadings.keys()].some((words) => !answers.headings?.[words]) ||
    [...mayShareLimit.keys()].some((label) => !answers.sharing?.[label]);
  return {
    columns: layouts[0]!.columns,
    rows,
    unusedColumns: layouts.flatMap(({ unusedColumns }) => unusedColumns),
    withoutUnit,
    bareFigures,
    mayBeHeadings,
    mayShareLimit,
    settled: has('item') && !has('waiting') && !undecided,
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
