// Caches the lists that are worked out from a profile's edits, so that opening a profile reads a single row.
import { memoize } from '../../domain/basics/memoize';
import { editEntry, type Edit } from '../../domain/journal/edit';
import { ofKind, type Entry } from '../../domain/journal/entry';
import { firstLocation, historiesOf, profileOf } from '../../domain/journal/project';
import type { Sql, Transaction } from '../database';
import { profileKey, wordKey } from '../journal/keys';
import { keepWords } from '../readings/readingRows';

const lastParsed = memoize((_profileId: string) => ({ ids: '', edits: [] as readonly Edit[] }));

/**
 * A profile's edits, in the order in which this phone got them. Those of a joined profile count as got at the join.
 * So a profile that was loaded at `revision` was made from the first `revision` of them.
 * While nothing changes, this gives the very same array, which is the key to what is memoized about it.
 */
export async function editsOf(sql: Sql, profileId: string): Promise<readonly Edit[]> {
  const edited = `FROM entries AS edit WHERE profile = ${profileKey()} AND kind = 'edit'`;
  const joined = `FROM entries WHERE profile = ${profileKey()} AND kind = 'join'`;
  const listed = await sql.getAllAsync(`SELECT seq, id ${edited} UNION ALL SELECT seq, id ${joined}`, [
    profileId,
    profileId,
  ]);
  const ids = JSON.stringify(listed);
  const known = lastParsed(profileId);
  if (known.ids === ids) return known.edits;

  const rows = await sql.getAllAsync<{ body: string }>(
    `SELECT body ${edited}
     ORDER BY max(seq, coalesce((
       SELECT min(+seq) FROM entries WHERE profile = edit.profile AND kind = 'join'
         AND nullif(edit.body ->> 'profileId', ?) IN (body ->> 'profileId', body ->> 'other')), 0)), +seq`,
    [profileId, profileId],
  );
  const entries = rows.map(({ body }) => JSON.parse(body) as Entry);
  return Object.assign(known, { ids, edits: ofKind(editEntry, entries) }).edits;
}

/** Files each reading under the id that its item now goes by. */
async function keepAliases(tx: Transaction, key: number, sameAs: Record<string, string>) {
  const rows = await tx.getAllAsync<{ id: string; was: string }>(
    'SELECT id, same_as AS was FROM aliases WHERE profile = ?',
    [key],
  );
  const before = Object.fromEntries(rows.map(({ id, was }) => [id, was]));
  const moved = Object.keys({ ...before, ...sameAs }).filter((id) => before[id] !== sameAs[id]);
  if (moved.length === 0) return;
  await tx.runAsync('DELETE FROM aliases WHERE profile = ?', [key]);
  await tx.runAsync('INSERT INTO aliases SELECT ?, key, value FROM json_each(?)', [
    key,
    JSON.stringify(sameAs),
  ]);
  await keepWords(tx, [...moved, ...Object.values(sameAs)]);
  for (const id of moved) {
    await tx.runAsync(
      `UPDATE readings INDEXED BY readings_by_item SET item = ${wordKey()}
       WHERE profile = ? AND item = ${wordKey()} AND item_id = ${wordKey()}`,
      [sameAs[id] ?? id, key, before[id] ?? id, id],
    );
  }
}

/** Projects each profile that has no projection. To have one projected again, remove its row first. */
export async function projectMissing(tx: Transaction) {
  const missing = await tx.getAllAsync<{ key: number; id: string }>(
    'SELECT key, id FROM profiles WHERE key NOT IN (SELECT profile FROM projections)',
    [],
  );
  for (const { key, id } of missing) {
    const histories = historiesOf(await editsOf(tx, id));
    const profile = profileOf(id, histories);
    const { name, location, createdAt, updatedAt, sameAs = {} } = profile;
    await tx.runAsync('INSERT INTO projections VALUES (?, ?, ?, ?, ?, ?, ?)', [
      key,
      name,
      location,
      firstLocation(histories),
      createdAt,
      updatedAt,
      JSON.stringify(profile),
    ]);
    await keepAliases(tx, key, sameAs);
  }
}

export const forgetProjections = (tx: Transaction, profileIds: readonly string[]) =>
  tx.runAsync(`DELETE FROM projections WHERE profile IN (SELECT ${profileKey('value')} FROM json_each(?))`, [
    JSON.stringify(profileIds),
  ]);
