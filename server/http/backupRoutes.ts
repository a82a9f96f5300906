import type { FastifyInstance, FastifyRequest } from 'fastify';

import {
  profilesQuery,
  readingAddress,
  readingsQuery,
  wireProfile,
  wireReading,
} from '../../src/domain/backup/wire';
import { entriesPost, newsQuery } from '../../src/domain/backup/wireEntries';
import type { Db } from '../db/schema';
import { createAppender, type Appender } from '../journal/append';
import { findNews } from '../journal/news';
import { saveEntries } from '../journal/posts';
import { pageOfProfiles, saveProfile } from '../profiles';
import { findReading, pageOfReadings, saveReading } from '../readings';
import { checked, Refusal } from '../refusal';
import { createSignInFinder, signOut, type SignIn } from '../signIns';

// Far above what a kitchen writes, since notes and inactive items pile up and a refusal would be for good.
const MIB = 1024 * 1024;
const BODY_LIMIT = { reading: 4 * MIB, profile: 8 * MIB, entries: 8 * MIB };

const signInOf = (request: FastifyRequest) => request.getDecorator<SignIn>('signIn');
const accountOf = (request: FastifyRequest) => signInOf(request).accountId;

/** Every route here needs a token, and reaches only that token's account. */
export async function backupRoutes(app: FastifyInstance, { db }: { db: Db }) {
  const findSignIn = createSignInFinder(db);
  const appenders = new Map<string, Appender>();

  function appenderOf(request: FastifyRequest) {
    const accountId = accountOf(request);
    if (!appenders.has(accountId)) appenders.set(accountId, createAppender(db, accountId));
    return appenders.get(accountId)!;
  }

  app.decorateRequest('signIn', null);
  // Runs before the body is read, so a stranger cannot make the server parse megabytes.
  app.addHook('onRequest', async (request, reply) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    const signIn = token && (await findSignIn(token));
    if (signIn) return request.setDecorator('signIn', signIn);
    void reply.header('WWW-Authenticate', 'Bearer');
    throw new Refusal('unauthorized', 'Sign in again');
  });

  app.post('/profiles', { bodyLimit: BODY_LIMIT.profile }, async (request) => {
    const profile = checked(wireProfile, request.body);
    await saveProfile(db, accountOf(request), profile);
    return { remoteId: profile.id };
  });

  app.post('/readings', { bodyLimit: BODY_LIMIT.reading }, async (request) => {
    const reading = checked(wireReading, request.body);
    await saveReading(db, appenderOf(request), accountOf(request), reading);
    return { remoteId: reading.id };
  });

  app.post('/entries', { bodyLimit: BODY_LIMIT.entries }, (request) =>
    saveEntries(appenderOf(request), checked(entriesPost, request.body).entries),
  );

  // A POST, since the cursors of many profiles do not fit in an address.
  app.post('/entries/new', (request) => findNews(db, accountOf(request), checked(newsQuery, request.body)));

  app.get('/profiles', (request) =>
    pageOfProfiles(db, accountOf(request), checked(profilesQuery, request.query)),
  );

  app.get('/readings', (request) =>
    pageOfReadings(db, accountOf(request), checked(readingsQuery, request.query)),
  );

  app.get('/readings/:id', (request) =>
    findReading(db, accountOf(request), checked(readingAddress, request.params).id),
  );

  await app.register(async (bodiless) => {
    // Clients label an empty body in all sorts of ways, and none of them should keep a token alive.
    bodiless.removeAllContentTypeParsers();
    bodiless.addContentTypeParser('*', async () => null);
    bodiless.post('/auth/logout', async (request, reply) => {
      await signOut(db, signInOf(request));
      return reply.code(204).send();
    });
  });
}
