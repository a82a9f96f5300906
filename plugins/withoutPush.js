// Reminders are local, but expo-notifications prepares every app for push. This takes that out again.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const PUSH_SERVICES = [
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  'com.google.firebase.messaging.FirebaseMessagingService',
];
const AUTO_INIT = 'firebase_messaging_auto_init_enabled';

function withoutAndroidPush(config) {
  const { Manifest } = AndroidConfig;
  const application = Manifest.getMainApplicationOrThrow(Manifest.ensureToolsAvailable(config.modResults));
  Manifest.addMetaDataItemToMainApplication(application, AUTO_INIT, 'false');
  application.service = [
    ...(application.service ?? []).filter(({ $ }) => !PUSH_SERVICES.includes($['android:name'])),
    ...PUSH_SERVICES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  ];
  return config;
}

// Apple's free accounts cannot sign an app that has this entitlement.
function withoutApplePush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

module.exports = (config) =>
  withEntitlementsPlist(withAndroidManifest(config, withoutAndroidPush), withoutApplePush);
