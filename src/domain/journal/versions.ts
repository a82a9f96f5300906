// Which of the values that phones gave one field holds.
import type { Limits } from '../basics/limits';
import type { Cooling } from '../profile/profile';
import type { Edit } from './edit';

export interface Version {
  edit: Edit;
  value: unknown;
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

/** The values in contention, the favourite last. An import that created a profile yields to all that was there. */
export function rivals(versions: readonly Version[]): unknown[] {
  const standing = unreplaced(versions);
  const edited = standing.filter(({ edit }) => edit.origin !== 'import');
  return (edited.length > 0 ? edited : [...standing].reverse()).map(({ value }) => value);
}

/** What passes both. Where nothing would, such as a cold and a hot limit, the favourite. */
function tighterLimits(one: Limits, favourite: Limits): Limits {
  const [low, high] = [Math.max(one.low, favourite.low), Math.min(one.high, favourite.high)];
  return low < high ? { low, high } : favourite;
}

/** Whatever passes this passes both. A rule holds over none. */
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
  const values = rivals(versions);
  if (values.length < 2) return values[0];
  if (field === 'limits') return (values as Limits[]).reduceRight((kept, one) => tighterLimits(one, kept));
  if (field === 'cooling') return (values as (Cooling | null)[]).reduce(tighterCooling);
  return values.at(-1);
}
