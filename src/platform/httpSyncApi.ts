import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import { errorReply, loginReply, profilesPage, pushReply, readingsPage } from '../domain/backup/wire';
import { entriesReply, JOURNAL_HEADER, newsReply } from '../domain/backup/wireEntries';
import { failureOfStatus, SyncError, type SyncApi } from '../domain/backup/syncApi';

/** What servers and gateways answer for a route that they do not have. */
const NO_SUCH_ROUTE = [403, 404, 405, 501];

const outdated = () => new SyncError('outdated', 'The server needs updating.');

const NOT_THE_SERVER =
  'The answer did not come from a backup server. Check the address, and whether the Wi-Fi needs a login.';

export function createHttpSyncApi(server: string, timeoutMs = 10_000): SyncApi {
  const http = create({
    baseURL: server,
    // XMLHttpRequest always follows redirects, and on iOS its timeout is only for silence. Fetch has neither fault.
    adapter: 'fetch',
    fetchOptions: { redirect: 'manual' },
    timeout: timeoutMs,
    withCredentials: false,
    validateStatus: null,
  });

  /** A browser hides another origin's 404 unless it has CORS headers, which those of a 1.0.0 server lack. */
  const lacksJournal = () =>
    http.get('/health').then(
      ({ status, headers }) => (status === 200 || status === 404) && !headers[JOURNAL_HEADER],
      () => false,
    );

  async function ask(token: string | null, request: AxiosRequestConfig): Promise<unknown> {
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    const forJournal = request.url?.startsWith('/entries');
    const { status, data } = await http
      .request<unknown>({ ...request, headers })
      .catch(async (error: unknown) => {
        if (forJournal && isAxiosError(error) && error.code === 'ERR_NETWORK' && (await lacksJournal()))
          throw outdated();
        throw new SyncError('unavailable', 'The server could not be reached. Check the connection.');
      });
    if (forJournal && NO_SUCH_ROUTE.includes(status)) throw outdated();
    if (status >= 200 && status < 300) return data;
    const fallback =
      status < 400 || status === 404 ? NOT_THE_SERVER : `The server answered with error ${status}.`;
    throw new SyncError(failureOfStatus(status), errorReply.safeParse(data).data?.message ?? fallback);
  }

  async function askFor<Reply>(shape: ZodType<Reply>, token: string | null, request: AxiosRequestConfig) {
    const reply = shape.safeParse(await ask(token, request));
    if (!reply.success) throw new SyncError('unavailable', NOT_THE_SERVER);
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
    pushEntries: (token, entries) => askFor(entriesReply, token, post('/entries', { entries })),
    fetchNews: (token, query) => askFor(newsReply, token, post('/entries/new', query)),
    listProfiles: (token, params) => askFor(profilesPage, token, { url: '/profiles', params }),
    listReadings: (token, params) => askFor(readingsPage, token, { url: '/readings', params }),
  };
}
