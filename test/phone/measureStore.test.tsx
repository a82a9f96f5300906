import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { deletedReadings } from '../../src/db/readings/readings';
import { MINUTE_MS } from '../../src/domain/basics/time';
import type { Profile } from '../../src/domain/profile/profile';
import { COLORS } from '../../src/theme/tokens';
import { aProfile } from '../support/builders';
import { records } from './__mocks__/expo-sqlite';
import { fakeBle } from './__mocks__/react-native-ble-plx';
import {
  button,
  chooseItem,
  chooseUser,
  elapse,
  launchApp,
  openProfile,
  press,
  rememberProbe,
  seed,
  tap,
} from './support/app';

const byId = (testId: string) => screen.getByTestId(testId);
const storeLabel = () => within(button('Store Reading')).getByText('Store Reading');

async function openKitchen(celsius: number, changes?: Partial<Profile>) {
  const profile = aProfile(changes);
  await seed(profile);
  await rememberProbe(celsius);
  await launchApp();
  await openProfile();
  await elapse(7000);
  return () => deletedReadings(records.sql, { profileId: profile.id });
}

async function atMilk(celsius: number) {
  const deleted = await openKitchen(celsius);
  await chooseUser();
  await chooseItem('Whole milk');
  return deleted;
}

test('a disabled Store says what is missing, and a tap on it opens that list', async () => {
  await openKitchen(4);
  expect(button('Store Reading')).toBeDisabled();
  expect(button('Store Reading')).toHaveTextContent(/Choose a user first/);
  await tap('Store Reading');
  await tap('Late shift');
  expect(button('Store Reading')).toBeDisabled();
  expect(button('Store Reading')).toHaveTextContent(/Choose an item first/);
  await tap('Store Reading');
  await press(within(screen.getByLabelText('Items')).getByText('Whole milk'));
  expect(button('Store Reading')).toBeEnabled();
  expect(button('Store Reading')).toHaveTextContent('Store Reading');
});

test('after an idle half hour, a tap on Manual entry asks who is measuring', async () => {
  await atMilk(4);
  act(fakeBle.probe.switchOff);
  await elapse(30 * MINUTE_MS);
  await tap('Manual entry');
  await tap('Late shift');
  expect(button('Manual entry')).toBeEnabled();
});

test('with no users, a tap on Store opens the editor', async () => {
  await openKitchen(4, { users: [] });
  await tap('Store Reading');
  expect(button('Save')).toBeOnTheScreen();
});

test('Store is tonal while the value settles or has paused, and white at Stable', async () => {
  await atMilk(4);
  const expectLooks = (word: string, color: string) => {
    expect(byId('stability')).toHaveTextContent(word);
    expect(storeLabel()).toHaveStyle({ color });
    expect(button('Store Reading')).toBeEnabled();
  };
  expectLooks('Stable', COLORS.onAction);
  fakeBle.probe.setTemperature(2);
  await elapse(1000);
  expectLooks('Settling', COLORS.onTonal);
  await elapse(4000);
  expectLooks('Stable', COLORS.onAction);
  fakeBle.probe.goSilent();
  await elapse(2700);
  expectLooks('Settling', COLORS.onTonal);
});

test('a sample draws the readout again, and nothing else', async () => {
  await atMilk(4);
  await elapse(4000);
  // An element that is drawn again gets a new object for its props.
  const others = () =>
    [
      byId('user-picker'),
      byId('item-picker'),
      byId('today'),
      button('Store Reading'),
      button('View Readings'),
    ].map(({ props }) => props);
  const before = others();
  fakeBle.probe.setTemperature(4.1);
  await elapse(1000);
  expect(byId('live-value')).toHaveTextContent(/^4\.1/);
  expect(others().map((props, place) => props === before[place])).not.toContain(false);
});

test('with no item chosen, the readout says no more than Stable', async () => {
  await openKitchen(4);
  expect(byId('readout')).toHaveTextContent(/^4\.0.°C.?Stable/);
  fakeBle.probe.setTemperature(2);
  await elapse(1000);
  expect(screen.queryByTestId('stability')).toBeNull();
});

test('Stable has a tick on a pass, and none on a fail', async () => {
  await atMilk(4);
  const ticks = () => byId('stability-pill').findAllByProps({ name: 'check' });
  expect(ticks()).not.toEqual([]);
  fakeBle.probe.setTemperature(9);
  await elapse(5000);
  expect(byId('stability')).toHaveTextContent('Stable');
  expect(ticks()).toHaveLength(0);
});

test('Wrong reading needs a reason, stores the fail as deleted, and stays on the item', async () => {
  const deleted = await atMilk(22);
  for (const step of ['Store Reading', 'Wrong reading', 'Delete reading']) await tap(step);
  expect(screen.getByText('Pick a reason, or type one')).toBeOnTheScreen();
  await tap('Probe not in the food');
  await tap('Delete reading');
  expect(screen.getByText('Deleted: Whole milk, 22.0 °C')).toBeOnTheScreen();
  expect(byId('item-picker')).toHaveTextContent(/Whole milk/);

  for (const step of ['Store Reading', 'Wrong reading']) await tap(step);
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Showing a new cook');
  await tap('Delete reading');
  expect(await deleted()).toMatchObject([
    { amendments: [{ by: 'Early shift', reason: 'Showing a new cook' }] },
    { amendments: [{ by: 'Early shift', reasonCode: 'notInFood' }] },
  ]);
});

test('Reconnect and Manual entry are there from the first moment of Lost', async () => {
  await atMilk(4);
  act(fakeBle.probe.dropLink);
  await elapse(0);
  expect(byId('probe-status')).toHaveTextContent(/Lost/);
  expect(button('Manual entry')).toBeEnabled();
  await tap('Reconnect');
  await elapse(2000);
  expect(byId('probe-status')).toHaveTextContent(/Live/);
  expect(button('Store Reading')).toBeEnabled();
});

test('a probe that the phone no longer knows leads to pairing, as Reconnect cannot reach it', async () => {
  fakeBle.air.length = 0;
  await openKitchen(4);
  expect(screen.getByText('Pair the probe with this phone again.')).toBeOnTheScreen();
  await tap('Pair probe');
  expect(button('Find probe')).toBeOnTheScreen();
});

test('a line never breaks between a value and its unit', async () => {
  await atMilk(9.2);
  const asDrawn = { normalizer: (text: string) => text };
  expect(byId('readout')).toHaveTextContent(/0\.0 to 5\.0\u00a0°C.*4\.2\u00a0°C above/, asDrawn);
});
