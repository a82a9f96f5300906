import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test, type TestContext } from 'node:test';

import { isOpenFail } from '../../src/domain/cooling/batch';
import { formOf, type ProfileForm } from '../../src/domain/checklist/form';
import { displayIn } from '../support/language';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { openFile } from '../../src/domain/checklist/openFile';
import { describeVerdict } from '../../src/language/cooling';
import { createChecklists } from '../../src/services/checklist/checklists';
import { createBatches } from '../../src/services/day/batches';
import { createServerClock } from '../../src/services/day/serverClock';
import { createProfileEditing } from '../../src/services/profile/profileEditing';
import type { Phone } from '../support/backup';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { aCoolingItem } from '../support/cooling';
import { createMemoryStorage } from '../support/devices';
import { cookAt } from '../support/measuring';
import { bringInStep, openAccount } from '../support/phones';

/** Two phones in one account of the real server. A batch has been started on the first, and the second has it. */
async function startOnOnePhone(t: TestContext) {
  const account = await openAccount(t);
  const profile = aProfile({ items: [...chilledItems(['Milk']), aCoolingItem()], updatedAt: NOON - DAY_MS });
  const [a, b] = [await account.newPhone(), await account.newPhone()];

  /** Opens Measure for one job, with no connection, so that only the test says when the phones meet. */
  async function on<Result>(
    phone: Phone,
    job: (cook: Awaited<ReturnType<typeof cookAt>>) => Promise<Result>,
  ) {
    phone.network.set(false);
    const cook = await cookAt(phone, await phone.profile(profile.id));
    return job(cook).finally(cook.close);
  }

  await a.save(profile);
  await a.signIn();
  await a.idle();
  const batchId = await on(a, async (cook) => {
    cook.choose('Cooling');
    await cook.type(60);
    return cook.chosen().agenda!.batches[0]!.id;
  });
  await bringInStep(a);
  await b.signIn();
  await b.restoreAll();

  return {
    a,
    b,
    on,
    profile,
    serverClock: account.serverClock,
    pass: (minutes: number) => [a, b].forEach(({ clock }) => clock.skip(minutes * MINUTE_MS)),
    batchOn: async (phone: Phone) => (await createBatches(phone).find(batchId))!,
    measure: (phone: Phone, celsius: number) =>
      on(phone, async (cook) => {
        assert.ok(await cook.selection.start({ kind: 'batch', batchId }));
        return cook.type(celsius);
      }),
  };
}

test('a batch started on one phone is finished on another', async (t) => {
  const { a, b, pass, measure, batchOn } = await startOnOnePhone(t);
  pass(100);
  await measure(b, 20);
  pass(200);
  assert.equal((await measure(b, 4))[1], 'Cooling passed');
  await bringInStep(b, a);
  assert.equal((await batchOn(a)).state, 'passed');
  assert.deepEqual((await batchOn(a)).measurements, (await batchOn(b)).measurements);
});

test('a phone that was offline at the deadline shows a fail only until the proof arrives', async (t) => {
  const { a, b, pass, measure, batchOn, on } = await startOnOnePhone(t);
  pass(100);
  await measure(b, 20);
  pass(30);
  const statesOnA = () => on(a, async (cook) => cook.chosen().agenda!.batches.map(({ state }) => state));
  assert.deepEqual(await statesOnA(), ['failed']);
  await bringInStep(b, a);
  assert.deepEqual(await statesOnA(), ['running']);
  pass(300);
  assert.ok(isOpenFail(await batchOn(a)) && isOpenFail(await batchOn(b)));
});

test('a probe that fails its check on one phone is in doubt on the other', async (t) => {
  const { a, b, on } = await startOnOnePhone(t);
  const store = (phone: Phone, choose: Parameters<typeof on>[1]) =>
    on(phone, async (cook) => {
      await choose(cook);
      cook.probe.setTemperature(2);
      await cook.wait(7000);
      await cook.tap(cook.storeLive);
      await cook.finish();
      return cook.stored();
    });
  await store(a, (cook) => cook.selection.start({ kind: 'accuracy' }));
  await bringInStep(a, b);
  const [reading] = await store(b, async (cook) => cook.choose('Milk'));
  assert.deepEqual(reading?.doubts, ['inaccurate']);
});

/** The first phone's clock is the server's, and the second's is slow by this much. */
async function withSlowPhone(t: TestContext, minutes: number) {
  const kitchen = await startOnOnePhone(t);
  kitchen.serverClock.now = () => kitchen.a.clock.now().instant;
  kitchen.b.clock.wall.start =
    kitchen.a.clock.now().instant - kitchen.b.clock.monotonic() - minutes * MINUTE_MS;
  return kitchen;
}

test('a synced phone that is an hour slow does not pass late cooling, and the batch says why', async (t) => {
  const { a, b, pass, measure, batchOn } = await withSlowPhone(t, 60);
  pass(135);
  await bringInStep(a, b);
  assert.deepEqual((await measure(b, 4)).slice(0, 2), ['F', 'Cooling failed']);
  await bringInStep(b, a);
  for (const batch of [await batchOn(a), await batchOn(b)]) {
    assert.deepEqual([isOpenFail(batch), batch.last.doubts], [true, ['clock']]);
    assert.match(describeVerdict(batch, displayIn('en')), /^A phone's clock was wrong/);
  }
});

test('a slow phone that restarts with no connection still does not pass late cooling', async (t) => {
  const { a, b, pass, measure } = await withSlowPhone(t, 60);
  const storage = createMemoryStorage();
  await b.serverClock.keepIn(storage, assert.ifError);
  pass(135);
  await bringInStep(a, b);
  b.network.set(false);
  const restarted = { ...b, serverClock: createServerClock(b.clock) };
  await restarted.serverClock.keepIn(storage, assert.ifError);
  assert.deepEqual((await measure(restarted, 4)).slice(0, 2), ['F', 'Cooling failed']);
});

test('a phone that is two minutes slow passes a good batch', async (t) => {
  const { a, b, pass, measure, batchOn } = await withSlowPhone(t, 2);
  pass(100);
  await bringInStep(a, b);
  assert.equal((await measure(b, 4))[0], 'P');
  await bringInStep(b, a);
  assert.deepEqual([(await batchOn(a)).state, (await batchOn(a)).last.doubts], ['passed', undefined]);
});

test("a fast phone's value does not count, and leaves the batch its time", async (t) => {
  const { a, b, pass, measure, batchOn } = await withSlowPhone(t, -60);
  pass(70);
  await bringInStep(a, b);
  await measure(b, 4);
  await bringInStep(b, a);
  assert.equal((await batchOn(a)).state, 'running');
  pass(10);
  assert.equal((await measure(a, 4))[0], 'P');
});

test('a fast phone cannot note an action on a batch that has failed only by its clock', async (t) => {
  const { a, b, pass, measure, batchOn } = await withSlowPhone(t, -60);
  const note = async () =>
    createBatches(b).addNote({ about: (await batchOn(b)).id, by: 'Late shift', text: 'Put on ice' });
  pass(70);
  await bringInStep(a, b);
  const refusal = await note().catch(String);
  await bringInStep(b, a);
  assert.equal((await batchOn(a)).state, 'running');
  assert.match(String(refusal), /batchStillCooling/);

  await measure(a, 30);
  pass(60);
  await bringInStep(a, b);
  await note();
  await bringInStep(b, a);
  assert.deepEqual([(await batchOn(a)).state, isOpenFail(await batchOn(a))], ['failed', false]);
});

test('putting a fast phone right takes no time from a batch that another phone started', async (t) => {
  const { a, b, pass, measure, batchOn } = await withSlowPhone(t, -60);
  pass(30);
  await bringInStep(a, b);
  await batchOn(b);
  b.clock.wall.start -= 60 * MINUTE_MS;
  await batchOn(b);
  pass(80);
  await bringInStep(b, a);
  assert.equal((await measure(b, 4))[0], 'P');
});

test('a batch that began on a fast clock gains no time when that clock is put right unseen', async (t) => {
  const { a, b, on } = await withSlowPhone(t, -60);
  await bringInStep(a, b);
  const batchId = await on(b, async (cook) => {
    cook.choose('Cooling');
    cook.selection.take(cook.chosen().offers!.at(-1)!);
    await cook.type(60);
    return cook.chosen().agenda!.batches.find(({ start }) => start.doubts)!.id;
  });
  // The phone sleeps for 150 minutes, past the deadline of 120, and meanwhile its clock is corrected.
  a.clock.skip(150 * MINUTE_MS);
  b.clock.wall.start += 90 * MINUTE_MS;
  await bringInStep(a, b);
  await on(b, async (cook) => {
    assert.ok(await cook.selection.start({ kind: 'batch', batchId }));
    await cook.type(4);
  });
  b.clock.skip(31 * MINUTE_MS);
  const batch = (await createBatches(b).find(batchId))!;
  assert.equal(batch.state, 'failed');
  assert.match(describeVerdict(batch, displayIn('en')), /^A phone's clock was wrong/);
});

test('while its clock is wrong a phone marks its readings, and saves any edit but one of check times', async (t) => {
  const { a, b, on, profile } = await withSlowPhone(t, 2 * 24 * 60);
  const doubtsOfReading = () =>
    on(b, async (cook) => {
      cook.choose('Milk');
      await cook.type(3);
      return (await cook.stored())[0]!.doubts;
    });
  async function save(changes: Partial<ProfileForm>) {
    const opened = await b.profile(profile.id);
    return createProfileEditing(b).save(profile.id, { ...formOf(opened), ...changes }, opened);
  }
  async function importWith(groups: object[]) {
    const file = {
      profile: { name: profile.name, location: 'Dock 2' },
      users: ['Early shift'],
      groups,
      items: [{ label: 'Milk', low: 0, high: 5, unit: 'C' }],
    };
    const opened = openFile(Buffer.from(JSON.stringify(file)), []);
    assert.ok('checklist' in opened);
    const checklists = createChecklists(b, {} as Parameters<typeof createChecklists>[1]);
    return checklists.confirm({ checklist: opened.checklist, replaces: await b.profile(profile.id) });
  }
  const groups = [{ id: randomUUID(), name: 'Fridges', times: [8 * 60] }];

  await bringInStep(a, b);
  assert.deepEqual(await doubtsOfReading(), ['clock']);
  await assert.rejects(save({ groups }), /wrongClockForTimes/);
  assert.equal(await save({ location: 'Dock 2' }), null);
  await assert.rejects(importWith([{ name: 'Fridges', times: ['08:00'] }]), /wrongClockForTimes/);
  assert.equal(await importWith([]), true);

  b.clock.wall.start += 2 * DAY_MS;
  await bringInStep(b);
  assert.equal(await doubtsOfReading(), undefined);
  assert.equal(await save({ groups }), null);

  b.clock.wall.start += DAY_MS;
  await bringInStep(b);
  assert.equal(await save({ location: 'Dock 3' }), null);
  await assert.rejects(save({ groups: [] }), /wrongClockForTimes/);
  await b.backup.signOut();
  assert.equal(await save({ groups: [] }), null);
});
