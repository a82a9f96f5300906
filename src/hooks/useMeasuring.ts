import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { tasksOf } from '../domain/day/agenda';
import type { Profile } from '../domain/profile/profile';
import { linkCanStore } from '../services/measuring';
import { userIn } from '../services/measuring/currentUser';
import { canBegin } from '../services/measuring/flow';
import { checkAt } from '../services/measuring/place';
import { useAwakeScreen } from './useAwakeScreen';
import { useLinkState } from './useLink';
import { useServices } from './useServices';

export { hasTooMuchText, type Draft, type FlowAt } from '../services/measuring/flow';
export type { Subject } from '../services/measuring/subject';

export const useMeasuring = () => useServices().measuring;

export const useSelection = () => useStore(useMeasuring().selection.store);

export const useUser = () => useCurrentUser(useSelection().profile?.id ?? '');

/** The check that the cook is in, or has just ended. */
export function useCurrentCheck() {
  const { agenda, place } = useSelection();
  return checkAt(agenda, place);
}

export function useTasks() {
  const { agenda } = useSelection();
  const probeId = useLinkState(({ device }) => device?.identity);
  return agenda ? tasksOf(agenda, probeId) : [];
}

export const useCapture = () => useStore(useMeasuring().capture.store);

/** Changes with every sample, so only the readout itself should use it. */
export const useReadout = () => useStore(useMeasuring().readout);

export const useScreenReaderOn = () => useStore(useMeasuring().screenReaderOn);

export const useLinkCanStore = () => useLinkState(linkCanStore);

/** The first thing that stops a reading from the probe, or a typed one. `busy` is a reading under way. */
export function useStoreObstacle(source: 'probe' | 'manual') {
  const measuring = useMeasuring();
  const user = useUser();
  const subject = useStore(measuring.selection.store, (selection) => selection.subject);
  const free = useStore(measuring.capture.store, canBegin);
  const hasValue = useStore(measuring.readout, ({ sample }) => sample !== null);
  const live = useLinkCanStore();
  const probeId = useLinkState(({ device }) => device?.identity ?? '');
  if (!user) return 'user';
  if (!subject) return 'item';
  if (subject.accepts?.(source === 'probe' ? probeId : null) === false) return 'thermometer';
  if (source === 'probe' && !(live && hasValue)) return 'probe';
  return free ? null : 'busy';
}

/** Whether Store would take the live value without a warning. */
export const useSettled = () => useStore(useMeasuring().readout, ({ stable, creep }) => stable && !creep);

/** For whatever takes the cook's attention from the live value, for as long as it is open. */
export function useSideStep(open = true) {
  const measuring = useMeasuring();
  useEffect(() => (open ? measuring.stepAside() : undefined), [measuring, open]);
}

/** Runs the measuring job for a profile. */
export function useMeasuringSession(profile: Profile) {
  const measuring = useMeasuring();
  const focused = useIsFocused();
  const live = useLinkState(({ status }) => status === 'live');

  useLayoutEffect(() => measuring.selection.setProfile(profile), [measuring, profile]);
  useEffect(() => measuring.follow(), [measuring, profile.id]);
  useEffect(() => (focused ? measuring.selection.stopAccuracyTest : undefined), [measuring, focused]);
  useSideStep(!focused);
  useAwakeScreen(focused && live);
}

export function useRecentAnswers(): string[] {
  const { subject } = useSelection();
  const queryFn = async () => (await subject?.recentAnswers?.()) ?? [];
  return useQuery({ queryKey: ['recentAnswers', subject?.key], queryFn }).data ?? [];
}

/** The name chosen on Measure, or null when there is none for this profile. */
export const useCurrentUser = (profileId: string) =>
  useStore(useServices().currentUser.store, (state) => userIn(state, profileId));
