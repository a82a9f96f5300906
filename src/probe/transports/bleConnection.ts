import { fromByteArray, toByteArray } from 'base64-js';
import {
  BleErrorCode,
  type BleError,
  type BleManager,
  type Characteristic as BleCharacteristic,
} from 'react-native-ble-plx';

import type { Scope } from '../scope';
import {
  CONNECT_TIMEOUT_MS,
  TransportError,
  type Characteristic,
  type Connection,
  type OnDrop,
  type TransportFault,
} from './transport';

const FAULTS: Partial<Record<BleErrorCode, TransportFault>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'refused',
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.InvalidIdentifiers]: 'unknownDevice',
  [BleErrorCode.DeviceNotFound]: 'unknownDevice',
};

export const bleFault = (error: BleError): TransportFault => FAULTS[error.errorCode] ?? 'unreachable';

export const bytesOf = (base64: string | null) => toByteArray(base64 ?? '');

export const ignore = () => undefined;

function wrap(found: BleCharacteristic, scope: Scope, onDrop: OnDrop): Characteristic {
  return {
    read: async () => bytesOf((await found.read()).value),
    async write(bytes) {
      const value = fromByteArray(bytes);
      await (found.isWritableWithoutResponse
        ? found.writeWithoutResponse(value)
        : found.writeWithResponse(value));
    },
    async subscribe(listener) {
      // Removing a monitor sends its listener an error, which the closed scope keeps out.
      const monitor = found.monitor(
        scope.guard((error, changed) => (changed ? listener(bytesOf(changed.value)) : onDrop(error))),
      );
      scope.onClose(() => monitor.remove());
    },
  };
}

async function discover(manager: BleManager, id: string, scope: Scope, onDrop: OnDrop): Promise<Connection> {
  // The event also follows a failed connect and the app's own cancel, so it may belong to an earlier try.
  const disconnects = manager.onDeviceDisconnected(id, () => {
    manager.isDeviceConnected(id).then((connected) => connected || onDrop(), onDrop);
  });
  scope.onClose(() => disconnects.remove());

  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  const services = await manager.servicesForDevice(id);
  return {
    async find(service, characteristic) {
      if (!services.some(({ uuid }) => uuid.toLowerCase() === service)) return null;
      const offered = await manager.characteristicsForDevice(id, service);
      const found = offered.find(({ uuid }) => uuid.toLowerCase() === characteristic);
      return found ? wrap(found, scope, onDrop) : null;
    },
  };
}

/** Settles once the last connection has been let go of. */
let released: Promise<unknown> = Promise.resolve();

/** One connection at a time: the library cancels by device, so a late cancel would cut the next connection. */
export async function connectBle(manager: BleManager, id: string, scope: Scope, onDrop: OnDrop) {
  const cancel = () => manager.cancelDeviceConnection(id).catch(ignore);
  const connected = released.then(() => {
    if (!scope.open) throw new TransportError('unreachable');
    return manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
  });
  scope.onClose(() => {
    // A cancel can overtake the connect that it is meant for, so one that still succeeds is cancelled again.
    released = released.then(cancel).then(() => connected.then(cancel, ignore));
  });
  try {
    await connected;
    return await discover(manager, id, scope, scope.guard(onDrop));
  } catch (error) {
    throw new TransportError(bleFault(error as BleError), error);
  }
}
