import type { TFunction } from 'i18next';

import { unitSign } from '../domain/basics/temperature';
import { nameKey } from '../domain/basics/text';
import { LIST_NAMES, type ChecklistGroup, type ChecklistItem } from '../domain/checklist/checklist';
import { titleOf, type FormRow, type ProfileForm } from '../domain/checklist/form';
import { allGroups } from '../domain/checklist/group';
import { describeExtras, describeItem, describeSchedule } from './checklist';
import { describeLimits } from './common';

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

export interface Differences {
  /** To limits, times, groups, questions and cooling. */
  rules: string[];
  removed: string[];
  added: string[];
  other: string[];
}

/** Every change from one form to another, in words. */
export function differences(before: ProfileForm, after: ProfileForm, t: TFunction): Differences {
  const found: Differences = { rules: [], removed: [], added: [], other: [] };
  const none = t('checklist.changes.none');

  function note(kind: keyof Differences, subject: string, was = '', now = '') {
    if (was !== now)
      found[kind].push(t('checklist.changes.line', { subject, was: was || none, now: now || none }));
  }

  function compareItems(old: ChecklistItem, item: ChecklistItem) {
    const { label, unit } = item;
    note('rules', label, describeLimits(old, unit, t), describeLimits(item, unit, t));
    const [was, now] = [describeExtras({ ...old, unit }, t), describeExtras(item, t)];
    for (const part of ['group', 'ask', 'cooling'] as const)
      note('rules', t(`checklist.changes.of.${part}`, { label }), was[part], now[part]);
    note('other', t('checklist.changes.of.unit', { label }), unitSign(old.unit), unitSign(unit));
  }

  note('other', t('profile.editor.name'), before.name, after.name);
  note('other', t('profile.editor.location'), before.location, after.location);
  for (const list of LIST_NAMES) {
    const { pairs, removed, added, reordered } = compare<FormRow>(before[list], after[list], titleOf);
    const described = (entry: FormRow) =>
      t(`checklist.changes.entry.${list}`, {
        name: titleOf(entry),
        detail: 'label' in entry ? describeItem(entry, t) : '',
      });
    found.removed.push(...removed.map(described));
    found.added.push(...added.map(described));
    for (const [old, entry] of pairs) {
      note('other', t('checklist.changes.spelling'), titleOf(old), titleOf(entry));
      if ('label' in old && 'label' in entry) compareItems(old, entry);
    }
    if (reordered) found.other.push(t(`checklist.changes.reordered.${list}`));
  }

  const groups = compare(allGroups(before), allGroups(after), ({ name }) => name);
  const described = (group: ChecklistGroup) =>
    t('checklist.changes.entry.groups', { name: group.name, detail: describeSchedule(group, t) });
  found.removed.push(...groups.removed.map(described));
  found.added.push(...groups.added.map(described));
  for (const [old, group] of groups.pairs)
    note('rules', group.name, describeSchedule(old, t), describeSchedule(group, t));
  if (groups.reordered) found.other.push(t('checklist.changes.reordered.groups'));
  return found;
}

export const areNone = (found: Differences) => Object.values(found).every((lines) => lines.length === 0);
