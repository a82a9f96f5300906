import { thisPhone } from '../../db/journal/entries';
import type { Numbered } from '../../db/journal/journal';
import { findUnposted, setSyncState, markPosted, pageOfWaiting } from '../../db/backup/waiting';
import { findProjection } from '../../db/profiles/wholeProfiles';
import { profileToWire, wireReading } from '../../domain/backup/wire';
import { entryToWire } from '../../domain/backup/wireEntries';
import { isReading, type ReadingEntry } from '../../domain/journal/readingEntry';
import { failedAs, SyncError } from '../../domain/backup/syncApi';
import type { Core } from '../core';
import type { Session } from './session';

/** When no more than this many entries wait, each reading goes by itself, by `POST /readings`. */
const MOST_SENT_SINGLY = 10;

/** `POST /readings` is stricter than the journal. For example, the item's id must be a UUID. */
const fitsWire = (entry: Numbered['entry']) =>
  isReading(entry) && wireReading.safeParse(entryToWire(entry)).success;

/** Sends whatever waits, oldest first and one request at a time. `onAccepted` hears of each that is taken. */
export function createSender(core: Core, session: Session, onAccepted: () => void) {
  /** The server's reasons for what it refused, longest ago first. These are passed over until they are released. */
  const refusals = new Map<number | string, SyncError>();
  /** The seqs that the server has taken of the page under way. */
  const accepted = new Set<number>();

  function refuse(key: number | string, reason: SyncError) {
    if (refusals.size === 0) core.report('backup_refused', null);
    refusals.set(key, reason);
  }

  function accept(waiting: Numbered[]) {
    for (const { seq } of waiting) accepted.add(seq);
    if (waiting.length > 0) onAccepted();
  }

  /** False when the server refuses this one request. */
  async function offer(key: number | string, push: Parameters<Session['call']>[0]) {
    try {
      await session.call(push);
      return true;
    } catch (error) {
      if (!failedAs('refused', error)) throw error;
      refuse(key, error);
      return false;
    }
  }

  async function sendProfile(id: string): Promise<boolean> {
    const found = await core.db.run((sql) => findProjection(sql, id));
    const key = `${id}/${found?.whole.revision}`;
    if (!found || refusals.has(key)) return false;
    const wire = { ...profileToWire(found.whole), phoneId: await core.db.run(thisPhone) };
    if (!(await offer(key, (api, token) => api.pushProfile(token, wire)))) return false;
    await session.write((tx) => markPosted(tx, id));
    return true;
  }

  async function sendTogether(page: Numbered[]): Promise<void> {
    if (page.length === 0) return;
    const entries = page.map(({ entry }) => entry);
    try {
      const { refused } = await session.call((api, token) => api.pushEntries(token, entries));
      for (const { index, message: reason } of refused)
        if (page[index]) refuse(page[index].seq, new SyncError('refused', { code: 'serverSays', reason }));
      accept(page.filter(({ seq }) => !refusals.has(seq)));
    } catch (error) {
      if (!failedAs('refused', error)) throw error;
      if (page.length === 1) return refuse(page[0]!.seq, error);
      // The page is too large for the server or its proxy, or one entry spoils it.
      const half = page.length >> 1;
      await sendTogether(page.slice(0, half));
      await sendTogether(page.slice(half));
    }
  }

  async function sendPage(waiting: Numbered[]) {
    const unposted = await core.db.run(findUnposted);
    let page = waiting;
    // A profile goes before its entries. If it is refused, they wait.
    for (const id of new Set(unposted.values())) {
      const others = page.filter(({ entry }) => unposted.get(entry.profileId) !== id);
      if (others.length < page.length && !(await sendProfile(id))) page = others;
    }

    const singly = page.length > MOST_SENT_SINGLY ? [] : page.filter(({ entry }) => fitsWire(entry));
    await sendTogether(page.filter((one) => !singly.includes(one)));
    for (const one of singly) {
      const wire = entryToWire(one.entry as ReadingEntry);
      if (await offer(one.seq, (api, token) => api.pushReading(token, wire))) accept([one]);
    }
  }

  /** If the app is killed before the outcomes are written, the page is sent again, which is harmless. */
  async function sendAndMark(page: Numbered[]) {
    const seqs = page.map(({ seq }) => seq);
    let broken = false;
    try {
      await sendPage(page);
    } catch (error) {
      broken = failedAs('unavailable', error);
      throw error;
    } finally {
      const failed = seqs.filter((seq) => !accepted.has(seq) && (broken || refusals.has(seq)));
      const synced = [...accepted];
      accepted.clear();
      if (failed.length + synced.length > 0) {
        await session.write(async (tx) => {
          await setSyncState(tx, failed, 'failed');
          await setSyncState(tx, synced, 'synced');
        });
        core.changes.announce('backup');
      }
    }
  }

  return {
    /** Rejects at the first fault that is not the refusal of one record. */
    async sendAll() {
      for (let after = 0; session.isOpen();) {
        const size = session.pageSize();
        const page = await core.db.run((sql) => pageOfWaiting(sql, after, size));
        const due = page.filter(({ seq }) => !refusals.has(seq));
        if (due.length > 0) await sendAndMark(due);
        if (page.length < size) return;
        after = page.at(-1)!.seq;
      }
    },
    /** Lets the next `sendAll` try refused records again, those that have waited longest first. */
    release(most: number) {
      [...refusals.keys()].slice(0, most).forEach((key) => refusals.delete(key));
    },
    refusal: () => refusals.values().next().value ?? null,
  };
}
