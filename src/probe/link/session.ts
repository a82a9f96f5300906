import { LOST_AFTER_MS, type LinkState } from '../../domain/measuring/probe';
import { toGrid } from '../../domain/basics/temperature';
import type { Clock } from '../../domain/basics/time';
import { driverById, type Target } from '../drivers';
import type { ProbeEvent } from '../drivers/driver';
import type { Presence } from './presence';
import { reach, type Reached } from './reach';
import type { Scanner } from './scanner';
import type { Scope } from '../scope';
import { CONNECT_TIMEOUT_MS, faultOf, type Transport, type TransportFault } from '../transports/transport';

/** Connecting, then finding the services and subscribing, which have no time limit of their own. */
const SET_UP_MS = CONNECT_TIMEOUT_MS + 5000;
/** A reading later than this is not the answer to a press, and the probe may have moved since. */
const PRESS_KEEPS_MS = 1500;

export type Ending = TransportFault | 'notAProbe' | 'dropped' | 'silent' | 'shutdown';

export interface SessionParts {
  clock: Clock;
  transport: Transport;
  scanner: Scanner | null;
  presence: Presence;
  show(changes: Partial<LinkState>): void;
  /** The device has proved to be a supported probe. */
  onReached(reached: Reached): void;
  onUnit(inDoubt: boolean): void;
  onSample(): void;
  onPress(): void;
  /** Called once, unless the scope closes first. */
  onEnd(ending: Ending): void;
}

/** One try at a probe: it connects, turns the driver's events into state, and ends when they stop. */
export function runSession(target: Target, parent: Scope, parts: SessionParts) {
  const { clock, presence, show } = parts;
  const scope = parent.child();
  const end = scope.guard((ending: Ending) => {
    scope.close();
    parts.onEnd(ending);
  });

  let pressedAt = -Infinity;
  let faultAt = -Infinity;
  let stopWaiting = () => {};
  const beforeFirstSample = scope.child();
  if (parts.transport.pairingDialogHidesApp && driverById(target.driver)?.kind !== 'listening')
    presence.expectDialog(beforeFirstSample);

  function wait(ms: number, giveUp: () => void) {
    stopWaiting();
    stopWaiting = scope.after(ms, () => (presence.awaitsDialog() ? wait(LOST_AFTER_MS, giveUp) : giveUp()));
  }

  function expectSample(withinMs: number) {
    wait(withinMs, () => {
      const quietFor = clock.monotonic() - faultAt;
      if (quietFor >= LOST_AFTER_MS) return end('silent');
      // The radio link is sound and the sensor is not. Reconnecting would mend nothing and hide the reason.
      expectSample(LOST_AFTER_MS - quietFor);
      show({ status: 'lost' });
    });
  }

  function takeSample(celsius: number) {
    const at = clock.monotonic();
    const pressed = at - pressedAt <= PRESS_KEEPS_MS;
    pressedAt = faultAt = -Infinity;
    beforeFirstSample.close();
    expectSample(LOST_AFTER_MS);
    parts.onSample();
    show({ status: 'live', sample: { value: toGrid(celsius, 'C'), at }, fault: null, retry: 0 });
    if (pressed && scope.open) parts.onPress();
  }

  function hear(event: ProbeEvent) {
    // A probe that talks is waiting for no dialog: the user has left, and the link lets go.
    if (!presence.inFront()) return beforeFirstSample.close();
    switch (event.kind) {
      case 'temperature':
        return takeSample(event.celsius);
      case 'fault':
        faultAt = clock.monotonic();
        pressedAt = -Infinity;
        return show({ sample: null, fault: event.fault, retry: 0 });
      case 'button':
        return void (pressedAt = clock.monotonic());
      case 'shutdown':
        return end('shutdown');
      case 'battery':
        return show({ battery: { percent: event.percent, low: event.low } });
      case 'caution':
        return show({ caution: event.caution });
      case 'unit':
        return parts.onUnit(event.inDoubt);
    }
  }

  function begin(reached: Reached | null) {
    if (!reached) return end('notAProbe');
    if (beforeFirstSample.open) expectSample(LOST_AFTER_MS);
    parts.onReached(reached);
  }

  wait(SET_UP_MS, () => end('unreachable'));
  reach(target, parts, { clock, scope, emit: scope.guard(hear) }, () => end('dropped')).then(
    scope.guard(begin),
    (error: unknown) => end(faultOf(error)),
  );
}
