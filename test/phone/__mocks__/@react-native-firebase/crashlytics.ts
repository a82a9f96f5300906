/** Reports are stored as they are written, whether or not collection is on. */
export const crashlytics = { collecting: false, unsent: [] as Error[] };

export function getCrashlytics() {
  const next = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => {
    crashlytics.unsent.push(error);
    next(error, fatal);
  });
  return crashlytics;
}

export const recordError = (instance: typeof crashlytics, error: Error) => void instance.unsent.push(error);

export const deleteUnsentReports = async (instance: typeof crashlytics) => void (instance.unsent = []);

export async function setCrashlyticsCollectionEnabled(instance: typeof crashlytics, on: boolean) {
  instance.collecting = on;
  return null;
}
