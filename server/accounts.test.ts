import assert from 'node:assert/strict';

import { profileToWire } from '../src/domain/backup/wire';
import { aProfile } from '../test/support/builders';
import {
  aWireReading,
  EMAIL,
  onBothDatabases,
  openServer,
  PASSWORD,
  refusalIn,
} from '../test/support/serverHarness';
import { addAccount, changePassword, findAccount, removeAccount } from './accounts';

const OTHER = 'bakery@example.org';
const profile = aProfile();

onBothDatabases(
  "no account can read or change another's records, even with the same ids",
  async (t, storage) => {
    const server = await openServer(t, storage);
    await addAccount(server.db, OTHER, PASSWORD);
    const [ours, theirs] = [await server.signIn(), await server.signIn(OTHER)];
    const [wire, reading] = [profileToWire(profile, 1), aWireReading(profile)];
    await ours.push('/profiles', wire);
    await ours.push('/readings', reading);

    assert.deepEqual(await theirs.profiles(), []);
    assert.deepEqual(await theirs.readings(`profileId=${profile.id}`), []);
    assert.equal((await theirs.get(`/readings?after=${reading.id}`)).statusCode, 400);

    const theirReading = { ...reading, valueC: 1, note: 'Theirs', deleted: true };
    await Promise.all([theirs.push('/readings', { ...reading, valueC: 1 }), ours.push('/readings', reading)]);
    await theirs.push('/readings', theirReading);
    for (const revision of [5, 6]) await theirs.push('/profiles', { ...wire, name: 'Theirs', revision });
    assert.deepEqual(await theirs.readings(), [theirReading]);
    assert.deepEqual(await ours.profiles(), [
      { ...wire, readingCount: 1, deletedCount: 0, lastReadingAt: '2027-01-06T12:00:00.000Z' },
    ]);

    await removeAccount(server.db, (await findAccount(server.db, OTHER))!.id);
    assert.equal((await theirs.get('/readings')).statusCode, 401);
    assert.deepEqual(await ours.readings(), [reading]);
    assert.equal((await server.db.selectFrom('entries').select('account_id').distinct().execute()).length, 1);
  },
);

onBothDatabases('requests that arrive together each reach their own account', async (t, storage) => {
  const server = await openServer(t, storage);
  await addAccount(server.db, OTHER, PASSWORD);
  const [ours, theirs] = [await server.signIn(), await server.signIn(OTHER)];
  const reading = aWireReading(profile);
  const theirReading = { ...reading, valueC: 1 };
  await Promise.all([theirs.push('/readings', theirReading), ours.push('/readings', reading)]);
  assert.deepEqual(await Promise.all([ours.readings(), theirs.readings()]), [[reading], [theirReading]]);
});

onBothDatabases('a wrong password and an unknown address get the same answer', async (t, storage) => {
  const { login } = await openServer(t, storage);
  const [wrong, unknown] = [await login(EMAIL, 'not the password'), await login(OTHER)];
  assert.deepEqual(refusalIn(wrong), [401, 'wrong_credentials', undefined]);
  assert.deepEqual([unknown.statusCode, unknown.body], [401, wrong.body]);
  assert.deepEqual(refusalIn(await login('a\0@example.com')), [400, 'invalid', 'email']);
});

onBothDatabases(
  "sign-in forgives the address's case and spaces, and how accents are composed",
  async (t, storage) => {
    const { db, login } = await openServer(t, storage);
    await addAccount(db, 'Bakery@Example.org', 'crème brûlée'.normalize('NFD'));
    assert.equal((await login(' BAKERY@example.org ', 'crème brûlée'.normalize('NFC'))).statusCode, 200);
    assert.equal(await addAccount(db, OTHER, PASSWORD), false);
  },
);

onBothDatabases(
  "signing out ends one token, and a new password ends all of the account's",
  async (t, storage) => {
    const { db, signIn, login } = await openServer(t, storage);
    await addAccount(db, OTHER, PASSWORD);
    const phones = [await signIn(), await signIn(), await signIn(OTHER)];
    const statuses = () =>
      Promise.all(phones.map(async (phone) => (await phone.get('/profiles')).statusCode));

    assert.equal((await phones[0]!.post('/auth/logout')).statusCode, 204);
    assert.deepEqual(await statuses(), [401, 200, 200]);

    await changePassword(db, (await findAccount(db, EMAIL))!.id, 'another password');
    assert.deepEqual(await statuses(), [401, 401, 200]);
    assert.equal((await login()).statusCode, 401);
    assert.equal((await login(EMAIL, 'another password')).statusCode, 200);
  },
);

onBothDatabases('sign-ins under way when the password changes leave no token behind', async (t, storage) => {
  const { db, login } = await openServer(t, storage);
  const { id } = (await findAccount(db, EMAIL))!;
  await Promise.all([
    changePassword(db, id, 'another password'),
    ...Array.from({ length: 9 }, () => login()),
  ]);
  assert.deepEqual(await db.selectFrom('sign_ins').selectAll().execute(), []);
});

onBothDatabases('the database holds neither a password nor a token that works', async (t, storage) => {
  const { app, db, signIn } = await openServer(t, storage);
  const { token } = await signIn();
  assert.match((await findAccount(db, EMAIL))!.password_hash, /^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);

  const { token_hash } = await db.selectFrom('sign_ins').selectAll().executeTakeFirstOrThrow();
  assert.ok(!token_hash.includes(token));
  assert.equal(
    (await app.inject({ url: '/profiles', headers: { authorization: `Bearer ${token_hash}` } })).statusCode,
    401,
  );
});
