import { limitNews } from '../../domain/journal/limitNews';
import type { Sql } from '../database';
import { thisPhone } from '../journal/entries';
import { profileKey } from '../journal/keys';
import { findProfile } from './profiles';
import { editsOf } from './projections';

/** `through` is the last edit that the news covers. */
export const markLimitsSeen = (sql: Sql, profileId: string, through: number) =>
  sql.runAsync(`UPDATE profiles SET limits_seen = ? WHERE key = ${profileKey()}`, [through, profileId]);

/** What has happened to a profile's limits and check times since it was last looked at. Edits with nothing to tell count as seen. */
export async function findLimitNews(sql: Sql, profileId: string) {
  const unseen = await sql.getAllAsync<{ id: string; seq: number }>(
    `SELECT entries.id, seq FROM profiles JOIN entries ON profile = key AND kind = 'edit' AND +seq > limits_seen
     WHERE key = ${profileKey()} ORDER BY +seq`,
    [profileId],
  );
  const through = unseen.at(-1)?.seq;
  if (!through || (await findProfile(sql, profileId))?.restoring) return null;

  const ids = new Set(unseen.map(({ id }) => id));
  const found = limitNews(profileId, await editsOf(sql, profileId), ids, await thisPhone(sql));
  if (found.news.length + found.dropped.length > 0) return { ...found, through };
  await markLimitsSeen(sql, profileId, through);
  return null;
}
