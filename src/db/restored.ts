import type { MarkedReading } from '../domain/backupWire';
import type { Profile } from '../domain/profile';
import { dayOf } from '../domain/time';
import type { Sql } from './database';
import { saveProfile } from './wholeProfiles';
import { SNAPSHOT_COLUMNS, SNAPSHOT_SLOTS, snapshotValues } from './snapshot';

// Call these inside a transaction. What comes from the server is marked as being there, so it is not sent back.

export async function insertRestoredProfile(sql: Sql, profile: Profile, revision: number) {
  await saveProfile(sql, profile);
  await sql.runAsync('UPDATE profiles SET remote_id = id, revision = ?, synced_revision = ? WHERE id = ?', [
    revision,
    revision,
    profile.id,
  ]);
}

/** It does not count as an edit, or this phone's older copy would replace the server's. */
export async function extendProfile(sql: Sql, profile: Profile) {
  await saveProfile(sql, profile);
  await sql.runAsync('UPDATE profiles SET revision = revision - 1 WHERE id = ?', [profile.id]);
}

/** Adds, in the order given, those of a profile's readings that the phone lacks. Counts all but the deleted. */
export async function insertRestoredReadings(
  sql: Sql,
  profileId: string,
  readings: readonly MarkedReading[],
) {
  const inserted = await sql.getAllAsync<{ deleted: number }>(
    `INSERT INTO readings (${SNAPSHOT_COLUMNS}, local_day, deleted, sync_state)
     VALUES ${readings.map(() => `(${SNAPSHOT_SLOTS}, ?, ?, 'synced')`).join(', ')}
     ON CONFLICT (id) DO NOTHING RETURNING deleted`,
    readings.flatMap((reading) => [...snapshotValues(reading), dayOf(reading), Number(reading.deleted)]),
  );
  const added = inserted.filter(({ deleted }) => !deleted).length;
  // No trigger counts these, since one more trigger on INSERT would slow every store.
  await sql.runAsync('UPDATE profiles SET synced_count = synced_count + ? WHERE id = ?', [added, profileId]);
  return added;
}
