import { CHECKLIST } from '../support/checklist';
import { expect, test } from './support/app';
import { holdClock, releaseClock, shieldDown, windOn } from './support/clock';
import {
  button,
  chooseItem,
  chooseUser,
  enterManually,
  openProfile,
  shown,
  tap,
  touch,
} from './support/jobs';

test('the second half of a double tap does not land on the screen that the first half opened', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await button(page, /^Harbour Kitchen,/).waitFor();
  await holdClock(page);
  await touch(button(page, 'Settings'));
  await windOn(page, 200);
  await touch(button(page, 'Back'));
  await windOn(page, 300);
  await expect(button(page, 'New profile')).toHaveCount(0);
  await touch(button(page, 'Back'));
  await button(page, 'New profile').waitFor();
});

test('a tap meant for a confirmation that has just closed by itself lands on nothing', async ({
  openApp,
}) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await openProfile(page);
  await chooseUser(page);
  await chooseItem(page, 'Whole milk');
  await enterManually(page, '3');
  await button(page, 'Skip note').waitFor();
  await holdClock(page);
  await touch(button(page, 'Skip note'));
  await shown(page, 'confirmation').waitFor();
  await windOn(page, 3000);
  await shown(page, 'confirmation').waitFor({ state: 'detached' });
  await windOn(page, 600);
  await touch(button(page, 'View Readings'));
  await releaseClock(page);
  await shieldDown(page);
  await expect(button(page, 'E-mail results')).toHaveCount(0);
});

test('a sheet takes no touch until it has risen, however long its frames take', async ({ openApp }) => {
  const { page } = await openApp({ checklist: CHECKLIST });
  await openProfile(page);
  await tap(page, 'View Readings');
  await button(page, 'All dates').waitFor();
  await holdClock(page);
  await button(page, 'All dates').dispatchEvent('click');
  // Timers fire, but at most one frame is drawn.
  await page.clock.fastForward(600);
  await expect(page.getByTestId('shield')).toHaveCount(1);
  await page.getByRole('dialog').waitFor();
  await windOn(page, 1000);
  await page.getByTestId('shield').waitFor({ state: 'detached' });
});
