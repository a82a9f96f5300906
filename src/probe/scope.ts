import type { Clock } from '../domain/basics/time';

/**
 * The lifetime of one piece of work, such as one try at connecting. Closing it stops its timers and deafens its
 * listeners, so that nothing late from an earlier try can touch a later one.
 */
export interface Scope {
  readonly open: boolean;
  close(): void;
  /** Runs at once if the scope has closed already. Returns the way to withdraw. */
  onClose(cleanUp: () => void): () => void;
  /** A scope that closes with this one, or sooner. */
  child(): Scope;
  after(ms: number, callback: () => void): () => void;
  every(ms: number, callback: () => void): void;
  /** The same listener, deaf once the scope has closed. */
  guard<Args extends unknown[]>(listener: (...args: Args) => void): (...args: Args) => void;
}

export function createScope(clock: Clock): Scope {
  const cleanUps = new Set<() => void>();
  let open = true;

  const scope: Scope = {
    get open() {
      return open;
    },
    close() {
      open = false;
      for (const cleanUp of [...cleanUps].reverse()) if (cleanUps.delete(cleanUp)) cleanUp();
    },
    onClose(cleanUp) {
      if (open) cleanUps.add(cleanUp);
      else cleanUp();
      return () => void cleanUps.delete(cleanUp);
    },
    child() {
      const child = createScope(clock);
      child.onClose(scope.onClose(child.close));
      return child;
    },
    after(ms, callback) {
      const cancel = clock.after(ms, () => {
        withdraw();
        callback();
      });
      const withdraw = scope.onClose(cancel);
      return () => {
        withdraw();
        cancel();
      };
    },
    every(ms, callback) {
      scope.after(ms, () => {
        scope.every(ms, callback);
        callback();
      });
    },
    guard:
      (listener) =>
      (...args) => {
        if (open) listener(...args);
      },
  };
  return scope;
}
