import { findAccount, forgetWhatWasSent, requeuePage, setWitness } from '../../db/backupAccount';
import type { Sql } from '../../db/database';
import { loadProfile } from '../../db/wholeProfiles';
import {
  markOldestFailed,
  markProfileSynced,
  markReadings,
  realProfiles,
  waitingReadings,
  type Version,
  type WaitingReading,
} from '../../db/outbox';
import { profileToWire, readingToWire } from '../../domain/backupWire';
import { failedAs } from '../../domain/syncApi';
import type { Core } from '../core';
import { lacksLastPost, lacksProfilesOrReadings } from './holdings';
import type { Session } from './session';

// Short pages, because a store waits for the one that is under way.
export const SEND_PAGE = 25;
export const REQUEUE_PAGE = 200;

const keyOf = ({ id, revision }: Version) => `${id}/${revision}`;

/** Sends whatever the server lacks, one request at a time. `onAccepted` hears of each that it takes. */
export function createUploader(core: Core, session: Session, onAccepted: () => void) {
  /** The server's reasons for what it refused, longest ago first. These are passed over until they are released. */
  const refusals = new Map<string, string>();
  let auditDue = false;

  /** The answers of a session that has ended say nothing about the account that came after it. */
  async function write(job: (sql: Sql) => Promise<unknown>) {
    if (!session.isOpen()) return;
    await core.db.transaction(job);
    core.changes.announce('backup');
  }

  /** Gives the remote id, or null when the server refuses this one record. */
  async function offer(version: Version, push: Parameters<typeof session.call<string>>[0]) {
    try {
      const remoteId = await session.call(push);
      onAccepted();
      return remoteId;
    } catch (error) {
      if (!failedAs('refused', error)) throw error;
      if (refusals.size === 0) core.report('backup_refused', error);
      refusals.set(keyOf(version), error.message);
      return null;
    }
  }

  async function finishRequeue() {
    if (!(await core.db.run(findAccount))?.requeueThrough) return;
    do await core.db.transaction((sql) => requeuePage(sql, REQUEUE_PAGE));
    while ((await core.db.run(findAccount))?.requeueThrough);
    core.changes.announce('backup');
  }

  async function requeueIf(hasLostData: typeof lacksLastPost) {
    const lost = await hasLostData(core, session).catch((error: unknown) => {
      // A server that will not say must not hold up the queue.
      if (failedAs('refused', error)) return false;
      throw error;
    });
    if (!lost) return;
    core.report('backup_lost_data', null);
    await write(forgetWhatWasSent);
    await finishRequeue();
  }

  /** Gives the profiles that the server has. The readings of any other wait for their profile. */
  async function sendProfiles(): Promise<Set<string>> {
    const onServer = new Set<string>();
    for (const profile of await core.db.run(realProfiles)) {
      if (profile.remoteId) onServer.add(profile.id);
      if (!profile.changed || refusals.has(keyOf(profile))) continue;
      const whole = await core.db.run((sql) => loadProfile(sql, profile.id));
      if (!whole) continue;
      const wire = profileToWire(whole, profile.revision);
      const remoteId = await offer(profile, (api, token) => api.pushProfile(token, wire));
      if (!remoteId) continue;
      await write((sql) => markProfileSynced(sql, profile, remoteId));
      onServer.add(profile.id);
    }
    return onServer;
  }

  /** The outcomes are written together. If the app is killed first, the page is sent again, which is harmless. */
  async function sendPage(page: WaitingReading[]) {
    const synced: WaitingReading[] = [];
    const failed: WaitingReading[] = [];
    try {
      for (const reading of page) {
        const remoteId = await offer(reading, (api, token) =>
          api.pushReading(token, readingToWire(reading)),
        ).catch((error: unknown) => {
          if (failedAs('unavailable', error)) failed.push(reading);
          throw error;
        });
        (remoteId ? synced : failed).push(reading);
      }
    } finally {
      await write(async (sql) => {
        await markReadings(sql, failed, 'failed');
        await markReadings(sql, synced, 'synced');
        const last = synced.at(-1);
        if (last) await setWitness(sql, last.id);
      });
    }
  }

  async function sendReadings(profileIds: Set<string>) {
    let after: WaitingReading | undefined;
    do {
      const page = await core.db.run((sql) => waitingReadings(sql, SEND_PAGE, after));
      const due = page.filter(
        (reading) => profileIds.has(reading.profileId) && !refusals.has(keyOf(reading)),
      );
      if (due.length > 0) await sendPage(due);
      after = page[SEND_PAGE - 1];
    } while (after && session.isOpen());
  }

  async function prepareServer() {
    try {
      await requeueIf(lacksLastPost);
      if (auditDue) {
        // Cleared first: a listing too slow for its timeout must not keep readings waiting for good.
        auditDue = false;
        await requeueIf(lacksProfilesOrReadings);
      }
      return await sendProfiles();
    } catch (error) {
      if (failedAs('unavailable', error)) await write(markOldestFailed);
      throw error;
    }
  }

  return {
    /** Rejects at the first fault that is not the refusal of one record. */
    sendAll: () =>
      session.run(async () => {
        await finishRequeue();
        const profileIds = await prepareServer();
        if (profileIds.size > 0) await sendReadings(profileIds);
      }),
    /** Has the next `sendAll` compare every profile with the server's. */
    audit: () => void (auditDue = true),
    /** Lets the next `sendAll` try refused records again, those that have waited longest first. */
    release(most: number) {
      [...refusals.keys()].slice(0, most).forEach((key) => refusals.delete(key));
    },
    refusal: (): string | undefined => refusals.values().next().value,
  };
}
