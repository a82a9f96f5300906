import { pageOfReadings } from '../../src/db/readings/readings';
import { saveProfile } from '../../src/db/profiles/wholeProfiles';
import type { Profile } from '../../src/domain/profile/profile';
import type { Reading } from '../../src/domain/readings/reading';
import { describeOutcome, describeUpNext, nameOf } from '../../src/language/measuring';
import type { Core } from '../../src/services/core';
import { createDay } from '../../src/services/day/day';
import { createLanguage } from '../../src/services/language';
import { createMeasuring } from '../../src/services/measuring';
import { draftOf } from '../../src/services/measuring/flow';
import { createProbeLink } from '../../src/services/measuring/probeLink';
import { createSettings } from '../../src/services/settings';
import { createCurrentUser } from '../../src/services/measuring/currentUser';
import { outcomeOfReading } from '../../src/services/measuring/subjects';
import { aProfile } from './builders';
import { createTestCore } from './core';
import { createFakeForeground, createMemoryStorage } from './devices';
import { createFakeTransport } from './fakeTransport';
import { REGION, english } from './language';
import { PAIRED } from './simulatedProbe';

export const draftOfReading = (reading: Reading) => draftOf(reading, reading, outcomeOfReading(reading));

/** The Measure screen without a screen: the real link, driver and capture machine over a simulated probe. */
export async function openMeasure(core: Core, profile: Profile, { screenReaderOn = false } = {}) {
  const storage = createMemoryStorage();
  await storage.write('probe', PAIRED);
  const foreground = createFakeForeground();
  const { transport, probe } = createFakeTransport(core.clock);
  const link = await createProbeLink({ clock: core.clock, transport, storage, foreground });
  const settings = await createSettings(storage, 'C');
  const currentUser = createCurrentUser(core.clock, foreground);
  const language = createLanguage(REGION, settings, currentUser);
  const day = createDay(core, foreground, () => link.store.getState().device?.identity);
  const buzzes: string[] = [];
  const spoken: string[] = [];
  const buzz = (name: string) => () => void buzzes.push(name);

  const measuring = createMeasuring(core, {
    link,
    settings,
    currentUser,
    day,
    language,
    foreground,
    buzzer: {
      light: buzz('light'),
      strong: buzz('strong'),
      attention: buzz('attention'),
      done: buzz('done'),
    },
    screenReader: {
      watch: (listener) => listener(screenReaderOn),
      announce: (message) => void spoken.push(message),
    },
  });
  await measuring.recoverDraft();
  measuring.selection.setProfile(profile);

  return {
    ...measuring,
    close: measuring.follow(),
    link,
    probe,
    settings,
    day,
    foreground,
    language,
    display: () => language.store.getState().screens,
    buzzes,
    spoken,
    flow: () => measuring.capture.store.getState().flow,
    chosen: () => ({ ...measuring.selection.store.getState(), user: currentUser.store.getState().user }),
  };
}

type TestCore = Awaited<ReturnType<typeof createTestCore>>;

/** Opens Measure on a profile that is stored already, as its first user. Call it again for a restart. */
export async function cookAt(core: TestCore, profile: Profile, options?: { screenReaderOn?: boolean }) {
  const measure = await openMeasure(core, profile, options);
  const { selection, capture } = measure;
  measure.chooseUser(profile.users[0]!);
  await core.clock.advance(0);

  /** Acts, then takes the half second that a person would. */
  async function tap(action: () => unknown) {
    action();
    await core.clock.advance(500);
  }

  /** Goes on to the close of the confirmation, and gives its result, title and detail. */
  async function finish(note?: string) {
    while (measure.flow().step === 'note') await tap(() => (note ? capture.saveNote(note) : capture.skip()));
    const flow = measure.flow();
    await tap(capture.acknowledge);
    await core.clock.advance(1000);
    if (flow.step !== 'confirmed') return [];
    const { title, detail } = describeOutcome(flow.draft, measure.display());
    return [flow.draft.result, title, detail];
  }

  return {
    ...measure,
    finish,
    core,
    profile,
    tap,
    wait: core.clock.advance,
    step: () => measure.flow().step,
    selected() {
      const { subject } = measure.chosen();
      return subject ? nameOf(subject, english) : undefined;
    },
    upNext: () => describeUpNext(measure.chosen().upNext!, english),
    choose: (label: string) => selection.chooseItem(profile.items.find((item) => item.label === label)!.id),
    stored: () => pageOfReadings(core.sql, { profileId: profile.id }, 99),
    draftCount: () => core.sql.raw.prepare('SELECT count(*) FROM drafts').pluck().get(),

    /** A whole typed reading of what is selected, through to the close of its confirmation. */
    async type(celsius: number, note?: string) {
      await tap(() => measure.storeManual(celsius * 1000));
      return finish(note);
    },
  };
}

/** A new phone with this profile on it, and Measure open. */
export async function newKitchen(changes: Partial<Profile> = {}, options?: { screenReaderOn?: boolean }) {
  const core = await createTestCore();
  const profile = aProfile({ createdAt: 0, updatedAt: 0, ...changes });
  await core.db.transaction((tx) => saveProfile(tx, profile));
  return cookAt(core, profile, options);
}

/** A cook who has chosen their name and Whole milk (0 to 5 °C), with the probe settled in it. */
export async function readyAt(celsius: number, { practice = false, screenReaderOn = false } = {}) {
  const cook = await newKitchen({ practice }, { screenReaderOn });
  cook.choose('Whole milk');
  cook.probe.setTemperature(celsius);
  await cook.wait(7000);
  return cook;
}
