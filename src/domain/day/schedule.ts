// Which checks are required, and when each is open. All times here are wall-clock milliseconds (see
// `wallClockMs`), so a night when the clocks change has each check once, and no phone's zone matters.
import { groupKey, type FoodItem, type Group, type Profile, type ProfileVersion } from '../profile/profile';
import { nameKey } from '../basics/text';
import { DAY_MS, MINUTE_MS, wallClockMs, type Day } from '../basics/time';

const OPENS_BEFORE_MS = 60 * MINUTE_MS;
const CLOSES_AFTER_MS = 120 * MINUTE_MS;

/** When one group must be checked. */
export interface Slot {
  /** As it was at the check's time. */
  group: Group;
  day: Day;
  at: number;
  opens: number;
  /** From here on it takes only the items that it lacks. */
  closes: number;
  /** Until when it takes late readings. */
  ends: number;
}

interface TimedGroup {
  group: Group;
  items: FoodItem[];
}

/** A stretch of time under one version of the lists. */
export interface Period {
  from: number;
  until: number;
  profile: Profile;
  groups: Map<string, TimedGroup>;
}

function timedGroups(profile: Profile): Map<string, TimedGroup> {
  const timed = profile.groups.filter(({ times }) => times.length > 0);
  if (timed.length === 0) return new Map();
  const byName = new Map(timed.map((group) => [nameKey(group.name), { group, items: [] as FoodItem[] }]));
  // A cooling item makes batches and no readings, so a check could never have it.
  const measured = profile.items.filter(({ active, cooling }) => active && !cooling);
  for (const item of measured) byName.get(groupKey(item))?.items.push(item);
  return new Map([...byName.values()].flatMap((one) => (one.items.length > 0 ? [[one.group.id, one]] : [])));
}

export const timedItems = (profile: Profile) =>
  [...timedGroups(profile).values()].flatMap(({ items }) => items);

/** In order and with no overlap: an edit in the hour that repeats can read earlier than the one before it. */
export function periodsOf(versions: readonly ProfileVersion[]): Period[] {
  const periods: Period[] = [];
  let until = Infinity;
  for (const { since, offsetMin, profile } of [...versions].reverse()) {
    const from = wallClockMs({ instant: since, offsetMin });
    if (from >= until) continue;
    periods.push({ from, until, profile, groups: timedGroups(profile) });
    until = from;
  }
  return periods.reverse();
}

const weekdayOf = (day: Day) => new Date(day * DAY_MS).getUTCDay();

const timesOn = ({ times, days }: Group, day: Day) =>
  days && !days.includes(weekdayOf(day)) ? [] : times.map((minutes) => day * DAY_MS + minutes * MINUTE_MS);

/** The periods that touch a stretch of time, each with the group's times around that day. */
function listings(periods: readonly Period[], groupId: string, day: Day, from: number, to: number) {
  return periods.flatMap((period) => {
    const group = period.from <= to && period.until > from && period.groups.get(groupId)?.group;
    return group ? { period, times: [day - 1, day, day + 1].flatMap((near) => timesOn(group, near)) } : [];
  });
}

const opensAfter = (before: number, at: number) => Math.max(at - OPENS_BEFORE_MS, (before + at) / 2);

/** Each moment is judged by the schedule then in force, so an edit never moves what has already happened. */
function windowOf(periods: readonly Period[], groupId: string, day: Day, at: number) {
  let [opens, closes, lateUntil] = [at, at + CLOSES_AFTER_MS, (day + 1) * DAY_MS];
  const last = Math.max(closes, lateUntil);
  for (const { period, times } of listings(periods, groupId, day, at - OPENS_BEFORE_MS, last)) {
    const place = times.indexOf(at);
    const opening = Math.max(period.from, opensAfter(times[place - 1] ?? -Infinity, at));
    if (place >= 0 && opening < period.until) opens = Math.min(opens, opening);

    const next = times.find((time) => time > at && time >= period.from) ?? Infinity;
    const closing = Math.max(period.from, opensAfter(at, next));
    if (closing < period.until) closes = Math.min(closes, closing);
    const halfway = Math.max(period.from, (at + next) / 2);
    if (halfway < period.until) lateUntil = Math.min(lateUntil, halfway);
  }
  return { opens, closes, ends: Math.max(closes, lateUntil) };
}

/** The checks required on those days, in order of time. Each follows the lists that were in force at its time. */
export function slotsBetween(periods: readonly Period[], fromDay: Day, toDay: Day) {
  const slots: (Slot & TimedGroup)[] = [];
  const lastClose = new Map<string, number>();
  for (let day = fromDay; day <= toDay; day++) {
    const near = periods.filter(({ from, until }) => from < (day + 2) * DAY_MS && until > (day - 1) * DAY_MS);
    for (const period of near)
      for (const { group, items } of period.groups.values())
        for (const at of timesOn(group, day)) {
          if (at < period.from || at >= period.until) continue;
          const window = windowOf(near, group.id, day, at);
          const opens = Math.max(window.opens, lastClose.get(group.id) ?? -Infinity);
          slots.push({ group, items, day, at, ...window, opens });
          lastClose.set(group.id, window.closes);
        }
  }
  return slots.sort((a, b) => a.at - b.at);
}
