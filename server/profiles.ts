import type { ProfilesPage, ProfilesQuery, WholeWireProfile, WireProfile } from '../src/domain/backupWire';
import type { Db } from './db/schema';
import { cutPage } from './paging';
import { isStaleProfile } from './reposts';
import type { SignIn } from './signIns';

const NO_LISTS = { operators: [], items: [], notes: [], recipients: [] };

export const saveProfile = (db: Db, { accountId, tokenHash }: SignIn, posted: WireProfile) =>
  db.transaction().execute(async (transaction) => {
    const origin = { posted_by: tokenHash, posted_revision: posted.revision };
    // Gives back the stored row, locked, or else the new one.
    const row = await transaction
      .insertInto('profiles')
      .values({
        account_id: accountId,
        id: posted.id,
        document: JSON.stringify({ ...NO_LISTS, ...posted }),
        ...origin,
      })
      .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet({ id: posted.id }))
      .returning(['document', 'posted_by', 'posted_revision'])
      .executeTakeFirstOrThrow();

    const stored: WholeWireProfile = JSON.parse(row.document);
    if (isStaleProfile(stored, posted, row.posted_by === tokenHash ? Number(row.posted_revision) : null))
      return;
    const revision = Math.max(stored.revision, posted.revision);
    await transaction
      .updateTable('profiles')
      .set({ document: JSON.stringify({ ...stored, ...posted, revision }), ...origin })
      .where('account_id', '=', accountId)
      .where('id', '=', posted.id)
      .execute();
  });

/** Readings whose profile never arrived are listed under this, so that a restore still reaches them. */
function unnamedProfile(id: string): WholeWireProfile {
  const never = new Date(0).toISOString();
  return {
    id,
    name: `Profile ${id.slice(0, 8)}`,
    location: '',
    createdAt: never,
    updatedAt: never,
    revision: 0,
    ...NO_LISTS,
  };
}

async function describeProfile(db: Db, accountId: string, id: string) {
  const row = await db
    .selectFrom('profiles')
    .select('document')
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  const { total, deleted } = await db
    .selectFrom('readings')
    .select(({ fn }) => [fn.countAll().as('total'), fn.sum('deleted').as('deleted')])
    .where('account_id', '=', accountId)
    .where('profile_id', '=', id)
    .executeTakeFirstOrThrow();

  const profile: WholeWireProfile = row ? JSON.parse(row.document) : unnamedProfile(id);
  return { ...profile, readingCount: Number(total) - Number(deleted), deletedCount: Number(deleted) };
}

export async function pageOfProfiles(
  db: Db,
  accountId: string,
  { after = '', limit }: ProfilesQuery,
): Promise<ProfilesPage> {
  const ofReadings = db
    .selectFrom('readings')
    .select('profile_id as id')
    .distinct()
    .where('account_id', '=', accountId)
    .where('profile_id', '>', after);
  const found = await db
    .selectFrom('profiles')
    .select('id')
    .where('account_id', '=', accountId)
    .where('id', '>', after)
    .union(ofReadings)
    .orderBy('id')
    .limit(limit + 1)
    .execute();

  const { rows, next } = cutPage(found, limit);
  const profiles = [];
  for (const { id } of rows) profiles.push(await describeProfile(db, accountId, id));
  return { profiles, next };
}
