import { create, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import {
  errorReply,
  loginReply,
  profilesPage,
  pushReply,
  readingsPage,
  wireReading,
} from '../domain/backupWire';
import { failedAs, failureOfStatus, SyncError, type SyncApi } from '../domain/syncApi';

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

  async function ask(token: string | null, request: AxiosRequestConfig): Promise<unknown> {
    const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
    const { status, data } = await http.request<unknown>({ ...request, headers }).catch(() => {
      throw new SyncError('unavailable', 'The server could not be reached. Check the connection.');
    });
    if (status >= 200 && status < 300) return data;
    const fallback =
      status < 400 || status === 404 ? NOT_THE_SERVER : `The server answered with error ${status}.`;
    const refusal = errorReply.safeParse(data).data;
    throw new SyncError(failureOfStatus(status), refusal?.message ?? fallback, refusal?.field);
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
    findReading: (token, id) =>
      askFor(wireReading, token, { url: `/readings/${id}` }).catch((error: unknown) => {
        // A proxy's 404 names no field, and says nothing about the reading.
        if (failedAs('refused', error) && error.field === 'id') return null;
        throw error;
      }),
    listProfiles: (token, params) => askFor(profilesPage, token, { url: '/profiles', params }),
    listReadings: (token, params) => askFor(readingsPage, token, { url: '/readings', params }),
  };
}
