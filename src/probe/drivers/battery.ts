import { MINUTE_MS } from '../../domain/basics/time';
import { standardUuid, type Connection } from '../transports/transport';
import type { DriverContext, ProbeEvent } from './driver';

export const BATTERY = { service: standardUuid('180f'), level: standardUuid('2a19') };

const LOW_PERCENT = 15;

export function decodeBattery(bytes: Uint8Array): ProbeEvent | null {
  const [percent] = bytes;
  if (percent === undefined || bytes.length > 1 || percent > 100) return null;
  return { kind: 'battery', percent, low: percent <= LOW_PERCENT };
}

/** Reads the level now and once a minute, as notifying is optional. A probe measures without it, so it never rejects. */
export function watchBattery(connection: Connection, { scope, emit }: DriverContext): Promise<void> {
  async function read() {
    const level = await connection.find(BATTERY.service, BATTERY.level);
    const event = level && decodeBattery(await level.read());
    if (event) emit(event);
  }
  const tryToRead = () => read().catch(() => undefined);
  scope.every(MINUTE_MS, tryToRead);
  return tryToRead();
}
