import { loadKitchen, saveKitchen } from '../db/kitchens';
import { listProfiles } from '../db/profiles';
import { practiceKitchen } from '../domain/practiceKitchen';
import type { Core } from './core';

export const createProfiles = ({ db, clock, newId, changes }: Core) => ({
  list: () => db.run(listProfiles),

  kitchen: (profileId: string) => db.run((sql) => loadKitchen(sql, profileId)),

  /** The id of the practice profile, which is made on first use. */
  async openPractice(): Promise<string> {
    const id = await db.transaction(async (sql) => {
      const existing = (await listProfiles(sql)).find(({ practice }) => practice);
      if (existing) return existing.id;
      const kitchen = practiceKitchen(newId, clock.now().takenAt);
      await saveKitchen(sql, kitchen);
      return kitchen.id;
    });
    changes.announce('profiles');
    return id;
  },
});
