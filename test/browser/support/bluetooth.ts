import { buildSync } from 'esbuild';
import type { BrowserContext, Page } from '@playwright/test';

import type { ProbeControls } from '../../support/simulatedProbe';

type RemoteProbe = {
  [Name in keyof ProbeControls]: (
    ...args: Parameters<ProbeControls[Name]>
  ) => Promise<ReturnType<ProbeControls[Name]>>;
};

let script: string | undefined;

/** Gives each page a `navigator.bluetooth` with a BlueTherm in range. Each load starts with a new, silent probe. */
export async function installBluetooth(context: BrowserContext) {
  script ??= buildSync({
    entryPoints: ['test/browser/support/bluetoothInPage.ts'],
    bundle: true,
    write: false,
  }).outputFiles[0]!.text;
  await context.addInitScript({ content: script });
}

/** The controls of the probe in that page. */
export const probeOf = (page: Page) =>
  new Proxy({} as RemoteProbe, {
    // Without `then`, the proxy can be returned from an async function.
    get: (_target, name: string) =>
      name === 'then'
        ? undefined
        : (...args: unknown[]) =>
            page.evaluate(
              ([control, given]) => Reflect.get(globalThis, 'simulatedProbe')[control](...given),
              [name, args] as const,
            ),
  });
