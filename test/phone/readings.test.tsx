import { fireEvent, screen } from '@testing-library/react-native';

import type { Reading } from '../../src/domain/reading';
import { aProfile, aReading, NOON } from '../support/builders';
import { records } from './__mocks__/expo-sqlite';
import { button, launchApp, openProfile, press, seed, tap } from './support/app';

const rows = () => screen.queryAllByTestId('reading-row');

async function viewReadings(...readings: Partial<Reading>[]) {
  const profile = aProfile();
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
  expect(rows()[0]).toHaveTextContent(/^Tuna mayonnaF6 Jan 202712:00\D*5\.0 °C$/);
  expect(rows()[0]).toHaveAccessibleName(
    'Tuna mayonnaise, Fail, 5.02 °C, 6 Jan 2027 12:00, manual entry, has a note',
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

test('Add note appends, even to a note that is already full', async () => {
  const full = 'x'.repeat(200);
  await viewReadings({ note: full });
  await press(rows()[0]!);
  await tap('Add note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Binned at 12:30');
  await tap('Cancel');
  await tap('Keep editing');
  await tap('Save note');
  expect(screen.getByText(`${full}\nBinned at 12:30`)).toBeOnTheScreen();
});

test('a reading is deleted only after a confirmation, and stays on disk marked as deleted', async () => {
  await viewReadings({ value: 9000 });
  await press(rows()[0]!);
  await tap('Delete');
  await tap('Cancel');
  await tap('Delete');
  await tap('Delete reading');
  expect(rows()).toEqual([]);
  expect(button('E-mail results')).toBeDisabled();
  expect(records.sql.raw.prepare('SELECT deleted FROM readings').pluck().all()).toEqual([1]);
});
