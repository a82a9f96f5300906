import type { Numbered } from '../../db/journal';
import { markOutgoing, pageOfOutgoing } from '../../db/outgoing';
import { listProfiles } from '../../db/profiles';
import { loadProfile } from '../../db/wholeProfiles';
import { profileToWire, readingToWire } from '../../domain/backupWire';
import type { Entry } from '../../domain/journal/entry';
import type { Reading } from '../../domain/reading';
import { failedAs } from '../../domain/syncApi';
import type { Core } from '../core';
import type { Session } from './session';

export const SEND_PAGE = 25;

/** Sends profiles and readings by the plain routes. `onAccepted` hears of each that the server takes. */
export function createUploader(core: Core, session: Session, onAccepted: () => void) {
  /** The server's reasons for what it refused, longest ago first. These are passed over until they are released. */
  const refusals = new Map<number, string>();

  async function push({ seq, entry }: Numbered) {
    if (entry.kind === 'reading') {
      const reading = readingToWire({ ...(entry as Entry & Reading), seq, deleted: false });
      return session.call((api, token) => api.pushReading(token, reading));
    }
    const profile = await core.db.run((sql) => loadProfile(sql, entry.profileId));
    if (profile) await session.call((api, token) => api.pushProfile(token, profileToWire(profile, seq)));
  }

  async function send(waiting: Numbered) {
    let state: 'synced' | 'failed' = 'failed';
    try {
      await push(waiting);
      state = 'synced';
      onAccepted();
    } catch (error) {
      if (!failedAs('refused', error)) throw error;
      refusals.set(waiting.seq, error.message);
    } finally {
      if (session.isOpen()) await core.db.run((sql) => markOutgoing(sql, [waiting.seq], state));
      core.changes.announce('backup');
    }
  }

  async function sendProfile(id: string, state: 'local' | 'failed') {
    for (let after: number | undefined = 0; after !== undefined;) {
      const from: number = after;
      const page = await core.db.run((sql) => pageOfOutgoing(sql, id, state, SEND_PAGE, from));
      for (const waiting of page)
        if (['reading', 'edit'].includes(waiting.entry.kind) && !refusals.has(waiting.seq))
          await send(waiting);
      after = page.at(-1)?.seq;
    }
  }

  return {
    /** Rejects at the first fault that is not the refusal of one record. */
    sendAll: () =>
      session.run(async () => {
        for (const { id, practice } of await core.db.run(listProfiles))
          if (!practice) for (const state of ['failed', 'local'] as const) await sendProfile(id, state);
      }),
    /** Lets the next `sendAll` try refused records again, those that have waited longest first. */
    release(most: number) {
      [...refusals.keys()].slice(0, most).forEach((key) => refusals.delete(key));
    },
    refusal: (): string | undefined => refusals.values().next().value,
  };
}
