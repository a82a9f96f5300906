import type { Database, Sql, Transaction } from '../../db/database';
import { failedAs, SyncError, type SyncApi } from '../../domain/backup/syncApi';

export const LARGEST_PAGE = 500;

/** One sign-in. Once it has ended it sends nothing, writes nothing, and drops any answer that is still on its way. */
export function createSession(db: Database, api: SyncApi, token: string, onExpired: () => void) {
  let ended = false;
  let pageSize = LARGEST_PAGE;

  function ensureOpen() {
    if (ended) throw new SyncError('unauthorized', 'signedOut');
  }

  return {
    isOpen: () => !ended,
    end() {
      ended = true;
    },
    /** Without a connection the server never hears of it; the phone forgets the token all the same. */
    revoke: () => void api.logout(token).catch(() => {}),

    /** Shrinks after a failure and grows again, so that a slow link gets pages that fit in the timeout. */
    pageSize: () => pageSize,

    async call<Reply>(request: (api: SyncApi, token: string) => Promise<Reply>): Promise<Reply> {
      ensureOpen();
      const reply = await request(api, token).catch((error: unknown) => {
        if (failedAs('unavailable', error)) pageSize = Math.max(LARGEST_PAGE / 25, pageSize >> 2);
        throw error;
      });
      ensureOpen();
      pageSize = Math.min(LARGEST_PAGE, pageSize * 2);
      return reply;
    },

    /** A transaction that is refused once the session has ended, since the phone may have another account by then. */
    write: <Outcome>(job: (tx: Transaction) => Promise<Outcome>) =>
      db.transaction((tx) => {
        ensureOpen();
        return job(tx);
      }),

    /** The same for a single statement, which needs no transaction. */
    writeOne: <Outcome>(job: (sql: Sql) => Promise<Outcome>) =>
      db.run((sql) => {
        ensureOpen();
        return job(sql);
      }),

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
