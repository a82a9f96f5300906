export interface ScreenReader {
  /** Hears whether one is on, at once and on each change. */
  watch(listener: (on: boolean) => void): void;
  announce(message: string): void;
}
