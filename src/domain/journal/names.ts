// What items and groups are called, once several phones have named and renamed them.
import { MOST_CHARACTERS } from '../basics/fields';
import { nameKey } from '../basics/text';
import { distinctNames } from './distinctNames';
import { NAME_FIELD } from './edit';
import { byTime } from './entry';
import { valueIn, versionsIn, winnerIn, type History, type Version } from './versions';

export const keyOf = (name: unknown) => nameKey(String(name ?? ''));

const LONGEST = { items: MOST_CHARACTERS.label, groups: MOST_CHARACTERS.group };

/** The names of the active rows. Of two with one name, the one that was named later gets a suffix. */
export function shownNames(histories: readonly History[], list: 'items' | 'groups'): Map<History, string> {
  const named = histories
    .filter((history) => valueIn(history, 'active'))
    .flatMap((history) => {
      const version = winnerIn(history, NAME_FIELD[list]);
      return version ? { history, edit: version.edit, name: version.value as string } : [];
    })
    .sort((a, b) => byTime(a.edit, b.edit));
  // 1.0.0 could list "Joe's" beside "Joe’s". What one edit names twice needs no suffix.
  const claims = [...new Map(named.map((one) => [`${one.edit.id} ${keyOf(one.name)}`, one])).values()];
  const names = distinctNames(
    claims.map(({ name }) => name),
    LONGEST[list],
  );
  return new Map([
    ...named.map(({ history, name }) => [history, name] as const),
    ...claims.map(({ history }, place) => [history, names[place]!] as const),
  ]);
}

export type GroupFinder = (given: Version | undefined) => string | undefined;

/** Items follow a group only through renames made since 1.2.0. In 1.1.0 they stayed behind, and still must. */
const namesToFollow = (group: History) =>
  versionsIn(group, 'name').filter((_, place, all) => !all[place + 1] || all[place + 1]!.edit.mergeRules);

/** An item names its group. Where no group has that name now, it is in the last one that had. */
export function groupFinder(groups: readonly History[]): GroupFinder {
  const shown = shownNames(groups, 'groups');
  const namings = [...shown]
    .flatMap(([history, name]) => namesToFollow(history).map((version) => ({ version, history, name })))
    .sort((a, b) => byTime(a.version.edit, b.version.edit));
  const renamed = new Map(namings.map(({ version, name }) => [keyOf(version.value), name]));
  for (const name of shown.values()) renamed.delete(keyOf(name));
  // The items of a group that got a suffix still have the bare name, from the edit that gave it to the group.
  const suffixed = new Map(
    namings
      .filter(({ version, history, name }) => version === winnerIn(history, 'name') && version.value !== name)
      .map(({ version, name }) => [`${version.edit.id} ${keyOf(version.value)}`, name]),
  );
  return (given) => {
    if (!given?.value) return undefined;
    const key = keyOf(given.value);
    return suffixed.get(`${given.edit.id} ${key}`) ?? renamed.get(key) ?? (given.value as string);
  };
}
