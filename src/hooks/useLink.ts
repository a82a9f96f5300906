import { useStore } from 'zustand';

import type { LinkState } from '../domain/measuring/probe';
import { useServices } from './useServices';

export const useLink = () => useServices().link;

/** Pick only what is shown: the whole state changes with every sample. */
export const useLinkState = <Picked>(pick: (state: LinkState) => Picked) => useStore(useLink().store, pick);

export const usePairing = () => useStore(useLink().pairing.store);
