import type { FoodItem } from './profile';
import type { Reading } from './reading';

/** Where a cook is in one pass down the checklist. */
export interface Round {
  itemId: string | null;
  /** Set during a recheck: the place to go back to, which is null when the list had ended. */
  resume: { itemId: string | null } | null;
  /** Items whose last reading in this round failed, the latest last. */
  toRecheck: string[];
  passed: number;
  failed: number;
  finished: boolean;
}

export const NEW_ROUND: Round = {
  itemId: null,
  resume: null,
  toRecheck: [],
  passed: 0,
  failed: 0,
  finished: false,
};

export const pickItem = (round: Round, itemId: string): Round => ({
  ...(round.finished ? NEW_ROUND : round),
  itemId,
  resume: null,
});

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
    passed: round.passed + Number(result === 'P'),
    failed: round.failed + Number(result === 'F'),
    finished: round.resume ? round.finished : following === null,
  };
}

export const describeTally = ({ passed, failed }: Round) => `${passed} passed, ${failed} failed`;
