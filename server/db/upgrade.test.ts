// FULL=1 upgrades 100,000 readings.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { profileToWire, type BackedUpProfile, type WireReading } from '../../src/domain/backup/wire';
import { aProfile, aReading, NOON } from '../../test/support/builders';
import { aWireReading, EMAIL, onBothDatabases, openServer, PASSWORD } from '../../test/support/serverHarness';
import { inChunks } from '../paging';
import { hashNewPassword } from '../passwords';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations';
import type { Storage } from './open';
import { postgresAt } from './postgres';
import { sqliteIn } from './sqlite';

const COUNT = process.env.FULL ? 100_000 : 1200;

const profile = aProfile();
const readings = Array.from({ length: COUNT }, (_, seq) =>
  aWireReading(profile, {
    seq,
    instant: NOON + seq,
    note: seq % 7 ? null : `Moved ${seq}`,
    deleted: seq % 10 === 0,
  }),
);

const engineOf = ({ dataDir, databaseUrl }: Storage) =>
  databaseUrl ? postgresAt(databaseUrl) : sqliteIn(dataDir);

/** A database as 1.0.0 left it. */
async function writeReleased(storage: Storage) {
  const engine = engineOf(storage);
  await migrate(engine, MIGRATIONS.slice(0, 1));
  const account = randomUUID();
  const rowOf = ({ id, clientId: _, profileId, seq, note, deleted, ...snapshot }: WireReading) =>
    sql`(${sql.join([account, id, profileId, Date.parse(snapshot.takenAt), seq, Number(deleted), JSON.stringify(snapshot), JSON.stringify(note)])})`;
  const statements = [
    sql`INSERT INTO accounts VALUES (${account}, ${EMAIL}, ${await hashNewPassword(PASSWORD)})`,
    sql`INSERT INTO profiles VALUES (${account}, ${profile.id}, ${JSON.stringify(profileToWire(profile, 3))}, '', 3)`,
    ...inChunks(readings).map((chunk) => sql`INSERT INTO readings VALUES ${sql.join(chunk.map(rowOf))}`),
  ];
  for (const statement of statements) await statement.execute(engine.db);
  await engine.db.destroy();
}

onBothDatabases(
  'an upgrade that is killed before its commit loses nothing, and runs again',
  async (t, storage) => {
    await writeReleased(storage);
    const killedUpgrade = `
    const { migrate } = require('./migrate');
    const [first, second] = require('./migrations').MIGRATIONS;
    const { dataDir, databaseUrl } = ${JSON.stringify(storage)};
    const engine = databaseUrl ? require('./postgres').postgresAt(databaseUrl) : require('./sqlite').sqliteIn(dataDir);
    migrate(engine, [first, [...second, () => process.kill(process.pid, 'SIGKILL')]]);`;
    const killed = spawnSync(process.execPath, ['--require', 'tsx/cjs', '-e', killedUpgrade], {
      cwd: __dirname,
    });
    assert.equal(killed.signal, 'SIGKILL', String(killed.stderr));

    const phone = await (await openServer(t, storage)).signIn();
    assert.deepEqual(await phone.readings('limit=1000'), readings);
    const [{ lastReadingAt: _, ...listed }] = (await phone.profiles()) as [BackedUpProfile];
    assert.deepEqual(listed, {
      ...profileToWire(profile, 3),
      readingCount: COUNT * 0.9,
      deletedCount: COUNT / 10,
    });
    const { entries } = await phone.news(profile.id, null, 1000);
    assert.equal(entries.length, 1 + COUNT + Math.ceil(COUNT / 7) + COUNT / 10);
  },
);

onBothDatabases(
  'a reading that 1.1.0 stored twice is kept once, as its phone wrote it',
  async (t, storage) => {
    const engine = engineOf(storage);
    await migrate(engine, MIGRATIONS.slice(0, 2));
    const account = randomUUID();
    const stripped = { ...aReading(profile), kind: 'reading', ordinal: 1 };
    const whole = { ...stripped, phoneId: randomUUID(), doubts: ['unstable'] };
    const rowOf = (copy: number, body: object, takenAt: number | null) =>
      sql`(${account}, ${profile.id}, ${copy}, 'mark', ${whole.id}, ${copy}, 'reading', NULL, ${takenAt}, ${takenAt && 1}, 1, NULL, ${JSON.stringify(body)})`;
    for (const statement of [
      sql`INSERT INTO accounts VALUES (${account}, ${EMAIL}, ${await hashNewPassword(PASSWORD)}, 2)`,
      sql`INSERT INTO streams VALUES (${account}, ${profile.id}, '2.mark', 1, 0, ${NOON})`,
      sql`INSERT INTO entries VALUES ${rowOf(1, stripped, NOON)}, ${rowOf(2, whole, null)}`,
    ])
      await statement.execute(engine.db);
    await engine.db.destroy();

    const phone = await (await openServer(t, storage)).signIn();
    assert.deepEqual((await phone.news(profile.id)).entries, [whole]);
    assert.deepEqual(
      (await phone.readings()).map(({ id }) => id),
      [whole.id],
    );
  },
);
