import { createStore } from 'zustand/vanilla';

import type { Clock } from '../../domain/basics/time';
import { bluetherm } from '../drivers/bluetherm';
import { createLink } from '../link/link';
import { createMemory } from '../link/memory';
import type { ForegroundEvents } from '../link/presence';
import { createInstrument } from './instrument';
import { createSimulatedTransport } from './simulatedTransport';

const DEVICE = { id: 'practice', name: 'Practice probe' };
const CELSIUS = { iced: 0.2, cold: 3.1, warm: 22.2, hot: 78.3, boiling: 99.7 };
type Food = keyof typeof CELSIUS;
/** That of a thin thermocouple: the tip covers 63% of what is left in this time. */
const TIME_CONSTANT_MS = 600;
const WOBBLE_C = 0.02;

/** A probe to learn with, and a link that can reach no other. */
export function createPractice(clock: Clock, foreground: ForegroundEvents) {
  const store = createStore<{ food: Food; on: boolean }>(() => ({ food: 'cold', on: true }));
  let inserted = { at: clock.monotonic(), celsius: CELSIUS.cold };

  function tip() {
    const food = CELSIUS[store.getState().food];
    return food + (inserted.celsius - food) * Math.exp((inserted.at - clock.monotonic()) / TIME_CONSTANT_MS);
  }

  const instrument = createInstrument(clock, {
    ...DEVICE,
    sense: () => tip() + WOBBLE_C * Math.sin(clock.monotonic() / 700),
  });
  const link = createLink({
    clock,
    foreground,
    transport: createSimulatedTransport([instrument.peripheral]),
    memory: createMemory(
      { probe: { ...DEVICE, driver: bluetherm.id, lastSeen: clock.now().instant } },
      async () => undefined,
    ),
  });

  const probe = {
    store,
    putInto(food: Food) {
      inserted = { at: clock.monotonic(), celsius: tip() };
      store.setState({ food });
    },
    setOn(on: boolean) {
      store.setState({ on });
      instrument.setOn(on);
    },
    pressButton: instrument.pressButton,
  };
  return { link, probe };
}
