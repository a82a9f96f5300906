import { createStore } from 'zustand/vanilla';

import { DOUBLE_TAP_MS } from '../../domain/basics/time';
import { judge } from '../../domain/basics/limits';
import type { DeletionDetails } from '../../domain/journal/amendments';
import { joinNote } from '../../domain/readings/reading';
import type { MilliC } from '../../domain/basics/temperature';
import { tidy } from '../../domain/basics/text';
import type { Core } from '../core';
import type { Drafts } from './drafts';
import {
  canBegin,
  hasTooMuchText,
  mustBeRead,
  type CaptureState,
  type Draft,
  type Flow,
  type FlowAt,
  type Warning,
} from './flow';

const LOCKED_MS = 2000;
const PASS_SHOWN_MS = 3000;

interface CaptureParts extends Pick<Core, 'clock' | 'report'> {
  drafts: Drafts;
  skipsNotesOnPass(): boolean;
  waitsForOk(): boolean;
  /** Called once for each stored draft, as its confirmation shows. It gives the step to take as that closes. */
  onStored(draft: Draft): Promise<() => void>;
  /** Called for a draft that was cancelled, or stored as deleted. */
  onTakenBack(draft: Draft): void;
}

/** The draft with its answer and its note as they are stored. */
const tidied = (draft: Draft, preset?: string): Draft => ({
  ...draft,
  answer: draft.answer && tidy(draft.answer),
  note: joinNote(preset, draft.typed) || undefined,
});

/** The state machine of storing: it confirms an entry only once that is on disk, and confirms every entry. */
export function createCapture(parts: CaptureParts) {
  const { clock, report, drafts, skipsNotesOnPass, waitsForOk, onStored, onTakenBack } = parts;
  const store = createStore<CaptureState>(() => ({
    flow: { step: 'idle' },
    listening: true,
    justTapped: false,
  }));
  let stepTimers: (() => void)[] = [];
  let writing = false;
  let moveOn = Promise.resolve(() => {});

  function deafen() {
    stepTimers.forEach((cancel) => cancel());
    stepTimers = [];
    return { listening: false };
  }

  function show(flow: Flow) {
    writing = false;
    store.setState({ flow, ...deafen() });
    stepTimers.push(clock.after(DOUBLE_TAP_MS, () => store.setState({ listening: true })));
  }

  /** An action that only counts in its own step, and only while that step is listening. */
  const during =
    <Step extends Flow['step'], Args extends unknown[]>(
      steps: Step[],
      act: (flow: FlowAt<Step>, ...args: Args) => void,
    ) =>
    (...args: Args) => {
      const { flow, listening } = store.getState();
      if (listening && (steps as string[]).includes(flow.step)) act(flow as FlowAt<Step>, ...args);
    };

  function write<Done>(draft: Draft, job: (draft: Draft) => Promise<Done>, then: (done: Done) => void) {
    writing = true;
    store.setState(deafen());
    job(draft).then(then, (error: unknown) => {
      report('reading_not_saved', error);
      show({ step: 'notSaved', draft, error, retry: () => write(draft, job, then) });
    });
  }

  function finish() {
    store.setState(deafen());
    void moveOn.then((move) => {
      show({ step: 'idle' });
      move();
    });
  }

  function commit(draft: Draft, preset?: string) {
    if (!hasTooMuchText(draft)) write(tidied(draft, preset), drafts.commit, confirm);
  }

  function confirm(draft: Draft) {
    moveOn = onStored(draft);
    show({ step: 'confirmed', draft });
    if (!mustBeRead(draft) && !waitsForOk()) stepTimers.push(clock.after(PASS_SHOWN_MS, finish));
  }

  /** Takes the next step of a draft that is on disk. A recovered one is never stored unseen. */
  function goOn(draft: Draft, recovered: boolean) {
    const failed = draft.result === 'F';
    const noSheet = draft.entry.kind === 'accuracy' || (!failed && !draft.ask && skipsNotesOnPass());
    if (draft.ask && failed) show({ step: 'ask', draft, recovered });
    else if (noSheet && !recovered) commit(draft);
    else show({ step: 'note', draft, recovered, askedAgain: false });
  }

  const keep = (draft: Draft, recovered = false) => write(draft, drafts.keep, () => goOn(draft, recovered));

  function edit(fields: Partial<Pick<Draft, 'typed' | 'answer'>>) {
    const { flow } = store.getState();
    // Kept after its entry, a draft would come back at the next start.
    if (writing || (flow.step !== 'note' && flow.step !== 'ask')) return;
    const draft = { ...flow.draft, ...fields };
    store.setState({
      flow: flow.step === 'note' ? { ...flow, draft, askedAgain: false } : { ...flow, draft },
    });
    // The text is still on screen, and the write that stores it says so if the disk is full.
    drafts.keep(draft).catch((error: unknown) => report('draft_not_saved', error));
  }

  function leave(draft: Draft) {
    onTakenBack(draft);
    show({ step: 'idle' });
  }

  function accept(draft: Draft) {
    store.setState({ flow: { step: 'drafting', draft } });
    keep(draft);
  }

  const skip = during(['note'], (flow) => {
    const somethingToLose = flow.draft.result === 'F' || flow.draft.typed.trim() !== '';
    if (somethingToLose && !flow.askedAgain) show({ ...flow, askedAgain: true });
    else commit({ ...flow.draft, typed: '' });
  });

  return {
    store,
    skip,

    begin(draft: Draft, warning: Warning | null) {
      if (!canBegin(store.getState())) return;
      if (warning) show({ step: 'warning', draft, warning, crossed: false });
      else accept(draft);
      store.setState({ justTapped: true });
      clock.after(LOCKED_MS, () => store.setState({ justTapped: false }));
    },

    /** Takes up a draft that was on disk when the app last stopped. */
    resume: (draft: Draft) => goOn(draft, true),

    /** Hears each value of the probe. One that leaves the limits spoils a pass that waits under a warning. */
    watch(value: MilliC) {
      const { flow } = store.getState();
      if (flow.step !== 'warning' || flow.crossed || flow.draft.result === 'F') return;
      if (judge(flow.draft.value, flow.draft) === 'P' && judge(value, flow.draft) === 'F')
        store.setState({ flow: { ...flow, crossed: true } });
    },

    storeAnyway: during(['warning'], ({ draft, crossed }) => crossed || accept(draft)),
    wait: during(['warning'], () => show({ step: 'idle' })),

    type: (typed: string) => edit({ typed }),
    typeAnswer: (answer: string) => edit({ answer }),

    /** Takes a recent answer, or else the typed one. A pass is then stored, and a fail goes on to its note. */
    answer: during(['ask', 'note'], ({ step, draft, recovered }, recent?: string) => {
      const answered = { ...draft, answer: recent ?? draft.answer };
      if (!draft.ask || hasTooMuchText(answered)) return;
      if (step === 'ask') keep({ ...tidied(answered), ask: undefined }, recovered);
      else commit(answered);
    }),

    saveNote: during(['note'], ({ draft }, preset?: string) => {
      if (joinNote(preset, draft.typed)) commit(draft, preset);
    }),

    /** Back and a swipe act as Skip note, but never answer its question. */
    back: during(['note'], (flow) => (flow.askedAgain ? show({ ...flow, askedAgain: false }) : skip())),

    /** A fail that has got past any warning always leaves a trace: see `storeDeleted`. */
    cancel: during(['note', 'notSaved'], ({ draft }) => {
      if (draft.result !== 'F') write(draft, drafts.discard, () => leave(draft));
    }),

    /** Stores a fail that was a mistake together with its deletion, and stays on the item. */
    storeDeleted: during(['ask', 'note'], ({ draft }, details: DeletionDetails, onDone: () => void) => {
      if (hasTooMuchText(draft)) return;
      const commitDeleted = (ready: Draft) => drafts.commit(ready, details);
      write(tidied(draft), commitDeleted, () => {
        leave(draft);
        onDone();
      });
    }),

    retry: during(['notSaved'], ({ retry }) => retry()),
    acknowledge: during(['confirmed'], finish),

    /** The probe's button: it only moves a clean pass along, and never answers a warning or a failure. */
    pressOn: during(['note', 'confirmed'], ({ step, draft }) => {
      if (draft.result === 'F') return;
      if (step === 'note' && !draft.ask && draft.typed.trim() === '') skip();
      else if (step === 'confirmed' && !mustBeRead(draft)) finish();
    }),
  };
}
