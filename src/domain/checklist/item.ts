import { z } from 'zod';

import { labelField } from '../fields';
import {
  describeRange,
  isInRange,
  RANGE_HIGH,
  RANGE_LOW,
  toGrid,
  toTypedDegrees,
  type Unit,
} from '../temperature';
import { tidy } from '../text';
import { parseTypedNumber } from '../typedNumber';
import { faultOf, type ChecklistItem } from './checklist';

export type Side = 'low' | 'high';
export type ItemFaults = Partial<Record<keyof ChecklistItem, string>>;

// NFKC has by then turned "℃" into "°C", and the ordinal sign that passes for a degree into "o".
const UNIT_SPELLING = /^(?:[°o]|deg(?:rees)?)?\s*(?:(c|celsius|centigrade)|f|fahrenheit)$/;
const UNIT_FAULT = 'Give the unit as "C" or "F"';

const unitField = z
  .string({ error: UNIT_FAULT })
  .overwrite((text) => text.normalize('NFKC').trim().toLowerCase())
  .regex(UNIT_SPELLING, UNIT_FAULT)
  .transform((text): Unit => (UNIT_SPELLING.exec(text)?.[1] ? 'C' : 'F'));

export const isBlank = (value: unknown) => value == null || (typeof value === 'string' && !tidy(value));

/** What to write for a side that has no limit. */
export const openEnd = (side: Side, unit: Unit) =>
  toTypedDegrees(side === 'low' ? RANGE_LOW : RANGE_HIGH, unit);

function checkLimit(
  side: Side,
  given: unknown,
  unit: Unit | undefined,
): { degrees?: number; fault?: string } {
  if (isBlank(given))
    return { fault: `Enter the ${side} limit${unit ? `, or ${openEnd(side, unit)} if there is none` : ''}` };
  const degrees = typeof given === 'string' ? parseTypedNumber(given) : given;
  if (typeof degrees !== 'number')
    return { fault: `Write the ${side} limit as a plain number, like -18 or 4.5` };
  if (unit && !isInRange(toGrid(degrees, unit)))
    return { fault: `Keep the ${side} limit within ${describeRange(unit)}` };
  return { degrees };
}

/** The one check of an item, for the editor and the file reader. It gives every fault, and never guesses. */
export function checkItem(given: Partial<Record<keyof ChecklistItem, unknown>>): {
  item?: ChecklistItem;
  faults: ItemFaults;
} {
  const label = labelField.safeParse(given.label ?? '');
  const unit = unitField.safeParse(given.unit);
  const low = checkLimit('low', given.low, unit.data);
  const high = checkLimit('high', given.high, unit.data);
  const faults = { label: faultOf(label), unit: faultOf(unit), low: low.fault, high: high.fault };
  if (low.degrees === undefined || high.degrees === undefined) return { faults };

  // Which is the lower does not depend on the unit.
  const limits = { low: toGrid(low.degrees, unit.data ?? 'C'), high: toGrid(high.degrees, unit.data ?? 'C') };
  if (limits.low >= limits.high) {
    const order = `The low limit (${low.degrees}) must be less than the high limit (${high.degrees})`;
    return { faults: { ...faults, low: order } };
  }
  if (!label.success || !unit.success) return { faults };
  return { item: { label: label.data, ...limits, unit: unit.data }, faults };
}

/** An item as it stands in the editor's fields. */
export interface TypedItem extends Record<'label' | Side, string> {
  unit: Unit;
}

/** The figures land on the same grid points again, so a limit changes only when someone retypes it. */
export const typedItem = ({ label, low, high, unit }: ChecklistItem): TypedItem => ({
  label,
  low: String(toTypedDegrees(low, unit)),
  high: String(toTypedDegrees(high, unit)),
  unit,
});

/** The same temperatures in another unit. Text that is not a number is left for its owner to mend. */
export function inUnit(typed: TypedItem, unit: Unit): TypedItem {
  if (unit === typed.unit) return typed;
  const convert = (text: string) => {
    const degrees = parseTypedNumber(text);
    return degrees === null ? text : String(toTypedDegrees(toGrid(degrees, typed.unit), unit));
  };
  return { ...typed, unit, low: convert(typed.low), high: convert(typed.high) };
}
