import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { profileToWire } from '../../src/domain/backup/wire';
import { aProfile } from '../../test/support/builders';
import { newDataDir } from '../../test/support/server';
import {
  aWireReading,
  EMAIL,
  onBothDatabases,
  openServer,
  refusalIn,
} from '../../test/support/serverHarness';

const profile = aProfile();

test('a long reply is compressed for a client that asks, and a compressed request is refused', async (t) => {
  const { app, signIn } = await openServer(t);
  const phone = await signIn();
  for (let n = 0; n < 5; n++) await phone.push('/readings', aWireReading(profile));
  const authorization = `Bearer ${phone.token}`;
  const packed = await app.inject({
    url: '/readings',
    headers: { authorization, 'accept-encoding': 'br, gzip' },
  });
  assert.equal(String(gunzipSync(packed.rawPayload)), (await phone.get('/readings')).body);

  const headers = { authorization, 'content-type': 'application/json', 'content-encoding': 'gzip' };
  const body = gzipSync(JSON.stringify(aWireReading(profile)));
  assert.equal((await app.inject({ method: 'POST', url: '/readings', headers, body })).statusCode, 400);
});

test('every backup route needs a token', async (t) => {
  const { app } = await openServer(t);
  const routes = [
    'GET /profiles',
    'GET /readings',
    'POST /profiles',
    'POST /readings',
    'POST /entries',
    'POST /entries/new',
    'POST /auth/logout',
  ];
  for (const route of routes) {
    const [method, url] = route.split(' ') as ['GET' | 'POST', string];
    for (const authorization of ['', 'Bearer', 'Bearer unknown', 'Basic a2l0Y2hlbg=='])
      assert.deepEqual(refusalIn(await app.inject({ method, url, headers: { authorization } })), [
        401,
        'unauthorized',
        undefined,
      ]);
  }
  assert.deepEqual((await app.inject('/health')).json(), { status: 'ok' });
});

test('bad input gets a 4xx that names the field, and nothing is stored or logged', async (t) => {
  const { app, signIn, login, logged } = await openServer(t);
  const phone = await signIn();
  const [wire, reading] = [profileToWire(profile, 1), aWireReading(profile)];
  const raw = (type: string, body: string) =>
    app.inject({
      method: 'POST',
      url: '/readings',
      body,
      headers: { authorization: `Bearer ${phone.token}`, 'content-type': type },
    });
  const upsideDown = { ...wire.items[1], lowC: 10, highC: 5 };

  const cases = [
    [phone.post('/readings', { ...reading, valueC: 9.2 }), 400, 'invalid', 'result'],
    [phone.post('/readings', { ...reading, takenAt: undefined }), 400, 'invalid', 'takenAt'],
    [phone.post('/readings', [reading]), 400, 'invalid', 'body'],
    [phone.post('/readings'), 400, 'invalid', 'body'],
    [phone.post('/readings', { ...reading, note: 'x'.repeat(5e6) }), 413, 'too_large', 'body'],
    [
      phone.post('/profiles', { ...wire, items: [wire.items[0], upsideDown] }),
      400,
      'invalid',
      'items.1.lowC',
    ],
    [phone.post('/profiles', { ...wire, items: Array(10_001).fill({}) }), 400, 'invalid', 'items'],
    [raw('application/json', `[${'{},'.repeat(1e6)}{}]`), 413, 'too_large', 'body'],
    [raw('application/json', `${'['.repeat(33)}${']'.repeat(33)}`), 413, 'too_large', 'body'],
    [
      phone.post('/readings', { ...reading, labelSnapshot: `e${'\u0301'.repeat(65_536)}` }),
      400,
      'invalid',
      'labelSnapshot',
    ],
    [
      phone.post('/readings', { ...reading, phoneId: profile.id, extra: { about: 7 } }),
      400,
      'invalid',
      'about',
    ],
    [phone.post('/entries', { entries: Array(1001).fill(0) }), 400, 'invalid', 'entries'],
    [phone.post('/entries/new', { profiles: [{ id: 'x' }] }), 400, 'invalid', 'profiles.0.id'],
    [phone.post('/profiles', { ...wire, name: '' }), 400, 'invalid', 'name'],
    [raw('application/json', '{"id":'), 400, 'invalid', 'body'],
    [raw('application/json', ''), 400, 'invalid', 'body'],
    [raw('text/plain', JSON.stringify(reading)), 415, 'not_json', 'body'],
    [phone.get('/readings?limit=0'), 400, 'invalid', 'limit'],
    [phone.get('/profiles?limit=1001'), 400, 'invalid', 'limit'],
    [phone.get('/readings?profileId=%00'), 400, 'invalid', 'profileId'],
    [phone.get('/readings/%zz'), 400, 'invalid', undefined],
    [phone.post('/nowhere', {}), 404, 'not_found', undefined],
    [login(EMAIL, ''), 400, 'invalid', 'password'],
    [login(EMAIL, 'x'.repeat(20_000)), 413, 'too_large', 'body'],
  ] as const;
  for (const [reply, ...expected] of cases) assert.deepEqual(refusalIn(await reply), expected);
  assert.deepEqual([await phone.profiles(), logged], [[], []]);
});

test('sign-out works however the client labels its empty body', async (t) => {
  const { app, signIn } = await openServer(t);
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    const headers = { authorization: `Bearer ${(await signIn()).token}`, 'content-type': type };
    assert.equal((await app.inject({ method: 'POST', url: '/auth/logout', headers })).statusCode, 204);
  }
});

onBothDatabases(
  'a failed write is a 500, and its log line holds no record and no token',
  async (t, storage) => {
    const { db, signIn, logged } = await openServer(t, storage);
    const phone = await signIn();
    const reading = aWireReading(profile, { label: 'SECRET', note: 'SECRET' });
    await sql`ALTER TABLE entries ADD COLUMN refuses INTEGER CHECK (refuses IS NOT NULL)`.execute(db);
    assert.deepEqual(refusalIn(await phone.post('/readings', reading)), [500, 'server_error', undefined]);

    assert.match(logged.join(), /^POST \/readings failed: (SQLITE_CONSTRAINT_CHECK|23514)\n +at /);
    for (const secret of ['SECRET', reading.id, phone.token]) assert.ok(!logged.join().includes(secret));

    await sql`ALTER TABLE entries DROP COLUMN refuses`.execute(db);
    await phone.push('/readings', reading);
  },
);

test('a page on another address may call the API, and no reply of the API is cached', async (t) => {
  const { app } = await openServer(t);
  const origin = 'https://app.example.com';
  const preflight = await app.inject({
    method: 'OPTIONS',
    url: '/readings',
    headers: {
      origin,
      'access-control-request-method': 'POST',
      'access-control-request-headers': 'authorization,content-type',
    },
  });
  assert.equal(preflight.statusCode, 204);
  assert.equal(preflight.headers['access-control-allow-headers'], 'authorization,content-type');

  const { headers } = await app.inject({ url: '/readings', headers: { origin } });
  assert.equal(headers['access-control-allow-origin'], '*');
  assert.equal(headers['access-control-allow-credentials'], undefined);
  assert.equal(headers['cache-control'], 'no-store');
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test('the browser app is served with hashed files cached, the page not, and nothing beside it', async (t) => {
  const parent = newDataDir();
  const webRoot = join(parent, 'web');
  const hashed = `sqlite.${'0a'.repeat(16)}.wasm`;
  mkdirSync(join(webRoot, 'assets'), { recursive: true });
  for (const name of ['index.html', hashed, '.built', '../beside.txt'])
    writeFileSync(join(webRoot, name), name);
  const { app, logged } = await openServer(t, undefined, { webRoot });

  const page = await app.inject('/');
  assert.deepEqual(
    [page.body, page.headers['cache-control'], page.headers.etag],
    ['index.html', 'no-cache', undefined],
  );
  assert.match(String(page.headers['content-security-policy']), /script-src 'self' 'wasm-unsafe-eval';/);
  assert.equal(page.headers['x-content-type-options'], 'nosniff');

  const { headers } = await app.inject(`/${hashed}`);
  assert.equal(headers['content-type'], 'application/wasm');
  assert.match(String(headers['cache-control']), /immutable/);

  for (const url of ['/.built', '/assets/', '/missing.js', '/..%2fbeside.txt', '/%00', `/${'x'.repeat(300)}`])
    assert.match(String((await app.inject(url)).statusCode), /^40[04]$/, url);
  assert.deepEqual(logged, []);
});
