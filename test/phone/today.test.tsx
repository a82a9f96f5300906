import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Reading } from '../../src/domain/readings/reading';
import { MINUTE_MS } from '../../src/domain/basics/time';
import { aProfile, aReading } from '../support/builders';
import { at, fridgesAt, TODAY } from '../support/dayFacts';
import { records } from './__mocks__/expo-sqlite';
import { fakeBle } from './__mocks__/react-native-ble-plx';
import { button, elapse, launchApp, press, rememberProbe, seed, tap } from './support/app';

/** It is 12:01, in a kitchen that has had checks at 07:00 and 12:00 for a week. */
async function launchKitchen(...readings: Partial<Reading>[]) {
  const made = at('12:00', TODAY - 7).instant;
  const profile = aProfile({ ...fridgesAt('07:00', '12:00'), createdAt: made, updatedAt: made });
  await seed(
    profile,
    readings.map((changes) => aReading(profile, changes)),
  );
  await launchApp();
}

const openToday = () => tap(/^Today at Harbour Kitchen/);
const chooseDay = (name: RegExp) => press(screen.getByRole('radio', { name }));

async function signAs(name: string, confirmLabel: string) {
  await tap('Who is signing?');
  await press(screen.getByRole('radio', { name }));
  await tap(confirmLabel);
}

test("a profile's card follows the clock, and opens Today without touching Bluetooth", async () => {
  await rememberProbe(4);
  await launchKitchen({ ...at('07:02'), value: 9600, note: 'Door closed' });
  expect(screen.getByTestId('today-line')).toHaveTextContent(
    /^\W*Walk-in failing · Fridges due · 1 check missed · Yesterday: 2 checks missed/,
  );
  await elapse(29 * MINUTE_MS);
  await elapse(100);
  expect(screen.getByTestId('today-line')).toHaveTextContent(/Fridges overdue/);

  await openToday();
  expect(screen.queryByTestId('open-fail')).toBeNull();
  expect(screen.getByText('Failed today 07:02, 9.6 °C')).toBeOnTheScreen();
  const [morning, noon] = screen.getAllByTestId('check-row');
  expect(morning).toHaveTextContent(/Missed · 2 of 3 not measured/);
  expect(noon).toHaveTextContent(/Overdue · 0 of 3/);
  expect(fakeBle.hasManager()).toBe(false);
});

test("the day's rows do not wait for the rest of the week", async () => {
  await launchKitchen();
  const { getAllAsync } = records.sql;
  let finishWeek = () => {};
  const week = new Promise<void>((resolve) => (finishWeek = resolve));
  records.sql.getAllAsync = async (source, params) => {
    if (params.includes(TODAY - 7)) await week;
    return getAllAsync(source, params);
  };
  await openToday();
  expect(screen.getAllByTestId('check-row')).toHaveLength(2);
  expect(screen.queryAllByRole('radio', { name: /2 missed/ })).toHaveLength(0);

  finishWeek();
  await elapse(100);
  expect(screen.getAllByRole('radio', { name: /2 missed/ })).toHaveLength(6);
});

test('an older fail is unfolded on Today, and closes when its action is noted', async () => {
  await launchKitchen({ ...at('15:00', TODAY - 3), value: 9600 });
  await openToday();
  expect(screen.queryByTestId('open-fail')).toBeNull();
  await tap(/^1 older fail/);
  expect(within(screen.getByTestId('open-fail')).queryByRole('button', { name: 'Recheck' })).toBeNull();
  await tap('Add an action');
  await press(screen.getByRole('checkbox', { name: 'Discarded' }));
  await signAs('Late shift', 'Save note');
  expect(screen.queryByText('Open fails')).toBeNull();
});

test('a past day is closed, signed off, and shows a change when Closed is taken back', async () => {
  await launchKitchen(at('15:00', TODAY - 2));
  await openToday();
  await chooseDay(/^Mon.*2 missed/);
  await tap('Menu');
  expect(button('Closed')).toBeDisabled();
  await tap('Cancel');

  await chooseDay(/^Tue.*2 missed/);
  await tap('Menu');
  await tap('Closed');
  await signAs('Late shift', 'Confirm');
  expect(screen.getByText(/^Closed \(said afterwards by Late shift, 6 Jan/)).toBeOnTheScreen();

  await tap('Sign off day');
  fireEvent.changeText(screen.getByLabelText('Comment, if any'), 'Burst pipe');
  await tap('Cancel');
  await tap('Keep editing');
  await signAs('Early shift', 'Sign off');
  expect(screen.getByText(/^Early shift, 6 Jan .* · Burst pipe$/)).toBeOnTheScreen();
  expect(screen.queryByText('Changed since sign-off')).toBeNull();

  await tap('Undo');
  await signAs('Late shift', 'Undo');
  expect(screen.getByText('Changed since sign-off')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Tue.*2 missed, Changed/ })).toBeChecked();
});

test('a past day lists its fails, and a double click signs it once', async () => {
  await launchKitchen({ ...at('15:00', TODAY - 1), value: 9600, note: 'Discarded' });
  await openToday();
  await chooseDay(/^Tue.*1 failed/);
  expect(screen.getByTestId('fail-row')).toHaveTextContent(/9\.6 °C at 15:00 · Discarded/);
  await tap('Sign off day');
  await tap('Who is signing?');
  await press(screen.getByRole('radio', { name: 'Late shift' }));
  fireEvent.press(button('Sign off'));
  fireEvent.press(button('Sign off'));
  await elapse(1000);
  expect(screen.getAllByText('Signed off')).toHaveLength(1);
});

test('Measure says that today is marked Closed', async () => {
  await launchKitchen();
  await openToday();
  await tap('Menu');
  await tap('Closed');
  await signAs('Late shift', 'Confirm');
  await tap('Back');
  await tap(/^Harbour Kitchen/);
  expect(screen.getByText('Today is marked Closed')).toBeOnTheScreen();
});

test('a day to come can be closed and cannot be signed off', async () => {
  await launchKitchen();
  await openToday();
  await tap('Week after');
  expect(button('Sign off day')).toBeDisabled();
  await tap('Menu');
  await tap('Closed');
  await signAs('Late shift', 'Confirm');
  expect(screen.getByText(/^Closed \(Late shift, 6 Jan/)).toBeOnTheScreen();
});

test('of many checks, those that are waiting or missed come first and the rest are a tap away', async () => {
  const hours = Array.from({ length: 14 }, (_, n) => `${10 + n}:00`);
  await seed(aProfile({ ...fridgesAt(...hours), updatedAt: at('09:00').instant }));
  await launchApp();
  await openToday();
  const states = () =>
    screen.getAllByTestId('check-row').map((row) => within(row).getByText(/^(Due|Missed|Later)/));
  expect(states().flatMap(({ props }) => props.children)).toEqual([
    'Due · 0 of 3',
    'Missed · 3 of 3 not measured',
    'Missed · 3 of 3 not measured',
  ]);
  await tap('Show all 14 checks');
  expect(states()).toHaveLength(14);
});
