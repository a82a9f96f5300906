// Gives padded edits to the backup file's reader and to the server, and prints what became of them.
import { createHash, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { addAccount } from '../../server/accounts';
import { openDatabase } from '../../server/db/open';
import { createAppender } from '../../server/journal/append';
import { findNews } from '../../server/journal/news';
import { pageOfProfiles } from '../../server/profiles';
import { findReading } from '../../server/readings';
import { FORMAT, sealOf } from '../../src/domain/backup/file/format';
import { editFor } from '../../src/domain/journal/editFor';
import type { Entry } from '../../src/domain/journal/entry';
import { backupFileOn } from './backupFile';
import { aProfile, aReading, NOON } from './builders';
import { createTestCore } from './core';
import { newDataDir } from './server';
import { ACCOUNT } from './syncApi';

const profile = aProfile();
const stamp = { instant: NOON, offsetMin: 0 };
const edit = editFor(profile, [], stamp)!;

const paddedWith = (pad: string) =>
  JSON.stringify({ ...edit, id: randomUUID() }).replace('"set":{', `"set":{"pad":${pad},`);

async function previewOf(edits: number, objects: number) {
  const profiles = [{ ids: [profile.id], name: profile.name, readings: 0, others: edits }];
  const lines = Array.from({ length: edits }, () => paddedWith(`[${'{},'.repeat(objects)}{}]`));
  const body = gzipSync(
    `${[JSON.stringify({ format: FORMAT, version: 1, ...stamp, profiles }), ...lines].join('\n')}\n`,
  );
  return backupFileOn(await createTestCore())
    .preview(Buffer.concat([body, sealOf(createHash('sha256').update(body).digest())]))
    .then(
      (preview) => preview.profiles[0]!.name,
      (error) => error.message,
    );
}

/** Stores many copies of an entry with this body, whatever its size, as 1.1.0 would have. Then it stores the entry. */
async function serverWith(count: number, body: string, entry: Entry = edit) {
  const { db } = await openDatabase({ dataDir: newDataDir() });
  await addAccount(db, ACCOUNT.email, ACCOUNT.password);
  const { id: accountId } = await db.selectFrom('accounts').select('id').executeTakeFirstOrThrow();
  const copies = Array.from({ length: count }, () => ({ ...entry, id: randomUUID() }));
  await createAppender(db, accountId)([{ entries: [...copies, entry] }]);
  await sql`PRAGMA synchronous = OFF`.execute(db);
  for (const { id } of copies)
    await db.updateTable('entries').set({ body, size: body.length }).where('id', '=', id).execute();
  return { db, accountId };
}

async function serverWithPaddedEdits() {
  const { db, accountId } = await serverWith(40, paddedWith(`"${'x'.repeat(7.5e6)}"`));
  const { profiles } = await pageOfProfiles(db, accountId, { limit: 20 });
  let fetched = 0;
  for (let cursor: string | null = null, more = true; more;) {
    const news = await findNews(db, accountId, { profiles: [{ id: profile.id, cursor }], limit: 500 });
    fetched += news.profiles[0]!.entries.length;
    [cursor, more] = [news.profiles[0]!.cursor, news.more];
  }
  await db.destroy();
  return { listed: profiles[0]!.name, fetched };
}

/** Each is just within the limit, and is padded in a field that is kept when it is read. */
async function listAmongLargeEdits() {
  const { db, accountId } = await serverWith(
    200,
    JSON.stringify({ ...edit, id: randomUUID(), by: 'x'.repeat(1.9e6) }),
  );
  const { profiles } = await pageOfProfiles(db, accountId, { limit: 20 });
  await db.destroy();
  return profiles[0]!.name;
}

async function readAmongLargeDeletions() {
  const reading = { ...aReading(profile), kind: 'reading', ordinal: 1 };
  const deletion = { id: randomUUID(), profileId: profile.id, kind: 'deletion', about: reading.id, ...stamp };
  const { db, accountId } = await serverWith(
    200,
    JSON.stringify({ ...deletion, reason: 'x'.repeat(1.9e6) }),
    deletion,
  );
  await createAppender(db, accountId)([{ entries: [reading] }]);
  const { deleted } = await findReading(db, accountId, reading.id);
  await db.destroy();
  return deleted;
}

async function main() {
  const files = {
    filePastLimit: await previewOf(8, 1_300_000),
    fileWithinLimit: await previewOf(150, 49_000),
  };
  const server = {
    ...(await serverWithPaddedEdits()),
    listedAmongLarge: await listAmongLargeEdits(),
    deletedAmongLarge: await readAmongLargeDeletions(),
  };
  console.log(JSON.stringify({ ...files, ...server }));
}

void main();
