// Finds the profiles on this phone that the account seems to hold a second time.
import { findProfile, listProfiles } from '../../db/profiles/profiles';
import { listStreams, restoreNewStreams } from '../../db/backup/streams';
import { UserError } from '../../domain/basics/errors';
import { editsOf } from '../../db/profiles/projections';
import { editEntry } from '../../domain/journal/edit';
import { ofKind } from '../../domain/journal/entry';
import { areNamesakes, previewJoin, shareAnId } from '../../domain/journal/sameKitchen';
import type { Core } from '../core';
import { idsOf, listBackedUp } from './listing';
import { fetchLists } from './receiver';
import type { Session } from './session';

export interface Namesake {
  profileId: string;
  otherId: string;
  /** With those of the profiles that are joined to the other. */
  otherIds: string[];
  name: string;
  location: string;
}

/** The finder asks the server only when this phone's profiles have changed, and otherwise gives null. */
export function createNamesakeFinder(core: Core, session: Session) {
  let compared = '[]';
  return async (): Promise<Namesake[] | null> => {
    const own = (await core.db.run(listProfiles)).filter(
      ({ practice, restoring }) => !practice && !restoring,
    );
    const summary = JSON.stringify(own.map(({ ids, name, location }) => [ids, name, location]));
    if (summary === compared) return null;
    const listed = (await listBackedUp(session)).map((profile) => ({ ...profile, ids: idsOf(profile) }));
    compared = summary;
    return own.flatMap(({ id: profileId, ids }) => {
      const mine = listed.find((profile) => shareAnId(profile.ids, ids));
      if (!mine) return [];
      const { name, location } = mine;
      return listed
        .filter((other) => areNamesakes({ ...mine, ids: [...mine.ids, ...ids] }, other))
        .map((other) => ({ profileId, otherId: other.id, otherIds: other.ids, name, location }));
    });
  };
}

/** What "Same kitchen" would do, given the other profile's lists as the server has them now. */
export async function previewNamesake(core: Core, session: Session, { profileId, otherIds }: Namesake) {
  const lists = await fetchLists(session, otherIds);
  const own = await core.db.run((sql) => editsOf(sql, profileId));
  return previewJoin(profileId, own, ofKind(editEntry, lists));
}

/** Either answer is an entry, so no phone of the account asks again. */
export async function answerNamesake(core: Core, { profileId, otherId }: Namesake, same: boolean) {
  if (!same) return core.journal.add({ kind: 'apart', profileId, other: otherId });
  // In one transaction, or a kill could leave half of the joined record passing for the whole.
  await core.db.transaction(async (tx) => {
    if (!(await findProfile(tx, profileId))) throw new UserError('profileDeleted');
    const known = await listStreams(tx);
    await core.journal.joinWithin(tx, profileId, otherId);
    await restoreNewStreams(tx, known);
  });
  core.changes.announce('profiles', 'record');
}
