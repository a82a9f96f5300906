import type { BackedUpProfile } from '../../domain/backup/wire';
import type { Session } from './session';

export const idsOf = ({ id, joinedTo = [] }: BackedUpProfile) => [id, ...joinedTo];

/** Profiles that were joined are listed as one, with the counts of all. */
export async function listBackedUp(session: Session): Promise<BackedUpProfile[]> {
  const kitchens: BackedUpProfile[] = [];
  let after: string | undefined;
  do {
    const page = await session.call((api, token) => api.listProfiles(token, { after }));
    for (const profile of page.profiles) {
      const same = kitchens.find(({ joinedTo }) => joinedTo?.includes(profile.id));
      if (!same) kitchens.push({ ...profile });
      else {
        same.readingCount += profile.readingCount;
        same.lastReadingAt = [same.lastReadingAt, profile.lastReadingAt].filter(Boolean).sort().at(-1);
      }
    }
    after = page.next ?? undefined;
  } while (after);
  return kitchens.sort((a, b) => a.name.localeCompare(b.name) || b.readingCount - a.readingCount);
}
