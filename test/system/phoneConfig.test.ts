import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { test } from 'node:test';

import packageJson from '../../package.json';
import { newDataDir } from '../support/server';

/** Runs Expo's command line on a copy of the project that holds these extra files. */
function expo(command: string, extraFiles: Record<string, string> = {}) {
  const copy = newDataDir();
  for (const entry of ['package.json', 'app.config.js', 'scripts', 'plugins', 'assets'])
    cpSync(entry, join(copy, entry), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  for (const [name, text] of Object.entries(extraFiles)) writeFileSync(join(copy, name), text);
  const output = execSync(`npm exec --no -- expo ${command}`, {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_VARIANT: undefined },
    encoding: 'utf8',
  });
  return { copy, output };
}

/** What `expo prebuild` would write. */
function introspect(extraFiles: Record<string, string>) {
  const config = JSON.parse(expo('config --type introspect --json', extraFiles).output);
  const { android, ios } = config._internal.modResults;
  const plugins = Object.keys(config._internal.pluginHistory);
  return {
    plugins,
    versionCode: config.android.versionCode,
    manifest: android.manifest.manifest,
    infoPlist: ios.infoPlist,
    entitlements: ios.entitlements,
  };
}

type Element = { $: Record<string, string> };

/** The permissions in the manifests that Gradle merges into the app's. A package's newer manifest replaces its old one. */
const permissionsOfPackages = () =>
  Object.keys(packageJson.dependencies).flatMap((name) => {
    const file = ['AndroidManifestNew.xml', 'AndroidManifest.xml']
      .map((one) => join('node_modules', name, 'android/src/main', one))
      .find(existsSync);
    return (file && readFileSync(file, 'utf8').match(/(?<=<uses-permission[^>]*android:name=")[^"]+/g)) || [];
  });

const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict></dict></plist>',
};

for (const withFirebase of [false, true]) {
  test(`the phone builds ask for only what the app needs, ${withFirebase ? 'with' : 'without'} Firebase files`, () => {
    const { plugins, manifest, infoPlist, entitlements } = introspect(withFirebase ? FIREBASE_FILES : {});
    assert.equal(plugins.includes('@react-native-firebase/crashlytics'), withFirebase);

    const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
      .filter(({ $ }: Element) => $['tools:node'] !== 'remove')
      .map(({ $ }: Element) =>
        [$['android:name']!.replace('android.permission.', ''), $['android:maxSdkVersion']].join(' ').trim(),
      );
    assert.deepEqual(asked.sort(), [
      'ACCESS_COARSE_LOCATION 30',
      'ACCESS_FINE_LOCATION 30',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    const declared: Element[] = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']];
    const blocked = declared
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    const merged = [...declared.map(({ $ }) => $['android:name']!), ...permissionsOfPackages()]
      .filter((name) => !blocked.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    const table = /## Permissions[^#]*/.exec(readFileSync('docs/phones.md', 'utf8'))![0];
    assert.deepEqual(new Set(table.match(/(?<=`)[A-Z_]+(?=`)/g)), new Set(merged));
    assert.ok(blocked.includes('com.google.android.c2dm.permission.RECEIVE'));

    const [application] = manifest.application;
    assert.equal(application.$['android:allowBackup'], 'true');
    assert.equal(
      application.$['android:dataExtractionRules'],
      undefined,
      'the database stays in the system backup',
    );
    assert.deepEqual(entitlements, {}, 'no push');
    assert.deepEqual(
      application.service.map(
        ({ $ }: Element) => `${$['tools:node']} ${$['android:name']!.split('.').at(-1)}`,
      ),
      ['remove ExpoFirebaseMessagingService', 'remove FirebaseMessagingService'],
    );
    assert.match(
      JSON.stringify(application['meta-data']),
      /messaging_auto_init_enabled","android:value":"false"/,
    );
    const filters = JSON.stringify(application.activity[0]['intent-filter']);
    for (const type of ['application/json', 'spreadsheetml.sheet', 'text/csv', 'text/tab-separated-values'])
      assert.ok(filters.includes(type), type);

    // The development client's entry is removed from a release build.
    const usages = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
    );
    assert.deepEqual(usages, ['NSBluetoothAlwaysUsageDescription']);
    assert.deepEqual(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes, [
      'public.json',
      'org.openxmlformats.spreadsheetml.sheet',
      'public.comma-separated-values-text',
      'public.tab-separated-values-text',
    ]);
    const [{ UTTypeIdentifier, UTTypeTagSpecification }] = infoPlist.UTExportedTypeDeclarations;
    assert.deepEqual(infoPlist.CFBundleDocumentTypes[1].LSItemContentTypes, [UTTypeIdentifier]);
    assert.deepEqual(UTTypeTagSpecification['public.filename-extension'], ['haccplog']);
    assert.equal(infoPlist.UIFileSharingEnabled, undefined);
  });
}

test('a later version has a higher build number, the same on both systems', () => {
  const numbers = ['1.9.12', '1.10.0'].map((version) => {
    const { versionCode, infoPlist } = introspect({
      'package.json': JSON.stringify({ ...packageJson, version }),
    });
    return [versionCode, infoPlist.CFBundleVersion];
  });
  assert.deepEqual(numbers, [
    [1_009_012, '1009012'],
    [1_010_000, '1010000'],
  ]);
});

test('the Android release project has a link to open it by and an icon for reminders, and drops an attachment that the system replays', () => {
  const { copy } = expo('prebuild --platform android --no-install');
  const read = (path: string) => readFileSync(join(copy, 'android/app/src/main', path), 'utf8');
  const activity = /<activity[^]*?<\/activity>/.exec(read('AndroidManifest.xml'))![0];
  const schemes = new Set([...activity.matchAll(/android:scheme="(.*?)"/g)].map(([, scheme]) => scheme));
  assert.deepEqual([...schemes].sort(), ['content', 'haccp-log']);
  assert.match(read('AndroidManifest.xml'), /default_notification_icon"[^>]*@drawable\/notification_icon/);
  assert.ok(read('res/drawable-xxhdpi/notification_icon.png').length > 0);
  const source = read('java/app/haccplog/MainActivity.kt');
  assert.match(source, /fun onCreate[^}]*LAUNCHED_FROM_HISTORY[^}]*intent\.data = null[^}]*super\.onCreate/);
  assert.match(source, /fun onNewIntent[^}]*setIntent\(intent\)/);
});
