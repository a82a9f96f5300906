// The limits of one row, from its cells and from what the user has answered.
import { unitSign, type Unit } from '../../basics/temperature';
import { parseUnit } from '../degrees';
import type { Side } from '../item';
import { parseLimit, type Direction, type WrittenLimit } from './limitText';
import { DATE } from './worksheet';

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

export interface RowLimits {
  /** Set once nothing is left to ask. */
  limits?: Partial<Record<Side, number>> & { unit: Unit };
  asksUnit: boolean;
  /** The figure whose direction is asked. */
  bareFigure?: string;
  remarks: string[];
}

const NO_LIMIT = /^(?:[-–—]+|n\/?a|none|no limit)$/i;
const SIDE_OF: Record<Direction, Side> = { below: 'high', above: 'low' };

function remarksOn(text: string, { figures, direction, strict, paired, duration }: WrittenLimit): string[] {
  const became = direction ? `${figures[0]} or ${direction}` : figures.join(' to ');
  return [
    paired && `Written as “${text}”`,
    strict && `“${text}” became “${became}”`,
    duration && `“${duration}” is not checked`,
  ].filter((remark) => typeof remark === 'string');
}

/** The row's limits, or why it has none. */
export function limitsOfRow(
  cells: readonly LimitCell[],
  unitCell: string,
  appUnit: Unit,
  answers: LimitAnswers,
): RowLimits | string {
  const rowUnit = parseUnit(unitCell);
  const written: (LimitCell & WrittenLimit)[] = [];
  for (const cell of cells) {
    if (!cell.text || NO_LIMIT.test(cell.text)) continue;
    const limit = parseLimit(cell.text, rowUnit ?? appUnit);
    if (cell.text.startsWith(DATE)) return `${cell.text} is no limit. A spreadsheet turns “1-5” into a date`;
    if (!limit) return `“${cell.text}” is not a limit like “0 to 5 °C” or “63 or above”`;
    if (cell.side && limit.direction && SIDE_OF[limit.direction] !== cell.side)
      return `“${cell.text}” is in the column of ${cell.side} limits`;
    written.push({ ...cell, ...limit });
  }
  if (written.length === 0) return 'It has no limit';

  const [stated, otherUnit] = new Set([
    ...written.flatMap((cell) => cell.unit ?? rowUnit ?? cell.headingUnit ?? []),
    ...(rowUnit ? [rowUnit] : []),
  ]);
  if (otherUnit) return 'It has both °C and °F';
  if (!stated && unitCell) return `“${unitCell}” is not °C or °F`;
  const unit = stated ?? answers.unit;
  const remarks = written.flatMap((cell) => remarksOn(cell.text, cell));

  let ends: Partial<Record<Side, number>> = {};
  let bareFigure: string | undefined;
  for (const { figures, direction, side } of written) {
    const [first, second] = figures;
    if (second !== undefined && written.length > 1) return 'It has a range and another limit';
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
