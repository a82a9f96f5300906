import type { Transaction } from '../database';
import { profileKey } from './keys';
import { ensureProfiles } from '../profiles/profiles';

const FILED_BY_PROFILE = [
  'readings',
  'entries',
  'outgoing',
  'drafts',
  'profile_ids',
  'aliases',
  'batch_verdicts',
];

/** Files all of two profiles under the one that this phone had first, which keeps its id here. */
export async function uniteProfiles(tx: Transaction, one: string, other: string) {
  await ensureProfiles(tx, [one, other]);
  const [kept, gone] = await tx.getAllAsync<{ key: number }>(
    `SELECT key FROM profiles WHERE key IN (${profileKey()}, ${profileKey()}) AND NOT practice ORDER BY key`,
    [one, other],
  );
  if (!kept || !gone) return;
  const keys = [kept.key, gone.key];
  for (const table of FILED_BY_PROFILE)
    await tx.runAsync(`UPDATE ${table} SET profile = ? WHERE profile = ?`, keys);
  await tx.runAsync(
    `INSERT INTO tallies SELECT ?, local_day, user_name, result, stored, deleted FROM tallies WHERE profile = ?
     ON CONFLICT DO UPDATE SET stored = stored + excluded.stored, deleted = deleted + excluded.deleted`,
    keys,
  );
  await tx.runAsync(
    `UPDATE profiles SET reading_count = profiles.reading_count + gone.reading_count,
       saved_seq = min(profiles.saved_seq, gone.saved_seq)
     FROM profiles AS gone WHERE profiles.key = ? AND gone.key = ?`,
    keys,
  );
  await tx.runAsync('DELETE FROM profiles WHERE key = ?', [gone.key]);
}
