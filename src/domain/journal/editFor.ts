import type { Profile } from '../profile/profile';
import { contentId } from './frozen';
import { HEADING, LIST_KEYS, toValues, type Change, type Edit, type List, type Values } from './edit';
import { valueIn, type History } from './histories';
import { historiesOf, profileOf, projectProfile } from './project';
import { sameValue, unreplaced } from './versions';

export type Author = Pick<Edit, 'instant' | 'offsetMin' | 'phoneId' | 'origin' | 'newestReading'>;

const activeIds = (entries: Profile[List]) =>
  entries.filter((entry) => !('active' in entry) || entry.active).map(({ id }) => id);

/** The edit that turns what its author had seen into this profile, or null if that changes nothing. */
export function editFor(profile: Profile, seen: readonly Edit[], author: Author): Edit | null {
  const histories = historiesOf(seen);
  const changes: Change[] = [];
  const replaces = new Set<string>();

  function write(list: string, ids: string[], history: History | undefined, values: Values) {
    const differing = Object.entries(values).filter(
      ([field, value]) => !sameValue(value, history && valueIn(history, field)),
    );
    if (differing.length > 0) changes.push({ list, ids, set: Object.fromEntries(differing) });
    for (const [field] of differing)
      for (const { edit } of unreplaced(history?.fields.get(field) ?? [])) replaces.add(edit.id);
  }

  const joined = [...new Set(seen.map(({ profileId }) => profileId))].filter((id) => id !== profile.id);

  function compose(): Edit {
    const content = { profileId: profile.id, ...author, replaces: [...replaces], changes: [...changes] };
    return {
      id: contentId(content, seen.length),
      kind: 'edit',
      ...content,
      ...(joined.length > 0 && { joined }),
    };
  }

  const before = profileOf(profile.id, histories);
  const { name, location, createdAt } = profile;
  write(HEADING, [], histories.heading, { name, location, createdAt });
  for (const list of LIST_KEYS) {
    const known = new Map(histories[list].map((history) => [history.ids[0], history]));
    const shown = new Map(before[list].map((entry) => [entry.id, toValues(list, entry)]));
    for (const entry of profile[list]) {
      const history = known.get(entry.id);
      const [was = {}, now] = [shown.get(entry.id), toValues(list, entry)];
      const touched = Object.keys({ ...was, ...now }).filter((field) => !sameValue(was[field], now[field]));
      const values = Object.fromEntries(touched.map((field) => [field, now[field] ?? null]));
      write(list, history?.ids ?? [entry.id], history, values);
      shown.delete(entry.id);
    }
    for (const id of shown.keys()) write(list, known.get(id)!.ids, known.get(id), { active: false });
  }

  // An order is written only where it is needed, so that adding an entry does not undo another phone's sorting.
  const unsorted = projectProfile(profile.id, [...seen, compose()]);
  for (const list of LIST_KEYS) {
    const order = activeIds(profile[list]);
    if (!sameValue(order, activeIds(unsorted[list])))
      write(HEADING, [], histories.heading, { [list]: order });
  }
  return changes.length > 0 ? compose() : null;
}
