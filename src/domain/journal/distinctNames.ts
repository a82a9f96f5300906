import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MOST_CHARACTERS } from '../basics/fields';
import type { ProfileHeading } from '../profile/profile';
import { nameKey, tidy } from '../basics/text';

/** Gives each repeat of a name a suffix, such as "Soup (2)", within `most` characters. */
export function distinctNames(names: readonly string[], most: number): string[] {
  const taken = new Set(names.map(nameKey));
  const claimed = new Set<string>();
  return names.map((given) => {
    let name = given;
    for (let copy = 2; claimed.has(nameKey(given)) && taken.has(nameKey(name)); copy++) {
      const suffix = ` (${copy})`;
      name = tidy([...splitGraphemes(given)].slice(0, most - suffix.length).join('') + suffix);
    }
    for (const keys of [taken, claimed]) keys.add(nameKey(name));
    return name;
  });
}

/** Of two kitchens with one name, the one that came to this phone later gets a suffix. Practice claims no name. */
export function withDistinctNames<Listed extends ProfileHeading>(profiles: readonly Listed[]): Listed[] {
  const names = distinctNames(
    profiles.flatMap(({ name, practice }) => (practice ? [] : name)),
    MOST_CHARACTERS.profileName,
  );
  return profiles.map((profile) => (profile.practice ? profile : { ...profile, name: names.shift()! }));
}
