import { screen } from '@testing-library/react-native';

import { aKitchen } from '../support/builders';
import {
  button,
  chooseItem,
  chooseUser,
  elapse,
  launchApp,
  openProfile,
  rememberProbe,
  seed,
  tap,
} from './support/app';

test('acceptance 4: x', async () => {
  await seed(aKitchen());
  await rememberProbe(4);
  await launchApp();
  await openProfile();
  await chooseUser();
  await chooseItem('Whole milk');
  await elapse(7000);
  await tap('Store Reading');
  await tap('Skip');
  expect(screen.getByTestId('confirmation')).toHaveTextContent(/Whole milk4.0 °CP/);
  await tap('OK');
  await tap('View Readings');
  expect(button(/^Whole milk, Pass/)).toBeTruthy();
});
