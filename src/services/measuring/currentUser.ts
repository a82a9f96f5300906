import { createStore } from 'zustand/vanilla';

import { activeOnly, isKnownAs, presentId, type Profile, type User } from '../../domain/profile/profile';
import { MINUTE_MS, type Clock } from '../../domain/basics/time';
import type { Foreground } from '../../platform/foreground';

const IDLE_MS = 30 * MINUTE_MS;

interface CurrentUserState {
  profileId: string | null;
  user: User | null;
}

export const userIn = (state: CurrentUserState, profileId: string) =>
  state.profileId === profileId ? state.user : null;

/** Who has the phone. A name left on an idle phone would sign someone else's work, so it lapses. */
export function createCurrentUser(clock: Clock, foreground: Foreground) {
  const store = createStore<CurrentUserState>(() => ({ profileId: null, user: null }));
  let lastUse = { wall: 0, monotonic: 0 };
  let cancelLapse = () => {};

  const lapse = () => store.setState({ user: null });

  // Timers stop in the background, and the monotonic clock stops while the phone sleeps.
  const idleMs = () => Math.max(clock.now().instant - lastUse.wall, clock.monotonic() - lastUse.monotonic);

  function lapseIfIdle() {
    if (idleMs() >= IDLE_MS) lapse();
  }

  function noteUse() {
    lapseIfIdle();
    lastUse = { wall: clock.now().instant, monotonic: clock.monotonic() };
    cancelLapse();
    cancelLapse = clock.after(IDLE_MS, lapse);
  }

  foreground.subscribe(lapseIfIdle);

  return {
    store,
    idleMs,
    /** Starts the idle time afresh. */
    noteUse,

    /** The user who may sign for this profile at this moment. */
    current(profileId: string): User | null {
      lapseIfIdle();
      return userIn(store.getState(), profileId);
    },

    choose(profileId: string, user: User) {
      noteUse();
      store.setState({ profileId, user });
    },

    /** Follows a rename, and lets go of a user who was removed or belongs to another profile. */
    keepTo(profile: Profile) {
      const { profileId, user: before } = store.getState();
      const id = before && isKnownAs(profile, profileId) && presentId(profile, before.id);
      store.setState({
        profileId: profile.id,
        user: activeOnly(profile.users).find((user) => user.id === id) ?? null,
      });
    },
  };
}

export type CurrentUser = ReturnType<typeof createCurrentUser>;
