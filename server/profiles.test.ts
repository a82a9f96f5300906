import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { profileFromWire, profileToWire } from '../src/domain/backup/wire';
import { DAY_MS } from '../src/domain/basics/time';
import { editEntry } from '../src/domain/journal/edit';
import { editFor } from '../src/domain/journal/editFor';
import { ofKind } from '../src/domain/journal/entry';
import { activeOnly, type FoodItem as Item } from '../src/domain/profile/profile';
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
    const bare = {
      id: profile.id,
      name: 'Bare',
      location: '',
      createdAt: '2027-01-06T12:00:00Z',
      remoteId: null,
    };
    await phone.push('/profiles', { ...bare, updatedAt: '2027-01-06T11:00:00Z' });
    assert.deepEqual((await phone.profiles())[0]!.items, []);

    await phone.push('/profiles', profileToWire(profile, 0));
    await phone.push('/profiles', { ...bare, name: 'Renamed', updatedAt: '2027-01-06T13:00:00Z' });
    await phone.push('/profiles', { ...bare, name: 'Stale', updatedAt: '2027-01-06T13:30:00+01:00' });
    const back = profileFromWire((await phone.profiles())[0]!);
    assert.deepEqual([back.name, back.items], ['Renamed', profile.items]);
  },
);

onBothDatabases(
  'a post with an earlier time changes nothing, whatever its revision or sign-in',
  async (t, storage) => {
    const server = await openServer(t, storage);
    const [one, other] = [await server.signIn(), await server.signIn()];
    await one.push('/profiles', saved('Monday', 10, NOON));
    await other.push('/profiles', saved('Tuesday', 8, NOON + DAY_MS));
    for (const script of [one, other]) await script.push('/profiles', saved('Monday', 11, NOON));
    assert.equal((await one.profiles())[0]!.name, 'Tuesday');
  },
);

onBothDatabases(
  "a post changes only what differs from the one before, and spares a phone's edits",
  async (t, storage) => {
    const script = await (await openServer(t, storage)).signIn();
    const [milk, ham, egg, fish, rice] = chilledItems(['Milk', 'Ham', 'Egg', 'Fish', 'Rice']) as [
      Item,
      Item,
      Item,
      Item,
      Item,
    ];
    const edits = async () => ofKind(editEntry, (await script.news(profile.id)).entries);
    async function afterPosting(...items: Item[]) {
      await script.push('/profiles', profileToWire({ ...profile, items }));
      const listed = (await script.profiles())[0]!;
      return activeOnly(listed.items).map(({ label, lowC, highC }) => `${label} ${lowC} to ${highC}`);
    }

    await afterPosting(milk, ham, egg);
    const items = [{ ...ham, label: 'Gammon' }, { ...milk, high: 3000 }, egg, fish];
    const author = { instant: NOON + DAY_MS, offsetMin: 0, phoneId: randomUUID() };
    const edit = editFor({ ...profile, name: 'Quay Kitchen', items }, await edits(), author);
    await script.push('/entries', { entries: [edit] });

    const looser = { ...ham, high: 8000 };
    const expected = ['Gammon 0 to 8', 'Milk 1 to 3', 'Fish 0 to 5', 'Rice 0 to 5'];
    for (let posts = 0; posts < 2; posts++)
      assert.deepEqual(await afterPosting({ ...milk, low: 1000 }, looser, rice), expected);
    assert.deepEqual([(await edits()).length, (await script.profiles())[0]!.name], [3, 'Quay Kitchen']);

    // A new order, and a low limit above the phone's high one.
    assert.deepEqual(await afterPosting(rice, { ...milk, low: 4000 }, looser), [
      'Rice 0 to 5',
      'Milk 4 to 5',
      'Gammon 0 to 8',
      'Fish 0 to 5',
    ]);
  },
);

onBothDatabases('of saves that race, the newest is kept', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  await Promise.all(
    [3, 9, 1, 7, 2, 8].map((revision) =>
      phone.push('/profiles', saved(`Save ${revision}`, 0, NOON + revision)),
    ),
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
