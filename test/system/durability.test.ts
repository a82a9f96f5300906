// FULL=1 runs these with 10,000 readings.
import assert from 'node:assert/strict';
import { request as httpRequest } from 'node:http';
import { test, type TestContext } from 'node:test';

import { countReadings } from '../../src/db/readings/tallies';
import { MINUTE_MS } from '../../src/domain/basics/time';
import { addNote, markDeleted } from '../support/amendments';
import { createPhone, type Phone } from '../support/backup';
import { aProfile, aReading, chilledItems, NOON } from '../support/builders';
import { patientSyncApi, serveForTest } from '../support/loopback';
import { wholeCsv } from '../support/outlets';
import { createRandom } from '../support/random';
import { NEEDS_POSTGRES, newPostgresDatabase, startServer, type TestServer } from '../support/server';
import { ACCOUNT } from '../support/syncApi';

const COUNT = process.env.FULL ? 10_000 : 240;
/** Few enough at a time that each reading goes by the plain route, unless a fault leaves a backlog. */
const AT_A_TIME = 4;
const KILLS = process.env.FULL ? 12 : 3;
const FAULTS = ['lost reply', '500', '429'] as const;

/** Stands between the phone and the servers, which take turns, and spoils some of the posts. */
async function startFaultProxy(t: TestContext, servers: TestServer[], databaseUrl?: string) {
  const random = createRandom(11);
  const seen = { 'lost reply': 0, '500': 0, '429': 0, '401': 0, kill: 0 };
  let turn = 0;
  let posts = 0;
  let restarted = Promise.resolve();

  function faultForPost() {
    if (++posts === COUNT / 2) return '401';
    if (posts % Math.floor(COUNT / KILLS) === 7) return 'kill';
    return random.chance(0.06) ? random.pick(FAULTS) : null;
  }

  async function killAndRestart(index: number) {
    // The wait spreads the kills over the time before, during and after the commit.
    await new Promise((resolve) => setTimeout(resolve, random.below(5)));
    await servers[index]!.kill();
    servers[index] = await startServer({ dataDir: servers[index]!.dataDir, databaseUrl });
  }

  const url = await serveForTest(t, async (request, response) => {
    await restarted;
    const fault = request.method === 'POST' && request.url !== '/auth/login' ? faultForPost() : null;
    if (fault) seen[fault]++;
    if (Number(fault)) return void response.writeHead(Number(fault)).end();

    const index = turn++ % servers.length;
    const { method, headers } = request;
    const onward = httpRequest(servers[index]!.url + request.url, { method, headers }, (reply) => {
      if (fault === 'lost reply') return void reply.resume().on('end', () => response.destroy());
      reply.on('error', () => response.destroy()).pipe(response.writeHead(reply.statusCode!, reply.headers));
    });
    request.pipe(onward.on('error', () => response.destroy()));
    if (fault === 'kill') restarted = killAndRestart(index);
  });
  return { url, seen, restarted: () => restarted };
}

function aYearOfReadings() {
  const random = createRandom(7);
  const profile = aProfile({ items: chilledItems(['Crème brûlée', 'Ham, "sliced"', '=Soup 🍲']) });
  const readings = Array.from({ length: COUNT }, () => {
    const item = random.pick(profile.items);
    return aReading(profile, {
      itemId: item.id,
      label: item.label,
      value: random.below(9000) - 2000,
      // Few enough instants that many readings share one, which only the order of storing tells apart.
      instant: NOON - random.below(COUNT / 4) * 200 * MINUTE_MS,
      offsetMin: random.pick([0, -300, 345]),
      note: random.chance(0.1) ? 'Moved,\n"walk-in"' : null,
    });
  });
  return { profile, readings, random };
}

async function backUpAndRestore(t: TestContext, servers: TestServer[], databaseUrl?: string) {
  await servers[0]!.addAccount(ACCOUNT.email, ACCOUNT.password);
  const proxy = await startFaultProxy(t, servers, databaseUrl);
  const { profile, readings, random } = aYearOfReadings();
  const phone = await createPhone(patientSyncApi);
  await phone.save(profile);

  // Only the queue's own timers move it on, while the kitchen goes on storing, adding notes and deleting.
  const waits = async () => Object.values(await phone.backup.countWaiting()).some(Boolean);
  for (let pass = 0; pass * AT_A_TIME < COUNT || (await waits()); pass++) {
    assert.ok(pass < COUNT, `The queue is stuck: ${phone.status().problem}`);
    if (phone.status().signIn !== 'in') await phone.signIn(proxy.url);
    const fresh = readings.slice(pass * AT_A_TIME, (pass + 1) * AT_A_TIME);
    await phone.store(...fresh);
    if (fresh[0] && random.chance(0.3)) await addNote(phone.sql, fresh[0], 'Discarded');
    if (fresh[1] && random.chance(0.1)) await markDeleted(phone.sql, fresh[1]);
    await phone.idle();
    await phone.clock.advance(5 * MINUTE_MS);
    await phone.idle();
  }
  await proxy.restarted();
  t.diagnostic(`${COUNT} readings through ${JSON.stringify(proxy.seen)}`);
  assert.ok(Object.values(proxy.seen).every((count) => count > 0));
  assert.ok(!phone.reports.includes('backup_lost_data'), 'The server lost entries that it had given out');

  const fresh = await createPhone(patientSyncApi);
  await fresh.signIn(servers.at(-1)!.url);
  const [listed, ...others] = await fresh.backup.listBackedUp();
  assert.deepEqual([listed!.readingCount + listed!.deletedCount, others], [COUNT, []]);
  await fresh.restoreAll();

  const filter = { profileId: profile.id };
  const recordsOn = async (device: Phone) => ({
    ids: device.sql.raw.prepare('SELECT id, deleted FROM readings ORDER BY id').all(),
    counts: await device.db.run((sql) => countReadings(sql, filter)),
    csv: await wholeCsv(device, filter, 'C'),
  });
  const original = await recordsOn(phone);
  assert.ok(original.counts.deleted > 0 && original.csv.includes('Discarded'));
  assert.deepEqual(await recordsOn(fresh), original);
}

test('queued readings arrive exactly once through every fault, and a new phone gets the same CSV', async (t) => {
  const servers = [await startServer()];
  t.after(() => servers[0]!.stop());
  await backUpAndRestore(t, servers);
});

test('the same holds with two servers on one PostgreSQL', NEEDS_POSTGRES, async (t) => {
  const { url: databaseUrl, drop } = await newPostgresDatabase();
  const servers = await Promise.all([startServer({ databaseUrl }), startServer({ databaseUrl })]);
  t.after(() => Promise.all(servers.map((server) => server.stop())).then(drop));
  await backUpAndRestore(t, servers, databaseUrl);
});

test('a server that starts again with an empty database gets everything again', async (t) => {
  let server = await startServer();
  t.after(() => server.stop());
  await server.addAccount(ACCOUNT.email, ACCOUNT.password);
  const phone = await createPhone(patientSyncApi);
  const profile = aProfile();
  await phone.save(profile);
  await phone.store(aReading(profile), aReading(profile));
  await phone.signIn(server.url);
  await phone.idle();

  await server.stop();
  server = await startServer({ port: Number(new URL(server.url).port) });
  await server.addAccount(ACCOUNT.email, ACCOUNT.password);
  await phone.backup.backUpNow();
  assert.equal(phone.status().signIn, 'expired');
  await phone.signIn(server.url);
  await phone.idle();

  const [listed] = await phone.backup.listBackedUp();
  assert.deepEqual([listed?.name, listed?.readingCount], [profile.name, 2]);
});
