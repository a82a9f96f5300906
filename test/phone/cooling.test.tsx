import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/domain/basics/time';
import { aProfile, NOON } from '../support/builders';
import { aCoolingItem } from '../support/cooling';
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

async function atCooling() {
  await seed(aProfile({ items: [aCoolingItem()] }));
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Cooling');
}

test('a batch fails at its deadline while Measure is open, and is open until an action is noted', async () => {
  await atCooling();
  await enterManually('60');
  await tap('Skip note');
  await tap('OK');
  expect(screen.getByTestId('to-do-row')).toHaveTextContent(/by 14:01.*(2 h|1 h 59 min)$/);

  jest.setSystemTime(NOON + 122 * MINUTE_MS);
  await elapse(30_000);
  expect(screen.getByTestId('to-do-row')).toHaveTextContent(/Not measured by 14:01 · No action recorded/);
  await press(screen.getByTestId('to-do-row'));
  await tap('Add an action');
  await press(screen.getByRole('checkbox', { name: 'Discarded' }));
  await tap('Save note');
  expect(screen.getByText('Early shift, 6 Jan 14:02')).toBeVisible();
  await tap('Back');
  expect(screen.queryByTestId('to-do-row')).toBeNull();
});

test('a note on a batch that is still too warm offers to end it with that note', async () => {
  await atCooling();
  await enterManually('60');
  await tap('Skip note');
  expect(screen.queryByText('End batch with this note')).toBeNull();
  await tap('OK');
  await elapse(2000);
  await press(screen.getByTestId('to-do-row'));
  await enterManually('45');
  await tap('Preset notes');
  await tap('Discarded');
  await tap('End batch with this note');
  expect(screen.queryByTestId('confirmation')).toBeNull();

  jest.setSystemTime(NOON + 122 * MINUTE_MS);
  await elapse(30_000);
  expect(screen.queryByTestId('to-do-row')).toBeNull();
  await tap('Today');
  expect(screen.getByTestId('cooling-row')).toHaveTextContent(/Ended early: Discarded/);
});

test('End early asks before it loses a typed reason', async () => {
  await atCooling();
  await enterManually('60');
  for (const step of ['Skip note', 'OK', 'Today']) await tap(step);
  await press(screen.getByTestId('cooling-row'));
  await tap('End early');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Pan dropped');
  for (const step of ['Cancel', 'Keep editing', 'End batch']) await tap(step);
  expect(screen.getByTestId('batch-verdict')).toHaveTextContent(/Ended early: Pan dropped/);
});

test('an accuracy test ends with Stop check, or when Measure is left', async () => {
  await seed(aProfile());
  await launchApp();
  await openProfile();
  await chooseUser();
  async function begin() {
    await tap('Today');
    await tap('Check accuracy');
    fireEvent.changeText(screen.getByLabelText('Name of the thermometer'), 'Red dial');
    await tap('Start');
    expect(screen.getByText('Iced water')).toBeVisible();
  }
  await begin();
  await tap('Stop check');
  expect(screen.queryByText('Iced water')).toBeNull();
  await begin();
  await tap('View Readings');
  await tap('Back');
  expect(screen.getByText('Choose an item')).toBeVisible();
});
