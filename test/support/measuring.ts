import { createMeasuring } from '../../src/services/measuring';
import type { Core } from '../../src/services/core';
import { createProbes } from '../../src/services/probes';
import { createSettings } from '../../src/services/settings';
import type { Profile } from '../../src/domain/profile';
import { createFakeForeground, createMemoryStorage } from './devices';
import { createFakeTransport } from './fakeTransport';
import { PAIRED } from './simulatedProbe';

/** The Measure screen without a screen: the real link, driver and capture machine over a simulated probe. */
export async function openMeasure(core: Core, profile: Profile, { screenReaderOn = false } = {}) {
  const storage = createMemoryStorage();
  await storage.write('probe', PAIRED);
  const foreground = createFakeForeground();
  const { transport, probe } = createFakeTransport(core.clock);
  const probes = await createProbes({ clock: core.clock, transport, storage, foreground });
  const settings = await createSettings(storage, 'C');
  const buzzes: string[] = [];
  const spoken: string[] = [];
  const buzz = (name: string) => () => void buzzes.push(name);

  const measuring = createMeasuring(core, {
    probes,
    settings,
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
  const link = measuring.linkOf(profile);
  measuring.selection.setProfile(profile);
  measuring.follow(link);
  const lookAway = measuring.attend(link);

  return {
    ...measuring,
    probe,
    link,
    settings,
    foreground,
    buzzes,
    spoken,
    lookAway,
    flow: () => measuring.capture.store.getState().flow,
    chosen: () => measuring.selection.store.getState(),
  };
}
