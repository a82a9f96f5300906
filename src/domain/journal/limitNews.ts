import { describeCoolingRule } from '../checklist/cooling';
import { describeLimits } from '../limits';
import { activeOnly, type FoodItem, type Profile } from '../profile';
import type { Unit } from '../temperature';
import type { Edit } from './edit';
import { projectProfile } from './project';
import { sameValue } from './register';

export interface LimitNews {
  item: FoodItem;
  /** The item as this phone had it, if another phone has changed its limits or its cooling rule. */
  was?: FoodItem;
  /** Two phones set them differently, neither having seen the other's. */
  conflict: boolean;
}

const ruleOf = ({ low, high, cooling }: FoodItem) => ({ low, high, cooling });

/** What the edits with the `unseen` ids did to limits, other than what this phone itself asked for. */
export function limitNews(
  profileId: string,
  edits: Edit[],
  unseen: Set<string>,
  phoneId: string,
): LimitNews[] {
  const projected = (keep: (edit: Edit) => boolean) => projectProfile(profileId, edits.filter(keep));
  const now = projected(() => true);
  const presentId = (id: string) => now.sameAs?.[id] ?? id;
  const byPresentId = ({ items }: Profile) => new Map(items.map((item) => [presentId(item.id), item]));
  const expected = byPresentId(projected((edit) => !unseen.has(edit.id) || edit.phoneId === phoneId));
  const told = projected((edit) => !unseen.has(edit.id)).conflicts?.map(presentId) ?? [];

  return activeOnly(now.items).flatMap((item) => {
    const was = expected.get(item.id);
    const changed = was && !sameValue(ruleOf(was), ruleOf(item));
    const conflict = !!now.conflicts?.includes(item.id);
    return changed || (conflict && !told.includes(item.id))
      ? { item, ...(changed && { was }), conflict }
      : [];
  });
}

const describeRule = (item: FoodItem, unit: Unit) =>
  item.cooling ? `cooling ${describeCoolingRule(item.cooling, unit)}` : describeLimits(item, unit);

/** "Whole milk: 0.0 to 5.0 °C, in place of 0.0 to 8.0 °C" */
export function describeLimitNews({ item, was, conflict }: LimitNews, unit: Unit): string {
  const replaced = was ? `, in place of ${describeRule(was, unit)}` : '';
  const reason = conflict ? '. Two phones set different limits, so the tighter hold.' : '';
  return `${item.label}: ${describeRule(item, unit)}${replaced}${reason}`;
}
