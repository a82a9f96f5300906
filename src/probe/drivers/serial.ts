import { standardUuid, type Connection } from '../transports/transport';

export const DEVICE_INFORMATION = { service: standardUuid('180a'), serial: standardUuid('2a25') };

/** A BlueTherm goes by two names, and they share only the serial number at their start. */
export const serialInName = (name: string) => /^\d{6,}/.exec(name)?.[0];

/** A probe measures without it, and browsers refuse to read it, so it never rejects. */
export async function readSerial(connection: Connection): Promise<string | undefined> {
  const bytes = await connection
    .find(DEVICE_INFORMATION.service, DEVICE_INFORMATION.serial)
    .then((found) => found?.read())
    .catch(() => undefined);
  const serial = String.fromCharCode(...(bytes ?? [])).replace(/[^!-~]/g, '');
  // Some devices all carry the same filler, such as "Serial Number" or zeros.
  return /[1-9]/.test(serial) ? serial : undefined;
}
