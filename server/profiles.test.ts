import assert from 'node:assert/strict';

import { profileFromWire, profileToWire } from '../src/domain/backup/wire';
import { DAY_MS } from '../src/domain/basics/time';
import { aProfile, chilledItems, NOON } from '../test/support/builders';
import { aWireReading, onBothDatabases, openServer } from '../test/support/serverHarness';

const profile = aProfile();
const saved = (name: string, revision: number, updatedAt: number) =>
  profileToWire({ ...profile, name, updatedAt }, revision);

onBothDatabases(
  'a full profile with long labels and years of inactive items comes back whole',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const labels = Array.from({ length: 3000 }, (_, n) => `${n}\0${'कि'.repeat(55)}`);
    const large = aProfile({
      createdAt: 0,
      items: chilledItems(labels).map((item, n) => ({ ...item, active: n < 500 })),
    });

    assert.deepEqual((await phone.post('/profiles', profileToWire(large, 4))).json(), { remoteId: large.id });
    const [back] = await phone.profiles();
    assert.deepEqual(profileFromWire(back!), large);
    assert.equal(back!.revision, 4);
  },
);

onBothDatabases(
  'a profile needs no lists, and a post without them keeps the stored ones',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const plain = {
      id: profile.id,
      name: 'Plain',
      location: '',
      createdAt: '2027-01-06T12:00:00Z',
      remoteId: null,
    };
    await phone.push('/profiles', { ...plain, updatedAt: '2027-01-06T11:00:00Z' });
    assert.deepEqual((await phone.profiles())[0]!.items, []);

    await phone.push('/profiles', profileToWire(profile, 0));
    await phone.push('/profiles', { ...plain, name: 'Renamed', updatedAt: '2027-01-06T13:00:00Z' });
    await phone.push('/profiles', { ...plain, name: 'Stale', updatedAt: '2027-01-06T13:30:00+01:00' });
    const back = profileFromWire((await phone.profiles())[0]!);
    assert.deepEqual([back.name, back.items], ['Renamed', profile.items]);
  },
);

onBothDatabases("one phone's saves keep their order whatever its clock says", async (t, storage) => {
  const server = await openServer(t, storage);
  const phone = await server.signIn();
  const fromTheFuture = saved('First', 1, Date.UTC(2099, 0));
  await phone.push('/profiles', fromTheFuture);
  await phone.push('/profiles', saved('Second', 2, NOON));
  await phone.push('/profiles', fromTheFuture);
  assert.equal((await phone.profiles())[0]!.name, 'Second');

  await (await server.signIn()).push('/profiles', saved('Third', 3, 0));
  assert.equal((await phone.profiles())[0]!.name, 'Third');
});

onBothDatabases(
  "between two phones the later save wins, and the other's retry does not undo it",
  async (t, storage) => {
    const server = await openServer(t, storage);
    const [old, restored] = [await server.signIn(), await server.signIn()];
    await old.push('/profiles', saved('Monday', 10, NOON));
    await restored.push('/profiles', saved('Tuesday', 8, NOON + DAY_MS));
    await old.push('/profiles', saved('Monday', 10, NOON));
    assert.equal((await old.profiles())[0]!.name, 'Tuesday');

    await restored.push('/profiles', saved('Clock set back', 9, 0));
    assert.equal((await old.profiles())[0]!.name, 'Clock set back');
  },
);

onBothDatabases('of saves that race, the newest is kept', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  await Promise.all(
    [3, 9, 1, 7, 2, 8].map((revision) => phone.push('/profiles', saved(`Save ${revision}`, revision, NOON))),
  );
  assert.deepEqual(
    (await phone.profiles()).map(({ name }) => name),
    ['Save 9'],
  );
});

onBothDatabases(
  'pages list every profile with its counts, also one that only its readings name',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const posted = [profile, aProfile(), aProfile(), aProfile()];
    const neverPosted = aProfile();
    for (const each of posted) await phone.push('/profiles', profileToWire(each, 1));
    for (const deleted of [false, false, true])
      await phone.push('/readings', aWireReading(profile, { deleted }));
    await phone.push('/readings', aWireReading(neverPosted));

    const listed = await phone.profiles('limit=2');
    assert.deepEqual(listed.map(({ id }) => id).sort(), [...posted, neverPosted].map(({ id }) => id).sort());
    const summaryOf = ({ id }: { id: string }) => {
      const { name, readingCount, deletedCount } = listed.find((profile) => profile.id === id)!;
      return [name, readingCount, deletedCount];
    };
    assert.deepEqual(summaryOf(profile), [profile.name, 2, 1]);
    assert.deepEqual(summaryOf(posted[1]!), [profile.name, 0, 0]);
    assert.deepEqual(summaryOf(neverPosted), [`Profile ${neverPosted.id.slice(0, 8)}`, 1, 0]);
  },
);
