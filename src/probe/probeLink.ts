import type { StoreApi } from 'zustand/vanilla';

import { isBlocked, type LinkState, type RadioBlock, type Remedy } from '../domain/measuring/probe';
import { chooseAgain } from './pairing/chooser';
import { createConnector, type Connector, type LinkParts } from './link/connector';
import { createProbeLog } from './log';
import { createPairing, type Pairing } from './pairing/pairing';

export interface ProbeLink {
  store: StoreApi<LinkState>;
  /** Stays connected while anyone holds it and the app is in front. Returns the way to let go. */
  hold(): () => void;
  /** Starts a new set of tries. Call it during a tap, as it may ask for permission or open the browser's chooser. */
  reconnect(): void;
  /** Hears the probe's button, once the reading that follows the press is in the store. */
  onButton(listener: () => void): () => void;
  /** Whether the app shows the same temperature as the instrument does. */
  answerUnitCheck(agrees: boolean): void;
  remedyFor(block: RadioBlock): Remedy;
  /** Opens the system's page for whatever blocks Bluetooth now. */
  openSettings(): void;
}

interface PairableLink extends ProbeLink {
  pairing: Pairing;
  /** The probe log, as the lines of a file. */
  logLines(): string[];
}

function linkOver(connector: Connector, { transport, memory }: LinkParts): ProbeLink {
  const { store, radio } = connector;

  return {
    store,
    hold: connector.presence.hold,
    reconnect() {
      const { finder } = transport;
      if (finder.kind === 'chooser' && connector.needsChoosing())
        return void chooseAgain(finder, memory, connector);
      if (isBlocked(store.getState().radio)) void radio.ask();
      if (store.getState().status !== 'live') connector.restart();
    },
    onButton(listener) {
      connector.pressListeners.add(listener);
      return () => void connector.pressListeners.delete(listener);
    },
    answerUnitCheck(agrees) {
      const { device, unitCheck } = store.getState();
      if (!device || unitCheck === 'settled') return;
      void memory.change({ unitAgrees: { ...memory.get().unitAgrees, [device.id]: agrees } });
      connector.show({ unitCheck: agrees ? 'settled' : 'differs' });
    },
    remedyFor: transport.remedyFor,
    openSettings() {
      const state = store.getState().radio;
      if (isBlocked(state)) transport.openSettings(state);
    },
  };
}

/** A link that stays with the probe in its memory. */
export const createFixedLink = (parts: LinkParts) => linkOver(createConnector(parts), parts);

export function createPairableLink(given: LinkParts): PairableLink {
  const log = createProbeLog(given.clock, given.transport);
  const parts = { ...given, transport: log.transport };
  const connector = createConnector(parts);
  connector.store.subscribe(log.noteState);
  return { ...linkOver(connector, parts), pairing: createPairing(connector, parts), logLines: log.lines };
}
