import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { isOpenFail } from '../../src/domain/cooling/batch';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { createBatches } from '../../src/services/day/batches';
import type { Phone } from '../support/backup';
import { aProfile, chilledItems, NOON } from '../support/builders';
import { aCoolingItem } from '../support/cooling';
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
