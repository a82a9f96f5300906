import type { Credentials, ProfilesPage, ReadingsPage, WholeWireProfile, WireReading } from './backupWire';

/** One backup server. Every call rejects with a SyncError. */
export interface SyncApi {
  /** Gives the token. */
  login(credentials: Credentials): Promise<string>;
  logout(token: string): Promise<void>;
  /** Both pushes give the remote id, and are safe to repeat. */
  pushProfile(token: string, profile: WholeWireProfile): Promise<string>;
  pushReading(token: string, reading: WireReading): Promise<string>;
  /** Null when the server does not hold it. */
  findReading(token: string, id: string): Promise<WireReading | null>;
  listProfiles(token: string, query: { after?: string }): Promise<ProfilesPage>;
  listReadings(
    token: string,
    query: { profileId: string; after?: string; limit: number },
  ): Promise<ReadingsPage>;
}

/** `refused` is about one request; `unavailable` is about the server or the way to it, and may pass. */
type SyncFailure = 'unauthorized' | 'refused' | 'unavailable';

/** Its message is written for the person who holds the phone. */
export class SyncError extends Error {
  constructor(
    readonly failure: SyncFailure,
    message: string,
    /** The part of the request that the server objects to. */
    readonly field?: string,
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
