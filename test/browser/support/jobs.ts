import type { Page } from 'playwright-core';

import { CHECKLIST } from '../../support/checklist';
import { probeOf } from './bluetooth';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Waits until the app takes touches again. A locator's click waits too, in coarser steps; the mouse does not. */
export const shieldDown = (page: Page) =>
  page.waitForFunction(() => !document.querySelector('[data-testid="shield"]'));

export async function tap(page: Page, name: string | RegExp) {
  await shieldDown(page);
  await button(page, name).click();
}

/** Waits for text to show. Screens lower in the stack are still in the page, hidden. */
export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const waitForText = (page: Page, testId: string, text: string | RegExp) =>
  shown(page, testId).filter({ hasText: text }).first().waitFor();

export async function chooseFile(page: Page, content: object | Buffer) {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose file')]);
  await chooser.setFiles({ name: 'checklist.json', mimeType: 'application/json', buffer });
}

/** From Profiles, and back there. */
export async function importChecklist(page: Page, content: object | Buffer = CHECKLIST) {
  await tap(page, 'Import checklist');
  await chooseFile(page, content);
  await tap(page, 'Confirm');
  await button(page, 'New profile').waitFor();
}

export const openProfile = (page: Page, name = CHECKLIST.profile.name) => tap(page, new RegExp(`^${name},`));

/** From Measure, and back there with the probe Live. */
export async function pairProbe(page: Page, celsius: number) {
  await probeOf(page).setTemperature(celsius);
  await shown(page, 'probe-status').click();
  await tap(page, 'Find probe');
  await shown(page, 'live-value').waitFor();
  await waitForText(page, 'probe-status', 'Live');
}

export async function chooseUser(page: Page, name = 'Early shift') {
  await shown(page, 'user-picker').click();
  await tap(page, name);
}

export async function chooseItem(page: Page, label: string) {
  await shown(page, 'item-picker').click();
  await page.getByRole('group', { name: 'Items' }).getByText(label, { exact: true }).click();
}

/** Types a value for the chosen item, and stops at the Note sheet. */
export async function enterManually(page: Page, typed: string) {
  await tap(page, 'Manual entry');
  await shown(page, 'manual-value').fill(typed);
  await page.getByRole('dialog').getByRole('button', { name: 'Store Reading' }).click();
}

/** A whole manual reading. `answer` is a button on the Note sheet: a fail needs a preset. */
export async function storeManually(page: Page, label: string, typed: string, answer = 'Skip') {
  await chooseItem(page, label);
  await enterManually(page, typed);
  await tap(page, answer);
  await tap(page, 'OK');
}
