import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { profileToWire } from '../../src/domain/backup/wire';
import { entryToWire } from '../../src/domain/backup/wireEntries';
import { editFor } from '../../src/domain/journal/editFor';
import type { Entry } from '../../src/domain/journal/entry';
import type { Reading } from '../../src/domain/readings/reading';
import { DAY_MS } from '../../src/domain/basics/time';
import { aProfile, aReading, NOON } from '../../test/support/builders';
import { NEEDS_POSTGRES } from '../../test/support/server';
import {
  aWireReading,
  onBothDatabases,
  openServer,
  PASSWORD,
  postgresStorage,
  refusalIn,
} from '../../test/support/serverHarness';
import { addAccount } from '../accounts';

const profile = aProfile();
const author = { instant: NOON, offsetMin: 0, phoneId: randomUUID() };

const entryOf = (kind: string, fields: object = {}): Entry => ({
  id: randomUUID(),
  profileId: profile.id,
  kind,
  ...author,
  ...fields,
});
const readingOf = (changes: Partial<Reading> = {}) => ({
  ...aReading(profile, changes),
  kind: 'reading' as const,
  ordinal: 1,
  phoneId: author.phoneId,
});
const idsOf = (entries: { id: string }[]) => entries.map(({ id }) => id);

onBothDatabases(
  'entries of any kind come back once, as sent, in the order of arrival',
  async (t, storage) => {
    const server = await openServer(t, storage);
    const phone = await server.signIn();
    const entries = [
      entryOf('from\0the future', { odd: ['NUL\0', 'half\ud83d', { deep: null }] }),
      { ...readingOf({ doubts: ['unstable'] }), humidity: 40 },
      ...Array.from({ length: 700 }, () => entryOf('signOff')),
    ];
    for (const page of [entries.slice(0, 5), entries, entries])
      assert.deepEqual((await phone.post('/entries', { entries: page })).json(), { refused: [] });

    const { cursor, entries: back } = await phone.news(profile.id, null, 64);
    assert.deepEqual(back, entries);
    assert.deepEqual((await phone.news(profile.id, cursor)).entries, []);

    await addAccount(server.db, 'other@example.com', PASSWORD);
    const stranger = await server.signIn('other@example.com');
    assert.deepEqual((await stranger.news(profile.id)).entries, []);
    assert.equal((await stranger.news(profile.id, cursor)).lost, true);
  },
);

onBothDatabases('a bad or altered entry is refused by itself, with its reason', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const [reading, note] = [readingOf(), entryOf('note', { text: 'Moved' })];
  const entries = [
    reading,
    { ...reading, value: 3000 },
    { ...readingOf(), result: 'F' },
    note,
    { ...note, text: 'Discarded' },
    entryOf('closed', { id: randomUUID().toUpperCase() }),
    null,
  ];
  const { refused } = (await phone.post('/entries', { entries })).json();
  assert.deepEqual(
    refused.map(({ index, message }: { index: number; message: string }) => [index, message.split(':')[0]]),
    [
      [1, 'valueC'],
      [2, 'result'],
      [4, 'id'],
      [5, 'id'],
      [6, 'body'],
    ],
  );
  assert.deepEqual((await phone.news(profile.id)).entries, [reading, note]);
});

onBothDatabases(
  'one request serves many profiles, and large entries come a few at a time',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const ids = [profile.id, randomUUID(), randomUUID()];
    const large = Array.from({ length: 4 }, () => entryOf('photo', { data: 'x'.repeat(600_000) }));
    await phone.push('/entries', { entries: [...large, entryOf('closed', { profileId: ids[1] })] });

    let profiles = ids.map((id) => ({ id, cursor: null }));
    const sizes = [];
    for (let more = true; more;) {
      const reply = (await phone.post('/entries/new', { profiles })).json();
      sizes.push(reply.profiles.map(({ entries }: { entries: [] }) => entries.length));
      profiles = profiles.map((own) => reply.profiles.find(({ id }: typeof own) => id === own.id) ?? own);
      profiles = profiles.map(({ id, cursor }) => ({ id, cursor }));
      ({ more } = reply);
    }
    assert.deepEqual(sizes, [[2], [2], [1]]);
  },
);

test('a cursor from before a rollback is unknown, even when the same entries arrive again', async (t) => {
  const entries = [entryOf('closed'), entryOf('closed')];
  const [before, after] = [await (await openServer(t)).signIn(), await (await openServer(t)).signIn()];
  await before.push('/entries', { entries });
  await after.push('/entries', { entries: [...entries, entryOf('closed')] });
  for (const cursor of [(await before.news(profile.id)).cursor, '', '1', `${'9'.repeat(30)}.x`])
    assert.equal((await after.news(profile.id, cursor)).lost, true);
});

test('a reader skips nothing while two servers commit at once', NEEDS_POSTGRES, async (t) => {
  const storage = await postgresStorage(t);
  const phones = [
    await (await openServer(t, storage)).signIn(),
    await (await openServer(t, storage)).signIn(),
  ];
  const sent: Entry[] = [];
  let writing = true;
  const writers = Promise.all(
    phones.map(async (phone, index) => {
      for (let page = 0; page < 40; page++) {
        const entries = Array.from({ length: index === 0 ? 60 : 1 }, () => entryOf('closed'));
        sent.push(...entries);
        await phone.push('/entries', { entries });
      }
    }),
  ).finally(() => (writing = false));

  const seen: Entry[] = [];
  for (let cursor: string | null = null, last = false; !last;) {
    last = !writing;
    const news = await phones[1]!.news(profile.id, cursor);
    seen.push(...news.entries);
    ({ cursor } = news);
  }
  await writers;
  assert.deepEqual(idsOf(seen).sort(), idsOf(sent).sort());
});

onBothDatabases(
  "a reading is the same entry by either route, and a re-post cannot alter its phone's fields",
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const fresh = { ...readingOf({ note: 'Moved', location: 'Dock 1', about: randomUUID() }), humidity: 40 };
    await phone.push('/readings', entryToWire(fresh));
    await phone.push('/entries', { entries: [fresh] });
    const moved = await phone.post('/readings', entryToWire({ ...fresh, location: 'Dock 2' }));
    assert.deepEqual(refusalIn(moved), [409, 'conflict', 'extra']);
    assert.deepEqual((await phone.news(profile.id)).entries, [fresh]);

    await phone.push('/readings', { ...entryToWire(fresh), note: 'Moved\nDiscarded', deleted: true });
    const { note, deleted } = (await phone.readings())[0]!;
    assert.deepEqual([note, deleted], ['Moved\nDiscarded', true]);
  },
);

onBothDatabases(
  'the GET routes show signed notes and deletions, whichever arrived first',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const [noted, early, late] = [0, 1, 2].map((n) => readingOf({ instant: NOON + n, note: 'Moved' }));
    const deletionOf = ({ id }: Entry) => entryOf('deletion', { about: id, by: 'Late shift' });
    const note = entryOf('note', { about: noted!.id, by: 'Late shift', text: 'Thrown away' });
    for (const entries of [
      [note, deletionOf(early!)],
      [noted, early, late],
      [late!, late!, early!].map(deletionOf),
    ])
      await phone.push('/entries', { entries });

    assert.deepEqual(
      (await phone.readings()).map(({ note, deleted }) => [note, deleted]),
      [
        ['Moved\nThrown away (Late shift, 6 Jan 12:00)', false],
        ['Moved', true],
        ['Moved', true],
      ],
    );
    const { readingCount, deletedCount, lastReadingAt } = (await phone.profiles())[0]!;
    assert.deepEqual([readingCount, deletedCount, Date.parse(lastReadingAt!)], [1, 2, NOON + 2]);
  },
);

onBothDatabases('a phone names a profile by its post, and changes it by edits', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  await phone.push('/profiles', { ...profileToWire(profile), phoneId: author.phoneId });
  assert.deepEqual(
    [(await phone.profiles())[0]!.name, (await phone.news(profile.id)).entries],
    [profile.name, []],
  );

  const created = editFor(profile, [], author)!;
  const renamed = editFor({ ...profile, name: 'Quay Kitchen' }, [created], author)!;
  await phone.push('/entries', { entries: [created, renamed] });
  await phone.push('/profiles', { ...profileToWire(profile), phoneId: randomUUID() });
  assert.equal((await phone.profiles())[0]!.name, 'Quay Kitchen');

  const { operators, items, notes, recipients, ...heading } = profileToWire(
    { ...profile, updatedAt: NOON + 1 },
    1,
  );
  await phone.push('/profiles', { ...heading, location: 'Dock 2' });
  const listed = (await phone.profiles())[0]!;
  assert.deepEqual([listed.location, listed.items, listed.operators], ['Dock 2', items, operators]);
  assert.deepEqual([listed.notes, listed.recipients], [notes, recipients]);
});

onBothDatabases(
  'a token ends after half a year without use, and lasts while it is used',
  async (t, storage) => {
    const server = await openServer(t, storage);
    t.mock.timers.enable({ apis: ['Date'], now: NOON });
    const [used, idle] = [await server.signIn(), await server.signIn()];
    for (let stay = 0; stay < 2; stay++) {
      t.mock.timers.tick(179 * DAY_MS);
      await used.push('/readings', aWireReading(profile));
    }
    assert.equal((await idle.get('/profiles')).statusCode, 401);
  },
);
