import { act, screen } from '@testing-library/react-native';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';

import { insertEntries } from '../../src/db/journal/entries';
import { stampOf } from '../../src/domain/basics/time';
import { aProfile, aReading, NOON } from '../support/builders';
import { aBatchStart, aCoolingItem } from '../support/cooling';
import { aGroup, inGroup } from '../support/dayFacts';
import { notifications } from './__mocks__/expo-notifications';
import { records } from './__mocks__/expo-sqlite';
import { chooseUser, elapse, enterManually, launchApp, openProfile, press, seed, tap } from './support/app';

// The notifier reads the version as it loads.
jest.mock('../../src/platform/notifier', () => {
  const { Platform } = jest.requireActual('react-native');
  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  return jest.requireActual('../../src/platform/notifier');
});

beforeEach(notifications.reset);

const MINUTE = 60_000;
const SOON = NOON + 10 * MINUTE;
const localTime = (instant: number) => new Date(instant).toTimeString().slice(0, 5);
const timedKitchen = () =>
  aProfile({ items: inGroup('Fridges', ['Walk-in']), groups: [aGroup('Fridges', [localTime(SOON)])] });
const pending = () => [...notifications.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date);

async function start() {
  await launchApp();
  await elapse(3000);
}

test('a checklist with no times never asks for notifications, and Settings says nothing of them', async () => {
  await seed(aProfile());
  await start();
  await tap('Settings');
  expect([notifications.timesAsked, pending(), screen.queryByText('Reminders')]).toEqual([0, [], null]);
});

test('a tap on the reminder that started the app opens its check, and doing the check takes it back', async () => {
  await seed(timedKitchen());
  await start();
  const [first] = pending();
  expect([notifications.timesAsked, pending().length, first!.trigger.date]).toEqual([1, 8, SOON]);
  expect(first!.content.body).toBe('Harbour Kitchen · Check due');
  expect(await notifications.handler!.handleNotification(null as never)).toMatchObject({
    shouldShowBanner: true,
  });

  await screen.unmountAsync();
  notifications.tap(first!);
  await start();
  expect(screen.getByTestId('item-picker')).toHaveTextContent(/Fridges.*Walk-in/);
  await chooseUser();
  await enterManually('3');
  await tap('Skip note');
  await elapse(4000);
  expect([pending().length, pending()[0]!.trigger.date > SOON]).toEqual([7, true]);

  await screen.unmountAsync();
  await start();
  expect(screen.queryByTestId('item-picker')).toBeNull();
});

test('a tap waits for the reading under way, and then opens its batch', async () => {
  const item = aCoolingItem();
  const profile = timedKitchen();
  await seed({ ...profile, items: [...profile.items, item] });
  await insertEntries(records.sql, [
    aBatchStart(profile.id, { itemId: item.id, ...stampOf(new Date(NOON)) }),
  ]);
  await start();
  const cooling = pending().filter(({ content }) => content.title === 'Cooling: chicken stock');
  expect(cooling.map(({ trigger }) => (trigger.date - NOON) / MINUTE)).toEqual([60, 100, 120]);

  act(() => notifications.tap(pending()[0]!));
  await elapse(1000);
  await chooseUser();
  await enterManually('3');
  act(() => notifications.tap(cooling[0]!));
  await elapse(1000);
  expect(screen.getByTestId('item-picker', { includeHiddenElements: true })).toHaveTextContent(/Walk-in/);
  await tap('Skip note');
  await elapse(4000);
  expect(screen.getByTestId('item-picker')).toHaveTextContent(/chicken stock/);
});

test.each([
  ['whose item has left the list', {}],
  ['in practice', { practice: true, groups: [aGroup('Fridges', [localTime(SOON)])] }],
])('a batch %s has its reminders', async (_, lists) => {
  const profile = aProfile({ items: inGroup('Fridges', ['Walk-in']), ...lists });
  await seed(profile);
  await insertEntries(records.sql, [aBatchStart(profile.id, stampOf(new Date(NOON)))]);
  await start();
  expect(pending().map(({ trigger }) => (trigger.date - NOON) / MINUTE)).toEqual([60, 100, 120]);
});

test('a tap waits for a sheet that is being typed in', async () => {
  const profile = timedKitchen();
  await seed(profile, [aReading(profile)]);
  await start();
  await openProfile();
  await tap('View Readings');
  await press(screen.getAllByTestId('reading-row').at(-1)!);
  await tap('Add note');
  act(() => notifications.tap(pending()[0]!));
  await elapse(1000);
  expect(screen.getByText('Save note')).toBeOnTheScreen();
});

test('refused, the app works and says so in Settings; and a profile can be turned off', async () => {
  notifications.answer = 'refused';
  await seed(timedKitchen());
  await start();
  await tap('Settings');
  expect([pending(), notifications.timesAsked]).toEqual([[], 1]);
  expect(screen.getByText('Notifications are not allowed')).toBeOnTheScreen();

  notifications.permission = 'granted';
  const toggle = async () => {
    await press(screen.getByRole('switch', { name: /^Harbour Kitchen/ }));
    await elapse(3000);
    return pending().length;
  };
  expect([await toggle(), await toggle(), await toggle()]).toEqual([0, 8, 0]);
});

test('a start keeps a reminder that is under an hour late, and drops those that are no longer planned', async () => {
  await seed(timedKitchen());
  await start();
  const late = pending()[0]!;
  notifications.pending.set('stale', { ...late, identifier: 'stale' });
  await screen.unmountAsync();
  jest.setSystemTime(SOON + 50 * MINUTE);
  await start();
  expect(pending().filter(({ trigger }) => trigger.date === SOON)).toEqual([late]);
  expect(pending().at(-1)!.content.body).toMatch(/Open the app to keep getting reminders/);
});

if (Platform.OS === 'android') {
  test('reminders vibrate, also on a phone that has the earlier, silent channel', async () => {
    notifications.channels.set('reminders', {});
    await seed(timedKitchen());
    await start();
    expect([...notifications.channels]).toMatchObject([
      [pending()[0]!.trigger.channelId, { enableVibrate: true }],
    ]);
  });

  test('Settings leads to "Alarms & reminders", and on the return every reminder becomes exact', async () => {
    const listeners = new Set<(state: AppStateStatus) => void>();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => void listeners.delete(listener) };
    });
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await seed(timedKitchen());
    await start();
    await tap('Settings');
    await press(screen.getByRole('button', { name: /^Get reminders on time/ }));
    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');

    act(() => listeners.forEach((listener) => listener('background')));
    await elapse(1000);
    notifications.exactAllowed = true;
    act(() => listeners.forEach((listener) => listener('active')));
    await elapse(1000);
    expect(pending().map(({ exact }) => exact)).toEqual(Array(8).fill(true));
  });
}
