// Databases that the app can be started with, so that a test need not tap its way through the set-up.
import type { Page } from '@playwright/test';

import { saveProfile } from '../../../src/db/profiles/wholeProfiles';
import { insertReading } from '../../../src/db/readings/readings';
import type { Profile } from '../../../src/domain/profile/profile';
import type { Reading } from '../../../src/domain/readings/reading';
import { aReading } from '../../support/builders';
import { createImporter } from '../../support/checklistServices';
import { createTestCore } from '../../support/core';
import { createFakeClock } from '../../support/fakeClock';

export async function databaseWithChecklist(checklist: object, instant: number) {
  const core = await createTestCore(undefined, createFakeClock(instant));
  await createImporter(core).importFile(checklist);
  return core.sql.raw.serialize();
}

export async function databaseWithReadings(profile: Profile, readings: Partial<Reading>[]) {
  const { db, sql } = await createTestCore();
  await db.transaction(async (tx) => {
    await saveProfile(tx, profile);
    for (const fields of readings) await insertReading(tx, aReading(profile, fields));
  });
  return sql.raw.serialize();
}

/** expo-sqlite keeps a pool of files. Each starts with a header, which names the database that follows it. */
type Pool = { name: string; header: string }[];

/** Runs in the page. */
async function readPool() {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  const pool: Pool = [];
  for await (const handle of folder.values() as AsyncIterable<FileSystemFileHandle>) {
    const header = new Uint8Array(await (await handle.getFile()).slice(0, 4096).arrayBuffer());
    pool.push({ name: handle.name, header: String.fromCharCode(...header) });
  }
  return pool;
}

/** Runs in the page. */
async function writePool([pool, base64]: readonly [Pool, string]) {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
  for (const { name, header } of pool) {
    const bytes = header.includes('haccp-log.db\0') ? header + atob(base64) : header;
    const file = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await file.write(Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)));
    await file.close();
  }
}

/** Goes to a page of the same server that does not hold the database open. */
export const leaveApp = (page: Page, url: string) =>
  Promise.all([...page.workers().map((worker) => worker.waitForEvent('close')), page.goto(`${url}/health`)]);

let emptyPool: Pool | undefined;

/** Puts the file where the app will find it. The app is started once in each process, to learn the headers. */
export async function plantDatabase(page: Page, url: string, database: Buffer) {
  if (!emptyPool) {
    await page.goto(url);
    await page.getByRole('button').first().waitFor();
  }
  await leaveApp(page, url);
  emptyPool ??= await page.evaluate(readPool);
  await page.evaluate(writePool, [emptyPool, database.toString('base64')] as const);
}
