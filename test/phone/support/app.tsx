import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen, within } from '@testing-library/react-native';

import { App } from '../../../App';
import { saveProfile } from '../../../src/db/profiles/wholeProfiles';
import { prepareDatabase } from '../../../src/db/prepare';
import { insertReading } from '../../../src/db/readings/readings';
import type { Profile } from '../../../src/domain/profile/profile';
import type { Reading } from '../../../src/domain/readings/reading';
import { deviceStorage } from '../../../src/platform/storage';
import { NOON } from '../../support/builders';
import { PAIRED } from '../../support/simulatedProbe';
import { openSql } from '../../support/sqlite';
import { buzzes } from '../__mocks__/expo-haptics';
import { records } from '../__mocks__/expo-sqlite';
import { fakeBle } from '../__mocks__/react-native-ble-plx';

// Importing this file gives every test a new phone, whose clock only the test moves.
beforeEach(async () => {
  jest.useFakeTimers({ now: NOON + 60_000, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  records.sql = openSql();
  buzzes.length = 0;
  fakeBle.reset();
  await AsyncStorage.clear();
});

// The app lets go of the probe a moment after it closes, and the transport outlives a test.
afterEach(async () => {
  cleanup();
  await jest.advanceTimersByTimeAsync(2000);
  jest.clearAllTimers();
});

export const elapse = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Puts a profile and its readings on the phone before the app starts. */
export async function seed(profile: Profile, readings: Reading[] = []) {
  const db = await prepareDatabase(records.sql);
  await db.transaction(async (sql) => {
    await saveProfile(sql, profile);
    for (const reading of readings) await insertReading(sql, reading);
  });
}

/** A phone that has paired with the probe before, which is now in food of this temperature. */
export async function rememberProbe(celsius: number) {
  await deviceStorage.write('probe', PAIRED);
  fakeBle.setPermission('granted');
  fakeBle.probe.setTemperature(celsius);
}

export async function launchApp() {
  render(<App />);
  await elapse(100);
  await elapse(100);
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export const shieldIsUp = () => screen.queryByTestId('shield', { includeHiddenElements: true }) !== null;

/** Moves the clock on until the app takes touches again. `fireEvent` itself goes straight through the shield. */
export async function shieldDown() {
  while (shieldIsUp()) await elapse(100);
}

/** Presses, then lets the half second pass that a person would take. */
export async function press(element: Parameters<typeof fireEvent.press>[0]) {
  fireEvent.press(element);
  await elapse(50);
  await elapse(450);
}

export const tap = async (name: string | RegExp) => press(await screen.findByRole('button', { name }));

export const openProfile = (name = 'Harbour Kitchen') => tap(new RegExp(`^${name},`));

export async function chooseUser(name = 'Early shift') {
  await press(screen.getByTestId('user-picker'));
  await tap(name);
}

export async function chooseItem(label: string) {
  await press(screen.getByTestId('item-picker'));
  await press(within(screen.getByLabelText('Items')).getByText(label));
}

/** Types a value for the chosen item, and stops at the Note sheet. */
export async function enterManually(typed: string) {
  await tap('Manual entry');
  fireEvent.changeText(screen.getByTestId('manual-value'), typed);
  await tap('Store Reading');
}
