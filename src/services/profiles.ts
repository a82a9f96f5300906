import { loadProfile, saveProfile } from '../db/wholeProfiles';
import { listProfiles } from '../db/profiles';
import { practiceProfile } from '../domain/practiceProfile';
import type { Core } from './core';

export const createProfiles = ({ db, clock, newId, changes }: Core) => ({
  list: () => db.run(listProfiles),

  profile: (profileId: string) => db.run((sql) => loadProfile(sql, profileId)),

  /** The id of the practice profile, which is made on first use. */
  async openPractice(): Promise<string> {
    const id = await db.transaction(async (sql) => {
      const existing = (await listProfiles(sql)).find(({ practice }) => practice);
      if (existing) return existing.id;
      const profile = practiceProfile(newId, clock.now().instant);
      await saveProfile(sql, profile);
      return profile.id;
    });
    changes.announce('profiles');
    return id;
  },
});
