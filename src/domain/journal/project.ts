// A profile, from its edits. The same edits give the same profile in whatever order they arrived.
import { LISTS, type FoodItem, type Profile, type ProfileVersion } from '../profile/profile';
import { memoize } from '../basics/memoize';
import { DAY_MS, dayOf, MINUTE_MS, type Stamp } from '../basics/time';
import { LIST_KEYS, NAME_FIELD, type Edit, type List, type Values } from './edit';
import { byTime } from './entry';
import { headingHistory, listHistories } from './histories';
import { groupFinder, shownNames } from './names';
import { rivals, sameValue, valueIn, versionsIn, winnerIn, type History } from './versions';

export interface Histories extends Record<List, History[]> {
  heading: History;
  edits: Edit[];
}

export const historiesOf = memoize((arrived: readonly Edit[]): Histories => {
  const edits = [...new Map(arrived.map((edit) => [edit.id, edit])).values()].sort(byTime);
  const groups = listHistories(edits, 'groups');
  const lists = Object.fromEntries(
    LIST_KEYS.map((list) => [list, list === 'groups' ? groups : listHistories(edits, list, groups)]),
  );
  return { ...(lists as Record<List, History[]>), heading: headingHistory(edits), edits };
});

const definedIn = (values: [string, unknown][]): Values =>
  Object.fromEntries(values.filter(([, value]) => value != null));

/** The rows in their stored order. Any that were added since it was stored come last. */
export function inOrder(histories: Histories, list: List): History[] {
  const order = (valueIn(histories.heading, list) ?? []) as string[];
  const places = new Map(order.map((id, place) => [id, place]));
  const placeOf = ({ ids }: History) => Math.min(...ids.map((id) => places.get(id) ?? order.length));
  return [...histories[list]].sort((a, b) => placeOf(a) - placeOf(b));
}

/** Active rows first. */
function rowsOf<Key extends List>(histories: Histories, list: Key) {
  const names = list === 'items' || list === 'groups' ? shownNames(histories[list], list) : undefined;
  const groupOf = groupFinder(list === 'items' ? histories.groups : []);
  const shownIn = (history: History, field: string) => {
    if (field === 'group') return groupOf(winnerIn(history, field));
    return (field === NAME_FIELD[list] && names?.get(history)) || valueIn(history, field);
  };
  const listed = [
    ...inOrder(histories, list).filter((history) => valueIn(history, 'active')),
    ...histories[list].filter((history) => !valueIn(history, 'active')),
  ];
  return listed.flatMap((history) => {
    const { limits, ...values } = definedIn(
      [...history.fields.keys()].map((field) => [field, shownIn(history, field)]),
    );
    // A row whose first edit has not arrived yet lacks fields, and is left out until it does.
    const entry = LISTS[list].safeParse({ id: history.ids[0], ...values, ...(limits as object) }).data;
    return entry && (values.active || 'active' in entry) ? entry : [];
  }) as Profile[Key];
}

/** Makes the last stage end at the high limit. They can differ if one phone changed each. */
function endingAtLimit(item: FoodItem): FoodItem {
  if (!item.cooling) return item;
  const stages = item.cooling.stages.map((stage, index, { length }) => ({
    ...stage,
    to: index === length - 1 ? item.high : Math.max(stage.to, item.high),
  }));
  return { ...item, cooling: { ...item.cooling, stages } };
}

const inConflict = (history: History) =>
  ['limits', 'cooling'].some((field) =>
    rivals(versionsIn(history, field)).some(({ value }, _, [first]) => !sameValue(value, first!.value)),
  );

export function profileOf(id: string, histories: Histories): Profile {
  const { heading, edits } = histories;
  const aliases = [...histories.users, ...histories.items].flatMap(({ ids: [first, ...others] }) =>
    others.map((other) => [other, first]),
  );
  const conflicts = histories.items.filter(inConflict).map(({ ids }) => ids[0]!);
  return {
    id,
    // Readings can arrive before their profile.
    name: (valueIn(heading, 'name') as string | undefined) ?? `Profile ${id.slice(0, 8)}`,
    location: (valueIn(heading, 'location') as string | undefined) ?? '',
    practice: false,
    createdAt: (valueIn(heading, 'createdAt') as number | undefined) ?? 0,
    updatedAt: edits.at(-1)?.instant ?? 0,
    users: rowsOf(histories, 'users'),
    items: rowsOf(histories, 'items').map(endingAtLimit),
    groups: rowsOf(histories, 'groups'),
    notes: rowsOf(histories, 'notes'),
    recipients: rowsOf(histories, 'recipients').map((recipient) => ({ ...recipient, selected: true })),
    revision: edits.length,
    ...(aliases.length > 0 && { sameAs: Object.fromEntries(aliases) }),
    ...(conflicts.length > 0 && { conflicts }),
  };
}

export const projectProfile = (id: string, edits: readonly Edit[]) => profileOf(id, historiesOf(edits));

/** The location of the readings that have none of their own: as 1.0.0 last had it, or else the first. */
export function firstLocation({ heading }: Histories): string {
  const versions = heading.fields.get('location') ?? [];
  const documents = versions.filter(({ edit }) => edit.origin === 'document');
  return ((documents.at(-1) ?? versions[0])?.value as string | undefined) ?? '';
}

/** What would be known had only some of the edits been made. */
function onlyFrom(histories: Histories, counts: (edit: Edit) => boolean): Histories {
  const narrowed = (history: History): History => ({
    ...history,
    fields: new Map(
      [...history.fields].map(([field, all]) => [field, all.filter(({ edit }) => counts(edit))]),
    ),
  });
  const lists = Object.fromEntries(LIST_KEYS.map((list) => [list, histories[list].map(narrowed)]));
  return {
    ...(lists as Record<List, History[]>),
    heading: narrowed(histories.heading),
    edits: histories.edits.filter(counts),
  };
}

const versionsOf = memoize((_: readonly Edit[]) => new Map<string, Profile>());

/**
 * The versions in force over a span of instants, oldest first. Every version uses today's ids.
 * `misdated` holds the ids of the edits that are known to have been made on a clock that was days ahead.
 */
export function projectVersions(
  id: string,
  edits: readonly Edit[],
  [from, to]: [number, number],
  now: Stamp,
  misdated: readonly string[] = [],
): ProfileVersion[] {
  const histories = historiesOf(edits);
  const midnight = dayOf(now) * DAY_MS - now.offsetMin * MINUTE_MS;
  function sinceOf({ id: editId, instant, newestReading }: Edit) {
    if (instant <= now.instant + DAY_MS && !misdated.includes(editId))
      return Math.max(instant, newestReading ?? instant);
    // An edit made on a clock that was days ahead must not leave the kitchen without checks until that date.
    return newestReading !== undefined && newestReading <= now.instant ? newestReading : midnight;
  }
  const starts = [...new Map(histories.edits.map((edit) => [sinceOf(edit), edit.offsetMin]))].sort(
    ([a], [b]) => a - b,
  );
  return starts
    .filter(([since], index) => since <= to && (starts[index + 1]?.[0] ?? Infinity) > from)
    .map(([since, offsetMin]) => {
      const counts = (edit: Edit) => sinceOf(edit) <= since;
      const key = `${id} ${histories.edits.map((edit) => Number(counts(edit))).join('')}`;
      const known = versionsOf(edits);
      if (!known.has(key)) known.set(key, profileOf(id, onlyFrom(histories, counts)));
      return { since, offsetMin, profile: known.get(key)! };
    });
}
