import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { InjectOptions } from 'fastify';

import { MINUTE_MS } from '../../src/domain/basics/time';
import { EMAIL, openServer, PASSWORD, refusalIn } from '../../test/support/serverHarness';
import { addAccount } from '../accounts';

type Server = Awaited<ReturnType<typeof openServer>>;

// These addresses are only labels on injected requests; nothing is sent to them.
const [KITCHEN, STRANGER] = ['192.0.2.1', '198.51.100.7'];
const forwardedFor = (chain: string) => ({ headers: { 'x-forwarded-for': chain } });

/** How many of a burst of wrong passwords were checked at all. */
async function guess({ login }: Server, count: number, from: (n: number) => InjectOptions = () => ({})) {
  const replies = await Promise.all(
    Array.from({ length: count }, (_, n) => login(EMAIL, `guess ${n}`, from(n))),
  );
  return replies.filter(({ statusCode }) => statusCode !== 429).length;
}

test('ten wrong passwords stop sign-in for five minutes, and trying again does not prolong it', async (t) => {
  const server = await openServer(t);
  t.mock.timers.enable({ apis: ['Date'] });
  assert.equal(await guess(server, 30), 10);

  t.mock.timers.tick(4 * MINUTE_MS);
  const refused = await server.login(` ${EMAIL.toUpperCase()}`);
  assert.deepEqual(refusalIn(refused), [429, 'too_many_attempts', undefined]);
  assert.equal(refused.headers['retry-after'], '60');
  assert.match(refused.json().message, /in 1 minute\./);

  t.mock.timers.tick(MINUTE_MS);
  assert.equal((await server.login()).statusCode, 200);
});

test("one person's mistakes stop neither signed-in phones nor another account in the building", async (t) => {
  const server = await openServer(t);
  await addAccount(server.db, 'bar@example.com', PASSWORD);
  const phone = await server.signIn();
  await guess(server, 150);
  assert.equal((await phone.get('/profiles')).statusCode, 200);
  assert.equal((await server.login('bar@example.com')).statusCode, 200);
});

test('right passwords are not counted, even when they arrive at once', async (t) => {
  const server = await openServer(t);
  await Promise.all(Array.from({ length: 12 }, () => server.signIn()));
  assert.equal(await guess(server, 11), 10);
});

test('one sender cannot go on guessing by changing the account', async (t) => {
  const server = await openServer(t);
  assert.equal(
    await guess(server, 110, (n) => ({ body: { email: `${n}@example.com`, password: 'guess' } })),
    100,
  );
});

test('behind a named proxy each client has its own limit, whatever it claims to be', async (t) => {
  const server = await openServer(t, undefined, { trustProxy: 'loopback' });
  assert.equal(await guess(server, 15, (n) => forwardedFor(`203.0.113.${n}, ${STRANGER}`)), 10);
  assert.equal((await server.login(EMAIL, PASSWORD, forwardedFor(KITCHEN))).statusCode, 200);
  assert.deepEqual(server.logged, []);
});

test('one IPv6 network counts as one sender', async (t) => {
  const server = await openServer(t);
  assert.equal(await guess(server, 15, (n) => ({ remoteAddress: `2001:db8::${n + 1}` })), 10);
});

test('X-Forwarded-For from an unnamed proxy is ignored, and the log says so once', async (t) => {
  const server = await openServer(t);
  assert.equal(await guess(server, 15, (n) => forwardedFor(`203.0.113.${n}`)), 10);
  assert.equal(server.logged.length, 1);
  assert.match(server.logged[0]!, /--trust-proxy/);
});
