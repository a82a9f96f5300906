import { byTime } from '../journal/entry';
import { activeOnly, type Group } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { MINUTE_MS, wallClockMs, type DateStyle, type Day, type Stamp } from '../basics/time';
import type { NotInUse } from './entries';
import {
  answeredCount,
  describeCount,
  isAnswered,
  tallyOf,
  type ItemProgress,
  type Progress,
} from './progress';
import type { Period, Slot } from './schedule';

const GRACE_MS = 15 * MINUTE_MS;
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

/** `closed` is a check that the kitchen's being closed answers for. */
type CheckState = 'later' | 'due' | 'overdue' | 'done' | 'missed' | 'closed';

/** One group at one of its times on one day. Its times are wall-clock milliseconds. */
export interface Check extends Progress {
  kind: 'check';
  /** The same on every phone. */
  id: string;
  /** As it was at the check's time. */
  group: Group;
  day: Day;
  at: number;
  opens: number;
  closes: number;
  /** Until when it takes the items that it lacks: later than `closes` once it has begun. */
  ends: number;
  state: CheckState;
}

interface Answer {
  at: number;
  said: StoredReading | NotInUse;
}

function firstFrom(answers: readonly Answer[], time: number): number {
  let [low, high] = [0, answers.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (answers[middle]!.at < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `taken` holds the answers that the group's earlier checks kept after they closed. */
function fill({ items, opens, closes }: Slot, answers: readonly Answer[], taken: Set<Answer>) {
  const lines = new Map<string, ItemProgress>();
  for (const item of items) lines.set(item.id, { item, readings: [], notInUse: [], removed: false });
  let ends = closes;
  for (let place = firstFrom(answers, opens); (answers[place]?.at ?? ends) < ends; place++) {
    const answer = answers[place]!;
    const line = lines.get(answer.said.itemId);
    if (!line || taken.has(answer)) continue;
    if (answer.at >= closes) {
      if (isAnswered(line)) continue;
      taken.add(answer);
    }
    if ('value' in answer.said) line.readings.push(answer.said);
    else line.notInUse.push(answer.said);
    ends = closes + GRACE_MS;
  }
  return { lines: [...lines.values()], ends };
}

function stateAt(now: number, { at, opens, closes }: Slot, ends: number): CheckState {
  if (now >= ends) return 'missed';
  if (now < opens) return 'later';
  return now < at + Math.min(OVERDUE_AFTER_MS, (closes - at) / 2) ? 'due' : 'overdue';
}

function markRemoved(unanswered: ItemProgress[], periods: readonly Period[], time: number) {
  const profile = periods.find(({ until }) => time < until)!.profile;
  const listed = new Set(activeOnly(profile.items).map(({ id }) => id));
  for (const line of unanswered) line.removed = !listed.has(line.item.id);
}

/** Gives each slot the readings and Not in use that count for it. */
export function fillChecks(
  slots: readonly Slot[],
  periods: readonly Period[],
  said: readonly (StoredReading | NotInUse)[],
  now: Stamp,
): Check[] {
  if (slots.length === 0) return [];
  const answers = said
    .map((one) => ({ at: wallClockMs(one), said: one }))
    .sort((a, b) => a.at - b.at || byTime(a.said, b.said));
  const wallNow = wallClockMs(now);
  const takenByGroup = new Map<string, Set<Answer>>();

  return slots.map((slot) => {
    const { group, day, at, opens, closes } = slot;
    if (!takenByGroup.has(group.id)) takenByGroup.set(group.id, new Set());
    const { lines, ends } = fill(slot, answers, takenByGroup.get(group.id)!);
    const unanswered = lines.filter((line) => !isAnswered(line));
    if (unanswered.length > 0 && wallNow > at) markRemoved(unanswered, periods, Math.min(wallNow, ends - 1));
    const state = unanswered.length === 0 ? 'done' : stateAt(wallNow, slot, ends);
    return {
      kind: 'check',
      id: `${group.id}@${at}`,
      group,
      day,
      at,
      opens,
      closes,
      ends,
      items: lines,
      state,
    };
  });
}

/** Whether a reading could count for it now, whatever its state. */
export const isOpenAt = ({ opens, ends }: Check, now: Stamp) =>
  opens <= wallClockMs(now) && wallClockMs(now) < ends;

/** Whether it can be worked on now, and is not finished. */
export const isWaiting = ({ state }: Check) => state === 'due' || state === 'overdue';

/** A wall-clock time, in the phone's style. */
export const describeWallTime = (time: number, style: DateStyle) =>
  style.time({ instant: time, offsetMin: 0 });

/** "Fridges, 12:00" */
export const checkTitle = ({ group, at }: Check, style: DateStyle) =>
  `${group.name}, ${describeWallTime(at, style)}`;

const STATE_WORDS = {
  later: 'Later',
  due: 'Due',
  overdue: 'Overdue',
  done: 'Done',
  missed: 'Missed',
  closed: 'Closed',
};

/** Who answered for it, in the checklist's order. */
export function namesIn({ items }: Progress): string[] {
  const names = items.flatMap(({ readings, notInUse }) => [
    ...readings.map(({ userName }) => userName),
    ...notInUse.flatMap(({ by }) => by ?? []),
  ]);
  return [...new Set(names)];
}

/** "Due · 4 of 10", "Done · 10 of 10 · 1 failed · Early shift", "Missed · 3 of 10 not measured" */
export function describeCheck(check: Check): string {
  const { state, items } = check;
  const answered = answeredCount(check);
  const removed = items.filter((line) => line.removed).length;
  const { failed, unused } = tallyOf(check);
  const count =
    state === 'missed'
      ? `${items.length - answered} of ${items.length} not measured`
      : (answered > 0 || isWaiting(check)) && describeCount(check);
  return [
    STATE_WORDS[state],
    count,
    !isWaiting(check) && failed > 0 && `${failed} failed`,
    !isWaiting(check) && unused > 0 && `${unused} not in use`,
    state === 'done' && namesIn(check).join(', '),
    removed > 0 && `${removed} removed from the checklist`,
  ]
    .filter(Boolean)
    .join(' · ');
}
