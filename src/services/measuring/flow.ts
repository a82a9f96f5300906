import type { Reading } from '../../domain/reading';

/** Why a value may not be the food's own temperature. */
export type Doubt = { kind: 'unstable' | 'rising' | 'falling' } | { kind: 'unmoved'; since: string };

/** The steps from a tap on Store to its confirmation. The draft is frozen at the tap; only its note can change. */
export type Flow =
  | { step: 'idle' }
  | { step: 'warning'; draft: Reading; doubt: Doubt }
  | { step: 'drafting'; draft: Reading }
  | { step: 'note'; draft: Reading; text: string; askedAgain: boolean }
  | { step: 'notSaved'; draft: Reading; cause: string; retry(): void }
  | { step: 'confirmed'; draft: Reading; clockWentBack: boolean };

export interface CaptureState {
  flow: Flow;
  /** False just after a step appears and during a write, when a touch is the tail of an earlier one. */
  listening: boolean;
  /** True for a while after each tap, even when the flow has ended. */
  justTapped: boolean;
}

export const canBegin = ({ flow, justTapped }: CaptureState) => flow.step === 'idle' && !justTapped;

/** The steps that only a touch on the screen gets past. */
export const needsAnswer = (flow: Flow) =>
  flow.step === 'warning' || flow.step === 'notSaved' || (flow.step === 'note' && flow.draft.result === 'F');
