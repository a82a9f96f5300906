import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';

import { systemClock } from '../../src/platform/clock';
import { COMMAND } from '../../src/probe/drivers/bluetherm';
import { aProfile } from '../support/builders';
import { readProbeLog } from '../support/replayProbeLog';
import { createOtherDevice, fromHex, PROBE_NAME } from '../support/simulatedProbe';
import { disk } from './__mocks__/expo-file-system';
import { shared } from './__mocks__/expo-sharing';
import { fakeBle } from './__mocks__/react-native-ble-plx';
import { button, elapse, launchApp, openProfile, press, rememberProbe, seed, tap } from './support/app';

const android = Platform.OS === 'android';
const PROBE_ROW = `${PROBE_NAME}, Strong signal, -58 dBm`;

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const runAndroid = (apiLevel: number) =>
  android && jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

beforeEach(() => {
  runAndroid(34);
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  jest.spyOn(Linking, 'openSettings').mockReset().mockResolvedValue();
  jest.spyOn(Linking, 'sendIntent').mockReset().mockResolvedValue();
});

const tell = (state: AppStateStatus) => act(() => appStateListeners.forEach((listener) => listener(state)));

/** Leaves the app, changes something, and comes back. */
async function inSystemSettings(change: () => void) {
  tell('background');
  act(change);
  tell('active');
  await elapse(1000);
}

async function openPairing() {
  await seed(aProfile());
  await launchApp();
  await openProfile();
  await press(screen.getByTestId('probe-status'));
}

const expectLiveOnMeasure = (digits: RegExp) => {
  expect(screen.queryByRole('heading', { name: 'Pair probe' })).toBeNull();
  expect(screen.getByTestId('probe-status')).toHaveTextContent(/Live/);
  expect(screen.getByTestId('live-value')).toHaveTextContent(digits);
};

test('Bluetooth is untouched until Find probe, and a tap on the probe leads back to Measure, Live', async () => {
  fakeBle.probe.setTemperature(0);
  await openPairing();
  expect([fakeBle.hasManager(), fakeBle.prompts()]).toEqual([false, []]);

  await tap('Find probe');
  expect(fakeBle.prompts()).toEqual(
    android ? [['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']] : [],
  );
  await tap(PROBE_ROW);
  expect(screen.getByRole('status')).toHaveTextContent('Connecting');
  await elapse(2000);
  expectLiveOnMeasure(/^(0|32)\.0/);
  expect(fakeBle.isScanning()).toBe(false);
});

test('the probe log leaves the phone only by its button, with the packets and nothing of the kitchen', async () => {
  disk.reset();
  await rememberProbe(2.5);
  await openPairing();
  await elapse(3000);
  expect([shared, disk.files()]).toEqual([[], []]);

  disk.freeBytes = 0;
  await tap('Share probe log');
  expect(screen.getByText('The probe log was not shared')).toBeOnTheScreen();
  disk.freeBytes = Infinity;
  await tap('Share probe log');
  expect(shared).toMatchObject([{ dialogTitle: 'probe-log.txt' }]);
  const text = disk.text(shared[0]!.uri);
  expect(readProbeLog(text).events.at(-1)).toMatchObject({ kind: 'packet', hex: '00002040' });
  const { name, users, items } = aProfile();
  for (const word of [name, users[0]!.name, items[0]!.label]) expect(text).not.toContain(word);
});

test('a Combustion probe is read from its adverts', async () => {
  const manufacturerData = fromHex(`c70901785634129001${'00'.repeat(11)}01000000`);
  fakeBle.air.push(createOtherDevice(systemClock, { id: 'combustion', manufacturerData }));
  await openPairing();
  await tap('Find probe');
  await tap(/^Combustion 12345678, Fair signal/);
  await elapse(1000);
  expectLiveOnMeasure(/^(0|32)\.0/);
});

test('a device that is no probe says so, and the search goes on', async () => {
  fakeBle.air.push(createOtherDevice(systemClock, { id: 'speaker', name: 'Kitchen speaker', rssi: -90 }));
  await openPairing();
  await tap('Find probe');
  await elapse(1000);
  expect(screen.queryByText('Kitchen speaker')).toBeNull();
  await tap('Not listed? Show all devices');
  await tap('Kitchen speaker, Weak signal, -90 dBm');
  expect(screen.getByText('Kitchen speaker is not a supported probe.')).toBeVisible();
  expect(button(PROBE_ROW)).toBeVisible();

  await tap('Back');
  expect(fakeBle.isScanning()).toBe(false);
});

test('the paired probe shows its battery, and can be identified and forgotten', async () => {
  await rememberProbe(4);
  fakeBle.probe.setBattery(12);
  await openPairing();
  await elapse(2000);
  expect(screen.getByRole('status')).toHaveTextContent('Live');
  expect(screen.getByText('Battery low, 12%')).toBeVisible();

  await tap('Identify');
  expect(fakeBle.probe.commands()).toEqual([COMMAND.identify]);
  await tap('Forget');
  await tap('Forget probe');
  expect(screen.getByText('Switch the probe on')).toBeVisible();
  expect(screen.queryByText('Forget this probe?')).toBeNull();
  expect(fakeBle.probe.isConnected()).toBe(false);
});

test('a refusal leads to the settings, and the search starts on return', async () => {
  fakeBle.setPermission('refused');
  await openPairing();
  await tap('Find probe');
  expect(screen.getByRole('heading', { name: 'Bluetooth permission refused' })).toBeVisible();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await inSystemSettings(() => fakeBle.setPermission('granted'));
  expect(button(PROBE_ROW)).toBeVisible();
});

test('after a refusal Measure shows a banner', async () => {
  fakeBle.setPermission('refused');
  await openPairing();
  await tap('Find probe');
  await tap('Back');
  expect(screen.getByText('Bluetooth permission refused')).toBeVisible();
});

test('Bluetooth off leads to the right settings page, and the probe comes back with it', async () => {
  await rememberProbe(4);
  await openPairing();
  act(() => fakeBle.setPowered(false));
  await elapse(100);
  expect(screen.getByRole('heading', { name: 'Bluetooth is off' })).toBeVisible();
  await tap(/^Open .*settings$/);
  if (android) expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.BLUETOOTH_SETTINGS');
  else expect(Linking.openSettings).toHaveBeenCalledTimes(1);

  act(() => fakeBle.setPowered(true));
  await elapse(2500);
  expect(screen.getByRole('status')).toHaveTextContent('Live');
});

if (android) {
  test('Android 11 asks for Location, and says when that is off', async () => {
    runAndroid(30);
    fakeBle.setLocationOn(false);
    await openPairing();
    await tap('Find probe');
    expect(fakeBle.prompts()).toEqual([['android.permission.ACCESS_FINE_LOCATION']]);
    await tap('Open Location settings');
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    await inSystemSettings(() => fakeBle.setLocationOn(true));
    expect(button(PROBE_ROW)).toBeVisible();
  });
}

test('a probe with a random address is reached after the phone has restarted', async () => {
  await rememberProbe(0);
  fakeBle.forgetAddresses();
  await seed(aProfile());
  await launchApp();
  await openProfile();
  await elapse(14_000);
  expectLiveOnMeasure(/^(0|32)\.0/);
  expect(fakeBle.isScanning()).toBe(false);
});

if (android)
  test('a probe that asks to be bonded is kept through the system’s dialog, however slowly it is answered', async () => {
    const dialog = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 22_000)));
    fakeBle.requireBonding(dialog);
    fakeBle.probe.setTemperature(0);
    await openPairing();
    await tap('Find probe');
    await tap(PROBE_ROW);
    tell('background');
    await elapse(20_000);
    tell('active');
    await elapse(5000);
    expectLiveOnMeasure(/^(0|32)\.0/);
    expect(dialog).toHaveBeenCalledTimes(1);
  });
