import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isBlocked, type LinkState, type RadioState } from '../../domain/measuring/probe';
import { MINUTE_MS, type Clock } from '../../domain/basics/time';
import { identityOf, type Target } from '../drivers';
import type { Controls } from '../drivers/driver';
import type { Memory } from './memory';
import { createPresence, type ForegroundEvents } from './presence';
import { createRadio } from './radio';
import type { Reached } from './reach';
import { DISCONNECTED, explainOutage, keepConnected } from './retries';
import { createScanner } from './scanner';
import { createScope } from '../scope';
import type { Ending } from './session';
import type { Transport } from '../transports/transport';

export interface LinkParts {
  clock: Clock;
  transport: Transport;
  memory: Memory;
  foreground: ForegroundEvents;
}

export type PairOutcome = 'paired' | 'notSaved' | 'notAProbe' | 'unreachable' | 'interrupted';

/** Location is needed only to scan, so a probe can still be connected to by its id. */
const canConnect = (radio: RadioState) => radio === 'ready' || radio === 'locationOff';

const deviceOf = (target: Target, lastSeen: number) => ({
  id: target.id,
  identity: identityOf(target),
  name: target.name,
  lastSeen,
});

/** Decides which probe to be connected to, if any, and starts over whenever the answer may have changed. */
export function createConnector({ clock, transport, memory, foreground }: LinkParts) {
  const radio = createRadio(transport, memory);
  const presence = createPresence(foreground, clock);
  const scanner = transport.finder.kind === 'scan' ? createScanner(transport.finder, radio, clock) : null;
  const pressListeners = new Set<() => void>();
  const store = createStore<LinkState>(() => ({
    ...DISCONNECTED,
    status: 'unpaired',
    radio: 'starting',
    device: null,
  }));

  let scope = createScope(clock);
  let controls: Controls = {};
  let needsChoosing = false;
  /** A device being paired. It replaces the remembered probe only once it has proved to be a probe. */
  let trial: { target: Target; settle(outcome: PairOutcome | Promise<PairOutcome>): void } | null = null;

  /** Drivers repeat what has not changed, and screens should not draw again for that. */
  function show(changes: Partial<LinkState>) {
    const state = store.getState();
    const next = { ...state, ...changes };
    if (shallow(next.battery, state.battery)) next.battery = state.battery;
    if (!shallow(next, state)) store.setState(next);
  }

  function endTrial(outcome: PairOutcome | Promise<PairOutcome>) {
    trial?.settle(outcome);
    trial = null;
  }

  function onReached(target: Target, reached: Reached) {
    const { driver, serial } = reached;
    const probe = { ...target, driver, serial, lastSeen: clock.now().instant };
    if (trial) endTrial(memory.change({ probe }).then((saved) => (saved ? 'paired' : 'notSaved')));
    else if (identityOf(probe) !== identityOf(target)) void memory.change({ probe });
    controls = reached.controls;
    show({ canIdentify: !!controls.identify, device: deviceOf(probe, probe.lastSeen) });
  }

  function onUnit(target: Target, inDoubt: boolean) {
    const agrees = inDoubt ? memory.get().unitAgrees[target.id] : true;
    // The value on show was taken under the earlier setting.
    show({ sample: null, unitCheck: agrees === undefined ? 'needed' : agrees ? 'settled' : 'differs' });
  }

  function noteSeen() {
    const { probe } = memory.get();
    const lastSeen = clock.now().instant;
    if (!probe || trial || Math.abs(lastSeen - probe.lastSeen) < MINUTE_MS) return;
    void memory.change({ probe: { ...probe, lastSeen } });
    show({ device: deviceOf(probe, lastSeen) });
  }

  function onEnd(ending: Ending) {
    controls = {};
    if (ending === 'refused' || ending === 'off' || ending === 'unsupported') return radio.set(ending);
    if (!trial) return;
    endTrial(ending === 'notAProbe' ? ending : 'unreachable');
    restart();
  }

  function onGiveUp(endings: Ending[]) {
    needsChoosing = endings.includes('unknownDevice');
    show({ ...DISCONNECTED, status: 'lost', fault: explainOutage(endings, !scanner) });
  }

  function restart(nextTrial: typeof trial = null) {
    scope.close();
    const run = (scope = createScope(clock));
    endTrial('interrupted');
    trial = nextTrial;
    controls = {};
    needsChoosing = false;

    const radioState = radio.store.getState();
    const possible = presence.store.getState() && canConnect(radioState);
    if (!possible) endTrial('interrupted');
    const target = trial ? { ...trial.target, lastSeen: clock.now().instant } : memory.get().probe;
    show({
      ...DISCONNECTED,
      radio: radioState,
      device: target && deviceOf(target, target.lastSeen),
      status: !target ? 'unpaired' : isBlocked(radioState) && !possible ? 'lost' : 'connecting',
    });
    if (!target || !possible || !run.open) return;

    keepConnected(target, run, {
      clock,
      transport,
      scanner,
      presence,
      show,
      onEnd,
      onGiveUp,
      onSample: noteSeen,
      onReached: (reached) => onReached(target, reached),
      onUnit: (inDoubt) => onUnit(target, inDoubt),
      onPress: () => [...pressListeners].forEach((listener) => listener()),
    });
  }

  radio.store.subscribe((now, before) =>
    canConnect(now) && canConnect(before) ? show({ radio: now }) : restart(),
  );
  presence.store.subscribe((present) => {
    if (present) radio.refresh();
    restart();
  });
  restart();

  return {
    store,
    radio,
    presence,
    scanner,
    pressListeners,
    show,
    restart: () => restart(),
    pair: (target: Target) => new Promise<PairOutcome>((settle) => restart({ target, settle })),
    controls: () => controls,
    /** The system no longer knows the remembered probe by its id. */
    needsChoosing: () => needsChoosing,
  };
}

export type Connector = ReturnType<typeof createConnector>;
