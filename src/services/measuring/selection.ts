import { createStore } from 'zustand/vanilla';

import { activeOnly, type FoodItem, type Kitchen, type Operator } from '../../domain/profile';
import type { Reading } from '../../domain/reading';
import { advance, NEW_ROUND, pickItem, startRecheck, type Round } from '../../domain/round';
import { MINUTE_MS, type Clock } from '../../domain/time';

const IDLE_MS = 30 * MINUTE_MS;

interface SelectionState {
  kitchen: Kitchen | null;
  operators: Operator[];
  items: FoodItem[];
  operator: Operator | null;
  item: FoodItem | null;
  round: Round;
}

const byId = <Entry extends { id: string }>(entries: Entry[], id: string | null | undefined) =>
  entries.find((entry) => entry.id === id) ?? null;

/** Who is measuring what. A name left on an idle phone would sign someone else's reading, so it lapses. */
export function createSelection(clock: Clock) {
  const store = createStore<SelectionState>(() => ({
    kitchen: null,
    operators: [],
    items: [],
    operator: null,
    item: null,
    round: NEW_ROUND,
  }));
  let lastUse = { wall: 0, monotonic: 0 };
  let cancelLapse = () => {};
  let afterBreak = false;

  function lapse() {
    afterBreak = true;
    store.setState({ operator: null });
  }

  function lapseIfIdle() {
    // Timers stop in the background, and the monotonic clock stops while the phone sleeps.
    const idle = Math.max(clock.now().takenAt - lastUse.wall, clock.monotonic() - lastUse.monotonic);
    if (idle >= IDLE_MS) lapse();
  }

  function noteUse() {
    lapseIfIdle();
    lastUse = { wall: clock.now().takenAt, monotonic: clock.monotonic() };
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
    setKitchen(kitchen: Kitchen) {
      const before = store.getState();
      const same = before.kitchen?.id === kitchen.id;
      const [operators, items] = [activeOnly(kitchen.operators), activeOnly(kitchen.items)];
      const round = same ? before.round : NEW_ROUND;
      const operator = same ? byId(operators, before.operator?.id) : null;
      store.setState({ kitchen, operators, items, round, operator, item: byId(items, round.itemId) });
    },

    chooseOperator(id: string) {
      noteUse();
      store.setState(({ operators }) => ({ operator: byId(operators, id) }));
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
