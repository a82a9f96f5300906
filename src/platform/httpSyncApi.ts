import { create, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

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

  async function ask(token: string | null, request: AxiosRequestConfig): Promise<unknown> {
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    const sentAt = Date.now();
    const {
      status,
      data,
      headers: replied,
    } = await http.request<unknown>({ ...request, headers }).catch(() => {
      throw new SyncError('unavailable', 'serverUnreachable');
    });
    if (status >= 200 && status < 300) {
      const time = readHttpDate(String(replied.date));
      // A reply that waited while the app was suspended carries an old time.
      if (time && Date.now() - sentAt <= timeoutMs) onTime?.(time);
      return data;
    }
    if (status < 400) throw new SyncError('unavailable', 'notTheServer');
    if (status === 401) throw new SyncError('unauthorized', token === null ? 'wrongPassword' : 'signedOut');

    const reason = !ROUTE_CLOSED.includes(status) && errorReply.safeParse(data).data?.message;
    throw new SyncError(
      failureOfStatus(status),
      reason
        ? { code: 'serverSays', reason }
        : { code: 'serverStatus', address: server + request.url, status },
    );
  }

  async function askFor<Reply>(shape: ZodType<Reply>, token: string | null, request: AxiosRequestConfig) {
    const reply = shape.safeParse(await ask(token, request));
    if (!reply.success) throw new SyncError('unavailable', 'notTheServer');
    return reply.data;
  }

  const post = (url: string, data: object) => ({ method: 'POST', url, data });

  return {
    login: async (credentials) => (await askFor(loginReply, null, post('/auth/login', credentials))).token,
    logout: async (token) => void (await ask(token, post('/auth/logout', {}))),
    pushProfile: async (token, profile) =>
      (await askFor(pushReply, token, post('/profiles', profile))).remoteId,
    pushReading: async (token, reading) =>
      (await askFor(pushReply, token, post('/readings', reading))).remoteId,
    async pushEntries(token, entries) {
      const push = (page: object[]) => askFor(entriesReply, token, post('/entries', { entries: page }));
      try {
        return await push(entries);
      } catch (error) {
        // A refused page is tried again in halves, which is of no use if even an empty one is refused.
        if (failedAs('refused', error)) await push([]).catch(asUnavailable);
        throw error;
      }
    },
    fetchNews: (token, query) => askFor(newsReply, token, post('/entries/new', query)),
    listProfiles: (token, params) => askFor(profilesPage, token, { url: '/profiles', params }),
  };
}
