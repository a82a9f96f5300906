import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Sql } from '../../db/database';
import { loadProfile } from '../../db/wholeProfiles';
import { listProfiles } from '../../db/profiles';
import { extendProfile, insertRestoredProfile } from '../../db/restored';
import { MOST_CHARACTERS, MOST_ENTRIES } from '../../domain/fields';
import type { Profile } from '../../domain/profile';
import { nameKey, tidy } from '../../domain/text';

function freeName(name: string, taken: Set<string>): string {
  let candidate = name;
  for (let copy = 2; taken.has(nameKey(candidate)); copy++) {
    const suffix = ` (${copy})`;
    const stem = [...splitGraphemes(name)].slice(0, MOST_CHARACTERS.profileName - suffix.length).join('');
    candidate = tidy(stem + suffix);
  }
  return candidate;
}

/** The phone's list, followed by those entries of the backup's that it lacks and has room for. */
function withMissing<Entry extends { id: string; active?: boolean }>(
  own: Entry[],
  backedUp: Entry[],
  nameOf: (entry: Entry) => string,
  most: number,
): Entry[] {
  const known = new Set(own.flatMap((entry) => [entry.id, nameKey(nameOf(entry))]));
  const missing = backedUp.filter((entry) => !known.has(entry.id) && !known.has(nameKey(nameOf(entry))));
  let room = most - own.filter(({ active = true }) => active).length;
  return [...own, ...missing.filter(({ active = true }) => !active || room-- > 0)];
}

const withMissingEntries = (own: Profile, backedUp: Profile): Profile => ({
  ...own,
  users: withMissing(own.users, backedUp.users, (user) => user.name, MOST_ENTRIES.users),
  items: withMissing(own.items, backedUp.items, (item) => item.label, MOST_ENTRIES.items),
  notes: withMissing(own.notes, backedUp.notes, (note) => note.text, MOST_ENTRIES.notes),
  recipients: withMissing(own.recipients, backedUp.recipients, (to) => to.email, MOST_ENTRIES.recipients),
});

/** Call it inside a transaction. Gives the name that the profile has on this phone. */
export async function restoreProfile(sql: Sql, backedUp: Profile, revision: number): Promise<string> {
  const own = await loadProfile(sql, backedUp.id);
  if (own) {
    // What an older copy has and the phone lacks was removed here on purpose.
    if (backedUp.updatedAt > own.updatedAt) await extendProfile(sql, withMissingEntries(own, backedUp));
    return own.name;
  }
  const taken = new Set((await listProfiles(sql)).map((profile) => nameKey(profile.name)));
  const name = freeName(backedUp.name, taken);
  await insertRestoredProfile(sql, { ...backedUp, name }, revision);
  return name;
}
