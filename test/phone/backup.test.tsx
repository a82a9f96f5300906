import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Profile } from '../../src/domain/profile/profile';
import { MINUTE_MS } from '../../src/domain/basics/time';
import { createPhone } from '../support/backup';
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
  await tap('Skip note');
  await tap('OK');
  await tap('View Readings');
  await tap(/^Whole milk, Pass/);
  expect(screen.getByText('On this phone only')).toBeTruthy();
  expect(mockApi.readings()).toEqual([]);

  await setConnected(true);
  expect(screen.getByText('Backed up')).toBeTruthy();
  expect(mockApi.readings()).toMatchObject([{ labelSnapshot: 'Whole milk', valueC: 3, result: 'P' }]);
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
  expect(screen.getByText('The e-mail address or the password is wrong.')).toBeTruthy();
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

test('after a 401, Settings and Profiles ask for a new sign-in with the number waiting, and Measure in one line', async () => {
  await launchWithOneReading();
  mockApi.failWith = ({ method }) => (method === 'pushReading' ? 401 : null);
  await signIn();
  expect(button('Sign in again')).toBeTruthy();
  await tap('Back');
  expect(screen.getByText('1 reading waiting')).toBeTruthy();
  await openProfile();
  expect(button('Sign in again')).toBeTruthy();
  expect(screen.queryByText('1 reading waiting')).toBeNull();
  await tap('Back');

  mockApi.failWith = () => null;
  await tap('Sign in again');
  await fillSignIn();
  expect(screen.queryByText('Backup has stopped')).toBeNull();
  expect(mockApi.readings()).toHaveLength(1);
});

test('a failed backup gives its reason, and "Back up now" tries again', async () => {
  await launchWithOneReading();
  mockApi.failWith = ({ method }) => (method === 'pushReading' ? 503 : null);
  await signIn();
  expect(screen.getByText('The server says: Error 503')).toBeTruthy();

  mockApi.failWith = () => null;
  await tap('Back up now');
  expect(screen.getByText('Nothing waiting')).toBeTruthy();
  expect(screen.queryByText('The server says: Error 503')).toBeNull();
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
  expect(mockApi.readings()).toHaveLength(1);
});

/** Another phone, which has backed up these profiles and so many readings of the first. */
async function otherPhone(profiles: Profile[], count = 1) {
  const phone = await createPhone(() => mockApi);
  for (const profile of profiles) await phone.save(profile);
  await phone.store(...Array.from({ length: count }, () => aReading(profiles[0]!)));
  await phone.signIn();
  return phone;
}

async function tickHarbour() {
  await launchApp();
  await signIn();
  await tap('Restore from backup');
  expect(button('Restore')).toBeDisabled();
  await press(screen.getByRole('checkbox', { name: /^Harbour Kitchen/ }));
}

test('a restore brings only the ticked profiles, and a failed one can be run again', async () => {
  await otherPhone([aProfile(), aProfile({ name: 'Bakery' })]);
  await tickHarbour();
  mockApi.failWith = ({ method }) => (method === 'fetchNews' ? 500 : null);
  await tap('Restore');
  expect(screen.getByText('Could not restore')).toBeTruthy();
  mockApi.failWith = () => null;
  await tap('Restore');
  expect(screen.getByText('Restore finished')).toBeTruthy();

  await tap('Done');
  expect(button('Harbour Kitchen, Main line · 1 reading')).toBeTruthy();
  expect(screen.queryByText('Bakery')).toBeNull();
});

test('a restore offers the unit of its kitchen', async () => {
  await otherPhone([aProfile({ items: aProfile().items.map((item) => ({ ...item, unit: 'F' })) })]);
  await tickHarbour();
  await tap('Restore');
  await press(await screen.findByRole('checkbox', { name: /^Switch the app to °F/ }));
  await tap('Done');
  await tap('Settings');
  expect(screen.getByText(/^Within ±.*°F/)).toBeTruthy();
});

test('"End restore" is offered only when the restore cannot go on, and asks first', async () => {
  await otherPhone([aProfile()], 150);
  await tickHarbour();
  let pages = 0;
  mockApi.failWith = ({ method }) => (method === 'fetchNews' && ++pages >= 3 ? 503 : null);
  await tap('Restore');
  await tap('Done');
  await tap(/^Harbour Kitchen,/);
  await screen.findByText('Restore not finished');
  expect(screen.queryByText('End restore')).toBeNull();

  await tap('Back');
  await tap('Settings');
  await tap('Sign out');
  await tap('Sign out');
  await tap('Back');
  await tap(/^Harbour Kitchen,/);
  await tap('End restore');
  expect(screen.getByText('Go on without the rest?')).toBeTruthy();
  await tap('Go on without the rest');
  expect(screen.queryByText('Restore not finished')).toBeNull();
});

test('a restore keeps the screen awake, and once left it says on Profiles that it is unfinished', async () => {
  await otherPhone([aProfile()], 150);
  await tickHarbour();
  let pages = 0;
  mockApi.failWith = ({ method }) => (method === 'fetchNews' && ++pages === 3 ? 503 : null);
  await tap('Restore');
  expect(screen.getByText('Restore paused. The app will try again.')).toBeTruthy();
  expect(awakeTags.size).toBe(1);

  await tap('Done');
  expect(awakeTags.size).toBe(0);
  expect(button('Harbour Kitchen, Main line · 0 readings · Restore not finished')).toBeTruthy();
  await elapse(30_000);
  expect(
    await screen.findByRole('button', { name: 'Harbour Kitchen, Main line · 150 readings' }),
  ).toBeTruthy();
});

test('a sign-in that is lost on Restore leaves no trace once it is renewed', async () => {
  await otherPhone([aProfile()]);
  await tickHarbour();
  mockApi.tokens.clear();
  await tap('Restore');
  await tap('Sign in again');
  await fillSignIn();
  expect(screen.queryByText(/Sign in again|Could not restore/)).toBeNull();
  await tap('Restore');
  expect(screen.getByText('Restore finished')).toBeTruthy();
});

test('Back and Discard during a slow sign-in leave the phone signed out', async () => {
  await launchWithOneReading();
  mockApi.delay = () => new Promise((resolve) => setTimeout(resolve, 5000));
  await signIn();
  await tap('Back');
  await tap('Discard');
  await elapse(MINUTE_MS);
  expect(button(/^Sign in,/)).toBeTruthy();
  expect([keychain.size, mockApi.tokens.size, mockApi.profiles]).toEqual([0, 0, []]);
});

test('Profiles shows a backup that has failed for over an hour, and Sign out names all that waits', async () => {
  await launchWithOneReading();
  mockApi.failWith = ({ method }) => (method === 'login' ? null : 503);
  await signIn();
  await tap('Back');
  await elapse(55 * MINUTE_MS);
  expect(screen.queryByText('Backup has failed for over an hour')).toBeNull();
  await elapse(15 * MINUTE_MS);
  await tap('See why');
  await tap('Sign out');
  expect(screen.getByText('1 reading and 1 other change not backed up yet')).toBeTruthy();
});

test("another phone's limit reaches an open profile within a minute, and is pointed out once", async () => {
  const profile = aProfile();
  const other = await otherPhone([profile]);
  await tickHarbour();
  await tap('Restore');
  await tap('Done');
  await tap(/^Today at Harbour Kitchen/);
  await other.edit(profile.id, ({ items }) => ({
    items: items.map((item, n) => (n ? item : { ...item, high: 4000 })),
  }));
  await elapse(MINUTE_MS);
  expect(await screen.findByText(/^Whole milk: 0.0 to 4.0 °C, instead of 0.0 to 5.0 °C/)).toBeTruthy();
  expect(screen.getByText(/^Limits have changed/)).toBeTruthy();
  await tap('Got it');
  await tap('Back');
  expect(screen.queryByText(/^Limits have changed/)).toBeNull();
});

test("the editor takes up a check time that another phone has just added, so that both phones' times stand", async () => {
  const profile = aProfile({ groups: [{ id: aProfile().id, name: 'Fridges', times: [420] }] });
  const other = await otherPhone([profile]);
  await tickHarbour();
  await tap('Restore');
  await tap('Done');
  await other.edit(profile.id, ({ groups }) => ({ groups: [{ ...groups[0]!, times: [420, 900] }] }));
  await other.backup.backUpNow();
  await tap('Edit Harbour Kitchen');
  await elapse(1000);
  await press(screen.getByRole('tab', { name: 'Items' }));
  await tap('Groups and times');
  await tap(/^Fridges/);
  expect(screen.getByLabelText('Times')).toHaveDisplayValue('07:00, 15:00');
  fireEvent.changeText(screen.getByLabelText('Times'), '07:00, 15:00, 22:00');
  await tap('Done');
  await tap('Close');
  await tap('Save');
  await elapse(1000);
  await other.backup.backUpNow();
  expect((await other.profile(profile.id)).groups[0]!.times).toEqual([420, 900, 1320]);
  expect(screen.queryByText(/^Check times have changed/)).toBeNull();
});

test('without Firebase, Settings says that diagnostics are not set up', async () => {
  await launchApp();
  await tap('Settings');
  expect(screen.getByRole('switch', { name: /Diagnostics are not set up/ })).not.toBeChecked();
});
