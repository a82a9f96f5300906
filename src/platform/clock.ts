import { stampOf, type Clock } from '../domain/time';

export const systemClock: Clock = {
  now: () => stampOf(new Date()),
  monotonic: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
