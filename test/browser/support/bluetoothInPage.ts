// Runs in the page, before the app.
import { createFakeWebBluetooth } from '../../../dev/probe/fakeWebBluetooth';
import { systemClock } from '../../../src/platform/clock';
import { createOtherDevice, createSimulatedProbe } from '../../support/simulatedProbe';

const { peripheral, controls } = createSimulatedProbe(systemClock);
const speaker = createOtherDevice(systemClock, { id: 'speaker', name: 'Kitchen speaker' });

Object.defineProperty(navigator, 'bluetooth', {
  value: createFakeWebBluetooth([speaker, peripheral]),
  configurable: true,
});
Object.assign(globalThis, { simulatedProbe: controls });
