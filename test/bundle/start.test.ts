// The JavaScript that a phone would run, with every library's real code and only the native half stood in for.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test, type TestContext } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import Sqlite from 'better-sqlite3';

import { expoGlobal, IDLE_UI_THREAD, reactNativeModules } from './nativeModules';
import { createRenderer } from './renderer';

const LACKING_IN_HERMES = [
  'WebAssembly',
  'Intl.Segmenter',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.ListFormat',
];

const ERROR_LEVEL = 3;

/** React Native's timers, which end with the test. */
function timersFor(t: TestContext, onFault: (fault: Error) => void) {
  const timers: NodeJS.Timeout[] = [];
  t.after(() => timers.forEach(clearTimeout));
  const started =
    (start: typeof setTimeout) =>
    (work: (time: number) => void, ms = 16) =>
      timers.push(
        start(() => {
          try {
            work(performance.now());
          } catch (fault) {
            onFault(fault as Error);
          }
        }, ms).unref(),
      );
  const clear = (id: number) => clearTimeout(timers[id - 1]);
  return {
    setTimeout: started(setTimeout),
    setInterval: started(setInterval as typeof setTimeout),
    requestAnimationFrame: started(setTimeout),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  };
}

function startBundle(t: TestContext, platform: string) {
  const folder = `dist/scripts/_expo/static/js/${platform}`;
  const faults: Error[] = [];
  const onFault = (fault: Error) => void faults.push(fault);
  const records = new Sqlite(':memory:');
  const phone = createContext();
  const handOver = (data: object) => runInContext('JSON.parse', phone)(JSON.stringify(data));
  const screen = createRenderer(handOver);
  Object.assign(phone, {
    ...timersFor(t, onFault),
    TextEncoder,
    atob,
    btoa,
    HermesInternal: { hasPromise: () => true },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({ Commands: {} }),
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: reactNativeModules(platform, handOver, onFault),
    nativeFabricUIManager: screen.nativeFabricUIManager,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LEVEL && onFault(new Error(message)),
    expo: expoGlobal(records),
  });
  runInContext(IDLE_UI_THREAD, phone);
  runInContext(LACKING_IN_HERMES.map((name) => `delete globalThis.${name};`).join(''), phone);
  runInContext(readFileSync(`${folder}/${readdirSync(folder)[0]}`, 'utf8'), phone, `${platform}.bundle`);
  if (faults[0]) throw faults[0];
  phone.RN$AppRegistry.runApplication('main', { rootTag: 11, initialProps: {}, fabric: true });

  async function until<Found>(wanted: string, look: () => Found): Promise<NonNullable<Found>> {
    for (const giveUp = Date.now() + 60_000; Date.now() < giveUp; await pause(50)) {
      if (faults[0]) throw faults[0];
      const found = look();
      if (found) return found;
    }
    assert.fail(`No ${wanted} in: ${screen.text()}`);
  }

  return {
    records,
    see: (text: RegExp) => until(`${text}`, () => text.test(screen.text())),
    press: async (name: RegExp) =>
      screen.press(await until(`${name}`, () => (screen.isShielded() ? undefined : screen.find(name)))),
  };
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle starts, and stores a reading from the practice probe`, async (t) => {
    const { records, see, press } = startBundle(t, platform);
    await see(/No profiles yet/);
    await press(/^Try the practice probe/);
    await press(/^user-picker$/);
    await press(/^Trainee/);
    await press(/^Fridges, /);
    await see(/Stable/);
    await press(/^Store Reading/);
    await press(/^Skip note$/);
    await see(/Pass/);
    assert.deepEqual(records.prepare('SELECT result FROM readings').pluck().all(), ['P']);
  });
}
