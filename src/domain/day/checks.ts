import { byTime } from '../journal/entry';
import { memoize } from '../basics/memoize';
import { activeOnly, type FoodItem, type Profile } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { MINUTE_MS, wallClockMs, type Stamp } from '../basics/time';
import type { NotInUse } from './entries';
import { isAnswered, type ItemProgress, type Progress } from './progress';
import type { Period, Slot } from './schedule';
import type { KitchenClock } from './zones';

const GRACE_MS = 15 * MINUTE_MS;
const OVERDUE_AFTER_MS = 30 * MINUTE_MS;

/** `late` was finished by late readings, `notInUse` with no reading at all, and `closed` is excused by Closed. */
type CheckState = 'later' | 'due' | 'overdue' | 'done' | 'late' | 'notInUse' | 'missed' | 'closed';

/** One group at one of its times on one day. Its times are wall-clock milliseconds. */
export interface Check extends Slot, Progress {
  kind: 'check';
  /** The same on every phone. */
  id: string;
  /** Later than `closes` once it has been begun. */
  onTimeUntil: number;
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

/**
 * Adds answers that are newer than the check's own. `taken` holds those that already count, late, for an
 * earlier check.
 */
function fill(check: Check, answers: readonly Answer[], taken: Set<Answer>): Check {
  let { onTimeUntil, ends, finishedAt } = check;
  let lines: Map<string, ItemProgress> | undefined;
  for (let place = firstFrom(answers, check.opens); (answers[place]?.at ?? Infinity) < ends; place++) {
    const answer = answers[place]!;
    const { at, said } = answer;
    lines ??= new Map(check.items.map((line) => [line.item.id, line]));
    const line = lines.get(said.itemId);
    if (!line || taken.has(answer)) continue;
    const late = at >= onTimeUntil;
    if (at < check.closes) onTimeUntil = check.closes + GRACE_MS;
    else if (isAnswered(line) || (late && !('value' in said))) continue;
    else taken.add(answer);
    const added =
      'value' in said ? { readings: [...line.readings, said] } : { notInUse: [...line.notInUse, said] };
    lines.set(said.itemId, { ...line, ...added, late, removed: false });
    ends = Math.max(ends, onTimeUntil);
    if (late) finishedAt = at;
  }
  if (!lines) return check;
  const items = [...lines.values()];
  return { ...check, items, onTimeUntil, ends, ...(finishedAt && items.every(isAnswered) && { finishedAt }) };
}

function stateAt(now: number, { at, opens, closes, ends, items, finishedAt }: Check): CheckState {
  if (items.every(isAnswered)) {
    if (finishedAt !== undefined) return 'late';
    return items.some(({ readings }) => readings.length > 0) ? 'done' : 'notInUse';
  }
  if (now >= ends) return 'missed';
  if (now < opens) return 'later';
  return now < at + Math.min(OVERDUE_AFTER_MS, (closes - at) / 2) ? 'due' : 'overdue';
}

/**
 * Adds readings and Not in use entries that are newer than the checks' own, and brings the checks' states
 * up to now.
 */
export function advanceChecks(
  checks: readonly Check[],
  said: readonly (StoredReading | NotInUse)[],
  now: Stamp,
  inKitchen: KitchenClock,
): Check[] {
  if (checks.length === 0) return [];
  const answers = said
    .map((one) => ({ at: wallClockMs(inKitchen(one)), said: one }))
    .sort((a, b) => a.at - b.at || byTime(a.said, b.said));
  const wallNow = wallClockMs(inKitchen(now));
  const takenIn = memoize((_groupId: string) => new Set<Answer>());
  return checks.map((check) => {
    if (check.state === 'closed') return check;
    const filled = fill(check, answers, takenIn(check.group.id));
    return { ...filled, state: stateAt(wallNow, filled) };
  });
}

/** A group's checks all start from the same lines, so no line is ever changed in place. */
const blankLines = memoize((items: FoodItem[]) =>
  items.map((item): ItemProgress => ({ item, readings: [], notInUse: [], late: false, removed: false })),
);

export function blankCheck({ items, ...slot }: Slot & { items: FoodItem[] }): Check {
  const id = `${slot.group.id}@${slot.at}`;
  return { ...slot, kind: 'check', id, items: blankLines(items), onTimeUntil: slot.closes, state: 'later' };
}

const listedIn = memoize(({ items }: Profile) => new Set(activeOnly(items).map(({ id }) => id)));

/** Marks the unmeasured items that had left the checklist by now, or by the check's end. */
export function markRemoved(check: Check, periods: readonly Period[], now: number): Check {
  if (now <= check.at || isFinished(check)) return check;
  const listed = listedIn(periods.find(({ until }) => Math.min(now, check.ends - 1) < until)!.profile);
  const marked = (line: ItemProgress) =>
    isAnswered(line) || listed.has(line.item.id) ? line : { ...line, removed: true };
  return { ...check, items: check.items.map(marked) };
}

export const isFinished = ({ state }: Check) => state === 'done' || state === 'late' || state === 'notInUse';

/** Whether it can be worked on now, and is not finished. */
export const isWaiting = ({ state }: Check) => state === 'due' || state === 'overdue';

export const isOnTime = ({ opens, onTimeUntil }: Check, now: Stamp) =>
  opens <= wallClockMs(now) && wallClockMs(now) < onTimeUntil;

/** Whether the cook may be busy with it: it is on time, takes late readings, or has just had its last. */
export const isOpenAt = (check: Check, now: Stamp) =>
  isOnTime(check, now) || isWaiting(check) || wallClockMs(now) < (check.finishedAt ?? -Infinity) + GRACE_MS;
