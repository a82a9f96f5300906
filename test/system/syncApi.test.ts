import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';

import { profileToWire, readingsPage, readingToWire } from '../../src/domain/backup/wire';
import { entryToWire } from '../../src/domain/backup/wireEntries';
import { editFor } from '../../src/domain/journal/editFor';
import type { Reading } from '../../src/domain/readings/reading';
import { failedAs, type SyncApi } from '../../src/domain/backup/syncApi';
import { describeError } from '../../src/language/errors';
import { createHttpSyncApi } from '../../src/platform/httpSyncApi';
import { anAmendment } from '../support/amendments';
import { aProfile, aReading, NOON } from '../support/builders';
import { english } from '../support/language';
import { patientSyncApi, serveForTest } from '../support/loopback';
import { startServer } from '../support/server';
import { ACCOUNT, createFakeSyncApi } from '../support/syncApi';

const wire = (reading: Reading, seq = 1, deleted = false) => readingToWire({ ...reading, seq, deleted });

const phoneId = randomUUID();
const entry = (reading: Reading) => ({ ...reading, kind: 'reading' as const, ordinal: 1, phoneId });

const IMPLEMENTATIONS: Record<string, () => Promise<{ api: SyncApi; stop?(): Promise<void> }>> = {
  'the stand-in': async () => ({ api: createFakeSyncApi() }),
  async 'axios and the real server'() {
    const server = await startServer();
    await server.addAccount(ACCOUNT.email, ACCOUNT.password);
    return { api: patientSyncApi(server.url), stop: server.stop };
  },
};

for (const [name, open] of Object.entries(IMPLEMENTATIONS)) {
  describe(`SyncApi on ${name}`, () => {
    let api: SyncApi;
    let stop: (() => Promise<void>) | undefined;
    let token: string;
    before(async () => {
      ({ api, stop } = await open());
      token = await api.login(ACCOUNT);
    });
    after(() => stop?.());

    test('a wrong password and a revoked token are unauthorized', async () => {
      await assert.rejects(api.login({ ...ACCOUNT, password: 'not this one' }), {
        failure: 'unauthorized',
        message: 'wrongPassword',
      });
      const revoked = await api.login({ ...ACCOUNT, email: ACCOUNT.email.toUpperCase() });
      await api.logout(revoked);
      await assert.rejects(api.pushReading(revoked, wire(aReading(aProfile()))), { failure: 'unauthorized' });
    });

    const news = (id: string, cursor: string | null = null, limit = 10) =>
      api.fetchNews(token, { profiles: [{ id, cursor }], limit });

    test('a reading that is posted twice, by either route, is held once and exactly as it was', async () => {
      const reading = entry(
        aReading(aProfile(), { note: 'Crème 🍲\n"two"', value: -18_251, offsetMin: -210, doubts: ['clock'] }),
      );
      const body = entryToWire(reading);
      assert.equal(await api.pushReading(token, body), await api.pushReading(token, body));
      assert.deepEqual(await api.pushEntries(token, [reading]), { refused: [] });
      assert.deepEqual((await news(reading.profileId)).profiles[0]!.entries, [reading]);
    });

    test('a page is taken but for its bad entries, and comes back from a cursor', async () => {
      const reading = entry(aReading(aProfile()));
      const [note, unknown] = ['note', 'humidity'].map((kind) =>
        anAmendment(reading, { kind, text: 'Moved' }),
      );
      const { refused } = await api.pushEntries(token, [
        reading,
        { ...reading, result: 'F' },
        note!,
        unknown!,
      ]);
      assert.deepEqual(refused, [
        { index: 1, message: 'result: The value and the limits give the other result' },
      ]);

      const id = reading.profileId;
      const first = await news(id, null, 2);
      const rest = await news(id, first.profiles[0]!.cursor, 2);
      assert.deepEqual([first.profiles[0]!.entries, first.more], [[reading, note], true]);
      assert.deepEqual([rest.profiles[0]!.entries, rest.more], [[unknown], false]);
      assert.deepEqual(await news(id, rest.profiles[0]!.cursor), { profiles: [], more: false });
      assert.deepEqual((await news(id, '1.unknown')).profiles, [
        { id, cursor: null, entries: [], lost: true },
      ]);
    });

    test('a wrong or altered reading is refused', async () => {
      const reading = wire(aReading(aProfile()));
      await assert.rejects(
        api.pushReading(token, { ...reading, result: 'F' }),
        (error) => failedAs('refused', error) && /other result/.test(describeError(error, english)),
      );
      await api.pushReading(token, reading);
      await assert.rejects(api.pushReading(token, { ...reading, valueC: 3 }), { failure: 'refused' });
    });

    test('a profile is listed as its edits leave it, with its counts', async () => {
      const profile = aProfile();
      assert.equal(await api.pushProfile(token, { ...profileToWire(profile, 1), phoneId }), profile.id);
      const renamed = { ...profile, name: 'Quay Kitchen' };
      const readings = [0, 1, 2].map(() => entry(aReading(profile)));
      const edit = editFor(renamed, [], { instant: NOON, offsetMin: 0, phoneId })!;
      await api.pushEntries(token, [edit, ...readings, anAmendment(readings[0]!, { kind: 'deletion' })]);

      const query = { profiles: [{ id: profile.id, cursor: null }], limit: 10, listsOnly: true };
      assert.deepEqual((await api.fetchNews(token, query)).profiles[0]!.entries, [edit]);

      const { profiles } = await api.listProfiles(token, {});
      const { lastReadingAt: _, ...listed } = profiles.find(({ id }) => id === profile.id)!;
      assert.deepEqual(listed, { ...profileToWire(renamed, 1), readingCount: 2, deletedCount: 1 });
    });
  });
}

describe('the axios client, when something else answers', () => {
  const reading = wire(aReading(aProfile()));
  const UNAVAILABLE = { failure: 'unavailable' };

  for (const body of ['<html>Log in to the Wi-Fi</html>', '', '{}', '{"remoteId":"ok","token":""}']) {
    test(`a 200 with the body '${body}' is a failure`, async (t) => {
      const api = createHttpSyncApi(await serveForTest(t, (_, response) => response.end(body)));
      await assert.rejects(api.pushReading('token', reading), { ...UNAVAILABLE, message: 'notTheServer' });
      await assert.rejects(api.pushEntries('token', []), UNAVAILABLE);
      await assert.rejects(api.fetchNews('token', { profiles: [], limit: 1 }), UNAVAILABLE);
      await assert.rejects(api.login(ACCOUNT), UNAVAILABLE);
    });
  }

  test("the time on a Wi-Fi login page is not taken for the server's", async (t) => {
    const times: number[] = [];
    const url = await serveForTest(t, (_, response) =>
      response.setHeader('Date', 'Sat, 01 Jan 2000 00:00:00 GMT').end('<html>Log in to the Wi-Fi</html>'),
    );
    const api = createHttpSyncApi(url, (time) => times.push(time));
    await assert.rejects(api.pushReading('token', reading), UNAVAILABLE);
    assert.deepEqual(times, []);
  });

  test('a redirect is never followed, so it gets neither the token nor the password', async (t) => {
    const asked: string[] = [];
    let status = 0;
    const url = await serveForTest(t, (request, response) => {
      asked.push(request.url!);
      response.writeHead(status, { Location: '/portal' }).end(JSON.stringify({ remoteId: reading.id }));
    });
    const api = createHttpSyncApi(url);
    for (status of [301, 302, 303, 307, 308]) {
      await assert.rejects(api.pushReading('token', reading), UNAVAILABLE);
      await assert.rejects(api.login(ACCOUNT), UNAVAILABLE);
    }
    assert.deepEqual(new Set(asked), new Set(['/readings', '/auth/login']));
  });

  test('a closed route is named with its status, and fails a single reading by itself', async (t) => {
    const url = await serveForTest(t, (_, response) => response.writeHead(404).end());
    const api = createHttpSyncApi(url);
    const problem = { code: 'serverStatus', address: `${url}/entries`, status: 404 };
    await assert.rejects(api.pushEntries('token', []), { ...UNAVAILABLE, problem });
    await assert.rejects(api.pushReading('token', reading), { failure: 'refused' });
  });

  test('an answer that trickles for ever times out', async (t) => {
    const url = await serveForTest(t, (_, response) => {
      const trickle = setInterval(() => response.write(' '), 10);
      response.on('close', () => clearInterval(trickle));
    });
    await assert.rejects(createHttpSyncApi(url, undefined, 200).pushReading('token', reading), UNAVAILABLE);
  });
});

test("GET /readings gives a phone's readings whole and in pages, oldest first and then in their order of storing", async (t) => {
  const server = await startServer();
  t.after(server.stop);
  await server.addAccount(ACCOUNT.email, ACCOUNT.password);
  const api = patientSyncApi(server.url);
  const token = await api.login(ACCOUNT);
  const profile = aProfile();
  const page = async (query = '') => {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await fetch(`${server.url}/readings?profileId=${profile.id}&limit=2${query}`, { headers });
    return readingsPage.parse(await reply.json());
  };

  const oldest = entry(
    aReading(profile, {
      instant: NOON - 1,
      note: 'Crème 🍲\n"two"',
      value: -18_251,
      offsetMin: -210,
      doubts: ['clock'],
    }),
  );
  const [second, third] = [1, 2].map((seq) => wire(aReading(profile, { instant: NOON }), seq));
  for (const reading of [third!, second!, entryToWire({ ...oldest, ordinal: 9 })])
    await api.pushReading(token, reading);

  const { readings, next } = await page();
  assert.deepEqual(readings, [wire(oldest, 9), second]);
  assert.deepEqual(await page(`&after=${next}`), { readings: [third], next: null });
});
