import { CONNECTING_DRIVERS, driverById, type Target } from '../drivers';
import type { Controls, DriverContext, ListeningDriver } from '../drivers/driver';
import { readSerial, serialInName } from '../drivers/serial';
import type { Scanner } from './scanner';
import type { Transport } from '../transports/transport';

export interface Reached extends Controls {
  driver: string;
  serial?: string;
}

function listenTo(serial: string, driver: ListeningDriver, scanner: Scanner, context: DriverContext) {
  const hear = driver.follow(context);
  return new Promise<Reached>((resolve) =>
    scanner.listen(context.scope, {
      onAdvert: (advert) => driver.serialOf(advert) === serial && hear(advert),
      onScanning: (scanning) => scanning && resolve({ driver: driver.id }),
    }),
  );
}

/** Puts the right driver to work on a device. Null when the device is no supported probe. */
export async function reach(
  target: Target,
  { transport, scanner }: { transport: Transport; scanner: Scanner | null },
  context: DriverContext,
  onDrop: () => void,
): Promise<Reached | null> {
  const known = driverById(target.driver);
  if (known?.kind === 'listening') return scanner && listenTo(target.id, known, scanner, context);

  const connection = await transport.connect(target.id, context.scope, onDrop);
  const serial = target.serial ?? serialInName(target.name) ?? (await readSerial(connection));
  for (const driver of CONNECTING_DRIVERS) {
    const controls = await driver.start(connection, context);
    if (controls) return { ...controls, driver: driver.id, serial };
  }
  return null;
}
