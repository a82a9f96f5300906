import { createStore } from 'zustand/vanilla';

import type { Agenda } from '../../domain/day/agenda';
import type { Measurement } from '../../domain/measuring/measurement';
import { LOST_AFTER_MS, type LinkState } from '../../domain/measuring/probe';
import type { User } from '../../domain/profile/profile';
import type { Doubt } from '../../domain/readings/reading';
import { LONGEST_GAP_MS } from '../../domain/measuring/stability';
import { isInRange, type MilliC } from '../../domain/basics/temperature';
import type { Buzzer } from '../../platform/buzzer';
import type { Foreground } from '../../platform/foreground';
import type { ScreenReader } from '../../platform/screenReader.types';
import type { ProbeLink } from '../../probe/link/link';
import type { Core } from '../core';
import type { DayService } from '../day/day';
import type { LanguageService } from '../language';
import type { SettingsService } from '../settings';
import type { CurrentUser } from './currentUser';
import { createAlerts } from './alerts';
import { createCapture } from './capture';
import { createDrafts } from './drafts';
import { canBegin, draftOf, needsAnswer, type Warning } from './flow';
import { createReadout } from './readout';
import { createSelection } from './selection';
import { createSubjects } from './subjects';

export interface MeasuringParts {
  link: ProbeLink;
  settings: SettingsService;
  currentUser: CurrentUser;
  day: DayService;
  language: LanguageService;
  buzzer: Buzzer;
  screenReader: ScreenReader;
  foreground: Foreground;
}

export const linkCanStore = ({ status, fault, unitCheck }: LinkState) =>
  status === 'live' && !fault && unitCheck === 'settled';

/** Joins the probe, the selection and the capture machine into the job of the Measure screen. */
export function createMeasuring(core: Core, parts: MeasuringParts) {
  const { clock, serverClock, newId, report, changes } = core;
  const { link, settings, currentUser, day, language, buzzer, screenReader, foreground } = parts;
  /** Pickers, sheets and other screens that have the cook's attention. The probe's button waits for them. */
  let sideSteps = 0;
  const screenReaderOn = createStore(() => false);
  screenReader.watch((on) => screenReaderOn.setState(on));

  const display = () => language.store.getState().screens;
  const subject = () => selection.store.getState().subject;
  const agenda = (): Agenda | null => selection.store.getState().agenda;
  const isBusy = (): boolean => sideSteps > 0 || capture.store.getState().flow.step !== 'idle';

  const drafts = createDrafts(core);
  const alerts = createAlerts(buzzer, screenReader.announce);
  const readout = createReadout(clock, () => ({ rule: settings.store.getState(), subject: subject() }));
  const selection = createSelection({
    report,
    day,
    currentUser,
    subjects: createSubjects(core, agenda),
    pairedProbeId: (): string | undefined => link.store.getState().device?.identity,
    isBusy,
    onSubject(fresh) {
      if (fresh) alerts.reset();
      readout.judgeAgain(fresh);
    },
  });
  const capture = createCapture({
    clock,
    report,
    drafts,
    skipsNotesOnPass: () => settings.store.getState().skipNotesOnPass,
    waitsForOk: screenReaderOn.getState,
    onStored: selection.planAfter,
    onTakenBack: readout.forget,
  });

  capture.store.subscribe(({ flow }, { flow: before }) => {
    if (flow.step === before.step) return;
    if (flow.step === 'idle') selection.catchUp();
    if (flow.step === 'drafting' && flow.draft.source === 'probe') readout.restAt(flow.draft);
    if (flow.step === 'confirmed') alerts.tellStored(flow.draft, display());
    if (needsAnswer(flow)) buzzer.attention();
  });

  /** False when there is nothing to store, nobody to sign it, or a reading under way. */
  function begin(value: MilliC, device: LinkState['device'], doubts: Doubt[], warning: Warning | null) {
    const { profile, subject } = selection.store.getState();
    const user = profile && currentUser.current(profile.id);
    if (!user || !subject || !isInRange(value) || !canBegin(capture.store.getState())) return false;
    if (subject.accepts?.(device?.identity ?? null) === false) return false;
    currentUser.noteUse();
    if (serverClock.differs()) doubts = [...doubts, 'clock'];
    const measurement: Measurement = {
      id: newId(),
      profileId: profile.id,
      userId: user.id,
      userName: user.name,
      value,
      ...clock.now(),
      source: device ? 'probe' : 'manual',
      probeId: device?.identity ?? null,
      probeName: device?.name ?? null,
      ...(doubts.length > 0 && { doubts }),
    };
    capture.begin(
      draftOf(measurement, { ...subject, ...subject.limits }, subject.outcomeOf(measurement)),
      warning,
    );
    return true;
  }

  function storeLive({ unseen }: { unseen: boolean }) {
    const probe = link.store.getState();
    const { sample, stable, creep, unmovedSince } = readout.store.getState();
    if (!sample || !probe.device || !linkCanStore(probe)) return;
    // Timers stop in the background, so Live may be out of date.
    const age = clock.monotonic() - sample.at;
    if (age >= LOST_AFTER_MS) return;

    const warnings: Warning[] = [];
    if (unseen && unmovedSince) warnings.push({ doubt: 'unmoved', since: unmovedSince });
    if (!stable || age > LONGEST_GAP_MS) warnings.push({ doubt: 'unstable' });
    else if (creep) warnings.push({ doubt: creep });
    const doubts: Doubt[] = warnings.map(({ doubt }) => doubt);
    if (probe.caution === 'infrared') doubts.push('infrared');
    begin(sample.value, probe.device, doubts, warnings[0] ?? null);
  }

  function onButton() {
    const before = capture.store.getState();
    if (sideSteps > 0 || !before.listening) return;
    if (before.flow.step === 'idle') storeLive({ unseen: true });
    else capture.pressOn();
    // The cook is not looking, and would walk on believing that the press had counted.
    if (capture.store.getState() === before) buzzer.attention();
  }

  function onSample(sample: LinkState['sample']) {
    readout.take(sample);
    if (sample) capture.watch(sample.value);
    if (!isBusy()) alerts.tell(readout.store.getState(), subject(), display());
  }

  return {
    selection,
    readout: readout.store,
    capture,
    screenReaderOn,

    /** Connects the probe and follows the current profile's day, until the returned function is called. */
    follow(): () => void {
      const release = link.hold();
      readout.forgetFoods();
      readout.take(link.store.getState().sample);
      selection.refresh();
      const stops = [
        day.onTick(selection.refresh),
        changes.subscribe((topics) => topics.some((topic) => topic !== 'backup') && selection.refresh()),
        link.store.subscribe(({ sample }, before) => sample !== before.sample && onSample(sample)),
        link.onButton(onButton),
        foreground.subscribe(() => readout.take(null)),
        release,
      ];
      return () => {
        stops.forEach((stop) => stop());
        readout.take(null);
      };
    },

    /** Silences the alerts and the probe's button, and holds edits back, until the returned function is called. */
    stepAside(): () => void {
      sideSteps++;
      return () => {
        sideSteps--;
        selection.catchUp();
      };
    },

    chooseUser(user: User) {
      const { profile } = selection.store.getState();
      if (profile) currentUser.choose(profile.id, user);
    },

    storeLive: () => storeLive({ unseen: false }),

    /** False when nothing could be stored, so that the typed value stays on screen. */
    storeManual: (value: MilliC) => begin(value, null, [], null),

    /** Reopens a draft that a crash or a kill left behind, and gives its profile's id. */
    async recoverDraft(): Promise<string | null> {
      const draft = await drafts.unfinished();
      if (draft) capture.resume(draft);
      return draft?.profileId ?? null;
    },
  };
}

export type Measuring = ReturnType<typeof createMeasuring>;
