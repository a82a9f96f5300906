/* eslint-disable @typescript-eslint/no-require-imports -- the reporter decides what it is as it loads */
import { createDiagnostics } from '../../src/services/diagnostics';
import { createSettings } from '../../src/services/settings';
import { createMemoryStorage } from '../support/devices';
import { settle } from '../support/fakeClock';

const systemHandler = jest.fn();

/** Loads the reporter as a release build does, with or without Firebase's native half. */
async function launch(withFirebase: boolean) {
  jest.resetModules();
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockImplementation((name) => (withFirebase && name === 'NativeRNFBTurboCrashlytics' ? {} : null));
  let handler: unknown = systemHandler.mockClear();
  Object.assign(globalThis, {
    __DEV__: false,
    ErrorUtils: { getGlobalHandler: () => handler, setGlobalHandler: (next: unknown) => (handler = next) },
  });

  const settings = await createSettings(createMemoryStorage(), 'C');
  const diagnostics = createDiagnostics(
    require('../../src/platform/crashReporter').deviceCrashReporter,
    settings,
  );
  await settings.change({ diagnostics: true });
  await settle();
  const { crashlytics } = require('@react-native-firebase/crashlytics');
  return { diagnostics, crashlytics: crashlytics as { collecting: boolean; unsent: Error[] } };
}

test('handled and uncaught errors reach Crashlytics and the system without their messages', async () => {
  const { diagnostics, crashlytics } = await launch(true);
  diagnostics.report('import_failed', new Error('Item SECRET has no limit'));
  await settle();
  ErrorUtils.getGlobalHandler()(new Error('SECRET'), true);

  expect(crashlytics.collecting).toBe(true);
  expect(crashlytics.unsent.map(({ message }) => message)).toEqual(['import_failed', 'uncaught_error']);
  expect(crashlytics.unsent.map(({ stack }) => stack).join()).not.toContain('SECRET');
  expect(systemHandler).toHaveBeenCalledWith(crashlytics.unsent[1], true);
});

test('a build without Firebase never calls it', async () => {
  const { diagnostics, crashlytics } = await launch(false);
  diagnostics.report('import_failed', new Error());
  await settle();

  expect(diagnostics.available).toBe(false);
  expect(crashlytics).toEqual({ collecting: false, unsent: [] });
  expect(ErrorUtils.getGlobalHandler()).toBe(systemHandler);
});
