// What a kitchen has in hand at one moment: the source of To do, the item box and a profile's card.
import type { Display } from '../display';
import type { FoodItem, Profile } from '../profile';
import type { StoredReading } from '../reading';
import { fullLabel } from '../shortLabel';
import { counted } from '../text';
import { DAY_MS, dayOf, wallClockMs, type Stamp } from '../time';
import { checkTitle, describeCheck, isWaiting, type Check } from './checks';
import { daysOf, type DayFacts } from './days';
import { describeAction, describeValueAt, failsOf, openAmong, type OpenFail } from './fails';
import { describeCount, isKept, itemsLeft, lacks, nextItem, readingsIn } from './progress';
import { nextRound, roundsAt, type Round } from './rounds';

export interface Agenda {
  profile: Profile;
  now: Stamp;
  /** Yesterday's, today's and tomorrow's, in order of time. */
  checks: Check[];
  rounds: Round[];
  /** Oldest first. */
  openFails: OpenFail[];
  /** By item id. */
  lastToday: Map<string, StoredReading>;
}

export type ToDo =
  | { kind: 'fail'; id: string; fail: OpenFail }
  | { kind: 'olderFails'; id: string; fails: OpenFail[] }
  | Check
  | Round;

/** The facts are of yesterday to tomorrow, and hold the readings of every fail that may be open. */
export function agendaOf(profile: Profile, facts: DayFacts, now: Stamp): Agenda {
  const today = dayOf(now);
  const days = daysOf(facts, today - 1, today + 1, now);
  const recent = days.flatMap(({ readings }) => readings);
  const ofToday = recent.filter((reading) => dayOf(reading) === today && isKept(reading));
  return {
    profile,
    now,
    checks: days.flatMap(({ checks }) => checks),
    rounds: roundsAt(profile, recent, now),
    openFails: openAmong(failsOf(facts.readings), profile.items, now),
    lastToday: new Map(ofToday.sort((a, b) => a.instant - b.instant).map((one) => [one.itemId, one])),
  };
}

/** The check or round that a reading of this item would count for now. A second reading begins a new round. */
export function progressFor({ checks, rounds, now }: Agenda, itemId: string): Check | Round | undefined {
  const time = wallClockMs(now);
  const has = ({ items }: Check | Round) => items.some(({ item }) => item.id === itemId);
  const open = checks.filter((check) => check.opens <= time && time < check.ends && has(check));
  const check = open.find((one) => lacks(one, itemId)) ?? open.find(({ closes }) => time < closes);
  const round = rounds.find(has);
  return check ?? (round && !lacks(round, itemId) ? nextRound(round) : round);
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

const isOlder = ({ latest }: OpenFail, now: Stamp) => now.instant - latest.instant > DAY_MS;

const waitingChecks = (checks: readonly Check[]) =>
  checks
    .filter((check) => isWaiting(check) && itemsLeft(check).length > 0)
    .sort((a, b) => Number(b.state === 'overdue') - Number(a.state === 'overdue') || a.closes - b.closes);

/** Most urgent first: open fails, overdue and due checks, and rounds that were left halfway. */
export function toDoOf({ openFails, checks, rounds, now }: Agenda): ToDo[] {
  const older = openFails.filter((fail) => isOlder(fail, now));
  return [
    ...openFails.flatMap((fail): ToDo[] => (isOlder(fail, now) ? [] : [{ kind: 'fail', id: fail.id, fail }])),
    ...(older.length > 0 ? [{ kind: 'olderFails' as const, id: 'olderFails', fails: older }] : []),
    ...waitingChecks(checks),
    ...rounds.filter((round) => round.lastItemId && itemsLeft(round).length > 0),
  ];
}

export function describeToDo(task: ToDo, now: Stamp, display: Display): { title: string; detail: string } {
  switch (task.kind) {
    case 'fail': {
      const { latest, canRecheck } = task.fail;
      return {
        title: `${canRecheck ? 'Recheck' : 'Note an action for'} ${fullLabel(latest)}`,
        detail: `${describeValueAt(latest, now, display)} · ${describeAction(task.fail)}`,
      };
    }
    case 'olderFails':
      return {
        title: counted(task.fails.length, 'older fail'),
        detail: `No action recorded · since ${display.date(task.fails[0]!.first)}`,
      };
    case 'check':
      return { title: checkTitle(task, display), detail: describeCheck(task) };
    case 'round':
      return { title: task.groupName ?? 'Round', detail: `${describeCount(task)} measured` };
  }
}

/** "1 open fail · Fridges overdue". `otherFails` are those that are no readings: cooling that failed. */
export function describeAgenda({ openFails, checks, now }: Agenda, otherFails = 0): string {
  const fails = openFails.length + otherFails;
  const named = (state: Check['state']) => {
    const found = waitingChecks(checks).filter((check) => check.state === state);
    return (
      found.length > 0 &&
      `${found.length > 1 ? counted(found.length, 'check') : found[0]!.group.name} ${state}`
    );
  };
  const missed = checks.filter(({ day, state }) => day === dayOf(now) && state === 'missed').length;
  return [
    fails > 0 && counted(fails, 'open fail'),
    named('overdue'),
    named('due'),
    missed > 0 && `${counted(missed, 'check')} missed`,
  ]
    .filter(Boolean)
    .join(' · ');
}
