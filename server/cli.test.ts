import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { aProfile } from '../test/support/builders';
import { newDataDir, runCli, startServer } from '../test/support/server';
import {
  aWireReading,
  closeAfter,
  EMAIL,
  onBothDatabases,
  openServer,
  PASSWORD,
} from '../test/support/serverHarness';
import type { Storage } from './db/open';

const account = ({ dataDir, databaseUrl }: Storage, args: string[], input?: string) =>
  runCli(['account', ...args, '--data', dataDir], { input, env: { DATABASE_URL: databaseUrl } });

async function assertRefused(run: ReturnType<typeof runCli>, advice: RegExp) {
  const { status, output } = await run;
  assert.equal(status, 1, output);
  assert.match(output, advice);
  assert.doesNotMatch(output, /\n +at |hunter2/);
}

async function running(t: TestContext, storage?: Storage) {
  const server = await startServer(storage);
  closeAfter(t, server.stop);
  return server;
}

const post = (url: string, body: object, token = '') =>
  fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify(body),
  });

onBothDatabases(
  'every acknowledged reading survives kill -9, and none of them is logged',
  async (t, storage) => {
    const server = await running(t, storage);
    await server.addAccount(EMAIL, PASSWORD);
    const { token } = await (
      await post(`${server.url}/auth/login`, { email: EMAIL, password: PASSWORD })
    ).json();

    const profile = aProfile();
    const acknowledged: string[] = [];
    async function postUntilKilled() {
      for (;;) {
        const reading = aWireReading(profile);
        const reply = await post(`${server.url}/readings`, reading, token).catch(() => null);
        if (!reply) return;
        assert.equal(reply.status, 200);
        if (acknowledged.push(reading.id) === 200) await server.kill();
      }
    }
    await Promise.all(Array.from({ length: 16 }, postUntilKilled));

    const phone = await (await openServer(t, storage)).signIn();
    const kept = new Set((await phone.readings()).map(({ id }) => id));
    assert.ok(acknowledged.length >= 200);
    assert.deepEqual(
      acknowledged.filter((id) => !kept.has(id)),
      [],
    );
    for (const secret of [PASSWORD, token, acknowledged[0], profile.items[0]!.label])
      assert.ok(!server.output().includes(secret));
  },
);

onBothDatabases('two servers can start at once on an empty database', async (t, storage) => {
  const [first, second] = await Promise.all([running(t, storage), running(t, storage)]);
  await first.addAccount(EMAIL, PASSWORD);
  const { token } = await (
    await post(`${first.url}/auth/login`, { email: EMAIL, password: PASSWORD })
  ).json();
  assert.equal((await post(`${second.url}/readings`, aWireReading(aProfile()), token)).status, 200);
});

onBothDatabases(
  'an account that holds records is removed only when asked to destroy them',
  async (t, storage) => {
    const { signIn, login } = await openServer(t, storage);
    const phone = await signIn();
    await phone.push('/readings', aWireReading(aProfile()));

    await assertRefused(
      account(storage, ['remove', EMAIL]),
      /holds 1 profile and 1 reading.*--delete-records/,
    );
    assert.equal((await phone.readings()).length, 1);

    assert.equal((await account(storage, ['remove', EMAIL, '--delete-records'])).status, 0);
    assert.equal((await login()).statusCode, 401);
  },
);

test('an account is added, given a new password and removed while the server runs', async (t) => {
  const storage = { dataDir: newDataDir() };
  const { login } = await openServer(t, storage);
  const email = 'bar@example.com';

  await account(storage, ['add', email], ' spaces count \r\nignored\n');
  await assertRefused(account(storage, ['add', email], PASSWORD), /already has an account/);
  assert.equal((await login(email, ' spaces count ')).statusCode, 200);

  await account(storage, ['password', email], 'another password');
  assert.equal((await login(email, 'another password')).statusCode, 200);

  assert.deepEqual(await account(storage, ['remove', email]), { status: 0, output: `Removed ${email}\n` });
  assert.equal((await login(email, 'another password')).statusCode, 401);
});

test('a mistaken account command says what is wrong', async () => {
  const storage = { dataDir: newDataDir() };
  await assertRefused(account(storage, ['add', 'kitchen'], PASSWORD), /like name@example.com/);
  await assertRefused(account(storage, ['add', EMAIL], 'hunter2'), /8 to 200 characters/);
  await assertRefused(account(storage, ['add', EMAIL]), /No password was given/);
  await assertRefused(account(storage, ['password', EMAIL], PASSWORD), /no account for .*haccp-log\.db/);
});

test('serve listens on loopback, and a mistaken start says what is wrong', async (t) => {
  const { url } = await running(t);
  assert.match(url, /^http:\/\/127\.0\.0\.1:[1-9]\d*$/);

  const serve = (args: string[], env = {}) =>
    runCli(['serve', '--data', newDataDir(), ...args], { env: { PORT: '0', ...env } });
  const { port } = new URL(url);
  await assertRefused(serve([], { PORT: port }), new RegExp(`Port ${port} is in use`));
  await assertRefused(serve(['--port', '70000']), /--port.*0 to 65535/);
  await assertRefused(serve([], { PORT: 'http' }), /PORT.*0 to 65535/);
  await assertRefused(serve(['--prot', '1']), /unknown option '--prot'/);
  await assertRefused(serve(['--host', '']), /--host.*cannot be empty/);
  await assertRefused(serve(['--trust-proxy', 'true']), /--trust-proxy.*"loopback"/);
  await assertRefused(serve(['--data', __filename]), /Cannot open .*cli\.test\.ts/);
  await assertRefused(serve([], { DATABASE_URL: 'mysql:hunter2' }), /like postgres:/);
});

test("a password file's byte-order mark is no part of the password", async (t) => {
  const storage = { dataDir: newDataDir() };
  assert.equal((await account(storage, ['add', EMAIL], `\uFEFF${PASSWORD}\r\n`)).status, 0);
  await (await openServer(t, storage)).signIn();
});
