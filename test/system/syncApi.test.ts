import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { profileToWire, readingToWire } from '../../src/domain/backupWire';
import type { Reading } from '../../src/domain/reading';
import type { SyncApi } from '../../src/domain/syncApi';
import { createHttpSyncApi } from '../../src/platform/httpSyncApi';
import { aProfile, aReading, NOON } from '../support/builders';
import { serveForTest } from '../support/loopback';
import { startServer } from '../support/server';
import { ACCOUNT, createFakeSyncApi } from '../support/syncApi';

const wire = (reading: Reading, seq = 1, deleted = false) => readingToWire({ ...reading, seq, deleted });

const IMPLEMENTATIONS: Record<string, () => Promise<{ api: SyncApi; stop?(): Promise<void> }>> = {
  'the stand-in': async () => ({ api: createFakeSyncApi() }),
  async 'axios and the real server'() {
    const server = await startServer();
    await server.addAccount(ACCOUNT.email, ACCOUNT.password);
    return { api: createHttpSyncApi(server.url), stop: server.stop };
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

    const held = async (profileId: string) =>
      (await api.listReadings(token, { profileId, limit: 10 })).readings;

    test('a wrong password and a revoked token are unauthorized', async () => {
      await assert.rejects(api.login({ ...ACCOUNT, password: 'not this one' }), {
        failure: 'unauthorized',
        message: /password/,
      });
      const revoked = await api.login({ ...ACCOUNT, email: ACCOUNT.email.toUpperCase() });
      await api.logout(revoked);
      await assert.rejects(api.pushReading(revoked, wire(aReading(aProfile()))), { failure: 'unauthorized' });
    });

    test('a reading that is posted twice is held once, exactly as it was sent', async () => {
      const reading = wire(
        aReading(aProfile(), { note: 'Crème 🍲\n"two"', value: -18_251, offsetMin: -210 }),
      );
      assert.equal(await api.findReading(token, reading.id), null);
      assert.equal(await api.pushReading(token, reading), await api.pushReading(token, reading));
      assert.deepEqual(await api.findReading(token, reading.id), reading);
      assert.deepEqual(await held(reading.profileId), [reading]);
    });

    test('a stale post undoes neither a note nor a deletion', async () => {
      const reading = aReading(aProfile());
      const later = wire({ ...reading, note: 'Discarded' }, 1, true);
      for (const post of [wire(reading), later, wire(reading)]) await api.pushReading(token, post);
      assert.deepEqual(await held(reading.profileId), [later]);
    });

    test('a wrong or altered reading is refused', async () => {
      const reading = wire(aReading(aProfile()));
      await assert.rejects(api.pushReading(token, { ...reading, result: 'F' }), {
        failure: 'refused',
        message: /other result/,
      });
      await api.pushReading(token, reading);
      await assert.rejects(api.pushReading(token, { ...reading, valueC: 3 }), { failure: 'refused' });
    });

    test('readings come back in pages, oldest first and then in their order of storing', async () => {
      const profile = aProfile();
      const [first, second, third] = [NOON - 1, NOON, NOON].map((instant, n) =>
        wire(aReading(profile, { instant }), n || 9),
      );
      for (const reading of [third!, second!, first!]) await api.pushReading(token, reading);

      const query = { profileId: profile.id, limit: 2 };
      const page = await api.listReadings(token, query);
      assert.deepEqual(page.readings, [first, second]);
      assert.deepEqual(await api.listReadings(token, { ...query, after: page.next! }), {
        readings: [third],
        next: null,
      });
    });

    test('a profile comes back at its latest revision, with its lists and counts', async () => {
      const profile = aProfile();
      const renamed = profileToWire({ ...profile, name: 'Quay Kitchen' }, 2);
      for (const post of [profileToWire(profile, 1), renamed, profileToWire(profile, 1)])
        assert.equal(await api.pushProfile(token, post), profile.id);
      for (const deleted of [false, false, true])
        await api.pushReading(token, wire(aReading(profile), 1, deleted));

      const { profiles } = await api.listProfiles(token, {});
      assert.deepEqual(
        profiles.find(({ id }) => id === profile.id),
        { ...renamed, readingCount: 2, deletedCount: 1 },
      );
    });
  });
}

describe('the axios client, when something else answers', () => {
  const reading = wire(aReading(aProfile()));
  const UNAVAILABLE = { failure: 'unavailable' };

  for (const body of ['<html>Log in to the Wi-Fi</html>', '', '{}', '{"remoteId":"ok","token":""}']) {
    test(`a 200 with the body '${body}' is a failure`, async (t) => {
      const api = createHttpSyncApi(await serveForTest(t, (_, response) => response.end(body)));
      await assert.rejects(api.pushReading('token', reading), { ...UNAVAILABLE, message: /Wi-Fi/ });
      await assert.rejects(api.findReading('token', reading.id), UNAVAILABLE);
      await assert.rejects(api.login(ACCOUNT), UNAVAILABLE);
    });
  }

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

  test("a proxy's 4xx is a refusal, and is not taken for a lost reading", async (t) => {
    for (const status of [400, 404]) {
      const api = createHttpSyncApi(await serveForTest(t, (_, response) => response.writeHead(status).end()));
      await assert.rejects(api.findReading('token', reading.id), { failure: 'refused' });
    }
  });

  test('an answer that trickles for ever times out', async (t) => {
    const url = await serveForTest(t, (_, response) => {
      const trickle = setInterval(() => response.write(' '), 10);
      response.on('close', () => clearInterval(trickle));
    });
    await assert.rejects(createHttpSyncApi(url, 200).pushReading('token', reading), UNAVAILABLE);
  });
});
