import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { aProfile, NOON } from '../test/support/builders';
import { createRandom } from '../test/support/random';
import {
  aWireReading,
  onBothDatabases,
  openServer,
  PASSWORD,
  refusalIn,
} from '../test/support/serverHarness';
import { addAccount } from './accounts';

const profile = aProfile();
const idsOf = (readings: { id: string }[]) => readings.map(({ id }) => id);

onBothDatabases('the same reading posted many times at once is kept once', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const reading = aWireReading(profile);

  const replies = await Promise.all(Array.from({ length: 20 }, () => phone.post('/readings', reading)));
  for (const reply of replies) assert.deepEqual(reply.json(), { remoteId: reading.id });
  assert.deepEqual(await phone.readings(), [reading]);
});

onBothDatabases('an id in capitals is the same id', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const reading = aWireReading(profile, { id: randomUUID(), profileId: randomUUID() });
  const { id, profileId } = reading;
  await phone.push('/readings', { ...reading, id: id.toUpperCase(), profileId: profileId.toUpperCase() });
  await phone.push('/readings', reading);
  assert.deepEqual(await phone.readings(), [reading]);
});

onBothDatabases(
  'a reading needs none of the optional fields, and comes back as written',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const {
      probeId: _id,
      probeName: _name,
      note: _note,
      deleted: _mark,
      seq: _seq,
      ...required
    } = aWireReading(profile);
    const plain = { ...required, takenAt: '2027-01-06T14:05:00Z', valueC: Math.fround(4.4) };
    await phone.push('/readings', { ...plain, syncState: 'local' });
    // The same instant and grid point, written another way, is no change.
    await phone.push('/readings', { ...plain, takenAt: '2027-01-06T14:05:00.000+00:00', valueC: 4.4 });

    const [back] = await phone.readings();
    assert.deepEqual(back, {
      ...plain,
      probeId: null,
      probeName: null,
      note: null,
      deleted: false,
      seq: back!.seq,
    });
  },
);

onBothDatabases('any reading that a phone can store is taken, and comes back exactly', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const odd = "NUL\0 half\ud83d \\u0000 '); DROP TABLE readings;-- $1 ? \u2028\uffff";
  const readings = [
    { instant: -3_600_000, offsetMin: -720 },
    { instant: 0, offsetMin: 345 },
    { label: odd, userName: ' Rene\u0301  \0', probeId: odd, probeName: odd, note: odd },
    { label: '👨‍👩‍👧‍👦'.repeat(60), note: `${'冷'.repeat(200)}\n`.repeat(3000) },
    { low: -50_000, high: 300_000, value: -50_000, note: '', probeName: '' },
    { instant: Date.UTC(2099, 11, 31, 23, 59, 59, 999), offsetMin: 840, value: 5001, deleted: true },
  ].map((changes, seq) => aWireReading(profile, { ...changes, seq }));

  for (const reading of [...readings, ...readings]) await phone.push('/readings', reading);
  assert.deepEqual(await phone.readings(), readings);
});

onBothDatabases('a re-post that alters a snapshot gets 409 and changes nothing', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const reading = aWireReading(profile);
  await phone.push('/readings', reading);

  const alterations = {
    profileId: randomUUID(),
    operatorId: randomUUID(),
    operatorName: 'Night shift',
    itemId: randomUUID(),
    labelSnapshot: 'Whole milk ',
    lowC: -1,
    highC: 8,
    valueC: 4.001,
    takenAt: '2027-01-06T13:00:00+01:00',
    source: 'manual',
    probeId: null,
    probeName: 'Another probe',
  };
  for (const [field, value] of Object.entries(alterations)) {
    const reply = await phone.post('/readings', {
      ...reading,
      [field]: value,
      note: 'Changed',
      deleted: true,
    });
    assert.deepEqual(refusalIn(reply), [409, 'conflict', field]);
  }
  assert.deepEqual(await phone.readings(), [reading]);
});

onBothDatabases(
  'of two different readings that race under one id, the accepted one is kept',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const first = aWireReading(profile);
    const rivals = [first, { ...first, valueC: 3 }];
    const statuses = (await Promise.all(rivals.map((rival) => phone.post('/readings', rival)))).map(
      (reply) => reply.statusCode,
    );
    assert.deepEqual([...statuses].sort(), [200, 409]);
    assert.deepEqual(await phone.readings(), [rivals[statuses.indexOf(200)]]);
  },
);

onBothDatabases('one reading is found by its id, in its own account only', async (t, storage) => {
  const { db, signIn } = await openServer(t, storage);
  await addAccount(db, 'other@example.com', PASSWORD);
  const [phone, stranger] = [await signIn(), await signIn('other@example.com')];
  const reading = aWireReading(profile, { note: 'Moved', deleted: true });
  await phone.push('/readings', reading);

  assert.deepEqual((await phone.get(`/readings/${reading.id}`)).json(), reading);
  assert.deepEqual(refusalIn(await stranger.get(`/readings/${reading.id}`)), [404, 'not_found', 'id']);
  assert.deepEqual(refusalIn(await phone.get('/readings/7')), [400, 'invalid', 'id']);
});

onBothDatabases('a stale re-post undoes neither a note nor a deletion', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const first = aWireReading(profile);
  const latest = { ...first, note: 'Moved\nDiscarded', deleted: true };
  for (const post of [first, latest, { ...first, note: 'Moved' }, { ...first, seq: 99 }])
    await phone.push('/readings', post);
  assert.deepEqual(await phone.readings(), [latest]);
});

onBothDatabases('notes added by several phones at once are all kept', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const reading = aWireReading(profile, { note: 'Moved' });
  await phone.push('/readings', reading);
  const entries = [...'abcdefgh'];
  await Promise.all(entries.map((entry) => phone.push('/readings', { ...reading, note: `Moved\n${entry}` })));
  assert.deepEqual((await phone.readings())[0]!.note!.split('\n').sort(), ['Moved', ...entries]);
});

onBothDatabases(
  'pages give readings by instant and order of storing, however they arrived',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const random = createRandom(6);
    const stored = Array.from({ length: 60 }, (_, n) =>
      aWireReading(profile, {
        instant: NOON + Math.floor(n / 20),
        offsetMin: random.pick([-300, 0, 540]),
        seq: 5 + (n % 20),
      }),
    );
    const arrivals = [...stored, aWireReading(aProfile())].sort(() => random.next() - 0.5);
    for (const reading of arrivals) await phone.push('/readings', reading);

    for (const limit of [1, 7, 60, 61])
      assert.deepEqual(idsOf(await phone.readings(`profileId=${profile.id}&limit=${limit}`)), idsOf(stored));
    assert.deepEqual(idsOf(await phone.readings('limit=7')).sort(), idsOf(arrivals).sort());
  },
);

onBothDatabases('writes between two pages neither hide nor repeat a reading', async (t, storage) => {
  const phone = await (await openServer(t, storage)).signIn();
  const stored = Array.from({ length: 10 }, () => aWireReading(profile));
  for (const reading of stored) await phone.push('/readings', reading);

  const first = (await phone.get('/readings?limit=4')).json();
  await phone.push('/readings', aWireReading(profile, { instant: NOON - 1 }));
  for (const reading of stored) await phone.push('/readings', { ...reading, note: 'Later', deleted: true });
  const rest = (await phone.get(`/readings?after=${first.next}`)).json();
  assert.deepEqual(idsOf([...first.readings, ...rest.readings]).sort(), idsOf(stored).sort());

  assert.deepEqual(refusalIn(await phone.get(`/readings?after=${randomUUID()}`)), [400, 'invalid', 'after']);
});

onBothDatabases(
  'a page of very long notes ends early, and the next goes on from there',
  async (t, storage) => {
    const phone = await (await openServer(t, storage)).signIn();
    const stored = [0, 1, 2, 3, 4, 5].map((seq) => aWireReading(profile, { seq, note: 'x'.repeat(1.9e6) }));
    for (const reading of stored) await phone.push('/readings', reading);
    assert.deepEqual(idsOf((await phone.get('/readings')).json().readings), idsOf(stored.slice(0, 5)));
    assert.deepEqual(idsOf(await phone.readings()), idsOf(stored));
  },
);
