import { formatAgainst } from '../../domain/basics/limits';
import { formatTemperature, type MilliC } from '../../domain/basics/temperature';
import { describeBreach, resultWord } from '../../language/common';
import type { Display } from '../../language/display';
import { describeOutcome, nameOf } from '../../language/measuring';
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
        const value = t('measuring.spoken.stable', { value: formatTemperature(sample.value, unit) });
        announce(breach ? `${value}. ${breach.alert}` : value);
      }
      told.stable = stable;
    },

    tellStored(draft: Draft, display: Display) {
      const { unit, t } = display;
      if (draft.result === 'F' || draft.clockJumped) buzzer.attention();
      else buzzer.done();
      const parts = [
        nameOf(draft, t),
        formatAgainst(draft.value, draft, unit),
        draft.result && resultWord(draft.result, t),
        describeOutcome(draft, display).detail,
      ];
      announce(t('measuring.spoken.stored', { reading: parts.filter(Boolean).join(', ') }));
    },
  };
}
