// When a script posts a whole profile, only what differs from its previous post counts as a change.
import { profileFromWire, type WireProfile } from '../src/domain/backup/wire';
import { presentId, type Profile } from '../src/domain/profile/profile';

type Row = { id: string; low?: number; high?: number };

const differences = <Fields extends object>(before: Fields | undefined, posted: Fields) =>
  Object.fromEntries(
    Object.entries(posted).filter(([field, value]) => value !== before?.[field as keyof Fields]),
  );

/** The current profile, with the changes that lead from `before` to the post. A list that is left out has none. */
export function withPostedChanges(current: Profile, before: Profile, wire: WireProfile): Profile {
  const posted = profileFromWire(wire);

  function changedList(list: 'users' | 'items' | 'notes' | 'recipients') {
    const rows = new Map<string, Row>(current[list].map((row) => [row.id, row]));
    const earlier = new Map<string, Row>(before[list].map((row) => [row.id, row]));
    const ids = new Set(posted[list].map(({ id }) => id));
    for (const id of earlier.keys()) if (!ids.has(id)) rows.delete(presentId(current, id));

    for (const row of posted[list] as Row[]) {
      const id = presentId(current, row.id);
      const changes = differences(earlier.get(row.id), row);
      if (Object.keys(changes).length === 0) continue;
      const changed = { ...(rows.get(id) ?? row), ...changes, id };
      // One new limit may cross the other, if a phone has moved that one.
      rows.set(id, changed.low! >= changed.high! ? { ...changed, low: row.low, high: row.high } : changed);
    }

    const unsorted = [...new Set([...earlier.keys(), ...ids])].filter((id) => ids.has(id));
    const order = String(unsorted) === String([...ids]) ? [] : [...ids].map((id) => presentId(current, id));
    return [...new Set([...order, ...rows.keys()])].flatMap((id) => rows.get(id) ?? []);
  }

  const { name, location, createdAt } = posted;
  return {
    ...current,
    ...differences<Partial<Profile>>(before, { name, location, createdAt }),
    ...(wire.operators && { users: changedList('users') }),
    ...(wire.items && { items: changedList('items') }),
    ...(wire.notes && { notes: changedList('notes') }),
    ...(wire.recipients && { recipients: changedList('recipients') }),
  } as Profile;
}
