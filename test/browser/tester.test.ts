import { startBackupServer } from '../../dev/backupServer';
import { startTesterPage } from '../../dev/testerPage';
import { newDataDir } from '../support/server';
import { expect, test } from './support/app';
import { SIZES } from './support/browser';
import { chooseUser, see, shown, tap, waitForText } from './support/jobs';
import { signIn } from './support/signIn';

test.use({ viewport: SIZES.phone, locale: 'en-GB', serviceWorkers: 'block' });

// The built app takes the place of Expo's server, which cannot run beside a build.
test('a tester signs in and measures the sample kitchen, as the README says', async ({ page, server }) => {
  const backup = await startBackupServer(newDataDir(), 0);
  const testerPage = await startTesterPage(server.url, 0);
  await page.goto(testerPage.url);
  await signIn(page, backup);
  await tap(page, 'Restore from backup');
  await page.getByRole('checkbox', { name: 'Sample kitchen' }).click();
  await tap(page, 'Restore');
  await see(page, 'Restore finished');
  await tap(page, 'Done');

  await tap(page, /^Sample kitchen,/);
  await shown(page, 'probe-status').click();
  await tap(page, 'Find probe');
  await waitForText(page, 'live-value', '3.1');
  await chooseUser(page, 'Cook');
  await tap(page, /^Fridges, .*Due/);
  await page.locator('summary').click();
  await tap(page, 'Warm');
  await waitForText(page, 'live-value', '22.2');
  await waitForText(page, 'stability', /Stable$/);
  await tap(page, 'Press button');
  await page.locator('summary').click();
  await tap(page, 'Discarded');
  await tap(page, 'OK');
  await expect(shown(page, 'reading-row')).toHaveText(/^Walk-inF.*22\.2\s°CDiscarded$/);

  await page.close();
  await Promise.all([backup.stop(), testerPage.stop()]);
});
