// A reload starts before the old page has let go.
const PATIENCE_MS = 1500;

let claimed = false;

/** Only one tab can hold the database, and the browser is asked not to clear it when space runs low. */
export async function claimRecords() {
  if (claimed) return;
  if (!isSecureContext)
    throw new Error('A browser keeps records only for an https address, or on localhost.');
  await new Promise<void>((granted, refused) => {
    const holdUntilClosed = () => new Promise(() => granted());
    navigator.locks
      .request('haccp-log', { signal: AbortSignal.timeout(PATIENCE_MS) }, holdUntilClosed)
      .catch(() =>
        refused(new Error('HACCP Log is already open in another tab. Close that one, then try again.')),
      );
  });
  claimed = true;
  void navigator.storage.persist();
}

export const recordsAreKept = () => navigator.storage.persisted();
