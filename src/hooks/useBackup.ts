import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import type { BackedUpProfile } from '../domain/backupWire';
import type { RestoredProfile } from '../services/backup/restore';
import { useAction } from './useAction';
import { useAwakeScreen } from './useAwakeScreen';
import { useServices } from './useServices';
import { useStored } from './useStored';

export const useBackupStatus = () => useStore(useServices().backup.store);

export const useWaitingCount = () =>
  useStored(['profiles', 'readings', 'backup'], ['waiting'], useServices().backup.countWaiting).data;

export function useBackedUpProfiles() {
  const { backup } = useServices();
  const { account, signIn } = useBackupStatus();
  return useStored([], ['backedUp', account, signIn], backup.listBackedUp);
}

export interface Outcome {
  restored: RestoredProfile[];
  stopped: boolean;
}

/** A restore stops when its screen closes. */
export function useRestore() {
  const { backup } = useServices();
  const stopper = useRef<AbortController>(null);
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [outcome, setOutcome] = useState<Outcome>();
  useEffect(() => () => stopper.current?.abort(), []);

  const action = useAction(async (profiles: BackedUpProfile[]) => {
    const { signal } = (stopper.current = new AbortController());
    setProgress({ done: 0, total: 0 });
    setOutcome(undefined);
    const restored = await backup.restore(profiles, {
      signal,
      onProgress: (done, total) => setProgress({ done, total }),
    });
    setOutcome({ restored, stopped: signal.aborted });
  });
  // A year's readings take minutes, and a locked phone suspends the app.
  useAwakeScreen(action.busy);

  return { ...action, progress, outcome, stop: () => stopper.current?.abort() };
}
