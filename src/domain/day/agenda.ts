// A kitchen at one moment: the source of To do, the item box and a profile's card.
import { isDue, type LastTest } from '../accuracy/accuracyTest';
import { describeStanding } from '../accuracy/words';
import { isOpenFail, isRunning, type Batch } from '../cooling/batch';
import { DAY_MS, dayOf, wallClockMs, type DateStyle, type Display, type Stamp } from '../basics/time';
import type { Profile } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { counted, fullLabel } from '../basics/text';
import { checkTitle, describeCheck, describeWallTime, isOpenAt, isWaiting, type Check } from './checks';
import { daysOf, missedIn, type DayFacts } from './days';
import { describeFail, failsOf, needsAction, offersRecheck, type Fail } from './fails';
import { inOrderTaken, itemsLeft, lacks } from './progress';

interface OtherWork {
  /** Those that are running, the nearest deadline first, and then the open fails of the last 24 hours. */
  batches: Batch[];
  /** Each thermometer's last accuracy test. */
  accuracy: LastTest[];
  /** For each item with check times, its latest reading if that failed and no Not in use followed. */
  failing: StoredReading[];
}

export interface Agenda extends OtherWork {
  profile: Profile;
  now: Stamp;
  /** Today's and tomorrow's, and any of yesterday's that ran past midnight. In order of time. */
  checks: Check[];
  /** Yesterday's misses of the last 12 hours, unless someone has signed for them. */
  missedLastNight: number;
  /** Those of the last 24 hours, oldest first. */
  openFails: Fail[];
  /** The fails with a recheck on offer, newest first. */
  rechecks: Fail[];
  /** How many more are open, batches included. Counting stops one past `MOST_OLDER_FAILS`. */
  olderFails: number;
  /** By item id. */
  lastToday: Map<string, StoredReading>;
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
export function agendaOf(
  profile: Profile,
  facts: DayFacts,
  olderFails: number,
  now: Stamp,
  other: OtherWork = { batches: [], accuracy: [], failing: [] },
): Agenda {
  const today = dayOf(now);
  const days = daysOf(facts, today - 1, today + 1, now);
  const { checks: ofYesterday, signOffs, changedSinceSignOff } = days[0]!;
  const unsigned = signOffs.length === 0 || changedSinceSignOff ? missedIn(ofYesterday) : [];
  const recent = days.flatMap(({ readings }) => readings);
  const ofToday = recent.filter((reading) => dayOf(reading) === today);
  const fails = failsOf(facts.readings).filter(({ latest }) => latest.instant >= olderBefore(now));
  return {
    ...other,
    profile,
    now,
    checks: days.flatMap(({ checks }) => checks).filter(({ ends }) => ends > today * DAY_MS),
    missedLastNight: unsigned.filter(({ ends }) => ends > wallClockMs(now) - DAY_MS / 2).length,
    openFails: fails.filter(needsAction),
    rechecks: fails.filter((fail) => offersRecheck(fail, profile.items, recent, now)).reverse(),
    olderFails,
    lastToday: new Map(ofToday.sort(inOrderTaken).map((one) => [one.itemId, one])),
  };
}

const owes = ({ items }: Check, itemId: string) => items.some(({ item }) => item.id === itemId);

/** The check that a reading of this item would count for now. */
export function checkFor({ checks, now }: Agenda, itemId: string): Check | undefined {
  const open = checks.filter((check) => isOpenAt(check, now) && owes(check, itemId));
  return open.find((one) => lacks(one, itemId)) ?? open.find(({ closes }) => wallClockMs(now) < closes);
}

/** For a timed item between its checks, so that nobody walks the fridges believing that it counts for one. */
export function describeWait(agenda: Agenda, itemId: string, style: DateStyle): string | undefined {
  const next = agenda.checks.find((check) => check.state === 'later' && owes(check, itemId));
  if (!next || checkFor(agenda, itemId)) return undefined;
  const tomorrow = next.opens >= (dayOf(agenda.now) + 1) * DAY_MS ? ' tomorrow' : '';
  return `Between checks. The next opens${tomorrow} at ${describeWallTime(next.opens, style)}.`;
}

const waitingChecks = (checks: readonly Check[]) =>
  checks
    .filter((check) => isWaiting(check) && itemsLeft(check).length > 0)
    .sort((a, b) => Number(b.state === 'overdue') - Number(a.state === 'overdue') || a.ends - b.ends);

/** The paired probe's last accuracy test, if another is due. */
const dueTestOf = ({ accuracy, now }: Agenda, probeId?: string) =>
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

const countedUpTo = (count: number, noun: string) =>
  count > MOST_OLDER_FAILS ? `Over ${counted(MOST_OLDER_FAILS, noun)}` : counted(count, noun);

export function describeTask(task: Exclude<Task, { kind: 'batch' }>, now: Stamp, display: Display) {
  switch (task.kind) {
    case 'fail':
      return {
        title: `${fullLabel(task.fail.latest)} failed`,
        detail: describeFail(task.fail, now, display),
      };
    case 'olderFails':
      return { title: countedUpTo(task.count, 'older fail'), detail: 'No action recorded' };
    case 'check':
      return { title: checkTitle(task, display), detail: describeCheck(task, display) };
    case 'accuracy':
      return { title: 'Probe accuracy', detail: describeStanding(task.last, dayOf(now), display) };
    case 'recheck':
      return {
        title: `Recheck ${fullLabel(task.fail.first)}`,
        detail: describeFail(task.fail, now, display),
      };
  }
}

export const openFailCount = ({ openFails, olderFails, batches }: Agenda) =>
  openFails.length + olderFails + batches.filter(isOpenFail).length;

/** "1 open fail · Fridges overdue" */
export function describeAgenda(agenda: Agenda, probeId?: string): string {
  const { batches, failing, checks, missedLastNight, now } = agenda;
  const dueTest = dueTestOf(agenda, probeId);
  const fails = openFailCount(agenda);
  const cooling = batches.filter(isRunning).length;
  const named = (state: Check['state']) => {
    const found = waitingChecks(checks).filter((check) => check.state === state);
    return (
      found.length > 0 &&
      `${found.length > 1 ? counted(found.length, 'check') : found[0]!.group.name} ${state}`
    );
  };
  const missed = checks.filter(({ day, state }) => day === dayOf(now) && state === 'missed').length;
  return [
    fails > 0 && countedUpTo(fails, 'open fail'),
    failing.length > 0 &&
      `${failing.length > 1 ? counted(failing.length, 'item') : failing[0]!.label} failing`,
    cooling > 0 && `${cooling} cooling`,
    named('overdue'),
    named('due'),
    dueTest && (dueTest.failedIn ? 'Probe check failed' : 'Probe check due'),
    missed > 0 && `${counted(missed, 'check')} missed`,
    missedLastNight > 0 &&
      `${missed > 0 ? missedLastNight : counted(missedLastNight, 'check')} missed last night`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What to say when nothing is waiting. */
export function describeLull({ checks, now }: Agenda, display: Display): string {
  const ofToday = checks.filter(({ day }) => day === dayOf(now));
  if (ofToday.some(({ state }) => state === 'closed')) return 'Closed today';
  const next = ofToday.find(({ state }) => state === 'later');
  return next ? `Next: ${checkTitle(next, display)}` : 'Nothing due';
}
