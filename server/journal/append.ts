// The one way into the store. Entries are numbered by arrival within their account, and never change.
import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { sql, type Insertable } from 'kysely';

import { entryToWire } from '../../src/domain/backup/wireEntries';
import type { Entry } from '../../src/domain/journal/entry';
import type { ReadingEntry } from '../../src/domain/journal/readingEntry';
import { ENTRY_LIMIT, isOversized, LARGEST_ENTRY } from '../../src/domain/journal/size';
import { batched } from '../batched';
import { entriesOf, type Db, type Role, type Tables } from '../db/schema';
import { inChunks } from '../paging';
import { Refusal } from '../refusal';
import { writeCursor } from './news';

export interface Post {
  /** If the first is refused, none is kept. */
  entries: Entry[];
  /** Set unless it came by `POST /entries`: the posted fields that the first entry spells differently. */
  asPosted?: object;
}

type AppendResult = 'added' | 'repeated' | Refusal;

type Row = Insertable<Tables['entries']>;
type Stream = Required<Insertable<Tables['streams']>>;

const ROLES: Role[] = ['reading', 'note', 'deletion', 'edit', 'join', 'apart'];

function aboutOf(entry: Entry) {
  if (['edit', 'join', 'apart'].includes(entry.kind)) return entry.profileId;
  return ((entry.kind === 'note' || entry.kind === 'deletion') && entry.about) || null;
}

/** The first field of `POST /readings` that a second copy would alter, the note and the order of storing aside. */
export function alteredField(stored: Entry, sent: Entry): string | undefined {
  // A script that posts what it got from `GET /readings` has no `phoneId` or `extra` to compare.
  const unshown = !(stored.phoneId && sent.phoneId) && { phoneId: undefined };
  const [before, after] = [stored, sent].map((reading): Record<string, unknown> =>
    entryToWire({ ...(reading as ReadingEntry), ...unshown, note: null, ordinal: 0 }),
  );
  return Object.keys(before!).find((field) => !isDeepStrictEqual(before![field], after![field]));
}

/** Why this entry cannot have the id of one that is stored. */
function conflictBetween(stored: Entry, sent: Entry): Refusal | null {
  if (stored.kind === 'reading' && sent.kind === 'reading') {
    const field = alteredField(stored, sent);
    const reason = 'A stored reading can change only its note and deletion mark';
    return field ? new Refusal('conflict', reason, field) : null;
  }
  // An entry that no phone wrote has an id made from its content, so the same id is the same entry.
  const same = stored.kind === sent.kind && (!sent.phoneId || isDeepStrictEqual(stored, sent));
  return same ? null : new Refusal('conflict', 'Another entry has this id', 'id');
}

/** An entry that was stored before there was a size limit is never read again. It only keeps its id. */
const BODY = sql<string>`CASE WHEN size > ${LARGEST_ENTRY} THEN '{}' ELSE body END`.as('body');

/** The account's stored entries that have the same ids as these, and the deletions of their readings. */
async function findRelated(db: Db, accountId: string, entries: Entry[]) {
  const held = new Map<string, Entry>();
  const deleted = new Set<string>();
  const ids = entries.flatMap(({ id, kind, about }) => (kind === 'deletion' && about ? [id, about] : id));
  const ofAccount = entriesOf(db, accountId);
  for (const chunk of inChunks(ids)) {
    const stored = await ofAccount.select(['id', BODY]).where('id', 'in', chunk).execute();
    for (const { id, body } of stored) held.set(id, JSON.parse(body));
    const deletions = ofAccount.select('about').where('about', 'in', chunk).where('role', '=', 'deletion');
    for (const { about } of await deletions.execute()) deleted.add(about!);
  }
  return { held, deleted };
}

async function write(db: Db, accountId: string, rows: Row[], streams: Stream[]) {
  for (const chunk of inChunks(rows)) await db.insertInto('entries').values(chunk).execute();
  for (const chunk of inChunks(streams)) {
    await db
      .insertInto('streams')
      .values(chunk)
      .onConflict((conflict) =>
        conflict.columns(['account_id', 'profile_id']).doUpdateSet({
          last_cursor: sql`coalesce(excluded.last_cursor, streams.last_cursor)`,
          reading_count: sql`streams.reading_count + excluded.reading_count`,
          deleted_count: sql`streams.deleted_count + excluded.deleted_count`,
          last_reading_at: sql`CASE WHEN excluded.last_reading_at > streams.last_reading_at
            THEN excluded.last_reading_at ELSE coalesce(streams.last_reading_at, excluded.last_reading_at) END`,
        }),
      )
      .execute();
  }
  await db
    .updateTable('accounts')
    .set({ last_arrival: rows.at(-1)!.arrival })
    .where('id', '=', accountId)
    .execute();
}

/** Holds the account until the commit, so that its arrivals become visible in the order of their numbers. */
export async function lockAccount(db: Db, accountId: string): Promise<number> {
  const account = await db
    .updateTable('accounts')
    .set({ last_arrival: sql.ref('last_arrival') })
    .where('id', '=', accountId)
    .returning('last_arrival')
    .executeTakeFirst();
  if (!account) throw new Refusal('unauthorized', 'Sign in again');
  return Number(account.last_arrival);
}

/** Needs a transaction. Gives an outcome for each post. */
export async function appendPosts(db: Db, accountId: string, posts: Post[]): Promise<AppendResult[]> {
  const last = await lockAccount(db, accountId);
  const sent = posts.flatMap(({ entries }) => entries);
  const { held, deleted } = await findRelated(db, accountId, sent);
  const mark = randomBytes(9).toString('base64url');
  const rows: Row[] = [];
  const streams = new Map<string, Stream>();

  function growthOf({ profileId }: Entry) {
    const none = { last_cursor: null, reading_count: 0, deleted_count: 0, last_reading_at: null };
    if (!streams.has(profileId))
      streams.set(profileId, { account_id: accountId, profile_id: profileId, ...none });
    return streams.get(profileId)!;
  }

  function count(entry: Entry) {
    if (entry.kind === 'reading') {
      const growth = growthOf(entry);
      growth.reading_count++;
      growth.deleted_count += Number(deleted.has(entry.id));
      growth.last_reading_at = Math.max(growth.last_reading_at ?? -Infinity, entry.instant);
    } else if (entry.kind === 'deletion' && entry.about && !deleted.has(entry.about)) {
      deleted.add(entry.about);
      const reading = held.get(entry.about);
      if (reading?.kind === 'reading') growthOf(reading).deleted_count++;
    }
  }

  function add(entry: Entry, asPosted?: object): AppendResult {
    const stored = held.get(entry.id);
    if (stored) return conflictBetween(stored, entry) ?? 'repeated';

    const isReading = entry.kind === 'reading';
    const arrival = last + rows.length + 1;
    const body = JSON.stringify(entry);
    rows.push({
      account_id: accountId,
      profile_id: entry.profileId,
      arrival,
      mark,
      id: entry.id,
      copy: 1,
      role: ROLES.find((role) => role === entry.kind) ?? null,
      about: aboutOf(entry),
      taken_at: isReading ? entry.instant : null,
      seq: isReading ? (entry.ordinal as number) : null,
      size: body.length,
      as_posted: asPosted ? JSON.stringify(asPosted) : null,
      body,
    });
    growthOf(entry).last_cursor = writeCursor({ arrival, mark });
    count(entry);
    held.set(entry.id, entry);
    return 'added';
  }

  const outcomes = posts.map(({ entries, asPosted }) => {
    if (entries.some(isOversized)) return new Refusal('too_large', ENTRY_LIMIT, 'body');
    const [first, ...others] = entries;
    const outcome = add(first!, asPosted);
    if (!(outcome instanceof Refusal)) for (const entry of others) add(entry, asPosted && {});
    return outcome;
  });
  if (rows.length > 0) await write(db, accountId, rows, [...streams.values()]);
  return outcomes;
}

/** An account's requests that arrive together share a commit. Each resolves only once its entries are on disk. */
export const createAppender = (db: Db, accountId: string) =>
  batched(async (requests: Post[][]) => {
    const outcomes = await db.transaction().execute((tx) => appendPosts(tx, accountId, requests.flat()));
    return requests.map((posts) => outcomes.splice(0, posts.length));
  });

export type Appender = ReturnType<typeof createAppender>;
