import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { assertAccessible, SIZES } from './support/browser';
import {
  button,
  chooseItem,
  chooseUser,
  confirmPass,
  openProfile,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

test('just before midnight, practice shows a check and a fail, and Today leads to both', async ({
  openApp,
}) => {
  const { page } = await openApp({ viewport: SIZES.small, time: new Date('2027-01-06T23:55:00Z') });
  await tap(page, /^Try the practice probe/);
  await chooseUser(page, 'Trainee');
  await tap(page, /^Fridges, 00:00, Due/);
  await tap(page, 'Not in use');
  await waitForText(page, 'item-picker', 'Line fridge');
  await page.getByRole('radio', { name: 'Warm' }).click();
  await settle(page, '22.2');
  await tap(page, 'Store Reading');
  for (const step of ['Skip note', 'Skip anyway']) await tap(page, step);
  await tap(page, 'OK');

  await tap(page, 'Back');
  await waitForText(page, 'today-line', '1 open fail');
  await assertAccessible(page);
  await tap(page, /^Today at Practice kitchen/);
  await waitForText(page, 'open-fail', /Line fridge22\.2\s°C.*Trainee · No action recorded/);
  await assertAccessible(page);

  await tap(page, /^Fridges, 00:00, Done/);
  await see(page, /^Not in use \(Trainee, 6 Jan/);
  await assertAccessible(page);
  await tap(page, 'Undo');
  await page
    .getByRole('dialog', { name: 'Undo “Not in use”?' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await see(page, 'Not measured');
  await tap(page, 'Close');

  await tap(page, 'Sign off day');
  // Trainee is the current user, and is still not chosen for a sign-off.
  await button(page, 'Who is signing?').waitFor();
  await assertAccessible(page);
  await tap(page, 'Cancel');

  await tap(page, 'Recheck');
  await waitForText(page, 'item-picker', /Recheck.*Line fridge/);
  await tap(page, 'Today');
  await tap(page, /^Fridges, 00:00, Due · 1 of 2/);
  await waitForText(page, 'item-picker', 'Walk-in');
  await tap(page, 'Back');
  await button(page, 'New profile').waitFor();
  await expect(shown(page, 'today-line')).toHaveCount(1);
});

test('practice asks its question, and cools a batch with the three practice foods', async ({ openApp }) => {
  const { page } = await openApp();
  async function storeIn(food: string, value: string) {
    await page.getByRole('radio', { name: food }).click();
    await settle(page, value);
    await tap(page, 'Store Reading');
  }
  async function skipNote(confirmation: string | RegExp) {
    await tap(page, 'Skip note');
    await waitForText(page, 'confirmation', confirmation);
  }

  await tap(page, /^Try the practice probe/);
  await chooseUser(page, 'Trainee');
  await chooseItem(page, 'Cooling soup');
  await storeIn('Hot', '78.3');
  await skipNote('Cooling started');
  await tap(page, 'OK');
  await tap(page, /^Cooling soup,/);
  await storeIn('Warm', '22.2');
  await skipNote('Still cooling');
  await tap(page, 'OK');
  await tap(page, /^Cooling soup,/);
  await storeIn('Cold', '3.1');
  await skipNote(/Reached 5\s°C/);
  await tap(page, 'OK');

  await chooseItem(page, 'Cooked dish');
  await storeIn('Hot', '78.3');
  await shown(page, 'ask-value').fill('duck');
  await confirmPass(page, 'Cooked dish: duck');
});

test('at 200% text, the strip keeps the chosen day in sight', async ({ openApp }) => {
  const { page } = await openApp({ checklist: CHECKLIST, textScale: 2 });
  const chosen = page.getByRole('radio', { checked: true });
  async function expectInSight(day: RegExp) {
    await expect(chosen).toHaveAccessibleName(day);
    await expect(shown(page, 'strip-day').filter({ hasText: '…' })).toHaveCount(0);
    await expect(chosen).toBeInViewport({ ratio: 0.9 });
  }
  await openProfile(page);
  await tap(page, 'Today');
  await expectInSight(/^Wed 6 Jan/);
  await page.getByRole('radio', { name: /^Thu 31 Dec/ }).click();
  await expectInSight(/^Thu 31 Dec/);
  const saturday = page.getByRole('radio', { name: /^Sat 2 Jan/ });
  const { x } = (await saturday.boundingBox())!;
  await saturday.click();
  await expectInSight(/^Sat 2 Jan/);
  expect((await saturday.boundingBox())!.x, 'a tapped day stays under the finger').toBe(x);
  await shown(page, 'strip-day').last().scrollIntoViewIfNeeded();
  await tap(page, 'Week before');
  await expectInSight(/^Sat 26 Dec/);
});
