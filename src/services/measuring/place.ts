// Where the cook is in a check or a round. What is left of either is read from the record.
import { progressFor, progressOf, resumeAt, toDoOf, type Agenda } from '../../domain/day/agenda';
import { isOpenAt, isWaiting, type Check } from '../../domain/day/checks';
import { itemsLeft, lacks, nextItem } from '../../domain/day/progress';
import type { Round } from '../../domain/day/rounds';
import { groupKey, measuredItems } from '../../domain/day/schedule';
import type { FoodItem, Profile } from '../../domain/profile/profile';

export interface Place {
  /** The check or round in hand. It stays when that is finished, so that the item box can say how it went. */
  progressId?: string;
  /** The item to measure now, or to come back to after a recheck or anything else out of turn. */
  itemId?: string;
}

/** A check is let go when it ends, or the morning's tally would stand in the item box all day. */
export function progressAt(agenda: Agenda | null, { progressId }: Place) {
  if (!agenda) return undefined;
  const open = agenda.checks.filter((check) => isOpenAt(check, agenda.now));
  return [...open, ...agenda.rounds].find(({ id }) => id === progressId);
}

function checkInHand(agenda: Agenda | null, place: Place): Check | undefined {
  const progress = progressAt(agenda, place);
  return progress?.kind === 'check' && isWaiting(progress) ? progress : undefined;
}

export const placeIn = (progress: Check | Round): Place => ({
  progressId: progress.id,
  itemId: resumeAt(progress)?.id,
});

export const placeAfter = (progress: Check | Round, itemId: string): Place => ({
  progressId: progress.id,
  itemId: nextItem(progress, itemId)?.id,
});

/** An item that is out of turn leaves the place as it is: one from outside the check, or one in no round. */
export function placeOnChoosing(agenda: Agenda | null, place: Place, item: FoodItem): Place {
  const check = checkInHand(agenda, place);
  if (check) return lacks(check, item.id) ? { ...place, itemId: item.id } : place;
  const outOfTurn = item.cooling || (item.ask && !(agenda && progressFor(agenda, item.id)));
  return outOfTurn ? place : { itemId: item.id };
}

/** The place to come back to, which another phone may have measured meanwhile. */
export function placeOnReturn(agenda: Agenda | null, place: Place): Place {
  const progress = progressAt(agenda, place);
  if (!agenda || !place.progressId || !place.itemId) return place;
  if (!progress) return {};
  return lacks(progress, place.itemId) ? place : placeAfter(progress, place.itemId);
}

/** For a timed item between its checks, where there is no progress to follow. */
function nextInGroup(profile: Profile, item: FoodItem): FoodItem | undefined {
  const members = measuredItems(profile).filter((one) => groupKey(one) === groupKey(item));
  return members.slice(members.findIndex(({ id }) => id === item.id) + 1).find(({ ask }) => !ask);
}

/** Moves on from a stored reading that is no recheck. */
export function placeAfterReading(
  profile: Profile,
  agenda: Agenda | null,
  place: Place,
  reading: { id: string; item: FoodItem },
): Place {
  const { id, item } = reading;
  const counted = agenda && progressOf(agenda, id);
  if (checkInHand(agenda, place) && place.itemId !== item.id && place.itemId)
    return placeOnReturn(agenda, place);
  if (counted) return placeAfter(counted, item.id);
  if (item.ask && place.itemId !== item.id) return placeOnReturn(agenda, place);
  return { itemId: nextInGroup(profile, item)?.id };
}

/** A round that was under way when the profile was last open goes on, unless a check should come first. */
export function placeOnOpening(agenda: Agenda): Place {
  const lists = toDoOf(agenda).filter((task) => task.kind === 'check' || task.kind === 'round');
  const [only] = lists;
  if (lists.length !== 1 || only?.kind !== 'round' || itemsLeft(only).length === 0) return {};
  return placeAfter(only, only.lastItemId!);
}
