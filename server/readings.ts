import { sql, type Selectable } from 'kysely';

import type { ReadingsPage, ReadingsQuery, WireReading } from '../src/domain/backupWire';
import { batched } from './batched';
import type { Db, Tables } from './db/schema';
import { cutPage } from './paging';
import { Refusal } from './refusal';
import { alteredField, mergeNotes } from './reposts';

function toRow(accountId: string, reading: WireReading, arrivedAt: number) {
  const { id, clientId: _, profileId, seq = arrivedAt, note, deleted, ...snapshot } = reading;
  return {
    account_id: accountId,
    id,
    profile_id: profileId,
    taken_at: Date.parse(reading.takenAt),
    seq,
    deleted: Number(deleted),
    snapshot: JSON.stringify(snapshot),
    note: JSON.stringify(note),
  };
}

type Row = ReturnType<typeof toRow>;

const fromRow = (row: Selectable<Tables['readings']>): WireReading => ({
  id: row.id,
  clientId: row.id,
  profileId: row.profile_id,
  ...JSON.parse(row.snapshot),
  note: JSON.parse(row.note),
  deleted: row.deleted === 1,
  seq: Number(row.seq),
});

const keyOf = (row: Pick<Row, 'account_id' | 'id'>) => row.account_id + row.id;

/** One commit for all. Tells for each row whether it was new. */
async function insertNew(db: Db, rows: Row[]): Promise<boolean[]> {
  // Two servers that take their rows in the same order cannot deadlock.
  const inOrder = [...rows].sort((a, b) => Number(keyOf(a) > keyOf(b)) - Number(keyOf(a) < keyOf(b)));
  const inserted = await db
    .insertInto('readings')
    .values(inOrder)
    .onConflict((conflict) => conflict.columns(['account_id', 'id']).doNothing())
    .returning(['account_id', 'id'])
    .execute();
  const unclaimed = new Set(inserted.map(keyOf));
  return rows.map((row) => unclaimed.delete(keyOf(row)));
}

const amend = (db: Db, accountId: string, posted: WireReading) =>
  db.transaction().execute(async (transaction) => {
    const update = transaction
      .updateTable('readings')
      .where('account_id', '=', accountId)
      .where('id', '=', posted.id);
    // Writing first locks the row on both databases. A refusal rolls the mark back.
    const stored = fromRow(
      await update
        .set({ deleted: posted.deleted ? 1 : sql.ref('deleted') })
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
    const field = alteredField(stored, posted);
    if (field)
      throw new Refusal('conflict', 'A stored reading can change only its note and deletion mark', field);

    const note = mergeNotes(stored.note, posted.note);
    if (note !== stored.note) await update.set({ note: JSON.stringify(note) }).execute();
  });

/** The saver resolves only once the reading is on disk. */
export function createReadingSaver(db: Db, now: () => number) {
  const insert = batched((rows: Row[]) => insertNew(db, rows));
  return async (accountId: string, reading: WireReading) => {
    const wasNew = await insert(toRow(accountId, reading, now()));
    if (!wasNew) await amend(db, accountId, reading);
  };
}

export async function findReading(db: Db, accountId: string, id: string): Promise<WireReading> {
  const row = await db
    .selectFrom('readings')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Refusal('not_found', 'This account holds no such reading', 'id');
  return fromRow(row);
}

/** Pages follow columns that never change, so a write between two pages cannot shift a row out of both. */
export async function pageOfReadings(
  db: Db,
  accountId: string,
  { profileId, after, limit }: ReadingsQuery,
): Promise<ReadingsPage> {
  const order = [...(profileId ? [] : (['profile_id'] as const)), 'taken_at', 'seq', 'id'] as const;
  let query = db.selectFrom('readings').selectAll().where('account_id', '=', accountId);
  if (profileId) query = query.where('profile_id', '=', profileId);

  if (after) {
    const last = await query.where('id', '=', after).executeTakeFirst();
    if (!last) throw new Refusal('invalid', 'Use the `next` of the page before', 'after');
    const columns = sql.join(order.map((column) => sql.ref(column)));
    query = query.where(sql<boolean>`(${columns}) > (${sql.join(order.map((column) => last[column]))})`);
  }
  for (const column of order) query = query.orderBy(column);

  const { rows, next } = cutPage(await query.limit(limit + 1).execute(), limit);
  return { readings: rows.map(fromRow), next };
}
