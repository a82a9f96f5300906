import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig, TO_LIVE_MS } from '../../../test/support/probeRig';
import {
  createOtherDevice,
  createSimulatedProbe,
  fromHex,
  PROBE_ID,
  PROBE_NAME,
} from '../../../test/support/simulatedProbe';
import { HEALTH_THERMOMETER } from '../drivers/healthThermometer';

async function searching(stored: unknown = null) {
  const rig = await createProbeRig(stored === 'paired' ? undefined : stored);
  const { pairing } = rig.link;
  const close = pairing.open();
  await pairing.find();
  return { ...rig, pairing, close, shown: pairing.store.getState };
}

test('a search lists probes by maker, name or service, and other devices that have a name', async () => {
  const { air, clock, shown } = await searching();
  air.push(
    createOtherDevice(clock, { id: 'a', name: '87654321  Therma Q Blue' }),
    createOtherDevice(clock, { id: 'b', manufacturerData: fromHex('7603') }),
    createOtherDevice(clock, { id: 'c', name: 'T1', services: [HEALTH_THERMOMETER.service] }),
    createOtherDevice(clock, { id: 'd', name: 'Speaker', manufacturerData: fromHex('76') }),
    createOtherDevice(clock, { id: 'e' }),
  );
  await clock.advance(1000);
  assert.deepEqual(
    shown().nearby.map(({ name, isProbe }) => [name, isProbe]),
    [
      [PROBE_NAME, true],
      ['87654321  Therma Q Blue', true],
      ['BlueTherm', true],
      ['T1', true],
      ['Speaker', false],
    ],
  );
});

test('a row keeps its place and its name as the signal changes, and shows when the device goes quiet', async () => {
  const { air, clock, shown, probe } = await searching();
  const second = createOtherDevice(clock, { id: 'b', name: 'TempTest Blue' });
  air.push(second);
  await clock.advance(1000);
  Object.assign(second.shown, { name: null, rssi: -40 });
  probe.switchOff();
  await clock.advance(11_000);
  assert.deepEqual(
    shown().nearby.map(({ name, rssi }) => [name, rssi]),
    [
      [PROBE_NAME, null],
      ['TempTest Blue', -40],
    ],
  );
});

test('pairing ends the scan, goes Live and is remembered at the next start', async () => {
  const { pairing, clock, probe, phone, shown, state, startApp } = await searching();
  probe.setTemperature(4);
  await clock.advance(250);
  await Promise.all([pairing.pair(PROBE_ID), pairing.pair(PROBE_ID)]);
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(
    [state().status, shown().paired, phone.scans, phone.count('connect')],
    ['live', true, 0, 1],
  );
  assert.equal((await startApp()).store.getState().device?.name, PROBE_NAME);
});

test('a device that is no probe says so, and the earlier probe carries on', async () => {
  const { air, clock, pairing, shown, state, probe } = await searching('paired');
  const speaker = createOtherDevice(clock, { id: 'speaker', name: 'Speaker' });
  air.push(speaker);
  probe.setTemperature(4);
  await clock.advance(TO_LIVE_MS);
  await pairing.pair('speaker');
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(
    [shown().problem, shown().paired, shown().search],
    [{ code: 'notAProbe', name: 'Speaker' }, false, 'scanning'],
  );
  assert.deepEqual([state().device?.id, state().status, speaker.isConnected()], [PROBE_ID, 'live', false]);
});

test('a probe that cannot be reached is not remembered', async () => {
  const { clock, pairing, shown, state, probe } = await searching();
  await clock.advance(250);
  probe.switchOff();
  await pairing.pair(PROBE_ID);
  assert.deepEqual(shown().problem, { code: 'unreachable', name: PROBE_NAME });
  assert.deepEqual([state().status, state().device], ['unpaired', null]);
});

test('changing probe lets go of the first, and nothing more comes from it', async () => {
  const { air, clock, pairing, probe, state, history } = await searching('paired');
  const second = createSimulatedProbe(clock, 'second', '22222222 ThermapenBlue');
  air.push(second.peripheral);
  probe.setTemperature(4);
  second.controls.setTemperature(70);
  await clock.advance(TO_LIVE_MS);
  await pairing.pair('second');
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual([state().sample?.value, probe.isConnected()], [70_000, false]);
  for (const { sample, device } of history)
    if (sample) assert.equal(sample.value, device?.id === 'second' ? 70_000 : 4000);
});

test('a standard thermometer is confirmed by its service, even if its advert hides that', async () => {
  const { air, clock, pairing, state } = await searching();
  const { service, final, settling } = HEALTH_THERMOMETER;
  const thermometer = createOtherDevice(clock, { id: 't', name: 'T1' }, { [service]: [final, settling] });
  air.push(thermometer);
  await clock.advance(250);
  await pairing.pair('t');
  thermometer.notify(settling, fromHex('00190000ff'));
  assert.deepEqual([state().sample?.value, state().battery, state().identify], [2500, null, undefined]);
  thermometer.notify(final, fromHex('01d4000000'));
  assert.equal(state().sample?.value, 100_000);
});

test('a forgotten probe is let go of, and stays forgotten', async () => {
  const { link, goLive, probe, state, clock, startApp } = await createProbeRig();
  await goLive();
  await link.pairing.forget();
  await clock.advance(120_000);
  assert.deepEqual([state().status, state().sample, probe.isConnected()], ['unpaired', null, false]);
  assert.equal((await startApp()).store.getState().status, 'unpaired');
});

test('a probe that could not be saved works for now, and says so', async () => {
  const { storage, clock, pairing, shown, state, probe } = await searching();
  storage.write = () => Promise.reject(new Error('disk full'));
  probe.setTemperature(4);
  await clock.advance(250);
  await pairing.pair(PROBE_ID);
  await clock.advance(TO_LIVE_MS);
  assert.equal(state().status, 'live');
  assert.equal(shown().problem?.code, 'notSaved');
});

test('a refusal shows at the next start too, until Bluetooth is allowed', async () => {
  const { link, phone, startApp, clock } = await createProbeRig(null);
  phone.setRadio('refused');
  link.pairing.open();
  await link.pairing.find();
  const restarted = await startApp();
  restarted.hold();
  await clock.advance(0);
  assert.deepEqual(
    [restarted.store.getState().radio, phone.count('requestAccess'), phone.count('scan')],
    ['refused', 1, 0],
  );
  phone.setRadio('ready');
  await clock.advance(0);
  assert.equal(restarted.store.getState().radio, 'ready');
});

test('a search waits for Bluetooth and for the app to be in front, and ends with its screen', async () => {
  const { phone, clock, foreground, close } = await searching();
  const scansAfter = async (change: () => void) => (change(), await clock.advance(0), phone.scans);
  assert.equal(await scansAfter(() => phone.setRadio('off')), 0);
  assert.equal(await scansAfter(() => phone.setRadio('ready')), 1);
  assert.equal(await scansAfter(() => foreground.set(false)), 0);
  assert.equal(await scansAfter(() => foreground.set(true)), 1);
  assert.equal(await scansAfter(close), 0);
});

test('Location off stops a search but not a connected probe, and a return from the settings searches again', async () => {
  const { link, goLive, phone, clock, state, foreground } = await createProbeRig();
  await goLive();
  phone.scanFault = 'locationOff';
  link.pairing.open();
  await link.pairing.find();
  await clock.advance(1000);
  assert.deepEqual([state().radio, state().status, phone.scans], ['locationOff', 'live', 0]);
  foreground.set(false);
  phone.scanFault = null;
  foreground.set(true);
  await clock.advance(1000);
  assert.deepEqual([state().radio, phone.scans], ['ready', 1]);
});

test('no more than five scans start in 30 s, and the next one waits its turn', async () => {
  const { foreground, clock, phone, shown } = await searching();
  for (let times = 0; times < 8; times++) {
    foreground.set(true);
    await clock.advance(1000);
  }
  assert.deepEqual([phone.count('scan'), shown().search], [5, 'waiting']);
  await clock.advance(23_000);
  assert.deepEqual([phone.count('scan'), shown().search], [6, 'scanning']);
});

test('a scan that the system refuses is tried again after half a minute', async () => {
  const { link, phone, clock } = await createProbeRig(null);
  phone.scanFault = 'unreachable';
  link.pairing.open();
  await link.pairing.find();
  await clock.advance(1000);
  assert.equal(link.pairing.store.getState().search, 'waiting');
  phone.scanFault = null;
  await clock.advance(31_000);
  assert.equal(link.pairing.store.getState().nearby.length, 1);
});
