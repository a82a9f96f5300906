import { version } from '../../package.json';
import type { Clock, Stamp } from '../domain/basics/time';
import type { LinkState } from '../domain/measuring/probe';
import { driverById, factoryName, recognise } from './drivers';
import {
  faultOf,
  type Advert,
  type Characteristic,
  type ScanFinder,
  type Transport,
  type TransportFault,
} from './transports/transport';

export const MOST_EVENTS = 500;

type Step = 'scan' | 'connect' | 'find' | 'read' | 'write' | 'subscribe';

type Happening =
  | { kind: 'advert'; id: string; name: string | null; rssi: number | null; services: string[]; hex: string }
  | { kind: 'connect'; id: string }
  | { kind: 'connected' | 'closed' }
  | { kind: 'dropped'; message?: string }
  | { kind: 'found' | 'missing'; uuid: string }
  | { kind: 'read' | 'write' | 'packet'; uuid: string; hex: string }
  | { kind: 'error'; step: Step; uuid?: string; fault: TransportFault; message?: string }
  | ({ kind: 'shown' } & Pick<LinkState, 'status' | 'radio' | 'fault'>);

export type LogEvent = Happening & { ms: number };

/** The file's first line. Each further line is a `LogEvent`. */
export interface LogHeading {
  app: string;
  /** The phone's time when `ms` was 0. */
  zero: Stamp;
  probe: LinkState['device'];
  /** How the connection was set up, where that is older than the oldest event. A replay starts from it. */
  setUp: LogEvent[];
}

const SET_UP = ['connect', 'connected', 'found', 'read'];

const toHex = (bytes: Uint8Array) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

const messageOf = (error: unknown) => (error instanceof Error ? String(error.cause ?? error) : undefined);

/** The link's latest events, in memory only. It sees Bluetooth and nothing of the record. */
export function createProbeLog(clock: Clock, transport: Transport) {
  const events: LogEvent[] = [];
  const setUp = new Map<string, LogEvent>();
  /** The latest advert of each device in this scan. It enters the log only if the link connects to the device. */
  const heard = new Map<string, Advert>();
  let probe: LinkState['device'] = null;

  function add(happening: Happening) {
    events.push({ ms: Math.round(clock.monotonic()), ...happening });
    const old = events.length > MOST_EVENTS && events.shift();
    if (!old || !SET_UP.includes(old.kind)) return;
    const key = 'uuid' in old ? old.kind + old.uuid : old.kind;
    setUp.delete(key);
    setUp.set(key, old);
  }

  function addAdvert(advert: Advert) {
    const { manufacturerData: data, name, ...rest } = advert;
    // Another device's data may spell out its owner's name, so only the maker's id is kept.
    const hex = toHex(recognise(advert)?.driver ? data : data.subarray(0, 2));
    add({ kind: 'advert', ...rest, name: name && factoryName(name), hex });
  }

  const failed = (step: Step, uuid?: string) => (error: unknown) => {
    add({ kind: 'error', step, uuid, fault: faultOf(error), message: messageOf(error) });
    throw error;
  };

  const watchCharacteristic = (uuid: string, found: Characteristic): Characteristic => ({
    async read() {
      const bytes = await found.read().catch(failed('read', uuid));
      add({ kind: 'read', uuid, hex: toHex(bytes) });
      return bytes;
    },
    write(bytes) {
      add({ kind: 'write', uuid, hex: toHex(bytes) });
      return found.write(bytes).catch(failed('write', uuid));
    },
    subscribe: (listener) =>
      found
        .subscribe((bytes) => {
          add({ kind: 'packet', uuid, hex: toHex(bytes) });
          listener(bytes);
        })
        .catch(failed('subscribe', uuid)),
  });

  const watchScan = (finder: ScanFinder): ScanFinder => ({
    kind: 'scan',
    scan(scope, onAdvert, onFault) {
      heard.clear();
      finder.scan(
        scope,
        (advert) => {
          heard.set(advert.id, advert);
          const sender = recognise(advert);
          if (sender && sender.id === probe?.id && driverById(sender.driver)?.kind === 'listening')
            addAdvert(advert);
          onAdvert(advert);
        },
        (fault) => {
          add({ kind: 'error', step: 'scan', fault });
          onFault(fault);
        },
      );
    },
  });

  const connect: Transport['connect'] = async (id, scope, onDrop) => {
    const advert = heard.get(id);
    if (advert) addAdvert(advert);
    heard.delete(id);
    add({ kind: 'connect', id });
    scope.onClose(() => add({ kind: 'closed' }));
    const connection = await transport
      .connect(id, scope, (cause) => {
        add({ kind: 'dropped', message: messageOf(cause) });
        onDrop();
      })
      .catch(failed('connect'));
    add({ kind: 'connected' });
    return {
      async find(service, uuid) {
        const found = await connection.find(service, uuid).catch(failed('find', uuid));
        add({ kind: found ? 'found' : 'missing', uuid });
        return found && watchCharacteristic(uuid, found);
      },
    };
  };

  const { finder } = transport;
  return {
    /** The same transport, with all that passes through it noted. */
    transport: { ...transport, connect, finder: finder.kind === 'scan' ? watchScan(finder) : finder },
    noteState({ status, radio, fault, device }: LinkState, before: LinkState) {
      probe = device ?? probe;
      if (status !== before.status || radio !== before.radio || fault !== before.fault)
        add({ kind: 'shown', status, radio, fault });
    },
    lines(): string[] {
      const now = clock.now();
      const zero = { ...now, instant: Math.round(now.instant - clock.monotonic()) };
      const heading: LogHeading = {
        app: version,
        zero,
        probe: probe && { ...probe, name: factoryName(probe.name) },
        setUp: [...setUp.values()],
      };
      return [heading, ...events].map((line) => `${JSON.stringify(line)}\n`);
    },
  };
}
