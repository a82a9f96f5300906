import type { Credentials, ProfilesPage, WholeWireProfile, WireReading } from './wire';
import type { EntriesReply, News, NewsQuery } from './wireEntries';
import type { Entry } from '../journal/entry';
import { counted } from '../basics/text';

/** One backup server. Every call rejects with a SyncError. */
export interface SyncApi {
  /** Gives the token. */
  login(credentials: Credentials): Promise<string>;
  logout(token: string): Promise<void>;
  /** Both pushes give the remote id, and are safe to repeat. */
  pushProfile(token: string, profile: WholeWireProfile): Promise<string>;
  pushReading(token: string, reading: WireReading): Promise<string>;
  pushEntries(token: string, entries: Entry[]): Promise<EntriesReply>;
  fetchNews(token: string, query: NewsQuery): Promise<News>;
  listProfiles(token: string, query: { after?: string }): Promise<ProfilesPage>;
}

/** `refused` is about one request; `unavailable` is about the server or the way to it, and may pass. */
type SyncFailure = 'unauthorized' | 'refused' | 'unavailable';

/** Its message is written for the person who holds the phone. */
export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    message: string,
  ) {
    super(message);
  }
}

export const failedAs = (failure: SyncFailure, error: unknown): error is SyncError =>
  error instanceof SyncError && error.failure === failure;

export function failureOfStatus(status: number): SyncFailure {
  if (status === 401) return 'unauthorized';
  return status >= 400 && status < 500 && status !== 408 && status !== 429 ? 'refused' : 'unavailable';
}

/** "3 readings and 2 other changes", or nothing. */
export const describeWaiting = ({ readings, others }: { readings: number; others: number }) =>
  [
    readings > 0 && counted(readings, 'reading'),
    others > 0 && counted(others, readings > 0 ? 'other change' : 'change'),
  ]
    .filter(Boolean)
    .join(' and ');
