import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import type { FastifyInstance, InjectOptions } from 'fastify';

import { addAccount } from '../../server/accounts';
import { openDatabase, type Storage } from '../../server/db/open';
import { createApp, type AppParts } from '../../server/http/app';
import { profilesPage, readingsPage, readingToWire, type MarkedReading } from '../../src/domain/backup/wire';
import { newsReply } from '../../src/domain/backup/wireEntries';
import type { Entry } from '../../src/domain/journal/entry';
import type { Profile } from '../../src/domain/profile/profile';
import { aReading } from './builders';
import { NEEDS_POSTGRES, newDataDir, newPostgresDatabase } from './server';

export const EMAIL = 'kitchen@example.com';
export const PASSWORD = 'correct horse battery';

/** What a test has opened. The last one opened is closed first. */
const closers = new WeakMap<TestContext, (() => unknown)[]>();

export function closeAfter(t: TestContext, close: () => unknown) {
  if (!closers.has(t)) {
    closers.set(t, []);
    t.after(async () => {
      for (const next of closers.get(t)!) await next();
    });
  }
  closers.get(t)!.unshift(close);
}

export async function postgresStorage(t: TestContext, encoding?: string) {
  const { name, url, drop } = await newPostgresDatabase(encoding);
  closeAfter(t, drop);
  return { dataDir: newDataDir(), databaseUrl: url, name };
}

/** Declares the test twice, each time with empty storage of its own. */
export function onBothDatabases(name: string, body: (t: TestContext, storage: Storage) => Promise<void>) {
  test(`${name} (SQLite)`, (t) => body(t, { dataDir: newDataDir() }));
  test(`${name} (PostgreSQL)`, NEEDS_POSTGRES, async (t) => body(t, await postgresStorage(t)));
}

export const aWireReading = (
  profile: Profile,
  { deleted = false, seq = 1, ...changes }: Partial<MarkedReading & { seq: number }> = {},
) => readingToWire({ ...aReading(profile, changes), deleted, seq });

function phoneOf(app: FastifyInstance, token: string) {
  const headers = { authorization: `Bearer ${token}` };
  const get = (url: string) => app.inject({ url, headers });
  const post = (url: string, body?: object) => app.inject({ method: 'POST', url, headers, body });

  async function everyPage<Page extends { next: string | null }>(
    path: string,
    parse: (body: unknown) => Page,
  ) {
    const pages = [parse((await get(path)).json())];
    while (pages.at(-1)!.next) pages.push(parse((await get(`${path}&after=${pages.at(-1)!.next}`)).json()));
    return pages;
  }

  return {
    token,
    get,
    post,
    /** Posts, and fails the test unless the server accepts it. */
    async push(url: string, body: object) {
      const reply = await post(url, body);
      assert.equal(reply.statusCode, 200, reply.body);
    },
    /** Every entry of a profile after a cursor, and the cursor at its end. */
    async news(id: string, cursor: string | null = null, limit?: number) {
      const entries: Entry[] = [];
      for (let more = true; more;) {
        const reply = newsReply.parse(
          (await post('/entries/new', { profiles: [{ id, cursor }], limit })).json(),
        );
        const [news] = reply.profiles;
        if (news?.lost) return { entries, cursor: null, lost: true };
        entries.push(...((news?.entries ?? []) as Entry[]));
        [cursor, more] = [news?.cursor ?? cursor, reply.more];
      }
      return { entries, cursor, lost: false };
    },
    readings: async (query = '') =>
      (await everyPage(`/readings?${query}`, readingsPage.parse)).flatMap((page) => page.readings),
    profiles: async (query = '') =>
      (await everyPage(`/profiles?${query}`, profilesPage.parse)).flatMap((page) => page.profiles),
  };
}

/** The whole server in this process, without a socket. It has an account for EMAIL. */
export async function openServer(
  t: TestContext,
  storage: Storage = { dataDir: newDataDir() },
  parts: Partial<AppParts> = {},
) {
  const { db } = await openDatabase(storage);
  closeAfter(t, () => db.destroy());
  const logged: string[] = [];
  const app = await createApp({ db, log: (line) => logged.push(line), webRoot: newDataDir(), ...parts });
  closeAfter(t, () => app.close());
  await addAccount(db, EMAIL, PASSWORD);

  const login = (email = EMAIL, password = PASSWORD, from: InjectOptions = {}) =>
    app.inject({ method: 'POST', url: '/auth/login', body: { email, password }, ...from });

  async function signIn(email?: string, password?: string) {
    const reply = await login(email, password);
    assert.equal(reply.statusCode, 200, reply.body);
    return phoneOf(app, reply.json().token);
  }

  return { app, db, logged, login, signIn, phoneWith: (token: string) => phoneOf(app, token) };
}

/** The status, code and field of a refusal. */
export const refusalIn = (reply: { statusCode: number; json(): { error: string; field?: string } }) => [
  reply.statusCode,
  reply.json().error,
  reply.json().field,
];
