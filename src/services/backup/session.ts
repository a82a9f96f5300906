import { failedAs, SyncError, type SyncApi } from '../../domain/syncApi';

/** One sign-in. Once it has ended it sends nothing, and drops any answer that is still on its way. */
export function createSession(api: SyncApi, token: string, onExpired: () => void) {
  let ended = false;

  function ensureOpen() {
    if (ended) throw new SyncError('unauthorized', 'Sign in to the backup again.');
  }

  return {
    isOpen: () => !ended,
    ensureOpen,
    end() {
      ended = true;
    },
    /** Without a connection the server never hears of it; the phone forgets the token all the same. */
    revoke: () => void api.logout(token).catch(() => {}),
    async call<Reply>(request: (api: SyncApi, token: string) => Promise<Reply>): Promise<Reply> {
      ensureOpen();
      const reply = await request(api, token);
      ensureOpen();
      return reply;
    },
    /** Runs a job of many calls. A 401 ends the session only after the job has written down what it got done. */
    async run<Outcome>(job: () => Promise<Outcome>): Promise<Outcome> {
      try {
        return await job();
      } catch (error) {
        if (!ended && failedAs('unauthorized', error)) onExpired();
        throw error;
      }
    },
  };
}

export type Session = ReturnType<typeof createSession>;
