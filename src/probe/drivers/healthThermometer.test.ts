import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createProbeRig } from '../../../test/support/probeRig';
import { createOtherDevice, fromHex } from '../../../test/support/simulatedProbe';
import { wallClockMs } from '../../domain/basics/time';
import { HEALTH_THERMOMETER } from './healthThermometer';
import { DEVICE_INFORMATION } from './serial';

async function connectThermometer(serial = '') {
  const probe = { id: 'on this phone', name: 'Thermometer', driver: 'health-thermometer', lastSeen: 0 };
  const rig = await createProbeRig({ probe });
  const device = createOtherDevice(rig.clock, probe, {
    [HEALTH_THERMOMETER.service]: [HEALTH_THERMOMETER.final],
    [DEVICE_INFORMATION.service]: [DEVICE_INFORMATION.serial],
  });
  device.values.set(DEVICE_INFORMATION.serial, new TextEncoder().encode(serial));
  rig.air.push(device);
  rig.link.hold();
  await rig.clock.advance(0);

  const send = (bytes: Uint8Array) => device.notify(HEALTH_THERMOMETER.final, bytes);
  /** Sends 3.0 °C with each stamp in turn, and tells which were shown. */
  async function sendStamped(stamps: number[], everyMs: number) {
    const shown: boolean[] = [];
    for (const stamp of stamps) {
      const [year = 0, ...rest] = new Date(stamp).toISOString().split(/\D/).slice(0, 6).map(Number);
      send(Uint8Array.of(...fromHex('021e0000ff'), year, year >> 8, ...rest));
      shown.push(rig.state().sample?.value === 3000);
      await rig.clock.advance(everyMs);
    }
    return shown;
  }
  return { ...rig, send, sendStamped };
}

const UNSET = Date.UTC(2000, 0, 1);
const stamps = (count: number, stepMs: number) =>
  Array.from({ length: count }, (_, at) => UNSET + at * stepMs);

test('a value stamped yesterday is never Live, and the cook is told why', async () => {
  const { send, state } = await connectThermometer();
  send(fromHex('021e0000ffeb070105080000'));
  assert.deepEqual([state().status, state().sample], ['connecting', null]);
  assert.equal(state().fault, 'oldValue');
});

test('a value with no stamp, or stamped with the kitchen’s time, is Live at once', async () => {
  const { send, sendStamped, state, clock } = await connectThermometer();
  clock.wall.offsetMin = -300;
  assert.deepEqual(await sendStamped([wallClockMs(clock.now())], 0), [true]);
  send(fromHex('00280000ff'));
  assert.equal(state().sample?.value, 4000);
});

test('a device whose clock is unset is Live once its stamps have kept pace', async () => {
  for (const everyMs of [250, 1000, 2000]) {
    const shown = await (await connectThermometer()).sendStamped(stamps(20, everyMs), everyMs);
    assert.deepEqual([shown.indexOf(true), shown.lastIndexOf(false) + 1], [2000 / everyMs, 2000 / everyMs]);
  }
});

test('stored values sent in a rush, and one old value sent over and over, are never Live', async () => {
  for (const [stepMs, everyMs] of [
    [1000, 50],
    [60_000, 1000],
    [0, 250],
    [0, 1000],
    [-1000, 1000],
  ] as const) {
    const shown = await (await connectThermometer()).sendStamped(stamps(60, stepMs), everyMs);
    assert.ok(!shown.includes(true), `${stepMs} ms apart, each ${everyMs} ms`);
  }
});

test('it is known by its serial number, also before it connects again, unless that is a filler', async () => {
  const { state, startApp } = await connectThermometer('TH-4711\0');
  assert.equal(state().device?.identity, 'health-thermometer:TH-4711');
  assert.equal((await startApp()).store.getState().device?.identity, 'health-thermometer:TH-4711');
  for (const filler of ['', 'Serial Number', '0000'])
    assert.equal((await connectThermometer(filler)).state().device?.identity, 'on this phone');
});
