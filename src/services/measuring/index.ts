import { createStore } from 'zustand/vanilla';

import { judge } from '../../domain/limits';
import { LOST_AFTER_MS, type LinkState } from '../../domain/probe';
import type { Profile } from '../../domain/profile';
import type { Reading } from '../../domain/reading';
import { LONGEST_GAP_MS } from '../../domain/stability';
import { isInRange, type MilliC } from '../../domain/temperature';
import type { Buzzer } from '../../platform/buzzer';
import type { Foreground } from '../../platform/foreground';
import type { ScreenReader } from '../../platform/screenReader.types';
import type { ProbeLink } from '../../probe/probeLink';
import type { Core } from '../core';
import type { SettingsService } from '../settings';
import { createAlerts } from './alerts';
import { createCapture } from './capture';
import { createDrafts } from './drafts';
import { canBegin, needsAnswer, type Doubt } from './flow';
import { createReadout } from './readout';
import { createSelection } from './selection';

export interface MeasuringParts {
  probes: { real: ProbeLink; practice: ProbeLink };
  settings: SettingsService;
  buzzer: Buzzer;
  screenReader: ScreenReader;
  foreground: Foreground;
}

export const linkCanStore = ({ status, unitCheck }: LinkState) =>
  status === 'live' && unitCheck === 'settled';

/** Joins the probe, the selection and the capture machine into the job of the Measure screen. */
export function createMeasuring(
  core: Core,
  { probes, settings, buzzer, screenReader, foreground }: MeasuringParts,
) {
  const { clock, newId, report } = core;
  const assistive = createStore(() => ({ screenReaderOn: false }));
  const drafts = createDrafts(core);
  const selection = createSelection(clock);
  const readout = createReadout(() => ({
    rule: settings.store.getState(),
    item: selection.store.getState().item,
  }));
  const alerts = createAlerts(buzzer, screenReader.announce);
  const capture = createCapture({
    clock,
    report,
    drafts,
    skipsNotesOnPass: () => settings.store.getState().skipNotesOnPass,
    waitsForOk: () => assistive.getState().screenReaderOn,
    onDone: selection.advancePast,
  });
  let attended = false;

  // The profile alone decides, so that no real record can come from the practice probe.
  const linkOf = (profile: Profile | null) => (profile?.practice ? probes.practice : probes.real);

  function freeze(value: MilliC, device: LinkState['device']): Reading | null {
    selection.lapseIfIdle();
    const { profile, user, item } = selection.store.getState();
    if (!profile || !user || !item || !isInRange(value) || !canBegin(capture.store.getState())) return null;
    return {
      id: newId(),
      profileId: profile.id,
      userId: user.id,
      userName: user.name,
      itemId: item.id,
      label: item.label,
      low: item.low,
      high: item.high,
      value,
      result: judge(value, item),
      ...clock.now(),
      source: device ? 'probe' : 'manual',
      probeId: device?.id ?? null,
      probeName: device?.name ?? null,
      note: null,
    };
  }

  function storeLive({ unseen }: { unseen: boolean }) {
    const link = linkOf(selection.store.getState().profile).store.getState();
    const { sample, stable, creep, unmovedSince } = readout.store.getState();
    if (!sample || !link.device || !linkCanStore(link)) return;
    // Timers stop in the background, so Live may be out of date.
    const age = clock.monotonic() - sample.at;
    const draft = age < LOST_AFTER_MS && freeze(sample.value, link.device);
    if (!draft) return;

    let doubt: Doubt | null = null;
    if (unseen && unmovedSince) doubt = { kind: 'unmoved', since: unmovedSince };
    else if (!stable || age > LONGEST_GAP_MS) doubt = { kind: 'unstable' };
    else if (creep) doubt = { kind: creep };
    capture.begin(draft, doubt);
  }

  function onButton() {
    const before = capture.store.getState();
    if (!before.listening) return;
    if (before.flow.step === 'idle') storeLive({ unseen: true });
    else capture.pressOn();
    // The cook is not looking, and would walk on believing that the press had counted.
    if (capture.store.getState() === before) buzzer.attention();
  }

  screenReader.watch((screenReaderOn) => assistive.setState({ screenReaderOn }));

  foreground.subscribe(() => {
    selection.lapseIfIdle();
    readout.take(null);
  });

  selection.store.subscribe(({ round, item }, before) => {
    if (round === before.round && item === before.item) return;
    alerts.reset();
    readout.restart();
  });

  readout.store.subscribe((state) => {
    if (!attended || capture.store.getState().flow.step !== 'idle') return;
    alerts.tell(state, selection.store.getState().item, settings.store.getState().unit);
  });

  capture.store.subscribe(({ flow }, { flow: before }) => {
    if (flow.step === before.step) return;
    if (flow.step === 'drafting' && flow.draft.source === 'probe') readout.restIn(flow.draft);
    if (needsAnswer(flow)) buzzer.attention();
    if (flow.step === 'confirmed') alerts.tellStored(flow.draft, settings.store.getState().unit);
  });

  return {
    selection,
    readout: readout.store,
    capture,
    assistive,
    linkOf,

    /** Connects the profile's probe and follows it, until the returned function is called. */
    follow(link: ProbeLink): () => void {
      const release = link.hold();
      readout.forgetFoods();
      readout.take(link.store.getState().sample);
      const stop = link.store.subscribe(
        ({ sample }, before) => sample !== before.sample && readout.take(sample),
      );
      return () => {
        stop();
        release();
        readout.take(null);
      };
    },

    /** Lets the probe's button and the alerts act, for as long as Measure itself has the cook's attention. */
    attend(link: ProbeLink): () => void {
      attended = true;
      const stop = link.onButton(onButton);
      return () => {
        attended = false;
        stop();
      };
    },

    storeLive: () => storeLive({ unseen: false }),

    /** False when nothing could be stored, so that the typed value stays on screen. */
    storeManual(value: MilliC): boolean {
      const draft = freeze(value, null);
      if (draft) capture.begin(draft, null);
      return draft !== null;
    },

    /** Reopens a draft that a crash or a kill left behind, and gives its profile's id. */
    async recoverDraft(): Promise<string | null> {
      const draft = await drafts.unfinished();
      if (draft) capture.resume(draft);
      return draft?.profileId ?? null;
    },
  };
}

export type Measuring = ReturnType<typeof createMeasuring>;
