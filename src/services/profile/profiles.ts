import { loadProfile } from '../../db/profiles/wholeProfiles';
import { listProfiles } from '../../db/profiles/profiles';
import type { Core } from '../core';

export const createProfiles = ({ db }: Core) => ({
  list: () => db.run(listProfiles),

  profile: (profileId: string) => db.run((sql) => loadProfile(sql, profileId)),
});
