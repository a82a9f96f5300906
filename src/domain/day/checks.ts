import { byTime } from '../journal/entry';
import { activeOnly, type Group } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { MINUTE_MS, wallClockMs, type Day, type Stamp } from '../basics/time';
import type { NotInUse } from './entries';
import { isAnswered, type ItemProgress, type Progress } from './progress';
import type { Period, Slot } from './schedule';
import type { KitchenClock } from './zones';

const GRACE_MS = 15 * MINUTE_MS;
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

/** `late` was finished by late readings, `notInUse` with no reading at all, and `closed` is excused by Closed. */
type CheckState = 'later' | 'due' | 'overdue' | 'done' | 'late' | 'notInUse' | 'missed' | 'closed';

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
  /** From here on it takes only the items that it lacks. */
  closes: number;
  /** Later than `closes` once it has been begun. */
  onTimeUntil: number;
  /** Until when it takes late readings. */
  ends: number;
  /** When a late check got its last reading. */
  finishedAt?: number;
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
function fill({ items, opens, closes, lateUntil }: Slot, answers: readonly Answer[], taken: Set<Answer>) {
  const lines = new Map<string, ItemProgress>();
  for (const item of items)
    lines.set(item.id, { item, readings: [], notInUse: [], late: false, removed: false });
  let onTimeUntil = closes;
  let lastLate: number | undefined;
  const ends = () => Math.max(onTimeUntil, lateUntil);
  for (let place = firstFrom(answers, opens); (answers[place]?.at ?? Infinity) < ends(); place++) {
    const answer = answers[place]!;
    const { at, said } = answer;
    const line = lines.get(said.itemId);
    if (!line || taken.has(answer)) continue;
    const late = at >= onTimeUntil;
    if (at < closes) onTimeUntil = closes + GRACE_MS;
    else if (isAnswered(line) || (late && !('value' in said))) continue;
    else taken.add(answer);
    if ('value' in said) line.readings.push(said);
    else line.notInUse.push(said);
    line.late = late;
    if (late) lastLate = at;
  }
  return { items: [...lines.values()], onTimeUntil, ends: ends(), lastLate };
}

function stateAt(now: number, { at, opens, closes }: Slot, filled: ReturnType<typeof fill>): CheckState {
  const { items, ends, lastLate } = filled;
  if (items.every(isAnswered)) {
    if (lastLate !== undefined) return 'late';
    return items.some(({ readings }) => readings.length > 0) ? 'done' : 'notInUse';
  }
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
  inKitchen: KitchenClock,
): Check[] {
  if (slots.length === 0) return [];
  const answers = said
    .map((one) => ({ at: wallClockMs(inKitchen(one)), said: one }))
    .sort((a, b) => a.at - b.at || byTime(a.said, b.said));
  const wallNow = wallClockMs(inKitchen(now));
  const takenByGroup = new Map<string, Set<Answer>>();

  return slots.map((slot) => {
    const { group, day, at, opens, closes } = slot;
    if (!takenByGroup.has(group.id)) takenByGroup.set(group.id, new Set());
    const filled = fill(slot, answers, takenByGroup.get(group.id)!);
    const { items, onTimeUntil, ends, lastLate } = filled;
    const unanswered = items.filter((line) => !isAnswered(line));
    if (unanswered.length > 0 && wallNow > at) markRemoved(unanswered, periods, Math.min(wallNow, ends - 1));
    const state = stateAt(wallNow, slot, filled);
    return {
      kind: 'check',
      id: `${group.id}@${at}`,
      group,
      day,
      at,
      opens,
      closes,
      onTimeUntil,
      ends,
      items,
      state,
      ...(state === 'late' && { finishedAt: lastLate }),
    };
  });
}

export const isFinished = ({ state }: Check) => state === 'done' || state === 'late' || state === 'notInUse';

/** Whether it can be worked on now, and is not finished. */
export const isWaiting = ({ state }: Check) => state === 'due' || state === 'overdue';

export const isOnTime = ({ opens, onTimeUntil }: Check, now: Stamp) =>
  opens <= wallClockMs(now) && wallClockMs(now) < onTimeUntil;

/** Whether the cook may be busy with it: it is on time, takes late readings, or has just had its last. */
export const isOpenAt = (check: Check, now: Stamp) =>
  isOnTime(check, now) || isWaiting(check) || wallClockMs(now) < (check.finishedAt ?? -Infinity) + GRACE_MS;
