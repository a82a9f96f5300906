import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { aProfile, chilledItems } from '../../../test/support/builders';
import { cookAt, newKitchen, readyAt } from '../../../test/support/measuring';
import { DAY_MS } from '../../domain/basics/time';

test('a keystroke at any moment of the last write leaves no draft to come back', async () => {
  const cook = await readyAt(9.2);
  await cook.tap(cook.storeLive);
  cook.capture.saveNote('Discarded');
  for (let turn = 0; turn < 200; turn++) await Promise.resolve(cook.capture.type('late'));
  await cook.wait(500);
  assert.deepEqual([(await cook.stored()).length, cook.draftCount()], [1, 0]);
});

test('a pass that a kill left behind is shown before it is stored, even when notes are skipped', async () => {
  const cook = await readyAt(4);
  await cook.tap(cook.storeLive);
  cook.close();
  const again = await cookAt(cook.core, cook.profile);
  await again.settings.change({ skipNotesOnPass: true });
  await again.tap(again.recoverDraft);
  assert.deepEqual([again.step(), await again.stored()], ['note', []]);
});

test("the probe's button does not close a confirmation that warns of the clock", async () => {
  const cook = await readyAt(4);
  await cook.type(3);
  cook.core.clock.wall.start -= DAY_MS;
  await cook.tap(() => cook.storeManual(3000));
  await cook.tap(cook.capture.skip);
  await cook.tap(cook.probe.pressButton);
  await cook.wait(1000);
  assert.equal(cook.step(), 'confirmed');
});

test('Not in use does not move a cook who has gone elsewhere while it was written', async () => {
  const cook = await newKitchen({
    groups: [{ id: randomUUID(), name: 'Fridges', times: [12 * 60] }],
    items: chilledItems(['Fridge 1', 'Fridge 2', 'Fridge 3']).map((item) => ({ ...item, group: 'Fridges' })),
  });
  cook.choose('Fridge 1');
  const answered = cook.selection.notInUse(cook.profile.users[0]!);
  cook.selection.clear();
  await answered;
  assert.equal(cook.selected(), undefined);
});

test("one profile's day, read late, is not shown for the next profile", async () => {
  const cook = await newKitchen();
  cook.selection.refresh();
  cook.selection.setProfile(aProfile());
  await cook.wait(0);
  assert.equal(cook.chosen().agenda, null);
});
