import { allGroups } from '../checklist/group';
import { activeOnly, groupKey, type Group, type Profile } from '../profile/profile';
import { contentId } from './frozen';
import { HEADING, LIST_KEYS, toValues, type Change, type Edit, type List, type Values } from './edit';
import { keyOf } from './names';
import { historiesOf, inOrder, profileOf, type Histories } from './project';
import { sameValue, unreplaced, valueIn, versionsIn, type History } from './versions';

type Author = Pick<Edit, 'instant' | 'offsetMin' | 'phoneId' | 'origin' | 'newestReading'>;

const activeIn = (entries: Profile[List]) => entries.filter((entry) => !('active' in entry) || entry.active);

/**
 * Once Fridges has been renamed Chillers, any item in "Fridges" is shown in Chillers. So if a user starts a new
 * "Fridges", it has to be stored as a group of its own.
 */
function withOldNamesListed(profile: Profile, before: Profile, histories: Histories): Profile {
  const kept = histories.groups.filter(({ ids }) => profile.groups.some(({ id }) => id === ids[0]));
  const oldNames = new Set(
    kept.flatMap((group) => versionsIn(group, 'name').map(({ value }) => keyOf(value))),
  );
  const added = allGroups({ groups: profile.groups, items: activeOnly(profile.items) })
    .filter(({ name, times }) => !times && oldNames.has(keyOf(name)))
    .map(({ name }) => {
      const listed = before.groups.find(
        (group) => keyOf(group.name) === keyOf(name) && !profile.groups.some(({ id }) => id === group.id),
      );
      return { id: listed?.id ?? contentId(profile.id, name, before.revision), name, times: [] };
    });
  return { ...profile, groups: [...profile.groups, ...added] };
}

/** A group can exist only as a name on its items. If this save both lists and renames one, gives its old name. */
function unlistedName({ name }: Group, before: Profile, profile: Profile) {
  const member = activeOnly(profile.items).find((item) => groupKey(item) === keyOf(name));
  const was = before.items.find(({ id }) => id === member?.id)?.group;
  const others = allGroups({
    groups: [...before.groups, ...profile.groups],
    items: activeOnly(profile.items),
  });
  return others.some((other) => keyOf(other.name) === keyOf(was)) ? undefined : was;
}

const NAMINGS = [
  ['items', 'label'],
  ['items', 'group'],
  ['groups', 'name'],
] as const;

/**
 * Some names are derived, not stored: "Soup (2)", and the new name of an item's renamed group. A save that takes or
 * frees such a name would change what is derived, so it must store them. Gives each as "id field".
 */
function namesToStore(profile: Profile, before: Profile, histories: Histories): Set<string> {
  const names = NAMINGS.flatMap(([list, field]) => {
    const namesIn = (one: Profile) =>
      new Map(activeIn(one[list]).map((entry) => [entry.id, keyOf((entry as Values)[field])]));
    const [was, now] = [namesIn(before), namesIn(profile)];
    const stored = new Map(histories[list].map((one) => [one.ids[0], keyOf(valueIn(one, field))]));
    return [...new Set([...was.keys(), ...now.keys()])].map((id) => ({
      place: `${id} ${field}`,
      stored: stored.get(id),
      was: was.get(id),
      now: now.get(id),
    }));
  });
  const changing = new Set(
    names.flatMap(({ stored, was, now }) => (was === now ? [] : [stored, was, now].filter(Boolean))),
  );
  const unstored = names.filter(({ stored, now }) => now && stored !== now);
  return new Set(
    unstored.filter(({ stored, now }) => changing.has(stored) || changing.has(now)).map(({ place }) => place),
  );
}

/** Whether the edit must store the order. If it does not, rows come as last sorted, and then as they were added. */
function needsOrder(wanted: string[], histories: Histories, list: List, touchedAt: number) {
  const ids = new Set(wanted);
  const known = inOrder(histories, list).filter((history) => ids.has(history.ids[0]!));
  const sorted = new Set(valueIn(histories.heading, list) as string[] | undefined);
  // On a clock that is behind, the rows that an edit touches would come before these.
  const isAddedLater = (history: History) =>
    !history.ids.some((id) => sorted.has(id)) &&
    versionsIn(history, 'active').some(({ edit }) => edit.instant >= touchedAt);
  return known.some((history, place) => history.ids[0] !== wanted[place] || isAddedLater(history));
}

/** The edit that turns what its author had seen into this profile, or null if that changes nothing. */
export function editFor(saved: Profile, seen: readonly Edit[], author: Author): Edit | null {
  const histories = historiesOf(seen);
  const before = profileOf(saved.id, histories);
  const profile = withOldNamesListed(saved, before, histories);
  const unstored = namesToStore(profile, before, histories);
  const changes: Change[] = [];
  const replaces = new Set<string>();

  function write(list: string, ids: string[], history: History | undefined, set: Values) {
    const fields = Object.keys(set);
    if (fields.length > 0) changes.push({ list, ids, set });
    for (const field of fields)
      for (const { edit } of unreplaced(history ? versionsIn(history, field) : [])) replaces.add(edit.id);
  }

  function writeHeading(values: Values) {
    const differing = Object.entries(values).filter(
      ([field, value]) => !sameValue(value, valueIn(histories.heading, field)),
    );
    write(HEADING, [], histories.heading, Object.fromEntries(differing));
  }

  const { name, location, createdAt } = profile;
  writeHeading({ name, location, createdAt });
  for (const list of LIST_KEYS) {
    const known = new Map(histories[list].map((history) => [history.ids[0], history]));
    const shown = new Map(before[list].map((entry) => [entry.id, toValues(list, entry)]));
    for (const entry of profile[list]) {
      const history = known.get(entry.id);
      const [was = {}, now] = [shown.get(entry.id), toValues(list, entry)];
      // The group is listed under its old name first, so that items which other phones give that name follow it.
      const oldName = !history && 'times' in entry && unlistedName(entry, before, profile);
      if (oldName) write(list, [entry.id], history, { name: oldName });
      const touched = Object.keys({ ...was, ...now }).filter(
        (field) => !sameValue(was[field], now[field]) || unstored.has(`${entry.id} ${field}`),
      );
      const values = Object.fromEntries(touched.map((field) => [field, now[field] ?? null]));
      write(list, history?.ids ?? [entry.id], history, values);
      shown.delete(entry.id);
    }
    for (const [id, { active }] of shown)
      if (active) write(list, known.get(id)!.ids, known.get(id), { active: false });

    // An order is written only where it is needed, so that adding a row does not undo another phone's sorting.
    const order = activeIn(profile[list]).map(({ id }) => id);
    const touchedAt = changes.at(-1)?.list === list ? author.instant : Infinity;
    if (needsOrder(order, histories, list, touchedAt)) writeHeading({ [list]: order });
  }
  if (changes.length === 0) return null;

  const content = { profileId: profile.id, ...author, replaces: [...replaces], changes };
  const joined = [...new Set(seen.map(({ profileId }) => profileId))].filter((id) => id !== profile.id);
  return {
    id: contentId(content, seen.length),
    kind: 'edit',
    ...content,
    mergeRules: 2,
    ...(joined.length > 0 && { joined }),
  };
}
