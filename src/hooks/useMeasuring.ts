import { useIsFocused } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { LinkState } from '../domain/probe';
import type { Kitchen } from '../domain/profile';
import { linkCanStore } from '../services/measuring';
import { canBegin, DEAF_MS } from '../services/measuring/flow';
import { useServices } from './useServices';

export type { Doubt, Flow } from '../services/measuring/flow';

const AWAKE_TAG = 'measuring';

export const useSelection = () => useStore(useServices().measuring.selection.store);

export const useCapture = () => useStore(useServices().measuring.capture.store);

/** Changes with every sample, so only the readout itself should use it. */
export const useReadout = () => useStore(useServices().measuring.readout);

export const useScreenReaderOn = () => useStore(useServices().measuring.assistive).screenReaderOn;

export const usePracticeProbe = () => useStore(useServices().probes.practiceProbe.store);

/** The link that the profile in hand measures with. */
export function useLink() {
  const { measuring } = useServices();
  return useStore(measuring.selection.store, ({ kitchen }) => measuring.linkOf(kitchen));
}

/** Pick only what is shown: the whole state changes with every sample. */
export const useLinkState = <Picked>(pick: (state: LinkState) => Picked) => useStore(useLink().store, pick);

export function useCanStore() {
  const { measuring } = useServices();
  const chosen = useStore(measuring.selection.store, ({ operator, item }) => !!operator && !!item);
  const free = useStore(measuring.capture.store, canBegin);
  const hasValue = useStore(measuring.readout, ({ sample }) => sample !== null);
  const live = useLinkState(linkCanStore);
  return { manual: chosen && free, fromProbe: chosen && free && hasValue && live };
}

/** True for a moment after mounting and after each change of `scene`, while touches must be ignored. */
export function useJustChanged(scene: string | boolean) {
  const [settled, setSettled] = useState<typeof scene>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(scene), DEAF_MS);
    return () => {
      clearTimeout(timer);
      setSettled(undefined);
    };
  }, [scene]);
  return settled !== scene;
}

/** Runs the measuring job for a profile. `busy` is true while the cook is in a picker or typing a value. */
export function useMeasuringSession(kitchen: Kitchen, busy: boolean) {
  const { measuring } = useServices();
  const link = measuring.linkOf(kitchen);
  const focused = useIsFocused();
  const live = useStore(link.store, ({ status }) => status === 'live');

  useLayoutEffect(() => measuring.selection.setKitchen(kitchen), [measuring, kitchen]);
  useEffect(() => measuring.follow(link), [measuring, link]);
  useEffect(() => (focused && !busy ? measuring.attend(link) : undefined), [measuring, link, focused, busy]);

  useEffect(() => {
    if (!focused || !live) return;
    // A browser may refuse. The screen then dims as usual.
    const awake = activateKeepAwakeAsync(AWAKE_TAG);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(() => {});
  }, [focused, live]);
}
