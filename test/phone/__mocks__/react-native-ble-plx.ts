import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';

import type { PeripheralLink } from '../../../dev/probe/peripheral';
import { systemClock } from '../../../src/platform/clock';
import { createScope, type Scope } from '../../../src/probe/scope';
import { createSimulatedProbe } from '../../support/simulatedProbe';
import { fakePermissions } from '../support/androidPermissions';

export const { BleErrorCode, State, ScanMode } = jest.requireActual('react-native-ble-plx');

type Listener = (error: Error | null, value: unknown) => void;

const EVENT_DELAY_MS = 20;
const ADVERT_MS = 250;

const bleError = (code: string) => Object.assign(new Error(code), { errorCode: BleErrorCode[code] });
const isAndroid = () => Platform.OS === 'android';

function createWorld() {
  const { peripheral, controls } = createSimulatedProbe(systemClock);
  return {
    probe: controls,
    air: [peripheral],
    scope: createScope(systemClock),
    manager: null as BleManager | null,
    powered: true,
    locationOn: true,
    scan: null as Scope | null,
    scanStarts: [] as number[],
    /** Random addresses that Android takes for public ones, and so cannot reach, until a scan hears them. */
    unheard: new Set<string>(),
    /** Settles when the user has answered the system's pairing dialog. */
    bonding: null as (() => Promise<void>) | null,
    /** Connections made or under way, by device id. */
    links: new Map<string, { scope: Scope; link?: PeripheralLink; discovered?: boolean }>(),
    stateListeners: new Set<(state: string) => void>(),
    dropListeners: new Set<{ id: string; listener: Listener }>(),
  };
}
let world = createWorld();

function radioState(): string {
  // Android tells only of the radio, whatever the permission.
  if (!isAndroid() && fakePermissions.refused) return State.Unauthorized;
  return world.powered ? State.PoweredOn : State.PoweredOff;
}

function radioError() {
  if (radioState() === State.Unauthorized) return bleError('BluetoothUnauthorized');
  return world.powered ? null : bleError('BluetoothPoweredOff');
}

function scanError() {
  if (!isAndroid()) return radioError();
  const recent = world.scanStarts.filter((at) => Date.now() - at < 30_000).length;
  if (!world.locationOn) return bleError('LocationServicesDisabled');
  return recent > 5 ? bleError('ScanStartFailed') : radioError();
}

function announceState() {
  if (radioState() !== State.PoweredOn) world.links.forEach(({ scope }) => scope.close());
  world.stateListeners.forEach((listener) => listener(radioState()));
}

function discovered(id: string) {
  const { link, scope, discovered } = world.links.get(id) ?? {};
  if (!link || !scope) throw bleError('DeviceNotConnected');
  if (!discovered) throw bleError('ServicesNotDiscovered');
  return { link, scope, services: world.air.find((device) => device.id === id)!.services };
}

function characteristicOf(id: string, uuid: string) {
  const { link, scope } = discovered(id);
  return {
    uuid,
    isWritableWithoutResponse: true,
    read: async () => ({ value: fromByteArray(await link.read(uuid)) }),
    writeWithoutResponse: (value: string) => link.write(uuid, toByteArray(value)),
    writeWithResponse: () => Promise.reject(bleError('CharacteristicWriteFailed')),
    monitor(listener: Listener) {
      const monitor = scope.child();
      let ending = 'DeviceDisconnected';
      monitor.onClose(() => void Promise.resolve().then(() => listener(bleError(ending), null)));
      const hear = monitor.guard((bytes: Uint8Array) => listener(null, { value: fromByteArray(bytes) }));
      link.subscribe(uuid, hear).catch(monitor.close);
      return {
        remove() {
          ending = 'OperationCancelled';
          monitor.close();
        },
      };
    },
  };
}

function subscription<Entry>(set: Set<Entry>, entry: Entry) {
  set.add(entry);
  return { remove: () => void set.delete(entry) };
}

/** The library as its source behaves: one manager, base64 values, and a disconnect event after every kind of end. */
export class BleManager {
  constructor() {
    return (world.manager ??= this);
  }

  state = async () => radioState();
  onStateChange = (listener: (state: string) => void) => subscription(world.stateListeners, listener);
  onDeviceDisconnected = (id: string, listener: Listener) =>
    subscription(world.dropListeners, { id, listener });
  isDeviceConnected = async (id: string) => !!world.links.get(id)?.link;

  async startDeviceScan(
    services: string[] | null,
    options: { allowDuplicates?: boolean },
    listener: Listener,
  ) {
    fakePermissions.assertGranted();
    // A second start leaks the first scan's listener.
    const scan = (world.scan = world.scope.child());
    world.scanStarts.push(Date.now());
    const error = scanError();
    if (error) return void scan.after(EVENT_DELAY_MS, () => listener(error, null));
    const reported = new Set<string>();
    scan.every(ADVERT_MS, () => {
      for (const { manufacturerData, services: offered, ...advert } of world.air.flatMap(
        (one) => one.advert() ?? [],
      )) {
        if (!world.powered || (services && !offered.some((uuid) => services.includes(uuid)))) continue;
        if (!isAndroid() && !options.allowDuplicates && reported.has(advert.id)) continue;
        reported.add(advert.id);
        world.unheard.delete(advert.id);
        listener(null, {
          ...advert,
          localName: advert.name,
          serviceUUIDs: offered.length ? offered : null,
          manufacturerData: manufacturerData.length ? fromByteArray(manufacturerData) : null,
        });
      }
    });
  }

  async stopDeviceScan() {
    world.scan?.close();
    world.scan = null;
  }

  async connectToDevice(id: string, { timeout }: { timeout?: number }) {
    fakePermissions.assertGranted();
    if (isAndroid() && (await this.isDeviceConnected(id))) await this.cancelDeviceConnection(id);
    const { air, links, dropListeners, scope: everything } = world;
    const device = air.find((one) => one.id === id);
    const error = radioError() ?? (links.has(id) ? bleError('DeviceAlreadyConnected') : null);
    if (error || !device) throw error ?? bleError('DeviceNotFound');

    const scope = everything.child();
    links.set(id, { scope });
    const misaddressed = isAndroid() && world.unheard.has(id);
    return new Promise((resolve, reject) => {
      scope.onClose(() => {
        links.delete(id);
        reject(bleError('OperationCancelled'));
        everything.after(EVENT_DELAY_MS, () =>
          dropListeners.forEach((one) => one.id === id && one.listener(null, { id })),
        );
      });
      const stopTimeout = timeout ? scope.after(timeout, scope.close) : null;
      // It waits for a device that is off, for ever unless given a timeout.
      (function tryToConnect() {
        const link = !misaddressed && device.connect(scope.close);
        if (!link) return void scope.after(ADVERT_MS, tryToConnect);
        stopTimeout?.();
        scope.onClose(link.close);
        links.set(id, { scope, link });
        resolve({ id });
      })();
    });
  }

  async cancelDeviceConnection(id: string) {
    const connection = world.links.get(id);
    if (!connection) throw bleError('DeviceNotConnected');
    connection.scope.close();
  }

  async discoverAllServicesAndCharacteristicsForDevice(id: string) {
    const connection = world.links.get(id);
    if (!connection?.link) throw bleError('DeviceNotConnected');
    await world.bonding?.();
    if (!connection.scope.open) throw bleError('DeviceDisconnected');
    world.bonding = null;
    connection.discovered = true;
  }

  servicesForDevice = async (id: string) => Object.keys(discovered(id).services).map((uuid) => ({ uuid }));

  async characteristicsForDevice(id: string, service: string) {
    const offered = discovered(id).services[service];
    if (!offered) throw bleError('ServiceNotFound');
    return offered.map((uuid) => characteristicOf(id, uuid));
  }
}

/** The test's hand on the phone's Bluetooth. `reset` gives a new `probe`, so read that afresh in each test. */
export const fakeBle = {
  get probe() {
    return world.probe;
  },
  /** The devices in range. */
  get air() {
    return world.air;
  },
  /** Bluetooth on, the probe on and silent, and a permission that will be granted when asked for. */
  reset() {
    world.scope.close();
    world = createWorld();
    fakePermissions.reset();
  },
  setPowered(powered: boolean) {
    world.powered = powered;
    announceState();
  },
  /** As if the user refused the prompt, or later allowed Bluetooth in the system's settings. */
  setPermission(answer: 'granted' | 'refused') {
    fakePermissions.set(answer);
    if (!isAndroid()) announceState();
  },
  setLocationOn: (on: boolean) => void (world.locationOn = on),
  /** The phone has restarted, and the probe's address is a random one. */
  forgetAddresses: () => world.air.forEach(({ id }) => world.unheard.add(id)),
  /** Each connection shows this dialog, until one has stayed up through it. */
  requireBonding: (dialog: () => Promise<void>) => void (world.bonding = dialog),
  hasManager: () => world.manager !== null,
  isScanning: () => world.scan !== null,
  prompts: () => fakePermissions.prompts,
};

fakePermissions.reset();
