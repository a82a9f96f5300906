import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { sql } from 'kysely';

import { aProfile } from '../../test/support/builders';
import { administerPostgres, NEEDS_POSTGRES, newDataDir } from '../../test/support/server';
import {
  aWireReading,
  closeAfter,
  onBothDatabases,
  openServer,
  postgresStorage,
} from '../../test/support/serverHarness';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './open';
import { DATABASE_FILE } from './sqlite';

const NEXT = ['CREATE TABLE later (id TEXT)'];

onBothDatabases(
  'a migration that fails leaves nothing behind, and a good one runs once',
  async (t, storage) => {
    const engine = await openDatabase(storage);
    closeAfter(t, () => engine.db.destroy());
    await assert.rejects(migrate(engine, [...MIGRATIONS, [...NEXT, 'NOT SQL']]), /syntax/);
    await migrate(engine, [...MIGRATIONS, NEXT]);
    await migrate(engine, [...MIGRATIONS, NEXT]);
    assert.deepEqual((await sql`SELECT id FROM later`.execute(engine.db)).rows, []);
  },
);

onBothDatabases('a database from a newer version is refused', async (t, storage) => {
  const engine = await openDatabase(storage);
  closeAfter(t, () => engine.db.destroy());
  await migrate(engine, [...MIGRATIONS, NEXT]);
  await assert.rejects(openDatabase(storage), /newer version of HACCP Log/);
});

test('a file that is no database is named, and left as it is', async () => {
  const dataDir = newDataDir();
  const [file, text] = [
    join(dataDir, DATABASE_FILE),
    'A letter that is long enough to have a header'.repeat(10),
  ];
  writeFileSync(file, text);
  await assert.rejects(openDatabase({ dataDir }), { message: `Cannot open ${file}: file is not a database` });
  assert.equal(readFileSync(file, 'utf8'), text);
});

test('SQLite waits for the disk at every commit', async (t) => {
  const { db } = await openServer(t);
  assert.deepEqual((await sql`PRAGMA synchronous`.execute(db)).rows, [{ synchronous: 2 }]);
});

test('only their owner can read the data files', { skip: process.platform === 'win32' }, async (t) => {
  const dataDir = join(newDataDir(), 'data');
  await openServer(t, { dataDir });
  const modeOf = (name: string) => statSync(join(dataDir, name)).mode & 0o777;
  assert.deepEqual(['.', ...readdirSync(dataDir)].map(modeOf), [0o700, 0o600, 0o600, 0o600]);
});

test('PostgreSQL waits for the disk even where its default is not to', NEEDS_POSTGRES, async (t) => {
  const storage = await postgresStorage(t);
  await administerPostgres(`ALTER DATABASE ${storage.name} SET synchronous_commit = off`);
  const { db } = await openServer(t, storage);
  assert.deepEqual((await sql`SHOW synchronous_commit`.execute(db)).rows, [{ synchronous_commit: 'on' }]);
});

test('a PostgreSQL database that cannot hold every script is refused', NEEDS_POSTGRES, async (t) => {
  await assert.rejects(openDatabase(await postgresStorage(t, 'LATIN1')), /ENCODING 'UTF8'/);
});

test('servers that start together on one PostgreSQL migrate it once', NEEDS_POSTGRES, async (t) => {
  const storage = await postgresStorage(t);
  const servers = await Promise.all(Array.from({ length: 4 }, () => openServer(t, storage)));
  assert.equal(
    (await servers[0]!.db.selectFrom('schema_versions').selectAll().execute()).length,
    MIGRATIONS.length,
  );
});

test(
  'two servers that get the same readings in opposite orders keep each once',
  NEEDS_POSTGRES,
  async (t) => {
    const storage = await postgresStorage(t);
    const phones = [
      await (await openServer(t, storage)).signIn(),
      await (await openServer(t, storage)).signIn(),
    ];
    const profile = aProfile();
    const readings = Array.from({ length: 300 }, (_, seq) => aWireReading(profile, { seq }));
    await Promise.all(
      readings.flatMap((reading, n) => [
        phones[0]!.push('/readings', reading),
        phones[1]!.push('/readings', readings.at(-1 - n)!),
      ]),
    );
    assert.deepEqual(await phones[0]!.readings(), readings);
  },
);

test('the server outlives a PostgreSQL outage, and its health check shows it', NEEDS_POSTGRES, async (t) => {
  const storage = await postgresStorage(t);
  const { app, signIn } = await openServer(t, storage);
  const phone = await signIn();
  await administerPostgres(`ALTER DATABASE ${storage.name} ALLOW_CONNECTIONS false`);
  await administerPostgres(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${storage.name}'`,
  );
  assert.equal((await app.inject('/health')).statusCode, 500);
  // A 401 here would sign the phone out over a passing fault.
  assert.equal((await phone.post('/readings', aWireReading(aProfile()))).statusCode, 500);

  await administerPostgres(`ALTER DATABASE ${storage.name} ALLOW_CONNECTIONS true`);
  await phone.push('/readings', aWireReading(aProfile()));
});
