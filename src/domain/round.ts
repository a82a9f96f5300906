import type { FoodItem } from './profile';
import type { Reading } from './reading';

/** Where a cook is in one pass down the checklist. */
export interface Round {
  itemId: string | null;
  /** Set during a recheck: the place to go back to, which is null when the list had ended. */
  resume: { itemId: string | null } | null;
  /** Items whose last reading in this round failed, the latest last. */
  toRecheck: string[];
  /** The item of each reading in this round. */
  measured: string[];
  passed: number;
  failed: number;
  finished: boolean;
}

export const NEW_ROUND: Round = {
  itemId: null,
  resume: null,
  toRecheck: [],
  measured: [],
  passed: 0,
  failed: 0,
  finished: false,
};

/** After the end or a break, coming back to a measured item starts a new round. Any other item joins this one. */
export function pickItem(round: Round, itemId: string, afterBreak = false): Round {
  const lapped = (round.finished || afterBreak) && round.measured.includes(itemId);
  return { ...(lapped ? NEW_ROUND : round), itemId, resume: null, finished: false };
}

export const startRecheck = (round: Round, itemId: string): Round => ({
  ...round,
  itemId,
  resume: round.resume ?? { itemId: round.itemId },
});

/** Moves on after a stored reading. The list never wraps: a second lap is the cook's choice. */
export function advance(round: Round, items: readonly FoodItem[], { itemId, result }: Reading): Round {
  const place = items.findIndex(({ id }) => id === itemId);
  const following = place < 0 ? null : (items[place + 1]?.id ?? null);
  const others = round.toRecheck.filter((id) => id !== itemId);
  return {
    itemId: round.resume ? round.resume.itemId : following,
    resume: null,
    toRecheck: result === 'F' ? [...others, itemId] : others,
    measured: [...round.measured, itemId],
    passed: round.passed + Number(result === 'P'),
    failed: round.failed + Number(result === 'F'),
    finished: round.resume ? round.finished : following === null,
  };
}

/** A round may start anywhere in the list, so only the items after that place count as skipped. */
export function describeTally({ passed, failed, measured }: Round, items: readonly FoodItem[]): string {
  const done = items.map(({ id }) => measured.includes(id));
  const skipped = done.slice(done.indexOf(true)).filter((one) => !one).length;
  return `${passed} passed, ${failed} failed${skipped > 0 ? `, ${skipped} skipped` : ''}`;
}
