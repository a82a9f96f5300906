import { sql } from 'kysely';

import type { WholeWireProfile } from '../../../src/domain/backup/wire';
import { appendPosts } from '../../journal/append';
import { postOfDocument, postOfReading } from '../../journal/posts';
import type { Db } from '../schema';

const owner = 'account_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE';

const PAGE = 500;

interface OldReading extends Record<'account_id' | 'id' | 'profile_id' | 'snapshot' | 'note', string> {
  seq: number | string;
  deleted: number;
}

/** Goes through a table whose key is `account_id` and `id`, a page at a time. */
async function* pagesOf<Row extends { account_id: string; id: string }>(db: Db, table: string, size: number) {
  for (let after: Pick<Row, 'account_id' | 'id'> | undefined = { account_id: '', id: '' }; after;) {
    const { rows }: { rows: Row[] } = await sql<Row>`SELECT * FROM ${sql.table(table)}
      WHERE (account_id, id) > (${after.account_id}, ${after.id}) ORDER BY account_id, id LIMIT ${size}`.execute(
      db,
    );
    yield rows;
    after = rows.at(-1);
  }
}

/** Nothing is checked again: what was accepted once is kept. */
async function convertRecords(db: Db) {
  await db.updateTable('sign_ins').set({ used_at: Date.now() }).execute();
  for await (const rows of pagesOf<{ account_id: string; id: string; document: string }>(
    db,
    'documents',
    10,
  )) {
    const posts = rows.map((row) =>
      postOfDocument(row.account_id, JSON.parse(row.document) as WholeWireProfile),
    );
    await appendPosts(db, posts);
  }
  for await (const rows of pagesOf<OldReading>(db, 'readings', PAGE)) {
    const posts = rows.map(({ account_id, id, profile_id, snapshot, note, deleted, seq }) =>
      postOfReading(account_id, {
        ...JSON.parse(snapshot),
        id,
        profileId: profile_id,
        note: JSON.parse(note),
        deleted: deleted === 1,
        seq: Number(seq),
      }),
    );
    await appendPosts(db, posts);
  }
}

export const journal = [
  'ALTER TABLE accounts ADD COLUMN last_arrival BIGINT NOT NULL DEFAULT 0',
  'ALTER TABLE sign_ins ADD COLUMN used_at BIGINT NOT NULL DEFAULT 0',
  // A server of the last release that still runs beside this one then fails, and its phones try again.
  'ALTER TABLE profiles RENAME TO documents',

  `CREATE TABLE streams (
    ${owner},
    profile_id TEXT NOT NULL,
    last_cursor TEXT,
    reading_count BIGINT NOT NULL DEFAULT 0,
    deleted_count BIGINT NOT NULL DEFAULT 0,
    last_reading_at BIGINT,
    PRIMARY KEY (account_id, profile_id))`,

  `CREATE TABLE entries (
    ${owner},
    profile_id TEXT NOT NULL,
    arrival BIGINT NOT NULL,
    mark TEXT NOT NULL,
    id TEXT NOT NULL,
    copy INTEGER NOT NULL,
    role TEXT,
    about TEXT,
    taken_at BIGINT,
    seq BIGINT,
    size INTEGER NOT NULL,
    as_posted TEXT,
    body TEXT NOT NULL,
    PRIMARY KEY (account_id, id, copy))`,
  'CREATE UNIQUE INDEX entries_by_arrival ON entries (account_id, profile_id, arrival)',
  'CREATE INDEX entries_about ON entries (account_id, about) WHERE about IS NOT NULL',
  'CREATE INDEX readings_by_time ON entries (account_id, profile_id, taken_at, seq, id) WHERE taken_at IS NOT NULL',

  convertRecords,
  'DROP TABLE readings',
];
