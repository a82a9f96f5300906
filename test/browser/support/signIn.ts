import type { Page } from '@playwright/test';

import { ACCOUNT } from '../../support/syncApi';
import { see, tap } from './jobs';

type Details = Partial<Record<'url' | 'email' | 'password', string>>;

/** With no `url`, the address stays as the app filled it in. */
export async function fillSignIn(
  page: Page,
  { url, email = ACCOUNT.email, password = ACCOUNT.password }: Details,
) {
  if (url) await page.getByLabel('Server address').fill(url);
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password').fill(password);
  await tap(page, 'Sign in');
}

/** From Profiles to Settings, signed in. */
export async function signIn(page: Page, details: Details = {}) {
  await tap(page, 'Settings');
  await tap(page, /^Sign in,/);
  await fillSignIn(page, details);
  await see(page, 'Nothing waiting');
}
