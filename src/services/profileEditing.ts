import { loadProfile, saveProfile } from '../db/wholeProfiles';
import { deleteProfile, findProfile, listProfiles } from '../db/profiles';
import { countUnsent } from '../db/outgoing';
import {
  checkHeading,
  realProfileNamed,
  type HeadingFaults,
  type ProfileForm,
} from '../domain/checklist/form';
import { emptyProfile, mergeForm } from '../domain/checklist/merge';
import { reportAndRethrow, type Core } from './core';

export function createProfileEditing(core: Core) {
  return {
    newId: () => core.newId(),

    /** Creates the profile or changes it, all or nothing. Gives the faults that stopped it, or null. */
    async save(profileId: string, typed: ProfileForm): Promise<HeadingFaults | null> {
      const checked = checkHeading(typed);
      if ('faults' in checked) return checked.faults;
      const { form } = checked;
      const faults = await core.db
        .transaction(async (sql) => {
          const now = core.clock.now().instant;
          const stored = (await loadProfile(sql, profileId)) ?? emptyProfile(profileId, now);
          const others = (await listProfiles(sql)).filter(({ id }) => id !== profileId);
          if (!stored.practice && realProfileNamed(others, form.name))
            return { name: 'Another profile has this name' };
          await saveProfile(sql, mergeForm(stored, form, now));
          return null;
        })
        .catch(reportAndRethrow(core, 'profile_not_saved'));
      if (!faults) core.changes.announce('profiles');
      return faults;
    },

    /** What deleting the profile would cost. */
    readingsAtStake: (profileId: string) =>
      core.db.run(async (sql) => ({
        total: (await findProfile(sql, profileId))?.readingCount ?? 0,
        notBackedUp: (await countUnsent(sql, profileId)).readings,
      })),

    async remove(profileId: string): Promise<void> {
      await core.db
        .transaction((sql) => deleteProfile(sql, profileId))
        .catch(reportAndRethrow(core, 'profile_not_deleted'));
      core.changes.announce('profiles', 'record', 'backup');
    },
  };
}
