const { withPlugins } = require('expo/config-plugins');

const { version } = require('./package.json');
const firebase = require('./scripts/firebaseFiles');

const GROUND = '#111318';

// A development build installs beside the real app, so that trying things never touches real records.
const development = process.env.APP_VARIANT === 'development';
const appId = development ? 'app.haccplog.dev' : 'app.haccplog';

/** What a checklist comes as: its Apple type, and the types that Android's apps give it. */
const CHECKLIST_TYPES = {
  'public.json': ['application/json'],
  'org.openxmlformats.spreadsheetml.sheet': [
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  ],
  // Windows labels a CSV file as Excel's.
  'public.comma-separated-values-text': [
    'text/csv',
    'text/comma-separated-values',
    'application/csv',
    'application/vnd.ms-excel',
  ],
  'public.tab-separated-values-text': ['text/tab-separated-values'],
};

/** Firebase's plugins change both platforms and fail on one that lacks its file, so their steps for it are undone. */
function withFirebase(config) {
  const without = Object.keys(firebase).filter((platform) => !firebase[platform]);
  const untouched = Object.fromEntries(without.map((platform) => [platform, { ...config.mods?.[platform] }]));
  const changed = withPlugins(config, ['@react-native-firebase/app', '@react-native-firebase/crashlytics']);
  return { ...changed, mods: { ...changed.mods, ...untouched } };
}

module.exports = {
  name: development ? 'HACCP Log Dev' : 'HACCP Log',
  slug: 'haccp-temperature-logging',
  version,
  // `expo run` opens the app by a link, which the filter for attachments below can't match.
  scheme: development ? 'haccp-log-dev' : 'haccp-log',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: GROUND,
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebase.ios ?? undefined,
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Checklist',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: Object.keys(CHECKLIST_TYPES),
        },
      ],
      // The app is handed a copy, which it may read without unlocking the original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebase.android ?? undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GROUND,
    },
    // A last resort only: Android stops backing an app up once it holds 25 MB.
    allowBackup: true,
    // Without it, Android may hold a cooling reminder back for many minutes.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    // A mail app's attachment has no file name in its address, and often no better type than "bytes".
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...Object.values(CHECKLIST_TYPES).flat(), 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebase.ios && { useFrameworks: 'dynamic' }) } },
    ],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: GROUND }],
    // Left to itself, this plugin would take the database out of Android's backup.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'HACCP Log uses Bluetooth to read your probe thermometer.',
      },
    ],
    'expo-mail-composer',
    // With its link in both variants, the development server could open the real app.
    ['expo-dev-client', { addGeneratedScheme: development }],
    './plugins/withFreshIntents',
    './plugins/withoutPush',
    // Later plugins act first, so this stays below the one that takes its push entitlement out.
    ['expo-notifications', { icon: './assets/notification.png' }],
    ...(firebase.android || firebase.ios ? [withFirebase] : []),
  ],
};
