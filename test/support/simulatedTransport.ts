import type { Peripheral } from '../../dev/probe/peripheral';
import { TransportError, type Transport } from '../../src/probe/transports/transport';

const ADVERT_MS = 250;

/** A transport that reaches the given simulated devices and nothing else. It needs no radio and no permission. */
export const createSimulatedTransport = (peripherals: Peripheral[]) =>
  ({
    finder: {
      kind: 'scan',
      scan: (scope, onAdvert) =>
        scope.every(ADVERT_MS, () =>
          peripherals.flatMap((one) => one.advert() ?? []).forEach((advert) => onAdvert(advert)),
        ),
    },
    requestAccess: async () => undefined,
    radioState: async () => 'ready',
    onRadioChange: () => undefined,
    async connect(id, scope, onDrop) {
      const peripheral = peripherals.find((one) => one.id === id);
      if (!peripheral) throw new TransportError('unknownDevice');
      const link = peripheral.connect(onDrop);
      if (!link) throw new TransportError('unreachable');
      scope.onClose(link.close);
      return {
        find: async (service, characteristic) =>
          peripheral.services[service]?.includes(characteristic)
            ? {
                read: () => link.read(characteristic),
                write: (bytes) => link.write(characteristic, bytes),
                subscribe: (listener) => link.subscribe(characteristic, listener),
              }
            : null,
      };
    },
    remedyFor: () => ({ steps: 'turnOn' }),
    openSettings: () => undefined,
  }) satisfies Transport;
