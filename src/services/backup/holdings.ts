import type { BackedUpProfile } from '../../domain/backupWire';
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
