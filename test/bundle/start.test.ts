// The JavaScript that a phone would run, with every library's real code and only the native half stood in for.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test, type TestContext } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';

import Sqlite from 'better-sqlite3';
import { addHours, lightFormat } from 'date-fns';

import { systemClock } from '../../src/platform/clock';
import { databaseWithChecklist } from '../browser/support/records';
import { CHECKLIST } from '../support/checklist';
import { createSimulatedProbe } from '../support/simulatedProbe';
import { bleModule, type Emit } from './bluetooth';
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

function startBundle(t: TestContext, platform: string, records: Sqlite.Database) {
  const folder = `dist/scripts/_expo/static/js/${platform}`;
  const faults: Error[] = [];
  const onFault = (fault: Error) => void faults.push(fault);
  const phone = createContext();
  const handOver = (data: object) => runInContext('JSON.parse', phone)(JSON.stringify(data));
  const screen = createRenderer(handOver);
  const emit: Emit = (event, body) => phone.__rctDeviceEventEmitter.emit(event, handOver(body));
  const { peripheral, controls: probe } = createSimulatedProbe(systemClock);
  t.after(probe.dropLink);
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
    nativeModuleProxy: {
      ...reactNativeModules(platform, handOver, onFault),
      BlePlx: bleModule(peripheral, emit),
    },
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
    probe,
    see: (text: RegExp) => until(`${text}`, () => text.test(screen.text())),
    press: async (name: RegExp) =>
      screen.press(await until(`${name}`, () => (screen.isShielded() ? undefined : screen.find(name)))),
  };
}

/** A check opens an hour before its time. */
function databaseWithCheckDue(now: Date) {
  const groups = [{ name: 'Fridges', times: [lightFormat(addHours(now, 1), 'HH:00')] }];
  const items = [{ ...CHECKLIST.items[0], group: 'Fridges' }];
  return databaseWithChecklist({ ...CHECKLIST, groups, items }, Number(now));
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle makes its database at a first start`, async (t) => {
    await startBundle(t, platform, new Sqlite(':memory:')).see(/No profiles yet/);
  });

  test(`the ${platform} bundle starts, and stores a reading from the paired probe`, async (t) => {
    const records = new Sqlite(await databaseWithCheckDue(new Date()));
    const { probe, see, press } = startBundle(t, platform, records);
    probe.setTemperature(3.1);
    await press(/^Harbour Kitchen,/);
    await press(/^user-picker$/);
    await press(/^Early shift/);
    await press(/^Fridges, /);
    await see(/Stable/);
    await press(/^Store Reading/);
    await press(/^Skip note$/);
    await see(/Pass/);
    assert.deepEqual(records.prepare('SELECT value, result FROM readings').raw().all(), [[3100, 'P']]);
  });
}
