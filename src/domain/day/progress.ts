// How far a check has got.
import { deletionIn } from '../journal/amendments';
import { byTime } from '../journal/entry';
import type { FoodItem } from '../profile/profile';
import type { StoredReading } from '../readings/reading';
import type { NotInUse } from './entries';

export interface ItemProgress {
  item: FoodItem;
  /** Oldest first. */
  readings: StoredReading[];
  notInUse: NotInUse[];
  /** Its reading came after its check's time had run out. */
  late: boolean;
  /** It left the checklist while its check was open, so the check still lacks it, but it cannot be measured. */
  removed: boolean;
}

export interface Progress {
  /** In the checklist's order. */
  items: ItemProgress[];
}

/** Oldest first, as the list of readings has them. */
export const inOrderTaken = (a: StoredReading, b: StoredReading) =>
  a.instant - b.instant || a.ordinal - b.ordinal || byTime(a, b);

export const isKept = ({ amendments }: StoredReading) => amendments.length === 0 || !deletionIn(amendments);

export const isAnswered = ({ readings, notInUse }: ItemProgress) => readings.length + notInUse.length > 0;

const isLeft = (line: ItemProgress) => !isAnswered(line) && !line.removed;

export const answeredCount = ({ items }: Progress) => items.filter(isAnswered).length;

export const readingsIn = ({ items }: Progress) => items.flatMap(({ readings }) => readings);

export const itemsLeft = ({ items }: Progress) => items.filter(isLeft).map(({ item }) => item);

export const lacks = ({ items }: Progress, itemId: string) =>
  items.some((line) => line.item.id === itemId && isLeft(line));

/** The next one down that is left. The list never wraps: going back is the cook's choice. */
export function nextItem({ items }: Progress, afterItemId: string): FoodItem | undefined {
  const place = items.findIndex(({ item }) => item.id === afterItemId);
  return items.slice(place + 1).find(isLeft)?.item;
}

/** An item counts once, and has failed if any of its readings did. */
export function tallyOf(progress: Progress) {
  const measured = progress.items.filter(({ readings }) => readings.length > 0);
  const failed = measured.filter(({ readings }) => readings.some(({ result }) => result === 'F')).length;
  return { passed: measured.length - failed, failed, unused: answeredCount(progress) - measured.length };
}

/** Who answered for it, in the checklist's order. */
export function namesIn({ items }: Progress): string[] {
  const names = items.flatMap(({ readings, notInUse }) => [
    ...readings.map(({ userName }) => userName),
    ...notInUse.flatMap(({ by }) => by ?? []),
  ]);
  return [...new Set(names)];
}
