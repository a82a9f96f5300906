import { createStore } from 'zustand/vanilla';

import { MINUTE_MS, type Clock } from '../../domain/basics/time';
import type { Scope } from '../scope';

/** One screen may let go just before the next takes hold. */
const HANDOVER_MS = 500;
/** Bluetooth gives up on an unanswered pairing well before this. */
const LONGEST_DIALOG_MS = MINUTE_MS;
/** The pairing itself ends a moment after its dialog has closed. */
const AFTER_DIALOG_MS = 5000;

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
  let dialog: { movedAt: number } | null = null;

  function update() {
    cancelHandover();
    store.setState((inFront || dialog !== null) && holders.size > 0);
  }

  foreground.subscribe((nowInFront) => {
    const now = clock.monotonic();
    if (dialog && (!nowInFront || now - dialog.movedAt < LONGEST_DIALOG_MS)) dialog.movedAt = now;
    // Even if the leaving went unheard, nothing from before a return is kept.
    else store.setState(false);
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
    inFront: () => inFront,
    /** Until the scope closes, leaving the front may be the system's dialog for this very probe, so the link stays. */
    expectDialog(scope: Scope) {
      dialog = { movedAt: -Infinity };
      scope.onClose(() => {
        dialog = null;
        if (!inFront) update();
      });
    },
    /** A probe that is waiting for the user's answer is not silent. */
    awaitsDialog: () => dialog !== null && (!inFront || clock.monotonic() - dialog.movedAt < AFTER_DIALOG_MS),
  };
}

export type Presence = ReturnType<typeof createPresence>;
