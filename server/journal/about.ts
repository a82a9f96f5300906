import { sql } from 'kysely';

import { LARGEST_ENTRY } from '../../src/domain/journal/size';
import { entriesOf, type Db } from '../db/schema';

/** In characters: over 60 times the largest checklist. Without it, enough large entries would exhaust the memory. */
export const MOST_READ = 16_000_000;

/** The entries about these readings or profiles, in order of arrival. If not all fit, the largest are left out. */
export function findAbout(db: Db, accountId: string, ids: string[], room = MOST_READ) {
  const sizes = entriesOf(db, accountId)
    .select(['id', sql<number>`sum(size) OVER (ORDER BY size, arrival)`.as('total')])
    .where('about', 'in', ids)
    .where('size', '<=', LARGEST_ENTRY);
  return entriesOf(db, accountId)
    .select(['about', 'body', 'as_posted'])
    .where('id', 'in', db.selectFrom(sizes.as('sizes')).select('id').where('total', '<=', room))
    .orderBy('arrival')
    .execute();
}
