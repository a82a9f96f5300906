import { createStore } from 'zustand/vanilla';

import { UserError } from '../../domain/basics/errors';
import { MOST_CLOCK_DIFFERENCE_MS, type Clock } from '../../domain/basics/time';
import type { Profile } from '../../domain/profile/profile';
import type { Storage } from '../../platform/storage';

const KEY = 'clockDifference';

const checkTimesIn = ({ groups }: Profile) =>
  groups
    .flatMap(({ id, times, days }) => (times.length > 0 ? JSON.stringify([id, times, days]) : []))
    .sort()
    .join();

/** Compares this phone's clock with the time on the backup server's last reply. */
export function createServerClock(clock: Clock) {
  /** How far the phone is ahead, or behind if negative. It is 0 while the clocks agree, and when signed out. */
  const store = createStore(() => 0);
  return {
    store,
    compare(serverTime: number) {
      const ahead = clock.now().instant - serverTime;
      store.setState(Math.abs(ahead) > MOST_CLOCK_DIFFERENCE_MS ? ahead : 0);
    },
    /** A restart with no connection must not forget that the clock is wrong. */
    async keepIn(storage: Storage, onError: (error: unknown) => void) {
      const kept = await storage.read(KEY);
      if (typeof kept === 'number') store.setState(kept);
      store.subscribe((ahead) => void storage.write(KEY, ahead).catch(onError));
    },
    forget: () => store.setState(0),
    differs: () => store.getState() !== 0,
    /** New times apply from when they were saved, so a wrong clock would change checks that are over. */
    refuseNewTimesIfWrong(before: Profile, after: Profile) {
      if (store.getState() !== 0 && checkTimesIn(before) !== checkTimesIn(after))
        throw new UserError('wrongClockForTimes');
    },
    /** What the server's clock reads when this phone's reads `instant`. */
    timeAt: (instant: number) => instant - store.getState(),
  };
}

export type ServerClock = ReturnType<typeof createServerClock>;
