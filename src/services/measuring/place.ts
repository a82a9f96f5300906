// Where the cook is in the list, and which item comes next.
import type { Agenda } from '../../domain/day/agenda';
import { isOpenAt, isWaiting, type Check } from '../../domain/day/checks';
import { itemsLeft, lacks, nextItem } from '../../domain/day/progress';
import { groupKey, type FoodItem } from '../../domain/profile/profile';

export interface Place {
  /** It stays when the check is finished, so that the item box can say how it went. */
  checkId?: string;
  /** The item to measure now, or to come back to after a recheck, a batch or a reading from outside the check. */
  itemId?: string;
}

/** A check is dropped when it ends, or the morning's check would stand in the item box all day. */
export const checkAt = (agenda: Agenda | null, { checkId }: Place) =>
  agenda?.checks.find((check) => check.id === checkId && isOpenAt(check, agenda.now));

function checkUnderWay(agenda: Agenda | null, place: Place): Check | undefined {
  const check = checkAt(agenda, place);
  return check && place.itemId && isWaiting(check) ? check : undefined;
}

export const placeIn = (check: Check): Place => ({ checkId: check.id, itemId: itemsLeft(check)[0]?.id });

export const placeAfter = (check: Check, itemId: string): Place => ({
  checkId: check.id,
  itemId: nextItem(check, itemId)?.id,
});

/** A cooling item, or one from outside the check that is under way, leaves the place as it is. */
export function placeOnChoosing(agenda: Agenda | null, place: Place, item: FoodItem): Place {
  const check = checkUnderWay(agenda, place);
  if (check) return lacks(check, item.id) ? { ...place, itemId: item.id } : place;
  return item.cooling ? place : { itemId: item.id };
}

/** The place to come back to. In a check, another phone may have measured its item meanwhile. */
export function placeOnReturn(agenda: Agenda | null, place: Place): Place {
  if (!agenda || !place.checkId || !place.itemId) return place;
  const check = checkAt(agenda, place);
  if (!check) return {};
  return lacks(check, place.itemId) ? place : placeAfter(check, place.itemId);
}

/** The check that a reading helps to finish. A second walk, after it is done, is no part of it. */
const checkHelpedBy = (agenda: Agenda | null, readingId: string) =>
  agenda?.checks.find((check) =>
    check.items.some(({ readings }) =>
      (isWaiting(check) ? readings : readings.slice(0, 1)).some(({ id }) => id === readingId),
    ),
  );

/** Moves on from a stored reading of one of the listed `items`. */
export function placeAfterReading(
  items: readonly FoodItem[],
  agenda: Agenda | null,
  place: Place,
  { id, item }: { id: string; item: FoodItem },
): Place {
  if (checkUnderWay(agenda, place) && place.itemId !== item.id) return placeOnReturn(agenda, place);
  const check = checkHelpedBy(agenda, id);
  if (check) return placeAfter(check, item.id);
  const below = items.slice(items.indexOf(item) + 1);
  return { itemId: below.find((one) => groupKey(one) === groupKey(item) && !one.ask && !one.cooling)?.id };
}
