// How much the whole app asks of its database. The counts are exact, so they can be held here.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { aProfile, NOON } from '../support/builders';
import { fridgesAt } from '../support/dayFacts';
import { countStatements } from '../support/sqlite';
import { ACCOUNT, createFakeSyncApi, type FakeSyncApi } from '../support/syncApi';
import { records } from './__mocks__/expo-sqlite';
import {
  chooseItem,
  chooseUser,
  elapse,
  enterManually,
  launchApp,
  openProfile,
  seed,
  tap,
} from './support/app';

let mockApi: FakeSyncApi;
jest.mock('../../src/platform/httpSyncApi', () => ({ createHttpSyncApi: () => mockApi }));

async function launchWith(profiles: number) {
  const made = { createdAt: NOON - 9 * DAY_MS, updatedAt: NOON - 9 * DAY_MS };
  for (let n = 0; n < profiles; n++)
    await seed(aProfile({ name: `Kitchen ${n}`, ...fridgesAt('07:00', '12:00'), ...made }));
  await launchApp();
  await elapse(5000);
}

async function statementsOf(job: () => Promise<unknown>) {
  const count = countStatements(records.sql);
  await job();
  return count();
}

async function idleMinute() {
  for (let quarter = 0; quarter < 4; quarter++) await elapse(MINUTE_MS / 4);
}

/** Through to the planning of reminders that follows it. */
async function storePass() {
  await enterManually('3');
  await tap('Skip note');
  expect(screen.getByText(/^Next: /)).toBeOnTheScreen();
  await elapse(4000);
}

test.each([1, 30])(
  'a reading takes at most 25 statements with %i profiles on the phone',
  async (profiles) => {
    await launchWith(profiles);
    await openProfile('Kitchen 0');
    await chooseUser();
    await chooseItem('Walk-in');
    // A kitchen's first reading also notes its time zone.
    await storePass();
    expect(await statementsOf(storePass)).toBeLessThanOrEqual(25);
  },
);

test('an idle minute on Profiles takes at most 60 statements with 30 profiles', async () => {
  await launchWith(30);
  expect(await statementsOf(idleMinute)).toBeLessThanOrEqual(60);
});

test('an idle minute on Measure takes at most 10 statements, with the backup’s look for news', async () => {
  mockApi = createFakeSyncApi();
  jest.mocked(NetInfo).addEventListener.mockImplementation((listener) => {
    listener({ isConnected: true } as NetInfoState);
    return () => {};
  });
  await launchWith(1);
  await tap('Settings');
  await tap(/^Sign in,/);
  fireEvent.changeText(screen.getByLabelText('Server address'), 'backup.example.com');
  fireEvent.changeText(screen.getByLabelText('E-mail'), ACCOUNT.email);
  fireEvent.changeText(screen.getByLabelText('Password'), ACCOUNT.password);
  await tap('Sign in');
  await tap('Back');
  await openProfile('Kitchen 0');
  await elapse(5000);
  const fetchNews = jest.spyOn(mockApi, 'fetchNews');
  expect(await statementsOf(idleMinute)).toBeLessThanOrEqual(10);
  expect(fetchNews).toHaveBeenCalledTimes(1);
});
