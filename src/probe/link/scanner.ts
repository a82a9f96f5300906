import { MINUTE_MS, type Clock } from '../../domain/basics/time';
import type { Radio } from './radio';
import { createScope, type Scope } from '../scope';
import { isRadioFault, type Advert, type ScanFinder, type TransportFault } from '../transports/transport';

// Android refuses a sixth start within 30 s, and ends a scan that has run for long.
const MOST_STARTS = 5;
const THROTTLE_MS = 31_000;
const RENEW_MS = 5 * MINUTE_MS;

interface Listener {
  onAdvert(advert: Advert): void;
  /** False while the system makes the scan wait. */
  onScanning(scanning: boolean): void;
}

const SWEEP: Listener = { onAdvert() {}, onScanning() {} };

/** Shares the phone's one scan between a search and a probe that is read from its adverts. */
export function createScanner(finder: ScanFinder, radio: Radio, clock: Clock) {
  const listeners = new Set<Listener>();
  let starts: number[] = [];
  let current: { scope: Scope; scanning: boolean } | null = null;

  function stop() {
    current?.scope.close();
    current = null;
  }

  function enter(scanning: boolean, forMs: number): Scope {
    stop();
    const scope = createScope(clock);
    current = { scope, scanning };
    scope.after(forMs, start);
    listeners.forEach((listener) => listener.onScanning(scanning));
    return scope;
  }

  function fail(fault: TransportFault) {
    if (!isRadioFault(fault)) return void enter(false, THROTTLE_MS);
    stop();
    // A sweep is only an aid, so its want of Location is no reason to trouble the user.
    if ([...listeners].some((listener) => listener !== SWEEP)) radio.set(fault);
  }

  function start() {
    const now = clock.monotonic();
    starts = starts.filter((at) => now - at < THROTTLE_MS);
    if (starts.length >= MOST_STARTS) return void enter(false, Math.min(...starts) + THROTTLE_MS - now);
    starts.push(now);
    const scope = enter(true, RENEW_MS);
    const hear = (advert: Advert) => listeners.forEach((listener) => listener.onAdvert(advert));
    finder.scan(scope, scope.guard(hear), scope.guard(fail));
  }

  function listen(scope: Scope, listener: Listener) {
    listeners.add(listener);
    if (current) listener.onScanning(current.scanning);
    else start();
    scope.onClose(() => {
      listeners.delete(listener);
      if (listeners.size === 0) stop();
    });
  }

  return {
    listen,
    /** Lets the system hear what is nearby, for as long as the scope lasts. */
    sweep: (scope: Scope) => listen(scope, SWEEP),
  };
}

export type Scanner = ReturnType<typeof createScanner>;
