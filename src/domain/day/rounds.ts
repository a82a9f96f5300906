import type { FoodItem, Profile } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { nameKey } from '../basics/text';
import { MINUTE_MS, type Stamp } from '../basics/time';
import { inOrderTaken, isKept, type Progress } from './progress';
import { groupKey, measuredItems } from './schedule';

const BREAK_MS = 60 * MINUTE_MS;

/** One pass down a group that has no times, or down the items that have no group. */
export interface Round extends Progress {
  kind: 'round';
  id: string;
  groupName?: string;
  /** The item that was measured last. A round that has not begun has none. */
  lastItemId?: string;
}

function roundOf(items: readonly FoodItem[], readings: readonly StoredReading[]): Round {
  const byItem = new Map(readings.map((reading) => [reading.itemId, [reading]]));
  return {
    kind: 'round',
    id: `round:${groupKey(items[0]!)}`,
    groupName: items[0]!.group,
    lastItemId: readings.at(-1)?.itemId,
    items: items.map((item) => ({ item, readings: byItem.get(item.id) ?? [], notInUse: [], removed: false })),
  };
}

/** The round that a second reading of one of its items would begin. */
export const nextRound = (round: Round) =>
  roundOf(
    round.items.map(({ item }) => item),
    [],
  );

function underWay(readings: readonly StoredReading[], now: Stamp): StoredReading[] {
  let round = new Map<string, StoredReading>();
  let last = -Infinity;
  for (const reading of readings) {
    const repeats = !reading.about && round.has(reading.itemId);
    if (repeats || reading.instant - last >= BREAK_MS) round = new Map();
    if (!reading.about) round.set(reading.itemId, reading);
    last = reading.instant;
  }
  return now.instant - last >= BREAK_MS ? [] : [...round.values()];
}

/** Each list's present round, begun or not. An item that asks a question is measured when it comes up, not in turn. */
export function roundsAt(profile: Profile, readings: readonly StoredReading[], now: Stamp): Round[] {
  const timed = new Set(
    profile.groups.filter(({ times }) => times.length > 0).map(({ name }) => nameKey(name)),
  );
  const lists = new Map<string, { items: FoodItem[]; readings: StoredReading[] }>();
  const listOfItem = new Map<string, StoredReading[]>();
  for (const item of measuredItems(profile)) {
    const key = groupKey(item);
    if (item.ask || timed.has(key)) continue;
    if (!lists.has(key)) lists.set(key, { items: [], readings: [] });
    lists.get(key)!.items.push(item);
    listOfItem.set(item.id, lists.get(key)!.readings);
  }
  // Another phone's clock may run a little ahead. A reading further ahead than a break is of no round of ours.
  for (const reading of readings)
    if (reading.instant < now.instant + BREAK_MS && isKept(reading))
      listOfItem.get(reading.itemId)?.push(reading);
  return [...lists.values()].map((list) =>
    roundOf(list.items, underWay(list.readings.sort(inOrderTaken), now)),
  );
}
