// The limits of one row, from its cells and from what the user has answered.
import { unitSign, type Unit } from '../../basics/temperature';
import type { ChecklistItem, Side } from '../checklist';
import { parseUnit } from '../degrees';
import type { Fault } from '../fault';
import { parseLimit, type Direction, type WrittenLimit } from './limitText';

/** A cell that holds a limit: the whole of it, or one side. */
export interface LimitCell {
  text: string;
  side?: Side;
  headingUnit?: Unit;
}

export interface LimitAnswers {
  /** For the limits that have none written. */
  unit?: Unit;
  /** By the bare figure that they are for, such as "41 °F". */
  directions?: Record<string, Direction>;
}

/** Why a row is left out. */
export type RowProblem =
  | { code: 'hidden' | 'extraCells' | 'byUser' | 'noItem' | 'noLimit' | 'bothUnits' | 'twoLimits' }
  | { code: 'title' | 'unusable' | 'unreadable' | 'date' | 'notAUnit'; text: string }
  | { code: 'wrongSide'; text: string; side: Side }
  | { code: 'sameLabel'; row: number }
  | { code: 'invalid'; fault: Fault }
  | { code: 'lukewarm'; item: ChecklistItem; confirmation: string };

/** Where an item's limit is not quite what its cell says. */
export type Remark =
  | { code: 'bothUnits' | 'timeNotChecked'; text: string }
  | { code: 'madeInclusive'; text: string; figures: number[]; direction?: Direction };

interface RowLimits {
  /** Set once nothing is left to ask. */
  limits?: Partial<Record<Side, number>> & { unit: Unit };
  asksUnit: boolean;
  /** The figure whose direction is asked. */
  bareFigure?: string;
  remarks: Remark[];
}

const NO_LIMIT = /^(?:[-–—]+|n\/?a|none|no limit|ninguno|sin l[ií]mite)$/i;
const DATE = /^\d{4}-\d\d-\d\d/;
const SIDE_OF: Record<Direction, Side> = { below: 'high', above: 'low' };

/** Neither a limit nor one that a spreadsheet has turned into a date. */
export const isWords = (text: string) => !DATE.test(text) && !parseLimit(text, 'C');

function remarksOn({ text, figures, direction, strict, paired, duration }: LimitCell & WrittenLimit) {
  const remarks: Remark[] = [];
  if (paired) remarks.push({ code: 'bothUnits', text });
  if (strict) remarks.push({ code: 'madeInclusive', text, figures, direction });
  if (duration) remarks.push({ code: 'timeNotChecked', text: duration });
  return remarks;
}

/** The row's limits, or why it has none. */
export function limitsOfRow(
  cells: readonly LimitCell[],
  unitCell: string,
  appUnit: Unit,
  answers: LimitAnswers,
): RowLimits | RowProblem {
  const rowUnit = parseUnit(unitCell);
  const written: (LimitCell & WrittenLimit)[] = [];
  for (const cell of cells) {
    const { text, side } = cell;
    if (NO_LIMIT.test(text)) continue;
    const limit = parseLimit(text, rowUnit ?? appUnit);
    if (!limit) return { code: DATE.test(text) ? 'date' : 'unreadable', text };
    if (side && limit.direction && SIDE_OF[limit.direction] !== side)
      return { code: 'wrongSide', text, side };
    written.push({ ...cell, ...limit });
  }
  if (written.length === 0) return { code: 'noLimit' };

  const [stated, otherUnit] = new Set([
    ...written.flatMap((cell) => cell.unit ?? rowUnit ?? cell.headingUnit ?? []),
    ...(rowUnit ? [rowUnit] : []),
  ]);
  if (otherUnit) return { code: 'bothUnits' };
  if (!stated && unitCell) return { code: 'notAUnit', text: unitCell };
  const unit = stated ?? answers.unit;
  const remarks = written.flatMap(remarksOn);

  let ends: Partial<Record<Side, number>> = {};
  let bareFigure: string | undefined;
  for (const { figures, direction, side } of written) {
    const [first, second] = figures;
    if (second !== undefined && written.length > 1) return { code: 'twoLimits' };
    if (second !== undefined) ends = { low: first, high: second };
    else if (side) ends[side] = first;
    else {
      if (!direction && unit) bareFigure = `${first} ${unitSign(unit)}`;
      const way = direction ?? answers.directions?.[bareFigure ?? ''];
      if (way) ends[SIDE_OF[way]] = first;
    }
  }
  // A freezer is often given as "-18" and then "-22". Above zero, the wrong order is more likely a slip.
  if (ends.low !== undefined && ends.high !== undefined && ends.low > ends.high && ends.low <= 0)
    ends = { low: ends.high, high: ends.low };
  const settled = unit && (ends.low ?? ends.high) !== undefined;
  return { limits: settled ? { ...ends, unit } : undefined, asksUnit: !stated, bareFigure, remarks };
}
