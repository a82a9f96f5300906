import { randomUUID } from 'node:crypto';

import type { ZodType } from 'zod';

import {
  wireProfile,
  wireReading,
  type WholeWireProfile,
  type WireReading,
} from '../../src/domain/backupWire';
import { failureOfStatus, SyncError, type SyncApi } from '../../src/domain/syncApi';

export const ACCOUNT = { email: 'quality@example.com', password: 'correct horse battery' };

const refusal = (status: number, message = `Error ${status}`) =>
  new SyncError(failureOfStatus(status), message);

function check(schema: ZodType, body: unknown) {
  const [issue] = schema.safeParse(body).error?.issues ?? [];
  if (issue) throw refusal(400, `${issue.path.join('.')}: ${issue.message}`);
}

const snapshotOf = (reading: WireReading) => JSON.stringify({ ...reading, note: 0, deleted: 0, seq: 0 });

const oldestFirst = (a: WireReading, b: WireReading) =>
  Date.parse(a.takenAt) - Date.parse(b.takenAt) || (a.seq ?? 0) - (b.seq ?? 0);

function pageOf<Entry extends { id: string }>(all: Entry[], after: string | undefined, limit: number) {
  const start = all.findIndex(({ id }) => id === after) + 1;
  const entries = all.slice(start, start + limit);
  return { entries, next: start + limit < all.length ? entries.at(-1)!.id : null };
}

export interface Call {
  method: keyof SyncApi;
  /** The id of the profile or reading that it is about. */
  id?: string;
}

/** A backup server with one account, kept in arrays. */
export function createFakeSyncApi() {
  async function answer<Reply>(call: Call, token: string | null, reply: () => Reply): Promise<Reply> {
    api.calls.push(call);
    await api.delay(call);
    const status = api.failWith(call);
    if (status) throw refusal(status);
    if (token !== null && !api.tokens.has(token)) throw refusal(401);
    return reply();
  }

  const api = {
    profiles: [] as WholeWireProfile[],
    readings: [] as WireReading[],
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
          throw refusal(401, 'Wrong e-mail or password');
        const token = randomUUID();
        api.tokens.add(token);
        return token;
      }),
    logout: (token) => answer({ method: 'logout' }, token, () => void api.tokens.delete(token)),
    pushProfile: (token, profile) =>
      answer({ method: 'pushProfile', id: profile.id }, token, () => {
        check(wireProfile, profile);
        const held = api.profiles.find(({ id }) => id === profile.id);
        if (!held) api.profiles.push({ ...profile });
        else if (profile.revision >= held.revision) Object.assign(held, profile);
        return profile.id;
      }),
    pushReading: (token, reading) =>
      answer({ method: 'pushReading', id: reading.id }, token, () => {
        check(wireReading, reading);
        const held = api.readings.find(({ id }) => id === reading.id);
        if (!held) api.readings.push({ ...reading });
        else if (snapshotOf(held) !== snapshotOf(reading)) throw refusal(409);
        else {
          held.deleted ||= reading.deleted;
          if (reading.note?.startsWith(held.note ?? '')) held.note = reading.note;
        }
        return reading.id;
      }),
    findReading: (token, id) =>
      answer({ method: 'findReading', id }, token, () => api.readings.find((held) => held.id === id) ?? null),
    listProfiles: (token, { after }) =>
      answer({ method: 'listProfiles' }, token, () => {
        const { entries, next } = pageOf(api.profiles, after, 20);
        const count = (id: string, deleted: boolean) =>
          api.readings.filter((held) => held.profileId === id && held.deleted === deleted).length;
        const profiles = entries.map((profile) => ({
          ...profile,
          readingCount: count(profile.id, false),
          deletedCount: count(profile.id, true),
        }));
        return { profiles, next };
      }),
    listReadings: (token, { profileId, after, limit }) =>
      answer({ method: 'listReadings', id: profileId }, token, () => {
        const all = api.readings.filter((held) => held.profileId === profileId).sort(oldestFirst);
        const { entries, next } = pageOf(all, after, limit);
        return { readings: entries, next };
      }),
  };

  return Object.assign(api, calls);
}

export type FakeSyncApi = ReturnType<typeof createFakeSyncApi>;
