import type { Clock } from '../../src/domain/basics/time';
import { BATTERY } from '../../src/probe/drivers/battery';
import { BLUETHERM, COMMAND, encodeCode, NOTICE } from '../../src/probe/drivers/bluetherm';
import { viewOf } from '../../src/probe/drivers/driver';
import { createPeripheral } from './peripheral';

/** °C, a reading each second, no auto-off, one fixed thermocouple. */
const FACTORY_SETTINGS = [0, 1, 0, 0, 0, 0, 2, 95];
const INTERVAL_AT = 1;

interface InstrumentPlan {
  id: string;
  name: string;
  /** The temperature at the tip now, or null to send nothing. */
  sense(): number | null;
  onCommand?(code: number): void;
}

/** A simulated BlueTherm instrument, which speaks the same bytes as a real one. */
export function createInstrument(clock: Clock, { id, name, sense, onCommand }: InstrumentPlan) {
  const company = new Uint8Array(2);
  viewOf(company).setUint16(0, BLUETHERM.companyId, true);

  const peripheral = createPeripheral(clock, {
    advert: { id, name, rssi: -58, services: [], manufacturerData: company },
    services: {
      [BLUETHERM.service]: [BLUETHERM.sensor, BLUETHERM.control, BLUETHERM.settings],
      [BATTERY.service]: [BATTERY.level],
    },
    onConnect(scope) {
      let seconds = 0;
      scope.every(1000, () => {
        const interval = peripheral.values.get(BLUETHERM.settings)?.[INTERVAL_AT];
        if (interval && ++seconds % interval === 0) measure();
      });
    },
    onWrite(characteristic, [code = 0]) {
      if (characteristic !== BLUETHERM.control) throw new Error('Only commands may be written.');
      onCommand?.(code);
      if (code === COMMAND.measure) measure();
    },
  });
  peripheral.values.set(BLUETHERM.settings, Uint8Array.from(FACTORY_SETTINGS));
  peripheral.values.set(BATTERY.level, Uint8Array.of(80));

  const announce = (notice: number) => peripheral.notify(BLUETHERM.control, encodeCode(notice));

  function measure() {
    const celsius = sense();
    if (celsius === null) return;
    const bytes = new Uint8Array(4);
    viewOf(bytes).setFloat32(0, celsius, true);
    peripheral.notify(BLUETHERM.sensor, bytes);
  }

  return {
    peripheral,
    pressButton() {
      announce(NOTICE.button);
      measure();
    },
    setOn(on: boolean) {
      if (!on) announce(NOTICE.shutdown);
      peripheral.setOn(on);
    },
  };
}
