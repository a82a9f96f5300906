// The journal as one stream, which is what the server, the other phones and a backup file all get.
import { changesLists, joinEntry } from '../../domain/journal/edit';
import { ofKind, type Entry } from '../../domain/journal/entry';
import { isReading } from '../../domain/journal/readingEntry';
import { judgeArrivingBatches } from '../day/batches';
import type { Sql, SqlValue, Transaction } from '../database';
import { insertEntries } from './entries';
import { uniteProfiles } from './joins';
import { LAST_SEQ, profileKey } from './keys';
import { ensureProfiles } from '../profiles/profiles';
import { forgetProjections, projectMissing } from '../profiles/projections';
import { fromRow, insertReadingRows, readingFields, type ReadingRow } from '../readings/readingRows';

/**
 * Adds those that the phone lacks, in any order and however often, and counts them. Each then waits to be sent.
 * A profile that the phone lacks is made, so whoever fetches must first see that it has not just been deleted.
 */
export async function addEntries(tx: Transaction, entries: readonly Entry[]) {
  const [readings, others]: [Entry[], Entry[]] = [[], []];
  for (const entry of entries) (isReading(entry) ? readings : others).push(entry);
  await ensureProfiles(tx, [...new Set(entries.map(({ profileId }) => profileId))]);
  for (const { profileId, other } of ofKind(joinEntry, others)) await uniteProfiles(tx, profileId, other);

  const added = {
    others: others.length > 0 ? await insertEntries(tx, others) : 0,
    readings: readings.length > 0 ? await insertReadingRows(tx, readings) : 0,
  };
  const edited = others.filter(changesLists).map(({ profileId }) => profileId);
  if (added.others > 0 && edited.length > 0) await forgetProjections(tx, edited);
  await projectMissing(tx);
  await judgeArrivingBatches(tx, others);
  return added;
}

/** Leaves out those whose ids the phone has, at a fraction of what `addEntries` takes to pass over them. */
export async function withoutHeld<Given extends { id: string }>(sql: Sql, entries: readonly Given[]) {
  const rows = await sql.getAllAsync<{ place: number }>(
    `SELECT key AS place FROM json_each(?) AS given WHERE NOT EXISTS (SELECT 1 FROM entries WHERE entries.id = given.value)
       AND NOT EXISTS (SELECT 1 FROM readings WHERE readings.id = given.value)`,
    [JSON.stringify(entries.map(({ id }) => id))],
  );
  return rows.map(({ place }) => entries[place]!);
}

export interface Numbered {
  seq: number;
  entry: Entry;
}

/** The entries of both tables that the rest of a WHERE clause picks, exactly as they were written. */
async function selectNumbered(sql: Sql, rest: string, params: SqlValue[]): Promise<Numbered[]> {
  const readings = await sql.getAllAsync<ReadingRow & { seq: number }>(
    `SELECT seq, ${readingFields()} FROM readings NOT INDEXED WHERE ${rest}`,
    params,
  );
  const others = await sql.getAllAsync<{ seq: number; body: string }>(
    `SELECT seq, body FROM entries NOT INDEXED WHERE ${rest}`,
    params,
  );
  return [
    ...readings.map(({ seq, ...row }) => ({ seq, entry: { ...fromRow(row), kind: 'reading' } as Entry })),
    ...others.map(({ seq, body }) => ({ seq, entry: JSON.parse(body) as Entry })),
  ].sort((a, b) => a.seq - b.seq);
}

/** A profile's entries in the order in which they came to this phone. An empty page is the end. */
export async function pageOfEntries(sql: Sql, profileId: string, afterSeq: number, size: number) {
  const rest = `seq > ? AND profile = ${profileKey()} ORDER BY seq LIMIT ?`;
  return (await selectNumbered(sql, rest, [afterSeq, profileId, size])).slice(0, size);
}

export const entriesAt = (sql: Sql, seqs: readonly number[]) =>
  selectNumbered(sql, 'seq IN (SELECT value FROM json_each(?))', [JSON.stringify(seqs)]);

/** Every entry that is added from now on gets a higher `seq`. */
export async function lastSeq(sql: Sql): Promise<number> {
  const [row] = await sql.getAllAsync<{ seq: number }>(`SELECT ${LAST_SEQ} AS seq`, []);
  return row!.seq;
}
