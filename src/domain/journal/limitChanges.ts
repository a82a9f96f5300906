import { activeOnly, type FoodItem, type Profile } from '../profile/profile';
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
