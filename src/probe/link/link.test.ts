import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig, TO_LIVE_MS } from '../../../test/support/probeRig';
import { createRandom } from '../../../test/support/random';
import { createSimulatedProbe, PAIRED } from '../../../test/support/simulatedProbe';
import { LOST_AFTER_MS, MOST_RETRIES } from '../../domain/measuring/probe';

const LIVE = ['live', 0, 4000];
const GAVE_UP = ['lost', 0, null];

test('with no probe remembered, holding the link touches no Bluetooth', async () => {
  for (const stored of [null, 'damaged', { probe: { id: 7 } }]) {
    const { link, clock, phone, state, foreground } = await createProbeRig(stored);
    link.hold();
    foreground.set(true);
    await clock.advance(10_000);
    assert.equal(state().status, 'unpaired');
    assert.deepEqual(phone.calls, []);
  }
});

test('the remembered probe connects once held, with no prompt and no scan', async () => {
  const { goLive, brief, state, phone, clock } = await createProbeRig();
  await clock.advance(1000);
  assert.deepEqual(phone.calls, []);
  await goLive();
  assert.deepEqual(brief(), LIVE);
  assert.deepEqual(phone.calls, ['radioState', 'connect']);
  assert.equal(state().sample?.at, clock.monotonic());
  assert.equal(state().device?.lastSeen, clock.now().instant);
});

test('the link survives a handover between screens, and ends when the last lets go', async () => {
  const { goLive, link, clock, probe, phone, brief, state } = await createProbeRig();
  const first = await goLive();
  first();
  const second = link.hold();
  first();
  await clock.advance(3000);
  assert.deepEqual([brief(), phone.count('connect')], [LIVE, 1]);
  second();
  await clock.advance(1000);
  assert.deepEqual([probe.isConnected(), state().sample], [false, null]);
});

test('it is Lost 5 s after the last sample, and broken packets do not put that off', async () => {
  const { goLive, probe, clock, brief } = await createProbeRig();
  await goLive();
  probe.goSilent();
  await clock.advance(LOST_AFTER_MS - 1);
  probe.sendPacket('0000a0');
  assert.deepEqual(brief(), LIVE);
  await clock.advance(1);
  assert.deepEqual(brief(), ['lost', 1, null]);
});

test('a dropped link is Lost at once, and every outage gets its own tries', async () => {
  const { goLive, probe, clock, brief } = await createProbeRig();
  await goLive();
  for (let outage = 0; outage < 5; outage++) {
    probe.dropLink();
    assert.deepEqual(brief(), ['lost', 1, null]);
    await clock.advance(1000 + TO_LIVE_MS);
    assert.deepEqual(brief(), LIVE);
  }
});

test('a probe that switches off gets three tries, and then waits for Reconnect', async () => {
  const { goLive, probe, clock, brief, state, phone, link, history } = await createProbeRig();
  await goLive();
  probe.switchOff();
  await clock.advance(60_000);
  assert.deepEqual(
    history.filter(({ status }) => status === 'lost').map(({ retry }) => retry),
    [1, 2, 3, 0],
  );
  assert.deepEqual([phone.count('connect'), state().fault], [1 + MOST_RETRIES, 'switchedOff']);

  probe.switchOn();
  await clock.advance(60_000);
  assert.deepEqual(brief(), GAVE_UP);
  link.reconnect();
  assert.deepEqual([state().status, state().fault], ['connecting', null]);
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(brief(), LIVE);
});

test('a link that connects and stays silent is never Live, and earns no fresh tries', async () => {
  const { link, clock, history, phone, state, probe } = await createProbeRig();
  link.hold();
  await clock.advance(120_000);
  assert.ok(history.every(({ status }) => status !== 'live'));
  assert.deepEqual([phone.count('connect'), probe.isConnected()], [1 + MOST_RETRIES, false]);
  assert.equal(state().fault, 'silent');
});

test('a connect that hangs counts as one try, and its late answer changes nothing', async () => {
  const { transport, goLive, clock, brief, probe } = await createProbeRig();
  const { connect } = transport;
  transport.connect = (id, scope, onDrop) => {
    transport.connect = connect;
    clock.after(30_000, onDrop);
    return new Promise((_resolve, reject) => clock.after(30_000, () => reject(new Error('late'))));
  };
  await goLive();
  await clock.advance(13_000);
  assert.deepEqual(brief(), ['lost', 1, null]);
  await clock.advance(15_000);
  assert.deepEqual([brief(), probe.isConnected()], [LIVE, true]);
});

test('only the remembered probe is reconnected, and one that the phone no longer knows must be paired again', async () => {
  const { link, clock, air, phone, state, brief } = await createProbeRig();
  const twin = createSimulatedProbe(clock, 'another id');
  air.splice(0, 1, twin.peripheral);
  link.hold();
  await clock.advance(30_000);
  assert.deepEqual([brief(), phone.count('connect'), twin.controls.isConnected()], [GAVE_UP, 1, false]);
  assert.equal(state().fault, 'pairAgain');
});

test('a sensor error clears the value at once; if errors go on it is Lost, says why, and recovers by itself', async () => {
  const { goLive, probe, clock, brief, state, phone } = await createProbeRig();
  await goLive();
  probe.setTemperature(NaN);
  await clock.advance(1000);
  assert.deepEqual(brief(), ['live', 0, null]);
  await clock.advance(4000);
  assert.deepEqual(brief(), GAVE_UP);
  await clock.advance(60_000);
  assert.equal(state().fault, 'sensor');

  probe.setTemperature(4);
  await clock.advance(1000);
  assert.deepEqual([brief(), state().fault, phone.count('connect')], [LIVE, null, 1]);
});

test('sensor errors that end in silence become an ordinary outage', async () => {
  const { goLive, probe, clock, brief, state } = await createProbeRig();
  await goLive();
  probe.setTemperature(NaN);
  await clock.advance(8000);
  probe.goSilent();
  await clock.advance(LOST_AFTER_MS);
  assert.deepEqual([brief(), state().fault], [['lost', 1, null], null]);
});

test('the background lets go of the probe, and a return starts with no value', async () => {
  const { goLive, foreground, probe, clock, brief, presses } = await createProbeRig();
  await goLive();
  foreground.set(false);
  probe.pressButton();
  assert.deepEqual([probe.isConnected(), presses], [false, []]);
  clock.skip(600_000);
  foreground.set(true);
  assert.deepEqual(brief(), ['connecting', 0, null]);
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(brief(), LIVE);
});

test('Bluetooth off is Lost with no tries, and the link comes back with it', async () => {
  const { goLive, phone, clock, brief, state, link } = await createProbeRig();
  await goLive();
  phone.setRadio('off');
  await clock.advance(60_000);
  assert.deepEqual([brief(), state().radio, phone.count('connect')], [GAVE_UP, 'off', 1]);
  link.openSettings('off');
  assert.equal(phone.calls.at(-1), 'openSettings off');
  phone.setRadio('ready');
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(brief(), LIVE);
});

test('a permission taken away shows without a prompt, and Reconnect asks for it', async () => {
  const { goLive, phone, state, link, brief } = await createProbeRig();
  phone.setRadio('refused');
  await goLive();
  assert.deepEqual([brief(), state().radio, phone.count('requestAccess')], [GAVE_UP, 'refused', 0]);
  link.reconnect();
  assert.equal(phone.count('requestAccess'), 1);
});

test('whatever happens in whatever order, a value shows only while it is fresh and Live', async () => {
  for (let seed = 1; seed <= 10; seed++) {
    const random = createRandom(seed);
    const { link, probe, phone, clock, foreground, history, state, brief, goLive } = await createProbeRig(
      PAIRED,
      seed % 2 === 0,
    );
    let release = await goLive();
    const steps = [
      () => probe.setTemperature(random.pick([4, 4, 4, NaN])),
      () => probe.sendPacket(random.pick(['', '00', 'ffffffff', '0000000000'])),
      () => probe.configure({ intervalS: random.pick([0, 1, 5]) }),
      () => phone.setRadio(random.pick(['ready', 'ready', 'ready', 'off', 'refused', 'starting'] as const)),
      () => foreground.set(random.chance(0.8)),
      () => release(),
      () => (release(), (release = link.hold())),
      ...[probe.goSilent, probe.dropLink, probe.switchOff, probe.switchOn, probe.switchOn, link.reconnect],
    ];
    for (let step = 0; step < 300; step++) {
      random.pick(steps)();
      if (random.chance(0.7)) await clock.advance(random.below(4000));
      const { sample } = state();
      if (sample)
        assert.ok(probe.isConnected() && clock.monotonic() - sample.at < LOST_AFTER_MS, `seed ${seed}`);
    }
    for (const { status, sample, fault, retry } of history) {
      if (sample)
        assert.deepEqual([status, sample.value, fault, retry], ['live', 4000, null, 0], `seed ${seed}`);
      assert.ok(retry <= MOST_RETRIES);
    }

    phone.setRadio('ready');
    probe.switchOn();
    foreground.set(true);
    await goLive();
    assert.deepEqual(brief(), LIVE, `seed ${seed}`);
  }
});

test('a BlueTherm is known by the same serial number on every phone, whichever of its names was heard', async () => {
  for (const probe of [
    PAIRED.probe,
    { ...PAIRED.probe, id: 'an iPhone’s id', name: '12345678ThermapenBlue' },
  ])
    assert.equal((await createProbeRig({ probe })).state().device?.identity, 'bluetherm:12345678');
});

test('a user who leaves while a probe that needs no dialog is connecting leaves it free, with no value', async () => {
  const { link, foreground, probe, clock, history, brief } = await createProbeRig(PAIRED, true);
  probe.setTemperature(4);
  link.hold();
  await clock.advance(500);
  foreground.set(false);
  await clock.advance(3000);
  assert.deepEqual([probe.isConnected(), history.some(({ sample }) => sample)], [false, false]);
  foreground.set(true);
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual(brief(), LIVE);
  foreground.set(false);
  assert.equal(probe.isConnected(), false);
});

test('the scan between tries ends with them, and raises no notice when Location is off', async () => {
  const { link, probe, phone, clock, state } = await createProbeRig();
  phone.scanFault = 'locationOff';
  probe.switchOff();
  link.hold();
  await clock.advance(60_000);
  assert.deepEqual([phone.count('scan'), phone.scans, state().radio], [MOST_RETRIES, 0, 'ready']);
});
