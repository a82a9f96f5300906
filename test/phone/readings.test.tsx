import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Reading } from '../../src/domain/readings/reading';
import { aProfile, aReading, NOON } from '../support/builders';
import { records } from './__mocks__/expo-sqlite';
import { button, chooseUser, launchApp, openProfile, press, seed, tap } from './support/app';

const profile = aProfile();
const rows = () => screen.queryAllByTestId('reading-row');

async function viewReadings(...readings: Partial<Reading>[]) {
  await seed(
    profile,
    readings.map((reading) => aReading(profile, reading)),
  );
  await launchApp();
  await openProfile();
  await tap('View Readings');
}

test('rows are newest first, short on screen and whole to a screen reader', async () => {
  await viewReadings(
    { instant: NOON - 1 },
    { label: 'Tuna mayonnaise', value: 5020, source: 'manual', note: 'Discarded' },
  );
  expect(rows()).toHaveLength(2);
  expect(rows()[0]).toHaveTextContent(
    /^Tuna mayonna…F6 Jan12:005\.0 °Cmanual5\.02 °C is above 5\.00 °C · Discarded/,
  );
  expect(rows()[0]).toHaveAccessibleName(
    'Tuna mayonnaise, Fail, 5.02 °C, 6 Jan 2027 12:00, manual entry, Discarded',
  );
  await press(rows()[0]!);
  expect(screen.getByText('5.02 °C is above 5.00 °C')).toBeOnTheScreen();
});

test('a long record is not loaded whole', async () => {
  const read = jest.spyOn(records.sql, 'getAllAsync');
  await viewReadings(...Array.from({ length: 500 }, (_, n) => ({ instant: NOON - (n + 1) * 86_400_000 })));
  expect(screen.getByText('500 readings, 0 failed')).toBeOnTheScreen();
  const sizes = await Promise.all(read.mock.results.map(async ({ value }) => (await value).length));
  expect(Math.max(...sizes)).toBeLessThan(100);
});

const choose = (role: 'radio' | 'checkbox', name: string) => press(screen.getByRole(role, { name }));

test('a later note asks who is signing, and is added even to a note that is already full', async () => {
  const full = 'x'.repeat(200);
  await viewReadings({ note: full });
  await press(rows()[0]!);
  await tap('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Binned');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save note');
  await choose('radio', 'Late shift');
  await tap('Save note');
  expect(screen.getByText(`${full}\nBinned (Late shift, 6 Jan 12:01)`)).toBeOnTheScreen();
});

test('a preset is only selected until Save note, which signs with the current user and mends the row', async () => {
  await viewReadings({ value: 9000 });
  await tap('Back');
  await chooseUser('Late shift');
  await tap('View Readings');
  expect(rows()[0]).toHaveTextContent(/No action recorded$/);
  await press(rows()[0]!);
  await tap('Add note');
  await choose('checkbox', 'Moved to walk-in chiller');
  await tap('Cancel');
  await tap('Add note');
  await choose('checkbox', 'Discarded');
  expect(button('Signed by Late shift')).toBeOnTheScreen();
  await tap('Save note');
  expect(screen.getByText('Discarded (Late shift, 6 Jan 12:01)')).toBeOnTheScreen();
  await tap('Back');
  expect(rows()[0]).toHaveTextContent(/°C\W*Discarded$/);
});

test('a reading is deleted only after a confirmation, and leaves a trace with who, when and why', async () => {
  await viewReadings({ value: 9000 });
  await press(rows()[0]!);
  await tap('Delete');
  await tap('Cancel');
  await tap('Delete');
  await tap('Duplicate');
  expect(screen.getByRole('button', { name: 'Duplicate' })).toBeSelected();
  await tap('Delete reading');
  await choose('radio', 'Early shift');
  await tap('Delete reading');
  expect(rows()).toEqual([]);
  expect(button('E-mail results')).toBeDisabled();

  await tap('0 readings, 0 failed · 1 deleted (1 failed)');
  await tap(/^Whole milk, 9.0 °C/);
  expect(screen.getByText('Deleted: Duplicate (Early shift, 6 Jan 12:01)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
});

test('the detail links a fail and its recheck, and gives doubts in words', async () => {
  const { id } = aReading(profile);
  await viewReadings(
    { id, value: 9000, note: 'Door closed', instant: NOON - 600_000 },
    { about: id, value: 3600, doubts: ['unstable'] },
  );
  await press(rows()[1]!);
  expect(screen.getByText('Door closed · 3.6 °C at 12:00')).toBeOnTheScreen();
  await tap(/^Whole milk, Pass, 3.6 °C/);
  expect(screen.getByText('Stored before stable')).toBeOnTheScreen();
  await tap(/^Whole milk, Fail, 9.0 °C/);
  expect(screen.getByText('9.0 °C is above 5.0 °C')).toBeOnTheScreen();
});

test('the user filter finds readings by the name that they are signed with', async () => {
  await viewReadings({ userName: 'Porter' }, { userId: profile.users[1]!.id, userName: 'Late shift' });
  await tap('All users');
  await choose('radio', 'Porter');
  expect(rows()).toHaveLength(1);
  await tap('Porter');
  await choose('radio', 'Early shift');
  expect(rows()).toEqual([]);
});

test("one item's history has its own rows, day headings and a chart that a screen reader can sum up", async () => {
  const ham = { itemId: profile.items[1]!.id, label: 'Sliced ham' };
  await viewReadings({}, { ...ham, value: 5500 }, { ...ham, value: 2600, instant: NOON - 86_400_000 });
  expect(screen.queryByTestId('item-chart')).toBeNull();
  await tap('All items');
  await choose('radio', 'Sliced ham');
  expect(rows()).toHaveLength(2);
  const [today, yesterday] = within(screen.getByTestId('reading-list')).getAllByTestId('day-heading');
  expect(today).toHaveTextContent('Today1 reading, 1 failed');
  expect(yesterday).toHaveTextContent('Yesterday1 reading, 0 failed');
  expect(screen.getByTestId('item-chart')).toHaveAccessibleName(
    'Chart. 2 readings, 1 failed. 2.6 °C to 5.5 °C · Limits 0.0 to 5.0 °C',
  );
});

test('a chart of failed readings only draws no line over the passes between them', async () => {
  await viewReadings({ value: 9000 }, { instant: NOON - 1000 }, { value: 8000, instant: NOON - 2000 });
  await tap('All items');
  await choose('radio', 'Whole milk');
  const layOut = () =>
    fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout: { width: 300 } } });
  await layOut();
  expect(screen.getByTestId('plot-line')).toBeOnTheScreen();
  await choose('checkbox', 'Failed only');
  await layOut();
  expect(screen.queryByTestId('plot-line')).toBeNull();
});

test('labels that shorten alike are told apart on a second line', async () => {
  await viewReadings({ label: 'Line fridge 1' }, { label: 'Line fridge 2' }, { label: 'Delivery, chilled' });
  expect(rows()[0]).toHaveTextContent(/^Delivery, ch….*°C$/);
  expect(rows()[1]).toHaveTextContent(/^Line fridge….*°CLine fridge 2$/);
});
