import { createStore } from 'zustand/vanilla';

import type { RadioState } from '../../domain/measuring/probe';
import type { Memory } from './memory';
import type { Transport } from '../transports/transport';

/** Follows the state of Bluetooth, and leaves the transport untouched until there is a reason to look. */
export function createRadio(transport: Transport, memory: Memory) {
  const store = createStore<RadioState>(() => (memory.get().refused ? 'refused' : 'starting'));
  let watching = false;
  let latestLook: Promise<RadioState> | null = null;

  function set(state: RadioState) {
    const refused = state === 'refused';
    if (state !== 'starting' && refused !== memory.get().refused) void memory.change({ refused });
    store.setState(state);
  }

  async function look() {
    // A build without the Bluetooth module, such as Expo Go, fails here.
    const thisLook = (latestLook = watchAndRead().catch((): RadioState => 'unsupported'));
    const state = await thisLook;
    if (thisLook === latestLook) set(state);
  }

  async function watchAndRead() {
    if (!watching) transport.onRadioChange(() => void look());
    watching = true;
    return transport.radioState();
  }

  return {
    store,
    /** For a block that shows only when a scan or a connection fails. */
    set,
    look,
    /** Looks again, unless that could raise a prompt that the user has given no reason for. */
    refresh() {
      const { probe, refused } = memory.get();
      if (watching || probe || refused) void look();
    },
    async ask() {
      await transport.requestAccess();
      await look();
    },
  };
}

export type Radio = ReturnType<typeof createRadio>;
