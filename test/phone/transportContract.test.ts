/* eslint-disable import/no-duplicates -- the linter takes a file and its web twin for one */
import { createFakeWebBluetooth } from '../../dev/probe/fakeWebBluetooth';
import { systemClock } from '../../src/platform/clock';
import { deviceTransport as bleTransport } from '../../src/probe/transports/deviceTransport';
import { deviceTransport as webTransport } from '../../src/probe/transports/deviceTransport.web';
import { PROBE_FILTERS, PROBE_SERVICES } from '../../src/probe/drivers';
import { BLUETHERM, COMMAND, encodeCode } from '../../src/probe/drivers/bluetherm';
import { HEALTH_THERMOMETER } from '../../src/probe/drivers/healthThermometer';
import { createScope, type Scope } from '../../src/probe/scope';
import { CONNECT_TIMEOUT_MS, faultOf, type Transport } from '../../src/probe/transports/transport';
import { createFakeTransport } from '../support/fakeTransport';
import {
  createSimulatedProbe,
  fromHex,
  PROBE_ID,
  PROBE_NAME,
  type ProbeControls,
} from '../support/simulatedProbe';
import { fakeBle } from './__mocks__/react-native-ble-plx';

const TRANSPORTS: Record<string, () => { transport: Transport; probe: ProbeControls }> = {
  'ble-plx'() {
    fakeBle.reset();
    return { transport: bleTransport, probe: fakeBle.probe };
  },
  'Web Bluetooth'() {
    const { peripheral, controls } = createSimulatedProbe(systemClock);
    Object.assign(globalThis, { navigator: { bluetooth: createFakeWebBluetooth([peripheral]) } });
    return { transport: webTransport, probe: controls };
  },
  fake: () => createFakeTransport(systemClock),
};

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function findProbe({ finder }: Transport) {
  if (finder.kind === 'chooser') return finder.choose(PROBE_FILTERS, PROBE_SERVICES);
  const scan = createScope(systemClock);
  const heard = jest.fn();
  finder.scan(scan, heard, heard);
  await pass(300);
  scan.close();
  await pass(1000);
  expect(heard).toHaveBeenCalledTimes(1);
  expect(heard.mock.calls[0][0]).toMatchObject({
    rssi: -58,
    services: [],
    manufacturerData: fromHex('7603'),
  });
  return heard.mock.calls[0][0];
}

describe.each(Object.keys(TRANSPORTS))('the %s transport', (name) => {
  let transport: Transport;
  let probe: ProbeControls;
  let scope: Scope;
  const dropped = jest.fn();

  beforeEach(async () => {
    jest.useFakeTimers();
    dropped.mockClear();
    ({ transport, probe } = TRANSPORTS[name]!());
    scope = createScope(systemClock);
    await transport.requestAccess();
    expect(await transport.radioState()).toBe('ready');
    expect(await findProbe(transport)).toMatchObject({ id: PROBE_ID, name: PROBE_NAME });
  });
  afterEach(async () => {
    scope.close();
    await pass(100);
  });

  async function subscribe(within = scope, onDrop = dropped) {
    const packets: number[][] = [];
    const connection = await transport.connect(PROBE_ID, within, onDrop);
    const sensor = await connection.find(BLUETHERM.service, BLUETHERM.sensor);
    await sensor!.subscribe((bytes) => packets.push([...bytes]));
    return { connection, packets };
  }

  test('carries bytes unchanged, in order', async () => {
    const { connection, packets } = await subscribe();
    ['ff00fe01', '', '07'].forEach((hex) => probe.sendPacket(hex));
    expect(packets).toEqual([[255, 0, 254, 1], [], [7]]);

    const settings = await connection.find(BLUETHERM.service, BLUETHERM.settings);
    const control = await connection.find(BLUETHERM.service, BLUETHERM.control);
    const [read] = await Promise.all([settings!.read(), control!.write(encodeCode(COMMAND.identify))]);
    expect([...read].slice(0, 3)).toEqual([0, 1, 0]);
    expect(probe.commands()).toEqual([COMMAND.identify]);
  });

  test('gives null for a missing service or characteristic', async () => {
    const { connection } = await subscribe();
    expect(await connection.find(HEALTH_THERMOMETER.service, HEALTH_THERMOMETER.final)).toBeNull();
    expect(await connection.find(BLUETHERM.service, HEALTH_THERMOMETER.final)).toBeNull();
  });

  test('tells of a dropped link', async () => {
    await subscribe();
    probe.dropLink();
    await pass(100);
    expect(dropped).toHaveBeenCalled();
  });

  test('lets go quietly, and the end of one connection does not touch the next', async () => {
    const first = scope.child();
    const old = await subscribe(first);
    first.close();
    const { packets } = await subscribe();
    await pass(1000);
    probe.sendPacket('01');
    expect([old.packets, packets, dropped.mock.calls]).toEqual([[], [[1]], []]);
    scope.close();
    await pass(100);
    expect(probe.isConnected()).toBe(false);
  });

  test('leaves no connection behind when it is closed while connecting', async () => {
    for (let turns = 0; turns < 12; turns++) {
      const attempt = scope.child();
      transport.connect(PROBE_ID, attempt, dropped).catch(faultOf);
      for (let turn = 0; turn < turns; turn++) await Promise.resolve();
      attempt.close();
      await pass(100);
      expect(probe.isConnected()).toBe(false);
    }
  });

  test('tells a probe that is off from one that the system does not know', async () => {
    probe.switchOff();
    for (const [id, fault] of [
      [PROBE_ID, 'unreachable'],
      ['never seen', 'unknownDevice'],
    ] as const) {
      const attempt = scope.child();
      const outcome = transport.connect(id, attempt, dropped).catch(faultOf);
      await pass(CONNECT_TIMEOUT_MS);
      expect(await outcome).toBe(fault);
      attempt.close();
    }
  });
});
