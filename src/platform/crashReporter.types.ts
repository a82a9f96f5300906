export interface CrashReporter {
  /** False in a build without Firebase, where the rest does nothing. */
  readonly available: boolean;
  record(error: Error): void;
  /** Uploads follow this from the next launch. */
  setCollecting(on: boolean): Promise<void>;
  discardUnsent(): Promise<void>;
  /** Uncaught errors are reported by themselves, as whatever `rewrite` makes of them. */
  rewriteUncaught(rewrite: (error: unknown) => Error): void;
}

export const absentCrashReporter: CrashReporter = {
  available: false,
  record() {},
  async setCollecting() {},
  async discardUnsent() {},
  rewriteUncaught() {},
};
