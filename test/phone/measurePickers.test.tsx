import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pageOfReadings } from '../../src/db/readings/readings';
import * as core from '../../src/services/core';
import { aProfile, chilledItems } from '../support/builders';
import { joinProfiles } from '../support/core';
import { records } from './__mocks__/expo-sqlite';
import {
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

const byId = (testId: string) => screen.getByTestId(testId);
const choice = (name: RegExp) => screen.getByRole('radio', { name });

test('with a screen reader on, any of 500 items is reached by a search or by reading on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await seed(aProfile({ items: chilledItems(Array.from({ length: 500 }, (_, n) => `Pâté ${n + 1}`)) }));
  await launchApp();
  await openProfile();

  await press(byId('item-picker'));
  fireEvent.changeText(screen.getByLabelText('Search'), 'pate 487');
  await press(choice(/^Pâté 487, 0.0 to 5.0 °C/));
  expect(byId('item-picker')).toHaveTextContent(/^Item 487 of 500/);

  await press(byId('item-picker'));
  await press(screen.getByText(/^Show more/));
  await press(screen.getByText('Pâté 100'));
  expect(byId('item-picker')).toHaveTextContent(/^Item 100 of 500/);

  await press(byId('item-picker'));
  await press(screen.getByText('Show To do'));
  expect(byId('item-picker')).toHaveTextContent(/Choose an item/);
});

test("with a screen reader on, the list tells each item's last reading today", async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  await seed(aProfile());
  await launchApp();
  await openProfile();
  await chooseUser();
  await press(byId('item-picker'));
  await press(choice(/^Whole milk/));
  await enterManually('9');
  await tap('Discarded');
  await tap('OK');
  await press(byId('item-picker'));
  expect(choice(/^Whole milk/)).toHaveTextContent(/Fail · 9\.0.°C · \d+:\d\d/);
});

test('the item list names each row by its label, and a fail by a hair does not read as its limit', async () => {
  await seed(aProfile());
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  await enterManually('5.02');
  for (const step of ['Discarded', 'OK']) await tap(step);
  await press(byId('item-picker'));
  expect(screen.getByLabelText('Items')).toHaveTextContent(/Whole milk0\.0 to 5\.0 °CF5\.02 °C/);
  expect(screen.getByLabelText('Potato salad')).toBeOnTheScreen();
});

test('a typed value, the user and the place outlast a join of the open profile to an older one', async () => {
  const created = jest.spyOn(core, 'createCore');
  const [older, open] = [aProfile({ name: 'Old Kitchen' }), aProfile()];
  await seed(older);
  await seed(open);
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  await tap('Manual entry');
  fireEvent.changeText(byId('manual-value'), '3.5');

  void joinProfiles(created.mock.results.at(-1)!.value as core.Core, open.id, older.id);
  await elapse(500);
  await elapse(500);
  expect(byId('manual-value')).toHaveDisplayValue('3.5');
  for (const step of ['Store Reading', 'Skip note', 'OK']) await tap(step);
  expect(await pageOfReadings(records.sql, { profileId: older.id }, 9)).toMatchObject([
    { label: 'Whole milk', value: 3500, userName: 'Early shift' },
  ]);
  expect(byId('user-picker')).toHaveTextContent(/Early shift/);
  expect(byId('item-picker')).toHaveTextContent(/Item 2 of 3Sliced ham/);
});
