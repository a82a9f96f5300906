import { createInstrument } from '../../dev/probe/instrument';
import { createPeripheral } from '../../dev/probe/peripheral';
import type { Clock } from '../../src/domain/basics/time';
import { BATTERY } from '../../src/probe/drivers/battery';
import { BLUETHERM, COMMAND, encodeCode, NOTICE } from '../../src/probe/drivers/bluetherm';
import type { Advert } from '../../src/probe/transports/transport';

export const PROBE_ID = 'C4:BE:84:12:34:56';
export const PROBE_NAME = '12345678 ThermapenBlue';

/** What the app keeps under the storage key `probe` once it has paired with the simulated probe. */
export const PAIRED = { probe: { id: PROBE_ID, name: PROBE_NAME, driver: 'bluetherm', lastSeen: 0 } };

// This file also runs in the browser, which has no Buffer.
export const fromHex = (hex: string) => Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));

/** The BlueTherm instrument behind every stand-in. It sends nothing until it is given a temperature. */
export function createSimulatedProbe(clock: Clock, id = PROBE_ID, name = PROBE_NAME) {
  const commands: number[] = [];
  let celsius: number | null = null;
  let pollRaisesButton = false;
  const { peripheral, pressButton, setOn } = createInstrument(clock, {
    id,
    name,
    sense: () => celsius,
    onCommand(code) {
      commands.push(code);
      if (code === COMMAND.measure && pollRaisesButton)
        peripheral.notify(BLUETHERM.control, encodeCode(NOTICE.button));
    },
  });

  const controls = {
    /** From its next tick on, it sends this once a second. NaN is a sensor error. */
    setTemperature: (value: number) => void (celsius = value),
    /** Sends one packet at once, from the sensor unless another characteristic is named. */
    sendPacket: (hex: string, from = BLUETHERM.sensor) => peripheral.notify(from, fromHex(hex)),
    pressButton,
    switchOff: () => setOn(false),
    switchOn: () => setOn(true),
    /** Stays connected and sends no more, until it is given a temperature again. */
    goSilent: () => void (celsius = null),
    dropLink: peripheral.dropLink,
    setBattery: (percent: number) => void peripheral.values.set(BATTERY.level, Uint8Array.of(percent)),
    /** Changes the instrument's own settings, and announces that. An interval of 0 is manual mode. */
    configure({ unit = 'C', intervalS = 1, infrared = false, pollsRaiseButton = false }) {
      pollRaisesButton = pollsRaiseButton;
      const settings = Uint8Array.of(unit === 'C' ? 0 : 1, intervalS, 0, 0, 0, 0, infrared ? 3 : 2);
      peripheral.values.set(BLUETHERM.settings, settings);
      peripheral.notify(BLUETHERM.control, encodeCode(NOTICE.settingsChanged));
    },
    isConnected: peripheral.isConnected,
    commands: () => [...commands],
  };
  return { peripheral, controls };
}

export type ProbeControls = ReturnType<typeof createSimulatedProbe>['controls'];

/** Any other device. With no services it is no probe. Its advert may be changed in place. */
export function createOtherDevice(clock: Clock, shown: Partial<Advert> & { id: string }, services = {}) {
  const advert = { name: null, rssi: -70, services: [], manufacturerData: new Uint8Array(), ...shown };
  return { ...createPeripheral(clock, { advert, services }), shown: advert as Advert };
}
