import { describeCoolingRule } from '../checklist/cooling';
import { describeLimits } from '../basics/limits';
import { activeOnly, type FoodItem, type Profile } from '../profile/profile';
import type { Unit } from '../basics/temperature';
import { sameValue } from './versions';

/** An item whose limits or cooling rule have changed. */
export interface LimitChange {
  item: FoodItem;
  was: FoodItem;
}

const ruleOf = ({ low, high, cooling }: FoodItem) => ({ low, high, cooling });

/** Of the items that `after` measures. One may have come to go by another phone's id. */
export function limitChanges(before: Profile, after: Profile): LimitChange[] {
  // Inactive ones come last, and must not stand for an active one that they have become one with.
  const earlier = new Map([...before.items].reverse().map((was) => [after.sameAs?.[was.id] ?? was.id, was]));
  return activeOnly(after.items).flatMap((item) => {
    const was = earlier.get(item.id);
    return was && !sameValue(ruleOf(was), ruleOf(item)) ? { item, was } : [];
  });
}

const describeRule = (item: FoodItem, unit: Unit) =>
  item.cooling ? `cooling ${describeCoolingRule(item.cooling, unit)}` : describeLimits(item, unit);

/** "Whole milk: 0.0 to 5.0 °C, in place of 0.0 to 8.0 °C" */
export const describeLimitChange = ({ item, was }: { item: FoodItem; was?: FoodItem }, unit: Unit) =>
  `${item.label}: ${describeRule(item, unit)}${was ? `, in place of ${describeRule(was, unit)}` : ''}`;
