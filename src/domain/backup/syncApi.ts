import type { Credentials, ProfilesPage, WholeWireProfile, WireReading } from './wire';
import type { EntriesReply, News, NewsQuery } from './wireEntries';
import type { Entry } from '../journal/entry';
import { UserError } from '../basics/errors';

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

export class SyncError extends UserError {
  constructor(
    readonly failure: SyncFailure,
    problem: ConstructorParameters<typeof UserError>[0],
  ) {
    super(problem);
  }
}

export const failedAs = (failure: SyncFailure, error: unknown): error is SyncError =>
  error instanceof SyncError && error.failure === failure;

export function failureOfStatus(status: number): SyncFailure {
  if (status === 401) return 'unauthorized';
  return status >= 400 && status < 500 && status !== 408 && status !== 429 ? 'refused' : 'unavailable';
}
