import { MINUTE_MS } from '../domain/basics/time';

const LOOK_FOR_VERSION_MS = 60 * MINUTE_MS;

// The development server builds no worker, and some private windows allow none.
const workers = __DEV__ ? undefined : (navigator.serviceWorker as ServiceWorkerContainer | undefined);

/**
 * Reloads into a version that was fetched earlier, if there is one. Call it only at the start, and only in the
 * tab that holds the records: then nobody is in the middle of a reading.
 */
export async function takeUpNewVersion() {
  const waiting = (await workers?.getRegistration())?.waiting;
  if (!workers?.controller || !waiting) return;
  await new Promise(() => {
    workers.addEventListener('controllerchange', () => location.reload());
    waiting.postMessage('take over');
  });
}

/** Has the browser keep the app's files, and fetch any new version for the next start. Returns the way to stop. */
export function keepOfflineCopy() {
  // Both fail with no connection, and the copy that is kept then goes on serving.
  void workers?.register('/sw.js').catch(() => {});
  const looking = setInterval(
    () => void workers?.ready.then((registration) => registration.update()).catch(() => {}),
    LOOK_FOR_VERSION_MS,
  );
  return () => clearInterval(looking);
}
