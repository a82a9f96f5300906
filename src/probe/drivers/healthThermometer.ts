import { standardUuid } from '../transports/transport';
import { BATTERY, watchBattery } from './battery';
import { SENSOR_ERROR, viewOf, type ConnectingDriver, type Measurement } from './driver';

export const HEALTH_THERMOMETER = {
  service: standardUuid('1809'),
  final: standardUuid('2a1c'),
  settling: standardUuid('2a1e'),
};

const FLAG = { fahrenheit: 1, timeStamp: 2, bodySite: 4 };
/** Mantissas of this size or more, of either sign, stand for NaN, the infinities and reserved values. */
const FIRST_SPECIAL = 0x7ffffe;

/** The value is an IEEE 11073 FLOAT: a 24-bit mantissa and a power of ten, both signed. */
export function decodeThermometer(bytes: Uint8Array): Measurement | null {
  const [flags = 0] = bytes;
  const promised = 5 + (flags & FLAG.timeStamp ? 7 : 0) + (flags & FLAG.bodySite ? 1 : 0);
  if (bytes.length < promised) return null;
  const view = viewOf(bytes);
  const mantissa = view.getInt8(3) * 0x10000 + view.getUint16(1, true);
  if (Math.abs(mantissa) >= FIRST_SPECIAL) return SENSOR_ERROR;
  const degrees = Number(`${mantissa}e${view.getInt8(4)}`);
  return { kind: 'temperature', celsius: flags & FLAG.fahrenheit ? ((degrees - 32) * 5) / 9 : degrees };
}

export const healthThermometer: ConnectingDriver = {
  kind: 'connecting',
  id: 'health-thermometer',
  label: 'Standard thermometer',
  signs: { service: HEALTH_THERMOMETER.service },
  services: [HEALTH_THERMOMETER.service, BATTERY.service],

  async start(connection, context) {
    const final = await connection.find(HEALTH_THERMOMETER.service, HEALTH_THERMOMETER.final);
    if (!final) return null;
    const settling = await connection.find(HEALTH_THERMOMETER.service, HEALTH_THERMOMETER.settling);
    const hear = (bytes: Uint8Array) => {
      const measurement = decodeThermometer(bytes);
      if (measurement) context.emit(measurement);
    };
    await final.subscribe(hear);
    await settling?.subscribe(hear);
    await watchBattery(connection, context);
    return {};
  },
};
