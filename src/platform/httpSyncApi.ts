import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import { errorReply, loginReply, profilesPage, pushReply } from '../domain/backup/wire';
import { entriesReply, newsReply } from '../domain/backup/wireEntries';
import { failedAs, failureOfStatus, SyncError, type SyncApi } from '../domain/backup/syncApi';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Reads "Wed, 06 Jan 2027 11:30:00 GMT", and gives NaN for other text. Hermes parses only ISO dates. */
function readHttpDate(text: string): number {
  const [, day, name = '', year, ...time] = /^\w+, (\d+) (\w+) (\d+) (\d+):(\d+):(\d+) GMT$/.exec(text) ?? [];
  const month = MONTHS.indexOf(name);
  return month < 0 ? NaN : Date.UTC(Number(year), month, Number(day), ...time.map(Number));
}

/** What a server or a proxy answers for a route that it lacks or bars. */
const ROUTE_CLOSED = [403, 404, 405];

function asUnavailable(error: unknown): never {
  throw failedAs('refused', error) ? new SyncError('unavailable', error.problem) : error;
}

export function createHttpSyncApi(
  server: string,
  onTime?: (instant: number) => void,
  timeoutMs = 10_000,
): SyncApi {
  const http = create({
    baseURL: server,
    // XMLHttpRequest always follows redirects, and on iOS its timeout is only for silence. Fetch has neither fault.
    adapter: 'fetch',
    fetchOptions: { redirect: 'manual' },
    timeout: timeoutMs,
    withCredentials: false,
    validateStatus: null,
  });

  async function ask<Reply>(shape: z.ZodType<Reply>, token: string | null, request: AxiosRequestConfig) {
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    const sentAt = Date.now();
    const reply = await http.request<unknown>({ ...request, headers }).catch(() => {
      throw new SyncError('unavailable', 'serverUnreachable');
    });
    const { status, data } = reply;
    if (status === 401) throw new SyncError('unauthorized', token === null ? 'wrongPassword' : 'signedOut');
    if (status >= 400) {
      const reason = !ROUTE_CLOSED.includes(status) && errorReply.safeParse(data).data?.message;
      if (reason) throw new SyncError(failureOfStatus(status), { code: 'serverSays', reason });
      throw new SyncError(failureOfStatus(status), {
        code: 'serverStatus',
        address: server + request.url,
        status,
      });
    }

    const parsed = shape.safeParse(data);
    if (status < 200 || status >= 300 || !parsed.success) throw new SyncError('unavailable', 'notTheServer');
    const time = readHttpDate(String(reply.headers.date));
    // A reply that waited while the app was suspended carries an old time.
    if (time && Date.now() - sentAt <= timeoutMs) onTime?.(time);
    return parsed.data;
  }

  const post = (url: string, data: object) => ({ method: 'POST', url, data });

  return {
    login: async (credentials) => (await ask(loginReply, null, post('/auth/login', credentials))).token,
    logout: async (token) => void (await ask(z.unknown(), token, post('/auth/logout', {}))),
    pushProfile: async (token, profile) => (await ask(pushReply, token, post('/profiles', profile))).remoteId,
    pushReading: async (token, reading) => (await ask(pushReply, token, post('/readings', reading))).remoteId,
    async pushEntries(token, entries) {
      const push = (page: object[]) => ask(entriesReply, token, post('/entries', { entries: page }));
      try {
        return await push(entries);
      } catch (error) {
        // A refused page is tried again in halves, which is of no use if even an empty one is refused.
        if (failedAs('refused', error)) await push([]).catch(asUnavailable);
        throw error;
      }
    },
    fetchNews: (token, query) => ask(newsReply, token, post('/entries/new', query)),
    listProfiles: (token, params) => ask(profilesPage, token, { url: '/profiles', params }),
  };
}
