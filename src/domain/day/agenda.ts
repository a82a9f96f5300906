// What a kitchen has in hand at one moment: the source of To do, the item box and a profile's card.
import type { AccuracyTest } from '../accuracy/accuracyTest';
import { isOpenFail, isRunning, type Batch } from '../cooling/batch';
import { DAY_MS, dayOf, wallClockMs, type DateStyle, type Display, type Stamp } from '../basics/time';
import type { FoodItem, Profile } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { counted, fullLabel } from '../basics/text';
import { checkTitle, describeCheck, describeWallTime, isOpenAt, isWaiting, type Check } from './checks';
import { daysOf, missedIn, type DayFacts } from './days';
import { describeOpenFail, failsOf, openAmong, type OpenFail } from './fails';
import { describeCount, inOrderTaken, itemsLeft, lacks, nextItem, readingsIn } from './progress';
import { nextRound, roundsAt, type Round } from './rounds';

interface OtherWork {
  /** Those that are running, the nearest deadline first, and then the open fails of the last 24 hours. */
  batches: Batch[];
  /** Each thermometer's last check. */
  accuracy: AccuracyTest[];
}

export interface Agenda extends OtherWork {
  profile: Profile;
  now: Stamp;
  /** Today's and tomorrow's, and any of yesterday's that ran past midnight. In order of time. */
  checks: Check[];
  /** Yesterday's misses of the last 12 hours, unless someone has signed for them. */
  missedLastNight: number;
  rounds: Round[];
  /** Those of the last 24 hours, oldest first. */
  openFails: OpenFail[];
  /** How many more are open, batches included. Counting stops one past `MOST_OLDER_FAILS`. */
  olderFails: number;
  /** By item id. */
  lastToday: Map<string, StoredReading>;
}

export type ToDo =
  | { kind: 'fail'; id: string; fail: OpenFail }
  | { kind: 'olderFails'; id: string; count: number }
  | Check
  | Round;

export const MOST_OLDER_FAILS = 99;

/** An open fail whose latest reading is before this is only counted. */
export const olderBefore = (now: Stamp) => now.instant - DAY_MS;

/** The facts are of yesterday to tomorrow, and hold the readings of every recent fail that may be open. */
export function agendaOf(
  profile: Profile,
  facts: DayFacts,
  olderFails: number,
  now: Stamp,
  other: OtherWork = { batches: [], accuracy: [] },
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
    rounds: roundsAt(profile, recent, now),
    openFails: openAmong(fails, profile.items, now),
    olderFails,
    lastToday: new Map(ofToday.sort(inOrderTaken).map((one) => [one.itemId, one])),
  };
}

const owes = ({ items }: Check | Round, itemId: string) => items.some(({ item }) => item.id === itemId);

/** The check or round that a reading of this item would count for now. A second reading begins a new round. */
export function progressFor({ checks, rounds, now }: Agenda, itemId: string): Check | Round | undefined {
  const open = checks.filter((check) => isOpenAt(check, now) && owes(check, itemId));
  const check =
    open.find((one) => lacks(one, itemId)) ?? open.find(({ closes }) => wallClockMs(now) < closes);
  const round = rounds.find((one) => owes(one, itemId));
  return check ?? (round && !lacks(round, itemId) ? nextRound(round) : round);
}

/** For a timed item between its checks, so that nobody walks the fridges believing that it counts for one. */
export function describeWait(agenda: Agenda, itemId: string, style: DateStyle): string | undefined {
  const next = agenda.checks.find((check) => check.state === 'later' && owes(check, itemId));
  if (!next || progressFor(agenda, itemId)) return undefined;
  const tomorrow = next.opens >= (dayOf(agenda.now) + 1) * DAY_MS ? ' tomorrow' : '';
  return `Between checks. The next opens${tomorrow} at ${describeWallTime(next.opens, style)}.`;
}

/** The check or round that a stored reading counts for. */
export const progressOf = ({ checks, rounds }: Agenda, readingId: string): Check | Round | undefined =>
  [...checks, ...rounds].find((progress) => readingsIn(progress).some(({ id }) => id === readingId));

/** Where to take it up: after the item that was measured last, or else at the first that is left. */
export function resumeAt(progress: Check | Round): FoodItem | undefined {
  const last = progress.kind === 'round' ? progress.lastItemId : undefined;
  return (last && nextItem(progress, last)) || itemsLeft(progress)[0];
}

/** The rechecks that choosing this item offers before a new reading, the newest first. */
export const rechecksFor = ({ openFails }: Agenda, itemId: string) =>
  openFails.filter(({ canRecheck, latest }) => canRecheck && latest.itemId === itemId).reverse();

const waitingChecks = (checks: readonly Check[]) =>
  checks
    .filter((check) => isWaiting(check) && itemsLeft(check).length > 0)
    .sort((a, b) => Number(b.state === 'overdue') - Number(a.state === 'overdue') || a.closes - b.closes);

/** Most urgent first: open fails, overdue and due checks, and rounds that were left halfway. */
export function toDoOf({ openFails, olderFails, checks, rounds }: Agenda): ToDo[] {
  return [
    ...openFails.map((fail) => ({ kind: 'fail' as const, id: fail.id, fail })),
    ...(olderFails > 0 ? [{ kind: 'olderFails' as const, id: 'olderFails', count: olderFails }] : []),
    ...waitingChecks(checks),
    ...rounds.filter((round) => round.lastItemId && itemsLeft(round).length > 0),
  ];
}

const countedUpTo = (count: number, noun: string) =>
  count > MOST_OLDER_FAILS ? `Over ${counted(MOST_OLDER_FAILS, noun)}` : counted(count, noun);

export function describeToDo(task: ToDo, now: Stamp, display: Display): { title: string; detail: string } {
  switch (task.kind) {
    case 'fail': {
      const { latest, canRecheck } = task.fail;
      return {
        title: `${canRecheck ? 'Recheck' : 'Note an action for'} ${fullLabel(latest)}`,
        detail: describeOpenFail(task.fail, now, display),
      };
    }
    case 'olderFails':
      return { title: countedUpTo(task.count, 'older fail'), detail: 'No action recorded' };
    case 'check':
      return { title: checkTitle(task, display), detail: describeCheck(task) };
    case 'round':
      return { title: task.groupName ?? 'Round', detail: `${describeCount(task)} measured` };
  }
}

export const openFailCount = ({ openFails, olderFails, batches }: Agenda) =>
  openFails.length + olderFails + batches.filter(isOpenFail).length;

/** "1 open fail · Fridges overdue" */
export function describeAgenda(agenda: Agenda): string {
  const { batches, checks, missedLastNight, now } = agenda;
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
    cooling > 0 && `${cooling} cooling`,
    named('overdue'),
    named('due'),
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
