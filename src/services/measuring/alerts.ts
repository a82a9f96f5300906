import { describeBreach, formatAgainst, resultWord } from '../../domain/limits';
import type { FoodItem } from '../../domain/profile';
import type { Reading } from '../../domain/reading';
import { formatTemperature, type Unit } from '../../domain/temperature';
import type { Buzzer } from '../../platform/buzzer';
import type { ReadoutState } from './readout';

/** What the cook feels and hears of the live value: changes of state, never each sample. */
export function createAlerts(buzzer: Buzzer, announce: (message: string) => void) {
  let told = { breach: false, settledBreach: false, stable: false };

  return {
    /** A new item, or a new reading of the same one, may alert again. */
    reset() {
      told = { breach: false, settledBreach: false, stable: false };
    },

    tell({ sample, stable }: ReadoutState, item: FoodItem | null, unit: Unit) {
      const breach = sample && item && describeBreach(sample.value, item, unit);
      if (breach && stable && !told.settledBreach) {
        told.breach = told.settledBreach = true;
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
