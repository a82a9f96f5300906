// Groups edits by the row that they change. A row has several ids if several phones added it.
import { HEADING, NAME_FIELD, type Edit, type List, type Values } from './edit';
import { byTime } from './entry';
import { groupFinder, keyOf } from './names';
import { areOne, overlap, shareAHome } from './namesakes';
import { settle, valueIn, versionsIn, type History, type Version } from './versions';

function record(history: History, edit: Edit, set: Values, renamedGroups: unknown[] = []) {
  for (const [field, value] of Object.entries(set)) {
    const versions = versionsIn(history, field);
    versions.push({ edit, value, carried: field === 'group' && renamedGroups.includes(value) });
    history.fields.set(field, versions);
  }
}

/** The profile's own fields. Edits come oldest first. */
export function headingHistory(edits: readonly Edit[]): History {
  const history: History = { ids: [], homes: [], fields: new Map() };
  for (const edit of edits)
    for (const { list, set } of edit.changes) if (list === HEADING) record(history, edit, set);
  return history;
}

/** Histories by any of their ids, in the order in which they began. */
function createHistories() {
  const byId = new Map<string, History>();
  const places = new Map<History, number>();
  return {
    all: () => [...places.keys()],
    of: (id: string) => byId.get(id)!,

    begin(id: string) {
      if (byId.has(id)) return;
      const history = { ids: [id], homes: [], fields: new Map() };
      places.set(history, byId.size);
      byId.set(id, history);
    },

    unite(one: History, other: History): History {
      if (one === other) return one;
      const [first, second] = places.get(one)! < places.get(other)! ? [one, other] : [other, one];
      first.ids.push(...second.ids);
      first.homes.push(...second.homes);
      for (const [field, versions] of second.fields) {
        const both = [...versionsIn(first, field), ...versions].sort((a, b) => byTime(a.edit, b.edit));
        first.fields.set(field, both);
      }
      for (const id of second.ids) byId.set(id, first);
      places.delete(second);
      return first;
    },
  };
}

type Histories = ReturnType<typeof createHistories>;

/**
 * Whether the imported item's limits overlap any that the kitchen's item has had. Hot soup must not match
 * cold soup.
 */
function wasNear(kitchens: History, own: History, file: Edit) {
  const filed = versionsIn(own, 'limits').find(({ edit }) => edit === file);
  return !filed || versionsIn(kitchens, 'limits').some(({ value }) => overlap(value, filed.value));
}

/** Matches an imported file's rows to the joined kitchen's, also those that it has since renamed or removed. */
function matchImport(histories: Histories, file: Edit, list: List) {
  const field = NAME_FIELD[list];
  // A name chosen by someone who had already seen the import was meant for a different row, so it is no match.
  const unaware = ({ edit }: Version) =>
    edit.profileId !== file.profileId && !edit.joined?.includes(file.profileId);
  const bearers = new Map<string, string[]>();
  const named = histories
    .all()
    .map(({ ids, fields }) => ({ id: ids[0]!, names: fields.get(field)?.filter(unaware) ?? [] }))
    .filter(({ names }) => names.length > 0)
    .sort((a, b) => byTime(a.names[0]!.edit, b.names[0]!.edit));
  const bear = (name: unknown, id: string) =>
    bearers.set(keyOf(name), [...(bearers.get(keyOf(name)) ?? []), id]);
  for (const { id, names } of named) bear(settle(field, names), id);
  for (const { id, names } of named) for (const { value } of names) bear(value, id);

  for (const { ids, set } of changesTo(list, file)) {
    const own = histories.of(ids[0]!);
    const match = (bearers.get(keyOf(set[field])) ?? [])
      .map(histories.of)
      .find((other) => !shareAHome(own, other) && wasNear(other, own, file));
    if (match) histories.unite(own, match);
  }
}

function uniteNamesakes(histories: Histories, list: List, groups: readonly History[]) {
  const groupOf = groupFinder(groups);
  const named = new Map<string, History[]>();
  for (const history of histories.all().filter((one) => valueIn(one, 'active'))) {
    const name = keyOf(valueIn(history, NAME_FIELD[list]));
    const namesakes = named.get(name) ?? [];
    const same = namesakes.find((other) => areOne(other, history, list, groupOf));
    if (same) histories.unite(same, history);
    else named.set(name, [...namesakes, history]);
  }
}

const changesTo = (list: List, { changes }: Edit) =>
  changes.filter((change) => change.list === list && change.ids.length > 0);

/** One history for each row of a list, in the order in which they were added. Edits come oldest first. */
export function listHistories(
  edits: readonly Edit[],
  list: List,
  groups: readonly History[] = [],
): History[] {
  const histories = createHistories();
  for (const edit of edits) {
    const renamedGroups = changesTo('groups', edit).flatMap(({ set }) =>
      'active' in set || !edit.mergeRules ? [] : (set.name ?? []),
    );
    for (const { ids, set } of changesTo(list, edit)) {
      for (const id of ids) histories.begin(id);
      for (const id of ids) histories.unite(histories.of(ids[0]!), histories.of(id));
      const history = histories.of(ids[0]!);
      if (!edit.joined && !history.homes.includes(edit.profileId)) history.homes.push(edit.profileId);
      record(history, edit, set, renamedGroups);
    }
  }

  const files = edits.filter(({ origin }) => origin === 'import');
  if (edits.some(({ profileId }) => profileId !== edits[0]!.profileId))
    for (const file of files) matchImport(histories, file, list);

  uniteNamesakes(histories, list, groups);
  return histories.all();
}
