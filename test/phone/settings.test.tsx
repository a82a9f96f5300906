import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { aProfile, aReading } from '../support/builders';
import { PAIRED } from '../support/simulatedProbe';
import { button, elapse, launchApp, openProfile, press, rememberProbe, seed, tap } from './support/app';

test('acceptance 6: with the unit set to °F, a reading of 4.0 °C displays as 39.2', async () => {
  const profile = aProfile();
  await seed(profile, [aReading(profile, { value: 4000 })]);
  await rememberProbe(4);
  await launchApp();
  await tap('Settings');
  expect(button(`Paired probe, ${PAIRED.probe.name}`)).toBeTruthy();
  await press(screen.getByRole('radio', { name: '°F' }));
  await tap('Back');

  await openProfile();
  await elapse(7000);
  expect(screen.getByTestId('live-value')).toHaveTextContent(/39\.2\s*°F/);
  await tap('View Readings');
  expect(screen.getByTestId('reading-row')).toHaveTextContent(/39\.2\s°F/);
});

test('a damaged setting falls back alone, and the window stops at 30 seconds', async () => {
  await AsyncStorage.setItem('settings', JSON.stringify({ windowS: 29, tolerance: 'wide' }));
  await launchApp();
  await tap('Settings');
  expect(screen.getByText(/Within ±0.2\s°C/)).toBeTruthy();
  await tap('Increase stability window');
  expect(screen.getByText('Steady for 30 seconds')).toBeTruthy();
  expect(button('Increase stability window')).toBeDisabled();
});

test('a setting that cannot be kept says so', async () => {
  await launchApp();
  await tap('Settings');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await press(screen.getByRole('switch', { name: /^Skip notes on a pass/ }));
  expect(screen.getByText('Not saved')).toBeTruthy();
});

test('Settings leads to the privacy statement', async () => {
  await launchApp();
  await tap('Settings');
  await press(screen.getByRole('button', { name: /^Privacy/ }));
  expect(screen.getByText(/They are off unless you turn them on/)).toBeOnTheScreen();
});
