// A small kitchen on a real database, and what an inspector is handed of it.
import { randomUUID } from 'node:crypto';

import { parse } from 'papaparse';

import { addEntries } from '../../src/db/journal/journal';
import { loadProfile, saveProfile } from '../../src/db/profiles/wholeProfiles';
import type { PrintLayout } from '../../src/domain/export/paper';
import type { Entry } from '../../src/domain/journal/entry';
import type { Profile } from '../../src/domain/profile/profile';
import type { Reading, ReadingFilter } from '../../src/domain/readings/reading';
import type { Stamp } from '../../src/domain/basics/time';
import { createExports } from '../../src/services/export';
import { aProfile, aReading } from './builders';
import { createTestCore } from './core';
import { at, DISPLAY, TODAY } from './dayFacts';
import { createFakeClock } from './fakeClock';
import { createFakeOutlets } from './outlets';

export const csvRows = (csv: string) =>
  parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;

/** The profile is made on Monday, and it is now Wednesday at 20:00. */
export async function openKitchen(lists: Partial<Profile> = {}) {
  const core = await createTestCore(undefined, createFakeClock(at('20:00').instant));
  const made = at('00:00', TODAY - 2).instant;
  let profile = aProfile({ createdAt: made, updatedAt: made, ...lists });
  await core.db.transaction((tx) => saveProfile(tx, profile));
  const [profileId, phoneId] = [profile.id, randomUUID()];
  const outlets = createFakeOutlets();
  const exports = createExports(core, outlets);
  const add = (...entries: Entry[]) => core.db.transaction((tx) => addEntries(tx, entries));

  return {
    ...{ core, profile, exports, add },
    async read(label: string, when: Stamp, changes: Partial<Reading> = {}) {
      const { id: itemId, low, high } = profile.items.find((item) => item.label === label)!;
      const reading = aReading(profile, {
        itemId,
        label,
        low,
        high,
        phoneId,
        location: profile.location,
        ...when,
        ...changes,
      });
      await add({ ...reading, kind: 'reading', ordinal: 1 });
      return reading;
    },
    say: (kind: string, when: Stamp, fields: object) =>
      add({ id: randomUUID(), profileId, phoneId, kind, by: 'Late shift', ...when, ...fields }),
    async edit({ instant }: Stamp, change: (before: Profile) => Partial<Profile>) {
      const opened = (await loadProfile(core.sql, profileId))!;
      profile = { ...opened, ...change(opened), updatedAt: instant };
      await core.db.transaction((tx) => saveProfile(tx, profile));
    },
    async mail(filter: Partial<ReadingFilter> = {}, display = DISPLAY) {
      await exports.deliverCsv('mail', { profileId, ...filter }, display);
      return outlets.exportFiles.handed.splice(0).map((file) => ({ ...file, rows: csvRows(file.text) }));
    },
    async print(layout: PrintLayout, filter: Partial<ReadingFilter> = {}, display = DISPLAY) {
      await exports.print(layout, { profileId, ...filter }, display);
      return outlets.printer.printed.pop()!;
    },
  };
}
