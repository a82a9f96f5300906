import { emptyProfile } from '../checklist/merge';
import type { Agenda } from '../day/agenda';
import { isFinished, isOnTime, type Check } from '../day/checks';
import type { FoodItem, Profile } from './profile';
import { RANGE_HIGH, RANGE_LOW } from '../basics/temperature';
import { nameKey } from '../basics/text';
import { DAY_MS, MINUTE_MS, wallClockMs, type Stamp } from '../basics/time';

const CHILLED = { low: 0, high: 5000 };
const HOT = { low: 63_000, high: RANGE_HIGH };
const CHECK_STEP_MS = 5 * MINUTE_MS;

type ItemPlan = Omit<FoodItem, 'id' | 'unit' | 'active'>;

// prettier-ignore
type Name = 'milk' | 'tuna' | 'salad' | 'soup' | 'rice' | 'walkIn' |
  'lineFridge' | 'dish' | 'whichDish' | 'coolingSoup' | 'kitchen' | 'trainee' | 'trainer' |
  'moved' | 'reheated' | 'discarded' | 'fridges';

/** Its words, in the language in which it is made. After that they stay, like any kitchen's own. */
export type NameOf = (name: Name) => string;

const basicItems = (nameOf: NameOf): ItemPlan[] => [
  { label: nameOf('milk'), ...CHILLED },
  { label: nameOf('tuna'), ...CHILLED },
  { label: nameOf('salad'), ...CHILLED },
  { label: nameOf('soup'), ...HOT },
  { label: nameOf('rice'), ...HOT },
];

/** The practice probe's hot, warm and cold foods start this cooling item and meet its stages. */
const restOfTheDay = (nameOf: NameOf): ItemPlan[] => [
  { label: nameOf('walkIn'), ...CHILLED, group: nameOf('fridges') },
  { label: nameOf('lineFridge'), ...CHILLED, group: nameOf('fridges') },
  { label: nameOf('dish'), low: 75_000, high: RANGE_HIGH, ask: nameOf('whichDish') },
  {
    label: nameOf('coolingSoup'),
    low: RANGE_LOW,
    high: 5000,
    cooling: {
      from: 63_000,
      stages: [
        { to: 25_000, minutes: 2 },
        { to: 5000, minutes: 5 },
      ],
    },
  },
];

const itemsOf = (plans: ItemPlan[], newId: () => string) =>
  plans.map((plan): FoodItem => ({ ...plan, id: newId(), unit: 'C', active: true }));

/** A time whose check is open at once. */
const checkTime = (now: Stamp) =>
  (((Math.floor(wallClockMs(now) / CHECK_STEP_MS) + 1) * CHECK_STEP_MS) % DAY_MS) / MINUTE_MS;

function withWholeDay(profile: Profile, newId: () => string, now: Stamp, nameOf: NameOf): Profile {
  const labels = profile.items.map(({ label }) => nameKey(label));
  const lacking = restOfTheDay(nameOf).filter(({ label }) => !labels.includes(nameKey(label)));
  return {
    ...profile,
    items: [...profile.items, ...itemsOf(lacking, newId)],
    groups: [{ id: newId(), name: nameOf('fridges'), times: [checkTime(now)] }],
    updatedAt: now.instant,
  };
}

/** A small checklist on which the practice probe's cold, warm and hot foods give both passes and fails. */
export function practiceProfile(newId: () => string, now: Stamp, nameOf: NameOf): Profile {
  const basics = {
    ...emptyProfile(newId(), now.instant),
    name: nameOf('kitchen'),
    practice: true,
    users: [nameOf('trainee'), nameOf('trainer')].map((name) => ({ id: newId(), name, active: true })),
    items: itemsOf(basicItems(nameOf), newId),
    notes: [nameOf('moved'), nameOf('reheated'), nameOf('discarded')].map((text) => ({ id: newId(), text })),
  };
  return withWholeDay(basics, newId, now, nameOf);
}

/**
 * The practice profile with a check to try now, or null if it needs no change. One that 1.0.0 stored gains
 * the rest of the day. A schedule of the trainer's own, with other groups or more times, is left alone.
 * `everyFridges` is the name of its own group in each language.
 */
export function renewedPractice(
  { profile, checks, now }: Agenda,
  newId: () => string,
  nameOf: NameOf,
  everyFridges: string[],
): Profile | null {
  const { groups, items } = profile;
  if (groups.length === 0 && !items.some(({ group, ask, cooling }) => group ?? ask ?? cooling))
    return withWholeDay(profile, newId, now, nameOf);
  const [fridges] = groups;
  // A finished check makes way for the next trainee's, once that one could open at once.
  const spent = (check: Check) => isFinished(check) && wallClockMs(now) >= check.at + CHECK_STEP_MS;
  const open = checks.some((check) => isOnTime(check, now) && !spent(check));
  const isUnedited =
    groups.length === 1 && fridges?.times.length === 1 && everyFridges.includes(fridges.name);
  if (open || !isUnedited) return null;
  return { ...profile, groups: [{ ...fridges, times: [checkTime(now)] }], updatedAt: now.instant };
}
