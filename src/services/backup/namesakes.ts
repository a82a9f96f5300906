// Finds the profiles on this phone that the account seems to hold a second time.
import { findProfile, listProfiles, ProfileDeletedError } from '../../db/profiles/profiles';
import { listStreams, setRestoring } from '../../db/backup/streams';
import type { BackedUpProfile } from '../../domain/backup/wire';
import { lookAlike } from '../../domain/journal/sameKitchen';
import type { Core } from '../core';
import { idsOf, listBackedUp } from './listing';
import type { Session } from './session';

export interface Namesake {
  profileId: string;
  otherId: string;
  name: string;
  location: string;
}

const keptApart = (one: BackedUpProfile, other: BackedUpProfile) =>
  idsOf(other).some((id) => one.apartFrom?.includes(id));

/** The finder asks the server only when this phone's profiles have changed, and otherwise gives null. */
export function createNamesakeFinder(core: Core, session: Session) {
  let compared = '[]';
  return async (): Promise<Namesake[] | null> => {
    const own = (await core.db.run(listProfiles)).filter(
      ({ practice, restoring }) => !practice && !restoring,
    );
    const summary = JSON.stringify(own.map(({ ids, name, location }) => [ids, name, location]));
    if (summary === compared) return null;
    const listed = await listBackedUp(session);
    compared = summary;
    return own.flatMap(({ id: profileId, ids }) => {
      const isOwn = (profile: BackedUpProfile) => idsOf(profile).some((id) => ids.includes(id));
      const mine = listed.find(isOwn);
      if (!mine) return [];
      return listed
        .filter(
          (other) =>
            !isOwn(other) && lookAlike(mine, other) && !keptApart(mine, other) && !keptApart(other, mine),
        )
        .map((other) => ({ profileId, otherId: other.id, name: mine.name, location: mine.location }));
    });
  };
}

/** Either answer is an entry, so no phone of the account asks again. */
export async function answerNamesake(core: Core, { profileId, otherId }: Namesake, same: boolean) {
  if (!same) return core.journal.add({ kind: 'apart', profileId, other: otherId });
  const [own, known] = await core.db.run(
    async (sql) => [await findProfile(sql, profileId), await listStreams(sql)] as const,
  );
  if (!own) throw new ProfileDeletedError();
  await core.journal.join(profileId, otherId);
  if (known.some(({ id }) => id === otherId)) return;
  await core.db.run((sql) => setRestoring(sql, [otherId], true));
  core.changes.announce('profiles');
}
