import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { assertAccessible, SIZES } from './support/browser';
import {
  button,
  chooseItem,
  chooseUser,
  confirmPass,
  openProfile,
  pairProbe,
  see,
  settle,
  shown,
  tap,
  waitForText,
} from './support/jobs';

const MIDNIGHT_CHECK = {
  ...CHECKLIST,
  groups: [{ name: 'Fridges', times: ['00:00'] }],
  items: ['Walk-in', 'Line fridge'].map((label) => ({ label, low: 0, high: 5, unit: 'C', group: 'Fridges' })),
};

const COOKING = {
  ...CHECKLIST,
  items: [
    { label: 'Cooked dish', low: 75, high: 300, unit: 'C', ask: 'Which dish?' },
    {
      label: 'Cooling soup',
      low: -50,
      high: 5,
      unit: 'C',
      cooling: {
        from: 63,
        stages: [
          { to: 25, minutes: 120 },
          { to: 5, minutes: 360 },
        ],
      },
    },
  ],
};

test('just before midnight, a kitchen shows a check and a fail, and Today leads to both', async ({
  openApp,
}) => {
  const { page } = await openApp({
    checklist: MIDNIGHT_CHECK,
    viewport: SIZES.small,
    time: new Date('2027-01-06T23:55:00Z'),
  });
  await openProfile(page);
  await pairProbe(page, 22.2);
  await chooseUser(page);
  await tap(page, /^Fridges, 00:00, Due/);
  await tap(page, 'Not in use');
  await waitForText(page, 'item-picker', 'Line fridge');
  await settle(page, '22.2');
  await tap(page, 'Store Reading');
  for (const step of ['Skip note', 'Skip anyway']) await tap(page, step);
  await tap(page, 'OK');

  await tap(page, 'Back');
  await waitForText(page, 'today-line', '1 open fail');
  await assertAccessible(page);
  await tap(page, /^Today at Harbour Kitchen/);
  await waitForText(page, 'open-fail', /Line fridge22\.2\s°C.*Early shift · No action recorded/);
  await assertAccessible(page);

  await tap(page, /^Fridges, 00:00, Done/);
  await see(page, /^Not in use \(Early shift, 6 Jan/);
  await assertAccessible(page);
  await tap(page, 'Undo');
  await page
    .getByRole('dialog', { name: 'Undo “Not in use”?' })
    .getByRole('button', { name: 'Undo' })
    .click();
  await see(page, 'Not measured');
  await tap(page, 'Close');

  await tap(page, 'Sign off day');
  // Early shift is the current user, and is still not chosen for a sign-off.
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

test('the probe cools a batch through two stages, and then a dish asks its question', async ({ openApp }) => {
  const { page, probe } = await openApp({ checklist: COOKING });
  async function storeAt(value: string) {
    await probe.setTemperature(Number(value));
    await settle(page, value);
    await tap(page, 'Store Reading');
  }
  async function skipNote(confirmation: string | RegExp) {
    await tap(page, 'Skip note');
    await waitForText(page, 'confirmation', confirmation);
  }

  await openProfile(page);
  await pairProbe(page, 22.2);
  await chooseUser(page);
  await chooseItem(page, 'Cooling soup');
  await storeAt('78.3');
  await skipNote('Cooling started');
  await tap(page, 'OK');
  await tap(page, /^Cooling soup,/);
  await storeAt('22.2');
  await skipNote('Still cooling');
  await tap(page, 'OK');
  await tap(page, /^Cooling soup,/);
  await storeAt('3.1');
  await skipNote(/Reached 5\s°C/);
  await tap(page, 'OK');

  await chooseItem(page, 'Cooked dish');
  await storeAt('78.3');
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
