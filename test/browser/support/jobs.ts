import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { CHECKLIST } from '../../support/checklist';
import { probeOf } from './bluetooth';
import { holdClock, releaseClock, shieldDown, windOn, windUntil } from './clock';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

/** Unlike a locator's click, the mouse does not wait for the shield. */
export async function touch(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  await target.page().mouse.click(x + width / 2, y + height / 2);
}

/** Waits for text to show. Screens lower in the stack are still in the page, hidden. */
export const see = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();

export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export const waitForText = (page: Page, testId: string, text: string | RegExp) =>
  shown(page, testId).filter({ hasText: text }).first().waitFor();

/** Taps a button, and gives the file that it downloads. */
export async function downloadBy(page: Page, label: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, label)]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}

export async function chooseFile(page: Page, content: object | Buffer, name = 'checklist.json') {
  const buffer = Buffer.isBuffer(content) ? content : Buffer.from(JSON.stringify(content));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** From Profiles, and back there. */
export async function importChecklist(page: Page, content: object | Buffer = CHECKLIST) {
  await tap(page, 'Import checklist');
  await chooseFile(page, content);
  await tap(page, 'Confirm');
  await button(page, 'New profile').waitFor();
}

/** From Profiles: imports it, and holds the clock while the toast shows. Gives the toast. */
export async function holdImportToast(page: Page, content: object = CHECKLIST) {
  const toast = page.getByRole('status').filter({ hasText: 'Imported' });
  await tap(page, 'Import checklist');
  await chooseFile(page, content);
  await button(page, 'Confirm').waitFor();
  await holdClock(page);
  await tap(page, 'Confirm');
  await windUntil(toast, 100);
  await windUntil(button(page, 'New profile'), 100);
  await shieldDown(page);
  return toast;
}

export const openProfile = (page: Page, name = CHECKLIST.profile.name) => tap(page, new RegExp(`^${name},`));

/** From Profiles to View Readings, once it shows a row. */
export async function viewReadings(page: Page) {
  await openProfile(page);
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').first().waitFor();
}

/** From Measure, and back there with the probe Live. */
export async function pairProbe(page: Page, celsius: number) {
  await probeOf(page).setTemperature(celsius);
  await shown(page, 'probe-status').click();
  await tap(page, 'Find probe');
  await shown(page, 'live-value').waitFor();
  await windUntil(shown(page, 'probe-status').filter({ hasText: 'Live' }));
}

/** Winds the clock on until the probe is stable, at these digits if they are given. */
export async function settle(page: Page, digits = '') {
  await windUntil(shown(page, 'live-value').filter({ hasText: digits }));
  await windUntil(shown(page, 'stability').filter({ hasText: /Stable$/ }));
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

/**
 * Takes the step that stores a pass, and sees its confirmation come and go. The step is a button's name, or
 * a job. The clock is held, or a slow machine could miss the confirmation.
 */
export async function confirmPass(
  page: Page,
  text: string | RegExp = 'Pass',
  step: string | (() => Promise<unknown>) = 'Skip note',
) {
  const confirmation = shown(page, 'confirmation');
  if (typeof step === 'string') await button(page, step).waitFor();
  await holdClock(page);
  await (typeof step === 'string' ? tap(page, step) : step());
  await windUntil(confirmation, 100);
  await confirmation.filter({ hasText: text }).waitFor();
  await windOn(page, 3000);
  await releaseClock(page);
  await confirmation.waitFor({ state: 'hidden' });
}

/** A whole manual reading. It must pass, unless the corrective action for its fail is given. */
export async function storeManually(page: Page, label: string, typed: string, action?: string) {
  await chooseItem(page, label);
  await enterManually(page, typed);
  if (!action) return confirmPass(page);
  await tap(page, action);
  await tap(page, 'OK');
}

/** From Profiles to Measure. */
export async function storeMilk(page: Page, typed = '3') {
  await openProfile(page);
  await chooseUser(page);
  await storeManually(page, 'Whole milk', typed);
}
