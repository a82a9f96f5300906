import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import type { LinkState } from '../domain/probe';
import type { Profile } from '../domain/profile';
import { linkCanStore } from '../services/measuring';
import { canBegin } from '../services/measuring/flow';
import { useAwakeScreen } from './useAwakeScreen';
import { useServices } from './useServices';

export type { Doubt, Flow } from '../services/measuring/flow';

export const useSelection = () => useStore(useServices().measuring.selection.store);

export const useCapture = () => useStore(useServices().measuring.capture.store);

/** Changes with every sample, so only the readout itself should use it. */
export const useReadout = () => useStore(useServices().measuring.readout);

export const useScreenReaderOn = () => useStore(useServices().measuring.assistive).screenReaderOn;

export const usePracticeProbe = () => useStore(useServices().probes.practiceProbe.store);

/** The link that the profile in hand measures with. */
export function useLink() {
  const { measuring } = useServices();
  return useStore(measuring.selection.store, ({ profile }) => measuring.linkOf(profile));
}

/** Pick only what is shown: the whole state changes with every sample. */
export const useLinkState = <Picked>(pick: (state: LinkState) => Picked) => useStore(useLink().store, pick);

export function useCanStore() {
  const { measuring } = useServices();
  const chosen = useStore(measuring.selection.store, ({ user, item }) => !!user && !!item);
  const free = useStore(measuring.capture.store, canBegin);
  const hasValue = useStore(measuring.readout, ({ sample }) => sample !== null);
  const live = useLinkState(linkCanStore);
  return { manual: chosen && free, fromProbe: chosen && free && hasValue && live };
}

/** Runs the measuring job for a profile. `busy` is true while the cook is in a picker or typing a value. */
export function useMeasuringSession(profile: Profile, busy: boolean) {
  const { measuring } = useServices();
  const link = measuring.linkOf(profile);
  const focused = useIsFocused();
  const live = useStore(link.store, ({ status }) => status === 'live');

  useLayoutEffect(() => measuring.selection.setProfile(profile), [measuring, profile]);
  useEffect(() => measuring.follow(link), [measuring, link]);
  useEffect(() => (focused && !busy ? measuring.attend(link) : undefined), [measuring, link, focused, busy]);
  useAwakeScreen(focused && live);
}
