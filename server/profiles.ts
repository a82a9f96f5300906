// Profiles as the plain routes take and give them: one whole document.
import type { Selectable } from 'kysely';

import {
  profileFromWire,
  profileToWire,
  type BackedUpProfile,
  type ProfilesPage,
  type ProfilesQuery,
  type WholeWireProfile,
  type WireProfile,
} from '../src/domain/backup/wire';
import { editEntry, joinEntry } from '../src/domain/journal/edit';
import { ofKind, type Entry } from '../src/domain/journal/entry';
import { projectProfile } from '../src/domain/journal/project';
import { removalsBetween } from '../src/domain/journal/released';
import { apartEntry } from '../src/domain/journal/sameKitchen';
import type { Db, Tables } from './db/schema';
import { accountGone, appendPosts, lockAccount } from './journal/append';
import { NO_LISTS, postOfDocument } from './journal/posts';
import { nextAfter, PAGE_SIZE } from './paging';
import { isStaleProfile } from './reposts';
import type { SignIn } from './signIns';

async function findDocument(db: Db, accountId: string, id: string) {
  const row = await db
    .selectFrom('documents')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && { ...row, stored: JSON.parse(row.document) as WholeWireProfile };
}

async function keepDocument(
  db: Db,
  { accountId, tokenHash }: SignIn,
  whole: WholeWireProfile,
  revision: number,
) {
  const row = { document: JSON.stringify(whole), posted_by: tokenHash, posted_revision: revision };
  await db
    .insertInto('documents')
    .values({ account_id: accountId, id: whole.id, ...row })
    .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(row))
    .execute();
  await db
    .insertInto('streams')
    .values({ account_id: accountId, profile_id: whole.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const saveProfile = (db: Db, signIn: SignIn, { phoneId, ...posted }: WireProfile) =>
  db.transaction().execute(async (transaction) => {
    const { accountId, tokenHash } = signIn;
    if ((await lockAccount(transaction, accountId)) === null) throw accountGone();
    const before = await findDocument(transaction, accountId, posted.id);
    const whole = { ...NO_LISTS, ...before?.stored, ...posted };
    // A phone that keeps a journal sends its edits next. Its document only names the profile until they arrive.
    if (phoneId)
      return void (before || (await keepDocument(transaction, signIn, { ...whole, revision: 0 }, 0)));

    const ownRevision = before?.posted_by === tokenHash ? Number(before.posted_revision) : null;
    if (before && isStaleProfile(before.stored, posted, ownRevision)) return;
    const revision = Math.max(before?.stored.revision ?? 0, posted.revision);
    await keepDocument(transaction, signIn, { ...whole, revision }, posted.revision);

    const post = postOfDocument(accountId, posted);
    // What another phone's document lacks, that phone may never have seen.
    if (before && ownRevision !== null)
      post.entries.push(...removalsBetween(profileFromWire(before.stored), profileFromWire(whole)));
    await appendPosts(transaction, [post]);
  });

/** What was said of a profile, and of every profile that it is joined to. */
async function findEdits(db: Db, accountId: string, profileId: string) {
  const ids = new Set([profileId]);
  const entries: Entry[] = [];
  for (const id of ids) {
    const rows = await aboutProfile(db, accountId, id).select('body').execute();
    const found = rows.map(({ body }): Entry => JSON.parse(body));
    for (const { other } of ofKind(joinEntry, found)) ids.add(other);
    entries.push(...found);
  }
  return {
    edits: ofKind(editEntry, entries),
    joinedTo: [...ids].slice(1),
    apartFrom: ofKind(apartEntry, entries).map(({ other }) => other),
  };
}

const aboutProfile = (db: Db, accountId: string, id: string) =>
  db.selectFrom('entries').where('account_id', '=', accountId).where('about', '=', id);

/** The last document, as it was posted, until a phone sends edits. From then on, what the edits come to. */
async function describeLists(db: Db, accountId: string, id: string) {
  const document = (await findDocument(db, accountId, id))?.stored;
  const edited = aboutProfile(db, accountId, id).select('id').where('as_posted', 'is', null).limit(1);
  if (document && !(await edited.executeTakeFirst())) return document;

  const { edits, joinedTo, apartFrom } = await findEdits(db, accountId, id);
  const profile = profileToWire(projectProfile(id, edits), Math.max(document?.revision ?? 0, edits.length));
  return { ...profile, ...(joinedTo.length > 0 && { joinedTo }), ...(apartFrom.length > 0 && { apartFrom }) };
}

async function describeProfile(db: Db, stream: Selectable<Tables['streams']>): Promise<BackedUpProfile> {
  const { account_id, profile_id, reading_count, deleted_count, last_reading_at } = stream;
  return {
    ...(await describeLists(db, account_id, profile_id)),
    readingCount: Number(reading_count) - Number(deleted_count),
    deletedCount: Number(deleted_count),
    ...(last_reading_at !== null && { lastReadingAt: new Date(Number(last_reading_at)).toISOString() }),
  };
}

export async function pageOfProfiles(
  db: Db,
  accountId: string,
  { after = '', limit }: ProfilesQuery,
): Promise<ProfilesPage> {
  const found = await db
    .selectFrom('streams')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('profile_id', '>', after)
    .orderBy('profile_id')
    .limit(limit + 1)
    .execute();

  const profiles = [];
  let size = 0;
  for (const stream of found.slice(0, limit)) {
    profiles.push(await describeProfile(db, stream));
    size += JSON.stringify(profiles.at(-1)).length;
    if (size >= PAGE_SIZE) break;
  }
  return { profiles, next: nextAfter(profiles, found) };
}
