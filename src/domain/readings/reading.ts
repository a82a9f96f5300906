import type { Entry } from '../journal/entry';
import type { ReadingEntry } from '../journal/readingEntry';
import type { Day } from '../basics/time';

/** A doubt is a warning stored with a value: it may not be the food's own temperature, or its time may be wrong. */
export const DOUBTS = [
  'unstable',
  'rising',
  'falling',
  'unmoved',
  'infrared',
  'clock',
  'inaccurate',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** The usual reasons for a deletion, which are stored as codes. */
export const REASONS = ['wrongItem', 'wrongBatch', 'duplicate', 'mistyped', 'notInFood'] as const;

/** On a recheck, `about` is the first fail of its chain. One from 1.0.0 has no `phoneId`. */
export interface Reading extends Omit<ReadingEntry, 'kind' | 'ordinal' | 'by' | 'doubts'> {
  doubts?: Doubt[];
}

export type SyncState = 'local' | 'synced' | 'failed';

export interface StoredReading extends Reading {
  /** Its place among all the entries on this phone, in the order of arrival. */
  seq: number;
  ordinal: number;
  location: string;
  syncState: SyncState;
  /** Every entry that is about it, rechecks aside. */
  amendments: Entry[];
}

/** A place in the newest-first order. */
export type ReadingCursor = Pick<StoredReading, 'instant' | 'ordinal' | 'id'>;

export interface ReadingFilter {
  profileId: string;
  /** Each reading's own local date, both ends included. */
  fromDay?: Day;
  toDay?: Day;
  /** The name that readings are signed with, whatever that user is called now. */
  userName?: string;
  itemId?: string;
  failedOnly?: boolean;
}

export interface ReadingCounts {
  total: number;
  failed: number;
  deleted: number;
  deletedFailed: number;
}

/** A note only ever grows: each addition is a line of its own. */
export function joinNote(...entries: (string | null | undefined)[]): string | null {
  return (
    entries
      .map((entry) => entry?.trim())
      .filter(Boolean)
      .join('\n') || null
  );
}
