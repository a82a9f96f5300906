import { MINUTE_MS } from '../basics/time';

export const STALLED_AFTER_MS = 60 * MINUTE_MS;

interface BackupState {
  signIn: string;
  online: boolean;
  problem: unknown;
  stalled: boolean;
  syncedAt: number | null;
}

/** Whether other phones' readings may be missing: the backup has stopped, or has been out of reach for over an hour. */
export function isLagging({ signIn, online, problem, stalled, syncedAt }: BackupState, now: number) {
  if (signIn === 'expired' || stalled) return true;
  return (!online || problem !== null) && Math.abs(now - (syncedAt ?? now)) > STALLED_AFTER_MS;
}
