import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { pageOfReadings } from '../../src/db/readings/readings';
import type { Profile } from '../../src/domain/profile/profile';
import { DAY_MS, MINUTE_MS } from '../../src/domain/basics/time';
import { aProfile, chilledItems } from '../support/builders';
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
const hasButton = (name: string | RegExp) => screen.queryByRole('button', { name }) !== null;
const cardIsRed = () => (byId('readout').props.className as string).includes('bg-failGround');

async function openKitchen(changes: Partial<Profile> = {}, celsius?: number) {
  const profile = aProfile({ createdAt: 0, updatedAt: 0, ...changes });
  await seed(profile);
  if (celsius !== undefined) await rememberProbe(celsius);
  await launchApp();
  await openProfile();
  return () => pageOfReadings(records.sql, { profileId: profile.id }, 9);
}

async function atMilk(celsius?: number) {
  const stored = await openKitchen({}, celsius);
  await chooseUser();
  await chooseItem('Whole milk');
  await elapse(7000);
  return stored;
}

const FRIDGES: Partial<Profile> = {
  groups: [{ id: '6f1c1f0e-52a4-4c0b-9a57-0d0f5f3f6a11', name: 'Fridges', times: [12 * 60] }],
  items: chilledItems(['Fridge 1', 'Fridge 2']).map((item) => ({ ...item, group: 'Fridges' })),
};

test('the alert shows at once, but the card is red only for a settled probe that has moved', async () => {
  await atMilk(4);
  fakeBle.probe.setTemperature(9);
  await elapse(1000);
  expect([!!byId('limit-alert'), cardIsRed()]).toEqual([true, false]);
  await elapse(4000);
  expect(cardIsRed()).toBe(true);
  for (const step of ['Store Reading', 'Discarded', 'OK']) await tap(step);
  await elapse(5000);
  expect(byId('stability')).toHaveTextContent('Stable');
  expect([!!byId('limit-alert'), cardIsRed()]).toEqual([true, false]);
});

test('Store anyway is switched off when the probe crosses a limit', async () => {
  await atMilk(1);
  fakeBle.probe.setTemperature(4.9);
  await elapse(1000);
  await tap('Store Reading');
  expect(button('Store anyway')).toBeEnabled();
  fakeBle.probe.setTemperature(9);
  await elapse(1000);
  expect(button('Store anyway')).toBeDisabled();
});

test('on a pass the presets are folded away, a tap from view', async () => {
  const stored = await atMilk(4);
  await tap('Store Reading');
  expect(hasButton('Discarded')).toBe(false);
  await tap('Preset notes');
  await tap('Discarded');
  expect(await stored()).toMatchObject([{ result: 'P', note: 'Discarded' }]);
});

test('after a kill the Note sheet says why it is open, and has what was typed', async () => {
  await atMilk(9.2);
  await tap('Store Reading');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Door left open');
  await elapse(50);
  screen.unmount();
  await launchApp();
  await elapse(500);
  expect(screen.getByText('The app closed before this reading was stored')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Door left open');
});

test('a value typed before the name lapsed is stored without typing it again', async () => {
  const stored = await atMilk();
  await tap('Manual entry');
  fireEvent.changeText(byId('manual-value'), '3.5');
  jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await tap('Store Reading');
  await tap('Choose a user');
  await tap('Late shift');
  await tap('Store Reading');
  await tap('Skip note');
  expect(await stored()).toMatchObject([{ value: 3500, userName: 'Late shift' }]);
});

test('a probe that sends too seldom to be Stable says so, and what to do', async () => {
  await atMilk(4);
  fakeBle.probe.goSilent();
  for (let samples = 0; samples < 3; samples++) {
    await elapse(3000);
    await act(async () => fakeBle.probe.sendPacket('00008040'));
  }
  await elapse(0);
  expect(byId('stability')).toHaveTextContent('Too slow');
  expect(screen.getByText('Set the probe to send each second')).toBeOnTheScreen();
});

test('a fail is confirmed with OK alone, and its recheck is a chip that costs no tap', async () => {
  const stored = await atMilk();
  await enterManually('9');
  await tap('Discarded');
  expect(within(byId('confirmation')).getAllByRole('button')).toEqual([button('OK')]);
  await tap('OK');
  expect(hasButton(/^Recheck/)).toBe(false);
  expect(byId('today')).not.toHaveTextContent(/\d/);
  await chooseItem('Whole milk');
  expect(byId('item-picker')).toHaveTextContent(/Item 1 of 3Whole milk/);
  await tap('Recheck Whole milk');
  await elapse(2000);
  await enterManually('3');
  await tap('Skip note');
  const [recheck, fail] = await stored();
  expect(recheck?.about).toBe(fail?.id);
});

test('To do takes a corrective action for an open fail, and dismisses its recheck', async () => {
  await atMilk();
  await chooseItem('Potato salad');
  await enterManually('9');
  for (const step of ['Skip note', 'Skip anyway', 'OK', /^Potato salad failed/]) await tap(step);
  expect(screen.getByText('Add corrective action')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Note'), 'Binned');
  await tap('Save note');
  expect(byId('to-do-row')).toHaveTextContent(/Recheck Potato salad9\.0 °C at .* · Binned/);
  // The value never breaks before its unit.
  expect(byId('to-do-row')).toHaveTextContent(/9\.0\u00a0°C/, { normalizer: (text) => text });
  await tap('Dismiss: Recheck Potato salad');
  expect(screen.queryByText('To do')).toBeNull();
});

test('a fridge that failed earlier says so in the item box and on Today', async () => {
  await openKitchen(FRIDGES);
  await chooseUser();
  await chooseItem('Fridge 1');
  await enterManually('11.2');
  for (const step of ['Discarded', 'OK']) await tap(step);
  jest.setSystemTime(Date.now() + DAY_MS);
  await elapse(30_000);
  await chooseItem('Fridge 1');
  expect(byId('item-picker')).toHaveTextContent(/Fridge 1Failed yesterday .*, 11\.2 °C/);
  await tap('Today');
  expect(hasButton(/^Fridge 1, Failed yesterday/)).toBe(true);
});

test('the list of users stays open when a check falls due behind it', async () => {
  await openKitchen({ ...FRIDGES, groups: [{ ...FRIDGES.groups![0]!, times: [14 * 60] }] });
  await tap('Choose a user');
  jest.setSystemTime(Date.now() + 90 * MINUTE_MS);
  await elapse(31_000);
  await tap('Late shift');
  expect(byId('to-do-row')).toHaveTextContent(/Fridges, 14:00/);
});

test('a check starts from To do, and Not in use asks for a name when none is chosen', async () => {
  await openKitchen(FRIDGES);
  expect(byId('today')).toHaveTextContent(/1$/);
  await tap(/^Fridges, 12:00, Due/);
  expect(byId('item-picker')).toHaveTextContent(/Fridges, 12:00 · 1 of 2Fridge 1/);
  await tap('Not in use');
  await tap('Late shift');
  await tap('Not in use');
  expect(byId('item-picker')).toHaveTextContent(/Fridges, 12:00 · Not in use · Late shiftChoose an item/);
  expect(byId('today')).not.toHaveTextContent(/\d/);
});

test('a question offers its recent answers, and one of them takes one tap', async () => {
  const stored = await openKitchen({
    items: [{ ...chilledItems(['Delivery'])[0]!, ask: 'Which supplier?' }],
  });
  await chooseUser();
  await chooseItem('Delivery');
  await enterManually('3');
  fireEvent.changeText(byId('ask-value'), 'Dairy');
  for (const step of ['Skip note', 'OK']) await tap(step);
  await chooseItem('Delivery');
  await enterManually('2');
  await tap('Dairy');
  expect(byId('confirmation')).toHaveTextContent(/Delivery: Dairy2\.0 °C/);
  expect(await stored()).toMatchObject([{ answer: 'Dairy' }, { answer: 'Dairy' }]);
});

test('a list too short to scroll shows its first item while its last is selected', async () => {
  await openKitchen({ items: chilledItems(['Milk', 'Ham', 'Salad', 'Rice', 'Fish']) });
  await chooseItem('Fish');
  await chooseItem('Milk');
  expect(byId('item-picker')).toHaveTextContent(/Item 1 of 5Milk/);
});

test('a recheck that could not be dismissed says so until it is', async () => {
  await atMilk();
  await chooseItem('Potato salad');
  await enterManually('9');
  for (const step of ['Discarded', 'OK']) await tap(step);
  records.sql.raw.pragma('query_only = ON');
  await tap('Dismiss: Recheck Potato salad');
  records.sql.raw.pragma('query_only = OFF');
  for (const ms of [10_000, 5000]) await elapse(ms);
  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  await tap('Dismiss: Recheck Potato salad');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});
