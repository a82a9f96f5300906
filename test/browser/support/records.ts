import type { Page } from 'playwright-core';

import { insertReading } from '../../../src/db/readings/readings';
import { saveProfile } from '../../../src/db/profiles/wholeProfiles';
import type { Profile } from '../../../src/domain/profile/profile';
import type { Reading } from '../../../src/domain/readings/reading';
import { aReading } from '../../support/builders';
import { createTestCore } from '../../support/core';
import { openProfile, shown, tap } from './jobs';

/** Runs in the page. expo-sqlite keeps a pool of files, each with its database's name in a header. */
async function overwrite([name, base64]: readonly [string, string]) {
  const HEADER_BYTES = 4096;
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values() as AsyncIterable<FileSystemFileHandle>) {
    const header = await (await handle.getFile()).slice(0, HEADER_BYTES).arrayBuffer();
    if (!new TextDecoder().decode(header).includes(`${name}\0`)) continue;
    const file = await handle.createWritable();
    await file.write(new Blob([header, Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))]));
    return file.close();
  }
  throw new Error(`The browser has no ${name}`);
}

/** From Profiles: restarts the app with this file as its database. */
export async function restartWith(page: Page, database: Buffer) {
  const app = page.url();
  await page.getByRole('button', { name: 'New profile' }).waitFor();
  await Promise.all([
    ...page.workers().map((worker) => worker.waitForEvent('close')),
    page.goto(new URL('favicon.ico', app).href),
  ]);
  await page.evaluate(overwrite, ['haccp-log.db', database.toString('base64')] as const);
  await page.goto(app);
}

/** From Profiles: restarts the app with these readings, too many or too old to tap in, and opens View Readings. */
export async function viewSeeded(page: Page, profile: Profile, readings: Partial<Reading>[]) {
  const { db, sql } = await createTestCore();
  await db.transaction(async (tx) => {
    await saveProfile(tx, profile);
    for (const fields of readings) await insertReading(tx, aReading(profile, fields));
  });
  await restartWith(page, sql.raw.serialize());
  await openProfile(page, profile.name);
  await tap(page, 'View Readings');
  await shown(page, 'reading-row').first().waitFor();
}
