import { activeOnly, type FoodItem } from '../profile/profile';
import type { Unit } from '../basics/temperature';
import type { Edit } from './edit';
import { describeLimitChange, limitChanges } from './limitChanges';
import { projectProfile } from './project';

export interface LimitNews {
  item: FoodItem;
  /** The item as this phone had it, if another phone has changed its limits or its cooling rule. */
  was?: FoodItem;
  /** Two phones set them, neither having seen the other's, or 1.0.0 left a phone and its backup differing. */
  conflict: boolean;
}

/** What the edits with the `unseen` ids did to limits, other than what this phone itself asked for. */
export function limitNews(
  profileId: string,
  edits: readonly Edit[],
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

const minutesAllowed = ({ cooling }: FoodItem) => cooling?.stages.at(-1)?.minutes ?? Infinity;

/** The tighter of two other copies can still be looser than what this phone had, and must not be called tight. */
const isLoosened = ({ item, was = item }: LimitNews) =>
  item.low < was.low || item.high > was.high || minutesAllowed(item) > minutesAllowed(was);

export const describeLimitNews = (news: LimitNews, unit: Unit) =>
  describeLimitChange(news, unit) +
  (news.conflict && !isLoosened(news) ? '. Two copies differed, so the tighter hold.' : '');
