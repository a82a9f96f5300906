import type { z } from 'zod';

import { askField, groupNameField, labelField } from '../basics/fields';
import { RANGE_HIGH, RANGE_LOW, toGrid, toTypedDegrees, type Unit } from '../basics/temperature';
import { nameKey, shortLabel } from '../basics/text';
import { definedIn, isBlank, type ChecklistItem, type Side } from './checklist';
import { checkCooling, coolingTo, writtenCooling, type CoolingFaults, type GivenCooling } from './cooling';
import { checkDegrees, parseUnit } from './degrees';
import { faultOf, type Fault } from './fault';

export const ITEM_KEYS = ['label', 'unit', 'low', 'high', 'group', 'ask', 'cooling'] as const;

export type ItemFaults = Partial<Record<keyof ChecklistItem, Fault>>;
type GivenItem = Partial<Record<keyof ChecklistItem, unknown>> & { cooling?: GivenCooling };

/** What to write for a side that has no limit. */
export const openEnd = (side: Side, unit: Unit) =>
  toTypedDegrees(side === 'low' ? RANGE_LOW : RANGE_HIGH, unit);

const checkLimit = (side: Side, given: unknown, unit: Unit | undefined): ReturnType<typeof checkDegrees> =>
  isBlank(given)
    ? { fault: { code: 'missing', side, none: unit && openEnd(side, unit) } }
    : checkDegrees(side, given, unit);

const optional = (field: z.ZodType<string>, given: unknown) =>
  isBlank(given) ? undefined : field.safeParse(given);

/** The only validation of an item, for the editor and every kind of file. It gives every fault, and never guesses. */
export function checkItem(given: GivenItem): {
  item?: ChecklistItem;
  faults: ItemFaults;
  coolingFaults: CoolingFaults;
} {
  const label = labelField.safeParse(given.label ?? '');
  const unit = parseUnit(given.unit);
  const low = checkLimit('low', given.low, unit);
  const high = checkLimit('high', given.high, unit);
  const group = optional(groupNameField, given.group);
  const ask = optional(askField, given.ask);
  const faults: ItemFaults = {
    label: faultOf(label),
    unit: unit ? undefined : { code: 'noUnit' },
    low: low.fault,
    high: high.fault,
    group: group && faultOf(group),
    ask: ask && faultOf(ask),
  };
  if (low.degrees === undefined || high.degrees === undefined) return { faults, coolingFaults: {} };

  // Which is the lower does not depend on the unit.
  const limits = { low: toGrid(low.degrees, unit ?? 'C'), high: toGrid(high.degrees, unit ?? 'C') };
  if (limits.low >= limits.high) faults.low = { code: 'lowNotLess', low: low.degrees, high: high.degrees };
  const timed = given.cooling && unit && checkCooling(given.cooling, limits.high, unit);
  const coolingFaults = timed?.faults ?? {};
  if (!label.success || !unit || Object.values({ ...faults, ...coolingFaults }).some(Boolean))
    return { faults, coolingFaults };
  const extras = definedIn({ group: group?.data, ask: ask?.data, cooling: timed?.cooling });
  return { item: { label: label.data, ...limits, unit, ...extras }, faults, coolingFaults };
}

/** As a checklist file has it. Each figure is in the item's unit, and lands on its grid point again. */
export const writtenItem = ({ label, low, high, unit, group, ask, cooling }: ChecklistItem) => ({
  label,
  low: toTypedDegrees(low, unit),
  high: toTypedDegrees(high, unit),
  unit,
  group,
  ask,
  cooling: cooling && writtenCooling(cooling, unit),
});

/** Fills the fields that the item leaves out from the item that it replaces. */
export const itemOver = (old: ChecklistItem, item: ChecklistItem): ChecklistItem =>
  definedIn({ ...old, cooling: old.cooling && coolingTo(old.cooling, item.high), ...item });

/** Groups of labels that a reading's row would show alike. */
export function lookalikeLabels(items: readonly Pick<ChecklistItem, 'label'>[]): string[][] {
  const groups = new Map<string, string[]>();
  for (const { label } of items) {
    const key = nameKey(shortLabel(label));
    const group = groups.get(key);
    if (group) group.push(label);
    else groups.set(key, [label]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

/** The unit of every item, if they agree. */
export function soleUnit(items: readonly ChecklistItem[]): Unit | undefined {
  const unit = items[0]?.unit;
  return items.every((item) => item.unit === unit) ? unit : undefined;
}
