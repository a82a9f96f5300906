import { describeLimits } from '../basics/limits';
import { unitSign } from '../basics/temperature';
import { nameKey } from '../basics/text';
import { ENTRY_NOUN, LIST_NAMES, type ChecklistGroup, type ChecklistItem } from './checklist';
import { titleOf, type Entry, type ProfileForm } from './form';
import { allGroups, describeSchedule } from './group';
import { extrasOf } from './item';

const wasAndNow = (subject: string, was: string | undefined, now: string | undefined) =>
  was === now ? [] : [`${subject}: was ${was || 'none'}, now ${now || 'none'}`];

function changedItem(old: ChecklistItem, item: ChecklistItem): string[] {
  const was: Record<string, string | undefined> = extrasOf({ ...old, unit: item.unit });
  const extras = Object.entries(extrasOf(item)).flatMap(([part, now]) =>
    wasAndNow(`${item.label}, ${part}`, was[part], now),
  );
  return [
    ...wasAndNow(item.label, describeLimits(old, item.unit), describeLimits(item, item.unit)),
    ...extras,
  ];
}

/** The entries that both lists have, as they were and are, and those that only one has. */
function compare<Listed>(
  before: readonly Listed[],
  after: readonly Listed[],
  nameOf: (entry: Listed) => string,
) {
  const byKey = (entries: readonly Listed[]) =>
    new Map(entries.map((entry) => [nameKey(nameOf(entry)), entry]));
  const [olds, news] = [byKey(before), byKey(after)];
  const shared = (own: typeof olds, other: typeof olds) => [...own.keys()].filter((key) => other.has(key));
  const only = (own: typeof olds, other: typeof olds) =>
    [...own].flatMap(([key, entry]) => (other.has(key) ? [] : [entry]));
  return {
    pairs: shared(news, olds).map((key) => [olds.get(key)!, news.get(key)!] as const),
    removed: only(olds, news),
    added: only(news, olds),
    reordered: shared(olds, news).join('\n') !== shared(news, olds).join('\n'),
  };
}

/** "5.0 °C or below · Fridges · “Which food?”" */
export const describeItem = (item: ChecklistItem) =>
  [describeLimits(item, item.unit), ...Object.values(extrasOf(item))].filter(Boolean).join(' · ');

export interface Differences {
  /** To limits, times, groups, questions and cooling. */
  rules: string[];
  removed: string[];
  added: string[];
  other: string[];
}

/** Every change from one form to another, in words. */
export function differences(before: ProfileForm, after: ProfileForm): Differences {
  const found: Differences = {
    rules: [],
    removed: [],
    added: [],
    other: [
      ...wasAndNow('Name', before.name, after.name),
      ...wasAndNow('Location', before.location, after.location),
    ],
  };
  for (const list of LIST_NAMES) {
    const { pairs, removed, added, reordered } = compare<Entry>(before[list], after[list], titleOf);
    const described = (entry: Entry) =>
      `${titleOf(entry)} (${ENTRY_NOUN[list]}${'label' in entry ? `, ${describeItem(entry)}` : ''})`;
    found.removed.push(...removed.map(described));
    found.added.push(...added.map(described));
    for (const [old, entry] of pairs) {
      found.other.push(...wasAndNow('Spelling', titleOf(old), titleOf(entry)));
      if (!('label' in old && 'label' in entry)) continue;
      found.rules.push(...changedItem(old, entry));
      found.other.push(
        ...wasAndNow(`${entry.label}, unit display`, unitSign(old.unit), unitSign(entry.unit)),
      );
    }
    if (reordered) found.other.push(`The ${list} are in a new order`);
  }

  const groups = compare(allGroups(before), allGroups(after), ({ name }) => name);
  const described = (group: ChecklistGroup) => `${group.name} (group, ${describeSchedule(group)})`;
  found.removed.push(...groups.removed.map(described));
  found.added.push(...groups.added.map(described));
  for (const [old, group] of groups.pairs)
    found.rules.push(...wasAndNow(group.name, describeSchedule(old), describeSchedule(group)));
  if (groups.reordered) found.other.push('The groups are in a new order');
  return found;
}

export const areNone = (found: Differences) => Object.values(found).every((lines) => lines.length === 0);
