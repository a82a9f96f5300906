import type { Limits, Result } from './limits';
import type { MilliC } from './temperature';
import type { Day, Stamp } from './time';

/** Everything is a snapshot, so a later change to the item or the user cannot alter the record. */
export interface Reading extends Limits, Stamp {
  id: string;
  profileId: string;
  operatorId: string;
  operatorName: string;
  itemId: string;
  label: string;
  value: MilliC;
  result: Result;
  source: 'probe' | 'manual';
  probeId: string | null;
  probeName: string | null;
  note: string | null;
}

export type SyncState = 'local' | 'synced' | 'failed';

export interface StoredReading extends Reading {
  /** The order of storing, which breaks ties between equal instants. */
  seq: number;
  syncState: SyncState;
}

/** A place in the newest-first order. */
export type ReadingCursor = Pick<StoredReading, 'takenAt' | 'seq'>;

export interface ReadingFilter {
  profileId: string;
  /** Each reading's own local date, both ends included. */
  fromDay?: Day;
  toDay?: Day;
  operatorId?: string;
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
