import { createStore } from 'zustand/vanilla';

import { activeOnly, type FoodItem, type Profile, type User } from '../../domain/profile';
import type { Reading } from '../../domain/reading';
import { advance, NEW_ROUND, pickItem, startRecheck, type Round } from '../../domain/round';
import { MINUTE_MS, type Clock } from '../../domain/time';

const IDLE_MS = 30 * MINUTE_MS;

interface SelectionState {
  profile: Profile | null;
  users: User[];
  items: FoodItem[];
  user: User | null;
  item: FoodItem | null;
  round: Round;
}

const byId = <Entry extends { id: string }>(entries: Entry[], id: string | null | undefined) =>
  entries.find((entry) => entry.id === id) ?? null;

/** Who is measuring what. A name left on an idle phone would sign someone else's reading, so it lapses. */
export function createSelection(clock: Clock) {
  const store = createStore<SelectionState>(() => ({
    profile: null,
    users: [],
    items: [],
    user: null,
    item: null,
    round: NEW_ROUND,
  }));
  let lastUse = { wall: 0, monotonic: 0 };
  let cancelLapse = () => {};
  let afterBreak = false;

  function lapse() {
    afterBreak = true;
    store.setState({ user: null });
  }

  function lapseIfIdle() {
    // Timers stop in the background, and the monotonic clock stops while the phone sleeps.
    const idle = Math.max(clock.now().instant - lastUse.wall, clock.monotonic() - lastUse.monotonic);
    if (idle >= IDLE_MS) lapse();
  }

  function noteUse() {
    lapseIfIdle();
    lastUse = { wall: clock.now().instant, monotonic: clock.monotonic() };
    cancelLapse();
    cancelLapse = clock.after(IDLE_MS, lapse);
  }

  function move(step: (round: Round, items: FoodItem[]) => Round) {
    noteUse();
    const { items, round } = store.getState();
    const moved = step(round, items);
    afterBreak = false;
    store.setState({ round: moved, item: byId(items, moved.itemId) });
  }

  return {
    store,
    lapseIfIdle,

    /** Takes up a profile, or the edited lists of the one in hand. */
    setProfile(profile: Profile) {
      const before = store.getState();
      const same = before.profile?.id === profile.id;
      const [users, items] = [activeOnly(profile.users), activeOnly(profile.items)];
      const round = same ? before.round : NEW_ROUND;
      const user = same ? byId(users, before.user?.id) : null;
      store.setState({ profile, users, items, round, user, item: byId(items, round.itemId) });
    },

    chooseUser(id: string) {
      noteUse();
      store.setState(({ users }) => ({ user: byId(users, id) }));
    },

    chooseItem: (id: string) => move((round) => pickItem(round, id, afterBreak)),
    recheck: (id: string) => move((round) => startRecheck(round, id)),
    advancePast: (reading: Reading) => move((round, items) => advance(round, items, reading)),

    /** The item that follows once this reading is confirmed. */
    itemAfter(reading: Reading) {
      const { items, round } = store.getState();
      return byId(items, advance(round, items, reading).itemId);
    },
  };
}
