import assert from 'node:assert/strict';
import { test } from 'node:test';

import { chilledItems } from '../../../test/support/builders';
import { aCoolingItem } from '../../../test/support/cooling';
import { displayIn } from '../../../test/support/language';
import { cookAt, newKitchen, readyAt } from '../../../test/support/measuring';
import { batchesMatching } from '../../db/day/batches';
import { saveDraft } from '../../db/readings/drafts';
import { deletedReadings } from '../../db/readings/readings';
import { deletionIn } from '../../domain/journal/amendments';
import { describeDeletion } from '../../language/readings';

type Cook = Awaited<ReturnType<typeof newKitchen>>;

const IN_THE_AIR = { by: 'Late shift', reasonCode: 'notInFood' };
const deleted = ({ core, profile }: Cook) => deletedReadings(core.sql, { profileId: profile.id });
const callWrong = (cook: Cook) => cook.tap(() => cook.capture.storeDeleted(IN_THE_AIR, () => {}));

async function atDelivery(celsius: number) {
  const cook = await newKitchen({ items: [{ ...chilledItems(['Delivery'])[0]!, ask: 'Which supplier?' }] });
  cook.choose('Delivery');
  await cook.tap(() => cook.storeManual(celsius * 1000));
  return cook;
}

test('however often Back is pressed, a typed note is kept and a fail is not stored without an answer', async () => {
  for (const [celsius, typed] of [
    [9.2, 'Door open'],
    [9.2, ''],
    [4, 'New batch'],
  ] as const) {
    const { tap, storeLive, capture, stored, flow } = await readyAt(celsius);
    await tap(storeLive);
    capture.type(typed);
    const note = flow();
    for (let presses = 0; presses < 4; presses++) await tap(capture.back);
    assert.deepEqual([flow(), await stored()], [note, []]);
  }
});

test('Back on a pass with nothing typed skips the note', async () => {
  const { tap, storeLive, capture, step } = await readyAt(4);
  await tap(storeLive);
  await tap(capture.back);
  assert.equal(step(), 'confirmed');
});

test('on a slow disk, fast typing is on disk two writes after its last key', async () => {
  const { tap, storeLive, capture, core, wait } = await readyAt(9.2);
  await tap(storeLive);
  const { runAsync } = core.sql;
  core.sql.runAsync = (...args) =>
    new Promise((done) => core.clock.after(100, () => done(runAsync(...args))));
  const note = 'Door open, food moved to the walk-in';
  for (let length = 1; length <= note.length; length++) capture.type(note.slice(0, length));
  await wait(250);
  assert.equal(core.sql.raw.prepare(`SELECT body ->> 'typed' FROM drafts`).pluck().get(), note);
});

test('a wrong reading is stored with its signed deletion and its note, and the item stays', async () => {
  const cook = await readyAt(22);
  await cook.tap(cook.storeLive);
  cook.capture.type('On the bench');
  await callWrong(cook);
  const [reading] = await deleted(cook);
  const deletion = deletionIn(reading!.amendments)!;
  assert.deepEqual(
    [reading!.value, reading!.result, reading!.note, deletion.reasonCode, deletion.reason],
    [22_000, 'F', 'On the bench', 'notInFood', undefined],
  );
  assert.match(describeDeletion(deletion, displayIn('en')), /^Deleted: Probe not in the food \(Late shift, /);
  assert.deepEqual(
    [cook.step(), cook.selected(), cook.draftCount(), await cook.stored()],
    ['idle', 'Whole milk', 0, []],
  );
});

test('a wrong reading is never stored without its deletion', async () => {
  const cook = await readyAt(22);
  await cook.tap(cook.storeLive);
  cook.core.sql.raw.exec(
    `CREATE TRIGGER full BEFORE INSERT ON entries BEGIN SELECT raise(ABORT, 'full'); END`,
  );
  await callWrong(cook);
  assert.deepEqual([cook.step(), cook.draftCount(), await cook.stored()], ['notSaved', 1, []]);
  cook.core.sql.raw.exec('DROP TRIGGER full');
  await cook.tap(cook.capture.retry);
  assert.deepEqual([cook.step(), (await deleted(cook)).length, await cook.stored()], ['idle', 1, []]);
});

test('a batch that is started in the air by mistake is ended, and is no open fail', async () => {
  const item = aCoolingItem();
  const cook = await newKitchen({ items: [{ ...item, cooling: { ...item.cooling!, from: 57_000 } }] });
  cook.choose(item.label);
  await cook.tap(() => cook.storeManual(22_000));
  await callWrong(cook);
  const [batch] = await batchesMatching(cook.core.sql, { profileId: cook.profile.id }, cook.core.clock.now());
  assert.deepEqual(
    [batch?.state, batch?.deleted[0]?.deletion.reasonCode, cook.selected()],
    ['ended', 'notInFood', item.label],
  );
});

test('a reading of the wrong item, once taken back, does not make the probe seem unmoved', async () => {
  for (const [celsius, takeBack] of [
    [22, callWrong],
    [4, (cook: Cook) => cook.tap(cook.capture.cancel)],
  ] as const) {
    const cook = await readyAt(celsius);
    await cook.tap(cook.storeLive);
    await takeBack(cook);
    cook.choose('Sliced ham');
    assert.equal(cook.readout.getState().unmovedSince, null);
  }
});

test('on a pass the answer and the note share one sheet, which survives a kill', async () => {
  const before = await atDelivery(3);
  before.capture.typeAnswer(' Hill  Farm ');
  await before.tap(() => before.capture.type('One box dented'));
  before.close();
  const cook = await cookAt(before.core, before.profile);
  await cook.wait(500);
  await cook.tap(cook.capture.saveNote);
  const [{ answer, note }] = (await cook.stored()) as [never];
  assert.deepEqual([cook.step(), answer, note], ['confirmed', 'Hill Farm', 'One box dented']);
});

test('a recent answer stores a pass in one tap, with the note that was typed', async () => {
  const { tap, capture, stored } = await atDelivery(3);
  capture.type('One box dented');
  await tap(() => capture.answer('Hill Farm'));
  const [{ answer, note }] = (await stored()) as [never];
  assert.deepEqual([answer, note], ['Hill Farm', 'One box dented']);
});

test('neither the probe’s button nor an answer that is too long gets past the question', async () => {
  const { tap, capture, probe, step, wait } = await atDelivery(3);
  await wait(7000);
  await tap(probe.pressButton);
  capture.typeAnswer('x'.repeat(61));
  for (const way of [capture.skip, capture.back, capture.answer, () => capture.saveNote('Iced')])
    await tap(way);
  assert.equal(step(), 'note');
});

test('“Skip notes on a pass” still puts the question', async () => {
  const cook = await atDelivery(3);
  await cook.tap(cook.capture.cancel);
  await cook.settings.change({ skipNotesOnPass: true });
  await cook.wait(2000);
  await cook.tap(() => cook.storeManual(3000));
  assert.equal(cook.step(), 'note');
});

test('an answer that 1.1.0 left half typed is still the answer', async () => {
  const before = await atDelivery(3);
  const flow = before.flow();
  assert.equal(flow.step, 'note');
  await saveDraft(before.core.sql, { ...flow.draft, answer: undefined, typed: 'Hill Farm' });
  const cook = await cookAt(before.core, before.profile);
  await cook.wait(500);
  await cook.tap(cook.capture.skip);
  const [{ answer, note }] = (await cook.stored()) as [never];
  assert.deepEqual([answer, note], ['Hill Farm', null]);
});
