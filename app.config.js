const { withPlugins } = require('expo/config-plugins');

const { version } = require('./package.json');
const firebase = require('./scripts/firebaseFiles');

const GROUND = '#111318';

// A development build installs beside the real app, so that trying things never touches real records.
const development = process.env.APP_VARIANT === 'development';
const appId = development ? 'app.haccplog.dev' : 'app.haccplog';

// Each upload to a store needs a higher number than the last. 1.2.3 gives 1002003.
const buildNumber = version.split('.', 3).reduce((number, part) => number * 1000 + parseInt(part, 10), 0);

/** What libraries declare for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  // Expo's template and file system, NetInfo's Wi-Fi details, and the secure store's fingerprint prompt.
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Push messages and the install referrer, which come with expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Its badge on the app's icon, for each maker's home screen.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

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

const BACKUP_TYPE = 'app.haccplog.backup';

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
  locales: {
    es: { ios: { NSBluetoothAlwaysUsageDescription: 'HACCP Log usa Bluetooth para leer su termómetro.' } },
  },
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(buildNumber),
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
        {
          CFBundleTypeName: 'Backup file',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [BACKUP_TYPE],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: BACKUP_TYPE,
          UTTypeDescription: 'HACCP Log backup',
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: { 'public.filename-extension': ['haccplog'] },
        },
      ],
      // The app is handed a copy, which it may read without unlocking the original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    googleServicesFile: firebase.android ?? undefined,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GROUND,
    },
    // A last resort only: Android stops backing an app up once it holds 25 MB.
    allowBackup: true,
    // Without it, Android may hold a reminder back for an hour.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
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
