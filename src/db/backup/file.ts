// What a backup file needs to know of the journal, and how far each profile is known to be in one.
import type { Sql } from '../database';
import { profileKey } from '../journal/keys';
import { selectReadings } from '../readings/readings';

/** Deleted readings too. */
export async function countEntries(sql: Sql, profileId: string) {
  const [counts] = await sql.getAllAsync<{ readings: number; others: number }>(
    `SELECT (SELECT total(stored) FROM tallies WHERE profile = key) AS readings,
       (SELECT count(*) FROM entries WHERE profile = key) AS others
     FROM profiles WHERE key = ${profileKey()}`,
    [profileId],
  );
  return counts!;
}

export const standingReadings = (sql: Sql, ids: readonly string[]) =>
  selectReadings(sql, 'FROM readings WHERE readings.id IN (SELECT value FROM json_each(?)) AND NOT deleted', [
    JSON.stringify(ids),
  ]);

/** The profile's entries up to this `seq` are in a file, or on a server. */
export const markSaved = (sql: Sql, profileId: string, seq: number) =>
  sql.runAsync(`UPDATE profiles SET saved_seq = max(saved_seq, ?) WHERE key = ${profileKey()}`, [
    seq,
    profileId,
  ]);

/** The rows of the profile `key` that are on no server and in no file. */
const uncopied = (
  table: string,
) => `FROM outgoing INDEXED BY outgoing_by_state CROSS JOIN ${table} USING (seq)
  WHERE outgoing.profile = key AND state IN ('local', 'failed') AND outgoing.seq > saved_seq`;

const READINGS = uncopied('readings');
/** Cooling, accuracy tests, notes and the like. The lists can be made again; what happened cannot. */
const OTHER_RECORDS = `${uncopied('entries')} AND kind NOT IN ('edit', 'join', 'apart')`;

export async function countWithOnlyCopy(sql: Sql, profileId: string) {
  const [counts] = await sql.getAllAsync<{ readings: number; others: number }>(
    `SELECT (SELECT count(*) ${READINGS} AND NOT deleted) AS readings, (SELECT count(*) ${OTHER_RECORDS}) AS others
     FROM profiles WHERE key = ${profileKey()}`,
    [profileId],
  );
  return counts ?? { readings: 0, others: 0 };
}

/** The ids of the profiles with a record from before this instant that is on no server and in no file. */
export async function profilesWithOnlyCopy(sql: Sql, before = Number.MAX_SAFE_INTEGER): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM profiles WHERE NOT practice
       AND (EXISTS (SELECT 1 ${READINGS} AND instant < ?) OR EXISTS (SELECT 1 ${OTHER_RECORDS} AND instant < ?))`,
    [before, before],
  );
  return rows.map(({ id }) => id);
}
