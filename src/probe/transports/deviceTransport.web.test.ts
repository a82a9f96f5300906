import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeWebBluetooth } from '../../../dev/probe/fakeWebBluetooth';
import { createFakeForeground, createMemoryStorage } from '../../../test/support/devices';
import { createFakeClock } from '../../../test/support/fakeClock';
import { TO_LIVE_MS } from '../../../test/support/probeRig';
import { createSimulatedProbe, PAIRED } from '../../../test/support/simulatedProbe';
import { createProbeLink } from '../../services/measuring/probeLink';
import { deviceTransport } from './deviceTransport.web';
import { PROBE_SERVICES } from '../drivers';
import type { WebBluetooth } from './webBluetooth.types';

const setBluetooth = (bluetooth?: WebBluetooth) =>
  Object.defineProperty(globalThis, 'navigator', { value: { bluetooth }, configurable: true });

let loads = 0;

/** A freshly loaded page, in which the probe has an id that no earlier page knew. */
async function loadPage(stored: unknown = null) {
  const clock = createFakeClock();
  const storage = createMemoryStorage();
  await storage.write('probe', stored);
  const id = `id ${++loads}`;
  const { peripheral, controls: probe } = createSimulatedProbe(clock, id);
  const air = [peripheral];
  const bluetooth: WebBluetooth = createFakeWebBluetooth(air);
  setBluetooth(bluetooth);
  probe.setTemperature(4);
  const link = await createProbeLink({
    clock,
    storage,
    transport: deviceTransport,
    foreground: createFakeForeground(),
  });
  return { clock, id, air, probe, bluetooth, link, state: link.store.getState };
}

test('after a reload, Reconnect offers only the remembered probe, and its unit check is kept', async () => {
  const { link, clock, state, air, probe, id } = await loadPage({
    probe: { ...PAIRED.probe, name: '12345678ThermapenBlue' },
    unitAgrees: { [PAIRED.probe.id]: true },
  });
  air.unshift(createSimulatedProbe(clock, 'neighbour', '99999999 ThermapenBlue').peripheral);
  probe.configure({ unit: 'F' });
  link.hold();
  await clock.advance(0);
  assert.deepEqual([state().status, state().retry], ['lost', 0]);
  assert.equal(state().fault, 'chooseAgain');

  link.reconnect();
  await clock.advance(TO_LIVE_MS);
  const { status, device, unitCheck } = state();
  assert.deepEqual([status, device?.id, unitCheck], ['live', id, 'settled']);
});

test('a probe that had no name is picked from all probes, and its unit check is not passed on', async () => {
  const { link, clock, state, probe } = await loadPage({
    probe: { ...PAIRED.probe, name: 'Unnamed device' },
    unitAgrees: { [PAIRED.probe.id]: true },
  });
  probe.configure({ unit: 'F' });
  link.hold();
  await clock.advance(0);
  link.reconnect();
  await clock.advance(TO_LIVE_MS);
  assert.deepEqual([state().status, state().unitCheck], ['live', 'needed']);
});

test('a browser that keeps its permissions reconnects with no chooser', async () => {
  const { link, clock, state, bluetooth } = await loadPage(PAIRED);
  const device = await bluetooth.requestDevice({ acceptAllDevices: true, optionalServices: PROBE_SERVICES });
  bluetooth.getDevices = async () => [Object.assign(device, { id: PAIRED.probe.id })];
  link.hold();
  await clock.advance(TO_LIVE_MS);
  assert.equal(state().status, 'live');
});

test('a closed chooser changes nothing, and a blocked one is a refusal', async () => {
  const { link, state, probe, bluetooth } = await loadPage();
  link.pairing.open();
  probe.switchOff();
  await link.pairing.find();
  assert.deepEqual(
    [state().status, state().radio, link.pairing.store.getState().problem],
    ['unpaired', 'ready', null],
  );

  bluetooth.requestDevice = () => Promise.reject(new DOMException('Blocked by policy.', 'SecurityError'));
  await link.pairing.find();
  assert.equal(state().radio, 'refused');
});

test('a browser with no Bluetooth says so when pairing opens', async () => {
  const { link, clock, state } = await loadPage();
  setBluetooth();
  link.pairing.open();
  await clock.advance(0);
  assert.equal(state().radio, 'unsupported');
});

test('the advice for a browser with no Bluetooth fits the browser and the address', () => {
  function advice(userAgent: string, isSecureContext = true) {
    Object.assign(globalThis, { isSecureContext });
    Object.defineProperty(globalThis, 'navigator', { value: { userAgent }, configurable: true });
    return deviceTransport.remedyFor('unsupported').steps;
  }
  const chromeOnLinux = 'Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 Chrome/140.0.0.0 Safari/537.36';
  assert.equal(advice(chromeOnLinux), 'linuxFlag');
  assert.equal(advice(chromeOnLinux, false), 'useHttps');
  assert.equal(advice('Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0'), 'useChrome');
});
