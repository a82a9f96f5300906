// What other phones' edits have done to the limits and check times that this phone had.
import type { Limits } from '../basics/limits';
import { WEEK } from '../checklist/group';
import { activeOnly, type FoodItem, type Group, type Profile } from '../profile/profile';
import type { Edit } from './edit';
import { historiesOf, profileOf, type Histories } from './project';
import { rivals, sameValue, valueIn, versionsIn, type History } from './versions';

export interface LimitNews {
  item: FoodItem;
  /** The item as this phone had it, if another phone has changed its limits or its cooling rule. */
  was?: FoodItem;
  /** Two phones set them, neither having seen the other's. `looser` is where the outcome is not the stricter. */
  conflict?: 'stricter' | 'looser';
}

/** The times and days that one phone gave a group, and that another phone's later edit left out unseen. */
export interface DroppedChecks {
  group: Group;
  times: number[];
  days: number[];
}

/** An item whose limits or cooling rule have changed. */
export interface LimitChange {
  item: FoodItem;
  was: FoodItem;
}

const ruleOf = ({ low, high, cooling }: FoodItem) => ({ low, high, cooling });

/** Covers the active items of `after`, including those whose id has changed in a merge. */
export function limitChanges(before: Profile, after: Profile): LimitChange[] {
  // Inactive ones come last, and must not stand for an active one that they have become one with.
  const earlier = new Map([...before.items].reverse().map((was) => [after.sameAs?.[was.id] ?? was.id, was]));
  return activeOnly(after.items).flatMap((item) => {
    const was = earlier.get(item.id);
    return was && !sameValue(ruleOf(was), ruleOf(item)) ? { item, was } : [];
  });
}

const minutesAllowed = ({ cooling }: FoodItem) => cooling?.stages.at(-1)?.minutes ?? Infinity;

/** A hot and a cold limit have no stricter one, and the stricter of two can be looser than what this phone had. */
const isStrictest = (item: FoodItem, was: FoodItem, history: History) =>
  minutesAllowed(item) <= minutesAllowed(was) &&
  [was, ...rivals(versionsIn(history, 'limits')).map(({ value }) => value as Limits)].every(
    ({ low, high }) => item.low >= low && item.high <= high,
  );

function droppedFrom(history: History | undefined, field: 'times' | 'days'): number[] {
  if (!history) return [];
  const listed = (value: unknown) => (value as number[] | undefined) ?? WEEK;
  const kept = listed(valueIn(history, field));
  const given = rivals(versionsIn(history, field)).flatMap(({ value }) => listed(value));
  return [...new Set(given)].filter((one) => !kept.includes(one)).sort((a, b) => a - b);
}

const historyIn = (histories: Histories, list: 'items' | 'groups', wanted: string[]) =>
  histories[list].find(({ ids }) => ids.some((id) => wanted.includes(id)));

/** The news from the edits with the `unseen` ids. It leaves out what this phone asked for, or never had. */
export function limitNews(profileId: string, edits: readonly Edit[], unseen: Set<string>, phoneId: string) {
  const now = historiesOf(edits);
  const told = historiesOf(edits.filter(({ id }) => !unseen.has(id)));
  const own = edits.filter((edit) => !unseen.has(edit.id) || edit.phoneId === phoneId);
  const expected = own.length === edits.length ? now : historiesOf(own);
  const profile = profileOf(profileId, now);
  const changes = new Map(
    limitChanges(profileOf(profileId, expected), profile).map(({ item, was }) => [item.id, was]),
  );
  const toldConflicts = profileOf(profileId, told).conflicts?.map((id) => profile.sameAs?.[id] ?? id);

  const news = activeOnly(profile.items).flatMap((item): LimitNews | [] => {
    const was = changes.get(item.id);
    if (!profile.conflicts?.includes(item.id)) return was ? { item, was } : [];
    const history = historyIn(now, 'items', [item.id])!;
    if (!was && (toldConflicts?.includes(item.id) || !historyIn(expected, 'items', history.ids))) return [];
    return { item, was, conflict: isStrictest(item, was ?? item, history) ? 'stricter' : 'looser' };
  });

  const dropped = profile.groups.flatMap((group): DroppedChecks | [] => {
    const history = historyIn(now, 'groups', [group.id])!;
    const untold = (field: 'times' | 'days') => {
      const known = droppedFrom(historyIn(told, 'groups', history.ids), field);
      return droppedFrom(history, field).filter((one) => !known.includes(one));
    };
    const [times, days] = [untold('times'), untold('days')];
    const isNews = times.length + days.length > 0 && historyIn(expected, 'groups', history.ids);
    return isNews ? { group, times, days } : [];
  });
  return { news, dropped };
}
