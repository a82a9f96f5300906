import { DAY_MS, MINUTE_MS, type Clock } from '../domain/basics/time';

/** Hermes keeps the time zone that it started in for `Date`'s own fields. Its formatting asks the system each time. */
function offsetAt(instant: number): number {
  const date = new Date(instant);
  const text = date.toLocaleString('en-US');
  const [, day, , hour = 0, minute = 0] = (text.match(/\d+/g) ?? []).map(Number);
  // The phone's 24-hour setting can override the locale's.
  const hours = /[AP]M/i.test(text) ? (hour % 12) + (/PM/i.test(text) ? 12 : 0) : hour % 24;
  const ahead = (hours - date.getUTCHours()) * 60 + minute - date.getUTCMinutes();
  return day === date.getUTCDate() ? ahead : ahead - (Math.sign(ahead) * DAY_MS) / MINUTE_MS;
}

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
  monotonic: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
