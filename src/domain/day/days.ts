// A day as Today and the week sheet show it.
import { byTime } from '../journal/entry';
import type { ProfileVersion } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { signature } from '../readings/remarks';
import { dayOf, wallClockMs, type Day, type Stamp } from '../basics/time';
import { fillChecks, type Check } from './checks';
import type { Closed, NotInUse, SignOff, TakenBack } from './entries';
import { failsOf, type Fail } from './fails';
import { inOrderTaken, isKept } from './progress';
import { periodsOf, slotsBetween } from './schedule';

/** A check can open the day before its own and close the day after, so a day needs its neighbours' facts. */
export const MARGIN_DAYS = 1;

/** What is stored about some days and their margins, in any order. */
export interface DayFacts {
  versions: readonly ProfileVersion[];
  /** Deleted ones too, and every reading of each fail among them, whatever its date. */
  readings: readonly StoredReading[];
  notInUse: readonly NotInUse[];
  closed: readonly Closed[];
  takenBack: readonly TakenBack[];
  signOffs: readonly SignOff[];
  /** Whatever else a sign-off vouches for, such as cooling and probe checks. */
  others: readonly { id: string; day: Day }[];
}

export interface DayRecord {
  day: Day;
  /** In order of time. */
  checks: Check[];
  /** Those that count for its checks, and those of its date that count for no check. Oldest first, none deleted. */
  readings: StoredReading[];
  /** Those whose first reading is among its readings. */
  fails: Fail[];
  /** Oldest first, and empty for a day that is not closed. Two phones may each have said it. */
  closed: Closed[];
  /** Oldest first. */
  signOffs: SignOff[];
  changedSinceSignOff: boolean;
  /** What a sign-off made now would have `seen`. */
  fingerprint: string;
}

function byDay<One>(all: readonly One[], dayOfOne: (one: One) => Day): (day: Day) => One[] {
  const days = new Map<Day, One[]>();
  for (const one of all) {
    const day = dayOfOne(one);
    if (!days.get(day)?.push(one)) days.set(day, [one]);
  }
  return (day) => days.get(day) ?? [];
}

const ownDay = ({ day }: { day: Day }) => day;

const saidAfterwards = (closed: Closed) => dayOf(closed) > closed.day;

/** A kitchen that had been measuring was open until then, so closing early leaves the misses before it. */
function answersFor(closed: Closed, check: Check, readings: readonly StoredReading[]): boolean {
  return check.ends > wallClockMs(closed) || !readings.some(({ instant }) => instant < closed.instant);
}

/** Ids are random, so a count and a sum of their heads tell two sets apart, in any order. */
function fingerprintOf(ids: readonly string[], missed: number): string {
  const sum = ids.reduce((total, id) => (total + parseInt(id.slice(0, 8), 16)) % 2 ** 32, 0);
  return `${ids.length}.${sum.toString(36)}.${missed}`;
}

export function daysOf(facts: DayFacts, fromDay: Day, toDay: Day, now: Stamp): DayRecord[] {
  const withdrawn = new Set(facts.takenBack.map(({ about }) => about));
  const stands = ({ id }: { id: string }) => !withdrawn.has(id);
  const readings = [...new Map(facts.readings.map((one) => [one.id, one])).values()].sort(inOrderTaken);
  const periods = periodsOf(facts.versions);
  const checks = fillChecks(
    slotsBetween(periods, fromDay - MARGIN_DAYS, toDay + MARGIN_DAYS),
    periods,
    [...readings.filter(isKept), ...facts.notInUse.filter(stands)],
    now,
  );

  const dayOfCheck = new Map<string, Day>();
  for (const { day, items } of checks)
    for (const line of items) for (const { id } of line.readings) dayOfCheck.set(id, day);
  const dayOfReading = (reading: StoredReading) => dayOfCheck.get(reading.id) ?? dayOf(reading);

  const checksOn = byDay(checks, ownDay);
  const readingsOn = byDay(readings, dayOfReading);
  const failsOn = byDay(failsOf(readings), ({ first }) => dayOfReading(first));
  const closedOn = byDay(facts.closed.filter(stands).sort(byTime), ownDay);
  const signOffsOn = byDay([...facts.signOffs].sort(byTime), ownDay);
  const othersOn = byDay(facts.others, ownDay);

  return Array.from({ length: toDay - fromDay + 1 }, (_, place): DayRecord => {
    const day = fromDay + place;
    const [kept, fails, signOffs] = [readingsOn(day).filter(isKept), failsOn(day), signOffsOn(day)];
    // Another phone may have closed it without having heard of its readings.
    const closed = closedOn(day).filter((one) => kept.length === 0 || !saidAfterwards(one));
    const own = checksOn(day).map((check): Check => {
      const excused = check.state !== 'done' && closed.some((one) => answersFor(one, check, kept));
      return excused ? { ...check, state: 'closed' } : check;
    });

    const ids: string[] = [];
    for (const { id, amendments } of [...readingsOn(day), ...fails.flatMap(({ rechecks }) => rechecks)]) {
      ids.push(id);
      for (const amendment of amendments) ids.push(amendment.id);
    }
    for (const { items } of own)
      for (const { notInUse } of items) for (const { id } of notInUse) ids.push(id);
    for (const { id } of [...closed, ...othersOn(day)]) ids.push(id);
    const fingerprint = fingerprintOf(ids, missedIn(own).length);
    const changedSinceSignOff = signOffs.length > 0 && !signOffs.some(({ seen }) => seen === fingerprint);
    return { day, checks: own, readings: kept, fails, closed, signOffs, changedSinceSignOff, fingerprint };
  });
}

export const missedIn = (checks: readonly Check[]) => checks.filter(({ state }) => state === 'missed');

export const canClose = ({ day, readings, closed }: DayRecord, now: Stamp) =>
  closed.length === 0 && (day >= dayOf(now) || readings.length === 0);

/** "Closed (Late shift, 4 Jan 06:30)", or "Closed (said afterwards by Late shift, 5 Jan 09:10)" */
export const describeClosed = (closed: Closed) =>
  `Closed (${saidAfterwards(closed) ? 'said afterwards by ' : ''}${signature(closed)})`;
