import { standardUuid } from '../transports/transport';
import { BATTERY, watchBattery } from './battery';
import { SENSOR_ERROR, viewOf, type ConnectingDriver, type Decoded } from './driver';
import { createStampJudge } from './liveStamps';

export const HEALTH_THERMOMETER = {
  service: standardUuid('1809'),
  final: standardUuid('2a1c'),
  settling: standardUuid('2a1e'),
};

const FLAG = { fahrenheit: 1, timeStamp: 2, bodySite: 4 };
/** Mantissas of this size or more, of either sign, stand for NaN, the infinities and reserved values. */
const FIRST_SPECIAL = 0x7ffffe;

/** The value is an IEEE 11073 FLOAT: a 24-bit mantissa and a power of ten, both signed. */
export function decodeThermometer(bytes: Uint8Array): Decoded | null {
  const [flags = 0] = bytes;
  const promised = 5 + (flags & FLAG.timeStamp ? 7 : 0) + (flags & FLAG.bodySite ? 1 : 0);
  if (bytes.length < promised) return null;
  const view = viewOf(bytes);
  const mantissa = view.getInt8(3) * 0x10000 + view.getUint16(1, true);
  if (Math.abs(mantissa) >= FIRST_SPECIAL) return SENSOR_ERROR;
  const degrees = Number(`${mantissa}e${view.getInt8(4)}`);
  return { kind: 'temperature', celsius: flags & FLAG.fahrenheit ? ((degrees - 32) * 5) / 9 : degrees };
}

/** The device's own local time, written as if it were UTC. Null for a packet with no stamp. */
function stampIn(bytes: Uint8Array): number | null {
  const [flags = 0, , , , , , , month = 1, day, hours, minutes, seconds] = bytes;
  if (!(flags & FLAG.timeStamp)) return null;
  return Date.UTC(viewOf(bytes).getUint16(5, true), month - 1, day, hours, minutes, seconds);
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
    const isLive = createStampJudge(context.clock);
    const hear = (bytes: Uint8Array) => {
      const decoded = decodeThermometer(bytes);
      if (!decoded) return;
      const stamp = stampIn(bytes);
      context.emit(stamp === null || isLive(stamp) ? decoded : { kind: 'fault', fault: 'oldValue' });
    };
    await final.subscribe(hear);
    await settling?.subscribe(hear);
    await watchBattery(connection, context);
    return {};
  },
};
