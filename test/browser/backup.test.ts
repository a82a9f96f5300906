import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { readingsPage } from '../../src/domain/backup/wire';
import { createHttpSyncApi } from '../../src/platform/httpSyncApi';
import { CHECKLIST } from '../support/checklist';
import { runCli } from '../support/server';
import { ACCOUNT } from '../support/syncApi';
import { expect, test, type OpenApp } from './support/app';
import { assertAccessible } from './support/browser';
import { button, importChecklist, openProfile, see, shown, storeMilk, tap } from './support/jobs';
import { fillSignIn, signIn } from './support/signIn';

/** The app with a checklist, signed in to an account of its own, on Profiles. */
async function openSignedIn(openApp: OpenApp) {
  const app = await openApp({ checklist: CHECKLIST });
  const email = `${randomUUID()}@example.com`;
  await app.server.addAccount(email, ACCOUNT.password);
  await signIn(app.page, { email });
  await tap(app.page, 'Back');
  return { ...app, email };
}

/** From Profiles to the detail of a new reading, once the server has it. */
async function backUpMilk(page: Page) {
  await storeMilk(page);
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').click();
  await see(page, 'Backed up');
}

test('acceptance 11: a reading stored in airplane mode is local, and is synced on reconnect', async ({
  openApp,
}) => {
  const { page, context, server, email } = await openSignedIn(openApp);
  await context.setOffline(true);
  await storeMilk(page);
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').click();
  await see(page, 'On this phone only');

  await context.setOffline(false);
  await see(page, 'Backed up');
  const api = createHttpSyncApi(server.url);
  const token = await api.login({ ...ACCOUNT, email });
  const [profile] = (await api.listProfiles(token, {})).profiles;
  const reply = await fetch(`${server.url}/readings?profileId=${profile!.id}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const { readings } = readingsPage.parse(await reply.json());
  expect(readings.map(({ labelSnapshot, valueC, result }) => [labelSnapshot, valueC, result])).toStrictEqual([
    ['Whole milk', 3, 'P'],
  ]);
});

test('after a new password the app asks for a sign-in, catches up, and another browser restores it all', async ({
  openApp,
}) => {
  const { page, server, email } = await openSignedIn(openApp);
  await runCli(['account', 'password', email, '--data', server.dataDir], { input: ACCOUNT.password });
  await storeMilk(page);
  // A kitchen's first reading also records its time zone.
  const waiting = '1 reading and 1 other change waiting';
  await tap(page, 'Back');
  await see(page, waiting);
  await page.reload();
  await see(page, waiting);
  await assertAccessible(page);

  await tap(page, 'Sign in again');
  await fillSignIn(page, { email, password: 'not this one' });
  await see(page, 'The e-mail address or the password is wrong.');
  await assertAccessible(page);
  await fillSignIn(page, { email });
  await tap(page, 'Settings');
  await see(page, 'Nothing waiting');
  await assertAccessible(page);

  const { page: fresh } = await openApp();
  await signIn(fresh, { email });
  await tap(fresh, 'Restore from backup');
  await fresh.getByRole('checkbox', { name: CHECKLIST.profile.name }).click();
  await assertAccessible(fresh);
  await button(fresh, 'Restore').dblclick({ delay: 50 });
  await see(fresh, 'Restore finished');
  await see(fresh, '1 reading on this phone');
  await assertAccessible(fresh);
  await tap(fresh, 'Done');
  await openProfile(fresh);
  await tap(fresh, 'View Readings');
  await shown(fresh, 'reading-row').click();
  await see(fresh, 'Backed up');
});

test('part of a record is never shown as the whole', async ({ openApp }) => {
  const { page: first, server, email } = await openSignedIn(openApp);
  await backUpMilk(first);

  const { page } = await openApp();
  await signIn(page, { email });
  await page
    .context()
    .route('**/entries/new', (route) =>
      route.request().postDataJSON().listsOnly ? route.continue() : route.abort(),
    );
  await tap(page, 'Restore from backup');
  await page.getByRole('checkbox', { name: CHECKLIST.profile.name }).click();
  await button(page, 'Restore').click();
  await see(page, 'Restore paused. The app will try again.');
  await tap(page, 'Done');
  await expect(shown(page, 'today-line')).toHaveCount(0);
  await openProfile(page);
  await expect(shown(page, 'restoring')).toBeVisible();
  await tap(page, 'Today');
  await see(page, /when the restore has finished/);
  await expect(button(page, 'Sign off day')).toHaveCount(0);
  await assertAccessible(page);

  await runCli(['account', 'password', email, '--data', server.dataDir], { input: ACCOUNT.password });
  await first.reload();
  await see(first, 'Backup has stopped');
  await openProfile(first);
  await see(first, 'Backup has stopped');
  await assertAccessible(first);
  await tap(first, 'View Readings');
  await expect(shown(first, 'backup-lag')).toContainText(/may be missing.*No backup since/);
  await assertAccessible(first);
  await tap(first, 'E-mail results');
  await expect(shown(first, 'backup-lag')).toBeVisible();
  await assertAccessible(first);
});

test('a second browser with an old copy of the checklist is asked once, and becomes the same kitchen', async ({
  openApp,
}) => {
  const { page, email } = await openSignedIn(openApp);
  await backUpMilk(page);

  const items = CHECKLIST.items.map((item, n) => (n ? item : { ...item, high: 8 }));
  const { page: second } = await openApp({
    checklist: { ...CHECKLIST, items },
    // So small that the question has to scroll.
    viewport: { width: 320, height: 568 },
  });
  await signIn(second, { email });
  await see(second, 'Is this the same kitchen?');
  await see(second, /Whole milk: was 0.0 to 8.0\s°C, now 0.0 to 5.0\s°C/);
  await assertAccessible(second);
  await tap(second, 'Same kitchen');
  await tap(second, 'Back');
  await see(second, /^Whole milk: 0.0 to 5.0\s°C, instead of 0.0 to 8.0\s°C/);
  await see(second, /· 1 reading$/);
  await assertAccessible(second);
  await expect(button(second, new RegExp(`^${CHECKLIST.profile.name}`))).toHaveCount(1);
});

test('signed out with diagnostics off, the app asks for nothing but its own files', async ({ openApp }) => {
  const { page, context, server } = await openApp();
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await page.reload();
  await importChecklist(page);
  await storeMilk(page);
  await context.setOffline(true);
  await context.setOffline(false);
  await tap(page, 'Back');
  await tap(page, 'Settings');
  await see(page, /^Diagnostics are not set up/);

  const isOwnFile = (request: string) =>
    request.startsWith(`GET ${server.url}/`) && /\.(js|css|wasm|ttf|png|ico|webmanifest)$/.test(request);
  expect(requests.filter((request) => !isOwnFile(request))).toStrictEqual([`GET ${server.url}/`]);
});
