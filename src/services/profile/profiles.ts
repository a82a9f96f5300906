import type { TFunction } from 'i18next';

import { readAgenda } from '../../db/day/days';
import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { listProfiles } from '../../db/profiles/profiles';
import { practiceProfile, renewedPractice, type NameOf } from '../../domain/profile/practiceProfile';
import { LANGUAGES, tIn } from '../../language';
import type { Core } from '../core';

export const createProfiles = ({ db, clock, newId, changes }: Core) => ({
  list: () => db.run(listProfiles),

  profile: (profileId: string) => db.run((sql) => loadProfile(sql, profileId)),

  /** The id of the practice profile, which is made on first use and always has a check to try. */
  async openPractice(t: TFunction): Promise<string> {
    const nameOf: NameOf = (name) => t(`measuring.practice.name.${name}`);
    const everyFridges = LANGUAGES.map((language) => tIn(language)('measuring.practice.name.fridges'));
    const id = await db.transaction(async (tx) => {
      const listed = (await listProfiles(tx)).find(({ practice }) => practice);
      const stored = listed && (await loadProfile(tx, listed.id));
      const changed = stored
        ? renewedPractice(await readAgenda(tx, stored, clock.now()), newId, nameOf, everyFridges)
        : practiceProfile(newId, clock.now(), nameOf);
      if (changed) await saveProfile(tx, changed);
      return (stored ?? changed)!.id;
    });
    changes.announce('profiles');
    return id;
  },
});
