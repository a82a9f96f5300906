import { formatAgainst } from '../../domain/basics/limits';
import { fullLabel } from '../../domain/basics/text';
import { formatTemperature, type MilliC } from '../../domain/basics/temperature';
import { describeBreach, resultWord } from '../../language/common';
import type { Display } from '../../language/display';
import type { Buzzer } from '../../platform/buzzer';
import type { Draft } from './flow';
import type { ReadoutState } from './readout';
import type { Subject } from './subject';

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

    tell(
      { sample, stable, failing, unmovedSince }: ReadoutState,
      subject: Subject | null,
      { unit, t }: Display,
    ) {
      const breach = failing && sample && subject && describeBreach(sample.value, subject.limits, unit, t);
      // The last food's value says nothing of this one, and a buzz for it would teach cooks to ignore them.
      if (breach && !unmovedSince) {
        if (stable && Math.abs(sample.value - told.settledAt) >= SETTLED_ELSEWHERE) {
          told.settledAt = sample.value;
          buzzer.strong();
        } else if (!told.breach) {
          buzzer.light();
          announce(breach.alert);
        }
        told.breach = true;
      }
      if (sample && stable && !told.stable) {
        announce(`Stable at ${formatTemperature(sample.value, unit)}${breach ? `. ${breach.alert}` : ''}`);
      }
      told.stable = stable;
    },

    tellStored(draft: Draft, { unit, t }: Display) {
      if (draft.result === 'F' || draft.clockJumped) buzzer.attention();
      else buzzer.done();
      const parts = [
        fullLabel(draft),
        formatAgainst(draft.value, draft, unit),
        draft.result && resultWord(draft.result, t),
        draft.detail,
      ];
      announce(`Stored: ${parts.filter(Boolean).join(', ')}`);
    },
  };
}
