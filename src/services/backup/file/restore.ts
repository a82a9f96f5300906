import { findAccount } from '../../../db/backup/account';
import { markSaved, profilesWithOnlyCopy } from '../../../db/backup/file';
import { listStreams, markRestored, markRestoring } from '../../../db/backup/streams';
import { addEntries, lastSeq } from '../../../db/journal/journal';
import { listProfiles } from '../../../db/profiles/profiles';
import { emptyLog } from '../../../db/space';
import { entryCount } from '../../../domain/backup/file/format';
import { unpackFile } from '../../../domain/backup/file/read';
import { canRestoreFrom } from '../../../domain/backup/signIn';
import type { Core } from '../../core';
import type { FiledProfile, Preview } from './preview';
import { watched, type Watch } from './watch';

export interface Chosen {
  profile: FiledProfile;
  /** The user's answer to whether the phone's profile of the same name is the same kitchen. */
  sameKitchen?: boolean;
}

/** One transaction, so that a restore which is stopped, killed or out of space leaves no record half there. */
export async function restoreFile(core: Core, { file, head }: Preview, chosen: Chosen[], watch: Watch) {
  const wanted = new Set(chosen.flatMap(({ profile }) => profile.ids));
  await core.db.transaction(async (tx) => {
    const unsaved = await profilesWithOnlyCopy(tx);
    const known = await listStreams(tx);
    const account = await findAccount(tx);
    // The file may be old, so a restore that can still finish from the server stays open.
    const goesOn = (id: string) =>
      account?.signedIn && known.some((one) => one.id === id && canRestoreFrom(account, one.restoringFrom));
    for await (const page of watched(unpackFile(file, head), entryCount(head.profiles), watch)) {
      const entries = page.filter(({ profileId }) => wanted.has(profileId));
      await addEntries(tx, entries);
    }
    for (const { profile, sameKitchen } of chosen) {
      const fresh = profile.ids.filter((id) => !known.some((one) => one.id === id));
      if (profile.partial) await markRestoring(tx, fresh, profile.restoringFrom);
      else if (!profile.ids.some(goesOn)) await markRestored(tx, profile.ids);
      if (!profile.namesake) continue;
      const [own, other] = [profile.namesake.id, profile.ids[0]!];
      if (sameKitchen) await core.journal.joinWithin(tx, own, other);
      else await core.journal.addWithin(tx, { kind: 'apart', profileId: own, other });
    }
    // These records are in the file, so this phone does not hold their only copy.
    for (const { id, ids } of await listProfiles(tx)) {
      if (ids.some((one) => wanted.has(one)) && !unsaved.some((one) => ids.includes(one)))
        await markSaved(tx, id, await lastSeq(tx));
    }
  });
  await emptyLog(core.db);
  core.changes.announce('profiles', 'record');
  const sum = (of: 'readings' | 'others') =>
    chosen.reduce((all, { profile }) => all + profile.additions[of], 0);
  return { readings: sum('readings'), others: sum('others') };
}
