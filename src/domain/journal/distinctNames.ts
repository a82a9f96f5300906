import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MOST_CHARACTERS } from '../basics/fields';
import type { ProfileHeading } from '../profile/profile';
import { nameKey, tidy } from '../basics/text';

function numbered(name: string, copy: number): string {
  const suffix = ` (${copy})`;
  return tidy(
    [...splitGraphemes(name)].slice(0, MOST_CHARACTERS.profileName - suffix.length).join('') + suffix,
  );
}

/** Of two kitchens with one name, the one that came to this phone later gets a suffix. Practice claims no name. */
export function withDistinctNames<Listed extends ProfileHeading>(profiles: readonly Listed[]): Listed[] {
  const taken = new Set(profiles.map(({ name }) => nameKey(name)));
  const claimed = new Set<string>();
  return profiles.map((profile) => {
    if (profile.practice) return profile;
    let { name } = profile;
    if (claimed.has(nameKey(name)))
      for (let copy = 2; taken.has(nameKey(name)); copy++) name = numbered(profile.name, copy);
    for (const names of [taken, claimed]) names.add(nameKey(name));
    return { ...profile, name };
  });
}
