import { MINUTE_MS, type Stamp } from '../basics/time';
import { laterNotes } from '../journal/amendments';
import { ofKind } from '../journal/entry';
import type { FoodItem } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import { noRecheckEntry } from './entries';
import { inOrderTaken, isKept } from './progress';

const RECHECK_WITHIN_MS = 4 * 60 * MINUTE_MS;

export interface CorrectiveAction extends Stamp {
  text: string;
  by?: string;
}

/** A failed reading with all that followed from it. Deleted readings are no part of it. */
export interface Fail {
  /** What a recheck of it is `about`. */
  id: string;
  first: StoredReading;
  /** Oldest first. */
  rechecks: StoredReading[];
  /** The last recheck, or the first reading. A further note, or a dismissed recheck, is about this reading. */
  latest: StoredReading;
  /** Oldest first. */
  actions: CorrectiveAction[];
  /** An action that a failed recheck has followed did not work, so that fail is `noAction` again. */
  end: 'passed' | 'acted' | 'noAction';
}

/** A reading with the fail that it began or rechecked. */
export interface ListedReading extends StoredReading {
  fail?: Fail;
}

/** The id of the fail that a failed reading or a recheck belongs to. */
export const failIdOf = ({ id, about }: Pick<StoredReading, 'id' | 'about'>) => about ?? id;

/** The fail that a reading is part of. A pass from before the first fail that is still kept is part of none. */
export function failOf(reading: StoredReading, fails: ReadonlyMap<string, Fail>): Fail | undefined {
  const fail = fails.get(failIdOf(reading));
  return fail && [fail.first, ...fail.rechecks].some(({ id }) => id === reading.id) ? fail : undefined;
}

export const isOfAFail = ({ result, about }: StoredReading) => result === 'F' || about !== undefined;

function actionsOn({ note, userName, instant, offsetMin, amendments }: StoredReading): CorrectiveAction[] {
  const own = note ? [{ text: note, by: userName, instant, offsetMin }] : [];
  return [...own, ...laterNotes(amendments)];
}

function endOf(latest: StoredReading, actions: readonly CorrectiveAction[]): Fail['end'] {
  if (latest.result === 'P') return 'passed';
  const acted = actionsOn(latest).length > 0 || actions.some(({ instant }) => instant > latest.instant);
  return acted ? 'acted' : 'noAction';
}

/** The fails among the readings, oldest first. It needs every reading of each: the first and its rechecks. */
export function failsOf(readings: readonly StoredReading[]): Fail[] {
  const chains = new Map<string, Map<string, StoredReading>>();
  for (const reading of readings) {
    if (!isOfAFail(reading) || !isKept(reading)) continue;
    const id = failIdOf(reading);
    chains.set(id, (chains.get(id) ?? new Map<string, StoredReading>()).set(reading.id, reading));
  }
  const fails = [...chains].flatMap(([id, members]): Fail[] => {
    // A recheck follows its fail even if the clock was put back between them.
    const ordered = [...members.values()].sort(
      (a, b) => Number(b.id === id) - Number(a.id === id) || inOrderTaken(a, b),
    );
    const start = ordered.findIndex(({ result }) => result === 'F');
    if (start < 0) return [];
    const chain = ordered.slice(start);
    const latest = chain.at(-1)!;
    const actions = chain.flatMap(actionsOn).sort((a, b) => a.instant - b.instant);
    return [{ id, first: chain[0]!, rechecks: chain.slice(1), latest, actions, end: endOf(latest, actions) }];
  });
  return fails.sort((a, b) => inOrderTaken(a.first, b.first));
}

/** 1.0.0 had no way to close a fail, so its fails would stay open for ever. */
const canBeOpen = ({ latest }: Fail) => latest.phoneId !== undefined;

/** Whether the fail is open. */
export const needsAction = (fail: Fail) => fail.end === 'noAction' && canBeOpen(fail);

/** Whether a recheck is on offer. `readings` are those that may have followed the fail. */
export function offersRecheck(
  fail: Fail,
  items: readonly FoodItem[],
  readings: readonly StoredReading[],
  now: Stamp,
): boolean {
  const { latest } = fail;
  if (fail.end === 'passed' || !canBeOpen(fail)) return false;
  // A fail that is dated next year must not be on offer until then.
  if (Math.abs(now.instant - latest.instant) >= RECHECK_WITHIN_MS) return false;
  if (ofKind(noRecheckEntry, latest.amendments).length > 0) return false;
  const item = items.find(({ id }) => id === latest.itemId);
  if (!item?.active || item.cooling) return false;
  if (item.label !== latest.label || item.low !== latest.low || item.high !== latest.high) return false;
  const passedSince = (reading: StoredReading) =>
    reading.itemId === item.id && reading.result === 'P' && inOrderTaken(latest, reading) < 0;
  // The next delivery says nothing of the one that failed.
  return !!item.ask || !readings.some(passedSince);
}
