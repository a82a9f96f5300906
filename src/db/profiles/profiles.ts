import { withDistinctNames } from '../../domain/journal/distinctNames';
import type { ProfileHeading } from '../../domain/profile/profile';
import type { Sql, Transaction } from '../database';
import { profileKey } from '../journal/keys';
import { WORD_COLUMNS } from '../readings/readingRows';

export interface ListedProfile extends ProfileHeading {
  readingCount: number;
  /** Its own id, and that of each profile that was joined to it. */
  ids: string[];
  /** Some of its record has yet to come from the backup server. */
  restoring: boolean;
  restoringFrom: string | null;
}

type Row = Omit<ListedProfile, 'practice' | 'ids' | 'restoring'> & {
  practice: number;
  ids: string;
  restoring: number;
};

export async function listProfiles(sql: Sql): Promise<ListedProfile[]> {
  const rows = await sql.getAllAsync<Row>(
    `SELECT id, name, location, practice, created_at AS createdAt, updated_at AS updatedAt,
       reading_count AS readingCount, (SELECT json_group_array(id) FROM profile_ids WHERE profile = key) AS ids,
       (SELECT max(restoring) FROM profile_ids WHERE profile = key) AS restoring,
       (SELECT max(restoring_from) FROM profile_ids WHERE profile = key) AS restoringFrom
     FROM profiles JOIN projections ON profile = key ORDER BY key`,
    [],
  );
  const profiles = rows.map((row) => ({
    ...row,
    practice: !!row.practice,
    restoring: !!row.restoring,
    ids: JSON.parse(row.ids) as string[],
  }));
  return withDistinctNames(profiles).sort(
    (a, b) => Number(a.practice) - Number(b.practice) || a.name.localeCompare(b.name),
  );
}

export const findProfile = async (sql: Sql, id: string) =>
  (await listProfiles(sql)).find(({ ids }) => ids.includes(id)) ?? null;

/** Adds an empty profile for each id that the phone lacks. `practice` never changes afterwards. */
export async function ensureProfiles(tx: Transaction, ids: readonly string[], practice = false) {
  await tx.runAsync(
    `INSERT INTO profiles (id, practice) SELECT DISTINCT value, ? FROM json_each(?) WHERE ${profileKey('value')} IS NULL`,
    [Number(practice), JSON.stringify(ids)],
  );
  await tx.runAsync('INSERT OR IGNORE INTO profile_ids (id, profile) SELECT id, key FROM profiles', []);
}

export const setUnticked = (sql: Sql, profileId: string, recipientIds: readonly string[]) =>
  sql.runAsync(`UPDATE profiles SET unticked = ? WHERE key = ${profileKey()}`, [
    JSON.stringify(recipientIds),
    profileId,
  ]);

/** Its whole record goes with it, and every name that no other profile's readings use. */
export async function deleteProfile(tx: Transaction, id: string) {
  await tx.runAsync(`DELETE FROM profiles WHERE key = ${profileKey()}`, [id]);
  const columns = [...Object.values(WORD_COLUMNS), 'item'];
  const used = columns.map((column) => `SELECT ${column} FROM readings WHERE ${column} IS NOT NULL`);
  await tx.runAsync(
    `DELETE FROM words WHERE key NOT IN (${used.join(' UNION ')}) AND text NOT IN (SELECT same_as FROM aliases)`,
    [],
  );
}
