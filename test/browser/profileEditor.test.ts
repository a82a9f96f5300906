import type { Page } from '@playwright/test';

import { aChecklist, anItem } from '../support/checklistFiles';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { button, chooseUser, field, openProfile, see, shown, storeManually, tap } from './support/jobs';

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const rowTitles = async (page: Page) =>
  (await shown(page, 'entry-row').allInnerTexts()).map((text) => text.split('\n')[0]);

async function withOneReading(page: Page) {
  await openProfile(page, 'Station Café');
  await chooseUser(page, 'Opener');
  await storeManually(page, 'Yoghurt', '4');
  await tap(page, 'Back');
  await tap(page, 'Edit Station Café');
}

test('acceptance 12: after an item is renamed, its old reading still shows the old label', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: aChecklist() });
  await withOneReading(page);
  await openTab(page, 'Items');
  await assertAccessible(page);
  await tap(page, /^Yoghurt,/);
  await field(page, 'Label').fill('Skyr');
  await assertAccessible(page);
  await tap(page, 'Done');
  await tap(page, 'Save');

  await openProfile(page, 'Station Café');
  await chooseUser(page, 'Opener');
  await storeManually(page, 'Skyr', '3');
  await tap(page, 'View Readings');
  await see(page, 'Readings');
  await button(page, /^Yoghurt, Pass/).waitFor();
  await expect
    .poll(async () => (await shown(page, 'reading-row').allInnerTexts()).join())
    .toMatch(/^Skyr.*3\.0.*,Yoghurt.*4\.0/s);
});

test('a profile made by hand, with the keyboard, can be measured', async ({ openApp }) => {
  const { page } = await openApp();
  await tap(page, 'New profile');
  await tap(page, 'Save');
  await see(page, 'Enter the profile name');
  await field(page, 'Name').fill('Van');
  await tap(page, 'Add user');
  await expect(field(page, 'User name')).toBeFocused();
  await page.keyboard.type('Driver\nPorter\n');
  await see(page, '2 users in the list');
  await page.keyboard.press('Escape');

  await openTab(page, 'Items');
  await tap(page, 'Add item');
  await expect(field(page, 'Label')).toBeFocused();
  await page.keyboard.type('Milk\n0\n5\nSorbet\n−25,5\n-30\n');
  await see(page, 'The low limit (-25.5) must be less than the high limit (-30)');
  await expect(page.locator(':focus')).toHaveAttribute('aria-label', 'Low limit');
  await field(page, 'High limit').fill('-18');
  await page.keyboard.press('Enter');
  await see(page, 'Added Sorbet');
  await assertAccessible(page);
  await tap(page, 'Close');
  await expect.poll(() => rowTitles(page)).toStrictEqual(['Milk', 'Sorbet']);
  await openTab(page, 'Notes');
  await tap(page, 'Add note');
  await field(page, 'Note').fill('Given to staff');
  await page.keyboard.press('Enter');
  await see(page, 'Added Given to staff');
  await expect(field(page, 'Note')).toBeFocused();
  await page.keyboard.type('Refrozen\n');
  await tap(page, 'Close');
  await tap(page, 'Save');

  await openProfile(page, 'Van');
  await chooseUser(page, 'Driver');
  await storeManually(page, 'Sorbet', '-17', 'Refrozen');
  await tap(page, 'View Readings');
  await see(page, 'Readings');
  await button(page, /^Sorbet, Fail/).waitFor();
});

test('dragging a row by its handle reorders the list, and the order is saved', async ({ openApp }) => {
  const { page } = await openApp({ checklist: aChecklist() });
  await tap(page, 'Edit Station Café');
  const handles = shown(page, 'drag-handle');
  await handles.first().hover();
  const { x, y, width, height } = (await handles.last().boundingBox())!;
  await page.mouse.down();
  // The row is lifted, and so drawn above the others.
  await page.locator('[style*="z-index: 999"]').getByTestId('entry-row').waitFor();
  await page.mouse.move(x + width / 2, y + height, { steps: 20 });
  await page.mouse.up();
  await shown(page, 'entry-row').last().getByText('Opener').waitFor();
  await tap(page, 'Save');

  await tap(page, 'Edit Station Café');
  await see(page, '3 users');
  await expect.poll(() => rowTitles(page)).toStrictEqual(['Closer', 'Manager', 'Opener']);
});

test('of 500 items only those near the view are drawn, a finger scrolls them, and no more can be added', async ({
  openApp,
}) => {
  const { page, devtools } = await openApp({
    hasTouch: true,
    checklist: aChecklist({ items: Array.from({ length: 500 }, (_, n) => anItem(`Tray ${n}`)) }),
  });
  await tap(page, 'Edit Station Café');
  await openTab(page, 'Items');
  await see(page, '500 items · This list is full');
  await expect(button(page, 'Add item')).toBeDisabled();

  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: { x: number; y: number }[]) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 150, y: 650 });
  for (let y = 630; y > 150; y -= 20) await touch('touchMove', { x: 150, y });
  await touch('touchEnd');
  await page.waitForFunction(`document.querySelector('[role=tablist]').getBoundingClientRect().top < 0`);
  await expect.poll(async () => (await rowTitles(page)).length).toBeLessThan(150);
});

test('the browser asks before it reloads over unsaved changes', async ({ openApp }) => {
  const { page } = await openApp();
  await tap(page, 'New profile');
  await field(page, 'Name').fill('Van');
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Van');
});

test('deleting a profile tells what is lost and needs its name typed', async ({ openApp }) => {
  const { page } = await openApp({ checklist: aChecklist() });
  await withOneReading(page);
  await tap(page, 'Delete profile');
  await see(page, /deletes 1 reading .* There is no other copy\.$/);
  await field(page, "Type the profile's name").fill('Station');
  await tap(page, 'Delete');
  await see(page, 'Type “Station Café” to delete the profile');
  await assertAccessible(page);
  await field(page, "Type the profile's name").fill('station café');
  await tap(page, 'Delete');
  await see(page, 'No profiles yet');
});
