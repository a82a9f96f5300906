import type { RadioState, Remedy } from '../../src/domain/measuring/probe';
import type { Clock } from '../../src/domain/basics/time';
import { TransportError, type Transport, type TransportFault } from '../../src/probe/transports/transport';
import { createSimulatedProbe } from './simulatedProbe';
import { createSimulatedTransport } from './simulatedTransport';

/** A phone's Bluetooth with one BlueTherm in range. Push more devices onto `air`. */
export function createFakeTransport(clock: Clock) {
  const { peripheral, controls: probe } = createSimulatedProbe(clock);
  const air = [peripheral];
  const simulated = createSimulatedTransport(air);
  const listeners = new Set<() => void>();
  let radio: RadioState = 'ready';

  const phone = {
    /** Every use of the transport, in order. */
    calls: [] as string[],
    scanFault: null as TransportFault | null,
    scans: 0,
    setRadio(state: RadioState) {
      radio = state;
      if (state !== 'ready') air.forEach((device) => device.dropLink());
      listeners.forEach((listener) => listener());
    },
    count: (call: string) => phone.calls.filter((made) => made === call).length,
  };

  const transport: Transport = {
    finder: {
      kind: 'scan',
      scan(scope, onAdvert, onFault) {
        phone.calls.push('scan');
        phone.scans++;
        scope.onClose(() => phone.scans--);
        const fault = phone.scanFault;
        if (fault) scope.after(0, () => onFault(fault));
        else simulated.finder.scan(scope, onAdvert);
      },
    },
    requestAccess: async () => void phone.calls.push('requestAccess'),
    async radioState() {
      phone.calls.push('radioState');
      return radio;
    },
    onRadioChange: (listener) => void listeners.add(listener),
    async connect(id, scope, onDrop) {
      phone.calls.push('connect');
      if (radio !== 'ready') throw new TransportError(radio === 'starting' ? 'unreachable' : radio);
      return simulated.connect(id, scope, onDrop);
    },
    remedyFor: (): Remedy => ({ steps: 'turnOn', page: 'app' }),
    openSettings: (block) => void phone.calls.push(`openSettings ${block}`),
  };

  return { transport, probe, phone, air };
}
