import { readAgenda } from '../../db/day/days';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { listProfiles } from '../../db/profiles/profiles';
import { practiceProfile, renewedPractice } from '../../domain/profile/practiceProfile';
import type { Core } from '../core';

export const createProfiles = ({ db, clock, newId, changes }: Core) => ({
  list: () => db.run(listProfiles),

  profile: (profileId: string) => db.run((sql) => loadProfile(sql, profileId)),

  /** The id of the practice profile, which is made on first use and always has a check to try. */
  async openPractice(): Promise<string> {
    const id = await db.transaction(async (tx) => {
      const listed = (await listProfiles(tx)).find(({ practice }) => practice);
      const stored = listed && (await loadProfile(tx, listed.id));
      const changed = stored
        ? renewedPractice(await readAgenda(tx, stored, clock.now()), newId)
        : practiceProfile(newId, clock.now());
      if (changed) await saveProfile(tx, changed);
      return (stored ?? changed)!.id;
    });
    changes.announce('profiles');
    return id;
  },
});
