import type { LinkState } from '../../src/domain/measuring/probe';
import { createProbeLink } from '../../src/services/measuring/probeLink';
import { createFakeForeground, createMemoryStorage } from './devices';
import { createFakeClock } from './fakeClock';
import { createFakeTransport } from './fakeTransport';
import { PAIRED } from './simulatedProbe';

/** From connecting to the first sample of a BlueTherm, whose first second is discarded. */
export const TO_LIVE_MS = 2000;

/** The real link over a fake phone. Nothing holds it yet. */
export async function createProbeRig(stored: unknown = PAIRED, pairingDialogHidesApp = false) {
  const clock = createFakeClock();
  const foreground = createFakeForeground();
  const storage = createMemoryStorage();
  const fake = createFakeTransport(clock);
  fake.transport.pairingDialogHidesApp = pairingDialogHidesApp;
  await storage.write('probe', stored);
  const startApp = () => createProbeLink({ clock, transport: fake.transport, storage, foreground });
  const link = await startApp();

  const history: LinkState[] = [];
  link.store.subscribe((state) => history.push(state));
  /** The value in the store at each press of the probe's button. */
  const presses: (number | undefined)[] = [];
  link.onButton(() => presses.push(link.store.getState().sample?.value));

  return {
    ...fake,
    clock,
    foreground,
    storage,
    startApp,
    link,
    history,
    presses,
    state: link.store.getState,
    /** Status, try and value, to compare in one line. */
    brief() {
      const { status, retry, sample } = link.store.getState();
      return [status, retry, sample?.value ?? null];
    },
    /** Holds the link until it is Live at 4 °C. Returns the way to let go. */
    async goLive() {
      fake.probe.setTemperature(4);
      const release = link.hold();
      await clock.advance(TO_LIVE_MS);
      return release;
    },
    /** Searches, and taps the device with this id. */
    async pairWith(id: string) {
      link.pairing.open();
      await link.pairing.find();
      await clock.advance(1000);
      await link.pairing.pair(id);
    },
  };
}
