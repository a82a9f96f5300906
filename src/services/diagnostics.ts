import type { CrashReporter } from '../platform/crashReporter.types';
import type { SettingsService } from './settings';

const FRAME = /^ +at .*(?::\d+:\d+\)?|\(native\))$/;

/** A stack starts with the message, whose own lines may look like frames. Null when the two can't be told apart. */
function framesOf(error: unknown): string[] | null {
  if (!(error instanceof Error) || typeof error.stack !== 'string') return null;
  const [heading = ''] = error.stack.split(/: |\n/, 1);
  const start = error.message ? `${heading}: ${error.message}\n` : `${heading}\n`;
  if (!error.stack.startsWith(start)) return null;
  return error.stack
    .slice(start.length)
    .split('\n')
    .filter((line) => FRAME.test(line));
}

/** Messages quote names, values and addresses, so a report is a new error: the code, and where it happened. */
function anonymous(code: string, error: unknown): Error {
  const report = new Error(code);
  const frames = framesOf(error);
  if (frames) report.stack = [`Error: ${code}`, ...frames].join('\n');
  return report;
}

export function createDiagnostics(reporter: CrashReporter, settings: SettingsService) {
  let applied = Promise.resolve();

  /** In turn, so that quick changes of mind end on the last one. A reporter that fails is left alone. */
  function apply(...steps: (() => Promise<void>)[]) {
    applied = steps.reduce((before, step) => before.then(step), applied).catch(() => {});
  }
  const collect = () => reporter.setCollecting(true);
  const stop = () => reporter.setCollecting(false);
  const discard = () => reporter.discardUnsent();

  reporter.rewriteUncaught((error) => anonymous('uncaught_error', error));

  // The reporter keeps a preference of its own, which a restored phone can bring back without the settings.
  // It also stores crashes while it is off, and would send them once it is on.
  if (settings.store.getState().diagnostics) apply(collect);
  else apply(stop, discard);
  settings.store.subscribe(({ diagnostics }, before) => {
    if (diagnostics === before.diagnostics) return;
    if (diagnostics) apply(discard, collect);
    else apply(stop, discard);
  });

  return {
    available: reporter.available,
    report(code: string, error: unknown) {
      if (!settings.store.getState().diagnostics) return;
      const report = anonymous(code, error);
      apply(async () => reporter.record(report));
    },
  };
}
