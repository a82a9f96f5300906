import { loadProfile, saveProfile } from '../../db/profiles/wholeProfiles';
import { deleteProfile, findProfile, listProfiles } from '../../db/profiles/profiles';
import { countWithOnlyCopy } from '../../db/backup/file';
import { UserError } from '../../domain/basics/errors';
import {
  checkHeading,
  realProfileNamed,
  type HeadingFaults,
  type ProfileForm,
} from '../../domain/checklist/form';
import { emptyProfile, mergeForm } from '../../domain/checklist/merge';
import type { Profile } from '../../domain/profile/profile';
import { reportAndRethrow, type Core } from '../core';

export function createProfileEditing(core: Core) {
  return {
    newId: () => core.newId(),

    /**
     * Creates the profile or changes it, all or nothing. Gives the faults that stopped it, or null.
     * Only what differs from `opened` is written, so what another phone has changed since then stands.
     */
    async save(profileId: string, typed: ProfileForm, opened?: Profile): Promise<HeadingFaults | null> {
      const checked = checkHeading(typed);
      if ('faults' in checked) return checked.faults;
      const { form } = checked;
      const faults = await core.db
        .transaction(async (sql) => {
          const now = core.clock.now().instant;
          const stored = await loadProfile(sql, profileId);
          if (opened && !stored) throw new UserError('profileDeleted');
          const before = opened ?? stored ?? emptyProfile(profileId, now);
          const others = (await listProfiles(sql)).filter(({ id }) => id !== stored?.id);
          if (!before.practice && form.name !== before.name && realProfileNamed(others, form.name))
            return { name: { code: 'nameTaken' } } as const;
          const after = mergeForm(before, form, now);
          core.serverClock.refuseNewTimesIfWrong(before, after);
          await saveProfile(sql, after);
          return null;
        })
        .catch(reportAndRethrow(core, 'profile_not_saved'));
      if (!faults) core.changes.announce('profiles');
      return faults;
    },

    /** What deleting the profile would cost. */
    readingsAtStake: (profileId: string) =>
      core.db.run(async (sql) => {
        const { readings, others } = await countWithOnlyCopy(sql, profileId);
        const total = (await findProfile(sql, profileId))?.readingCount ?? 0;
        return { total, notBackedUp: readings, othersNotBackedUp: others };
      }),

    async remove(profileId: string): Promise<void> {
      await core.db
        .transaction((sql) => deleteProfile(sql, profileId))
        .catch(reportAndRethrow(core, 'profile_not_deleted'));
      core.changes.announce('profiles', 'record', 'backup');
    },
  };
}
