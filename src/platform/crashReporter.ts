import { TurboModuleRegistry } from 'react-native';

import { absentCrashReporter, type CrashReporter } from './crashReporter.types';

function openCrashlytics(): CrashReporter {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it must not load without its native half
  const firebase: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  // This installs Firebase's handler for uncaught errors, which ours then stands in front of.
  const crashlytics = firebase.getCrashlytics();
  return {
    available: true,
    record: (error) => firebase.recordError(crashlytics, error),
    setCollecting: async (on) => void (await firebase.setCrashlyticsCollectionEnabled(crashlytics, on)),
    discardUnsent: () => firebase.deleteUnsentReports(crashlytics),
    rewriteUncaught(rewrite) {
      // A development build sends nothing, and its red box needs the message.
      if (__DEV__) return;
      const next = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, fatal) => next(rewrite(error), fatal));
    },
  };
}

function findCrashReporter(): CrashReporter {
  try {
    return TurboModuleRegistry.get('NativeRNFBTurboCrashlytics') ? openCrashlytics() : absentCrashReporter;
  } catch {
    // A Firebase that cannot start must not keep the kitchen from measuring.
    return absentCrashReporter;
  }
}

export const deviceCrashReporter = findCrashReporter();
