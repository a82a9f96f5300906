// The native half of react-native-ble-plx, as far as one connection to a paired probe needs it.
import type { Peripheral, PeripheralLink } from '../../dev/probe/peripheral';

export type Emit = (event: string, body: object) => void;

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

export function bleModule(probe: Peripheral, emit: Emit) {
  let link: PeripheralLink;
  // The library treats a characteristic's id as opaque, so its UUID serves.
  const characteristic = (uuid: string, bytes?: Uint8Array) => ({
    id: uuid,
    uuid,
    value: bytes ? base64(bytes) : null,
  });
  return {
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener() {},
    removeListeners() {},
    createClient() {},
    state: async () => 'PoweredOn',
    isDeviceConnected: async () => probe.isConnected(),
    async connectToDevice(id: string) {
      link = probe.connect(() => {})!;
      return { id };
    },
    discoverAllServicesAndCharacteristicsForDevice: async (id: string) => ({ id }),
    servicesForDevice: async () => Object.keys(probe.services).map((uuid) => ({ uuid })),
    characteristicsForDevice: async (_id: string, service: string) =>
      probe.services[service]!.map((uuid) => characteristic(uuid)),
    readCharacteristic: async (uuid: string) => characteristic(uuid, await link.read(uuid)),
    async writeCharacteristic(uuid: string, value: string) {
      await link.write(uuid, Buffer.from(value, 'base64'));
      return characteristic(uuid);
    },
    /** Its promise settles only when the monitor ends. */
    monitorCharacteristic: (uuid: string, transaction: string) =>
      new Promise((_, reject) =>
        link
          .subscribe(uuid, (bytes) => emit('ReadEvent', [null, characteristic(uuid, bytes), transaction]))
          .catch(reject),
      ),
  };
}
