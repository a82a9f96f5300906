import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig } from '../../../test/support/probeRig';
import { createOtherDevice, fromHex } from '../../../test/support/simulatedProbe';
import { MINUTE_MS } from '../../domain/basics/time';

const AT_5 = 'f401';
const AT_63 = '7c06';

const advert = ({ serial = '78563412', tip = AT_5, mode = '01', battery = '00', overheating = '00' }) =>
  fromHex(`c70901${serial}${tip}${'00'.repeat(11)}${mode}${battery}00${overheating}`);

async function pairedRig() {
  const rig = await createProbeRig(null);
  const mine = createOtherDevice(rig.clock, { id: 'mine', manufacturerData: advert({}) });
  const other = createOtherDevice(rig.clock, {
    id: 'other',
    manufacturerData: advert({ serial: '01000000', tip: AT_63 }),
  });
  rig.air.push(mine, other);
  await rig.pairWith('12345678');
  await rig.clock.advance(500);
  const send = (fields: Parameters<typeof advert>[0], forMs: number) => {
    mine.shown.manufacturerData = advert(fields);
    return rig.clock.advance(forMs);
  };
  return { ...rig, mine, send };
}

test('one serial number is followed, with no connection', async () => {
  const { state, history, phone, mine, brief, clock } = await pairedRig();
  assert.deepEqual([state().device?.name, brief()], ['Combustion 12345678', ['live', 0, 5000]]);
  mine.setOn(false);
  await clock.advance(5000);
  assert.equal(state().status, 'lost');
  assert.ok(history.every(({ sample }) => sample?.value !== 63_000));
  assert.equal(phone.count('connect'), 0);
});

test('normal-mode values wait for 1 s after an instant one', async () => {
  const { send, state } = await pairedRig();
  await send({ mode: '00', tip: AT_63 }, 750);
  assert.equal(state().sample?.value, 5000);
  await send({ mode: '00', tip: AT_63 }, 250);
  assert.equal(state().sample?.value, 63_000);
});

test('a low battery and overheating are told, and the value still shows', async () => {
  const { send, state } = await pairedRig();
  await send({ battery: '01', overheating: '80' }, 250);
  assert.deepEqual([state().battery, state().sample?.value], [{ percent: null, low: true }, 5000]);
  assert.equal(state().caution, 'overheating');
  await send({}, 250);
  assert.equal(state().caution, null);
});

test('the floor of its range is a fault, not -20 °C', async () => {
  const { send, state } = await pairedRig();
  await send({ tip: '0000' }, 250);
  assert.equal(state().sample, null);
  assert.equal(state().fault, 'tooCold');
});

test('a long scan is renewed now and then without losing the probe, and stops in the background', async () => {
  const { clock, phone, history, foreground } = await pairedRig();
  const before = phone.count('scan');
  await clock.advance(11 * MINUTE_MS);
  assert.deepEqual([phone.count('scan') - before, phone.scans], [2, 1]);
  assert.ok(history.every(({ status }) => status !== 'lost'));
  foreground.set(false);
  assert.equal(phone.scans, 0);
});
