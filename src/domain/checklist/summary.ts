import { describeLimits, type Limits } from '../limits';
import type { ProfileHeading } from '../profile';
import { shortLabel } from '../shortLabel';
import { MOST_DECIMALS, type Unit } from '../temperature';
import { nameKey } from '../text';
import { ENTRY_NOUN, LIST_NAMES, type Checklist, type ChecklistItem } from './checklist';
import { titleOf, withChecklist, type Entry, type ProfileForm } from './form';

/** Groups of labels that a reading's row would show alike. */
export function lookalikeLabels(items: readonly Pick<ChecklistItem, 'label'>[]): string[][] {
  const groups = new Map<string, string[]>();
  for (const { label } of items) {
    const key = nameKey(shortLabel(label));
    const group = groups.get(key);
    if (group) group.push(label);
    else groups.set(key, [label]);
  }
  return [...groups.values()].filter((group) => group.length > 1);
}

/** The unit of every item, if they agree. */
export function soleUnit(items: readonly ChecklistItem[]): Unit | undefined {
  const unit = items[0]?.unit;
  return items.every((item) => item.unit === unit) ? unit : undefined;
}

/** With as many decimals as it takes to show that they differ. */
function describeChange(before: Limits, after: Limits, unit: Unit): string {
  for (let decimals = 1; ; decimals++) {
    const [was, now] = [before, after].map((limits) => describeLimits(limits, unit, decimals));
    if (was !== now || decimals === MOST_DECIMALS) return `was ${was}, now ${now}`;
  }
}

function changedLimits(before: readonly ChecklistItem[], after: readonly ChecklistItem[]): string[] {
  const known = new Map(before.map((item) => [nameKey(item.label), item]));
  return after.flatMap((item) => {
    const old = known.get(nameKey(item.label));
    const changed = old && (old.low !== item.low || old.high !== item.high);
    return changed ? [`${item.label}: ${describeChange(old, item, item.unit)}`] : [];
  });
}

function onlyIn(entries: readonly Entry[], others: readonly Entry[]): Entry[] {
  const known = new Set(others.map((entry) => nameKey(titleOf(entry))));
  return entries.filter((entry) => !known.has(nameKey(titleOf(entry))));
}

const entriesOnlyIn = (form: ProfileForm, other: ProfileForm) =>
  LIST_NAMES.flatMap((list) =>
    onlyIn(form[list], other[list]).map((entry) => {
      const limits = 'label' in entry ? `, ${describeLimits(entry, entry.unit)}` : '';
      return `${titleOf(entry)} (${ENTRY_NOUN[list]}${limits})`;
    }),
  );

interface Differences {
  limits: string[];
  removed: string[];
  added: string[];
}

/** What a supervisor should see before a file replaces a profile. */
export function differences(before: ProfileForm, checklist: Checklist): Differences {
  const after = withChecklist(before, checklist, () => '');
  return {
    limits: changedLimits(before.items, after.items),
    removed: entriesOnlyIn(before, after),
    added: entriesOnlyIn(after, before),
  };
}

/** A valid file, and the profile of its name that it would replace. */
export interface Proposal {
  checklist: Checklist;
  replaces:
    (Differences & Pick<ProfileHeading, 'id' | 'name' | 'updatedAt'> & { readingCount: number }) | null;
}
