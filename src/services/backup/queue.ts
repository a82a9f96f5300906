import { findAccount, noteFailing, noteSynced } from '../../db/backup/account';
import { STALLED_AFTER_MS } from '../../domain/backup/lag';
import { failedAs } from '../../domain/backup/syncApi';
import { MINUTE_MS } from '../../domain/basics/time';
import type { Network } from '../../platform/backupDevices.types';
import type { Topic } from '../changes';
import type { Core } from '../core';
import { createNamesakeFinder, type Namesake } from './namesakes';
import { createReceiver } from './receiver';
import { createSender } from './sender';
import type { Session } from './session';

const INTERVAL_MS = 5 * MINUTE_MS;
const BACKOFF_MS = [30_000, 2 * MINUTE_MS];
const LONGEST_BACKOFF_MS = 10 * MINUTE_MS;
/** A server that refuses everything must not get the whole log again every five minutes. */
const REFUSALS_RETRIED_ON_TIMER = 50;

export interface QueueStatus {
  online: boolean;
  sending: boolean;
  /** The error for which the last run left something behind, or null. */
  problem: unknown;
  /** Every run for over an hour has had a problem. */
  stalled: boolean;
  namesakes: Namesake[];
}

export const IDLE: QueueStatus = {
  online: true,
  sending: false,
  problem: null,
  stalled: false,
  namesakes: [],
};

/** Decides when to send and fetch. There is one worker: a call during a run asks for another run after it. */
export function startQueue(
  core: Core,
  session: Session,
  network: Network,
  show: (status: Partial<QueueStatus & { syncedAt: number }>) => void,
) {
  let online = false;
  let failuresInARow = 0;
  let anotherRun = false;
  let announcing = false;
  let profilesChanged = true;
  let worker: Promise<void> | null = null;
  let cancelTimer: (() => void) | null = null;

  const sender = createSender(core, session, () => (failuresInARow = 0));
  const findNamesakes = createNamesakeFinder(core, session);
  const receiver = createReceiver(core, session, (...topics: Topic[]) => {
    // What has just come from the server is no reason to go back to it.
    announcing = true;
    core.changes.announce(...topics);
    announcing = false;
  });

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

  /** Gives whether the fetch found more to send. A long fetch gives way to a reading that was just stored. */
  async function sendAndFetch() {
    await sender.sendAll();
    return receiver.fetchAll(() => anotherRun);
  }

  async function runOnce() {
    await receiver.finishResending();
    if (await sendAndFetch()) await sendAndFetch();
    if (anotherRun || !profilesChanged) return;
    profilesChanged = false;
    const namesakes = await findNamesakes().catch((error: unknown) => {
      if (failedAs('unauthorized', error)) throw error;
      // The records are safe without it, and the next run asks again.
      profilesChanged = true;
      return null;
    });
    if (namesakes) show({ namesakes });
  }

  async function conclude(problem: unknown) {
    const now = core.clock.now().instant;
    if (problem === null && !anotherRun) {
      await session.writeOne((sql) => noteSynced(sql, now));
      return show({ problem, stalled: false, syncedAt: now });
    }
    const account = await session.write(async (tx) => {
      await noteFailing(tx, problem === null ? null : now);
      return findAccount(tx);
    });
    show({ problem, stalled: Math.abs(now - (account?.failingSince ?? now)) > STALLED_AFTER_MS });
  }

  async function work() {
    show({ sending: true });
    try {
      do {
        anotherRun = false;
        await session.run(runOnce);
        failuresInARow = 0;
        await conclude(sender.refusal());
      } while (anotherRun);
      if (!cancelTimer && session.isOpen()) wakeAfter(INTERVAL_MS);
    } catch (error) {
      if (!session.isOpen()) return;
      if (failuresInARow === 0) core.report('backup_failed', error);
      wakeAfter(BACKOFF_MS[failuresInARow++] ?? LONGEST_BACKOFF_MS);
      // The fault may be this phone's own database.
      await conclude(error).catch(() => session.isOpen() && show({ problem: error }));
    } finally {
      worker = null;
      if (session.isOpen()) show({ sending: false });
    }
  }

  function run() {
    anotherRun = true;
    return (worker ??= work());
  }

  function retry(refusals: number) {
    clearTimer();
    sender.release(refusals);
    return run();
  }

  /** Runs, unless it is offline or backing off. */
  function nudge() {
    if (online && failuresInARow === 0) void run();
  }

  const stopListening = core.changes.subscribe((topics) => {
    profilesChanged ||= topics.includes('profiles');
    if (!announcing && topics.some((topic) => topic !== 'backup')) nudge();
  });
  const stopWatching = network.watch((isOnline) => {
    const returned = isOnline && !online;
    online = isOnline;
    show({ online });
    if (returned) void retry(Infinity);
  });

  return {
    nudge,
    /** Cuts any backoff short, and tries even if the phone believes that it is offline. */
    runNow: () => retry(Infinity),
    stop() {
      stopListening();
      stopWatching();
      clearTimer();
    },
  };
}

export type Queue = ReturnType<typeof startQueue>;
