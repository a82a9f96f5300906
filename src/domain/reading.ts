import type { Entry } from './journal/entry';
import type { Limits, Result } from './limits';
import type { MilliC } from './temperature';
import type { Day, Stamp } from './time';

/** Why a value may not be the food's own temperature, or its time not the true one. */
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

/** Everything is a snapshot, so a later change to the item or the user cannot alter the record. */
export interface Reading extends Limits, Stamp {
  id: string;
  profileId: string;
  userId: string;
  userName: string;
  itemId: string;
  label: string;
  value: MilliC;
  result: Result;
  source: 'probe' | 'manual';
  probeId: string | null;
  probeName: string | null;
  /** What was noted as it was stored. Later notes are amendments. */
  note: string | null;
  /** The phone that took it. A reading from 1.0.0 has none. */
  phoneId?: string;
  location?: string;
  /** The answer to the item's `ask`. */
  answer?: string;
  doubts?: Doubt[];
  /** On a recheck, the first fail of its chain. */
  about?: string;
}

export type SyncState = 'local' | 'synced' | 'failed';

export interface StoredReading extends Reading {
  /** The order of storing, which breaks ties between equal instants. */
  seq: number;
  syncState: SyncState;
  /** Every entry that is about it, rechecks aside. */
  amendments: Entry[];
}

/** A place in the newest-first order. */
export type ReadingCursor = Pick<StoredReading, 'instant' | 'seq'>;

export interface ReadingFilter {
  profileId: string;
  /** Each reading's own local date, both ends included. */
  fromDay?: Day;
  toDay?: Day;
  userId?: string;
  failedOnly?: boolean;
}

export interface ReadingCounts {
  total: number;
  failed: number;
  deleted: number;
  deletedFailed: number;
}

/** A note only ever grows: each entry is a line of its own. */
export function joinNote(...entries: (string | null | undefined)[]): string | null {
  return (
    entries
      .map((entry) => entry?.trim())
      .filter(Boolean)
      .join('\n') || null
  );
}
