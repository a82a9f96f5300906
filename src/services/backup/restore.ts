import { addEntries } from '../../db/journal';
import { confirmKept } from '../../db/outgoing';
import { findProfile } from '../../db/profiles';
import { profileFromWire, readingFromWire, type BackedUpProfile } from '../../domain/backupWire';
import type { Entry } from '../../domain/journal/entry';
import { editOfDocument, entriesOfPlainReading } from '../../domain/journal/released';
import type { Core } from '../core';
import type { Session } from './session';

/** A store waits for the page that is being written, so it is short. */
export const RESTORE_PAGE = 100;

export interface RestoredProfile {
  id: string;
  /** Its name on this phone. */
  name: string;
  added: number;
}

export interface RestoreOptions {
  /** Counts deleted readings too, since they are fetched as well. */
  onProgress?(done: number, total: number): void;
  /** Stops after the page that is under way. What has arrived is kept. */
  signal?: AbortSignal;
}

/** Only ever adds, a page to a transaction, so it can be interrupted and run again. */
export async function restoreProfiles(
  core: Core,
  session: Session,
  profiles: readonly BackedUpProfile[],
  { onProgress, signal }: RestoreOptions,
): Promise<RestoredProfile[]> {
  const total = profiles.reduce((sum, profile) => sum + profile.readingCount + profile.deletedCount, 0);
  let fetched = 0;

  const take = (entries: Entry[]) =>
    core.db.transaction(async (tx) => {
      const added = await addEntries(tx, entries);
      await confirmKept(tx, entries);
      return added;
    });

  async function restoreReadings(profileId: string) {
    let added = 0;
    let after: string | undefined;
    do {
      const query = { profileId, after, limit: RESTORE_PAGE };
      const { readings, next } = await session.call((api, token) => api.listReadings(token, query));
      const last = readings.at(-1);
      if (!last) break;
      const page = readings.flatMap((wire) =>
        entriesOfPlainReading({ ...readingFromWire(wire), ordinal: wire.seq ?? 0 }),
      );
      added += (await take(page)).readings;
      fetched += readings.length;
      onProgress?.(fetched, total);
      after = next ?? undefined;
    } while (after && !signal?.aborted);
    return added;
  }

  const restored: RestoredProfile[] = [];
  try {
    for (const profile of profiles) {
      if (signal?.aborted) break;
      session.ensureOpen();
      await take([editOfDocument(profileFromWire(profile))]);
      const { name } = (await core.db.run((sql) => findProfile(sql, profile.id))) ?? profile;
      restored.push({ id: profile.id, name, added: await restoreReadings(profile.id) });
    }
    return restored;
  } catch (error) {
    core.report('restore_failed', error);
    throw error;
  } finally {
    core.changes.announce('profiles', 'record', 'backup');
  }
}
