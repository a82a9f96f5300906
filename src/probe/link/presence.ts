import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../domain/time';

/** One screen may let go just before the next takes hold. */
const HANDOVER_MS = 500;

export interface ForegroundEvents {
  subscribe(listener: (inFront: boolean) => void): () => void;
}

/**
 * True while some screen wants the probe and the app is in front. Behind other apps timers stop and packets can
 * queue up, to arrive later as if they were new, so the link lets go of the probe there.
 */
export function createPresence(foreground: ForegroundEvents, clock: Clock) {
  const store = createStore(() => false);
  const holders = new Set<object>();
  let inFront = true;
  let cancelHandover = () => {};

  function update() {
    cancelHandover();
    store.setState(inFront && holders.size > 0);
  }

  foreground.subscribe((nowInFront) => {
    // Even if the leaving went unheard, nothing from before a return is kept.
    store.setState(false);
    inFront = nowInFront;
    update();
  });

  return {
    store,
    hold() {
      const holder = {};
      holders.add(holder);
      update();
      return () => {
        if (holders.delete(holder) && holders.size === 0) cancelHandover = clock.after(HANDOVER_MS, update);
      };
    },
  };
}
