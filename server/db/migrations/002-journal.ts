// Moves what 1.0.0 stored into the journal. It has SQL of its own, since the rest of the server follows later schemas.
import { randomBytes } from 'node:crypto';

import { sql } from 'kysely';

import { editOfDocument, unsignedAmendments } from '../../../src/domain/journal/frozen';
import type { Db } from '../schema';

const owner = 'account_id TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE';

type OldRow = Record<
  'account_id' | 'id' | 'document' | 'profile_id' | 'snapshot' | 'note' | 'seq' | 'deleted',
  string
>;

interface Converted {
  entry: { id: string; profileId: string; kind: string; instant: number; about?: string; ordinal?: number };
  asPosted?: object;
}

const thousandths = (degrees: number) => Math.sign(degrees) * Math.round(Math.abs(degrees * 1000));

function convertProfile({ document }: OldRow): Converted[] {
  const posted = JSON.parse(document);
  const entry = editOfDocument({
    ...posted,
    createdAt: Date.parse(posted.createdAt),
    updatedAt: Date.parse(posted.updatedAt),
    users: posted.operators,
    items: posted.items.map((item: { lowC: number; highC: number }) => ({
      ...item,
      low: thousandths(item.lowC),
      high: thousandths(item.highC),
    })),
  });
  return [{ entry }];
}

function convertReading(row: OldRow): Converted[] {
  const [posted, note] = [JSON.parse(row.snapshot), JSON.parse(row.note)];
  const [, sign = '+', hours = 0, minutes = 0] = /([+-])(\d\d):(\d\d)$/.exec(posted.takenAt) ?? [];
  const entry = {
    id: row.id,
    profileId: row.profile_id,
    userId: posted.operatorId,
    userName: posted.operatorName,
    itemId: posted.itemId,
    label: posted.labelSnapshot,
    low: thousandths(posted.lowC),
    high: thousandths(posted.highC),
    value: thousandths(posted.valueC),
    result: posted.result,
    instant: Date.parse(posted.takenAt),
    offsetMin: Number(sign + (Number(hours) * 60 + Number(minutes))),
    source: posted.source,
    probeId: posted.probeId,
    probeName: posted.probeName,
    note: null,
    ordinal: Number(row.seq),
    kind: 'reading',
  };
  // The fields that the entry would give back in another spelling.
  const respelled = [
    ...(/\.\d{3}(?!-00:00)[+-]/.test(posted.takenAt) ? [] : ['takenAt']),
    ...['lowC', 'highC', 'valueC'].filter((field) => posted[field] !== thousandths(posted[field]) / 1000),
  ];
  const asPosted = Object.fromEntries(respelled.map((field) => [field, posted[field]]));
  const amendments = unsignedAmendments({ ...entry, note, deleted: Number(row.deleted) === 1 });
  return [
    { entry, asPosted: { ...asPosted, ...(note === '' && { note }) } },
    ...amendments.map((amendment) => ({ entry: amendment })),
  ];
}

/** Nothing is checked again: what was accepted once is kept. */
async function convertRecords(db: Db) {
  await sql`UPDATE sign_ins SET used_at = ${Date.now()}`.execute(db);
  const mark = randomBytes(9).toString('base64url');
  const arrivals = new Map<string, number>();

  function valuesOf(account: string, { entry, asPosted = {} }: Converted) {
    arrivals.set(account, (arrivals.get(account) ?? 0) + 1);
    const { id, profileId, kind, instant, about = null, ordinal = null } = entry;
    const body = JSON.stringify(entry);
    return sql`(${account}, ${profileId}, ${arrivals.get(account)}, ${mark}, ${id}, 1, ${kind},
      ${kind === 'edit' ? profileId : about}, ${kind === 'reading' ? instant : null}, ${ordinal},
      ${body.length}, ${JSON.stringify(asPosted)}, ${body})`;
  }

  for (const [table, size, convert] of [
    ['documents', 10, convertProfile],
    ['readings', 250, convertReading],
  ] as const) {
    for (let after = { account_id: '', id: '' }; ;) {
      const { rows } = await sql<OldRow>`SELECT * FROM ${sql.table(table)}
        WHERE (account_id, id) > (${after.account_id}, ${after.id}) ORDER BY account_id, id LIMIT ${size}`.execute(
        db,
      );
      if (rows.length === 0) break;
      const values = rows.flatMap((row) => convert(row).map((made) => valuesOf(row.account_id, made)));
      await sql`INSERT INTO entries VALUES ${sql.join(values)}`.execute(db);
      after = rows.at(-1)!;
    }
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
  `INSERT INTO streams
    SELECT account_id, profile_id, CAST(max(arrival) AS TEXT) || '.' || max(mark), count(taken_at),
      count(*) FILTER (WHERE role = 'deletion'), max(taken_at)
    FROM entries GROUP BY account_id, profile_id`,
  'UPDATE accounts SET last_arrival = (SELECT count(*) FROM entries WHERE account_id = accounts.id)',
  'DROP TABLE readings',
];
