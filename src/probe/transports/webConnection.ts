import type { Scope } from '../scope';
import { TransportError, type Characteristic, type Connection } from './transport';
import type { WebCharacteristic, WebDevice } from './webBluetooth.types';

const bytesOf = (view: DataView) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

function listen(target: EventTarget, type: string, scope: Scope, listener: () => void) {
  target.addEventListener(type, listener);
  scope.onClose(() => target.removeEventListener(type, listener));
}

export async function connectWeb(device: WebDevice, scope: Scope, onDrop: () => void): Promise<Connection> {
  if (!scope.open) throw new TransportError('unreachable');
  // This also stops a connect that is still under way.
  scope.onClose(() => device.gatt.disconnect());
  const server = await device.gatt.connect().catch((error: Error) => {
    // Chrome drops a device that it has not heard for a while, and finds it again only through the chooser.
    throw new TransportError(/no longer in range/i.test(error.message) ? 'unknownDevice' : 'unreachable');
  });
  listen(device, 'gattserverdisconnected', scope, () => server.connected || onDrop());

  // A browser may refuse an operation while another is under way.
  let last: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = last.then(operation);
    last = result.catch(() => undefined);
    return result;
  }

  const wrap = (found: WebCharacteristic): Characteristic => ({
    read: () => inTurn(() => found.readValue()).then(bytesOf),
    write: (bytes) =>
      inTurn(() =>
        found.properties.writeWithoutResponse
          ? found.writeValueWithoutResponse(bytes)
          : found.writeValueWithResponse(bytes),
      ),
    async subscribe(listener) {
      listen(found, 'characteristicvaluechanged', scope, () => found.value && listener(bytesOf(found.value)));
      await inTurn(() => found.startNotifications());
    },
  });

  return {
    find: (service, characteristic) =>
      inTurn(async () => (await server.getPrimaryService(service)).getCharacteristic(characteristic)).then(
        wrap,
        (error: Error) => (error.name === 'NotFoundError' ? null : Promise.reject(error)),
      ),
  };
}
