// Chooses the winner when phones gave one field different values.
import type { Limits } from '../basics/limits';
import type { Cooling } from '../profile/profile';
import type { Edit } from './edit';

export interface Version {
  edit: Edit;
  value: unknown;
  /** An item's group, written only because the same edit renamed that group. */
  carried?: boolean;
}

/** Every value that edits have given one row of a list. */
export interface History {
  /** The app uses the first as the row's id. */
  ids: string[];
  /** The profiles that had it before they were joined. */
  homes: string[];
  fields: Map<string, Version[]>;
}

export const sameValue = (a: unknown, b: unknown) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The versions that no later author had seen. Two of them are a conflict. */
export function unreplaced(versions: readonly Version[]): readonly Version[] {
  if (versions.length === 1) return versions;
  const replaced = new Set(versions.flatMap(({ edit }) => edit.replaces));
  // A whole document repeats values that nobody touched, so to have seen one copy is to have seen them all.
  const stale = versions.filter(({ edit }) => edit.origin === 'document' && replaced.has(edit.id));
  return versions.filter(
    ({ edit, value }) =>
      !replaced.has(edit.id) &&
      !(edit.origin === 'document' && stale.some((copy) => sameValue(copy.value, value))),
  );
}

/**
 * The conflicting versions, the preferred one last. An import that created a profile loses to any other edit,
 * and a group's rename does not undo an item's move to another group.
 */
export function rivals(versions: readonly Version[]): readonly Version[] {
  const standing = unreplaced(versions);
  if (standing.length < 2) return standing;
  const edited = standing.filter(({ edit }) => edit.origin !== 'import');
  if (edited.length === 0) return [...standing].reverse();
  const chosen = edited.filter(({ carried }) => !carried);
  return chosen.length > 0 ? chosen : edited;
}

/** The range that passes both. A cold and a hot limit have none. */
export function overlapOf(one: Limits, other: Limits): Limits | undefined {
  const [low, high] = [Math.max(one.low, other.low), Math.min(one.high, other.high)];
  return low < high ? { low, high } : undefined;
}

/** Whatever passes this passes both. If only one side has a rule, that rule holds. */
function tighterCooling(one: Cooling | null, other: Cooling | null): Cooling | null {
  if (!one || !other) return one ?? other;
  const tightest = (stages: Cooling['stages']) => ({
    to: Math.min(...stages.map(({ to }) => to)),
    minutes: Math.min(...stages.map(({ minutes }) => minutes)),
  });
  const last = tightest([one, other].map(({ stages }) => stages.at(-1)!));
  const earlier = [one, other]
    .flatMap(({ stages }) => stages.slice(0, -1))
    .filter(({ minutes }) => minutes < last.minutes);
  const starts = [one, other].flatMap(({ from }) => from ?? []);
  return {
    ...(starts.length > 0 && { from: Math.max(...starts) }),
    stages: earlier.length > 0 ? [tightest(earlier), last] : [last],
  };
}

/** The later edit wins, but a limit never loosens by accident. Versions come oldest first. */
export function settle(field: string, versions: readonly Version[]): unknown {
  const values = rivals(versions).map(({ value }) => value);
  if (values.length < 2) return values[0];
  if (field === 'limits')
    return (values as Limits[]).reduceRight((kept, one) => overlapOf(one, kept) ?? kept);
  if (field === 'cooling') return (values as (Cooling | null)[]).reduce(tighterCooling);
  return values.at(-1);
}

export const versionsIn = (history: History, field: string) => history.fields.get(field) ?? [];
export const valueIn = (history: History, field: string) => settle(field, versionsIn(history, field));
export const winnerIn = (history: History, field: string) => rivals(versionsIn(history, field)).at(-1);
