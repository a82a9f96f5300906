import { activeOnly, type FoodItem } from '../profile';
import type { Unit } from '../temperature';
import type { Edit } from './edit';
import { describeLimitChange, limitChanges } from './limitChanges';
import { projectProfile } from './project';

export interface LimitNews {
  item: FoodItem;
  /** The item as this phone had it, if another phone has changed its limits or its cooling rule. */
  was?: FoodItem;
  /** Two phones set them differently, neither having seen the other's. */
  conflict: boolean;
}

/** What the edits with the `unseen` ids did to limits, other than what this phone itself asked for. */
export function limitNews(
  profileId: string,
  edits: Edit[],
  unseen: Set<string>,
  phoneId: string,
): LimitNews[] {
  const projected = (keep: (edit: Edit) => boolean) => projectProfile(profileId, edits.filter(keep));
  const now = projected(() => true);
  const expected = projected((edit) => !unseen.has(edit.id) || edit.phoneId === phoneId);
  const changes = new Map(limitChanges(expected, now).map((change) => [change.item.id, change]));
  const told = projected((edit) => !unseen.has(edit.id)).conflicts?.map((id) => now.sameAs?.[id] ?? id);

  return activeOnly(now.items).flatMap((item) => {
    const change = changes.get(item.id);
    const conflict = !!now.conflicts?.includes(item.id);
    return change || (conflict && !told?.includes(item.id)) ? { item, ...change, conflict } : [];
  });
}

export const describeLimitNews = (news: LimitNews, unit: Unit) =>
  describeLimitChange(news, unit) +
  (news.conflict ? '. Two phones set different limits, so the tighter hold.' : '');
