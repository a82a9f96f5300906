import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { button, openProfile, pairProbe, see, tap, waitForText } from './support/jobs';

test('acceptance 6: with the unit set to °F, a reading of 4.0 °C displays as 39.2', async ({ openApp }) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await tap(page, 'Settings');
  await page.getByRole('radio', { name: '°F' }).click();
  await see(page, /Within ±0.36\s°F/);
  await assertAccessible(page);
  await tap(page, 'Back');

  await openProfile(page);
  await pairProbe(page, 4);
  await waitForText(page, 'live-value', /39\.2\s*°F/);
});

test('the stability rule stays within its range, and settings outlive a restart', async ({ openApp }) => {
  const { page } = await openApp();
  await tap(page, 'Settings');
  await tap(page, 'Increase stability window');
  await tap(page, 'Decrease stability tolerance');
  await page.getByRole('switch', { name: 'Skip notes on a pass' }).click();

  await page.reload();
  await tap(page, 'Settings');
  await see(page, 'Steady for 4 seconds');
  await see(page, /Within ±0.1\s°C/);
  await expect(button(page, 'Decrease stability tolerance')).toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Skip notes on a pass' })).toBeChecked();
});
