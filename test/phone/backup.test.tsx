import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { profileToWire, readingToWire } from '../../src/domain/backupWire';
import { MINUTE_MS } from '../../src/domain/time';
import { aProfile, aReading } from '../support/builders';
import { ACCOUNT, createFakeSyncApi, type FakeSyncApi } from '../support/syncApi';
import { awakeTags } from './__mocks__/expo-keep-awake';
import { keychain, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from './__mocks__/expo-secure-store';
import {
  button,
  chooseItem,
  chooseUser,
  elapse,
  enterManually,
  launchApp,
  openProfile,
  press,
  seed,
  tap,
} from './support/app';

let mockApi: FakeSyncApi;
jest.mock('../../src/platform/httpSyncApi', () => ({ createHttpSyncApi: () => mockApi }));

const netInfo = jest.mocked(NetInfo);

beforeEach(() => {
  mockApi = createFakeSyncApi();
  keychain.clear();
  jest.clearAllMocks();
  netInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true } as NetInfoState);
    return () => {};
  });
});

async function setConnected(isConnected: boolean) {
  // With its own polling off, NetInfo on iOS never says that the internet is reachable.
  const state = { isConnected, isInternetReachable: false } as NetInfoState;
  setTimeout(() => netInfo.addEventListener.mock.lastCall![0](state));
  await elapse(100);
  await elapse(100);
}

async function fillSignIn(server = 'backup.example.com', password = ACCOUNT.password) {
  fireEvent.changeText(screen.getByLabelText('Server address'), server);
  fireEvent.changeText(screen.getByLabelText('E-mail'), ACCOUNT.email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await tap('Sign in');
}

/** From Profiles to Settings, signed in. */
async function signIn() {
  await tap('Settings');
  await tap(/^Sign in,/);
  await fillSignIn();
}

async function launchWithOneReading() {
  const profile = aProfile();
  await seed(profile, [aReading(profile)]);
  await launchApp();
}

test('acceptance 11: a reading stored in airplane mode is local, and is synced on reconnect', async () => {
  await seed(aProfile());
  await launchApp();
  await signIn();
  await tap('Back');
  await setConnected(false);

  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  await enterManually('3');
  await tap('Skip');
  await tap('OK');
  await tap('View Readings');
  await tap(/^Whole milk, Pass/);
  expect(screen.getByText('On this phone only')).toBeTruthy();
  expect(mockApi.readings).toEqual([]);

  await setConnected(true);
  expect(screen.getByText('Backed up')).toBeTruthy();
  expect(mockApi.readings).toMatchObject([{ labelSnapshot: 'Whole milk', valueC: 3, result: 'P' }]);
});

test('signed out, the app neither calls a server nor wakes NetInfo', async () => {
  await launchWithOneReading();
  await tap('Settings');
  await elapse(11 * MINUTE_MS);
  expect(mockApi.calls).toEqual([]);
  expect(netInfo.configure).not.toHaveBeenCalled();
  expect(netInfo.addEventListener).not.toHaveBeenCalled();
});

test("signing in ties the token to this phone, and turns off NetInfo's polling before listening", async () => {
  await launchApp();
  await signIn();
  const [token] = mockApi.tokens;
  expect([...keychain.values()]).toEqual([
    { value: expect.stringContaining(token!), keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY },
  ]);
  expect(netInfo.configure.mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
  expect(netInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    netInfo.addEventListener.mock.invocationCallOrder[0]!,
  );
});

test('plain http and a wrong password are refused, and what was typed is kept', async () => {
  await launchApp();
  await tap('Settings');
  await tap(/^Sign in,/);
  await fillSignIn('http://backup.example.com');
  expect(screen.getByText('The address must start with https://')).toBeTruthy();
  expect(mockApi.calls).toEqual([]);

  await fillSignIn(undefined, 'not this one');
  expect(screen.getByText('Wrong e-mail or password')).toBeTruthy();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(ACCOUNT.email);
});

test('Back on the sign-in form asks only when something was typed', async () => {
  await launchApp();
  await tap('Settings');
  await tap(/^Sign in,/);
  await tap('Back');
  await tap(/^Sign in,/);
  fireEvent.changeText(screen.getByLabelText('E-mail'), ACCOUNT.email);
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(ACCOUNT.email);
  await tap('Back');
  await tap('Discard');
  expect(button(/^Sign in,/)).toBeTruthy();
});

test('after a 401, Settings and Profiles ask for a new sign-in with the number waiting, and Measure does not', async () => {
  await launchWithOneReading();
  mockApi.failWith = ({ method }) => (method === 'pushReading' ? 401 : null);
  await signIn();
  expect(button('Sign in again')).toBeTruthy();
  await tap('Back');
  expect(screen.getByText('1 reading waiting')).toBeTruthy();
  await openProfile();
  expect(screen.queryByRole('button', { name: 'Sign in again' })).toBeNull();
  await tap('Back');

  mockApi.failWith = () => null;
  await tap('Sign in again');
  await fillSignIn();
  expect(screen.queryByText('Backup has stopped')).toBeNull();
  expect(mockApi.readings).toHaveLength(1);
});

test('a failed backup gives its reason, and "Back up now" tries again', async () => {
  await launchWithOneReading();
  mockApi.failWith = ({ method }) => (method === 'pushReading' ? 503 : null);
  await signIn();
  expect(screen.getByText('Error 503')).toBeTruthy();

  mockApi.failWith = () => null;
  await tap('Back up now');
  expect(screen.getByText('No readings waiting')).toBeTruthy();
  expect(screen.queryByText('Error 503')).toBeNull();
});

test('signing in to another server asks before anything is sent to it', async () => {
  await launchWithOneReading();
  await signIn();
  await tap('Sign out');
  await tap('Sign out');
  expect(keychain.size).toBe(0);

  mockApi = createFakeSyncApi();
  await tap(/^Sign in,/);
  await fillSignIn('other.example.com');
  await tap('Cancel');
  expect(mockApi.calls).toEqual([]);
  await tap('Sign in');
  await tap('Copy records');
  expect(mockApi.readings).toHaveLength(1);
});

test('a restore brings only the ticked profiles, and a failed one can be run again', async () => {
  const [harbour, bakery] = [aProfile(), aProfile({ name: 'Bakery' })];
  mockApi.profiles = [harbour, bakery].map((profile) => profileToWire(profile, 1));
  mockApi.readings = [readingToWire({ ...aReading(harbour), seq: 1, deleted: false })];
  await launchApp();
  await signIn();
  await tap('Restore from backup');
  expect(button('Restore')).toBeDisabled();
  await press(screen.getByRole('checkbox', { name: /^Harbour Kitchen/ }));

  mockApi.failWith = ({ method }) => (method === 'listReadings' ? 500 : null);
  await tap('Restore');
  expect(screen.getByText('Restore did not finish')).toBeTruthy();
  mockApi.failWith = () => null;
  await tap('Restore');
  expect(screen.getByText('1 reading added')).toBeTruthy();

  await tap('Done');
  expect(button('Harbour Kitchen, Main line · 1 reading')).toBeTruthy();
  expect(screen.queryByText('Bakery')).toBeNull();
});

/** A restore of three pages has begun, and each takes a minute. */
async function startSlowRestore() {
  const profile = aProfile();
  mockApi.profiles = [profileToWire(profile, 1)];
  mockApi.readings = Array.from({ length: 250 }, (_, seq) =>
    readingToWire({ ...aReading(profile), seq, deleted: false }),
  );
  mockApi.delay = async ({ method }) =>
    method === 'listReadings' && new Promise((resolve) => setTimeout(resolve, MINUTE_MS));
  await launchApp();
  await signIn();
  await tap('Restore from backup');
  await press(screen.getByRole('checkbox', { name: /^Harbour Kitchen/ }));
  await tap('Restore');
}

test('a restore keeps the screen awake, and one that was stopped goes on with one tap', async () => {
  await startSlowRestore();
  expect(awakeTags.size).toBe(1);
  await tap('Stop');
  await elapse(MINUTE_MS);
  expect(screen.getByText('Restore stopped')).toBeTruthy();
  expect(awakeTags.size).toBe(0);

  await tap('Restore the rest');
  await elapse(3 * MINUTE_MS);
  expect(screen.getByText('Restore finished')).toBeTruthy();
  expect(screen.getByText('150 readings added')).toBeTruthy();
});

test('Back during a restore asks first, and the list then shows how much has arrived', async () => {
  await startSlowRestore();
  await tap('Back');
  await tap('Keep restoring');
  await elapse(MINUTE_MS);
  await tap('Back');
  await tap('Leave');
  await elapse(2 * MINUTE_MS);
  await tap('Restore from backup');
  expect(screen.getByText('250 readings · 200 readings on this phone · Main line')).toBeTruthy();
});

test('without Firebase, Settings says that diagnostics are not set up', async () => {
  await launchApp();
  await tap('Settings');
  expect(screen.getByRole('switch', { name: /Diagnostics are not set up/ })).not.toBeChecked();
});
