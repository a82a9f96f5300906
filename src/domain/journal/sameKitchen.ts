import type { ProfileHeading } from '../profile';
import { nameKey } from '../text';

type Named = Pick<ProfileHeading, 'name' | 'location'>;

/** Two profiles that may be one kitchen. Only their owner knows, since two sites can start from one checklist. */
export const lookAlike = (one: Named, other: Named) =>
  nameKey(one.name) === nameKey(other.name) && nameKey(one.location) === nameKey(other.location);
