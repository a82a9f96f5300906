import { describeBreach, formatAgainst, resultWord } from '../../domain/limits';
import type { FoodItem } from '../../domain/profile';
import type { Reading } from '../../domain/reading';
import { formatTemperature, type MilliC, type Unit } from '../../domain/temperature';
import type { Buzzer } from '../../platform/buzzer';
import type { ReadoutState } from './readout';

/** A probe that settles this far from where it last did has gone from the air into the food. */
const SETTLED_ELSEWHERE: MilliC = 2000;

const nothingTold = () => ({ breach: false, stable: false, settledAt: Infinity });

/** What the cook feels and hears of the live value: changes of state, never each sample. */
export function createAlerts(buzzer: Buzzer, announce: (message: string) => void) {
  let told = nothingTold();

  return {
    /** A new item, or a new reading of the same one, may alert again. */
    reset() {
      told = nothingTold();
    },

    tell({ sample, stable }: ReadoutState, item: FoodItem | null, unit: Unit) {
      const breach = sample && item && describeBreach(sample.value, item, unit);
      if (breach && stable && Math.abs(sample.value - told.settledAt) >= SETTLED_ELSEWHERE) {
        told.breach = true;
        told.settledAt = sample.value;
        buzzer.strong();
      } else if (breach && !told.breach) {
        told.breach = true;
        buzzer.light();
        announce(breach.alert);
      }
      if (sample && stable && !told.stable) {
        announce(`Stable at ${formatTemperature(sample.value, unit)}${breach ? `. ${breach.alert}` : ''}`);
      }
      told.stable = stable;
    },

    tellStored(reading: Reading, unit: Unit) {
      if (reading.result === 'P') buzzer.done();
      else buzzer.attention();
      announce(
        `Stored: ${reading.label}, ${formatAgainst(reading.value, reading, unit)}, ${resultWord(reading.result)}`,
      );
    },
  };
}
