import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { isBlocked, MOST_RETRIES, type LinkState, type RadioState } from '../../domain/measuring/probe';
import { MINUTE_MS, type Clock } from '../../domain/basics/time';
import { identityOf, type Target } from '../drivers';
import { chooseAgain } from './chooser';
import type { Memory } from './memory';
import { createPresence, type ForegroundEvents } from './presence';
import { createRadio } from './radio';
import type { Reached } from './reach';
import { createScanner } from './scanner';
import { createScope } from '../scope';
import { runSession, type Ending } from './session';
import type { Transport } from '../transports/transport';

export interface LinkParts {
  clock: Clock;
  transport: Transport;
  memory: Memory;
  foreground: ForegroundEvents;
}

export type PairOutcome = 'paired' | 'notSaved' | 'notAProbe' | 'unreachable' | 'interrupted';

/** Doubles with each try, which leaves time to walk back into range or to switch the probe on. */
const FIRST_PAUSE_MS = 1000;

/** Clears all that is known only while connected. */
const DISCONNECTED = {
  sample: null,
  fault: null,
  retry: 0,
  battery: null,
  caution: null,
  unitCheck: 'settled',
  identify: undefined,
} satisfies Partial<LinkState>;

/** Location is needed only to scan, so a probe can still be connected to by its id. */
const canConnect = (radio: RadioState) => radio === 'ready' || radio === 'locationOff';

const deviceOf = (probe: Target & { lastSeen: number }) => ({
  id: probe.id,
  identity: identityOf(probe),
  name: probe.name,
  lastSeen: probe.lastSeen,
});

/** Keeps the remembered probe connected, and starts over whenever the probe, the radio or the screen changes. */
export function createLink({ clock, transport, memory, foreground }: LinkParts) {
  const { finder } = transport;
  const radio = createRadio(transport, memory);
  const presence = createPresence(foreground, clock);
  const scanner = finder.kind === 'scan' ? createScanner(finder, radio, clock) : null;
  const presses = createStore(() => 0);
  const store = createStore<LinkState>(() => ({
    ...DISCONNECTED,
    status: 'unpaired',
    radio: 'starting',
    device: null,
  }));

  let scope = createScope(clock);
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

  function onReached(target: Target, { driver, serial, identify }: Reached) {
    const probe = { ...target, driver, serial, lastSeen: clock.now().instant };
    if (trial) endTrial(memory.change({ probe }).then((saved) => (saved ? 'paired' : 'notSaved')));
    else if (identityOf(probe) !== identityOf(target)) void memory.change({ probe });
    show({ identify, device: deviceOf(probe) });
  }

  function noteSeen() {
    const { probe } = memory.get();
    const lastSeen = clock.now().instant;
    if (!probe || trial || Math.abs(lastSeen - probe.lastSeen) < MINUTE_MS) return;
    void memory.change({ probe: { ...probe, lastSeen } });
    show({ device: deviceOf({ ...probe, lastSeen }) });
  }

  /** `outage` holds how each try has ended since the last sample. */
  function connect(target: Target, outage: Ending[]) {
    runSession(target, scope, {
      clock,
      transport,
      scanner,
      presence,
      show,
      onReached: (reached) => onReached(target, reached),
      onPress: () => presses.setState((count) => count + 1),
      onUnit(inDoubt) {
        const agrees = inDoubt ? memory.get().unitAgrees[target.id] : true;
        // The value on show was taken under the earlier setting.
        show({ sample: null, unitCheck: agrees === undefined ? 'needed' : agrees ? 'settled' : 'differs' });
      },
      onSample() {
        outage = [];
        noteSeen();
      },
      onEnd(ending) {
        if (ending === 'refused' || ending === 'off' || ending === 'unsupported') return radio.set(ending);
        if (!trial) return tryAgain(target, [...outage, ending]);
        endTrial(ending === 'notAProbe' ? ending : 'unreachable');
        restart();
      },
    });
  }

  function tryAgain(target: Target, outage: Ending[]) {
    const lost = { ...DISCONNECTED, status: 'lost' } as const;
    const retry = outage.length;
    const last = outage.at(-1);
    if (last === 'unknownDevice') return show({ ...lost, fault: scanner ? 'pairAgain' : 'chooseAgain' });
    if (retry > MOST_RETRIES) {
      const fault = last === 'silent' ? last : outage.includes('shutdown') ? 'switchedOff' : null;
      return show({ ...lost, fault });
    }

    const pause = scope.child();
    // After a restart, Android cannot reach a probe with a random address until a scan has heard it.
    if (last === 'unreachable') scanner?.sweep(pause);
    pause.after(FIRST_PAUSE_MS * 2 ** (retry - 1), () => {
      pause.close();
      connect(target, outage);
    });
    show({ ...lost, retry });
  }

  function restart(nextTrial: typeof trial = null) {
    scope.close();
    const run = (scope = createScope(clock));
    endTrial('interrupted');
    trial = nextTrial;

    const radioState = radio.store.getState();
    const possible = presence.store.getState() && canConnect(radioState);
    if (!possible) endTrial('interrupted');
    const target = trial ? { ...trial.target, lastSeen: clock.now().instant } : memory.get().probe;
    show({
      ...DISCONNECTED,
      radio: radioState,
      device: target && deviceOf(target),
      status: !target ? 'unpaired' : isBlocked(radioState) && !possible ? 'lost' : 'connecting',
    });
    if (target && possible && run.open) connect(target, []);
  }

  const pair = (target: Target) => new Promise<PairOutcome>((settle) => restart({ target, settle }));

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
    forPairing: { radio, presence, scanner, pair, restart },
    /** Stays connected while anyone holds it and the app is in front. Returns the way to let go. */
    hold: presence.hold,
    /** Hears the probe's button, once the reading that follows the press is in the store. */
    onButton: presses.subscribe,
    remedyFor: transport.remedyFor,
    openSettings: transport.openSettings,

    /** Starts a new set of tries. Call it during a tap, as it may ask for permission or open the browser's chooser. */
    reconnect() {
      const state = store.getState();
      if (finder.kind === 'chooser' && state.fault === 'chooseAgain')
        return void chooseAgain(finder, memory, { onSame: restart, onOther: pair });
      if (isBlocked(state.radio)) void radio.ask();
      if (state.status !== 'live') restart();
    },

    /** Whether the app shows the same temperature as the instrument does. */
    answerUnitCheck(agrees: boolean) {
      const { device, unitCheck } = store.getState();
      if (!device || unitCheck === 'settled') return;
      void memory.change({ unitAgrees: { ...memory.get().unitAgrees, [device.id]: agrees } });
      show({ unitCheck: agrees ? 'settled' : 'differs' });
    },
  };
}

export type ProbeLink = ReturnType<typeof createLink>;
