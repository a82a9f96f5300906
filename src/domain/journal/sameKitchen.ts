import { z } from 'zod';

import type { ProfileHeading } from '../profile/profile';
import { nameKey } from '../basics/text';
import { entryKind } from './entry';

/** Says that a profile that looks like this one is another kitchen, so that nobody is asked again. */
export const apartEntry = entryKind('apart', { other: z.guid() });

type Named = Pick<ProfileHeading, 'name' | 'location'>;

/** Two profiles that may be one kitchen. Only their owner knows, since two sites can start from one checklist. */
export const lookAlike = (one: Named, other: Named) =>
  nameKey(one.name) === nameKey(other.name) && nameKey(one.location) === nameKey(other.location);
