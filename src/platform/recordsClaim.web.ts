import { UserError } from '../domain/basics/errors';

// A reload starts before the old page has let go.
const PATIENCE_MS = 1500;

let claimed = false;

/** Says whether it was granted. It is then held until the page closes. */
const takeLock = (options: LockOptions) =>
  new Promise<boolean>((answer) => {
    navigator.locks
      .request('haccp-log', options, (lock) => (lock ? new Promise(() => answer(true)) : answer(false)))
      .catch(() => answer(false));
  });

/** Only one tab can hold the database, and the browser is asked not to clear it when space runs low. */
export async function claimRecords() {
  if (claimed) return;
  if (!isSecureContext) throw new UserError('insecureAddress');
  // First with no time limit, which on a slow start could run out though the lock is free.
  if (
    !(await takeLock({ ifAvailable: true })) &&
    !(await takeLock({ signal: AbortSignal.timeout(PATIENCE_MS) }))
  )
    throw new UserError('openInAnotherTab');
  claimed = true;
  void navigator.storage.persist();
}

export const recordsAreKept = () => navigator.storage.persisted();
