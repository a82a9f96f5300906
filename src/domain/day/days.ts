// A day as Today and the week sheet show it.
import type { AccuracyTest } from '../accuracy/accuracyTest';
import { isFail, isOpenFail, type Batch } from '../cooling/batch';
import { byTime, ofKind } from '../journal/entry';
import type { Profile, ProfileVersion } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { dayOf, wallClockMs, type Day, type Stamp } from '../basics/time';
import { advanceChecks, blankCheck, isFinished, markRemoved, type Check } from './checks';
import {
  noRecheckEntry,
  type Closed,
  type KitchenZone,
  type NotInUse,
  type SignOff,
  type TakenBack,
} from './entries';
import { failsOf, needsAction, type Fail } from './fails';
import { inOrderTaken, isKept, readingsIn } from './progress';
import { periodsOf, slotsBetween } from './schedule';
import { kitchenClock } from './zones';

/** A check can open the day before its own and close the day after, so a day needs its neighbours' facts. */
export const MARGIN_DAYS = 1;

/** What is stored about some days and their margins, in any order. */
export interface DayFacts {
  versions: readonly ProfileVersion[];
  zones: readonly KitchenZone[];
  /** Deleted ones too, and every reading of each fail among them, whatever its date. */
  readings: readonly StoredReading[];
  notInUse: readonly NotInUse[];
  closed: readonly Closed[];
  takenBack: readonly TakenBack[];
  signOffs: readonly SignOff[];
  batches: readonly Batch[];
  accuracyTests: readonly AccuracyTest[];
}

export interface DayRecord {
  day: Day;
  isToday: boolean;
  /** In order of time. */
  checks: Check[];
  /** Those of its date, whichever day's check they count for. Oldest first, none deleted. */
  readings: StoredReading[];
  deleted: StoredReading[];
  /** Those started on it, oldest first. */
  batches: Batch[];
  accuracyTests: AccuracyTest[];
  /** Whether anything was measured, other than for a check of the day before. Deleted readings count. */
  worked: boolean;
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

export const saidAfterwards = (closed: Closed) => dayOf(closed) > closed.day;

/** Ids are random, so a count and a sum of their heads tell two sets apart, in any order. */
function digestOf(entries: readonly { id: string }[]): string {
  const sum = entries.reduce((total, { id }) => (total + parseInt(id.slice(0, 8), 16)) % 2 ** 32, 0);
  return `${entries.length}.${sum.toString(36)}`;
}

/** Stored sign-offs hold a digest of these entries. Adding or dropping a kind would show old days as changed. */
function signatureState(
  readings: readonly StoredReading[],
  others: readonly { id: string }[],
  { checks, batches, signOffs }: Pick<DayRecord, 'checks' | 'batches' | 'signOffs'>,
) {
  const amendments = readings.flatMap((reading) => reading.amendments);
  // A dismissed recheck shows nowhere on the record.
  const dismissals = ofKind(noRecheckEntry, amendments);
  const shown = amendments.filter(({ kind }) => kind !== 'noRecheck');
  const ofBatches = batches.flatMap((batch) => [batch.start, ...batch.entries]);
  const stored = [...readings, ...shown, ...ofBatches, ...others];
  // Time alone fails a batch or misses a check. Overdue counts as missed, so the miss that follows is no change.
  const withFails = [...stored, ...batches.filter(isFail)];
  const lacking = checks.filter(({ state }) => state === 'missed' || state === 'overdue').length;
  const fingerprint = `${digestOf(withFails)}/${lacking}`;
  // 1.1.0 counted dismissals, and ended with a dot and its count of misses, by rules that have changed since.
  function matchesAsReleased({ seen, instant }: SignOff) {
    const dismissed = dismissals.filter((one) => one.instant <= instant);
    return [withFails, stored].some((some) => seen.startsWith(`${digestOf([...some, ...dismissed])}.`));
  }
  const stands = signOffs.some((one) => one.seen === fingerprint || matchesAsReleased(one));
  return { fingerprint, changedSinceSignOff: signOffs.length > 0 && !stands };
}

export function daysOf(facts: DayFacts, fromDay: Day, toDay: Day, phoneNow: Stamp): DayRecord[] {
  const withdrawn = new Set(facts.takenBack.map(({ about }) => about));
  const stands = ({ id }: { id: string }) => !withdrawn.has(id);
  const readings = [...new Map(facts.readings.map((one) => [one.id, one])).values()].sort(inOrderTaken);
  const inKitchen = kitchenClock(facts.zones);
  const now = inKitchen(phoneNow);
  const periods = periodsOf(
    facts.versions.map((version) => inKitchen({ ...version, instant: version.since })),
  );
  const slots = slotsBetween(periods, fromDay - MARGIN_DAYS, toDay + MARGIN_DAYS);
  const answers = [...readings.filter(isKept), ...facts.notInUse.filter(stands)];
  const filled = advanceChecks(slots.map(blankCheck), answers, now, inKitchen);
  const checks = filled.map((check) => markRemoved(check, periods, wallClockMs(now)));

  const dayOfCheck = new Map(checks.flatMap((check) => readingsIn(check).map(({ id }) => [id, check.day])));
  const workDayOf = (reading: StoredReading) => dayOfCheck.get(reading.id) ?? dayOf(reading);
  const fails = failsOf(readings);

  const checksOn = byDay(checks, ownDay);
  const readingsOn = byDay(readings, dayOf);
  const workOn = byDay(readings, workDayOf);
  const closedOn = byDay(facts.closed.filter(stands).map(inKitchen).sort(byTime), ownDay);
  const signOffsOn = byDay([...facts.signOffs].sort(byTime), ownDay);
  const batchesOn = byDay(facts.batches, ({ start }) => dayOf(start));
  const testsOn = byDay(facts.accuracyTests, dayOf);

  return Array.from({ length: toDay - fromDay + 1 }, (_, place): DayRecord => {
    const day = fromDay + place;
    const [dated, work, batches] = [readingsOn(day), workOn(day), batchesOn(day)];
    const worked = work.length + batches.length > 0 || dated.some((one) => workDayOf(one) > day);
    // Another phone may have closed it without having heard of its readings.
    const closedUnless = (open: boolean) => closedOn(day).filter((one) => !open || !saidAfterwards(one));
    const closed = closedUnless(worked);
    const excused = (check: Check) =>
      !isFinished(check) && closed.some((one) => !worked || check.at > wallClockMs(one));
    const record = {
      day,
      isToday: day === dayOf(now),
      checks: checksOn(day).map((check): Check => (excused(check) ? { ...check, state: 'closed' } : check)),
      readings: dated.filter(isKept),
      deleted: dated.filter((one) => !isKept(one)),
      fails: fails.filter(({ first }) => dayOf(first) === day),
      signOffs: signOffsOn(day),
      accuracyTests: testsOn(day),
      batches,
      worked,
      closed,
    };

    const rechecks = fails.flatMap((fail) => (workDayOf(fail.first) === day ? fail.rechecks : []));
    const measured = [...work, ...rechecks];
    const others = [
      ...record.checks.flatMap(({ items }) => items.flatMap(({ notInUse }) => notInUse)),
      ...closedUnless(work.some(isKept)),
      ...testsOn(day).flatMap(({ points }) => points),
    ];
    return { ...record, ...signatureState(measured, others, record) };
  });
}

export const missedIn = (checks: readonly Check[]) => checks.filter(({ state }) => state === 'missed');

export const lateIn = (checks: readonly Check[]) => checks.filter(({ state }) => state === 'late');

export const canClose = ({ day, worked, closed }: DayRecord, now: Stamp) =>
  closed.length === 0 && (day >= dayOf(now) || !worked);

/** A day before the profile was made has nothing to sign for. */
export const canSignOff = ({ day, worked, checks }: DayRecord, { createdAt }: Profile, now: Stamp) =>
  day <= dayOf(now) && (worked || checks.length > 0 || day >= dayOf({ ...now, instant: createdAt }));

/** A day in a few figures. */
export function glanceAt({ readings, deleted, fails, batches, checks }: DayRecord) {
  const failedReadings = readings.filter(({ result }) => result === 'F').length;
  const failedBatches = batches.filter(isFail).length;
  return {
    failedReadings,
    failedBatches,
    failed: failedReadings + failedBatches,
    open: fails.filter(needsAction).length + batches.filter(isOpenFail).length,
    deletedFails: deleted.filter(({ result }) => result === 'F'),
    /** The checks that were needed. */
    owed: checks.filter(({ state }) => state !== 'closed' && state !== 'notInUse').length,
    done: checks.filter(({ state }) => state === 'done').length,
    late: lateIn(checks).length,
    missed: missedIn(checks).length,
  };
}

/** A day on which every check was missed is one too. */
export const isWorkingDay = ({ worked, checks }: DayRecord) => worked || missedIn(checks).length > 0;
