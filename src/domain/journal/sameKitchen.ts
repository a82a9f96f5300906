import { formOf } from '../checklist/form';
import type { ProfileHeading } from '../profile/profile';
import { storedId } from '../basics/fields';
import { nameKey } from '../basics/text';
import type { Edit } from './edit';
import { entryKind } from './entry';
import { projectProfile } from './project';

/** Says that a profile of this one's name is another kitchen, so that nobody is asked again. */
export const apartEntry = entryKind('apart', { other: storedId });

interface Kitchen extends Pick<ProfileHeading, 'name' | 'location'> {
  /** Its own id, and those of the profiles that are joined to it. */
  ids: readonly string[];
  /** The ids that its `apart` entries name. */
  apartFrom?: readonly string[];
}

export const shareAnId = (one: readonly string[], other: readonly string[] = []) =>
  one.some((id) => other.includes(id));

/** Whether to ask if two profiles are one kitchen. Only their owner knows, since two sites can start from one checklist. */
export const areNamesakes = (one: Kitchen, other: Kitchen) =>
  nameKey(one.name) === nameKey(other.name) &&
  nameKey(one.location) === nameKey(other.location) &&
  !shareAnId(one.ids, other.ids) &&
  !shareAnId(one.ids, other.apartFrom) &&
  !shareAnId(other.ids, one.apartFrom);

/** This phone's checklist as it is, and as it would be with the other profile's edits. */
export const previewJoin = (profileId: string, own: readonly Edit[], others: readonly Edit[]) => ({
  before: formOf(projectProfile(profileId, own)),
  after: formOf(projectProfile(profileId, [...own, ...others])),
});
export type JoinPreview = ReturnType<typeof previewJoin>;
