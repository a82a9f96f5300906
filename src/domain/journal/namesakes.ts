// Whether two rows of a list with the same name (namesakes) are really one row that two phones each added.
import type { Limits } from '../basics/limits';
import { NAME_FIELD, type List } from './edit';
import { keyOf, type GroupFinder } from './names';
import {
  overlapOf,
  sameValue,
  settle,
  valueIn,
  versionsIn,
  winnerIn,
  type History,
  type Version,
} from './versions';

export const overlap = (one: unknown, other: unknown) =>
  !one || !other || !!overlapOf(one as Limits, other as Limits);

export const shareAHome = (one: History, other: History) =>
  one.homes.some((home) => other.homes.includes(home));

/** Two profiles each had it, under one name, when they were joined. */
function wereAlikeWhenJoined(one: History, other: History, field: string) {
  const whenJoined = (history: History, of: string) =>
    settle(
      of,
      versionsIn(history, of).filter(({ edit }) => !edit.joined),
    );
  return (
    one.homes.length > 0 &&
    other.homes.length > 0 &&
    !shareAHome(one, other) &&
    keyOf(whenJoined(one, field)) === keyOf(whenJoined(other, field)) &&
    overlap(whenJoined(one, 'limits'), whenJoined(other, 'limits'))
  );
}

/** Compares their whole histories, so that a later edit cannot merge two rows that were shown as separate. */
function wereAddedAlike(one: History, other: History, field: string, groupOf: GroupFinder) {
  const namesOf = (history: History) => versionsIn(history, field).map(({ value }) => value);
  const groupsOf = (history: History) => {
    const given = versionsIn(history, 'group');
    const addedWithNone = given[0]?.edit !== versionsIn(history, field)[0]?.edit;
    return [...(addedWithNone ? [undefined] : []), ...given].map(groupOf);
  };
  const agree = (keysOf: (history: History) => unknown[]) => {
    const [ours, theirs] = [one, other].map((history) => [...new Set(keysOf(history).map(keyOf))]);
    return sameValue(ours, theirs);
  };
  const fitsOther = ({ value }: Version) =>
    versionsIn(other, 'limits').every((theirs) => overlap(value, theirs.value));
  return agree(namesOf) && agree(groupsOf) && versionsIn(one, 'limits').every(fitsOther);
}

/**
 * 1.1.0 merged any two of one name. They stay merged, or one would lose its readings, unless their limits
 * do not overlap.
 */
const wereOneAlready = (one: History, other: History, field: string) =>
  shareAHome(one, other) &&
  [one, other].every((history) => !winnerIn(history, field)?.edit.mergeRules) &&
  overlap(valueIn(one, 'limits'), valueIn(other, 'limits'));

/** For two active rows that have one name now. */
export function areOne(one: History, other: History, list: List, groupOf: GroupFinder): boolean {
  const field = NAME_FIELD[list];
  const name = keyOf(settle(field, versionsIn(one, field)));
  const namedBy = (history: History) =>
    versionsIn(history, field).flatMap(({ edit, value }) => (keyOf(value) === name ? edit : []));
  // 1.0.0 could list "Joe's" beside "Joe’s", so two rows that came from one edit stay separate.
  if (namedBy(one).some((edit) => namedBy(other).includes(edit))) return false;
  // A user, a note or an address is nothing but its name.
  if (list !== 'items' && list !== 'groups') return true;
  return (
    wereOneAlready(one, other, field) ||
    wereAlikeWhenJoined(one, other, field) ||
    wereAddedAlike(one, other, field, groupOf)
  );
}
