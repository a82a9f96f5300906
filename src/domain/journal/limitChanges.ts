import { describeLimits, type Limits } from '../limits';
import { activeOnly, type Profile } from '../profile';
import type { Unit } from '../temperature';

export interface LimitChange {
  itemId: string;
  label: string;
  from: Limits;
  to: Limits;
}

/** The items of both versions whose limits differ. An item may have come to go by another phone's id. */
export const limitChanges = (before: Profile, after: Profile): LimitChange[] =>
  activeOnly(before.items).flatMap(({ id, low, high }) => {
    const item = activeOnly(after.items).find((one) => one.id === (after.sameAs?.[id] ?? id));
    if (!item || (item.low === low && item.high === high)) return [];
    return {
      itemId: item.id,
      label: item.label,
      from: { low, high },
      to: { low: item.low, high: item.high },
    };
  });

/** "Whole milk: 0.0 to 5.0 °C, in place of 0.0 to 8.0 °C" */
export const describeLimitChange = ({ label, from, to }: LimitChange, unit: Unit) =>
  `${label}: ${describeLimits(to, unit)}, in place of ${describeLimits(from, unit)}`;
