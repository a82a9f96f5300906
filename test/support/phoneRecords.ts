import type { Sql } from '../../src/db/database';
import { oldestDraft } from '../../src/db/drafts';
import { loadProfile } from '../../src/db/wholeProfiles';
import { listProfiles } from '../../src/db/profiles';
import { pageOfReadings } from '../../src/db/readings';
import { countReadings } from '../../src/db/tallies';
import { countUnsent } from '../../src/db/unsent';

/** All that the app shows of a small database. */
export async function everythingIn(sql: Sql) {
  const profiles = [];
  for (const { id: profileId, readingCount } of await listProfiles(sql)) {
    profiles.push({
      profile: await loadProfile(sql, profileId),
      readingCount,
      counts: await countReadings(sql, { profileId }),
      unsent: await countUnsent(sql, profileId),
      readings: await pageOfReadings(sql, { profileId }, 1000),
    });
  }
  return { profiles, draft: await oldestDraft(sql) };
}
