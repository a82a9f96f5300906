import { useState } from 'react';
import { useStore } from 'zustand';

import type { BackedUpProfile } from '../domain/backupWire';
import type { RestoredProfile } from '../services/backup/restore';
import { useAwakeScreen } from './useAwakeScreen';
import { useServices } from './useServices';
import { useStoppableAction } from './useStoppableAction';
import { useStored } from './useStored';

export const useBackupStatus = () => useStore(useServices().backup.store);

export const useWaitingCount = () =>
  useStored(['profiles', 'record', 'backup'], ['waiting'], useServices().backup.countWaiting).data;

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

  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [outcome, setOutcome] = useState<Outcome>();

  const action = useStoppableAction(async (signal, profiles: BackedUpProfile[]) => {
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

  return { ...action, progress, outcome };
}
