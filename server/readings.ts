// Readings as the plain routes take and give them: one body, with its note and its deletion mark.
import { sql, type Selectable } from 'kysely';

import {
  readingFromWire,
  type ReadingsPage,
  type ReadingsQuery,
  type WireReading,
} from '../src/domain/backupWire';
import { entryToWire } from '../src/domain/backupWireEntries';
import { noteEntry } from '../src/domain/journal/amendments';
import { ofKind, type Entry } from '../src/domain/journal/entry';
import type { ReadingEntry } from '../src/domain/journal/readingEntry';
import { mergeNotes, unsignedAmendments } from '../src/domain/journal/released';
import { wholeNote } from '../src/domain/remarks';
import type { Db, Tables } from './db/schema';
import type { Appender } from './journal/append';
import { checkedEntry, postOfReading } from './journal/posts';
import { cutPage } from './paging';
import { Refusal } from './refusal';

const readingsOf = (db: Db, accountId: string) =>
  db
    .selectFrom('entries')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('copy', '=', 1)
    .where('taken_at', 'is not', null);

/** Amendments come in the order of arrival. */
function toWire(row: Selectable<Tables['entries']>, amendments: Entry[]): WireReading {
  const { phoneId: _, ...reading }: ReadingEntry = JSON.parse(row.body);
  const wire: WireReading = { ...entryToWire(reading), ...JSON.parse(row.as_posted ?? '{}') };
  const grown = ofKind(noteEntry, amendments)
    .filter(({ by }) => by === undefined)
    .reduce((note, { text }) => mergeNotes(note, text), wire.note);
  return {
    ...wire,
    note: mergeNotes(grown, wholeNote({ note: null, amendments })),
    deleted: amendments.some(({ kind }) => kind === 'deletion'),
  };
}

async function withAmendments(db: Db, accountId: string, rows: Selectable<Tables['entries']>[]) {
  if (rows.length === 0) return [];
  const amendments = new Map(rows.map(({ id }) => [id, [] as Entry[]]));
  const found = await db
    .selectFrom('entries')
    .select(['about', 'arrival', 'body'])
    .where('account_id', '=', accountId)
    .where('about', 'in', [...amendments.keys()])
    .execute();
  for (const { about, body } of found.sort((a, b) => Number(a.arrival) - Number(b.arrival)))
    amendments.get(about!)!.push(JSON.parse(body));
  return rows.map((row) => toWire(row, amendments.get(row.id)!));
}

export async function findReading(db: Db, accountId: string, id: string): Promise<WireReading> {
  const [reading] = await withAmendments(
    db,
    accountId,
    await readingsOf(db, accountId).where('id', '=', id).execute(),
  );
  if (!reading) throw new Refusal('not_found', 'This account holds no such reading', 'id');
  return reading;
}

export async function saveReading(db: Db, append: Appender, accountId: string, posted: WireReading) {
  const post = postOfReading(accountId, posted);
  if (posted.extra) checkedEntry(post.entries[0]);
  const [outcome] = await append([post]);
  if (outcome instanceof Refusal) throw outcome;
  if (!posted.phoneId || (outcome === 'added' && !posted.deleted)) return;

  // The app sends later notes as entries of their own, but the note and the mark of a re-post count too.
  const { note } = await findReading(db, accountId, posted.id);
  const grown = mergeNotes(note, posted.note) === note ? null : posted.note;
  const entries = unsignedAmendments({ ...readingFromWire(posted), note: grown });
  if (entries.length > 0) await append([{ accountId, entries }]);
}

/** Pages follow columns that never change, so a write between two pages cannot shift a row out of both. */
export async function pageOfReadings(
  db: Db,
  accountId: string,
  { profileId, after, limit }: ReadingsQuery,
): Promise<ReadingsPage> {
  const order = [...(profileId ? [] : (['profile_id'] as const)), 'taken_at', 'seq', 'id'] as const;
  let query = readingsOf(db, accountId);
  if (profileId) query = query.where('profile_id', '=', profileId);

  if (after) {
    const last = await query.where('id', '=', after).executeTakeFirst();
    if (!last) throw new Refusal('invalid', 'Use the `next` of the page before', 'after');
    const columns = sql.join(order.map((column) => sql.ref(column)));
    query = query.where(sql<boolean>`(${columns}) > (${sql.join(order.map((column) => last[column]))})`);
  }
  for (const column of order) query = query.orderBy(column);

  const { rows, next } = cutPage(await query.limit(limit + 1).execute(), limit);
  return { readings: await withAmendments(db, accountId, rows), next };
}
