import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Vibration } from 'react-native';

import { COLORS } from '../../src/theme/tokens';
import { aProfile } from '../support/builders';
import { buzzes } from './__mocks__/expo-haptics';
import { awakeTags } from './__mocks__/expo-keep-awake';
import { records } from './__mocks__/expo-sqlite';
import { fakeBle } from './__mocks__/react-native-ble-plx';
import {
  button,
  chooseItem,
  chooseUser,
  elapse,
  enterManually,
  launchApp,
  openProfile,
  rememberProbe,
  seed,
  tap,
} from './support/app';

const byId = (testId: string) => screen.getByTestId(testId);
const stored = () =>
  records.sql.raw
    .prepare(
      'SELECT value, result, text AS source, note FROM readings JOIN words ON key = source ORDER BY seq',
    )
    .all();

/** Opens Measure on Whole milk (0 to 5 °C), with a settled probe when a temperature is given. */
async function measureMilk(celsius?: number) {
  await seed(aProfile());
  if (celsius !== undefined) await rememberProbe(celsius);
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  await elapse(7000);
}

test('acceptance 1: a fresh install has no profiles, and offers both ways to get one', async () => {
  await launchApp();
  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  expect(button('New profile')).toBeEnabled();
  expect(button('Import checklist')).toBeEnabled();
});

test('acceptance 4: 4.0 °C is confirmed as P, and its row is in the normal colour', async () => {
  await measureMilk(4);
  expect(byId('stability')).toHaveTextContent('Stable');
  await tap('Store Reading');
  await tap('Skip note');
  expect(byId('confirmation')).toHaveTextContent(/Whole milk4\.0 °CP/);
  await tap('OK');
  expect(byId('item-picker')).toHaveTextContent(/Item 2 of 3Sliced ham/);
  await tap('View Readings');
  expect(byId('reading-row')).toHaveTextContent('Whole milkP6 Jan12:014.0 °C');
  expect(within(byId('reading-row')).getByText('4.0 °C')).toHaveStyle({ color: COLORS.ink });
});

test('acceptance 5: 9.2 °C is red with an alert, asks for a corrective action, and gives a red F row', async () => {
  jest.spyOn(Vibration, 'vibrate').mockReset();
  await measureMilk(9.2);
  expect(byId('live-value')).toHaveStyle({ color: COLORS.fail });
  expect(byId('limit-alert')).toHaveTextContent(/Too warm: 4\.2 °C above the limit/);
  expect(buzzes).toEqual(['medium']);
  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  await tap('Store Reading');
  expect(screen.getByText('Add corrective action?')).toBeOnTheScreen();
  await tap('Discarded');
  await tap('OK');
  await chooseItem('Whole milk');
  expect(button('Recheck Whole milk')).toBeEnabled();
  await tap('View Readings');
  expect(within(byId('reading-row')).getByText('9.2 °C')).toHaveStyle({ color: COLORS.fail });
  await tap(/^Whole milk, Fail, 9\.2 °C/);
  expect(screen.getByText('Discarded')).toBeOnTheScreen();
  expect(screen.getByText('Probe: 12345678 ThermapenBlue')).toBeOnTheScreen();
});

test('acceptance 7: with no probe Store is disabled, and a manual 3 is saved as manual', async () => {
  await measureMilk();
  expect(byId('probe-status')).toHaveTextContent(/Not paired/);
  expect(button('Store Reading')).toBeDisabled();
  await enterManually('3');
  await tap('Skip note');
  expect(stored()).toEqual([{ value: 3000, result: 'P', source: 'manual', note: null }]);
});

test.each(['switchOff', 'goSilent'] as const)(
  'acceptance 8: within 5 s of %s it is Lost, and Store is disabled',
  async (how) => {
    await measureMilk(4);
    expect(awakeTags.size).toBe(1);
    expect(button('Store Reading')).toBeEnabled();
    act(fakeBle.probe[how]);
    await elapse(5000);
    expect(byId('probe-status')).toHaveTextContent(/Lost/);
    expect(byId('live-value')).not.toHaveTextContent(/\d/);
    expect(button('Store Reading')).toBeDisabled();
    await elapse(0);
    expect(awakeTags.size).toBe(0);
  },
);

test('with Bluetooth refused there is a banner, and manual entry still works', async () => {
  await measureMilk(4);
  screen.unmount();
  fakeBle.setPermission('refused');
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  expect(screen.getByText('Bluetooth permission refused')).toBeOnTheScreen();
  expect(button('Manual entry')).toBeEnabled();
});

test('a bad typed value keeps its text and gets its error, and 120 asks which unit was meant', async () => {
  await measureMilk();
  await enterManually('4.5.1');
  expect(screen.getByText(/Enter the temperature as a number/)).toBeOnTheScreen();
  expect(byId('manual-value')).toHaveDisplayValue('4.5.1');
  fireEvent.changeText(byId('manual-value'), '120');
  await tap('Store Reading');
  await tap('Store as 120 °F');
  await tap('Discarded');
  expect(stored()).toMatchObject([{ value: 48_889, result: 'F' }]);
});

test('Back on the Note sheet acts as Skip note, and at its question returns to the typed note', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const goBack = async () => {
    await elapse(0);
    act(() => expect(listen.mock.lastCall![1]()).toBe(true));
    await elapse(500);
  };
  await measureMilk(9.2);
  await tap('Store Reading');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Door open');
  await goBack();
  expect(button('Skip anyway')).toBeOnTheScreen();
  await goBack();
  expect(stored()).toEqual([]);
  await tap('Save note');
  expect(stored()).toMatchObject([{ value: 9200, result: 'F', note: 'Door open' }]);
});

test('the warning over a frozen pass says so when the probe has since left the limits', async () => {
  await measureMilk(1);
  fakeBle.probe.setTemperature(4);
  await elapse(1000);
  await tap('Store Reading');
  expect(screen.getByText('Now 4.0 °C')).toBeOnTheScreen();
  fakeBle.probe.setTemperature(7.5);
  await elapse(1000);
  expect(screen.getByText('Now 7.5 °C, outside the limits')).toBeOnTheScreen();
});

test('after a kill on the Note sheet, the app opens on that sheet', async () => {
  await measureMilk(9.2);
  await tap('Store Reading');
  screen.unmount();
  await launchApp();
  await elapse(500);
  expect(screen.getByText('Early shift · 6 Jan 2027 12:01')).toBeOnTheScreen();
  await tap('Discarded');
  expect(stored()).toEqual([{ value: 9200, result: 'F', source: 'probe', note: 'Discarded' }]);
});

test('a failed write says Not saved, and Retry stores the reading', async () => {
  await measureMilk(4);
  records.sql.raw.pragma('query_only = ON');
  await tap('Store Reading');
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  records.sql.raw.pragma('query_only = OFF');
  await tap('Retry');
  await tap('Skip note');
  expect(stored()).toHaveLength(1);
});

test('a probe set to °F stores nothing until it has been seen to agree', async () => {
  await measureMilk(4);
  fakeBle.probe.configure({ unit: 'F' });
  await elapse(7000);
  expect(button('Store Reading')).toBeDisabled();
  await tap('Check');
  expect(screen.getByText('39.2 °F')).toBeOnTheScreen();
  await tap('Yes, the same');
  expect(button('Store Reading')).toBeEnabled();
});

test('a profile with no users links to the editor', async () => {
  await seed(aProfile({ users: [] }));
  await launchApp();
  await openProfile();
  expect(button('Add users')).toBeEnabled();
});

test('records from a newer version get a plain screen, and are left as they are', async () => {
  await seed(aProfile());
  records.sql.raw.pragma('user_version = 99');
  const before = records.sql.raw.serialize();
  await launchApp();
  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(records.sql.raw.serialize().equals(before)).toBe(true);
});
