import type { Limits } from '../../domain/basics/limits';
import type { Measurement, Outcome } from '../../domain/measuring/measurement';
import type { Named } from '../../domain/measuring/task';
import { answerProblem, noteProblem } from '../../domain/readings/note';

/** All that is needed to finish storing, also after a restart. Only what the cook types can change. */
export interface Draft extends Measurement, Outcome, Limits, Named {
  /** As typed. It is tidied when the draft is stored. */
  answer?: string;
  /** The text in the note field. */
  typed: string;
  note?: string;
  /** Its time does not follow from the last reading's. It is known once the draft is stored. */
  clockJumped?: boolean;
}

export const draftOf = (
  measurement: Measurement,
  { label, water, low, high }: Limits & Named,
  outcome: Outcome,
): Draft => ({
  ...measurement,
  label,
  ...(water && { water }),
  low,
  high,
  ...outcome,
  ...(outcome.ask && { answer: '' }),
  typed: '',
});

export const hasTooMuchText = ({ typed, answer = '' }: Draft) =>
  !!(noteProblem(typed) ?? answerProblem(answer));

/** Why a value may not be the food's own temperature. */
export type Warning = { doubt: 'unstable' | 'rising' | 'falling' } | { doubt: 'unmoved'; since: Named };

/** The steps from a tap on Store to its confirmation. */
export type Flow =
  | { step: 'idle' }
  /** `crossed`: the probe has since left the limits, so the frozen value is known to be too good. */
  | { step: 'warning'; draft: Draft; warning: Warning; crossed: boolean }
  | { step: 'drafting'; draft: Draft }
  /** Only a fail has its question on a sheet of its own, as its corrective action needs the whole of the next. */
  | { step: 'ask'; draft: Draft; recovered: boolean }
  | { step: 'note'; draft: Draft; recovered: boolean; askedAgain: boolean }
  | { step: 'notSaved'; draft: Draft; error: unknown; retry(): void }
  | { step: 'confirmed'; draft: Draft };

export type FlowAt<Step extends Flow['step']> = Extract<Flow, { step: Step }>;

export interface CaptureState {
  flow: Flow;
  /** False just after a step appears and during a write, when a touch is the tail of an earlier one. */
  listening: boolean;
  /** True for a while after each tap, even when the flow has ended. */
  justTapped: boolean;
}

export const canBegin = ({ flow, justTapped }: CaptureState) => flow.step === 'idle' && !justTapped;

/** Whether its confirmation has something to say that the cook must not miss. */
export const mustBeRead = ({ result, batch, failedIn, clockJumped }: Draft) =>
  result === 'F' || !!(batch ?? failedIn ?? clockJumped);

/** The steps that only a touch on the screen gets past. */
export function needsAnswer(flow: Flow) {
  if (flow.step === 'note') return flow.draft.result === 'F' || !!flow.draft.ask;
  return flow.step === 'warning' || flow.step === 'ask' || flow.step === 'notSaved';
}
