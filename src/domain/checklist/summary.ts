import { nameKey, shortLabel } from '../basics/text';
import type { Unit } from '../basics/temperature';
import type { ChecklistItem } from './checklist';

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
