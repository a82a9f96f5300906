// Gathers edits by the list entry that they are of, which is not always the id that they name.
import { nameKey } from '../text';
import { FIELDS, HEADING, NAME_FIELD, type Edit, type List } from './edit';
import { byTime } from './entry';
import { settle, type Version } from './register';

/** All that was ever said of one list entry. */
export interface History {
  /** The first is the one that it goes by. */
  ids: string[];
  /** The edit that added each id. */
  births: Edit[];
  fields: Map<string, Version[]>;
}

export const valueIn = (history: History, field: string) => settle(field, history.fields.get(field) ?? []);

function record(history: History, edit: Edit, list: string, set: Record<string, unknown>) {
  for (const [field, schema] of Object.entries(FIELDS[list]!)) {
    if (!(field in set)) continue;
    // A value that this version cannot read leaves the field as it was.
    const value = schema.safeParse(set[field] ?? undefined);
    if (!value.success) continue;
    const versions = history.fields.get(field) ?? [];
    versions.push({ edit, value: value.data ?? null });
    history.fields.set(field, versions);
  }
}

/** The profile's own fields. Edits come oldest first. */
export function headingHistory(edits: readonly Edit[]): History {
  const history: History = { ids: [], births: [], fields: new Map() };
  for (const edit of edits)
    for (const { list, set } of edit.changes) if (list === HEADING) record(history, edit, list, set);
  return history;
}

/** One history for each entry of a list, in the order in which they were added. Edits come oldest first. */
export function listHistories(edits: readonly Edit[], list: List): History[] {
  const byId = new Map<string, History>();
  const places = new Map<History, number>();
  const all = () => [...places.keys()];

  function unite(one: History, other: History): History {
    if (one === other) return one;
    const [first, second] = places.get(one)! < places.get(other)! ? [one, other] : [other, one];
    first.ids.push(...second.ids);
    first.births.push(...second.births);
    for (const [field, versions] of second.fields) {
      const both = [...(first.fields.get(field) ?? []), ...versions];
      first.fields.set(
        field,
        both.sort((a, b) => byTime(a.edit, b.edit)),
      );
    }
    for (const id of second.ids) byId.set(id, first);
    places.delete(second);
    return first;
  }

  for (const edit of edits) {
    for (const { ids, set } of edit.changes.filter(
      (change) => change.list === list && change.ids.length > 0,
    )) {
      for (const id of ids.filter((one) => !byId.has(one))) {
        const history = { ids: [id], births: [edit], fields: new Map() };
        places.set(history, byId.size);
        byId.set(id, history);
      }
      const history = ids.reduce((united, id) => unite(united, byId.get(id)!), byId.get(ids[0]!)!);
      record(history, edit, list, set);
    }
  }

  const nameOf = (history: History) => nameKey(String(valueIn(history, NAME_FIELD[list])));
  const namesOf = (history: History) =>
    (history.fields.get(NAME_FIELD[list]) ?? []).map(({ value }) => nameKey(String(value)));

  // An old file names entries that the kitchen it is joined to has since renamed or removed.
  if (new Set(edits.map(({ profileId }) => profileId)).size > 1) {
    const bearers = new Map<string, string[]>();
    for (const history of all())
      for (const name of new Set(namesOf(history)))
        bearers.set(name, [...(bearers.get(name) ?? []), history.ids[0]!]);
    const imported = all()
      .filter(({ births }) => births[0]!.origin === 'import')
      .map((history) => ({ id: history.ids[0]!, name: namesOf(history)[0], birth: history.births[0]! }));
    for (const { id, name = '', birth } of imported) {
      const own = byId.get(id)!;
      const strangers = (bearers.get(name) ?? [])
        .map((other) => byId.get(other)!)
        .filter(({ births }) => !births.some((a) => own.births.some((b) => a.profileId === b.profileId)));
      const namesake = strangers.find((one) => nameOf(one) === name && byTime(one.births[0]!, birth) < 0);
      const match = namesake ?? strangers[0];
      if (match) unite(own, match);
    }
  }

  const named = new Map<string, History>();
  for (const history of all().filter((one) => valueIn(one, 'active'))) {
    const name = nameOf(history);
    named.set(name, unite(named.get(name) ?? history, history));
  }
  return all();
}
