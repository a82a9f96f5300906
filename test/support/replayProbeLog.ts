import type { LinkState } from '../../src/domain/measuring/probe';
import { driverById, recognise } from '../../src/probe/drivers';
import { createMemory } from '../../src/probe/link/memory';
import type { LogEvent, LogHeading } from '../../src/probe/log';
import { createLink } from '../../src/probe/link/link';
import type { Scope } from '../../src/probe/scope';
import { TransportError, type Advert, type Transport } from '../../src/probe/transports/transport';
import { createFakeForeground } from './devices';
import { createFakeClock, settle } from './fakeClock';
import { fromHex } from './simulatedProbe';
import { createSimulatedTransport } from './simulatedTransport';

type Attempt = { scope: Scope; onDrop(): void; answer: ((error?: Error) => void) | null };

export function readProbeLog(text: string) {
  const [heading, ...events] = text
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line)) as [LogHeading, ...LogEvent[]];
  return { ...heading, events };
}

const advertOf = ({ hex, ...advert }: Extract<LogEvent, { kind: 'advert' }>): Advert => ({
  ...advert,
  manufacturerData: fromHex(hex),
});

/** Plays a shared probe log to the real link and drivers, at its own times, and tells what they made of it. */
export async function replayProbeLog(text: string) {
  const { zero, probe, setUp, events } = readProbeLog(text);
  const start = events[0]?.ms ?? 0;
  const ahead = [...setUp.map((event) => ({ ...event, ms: start })), ...events];
  const clock = createFakeClock(zero.instant, zero.offsetMin);
  clock.skip(start);

  const past: LogEvent[] = [];
  const listeners = new Map<string, (bytes: Uint8Array) => void>();
  let attempt = null as Attempt | null;
  let scan = null as { scope: Scope; onAdvert(advert: Advert): void } | null;

  /** Settles when and as the real step did. A step that the log does not hold gets the last answer given. */
  async function answerTo(step: 'find' | 'read' | 'subscribe', uuid: string) {
    const kinds = step === 'find' ? ['found', 'missing'] : [step];
    const answers = (event: LogEvent) =>
      'uuid' in event &&
      event.uuid === uuid &&
      (event.kind === 'error' ? event.step === step : kinds.includes(event.kind));
    const end = ahead.findIndex(({ kind }) => kind === 'closed');
    const next = ahead.slice(0, end < 0 ? undefined : end).find(answers);
    // After a set-up whose own times are gone, the next answer may belong to a much later question.
    const isSetUp = setUp.length > 0 && clock.monotonic() === start;
    // A subscription is logged only when it fails, so an earlier failure says nothing of this one.
    const earlier = step === 'subscribe' ? undefined : past.findLast(answers);
    const answer = (isSetUp ? setUp.find(answers) : undefined) ?? next ?? earlier;
    if (answer && answer.ms > clock.monotonic())
      await new Promise<void>((resolve) => clock.after(answer.ms - clock.monotonic(), resolve));
    if (answer?.kind === 'error') throw new TransportError(answer.fault);
    return answer;
  }

  const transport: Transport = {
    ...createSimulatedTransport([]),
    finder: { kind: 'scan', scan: (scope, onAdvert) => void (scan = { scope, onAdvert }) },
    async connect(_id, scope, onDrop) {
      listeners.clear();
      await new Promise<void>((resolve, reject) => {
        attempt = { scope, onDrop, answer: (error) => (error ? reject(error) : resolve()) };
      });
      return {
        async find(_service, uuid) {
          if ((await answerTo('find', uuid))?.kind !== 'found') return null;
          return {
            async read() {
              const answer = await answerTo('read', uuid);
              return fromHex(answer?.kind === 'read' ? answer.hex : '');
            },
            write: async () => undefined,
            async subscribe(listener) {
              listeners.set(uuid, scope.guard(listener));
              await answerTo('subscribe', uuid);
            },
          };
        },
      };
    },
  };

  const senders = events.flatMap((event) => (event.kind === 'advert' && recognise(advertOf(event))) || []);
  const driver = senders.find(({ id }) => id === probe?.id)?.driver ?? null;
  const listens = driverById(driver)?.kind === 'listening';
  const foreground = createFakeForeground();
  const memory = createMemory({ probe: probe && { ...probe, driver } }, async () => undefined);
  const link = createLink({ clock, transport, memory, foreground });
  const history: LinkState[] = [];
  /** The value in the store at each press of the probe's button. */
  const presses: (number | undefined)[] = [];
  link.store.subscribe((state) => history.push(state));
  link.onButton(() => presses.push(link.store.getState().sample?.value));
  link.hold();

  function answerConnect(error?: Error) {
    attempt?.answer?.(error);
    if (attempt) attempt.answer = null;
  }

  function play(event: LogEvent) {
    switch (event.kind) {
      // The log has no taps. Leaving and returning stand in for whatever made the link stop or start.
      case 'connect':
        return attempt?.scope.open && attempt.answer ? undefined : foreground.set(true);
      case 'closed':
        return attempt?.scope.open ? foreground.set(false) : undefined;
      case 'advert':
        if (listens && !scan?.scope.open) foreground.set(true);
        return scan?.onAdvert(advertOf(event));
      case 'connected':
        return answerConnect();
      case 'error':
        return event.step === 'connect' ? answerConnect(new TransportError(event.fault)) : undefined;
      case 'dropped':
        return attempt?.onDrop();
      case 'packet':
        return listeners.get(event.uuid)?.(fromHex(event.hex));
    }
  }

  while (ahead[0]) {
    const wait = ahead[0].ms - clock.monotonic();
    // Within one millisecond the log's order holds: a timer fires only ahead of what the link itself did.
    if (ahead[0].kind === 'packet') {
      await (wait > 0 ? clock.advance(wait - 1) : settle());
      clock.skip(ahead[0].ms - clock.monotonic());
    } else await clock.advance(wait);
    const event = ahead.shift()!;
    past.push(event);
    play(event);
  }
  await settle();
  return { history, presses, values: valuesIn(history), state: link.store.getState() };
}

/** The value of each sample that the link showed, in thousandths of a °C. */
export const valuesIn = (history: LinkState[]) =>
  [...new Set(history.flatMap(({ sample }) => sample ?? []))].map(({ value }) => value);
