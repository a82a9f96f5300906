// What the phone's own code answers. A module that is not listed is missing, as one that was not linked would be.
import { randomUUID } from 'node:crypto';

import type Sqlite from 'better-sqlite3';

import { PAIRED } from '../support/simulatedProbe';
import { SAFE_AREA, type HandOver } from './renderer';

/** A module whose other methods do nothing. */
const answering = <Known extends object>(known = {} as Known, otherwise: () => unknown = () => undefined) =>
  new Proxy(known, {
    get: (target, name, receiver) =>
      name in target || typeof name !== 'string' || !/^[a-z]/.test(name) || name === 'then'
        ? Reflect.get(target, name, receiver)
        : otherwise,
  });

const WINDOW = { ...SAFE_AREA.frame, scale: 1, fontScale: 1 };

export function reactNativeModules(platform: string, handOver: HandOver, onFault: (fault: Error) => void) {
  const withConstants = (constants: object) =>
    answering({ getConstants: () => handOver(constants) }, async () => null);
  const settings = new Map([['probe', JSON.stringify(PAIRED)]]);
  const quiet = `LinkingManager IntentAndroid AccessibilityManager AccessibilityInfo KeyboardObserver DeviceEventManager
    SoundManager Vibration RNGestureHandlerModule RNSModule NativeAnimatedModule NativeAnimatedTurboModule ImageLoader
    HeadlessJsTaskSupport ModalManager NativeDOMCxx NativeReactNativeFeatureFlagsCxx Appearance Networking
    WebSocketModule Clipboard ToastAndroid RNCDatePicker RNCTimePicker RNCMaterialDatePicker RNCMaterialTimePicker`;
  return {
    ...Object.fromEntries(quiet.split(/\s+/).map((name) => [name, withConstants({})])),
    PlatformConstants: withConstants({
      Version: 35,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    DeviceInfo: withConstants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    SourceCode: withConstants({ scriptURL: `file:///${platform}.bundle` }),
    AppState: withConstants({ initialAppState: 'active' }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
    ExceptionsManager: answering({
      reportException: ({ message, extraData }: Error & { extraData?: { rawStack?: string } }) =>
        onFault(new Error(extraData?.rawStack ?? message)),
    }),
    NativeMicrotasksCxx: { queueMicrotask },
    RNCSafeAreaContext: withConstants({ initialWindowMetrics: SAFE_AREA }),
    RNCAsyncStorage: {
      multiGet: (keys: string[], done: (faults: null, pairs: unknown) => void) =>
        done(
          null,
          keys.map((key) => [key, settings.get(key) ?? null]),
        ),
      multiSet(pairs: [string, string][], done: () => void) {
        for (const [key, value] of pairs) settings.set(key, value);
        done();
      },
    },
    RNCNetInfo: answering({ getCurrentState: async () => ({ type: 'none', isConnected: false }) }),
    PermissionsAndroid: answering({ checkPermission: async () => true }),
    WorkletsModule: answering({ installTurboModule: () => true }),
    ReanimatedModule: answering({ installTurboModule: () => true }),
  };
}

class EventEmitter {
  addListener = () => ({ remove() {} });
  removeListener() {}
  removeAllListeners() {}
}

const expoModule = (known = {}) => answering(Object.assign(new EventEmitter(), known), async () => undefined);

class Path {
  exists = false;
  constructor(readonly uri: string) {}
  validatePath() {}
}

function sqliteModule(records: Sqlite.Database) {
  class NativeStatement {
    statement!: Sqlite.Statement;
    rows: unknown[] = [];
    async runAsync(_database: unknown, params: object) {
      const { statement } = this;
      const values = Object.values(params);
      this.rows = statement.reader ? statement.raw().all(values) : [];
      const { changes } = statement.reader ? { changes: 0 } : statement.run(values);
      return { changes, firstRowValues: this.rows.shift() ?? [] };
    }
    getAllAsync = async () => this.rows;
    getColumnNamesAsync = async () =>
      this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
    async finalizeAsync() {}
  }
  class NativeDatabase {
    async initAsync() {}
    execAsync = async (source: string) => void records.exec(source);
    prepareAsync = async (native: NativeStatement, source: string) =>
      void (native.statement = records.prepare(source));
  }
  return answering({ defaultDatabaseDirectory: '/documents/SQLite', NativeDatabase, NativeStatement });
}

export function expoGlobal(records: Sqlite.Database) {
  const quiet = `ExpoApplication ExpoBackgroundNotificationTasksModule ExpoBadgeModule ExpoDocumentPicker ExpoHaptics
    ExpoKeepAwake ExpoMailComposer ExpoNotificationCategoriesModule ExpoNotificationChannelGroupManager
    ExpoNotificationChannelManager ExpoNotificationPresenter
    ExpoNotificationsHandlerModule ExpoPrint ExpoPushTokenManager ExpoSecureStore ExpoSharing ExpoSplashScreen`;
  class Native extends EventEmitter {}
  const modules = {
    ...Object.fromEntries(quiet.split(/\s+/).map((name) => [name, expoModule()])),
    ExponentConstants: { manifest: null },
    ExpoAsset: expoModule({ downloadAsync: async (address: string) => address }),
    ExpoFontLoader: expoModule({ getLoadedFonts: () => [] }),
    ExpoCryptoAES: expoModule({ EncryptionKey: Native, SealedData: Native }),
    ExpoFetchModule: expoModule({ NativeRequest: Native, NativeResponse: Native }),
    ExpoLocalization: expoModule({
      getLocales: () => [{ languageTag: 'en-GB', temperatureUnit: 'celsius' }],
      getCalendars: () => [{ uses24hourClock: true }],
    }),
    ExpoNotificationPermissionsModule: expoModule({
      getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
    }),
    ExpoNotificationScheduler: expoModule({ getAllScheduledNotificationsAsync: async () => [] }),
    ExpoNotificationsEmitter: expoModule({ getLastNotificationResponse: () => null }),
    NotificationsServerRegistrationModule: expoModule(),
    FileSystem: expoModule({
      cacheDirectory: 'file:///cache/',
      documentDirectory: 'file:///documents/',
      FileSystemFile: Path,
      FileSystemDirectory: Path,
      FileSystemUploadTask: Native,
      FileSystemDownloadTask: Native,
    }),
    ExpoSQLite: sqliteModule(records),
    ExpoCrypto: answering({ randomUUID }),
  };
  return {
    modules,
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
  };
}

/** Work for the UI thread is taken and never run, so nothing animates. It is source, to make the bundle's own objects. */
export const IDLE_UI_THREAD = `
  globalThis.__workletsModuleProxy = globalThis.__reanimatedModuleProxy = new Proxy({}, { get: () => () => [] });`;
