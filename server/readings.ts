// Readings as `/readings` takes and gives them: one body, with its note and its deletion mark.
import { sql, type Selectable } from 'kysely';

import {
  readingFromWire,
  type ReadingsPage,
  type ReadingsQuery,
  type WireReading,
} from '../src/domain/backup/wire';
import { entryToWire } from '../src/domain/backup/wireEntries';
import { isolated } from '../src/domain/basics/text';
import { signed } from '../src/domain/export/csv/words';
import { laterNotes, mergeNotes, noteEntry } from '../src/domain/journal/amendments';
import { ofKind, type Entry } from '../src/domain/journal/entry';
import type { ReadingEntry } from '../src/domain/journal/readingEntry';
import { unsignedAmendments } from '../src/domain/journal/frozen';
import { joinNote } from '../src/domain/readings/reading';
import { entriesOf, type Db, type Tables } from './db/schema';
import { findAbout } from './journal/about';
import type { Appender } from './journal/append';
import { postOfReading } from './journal/posts';
import { nextAfter, PAGE_SIZE, withinSize } from './paging';
import { Refusal } from './refusal';

/** Amendments come in the order of arrival. */
function toWire(row: Selectable<Tables['entries']>, amendments: Entry[]): WireReading {
  const { phoneId: _, ...reading }: ReadingEntry = JSON.parse(row.body);
  const wire: WireReading = { ...entryToWire(reading), ...JSON.parse(row.as_posted ?? '{}') };
  const grown = ofKind(noteEntry, amendments)
    .filter(({ by }) => by === undefined)
    .reduce((note, { text }) => mergeNotes(note, text), wire.note);
  const later = laterNotes(amendments).map((note) =>
    signed(isolated(note.text), { ...note, by: note.by && isolated(note.by) }),
  );
  return {
    ...wire,
    note: mergeNotes(grown, joinNote(...later)),
    deleted: amendments.some(({ kind }) => kind === 'deletion'),
  };
}

/** In the order of the ids. */
async function loadReadings(db: Db, accountId: string, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await entriesOf(db, accountId).selectAll().where('id', 'in', ids).execute();
  const amendments = new Map(ids.map((id) => [id, [] as Entry[]]));
  for (const { about, body } of await findAbout(db, accountId, ids))
    amendments.get(about!)!.push(JSON.parse(body));
  const readings = new Map(rows.filter(({ role }) => role === 'reading').map((row) => [row.id, row]));
  return ids.flatMap((id) => readings.get(id) ?? []).map((row) => toWire(row, amendments.get(row.id)!));
}

export async function findReading(db: Db, accountId: string, id: string): Promise<WireReading> {
  const [reading] = await loadReadings(db, accountId, [id]);
  if (!reading) throw new Refusal('not_found', 'This account holds no such reading', 'id');
  return reading;
}

export async function saveReading(db: Db, append: Appender, accountId: string, posted: WireReading) {
  const [outcome] = await append([postOfReading(posted)]);
  if (outcome instanceof Refusal) throw outcome;
  if (!posted.phoneId || (outcome === 'added' && !posted.deleted)) return;

  // The app sends later notes as entries of their own, but the note and the mark of a re-post count too.
  const { note } = await findReading(db, accountId, posted.id);
  const grown = mergeNotes(note, posted.note) === note ? null : posted.note;
  const entries = unsignedAmendments({ ...readingFromWire(posted), note: grown });
  if (entries.length > 0) await append([{ entries }]);
}

// A float, since PostgreSQL would hand a sum of integers back as text.
const SIZE_WITH_AMENDMENTS = sql<number>`size + (SELECT CAST(coalesce(sum(size), 0) AS FLOAT) FROM entries AS amending
  WHERE amending.account_id = entries.account_id AND amending.about = entries.id)`;

/** Pages follow columns that never change, so a write between two pages cannot shift a row out of both. */
export async function pageOfReadings(
  db: Db,
  accountId: string,
  { profileId, after, limit }: ReadingsQuery,
): Promise<ReadingsPage> {
  const order = [...(profileId ? [] : (['profile_id'] as const)), 'taken_at', 'seq', 'id'] as const;
  let query = entriesOf(db, accountId).where('taken_at', 'is not', null);
  if (profileId) query = query.where('profile_id', '=', profileId);

  if (after) {
    const last = await query.select(order).where('id', '=', after).executeTakeFirst();
    if (!last) throw new Refusal('invalid', 'Use the `next` of the page before', 'after');
    const columns = sql.join(order.map((column) => sql.ref(column)));
    query = query.where(sql<boolean>`(${columns}) > (${sql.join(order.map((column) => last[column]))})`);
  }
  for (const column of order) query = query.orderBy(column);

  const found = await query
    .select(['id', SIZE_WITH_AMENDMENTS.as('size')])
    .limit(limit + 1)
    .execute();
  const page = withinSize(found.slice(0, limit), PAGE_SIZE);
  const ids = page.map(({ id }) => id);
  return { readings: await loadReadings(db, accountId, ids), next: nextAfter(page, found) };
}
