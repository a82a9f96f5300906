// A kitchen at one moment: the source of To do, the item box and a profile's card.
import { isDue, type LastTest } from '../accuracy/accuracyTest';
import { isOpenFail, type Batch } from '../cooling/batch';
import { DAY_MS, dayOf, MINUTE_MS, wallClockMs, type Stamp } from '../basics/time';
import type { Profile } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { advanceChecks, isOpenAt, isWaiting, type Check } from './checks';
import { daysOf, type DayFacts } from './days';
import { failsOf, isOfAFail, needsAction, offersRecheck, type Fail } from './fails';
import { inOrderTaken, isKept, itemsLeft, lacks } from './progress';
import { kitchenClock } from './zones';

/** What the facts of a few days cannot tell, so the database finds it. */
interface OtherWork {
  /** Those that are running, the nearest deadline first, and then the open fails of the last 24 hours. */
  batches: Batch[];
  /** Each thermometer's last accuracy test. */
  accuracy: LastTest[];
  /** For each item with check times, its latest reading if that failed and no Not in use followed. */
  failing: StoredReading[];
  /** How many open fails are over a day old, batches included. Counting stops one past `MOST_OLDER_FAILS`. */
  olderFails: number;
}

export interface Agenda extends OtherWork {
  profile: Profile;
  /** As the kitchen's clock reads. */
  now: Stamp;
  /** Whether this phone's clock reads otherwise. */
  inOtherZone: boolean;
  closedToday: boolean;
  /** Today's and tomorrow's, and any of yesterday's that ran past midnight. In order of time. */
  checks: Check[];
  /** Those of the last 24 hours, oldest first. */
  openFails: Fail[];
  /** The fails with a recheck on offer, newest first. */
  rechecks: Fail[];
  /** By item id. */
  lastToday: Map<string, StoredReading>;
  zones: DayFacts['zones'];
  /** From this wall-clock time on, no entry is in the future and yesterday's checks are over. See `carriedOn`. */
  completeTo: number;
}

/** A row of To do. */
export type Task =
  | { kind: 'batch'; id: string; batch: Batch }
  | { kind: 'fail' | 'recheck'; id: string; fail: Fail }
  | { kind: 'olderFails'; id: string; count: number }
  | { kind: 'accuracy'; id: string; last: LastTest }
  | Check;

export const MOST_OLDER_FAILS = 99;

/** An open fail whose latest reading is before this is only counted. */
export const olderBefore = (now: Stamp) => now.instant - DAY_MS;

/** The facts are of yesterday to tomorrow, and hold the readings of every recent fail that may be open. */
export function agendaOf(profile: Profile, facts: DayFacts, other: OtherWork, phoneNow: Stamp): Agenda {
  const inKitchen = kitchenClock(facts.zones);
  const now = inKitchen(phoneNow);
  const today = dayOf(now);
  const days = daysOf(facts, today - 1, today + 1, now);
  const recent = days.flatMap(({ readings }) => readings);
  const ofToday = recent.filter((reading) => dayOf(reading) === today);
  const fails = failsOf(facts.readings).filter(({ latest }) => latest.instant >= olderBefore(now));
  const checks = days.flatMap(({ checks }) => checks).filter(({ ends }) => ends > today * DAY_MS);
  const onClockNow = (instant: number) => instant + now.offsetMin * MINUTE_MS;
  const times = [
    [today * DAY_MS, onClockNow(profile.updatedAt)],
    checks.filter(({ day }) => day < today).map(({ ends }) => ends),
    facts.versions.map(({ since }) => onClockNow(since)),
    [...facts.readings, ...facts.notInUse, ...facts.zones, ...other.accuracy].map((one) =>
      Math.max(onClockNow(one.instant), wallClockMs(inKitchen(one))),
    ),
  ];
  return {
    ...other,
    zones: facts.zones,
    completeTo: times.flat().reduce((latest, time) => Math.max(latest, time)),
    profile,
    now,
    inOtherZone: now.offsetMin !== phoneNow.offsetMin,
    closedToday: days[1]!.closed.length > 0,
    checks,
    openFails: fails.filter(needsAction),
    rechecks: fails.filter((fail) => offersRecheck(fail, profile.items, recent, now)).reverse(),
    lastToday: new Map(ofToday.sort(inOrderTaken).map((one) => [one.itemId, one])),
  };
}

/**
 * Updates the agenda in memory for a later time that day and new passing readings. Null after a fail, a reading
 * out of order or a change of the clock: the day must then be read again. Batches are left as they were.
 */
export function carriedOn(
  agenda: Agenda,
  readings: readonly StoredReading[],
  phoneNow: Stamp,
): Agenda | null {
  const { profile, checks, openFails, completeTo } = agenda;
  const inKitchen = kitchenClock(agenda.zones);
  const now = inKitchen(phoneNow);
  const isToday = (moment: Stamp) =>
    moment.offsetMin === agenda.now.offsetMin &&
    dayOf(moment) === dayOf(agenda.now) &&
    moment.instant <= now.instant;
  const follows = (one: StoredReading) =>
    !isOfAFail(one) &&
    isKept(one) &&
    isToday(one) &&
    isToday(inKitchen(one)) &&
    wallClockMs(one) > completeTo;
  if (!isToday(now) || !isToday(agenda.now) || wallClockMs(agenda.now) < completeTo) return null;
  // A reading changes what Closed excuses.
  if (!readings.every(follows) || (readings.length > 0 && checks.some(({ state }) => state === 'closed')))
    return null;

  const passes = [...readings].sort(inOrderTaken);
  const recentFails = openFails.filter(({ latest }) => latest.instant >= olderBefore(now));
  return {
    ...agenda,
    now,
    inOtherZone: now.offsetMin !== phoneNow.offsetMin,
    completeTo: Math.max(completeTo, ...passes.map(wallClockMs)),
    checks: advanceChecks(checks, passes, now, inKitchen),
    openFails: recentFails,
    olderFails: agenda.olderFails + openFails.length - recentFails.length,
    rechecks: agenda.rechecks.filter((fail) => offersRecheck(fail, profile.items, passes, now)),
    failing: agenda.failing.filter(({ itemId }) => !passes.some((pass) => pass.itemId === itemId)),
    lastToday: new Map([...agenda.lastToday, ...passes.map((pass) => [pass.itemId, pass] as const)]),
  };
}

const owes = ({ items }: Check, itemId: string) => items.some(({ item }) => item.id === itemId);

/** The check that a reading of this item would count for now. */
export function checkFor({ checks, now }: Agenda, itemId: string): Check | undefined {
  const open = checks.filter((check) => isOpenAt(check, now) && owes(check, itemId));
  return open.find((one) => lacks(one, itemId)) ?? open.find(({ closes }) => wallClockMs(now) < closes);
}

export const nextCheckOf = ({ checks }: Agenda, itemId: string) =>
  checks.find((check) => check.state === 'later' && owes(check, itemId));

export const waitingChecks = (checks: readonly Check[]) =>
  checks
    .filter((check) => isWaiting(check) && itemsLeft(check).length > 0)
    .sort((a, b) => Number(b.state === 'overdue') - Number(a.state === 'overdue') || a.ends - b.ends);

/** The paired probe's last accuracy test, if another is due. */
export const dueTestOf = ({ accuracy, now }: Agenda, probeId?: string) =>
  accuracy.find((last) => last.thermometerId === probeId && isDue(last, dayOf(now)));

/** Most urgent first. `probeId` is the paired probe's. */
export function tasksOf(agenda: Agenda, probeId?: string): Task[] {
  const { batches, openFails, olderFails, checks, rechecks } = agenda;
  const last = dueTestOf(agenda, probeId);
  return [
    ...batches.map((batch): Task => ({ kind: 'batch', id: batch.id, batch })),
    ...openFails.map((fail): Task => ({ kind: 'fail', id: fail.id, fail })),
    ...(olderFails > 0 ? [{ kind: 'olderFails' as const, id: 'olderFails', count: olderFails }] : []),
    ...waitingChecks(checks),
    ...(last ? [{ kind: 'accuracy' as const, id: last.id, last }] : []),
    ...rechecks.map((fail): Task => ({ kind: 'recheck', id: `recheck ${fail.id}`, fail })),
  ];
}

export const openFailCount = ({ openFails, olderFails, batches }: Agenda) =>
  openFails.length + olderFails + batches.filter(isOpenFail).length;
