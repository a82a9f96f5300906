import { OverlayProvider } from '@gluestack-ui/overlay';
import { ToastProvider } from '@gluestack-ui/toast';
import { randomUUID } from 'expo-crypto';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FaultBoundary, FaultScreen } from './src/components/FaultScreen';
import { LayerHost } from './src/components/layers/LayerHost';
import { UpdatingScreen } from './src/components/UpdatingScreen';
import { ServicesProvider } from './src/context/ServicesProvider';
import { i18n, type Language } from './src/language';
import { RootStack } from './src/navigation/RootStack';
import { backupDevices } from './src/platform/backupDevices';
import { deviceBuzzer } from './src/platform/buzzer';
import { deviceChecklistFiles } from './src/platform/checklistFiles';
import { systemClock } from './src/platform/clock';
import { deviceCrashReporter } from './src/platform/crashReporter';
import { appForeground } from './src/platform/foreground';
import { deviceExportFiles } from './src/platform/exportFiles';
import { keepOfflineCopy, takeUpNewVersion } from './src/platform/offlineCopy';
import { deviceNotifier } from './src/platform/notifier';
import { devicePrinter } from './src/platform/printer';
import { claimRecords, recordsAreKept } from './src/platform/recordsClaim';
import { deviceRecordsFile } from './src/platform/recordsFile';
import { setPageLanguage } from './src/platform/pageLanguage';
import { phoneRegion, regionalUnit } from './src/platform/region';
import { deviceScreenReader } from './src/platform/screenReader';
import { deviceStorage } from './src/platform/storage';
import { deviceTransport } from './src/probe/transports/deviceTransport';
import { LostRecordsScreen } from './src/screens/lostRecords/LostRecordsScreen';
import { createServices } from './src/services';
import { kitchenLanguage } from './src/services/language';
import { createRecovery, LostRecordsError } from './src/services/recovery';
import { createSettings } from './src/services/settings';
import { FONT_FILES } from './src/theme/fonts';

void SplashScreen.preventAutoHideAsync();

const recovery = createRecovery({
  recordsFile: deviceRecordsFile,
  storage: deviceStorage,
  exportFiles: deviceExportFiles,
});

function showLanguage(language: Language) {
  if (language !== i18n.language) void i18n.changeLanguage(language);
  setPageLanguage(language);
}

/** The one place where the services meet the real devices. */
async function launch(showUpdating: () => void) {
  // Without its typeface the app is plainer, and still works.
  const fonts = loadFonts(FONT_FILES).catch(() => {});
  async function onUpgrade() {
    await fonts;
    showUpdating();
    SplashScreen.hide();
  }
  try {
    // First, so that a fault in opening the records is told in the right language.
    const region = phoneRegion();
    const settings = await createSettings(deviceStorage, regionalUnit());
    showLanguage(kitchenLanguage(settings.store.getState(), region));
    await claimRecords();
    await takeUpNewVersion();
    const services = await createServices({
      recovery,
      clock: systemClock,
      newId: randomUUID,
      storage: deviceStorage,
      foreground: appForeground,
      settings,
      region,
      transport: deviceTransport,
      buzzer: deviceBuzzer,
      screenReader: deviceScreenReader,
      files: deviceChecklistFiles,
      exportFiles: deviceExportFiles,
      printer: devicePrinter,
      notifier: deviceNotifier,
      crashReporter: deviceCrashReporter,
      backupDevices,
      recordsAreKept,
      onUpgrade,
    });
    services.language.store.subscribe(({ screens }) => showLanguage(screens.language));
    return { services, draftProfileId: await services.measuring.recoverDraft() };
  } catch (error) {
    return { error };
  } finally {
    await fonts;
    SplashScreen.hide();
  }
}

function Launched() {
  const [app, setApp] = useState<Awaited<ReturnType<typeof launch>>>();
  const [updating, setUpdating] = useState(false);
  useEffect(() => {
    if (!app) void launch(() => setUpdating(true)).then(setApp);
    return app?.services?.backup.start();
  }, [app]);

  if (!app) return updating && <UpdatingScreen />;
  const relaunch = () => setApp(undefined);
  if (app.error instanceof LostRecordsError) {
    return (
      <LayerHost>
        <LostRecordsScreen error={app.error} recovery={recovery} onSettled={relaunch} />
      </LayerHost>
    );
  }
  if (!app.services) return <FaultScreen kind="notOpened" error={app.error} onRetry={relaunch} />;
  return (
    <FaultBoundary onFault={(error) => app.services.diagnostics.report('render_failed', error)}>
      <ServicesProvider services={app.services}>
        <LayerHost>
          <RootStack openProfileId={app.draftProfileId} />
        </LayerHost>
      </ServicesProvider>
    </FaultBoundary>
  );
}

export function App() {
  useEffect(() => keepOfflineCopy(), []);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <OverlayProvider>
          <ToastProvider>
            <StatusBar style="light" />
            <Launched />
          </ToastProvider>
        </OverlayProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
