import type { Clock } from '../../src/domain/basics/time';
import { createScope, type Scope } from '../../src/probe/scope';
import type { Advert } from '../../src/probe/transports/transport';

interface PeripheralPlan {
  advert: Advert;
  /** The characteristics of each service. */
  services: Record<string, string[]>;
  /** The scope lasts as long as the connection. */
  onConnect?(scope: Scope): void;
  onWrite?(characteristic: string, bytes: Uint8Array): void;
}

/** A simulated Bluetooth device. Like most probes it takes one connection, and advertises only while it has none. */
export function createPeripheral(clock: Clock, plan: PeripheralPlan) {
  const values = new Map<string, Uint8Array>();
  let on = true;
  let link: { scope: Scope; listeners: Map<string, (bytes: Uint8Array) => void>; onDrop(): void } | null =
    null;

  function dropLink() {
    const dropped = link;
    dropped?.scope.close();
    dropped?.onDrop();
  }

  return {
    id: plan.advert.id,
    services: plan.services,
    values,
    isConnected: () => link !== null,
    advert: () => (on && !link ? plan.advert : null),
    dropLink,
    setOn(nowOn: boolean) {
      on = nowOn;
      if (!on) dropLink();
    },
    notify(characteristic: string, bytes: Uint8Array) {
      values.set(characteristic, bytes);
      link?.listeners.get(characteristic)?.(bytes);
    },
    /** Null while the device is off or taken. */
    connect(onDrop: () => void) {
      if (!on || link) return null;
      const scope = createScope(clock);
      const { listeners } = (link = { scope, listeners: new Map(), onDrop });
      scope.onClose(() => (link = null));
      plan.onConnect?.(scope);
      const whileOpen =
        <Args extends unknown[], Result>(operation: (...args: Args) => Result) =>
        async (...args: Args) => {
          if (!scope.open) throw new Error('The device is not connected.');
          return operation(...args);
        };
      return {
        close: scope.close,
        read: whileOpen((characteristic: string) => values.get(characteristic) ?? new Uint8Array()),
        write: whileOpen((characteristic: string, bytes: Uint8Array) =>
          plan.onWrite?.(characteristic, bytes),
        ),
        /** Repeats the last value at once, as a BlueTherm does. */
        subscribe: whileOpen((characteristic: string, listener: (bytes: Uint8Array) => void) => {
          listeners.set(characteristic, listener);
          const last = values.get(characteristic);
          if (last) listener(last);
        }),
      };
    },
  };
}

export type Peripheral = ReturnType<typeof createPeripheral>;
export type PeripheralLink = NonNullable<ReturnType<Peripheral['connect']>>;
