import { messageOf } from '../../domain/text';
import { MINUTE_MS } from '../../domain/time';
import type { Network } from '../../platform/backupDevices.types';
import type { Core } from '../core';
import type { Session } from './session';
import { createUploader } from './uploader';

const INTERVAL_MS = 5 * MINUTE_MS;
const BACKOFF_MS = [30_000, 2 * MINUTE_MS];
const LONGEST_BACKOFF_MS = 10 * MINUTE_MS;
/** A server that refuses everything must not get the whole log again every five minutes. */
const REFUSALS_RETRIED_ON_TIMER = 50;

export interface QueueStatus {
  online: boolean;
  sending: boolean;
  /** Why the last pass left something behind. */
  problem: string | null;
}

export const IDLE: QueueStatus = { online: true, sending: false, problem: null };

/** Decides when to send. There is one worker: a call to send during a pass asks for another pass after it. */
export function startQueue(
  core: Core,
  session: Session,
  network: Network,
  show: (status: Partial<QueueStatus>) => void,
) {
  let online = false;
  let failuresInARow = 0;
  let anotherPass = false;
  let worker: Promise<void> | null = null;
  let cancelTimer: (() => void) | null = null;
  const uploader = createUploader(core, session, () => (failuresInARow = 0));

  function clearTimer() {
    cancelTimer?.();
    cancelTimer = null;
  }

  function wakeAfter(ms: number) {
    clearTimer();
    cancelTimer = core.clock.after(ms, () => {
      if (online) void retry(REFUSALS_RETRIED_ON_TIMER);
    });
  }

  async function work() {
    show({ sending: true });
    try {
      do {
        anotherPass = false;
        await uploader.sendAll();
        session.ensureOpen();
        failuresInARow = 0;
      } while (anotherPass);
      if (!cancelTimer) wakeAfter(INTERVAL_MS);
      const refusal = uploader.refusal();
      show({ sending: false, problem: refusal ? `The server refused a record: ${refusal}` : null });
    } catch (error) {
      if (!session.isOpen()) return;
      if (failuresInARow === 0) core.report('backup_failed', error);
      wakeAfter(BACKOFF_MS[failuresInARow++] ?? LONGEST_BACKOFF_MS);
      show({ sending: false, problem: messageOf(error) });
    } finally {
      worker = null;
    }
  }

  function send() {
    anotherPass = true;
    return (worker ??= work());
  }

  function retry(refusals: number) {
    clearTimer();
    uploader.release(refusals);
    return send();
  }

  const checkAndRetryAll = () => retry(Infinity);

  const stopListening = core.changes.subscribe((topics) => {
    if (online && failuresInARow === 0 && topics.some((topic) => topic !== 'backup')) void send();
  });
  const stopWatching = network.watch((isOnline) => {
    const returned = isOnline && !online;
    online = isOnline;
    show({ online });
    if (returned) void checkAndRetryAll();
  });

  return {
    /** Cuts any backoff short, and tries even if the phone believes that it is offline. */
    sendNow: checkAndRetryAll,
    stop() {
      stopListening();
      stopWatching();
      clearTimer();
    },
  };
}

export type Queue = ReturnType<typeof startQueue>;
