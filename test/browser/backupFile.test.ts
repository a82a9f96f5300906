import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { loadProfile, saveProfile } from '../../src/db/profiles/wholeProfiles';
import { insertReading } from '../../src/db/readings/readings';
import { markDeleted } from '../support/amendments';
import { backupFileOn } from '../support/backupFile';
import { aProfile, aReading, NOON } from '../support/builders';
import { CHECKLIST } from '../support/checklist';
import { createTestCore } from '../support/core';
import { expect, test } from './support/app';
import { assertAccessible } from './support/browser';
import { button, chooseFile, downloadBy, importChecklist, see, storeMilk, tap } from './support/jobs';
import { leaveApp } from './support/records';

const AT_RISK = /only in this browser/;

async function storeOneReading(page: Page) {
  await storeMilk(page);
  await tap(page, 'Back');
}

async function previewFile(page: Page, file: Buffer) {
  await tap(page, 'Settings');
  await tap(page, 'Restore from a file');
  await chooseFile(page, file);
}

async function finishRestore(page: Page) {
  await tap(page, 'Restore');
  await see(page, 'Restore finished');
  await tap(page, 'Done');
}

/** Overwrites bytes of the database's file in the browser's storage, from a page that does not hold it open. */
async function spoilRecords(page: Page, url: string, position: number, name = 'haccp-log.db') {
  await leaveApp(page, url);
  const spoil = `(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of pool.values()) {
      if (!(await (await handle.getFile()).slice(0, 4096).text()).includes('/${name}\\0')) continue;
      const writer = await handle.createWritable({ keepExistingData: true });
      await writer.write({ type: 'write', position: ${position}, data: 'spoiled' });
      return writer.close();
    }
    throw new Error('There is no database to spoil');
  })()`;
  // The page that was left lets go of the file a moment later.
  await expect(() => page.evaluate(spoil)).toPass();
}

async function startAgain(page: Page) {
  await tap(page, 'Start again');
  await tap(page, 'Start empty');
  await importChecklist(page);
}

test('a file that is saved from the notice brings the records back after the browser has lost them', async ({
  openApp,
}) => {
  const { page, server } = await openApp({ checklist: CHECKLIST });
  await storeOneReading(page);
  await see(page, AT_RISK);
  await assertAccessible(page);
  await tap(page, 'Save a backup file');
  const { bytes: file } = await downloadBy(page, 'Save file');
  await see(page, 'Look in your downloads');
  await assertAccessible(page);
  await tap(page, 'Back');
  await page.getByText(AT_RISK).waitFor({ state: 'detached' });

  await spoilRecords(page, server.url, 3);
  await page.goto(server.url);
  await see(page, 'The records are gone');
  await tap(page, 'Start again');
  await previewFile(page, file.subarray(0, -30));
  await see(page, /cut short/);
  await assertAccessible(page);
  await chooseFile(page, file);
  await finishRestore(page);
  await button(page, /^Harbour Kitchen,.*1 reading/).waitFor();
});

test('a file from another phone is joined when asked, and a later one shows its deletion and its limits first', async ({
  openApp,
}) => {
  const phone = await createTestCore();
  const kitchen = aProfile(CHECKLIST.profile);
  const readings = [aReading(kitchen, { value: 9200 }), aReading(kitchen)];
  await phone.db.transaction((tx) => saveProfile(tx, kitchen));
  for (const reading of readings) await insertReading(phone.sql, reading);

  const { page } = await openApp({ checklist: CHECKLIST });
  await storeOneReading(page);
  await previewFile(page, await backupFileOn(phone).save([kitchen.id]));
  await tap(page, 'Same kitchen');
  await finishRestore(page);
  await button(page, /^Harbour Kitchen,.*3 readings/).waitFor();

  await markDeleted(phone.sql, readings[0]!);
  const opened = (await loadProfile(phone.sql, kitchen.id))!;
  const items = opened.items.map((item, place) => (place === 0 ? { ...item, high: 8000 } : item));
  await phone.db.transaction((tx) => saveProfile(tx, { ...opened, items, updatedAt: NOON + 1 }));
  await previewFile(page, await backupFileOn(phone).save([kitchen.id]));
  await see(page, /Whole milk: 0.0 to 8.0\s°C, instead of 0.0 to 5.0\s°C/);
  await see(page, /Whole milk, 9.2\s°C \(Fail\), .*Deleted: Duplicate \(Late shift/);
  await assertAccessible(page);
  await finishRestore(page);
  await button(page, /^Harbour Kitchen,.*2 readings/).waitFor();
});

test('a damaged database is named as such, set aside, and can be saved', async ({ openApp }) => {
  const { page, server } = await openApp({ checklist: CHECKLIST });
  await storeOneReading(page);
  // In the list of tables.
  await spoilRecords(page, server.url, 4096 + 100);
  // As in Safari before 26.
  await page.addInitScript('delete FileSystemFileHandle.prototype.createWritable');
  await page.goto(server.url);
  await see(page, 'The records are damaged');
  await assertAccessible(page);
  await startAgain(page);
  await storeOneReading(page);

  await page.reload();
  await button(page, /^Harbour Kitchen,.*1 reading/).waitFor();
  await tap(page, 'Settings');
  const { bytes: damaged } = await downloadBy(page, /^Save the damaged database/);
  expect([damaged.toString('latin1', 0, 6), damaged.toString('latin1', 100, 107)]).toStrictEqual([
    'SQLite',
    'spoiled',
  ]);
});

test('a browser keeps two damaged databases, and one that cannot be read does not hold the others back', async ({
  openApp,
}) => {
  const { page, server } = await openApp({ checklist: CHECKLIST });
  await page.evaluate(async () =>
    (await caches.open('damaged.db')).put('/damaged.db', new Response('from 1.2.0')),
  );
  for (const [name, position] of [
    ['haccp-log.db', 0],
    ['haccp-log-2.db', 100],
  ] as const) {
    await button(page, /^Harbour Kitchen,/).waitFor();
    await spoilRecords(page, server.url, 4096 + position, name);
    await page.goto(server.url);
    await startAgain(page);
  }
  await storeOneReading(page);

  const saved: Record<string, string> = {};
  page.on('download', async (file) => {
    saved[file.suggestedFilename()] = (await readFile(await file.path())).toString('latin1', 0, 10);
  });
  await tap(page, 'Settings');
  await tap(page, /^Save the damaged database/);
  await see(page, /too damaged for the app to save/);
  await expect.poll(() => saved).toStrictEqual({ 'damaged.db': 'from 1.2.0', 'damaged-3.db': 'SQLite for' });
  // This fails if the first file is gone.
  await spoilRecords(page, server.url, 4096);

  await spoilRecords(page, server.url, 4096, 'haccp-log-3.db');
  await page.goto(server.url);
  for (const step of ['Start again', 'Start empty']) await tap(page, step);
  await see(page, /cannot keep another damaged database/);
});
