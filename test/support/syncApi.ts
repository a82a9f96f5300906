import { randomUUID } from 'node:crypto';

import { checkedEntry } from '../../server/journal/posts';
import { alteredField } from '../../server/journal/append';
import { profileToWire, wireProfile, wireReading, type WholeWireProfile } from '../../src/domain/backup/wire';
import { entriesFromWire, entryToWire, type News } from '../../src/domain/backup/wireEntries';
import { editEntry } from '../../src/domain/journal/edit';
import { ofKind, type Entry } from '../../src/domain/journal/entry';
import { projectProfile } from '../../src/domain/journal/project';
import { isReading } from '../../src/domain/journal/readingEntry';
import { failureOfStatus, SyncError, type SyncApi } from '../../src/domain/backup/syncApi';
import { messageOf } from '../../src/domain/basics/text';

export const ACCOUNT = { email: 'quality@example.com', password: 'correct horse battery' };

const refusal = (status: number, reason = `Error ${status}`) =>
  new SyncError(failureOfStatus(status), { code: 'serverSays', reason });

export interface Call {
  method: keyof SyncApi;
  /** The id of the profile or reading that it is about. */
  id?: string;
}

/** A backup server with one account, kept in arrays. It knows nothing of joins: use the real one for several phones. */
export function createFakeSyncApi() {
  async function answer<Reply>(call: Call, token: string | null, reply: () => Reply): Promise<Reply> {
    api.calls.push(call);
    await api.delay(call);
    const status = api.failWith(call);
    if (status) throw refusal(status);
    if (token !== null && !api.tokens.has(token)) throw refusal(401);
    try {
      return reply();
    } catch (error) {
      throw error instanceof SyncError ? error : refusal(400, messageOf(error));
    }
  }

  const arrivals: { entry: Entry; cursor: string }[] = [];
  const entriesOf = (id: string) => arrivals.filter(({ entry }) => entry.profileId === id);

  function keep(sent: unknown) {
    const entry = checkedEntry(sent);
    const held = arrivals.find((arrival) => arrival.entry.id === entry.id)?.entry;
    if (!held) arrivals.push({ entry, cursor: randomUUID() });
    else if (isReading(held) && alteredField(held, entry)) throw refusal(409);
  }

  const readings = () =>
    arrivals.flatMap(({ entry }) => {
      const deleted = arrivals.some(
        (other) => other.entry.kind === 'deletion' && other.entry.about === entry.id,
      );
      return isReading(entry) ? { ...entryToWire({ ...entry, phoneId: undefined }), deleted } : [];
    });

  const api = {
    profiles: [] as WholeWireProfile[],
    /** In the order of arrival. */
    readings,
    /** Clear it, and every call gets a 401. */
    tokens: new Set<string>(),
    calls: [] as Call[],
    /** Replace it to make calls slow. */
    delay: async (_call: Call): Promise<unknown> => null,
    /** Replace it to give the HTTP status with which a call fails. */
    failWith: (_call: Call): number | null => null,
  };

  const calls: SyncApi = {
    login: ({ email, password }) =>
      answer({ method: 'login' }, null, () => {
        if (email.toLowerCase() !== ACCOUNT.email || password !== ACCOUNT.password)
          throw new SyncError('unauthorized', 'wrongPassword');
        const token = randomUUID();
        api.tokens.add(token);
        return token;
      }),
    logout: (token) => answer({ method: 'logout' }, token, () => void api.tokens.delete(token)),
    pushProfile: (token, profile) =>
      answer({ method: 'pushProfile', id: profile.id }, token, () => {
        wireProfile.parse(profile);
        api.profiles = [...api.profiles.filter(({ id }) => id !== profile.id), profile];
        return profile.id;
      }),
    pushReading: (token, reading) =>
      answer({ method: 'pushReading', id: reading.id }, token, () => {
        entriesFromWire(wireReading.parse(reading)).forEach(keep);
        return reading.id;
      }),
    pushEntries: (token, entries) =>
      answer({ method: 'pushEntries' }, token, () => ({
        refused: entries.flatMap((entry, index) => {
          try {
            keep(entry);
            return [];
          } catch (error) {
            return { index, message: messageOf(error) };
          }
        }),
      })),
    fetchNews: (token, { profiles, limit, listsOnly }) =>
      answer({ method: 'fetchNews' }, token, () => {
        const news: News = { profiles: [], more: false };
        for (const { id, cursor } of profiles) {
          const all = entriesOf(id).filter(({ entry }) => !listsOnly || entry.kind === 'edit');
          const start = all.findIndex((arrival) => arrival.cursor === cursor) + 1;
          const lost = cursor !== null && start === 0;
          const page = lost ? [] : all.slice(start, start + limit);
          const entries = page.map(({ entry }) => entry);
          if (lost || page.length > 0)
            news.profiles.push({ id, cursor: page.at(-1)?.cursor ?? null, entries, lost });
          news.more ||= !lost && start + limit < all.length;
        }
        return news;
      }),
    listProfiles: (token) =>
      answer({ method: 'listProfiles' }, token, () => ({
        profiles: api.profiles.map((posted) => {
          const edits = ofKind(
            editEntry,
            entriesOf(posted.id).map(({ entry }) => entry),
          );
          const own = readings().filter(({ profileId }) => profileId === posted.id);
          const deletedCount = own.filter(({ deleted }) => deleted).length;
          const lists =
            edits.length > 0 ? profileToWire(projectProfile(posted.id, edits), edits.length) : posted;
          return { ...lists, readingCount: own.length - deletedCount, deletedCount };
        }),
        next: null,
      })),
  };

  return Object.assign(api, calls);
}

export type FakeSyncApi = ReturnType<typeof createFakeSyncApi>;
