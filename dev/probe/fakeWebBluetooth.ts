import { companyOf, viewOf } from '../../src/probe/drivers/driver';
import type { Advert } from '../../src/probe/transports/transport';
import type {
  WebCharacteristic,
  WebDevice,
  WebFilter,
  WebRequest,
} from '../../src/probe/transports/webBluetooth.types';
import type { Peripheral, PeripheralLink } from './peripheral';

const matches = (advert: Advert, { namePrefix = '', services = [], manufacturerData = [] }: WebFilter) =>
  (advert.name ?? '').startsWith(namePrefix) &&
  services.every((service) => advert.services.includes(service)) &&
  manufacturerData.every(({ companyIdentifier }) => companyIdentifier === companyOf(advert.manufacturerData));

function createDevice(peripheral: Peripheral, name: string | null, allowed: string[]): WebDevice {
  let link: PeripheralLink | null = null;
  let busy = false;

  async function alone<Result>(operation: (open: PeripheralLink) => Promise<Result>) {
    if (!link) throw new DOMException('GATT Server is disconnected.', 'NetworkError');
    if (busy) throw new DOMException('GATT operation already in progress.', 'NetworkError');
    busy = true;
    return operation(link).finally(() => (busy = false));
  }

  function characteristicOf(uuid: string) {
    const characteristic: WebCharacteristic = Object.assign(new EventTarget(), {
      properties: { writeWithoutResponse: true },
      readValue: () => alone((open) => open.read(uuid)).then(change),
      writeValueWithoutResponse: (bytes: Uint8Array) => alone((open) => open.write(uuid, bytes)),
      writeValueWithResponse: () => Promise.reject(new DOMException('Not permitted.', 'NotSupportedError')),
      startNotifications: () => alone((open) => open.subscribe(uuid, change)),
    });
    function change(bytes: Uint8Array) {
      characteristic.value = viewOf(bytes);
      characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
      return characteristic.value;
    }
    return characteristic;
  }

  function disconnect() {
    if (!link) return;
    link.close();
    link = null;
    device.dispatchEvent(new Event('gattserverdisconnected'));
  }

  const device: WebDevice = Object.assign(new EventTarget(), {
    id: peripheral.id,
    name,
    gatt: {
      get connected() {
        return link !== null;
      },
      disconnect,
      async connect() {
        link ??= peripheral.connect(disconnect);
        if (!link) throw new DOMException('Connection attempt failed.', 'NetworkError');
        return device.gatt;
      },
      getPrimaryService: (service: string) =>
        alone(async () => {
          if (!allowed.includes(service)) throw new DOMException('Service not allowed.', 'SecurityError');
          const offered = peripheral.services[service];
          if (!offered) throw new DOMException('No such service.', 'NotFoundError');
          return {
            async getCharacteristic(uuid: string) {
              if (!offered.includes(uuid)) throw new DOMException('No such characteristic.', 'NotFoundError');
              return characteristicOf(uuid);
            },
          };
        }),
    },
  });
  return device;
}

/**
 * A `navigator.bluetooth` whose user picks the first device that the chooser would show. Like Chrome without flags
 * it has no `getDevices`, so a reloaded page needs the chooser again.
 */
export function createFakeWebBluetooth(air: Peripheral[]) {
  return Object.assign(new EventTarget(), {
    getAvailability: async () => true,
    async requestDevice({ filters, optionalServices }: WebRequest) {
      if (globalThis.navigator?.userActivation?.isActive === false) {
        throw new DOMException('Must be handling a user gesture.', 'SecurityError');
      }
      for (const peripheral of air) {
        const advert = peripheral.advert();
        if (advert && (filters?.some((filter) => matches(advert, filter)) ?? true)) {
          return createDevice(peripheral, advert.name, optionalServices);
        }
      }
      throw new DOMException('User cancelled the requestDevice() chooser.', 'NotFoundError');
    },
  });
}
