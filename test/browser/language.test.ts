import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import {
  button,
  chooseItem,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

test("a name's language switches the screens at once, keeps the item and the probe, and outlives a restart", async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await openProfile(page);
  await pairProbe(page, 9.2);
  await chooseItem(page, 'Whole milk');
  await settle(page, '9.2');
  await shown(page, 'user-picker').click();
  await tap(page, 'Language for Early shift');
  await page.getByRole('radio', { name: 'Español' }).click();
  await button(page, 'Early shift, Español').waitFor();
  await assertAccessible(page);
  await tap(page, 'Early shift, Español');
  await see(page, /^Temperatura alta: 4\.2\s°C/);
  await waitForText(page, 'item-picker', 'Whole milk');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');

  await page.reload();
  await openProfile(page);
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await shown(page, 'user-picker').click();
  await button(page, 'Early shift, Español').waitFor();
});

test("the phone's language holds until Settings has one", async ({ openApp }) => {
  const { page } = await openApp({ locale: 'es-MX' });
  await tap(page, /^(Settings|Ajustes)$/);
  await tap(page, 'Idioma, Español');
  await page.getByRole('radio', { name: 'English' }).click();
  await see(page, 'Temperature unit');

  await page.reload();
  await tap(page, 'Settings');
  await button(page, 'Language, English').waitFor();
});
