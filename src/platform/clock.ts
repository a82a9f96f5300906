import { offsetAt, systemZone, type Clock } from '../domain/basics/time';

/** Formatting is slow on a phone, so its answer is kept for the rest of the second. */
let known = { second: NaN, offsetMin: 0 };

export const systemClock: Clock = {
  now() {
    const instant = Date.now();
    const second = Math.floor(instant / 1000);
    if (second !== known.second) known = { second, offsetMin: offsetAt(instant) };
    return { instant, offsetMin: known.offsetMin };
  },
  offsetAt,
  zone: systemZone,
  monotonic: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
