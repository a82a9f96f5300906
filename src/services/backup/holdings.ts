// What the server holds, and whether that is less than it once accepted.
import { acceptedProfiles, findWitness } from '../../db/backupAccount';
import type { BackedUpProfile } from '../../domain/backupWire';
import type { Core } from '../core';
import type { Session } from './session';

export async function listBackedUp(session: Session): Promise<BackedUpProfile[]> {
  const profiles: BackedUpProfile[] = [];
  let after: string | undefined;
  do {
    const page = await session.call((api, token) => api.listProfiles(token, { after }));
    profiles.push(...page.profiles);
    after = page.next ?? undefined;
  } while (after);
  return profiles.sort((a, b) => a.name.localeCompare(b.name) || b.readingCount - a.readingCount);
}

/** One small request. Ask before sending, since the next accepted reading becomes the witness. */
export async function lacksLastPost({ db }: Core, session: Session): Promise<boolean> {
  const sent = await db.run(findWitness);
  if (!sent) return false;
  const held = await session.call((api, token) => api.findReading(token, sent.id));
  if (!held) return true;
  // A note only grows, though another phone may have added to it too.
  return (held.note ?? '').length < (sent.note ?? '').length || (!!sent.deleted && !held.deleted);
}

/** Revisions and counts never fall on a sound server. It has to count every reading to answer, so ask seldom. */
export async function lacksProfilesOrReadings({ db }: Core, session: Session): Promise<boolean> {
  const accepted = await db.run(acceptedProfiles);
  if (accepted.length === 0) return false;
  const backedUp = new Map((await listBackedUp(session)).map((profile) => [profile.id, profile]));
  return accepted.some(({ id, revision, readings }) => {
    const held = backedUp.get(id);
    return !held || held.revision < revision || held.readingCount + held.deletedCount < readings;
  });
}
