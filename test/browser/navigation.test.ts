import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { holdClock, releaseClock } from './support/clock';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  holdImportToast,
  openProfile,
  see,
  storeManually,
  tap,
} from './support/jobs';

test('the second half of a double tap does not answer the dialog that the first half opened', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await openProfile(page);
  await chooseUser(page);
  await storeManually(page, 'Whole milk', '3');
  await tap(page, /^Whole milk, Pass/);
  await button(page, 'Delete').waitFor();
  await holdClock(page);
  await button(page, 'Delete').dblclick();
  await releaseClock(page);
  await see(page, 'Delete this reading?');
  await tap(page, 'Delete reading');
  await see(page, 'Stored readings appear here');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("the browser's Back goes back one screen, and on the Note sheet acts as Skip", async ({ openApp }) => {
  const { page, server } = await openApp({ checklist: CHECKLIST });
  const goBack = () => page.evaluate('history.back()');
  await openProfile(page);
  await tap(page, 'View Readings');
  await see(page, 'No readings to send');
  await goBack();
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  await enterManually(page, '9');
  await button(page, 'Skip note').click({ trial: true });
  await goBack();
  await tap(page, 'Skip anyway');
  await tap(page, 'OK');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goBack();
  await see(page, 'Main line · 1 reading');
  expect(new URL(page.url()).origin).toBe(server.url);
});

test("the browser's Back asks before it discards an edit, and works after a reload", async ({ openApp }) => {
  const { page } = await openApp();
  await tap(page, 'Settings');
  await page.reload();
  await tap(page, 'New profile');
  await page.getByRole('textbox').first().fill('Canteen');
  await page.evaluate('history.back()');
  await tap(page, 'Discard');
  await see(page, 'No profiles yet');
  await page.waitForFunction('!history.state?.depth');
});

test('a toast takes no tap from the buttons at the foot of a screen that has no inset', async ({
  openApp,
}) => {
  const { page, devtools } = await openApp();
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 0 } });
  await page.reload();
  await holdImportToast(page);
  await see(page, 'Imported Harbour Kitchen');
  const { x, y, height } = (await button(page, 'Import checklist').boundingBox())!;
  const touched = await page.evaluate(
    `document.elementFromPoint(${x + 24}, ${y + height / 2}).closest('[role=button]')?.ariaLabel`,
  );
  expect(touched).toBe('Import checklist');
});

test("a full sheet keeps its buttons in sight when the window's height changes", async ({ openApp }) => {
  // The sheet's library lost its place only on the real clock.
  const { page } = await openApp({ time: undefined });
  await tap(page, 'New profile');
  await tap(page, 'UK example');
  await page.getByRole('tab', { name: 'Items' }).click();
  await button(page, /^Cooling/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Label' }).hover();
  for (const height of [500, 844, 500, 844, 500, 844]) {
    await page.mouse.wheel(0, height === 500 ? 400 : -400);
    await page.setViewportSize({ width: 390, height });
    // Long enough for the sheet to slide away.
    await page.waitForTimeout(400);
    await expect(button(page, 'Done')).toBeInViewport({ ratio: 1, timeout: 10_000 });
  }
});
