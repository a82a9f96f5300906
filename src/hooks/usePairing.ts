import { useStore } from 'zustand';

import type { LinkState } from '../domain/measuring/probe';
import { useServices } from './useServices';

/** The link to a real probe, whichever profile is open. */
export const useRealLink = () => useServices().probes.real;

/** Pick only what is shown: the whole state changes with every sample. */
export const useRealLinkState = <Picked>(pick: (state: LinkState) => Picked) =>
  useStore(useRealLink().store, pick);

export const usePairing = () => useStore(useRealLink().pairing.store);
