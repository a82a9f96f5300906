import { createStore } from 'zustand/vanilla';

import { DOUBLE_TAP_MS } from '../../domain/doubleTap';
import { noteProblem } from '../../domain/note';
import { joinNote, type Reading } from '../../domain/reading';
import { messageOf } from '../../domain/text';
import type { Core } from '../core';
import type { Drafts } from './drafts';
import { canBegin, type CaptureState, type Doubt, type Flow } from './flow';

const LOCKED_MS = 2000;
const PASS_SHOWN_MS = 3000;

interface CaptureParts extends Pick<Core, 'clock' | 'report'> {
  drafts: Drafts;
  skipsNotesOnPass(): boolean;
  waitsForOk(): boolean;
  /** Called once for each stored reading, as its confirmation closes. */
  onDone(reading: Reading): void;
}

type At<Step extends Flow['step']> = Extract<Flow, { step: Step }>;

/** The state machine of storing: no confirmation of a reading that is not on disk, and no reading without one. */
export function createCapture({ clock, report, drafts, skipsNotesOnPass, waitsForOk, onDone }: CaptureParts) {
  const store = createStore<CaptureState>(() => ({
    flow: { step: 'idle' },
    listening: true,
    justTapped: false,
  }));
  let stepTimers: (() => void)[] = [];

  function deafen() {
    stepTimers.forEach((cancel) => cancel());
    stepTimers = [];
    return { listening: false };
  }

  function show(flow: Flow) {
    store.setState({ flow, ...deafen() });
    stepTimers.push(clock.after(DOUBLE_TAP_MS, () => store.setState({ listening: true })));
  }

  /** An action that only counts in its own step, and only while that step is listening. */
  const during =
    <Step extends Flow['step'], Args extends unknown[]>(
      steps: Step[],
      act: (flow: At<Step>, ...args: Args) => void,
    ) =>
    (...args: Args) => {
      const { flow, listening } = store.getState();
      if (listening && (steps as string[]).includes(flow.step)) act(flow as At<Step>, ...args);
    };

  function write<Outcome>(draft: Reading, job: () => Promise<Outcome>, then: (outcome: Outcome) => void) {
    store.setState(deafen());
    job().then(then, (error: unknown) => {
      report('reading_not_saved', error);
      show({ step: 'notSaved', draft, cause: messageOf(error), retry: () => write(draft, job, then) });
    });
  }

  const askForNote = (draft: Reading) => show({ step: 'note', draft, text: '', askedAgain: false });

  function finish(reading: Reading) {
    show({ step: 'idle' });
    onDone(reading);
  }

  const commit = (reading: Reading) =>
    write(
      reading,
      () => drafts.commit(reading),
      ({ clockWentBack }) => {
        show({ step: 'confirmed', draft: reading, clockWentBack });
        if (reading.result === 'P' && !waitsForOk())
          stepTimers.push(clock.after(PASS_SHOWN_MS, () => finish(reading)));
      },
    );

  function accept(draft: Reading) {
    store.setState({ flow: { step: 'drafting', draft } });
    const next = draft.result === 'P' && skipsNotesOnPass() ? commit : askForNote;
    write(
      draft,
      () => drafts.keep(draft),
      () => next(draft),
    );
  }

  const skip = during(['note'], (flow) => {
    const somethingToLose = flow.draft.result === 'F' || flow.text.trim() !== '';
    if (somethingToLose && !flow.askedAgain) show({ ...flow, askedAgain: true });
    else commit(flow.draft);
  });

  return {
    store,
    skip,

    begin(draft: Reading, doubt: Doubt | null) {
      if (!canBegin(store.getState())) return;
      if (doubt) show({ step: 'warning', draft, doubt });
      else accept(draft);
      store.setState({ justTapped: true });
      clock.after(LOCKED_MS, () => store.setState({ justTapped: false }));
    },

    /** Takes up a draft that was on disk when the app last stopped. */
    resume: askForNote,

    storeAnyway: during(['warning'], ({ draft }) => accept(draft)),
    wait: during(['warning'], () => show({ step: 'idle' })),

    type(text: string) {
      const { flow } = store.getState();
      if (flow.step === 'note') store.setState({ flow: { ...flow, text, askedAgain: false } });
    },

    saveNote: during(['note'], ({ draft, text }, preset?: string) => {
      const note = joinNote(preset, text);
      if (note && !noteProblem(text)) commit({ ...draft, note });
    }),

    /** Only a pass can be taken back. A fail is always stored. */
    cancel: during(['note', 'notSaved'], ({ draft }) => {
      if (draft.result === 'P')
        write(
          draft,
          () => drafts.discard(draft),
          () => show({ step: 'idle' }),
        );
    }),

    retry: during(['notSaved'], ({ retry }) => retry()),
    acknowledge: during(['confirmed'], ({ draft }) => finish(draft)),

    /** The probe's button: it only moves a clean pass along, and never answers a warning or a failure. */
    pressOn: during(['note', 'confirmed'], (flow) => {
      if (flow.draft.result === 'F') return;
      if (flow.step === 'confirmed') finish(flow.draft);
      else if (flow.text.trim() === '') skip();
    }),
  };
}
