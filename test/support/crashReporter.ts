import type { CrashReporter } from '../../src/platform/crashReporter.types';

/** Collects errors in a list. Like Crashlytics, it stores a crash even while it is not collecting. */
export function createFakeCrashReporter() {
  let rewrite = (error: unknown) => error as Error;
  const reporter = {
    available: true,
    collecting: false,
    errors: [] as Error[],
    record: (error: Error) => void reporter.errors.push(error),
    setCollecting: async (on: boolean) => void (reporter.collecting = on),
    discardUnsent: async () => void (reporter.errors = []),
    rewriteUncaught: (given: typeof rewrite) => void (rewrite = given),
    crash: (error: unknown) => reporter.record(rewrite(error)),
  };
  return reporter satisfies CrashReporter;
}
