import type { MarkedReading } from '../domain/backupWire';
import type { ReadingCursor, SyncState } from '../domain/reading';
import type { Sql } from './database';
import { SNAPSHOT_AS_FIELDS } from './snapshot';

/** One state of a profile or a reading. Any change makes a new one. */
export interface Version {
  id: string;
  revision: number;
}

export type WaitingReading = MarkedReading & Version & ReadingCursor;

const WAITING = `readings INDEXED BY readings_to_send WHERE sync_state <> 'synced'`;

export const realProfiles = (sql: Sql) =>
  sql.getAllAsync<Version & { remoteId: string | null; changed: number }>(
    `SELECT id, revision, remote_id AS remoteId, remote_id IS NULL OR revision <> synced_revision AS changed
     FROM profiles WHERE NOT practice ORDER BY created_at`,
    [],
  );

export const markProfileSynced = (sql: Sql, { id, revision }: Version, remoteId: string) =>
  sql.runAsync('UPDATE profiles SET remote_id = ?, synced_revision = ? WHERE id = ?', [
    remoteId,
    revision,
    id,
  ]);

/** Oldest first, and of every profile: a filter here could make one page a walk through the whole table. */
export async function waitingReadings(
  sql: Sql,
  size: number,
  after?: ReadingCursor,
): Promise<WaitingReading[]> {
  const rows = await sql.getAllAsync<WaitingReading>(
    `SELECT ${SNAPSHOT_AS_FIELDS}, seq, revision, deleted FROM ${WAITING} AND (taken_at, seq) > (?, ?)
     ORDER BY taken_at, seq LIMIT ?`,
    [after?.instant ?? Number.MIN_SAFE_INTEGER, after?.seq ?? 0, size],
  );
  return rows.map((row) => ({ ...row, deleted: !!row.deleted }));
}

/** A reading that has changed since it was read stays in the queue. */
export const markReadings = (sql: Sql, versions: readonly Version[], state: SyncState) =>
  sql.runAsync(
    `UPDATE readings SET sync_state = ? FROM json_each(?) AS sent
     WHERE readings.id = sent.value ->> 0 AND revision = sent.value ->> 1`,
    [state, JSON.stringify(versions.map(({ id, revision }) => [id, revision]))],
  );

export const markOldestFailed = (sql: Sql) =>
  sql.runAsync(
    `UPDATE readings SET sync_state = 'failed' WHERE seq = (
       SELECT seq FROM ${WAITING} AND profile_id NOT IN (SELECT id FROM profiles WHERE practice)
       ORDER BY taken_at, seq LIMIT 1)`,
    [],
  );
