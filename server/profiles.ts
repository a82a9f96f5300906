// Profiles as `/profiles` takes and gives them: one whole document.
import type { Selectable } from 'kysely';

import {
  profileFromWire,
  profileToWire,
  type BackedUpProfile,
  type ProfilesPage,
  type ProfilesQuery,
  type WireProfile,
} from '../src/domain/backup/wire';
import { editEntry, joinEntry, type Edit } from '../src/domain/journal/edit';
import { editFor } from '../src/domain/journal/editFor';
import { ofKind, type Entry } from '../src/domain/journal/entry';
import { projectProfile } from '../src/domain/journal/project';
import { apartEntry } from '../src/domain/journal/sameKitchen';
import { hasTooManyValues } from '../src/domain/journal/size';
import { streamsOf, type Db, type Tables } from './db/schema';
import { findAbout, MOST_READ } from './journal/about';
import { appendPosts, lockAccount } from './journal/append';
import { nextAfter, PAGE_SIZE } from './paging';
import { withPostedChanges } from './postedChanges';
import { Refusal } from './refusal';

async function findLastPost(db: Db, accountId: string, id: string) {
  const row = await db
    .selectFrom('documents')
    .select('document')
    .where('account_id', '=', accountId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && (JSON.parse(row.document) as WireProfile);
}

async function keepPost(db: Db, accountId: string, posted: WireProfile) {
  const document = JSON.stringify(posted);
  await db
    .insertInto('documents')
    .values({ account_id: accountId, id: posted.id, document })
    .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet({ document }))
    .execute();
  await db
    .insertInto('streams')
    .values({ account_id: accountId, profile_id: posted.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** What was said of a profile, and of every profile that it is joined to. Only what can be read stays in memory. */
async function findEdits(db: Db, accountId: string, profileId: string) {
  const ids = new Set([profileId]);
  const [edits, apartFrom]: [Edit[], string[]] = [[], []];
  let room = MOST_READ;
  /** Nothing but `POST /profiles` has changed it. */
  let onlyPosted = true;
  for (const id of ids) {
    for (const { body, as_posted } of await findAbout(db, accountId, [id], room)) {
      const found: Entry[] = hasTooManyValues(body) ? [] : [JSON.parse(body)];
      edits.push(...ofKind(editEntry, found));
      apartFrom.push(...ofKind(apartEntry, found).map(({ other }) => other));
      for (const { other } of ofKind(joinEntry, found)) ids.add(other);
      onlyPosted &&= as_posted !== null;
      room -= body.length;
    }
  }
  return { edits, onlyPosted, joinedTo: [...ids].slice(1), apartFrom };
}

export const saveProfile = (db: Db, accountId: string, { phoneId, ...posted }: WireProfile) =>
  db.transaction().execute(async (transaction) => {
    await lockAccount(transaction, accountId);
    const last = await findLastPost(transaction, accountId, posted.id);
    const instant = Date.parse(posted.updatedAt);
    // A phone's post only announces a new profile. Its edits follow as entries.
    if (last && (phoneId || instant < Date.parse(last.updatedAt))) return;
    await keepPost(transaction, accountId, { ...last, ...posted });
    if (phoneId) return;

    const { edits, onlyPosted } = await findEdits(transaction, accountId, posted.id);
    const current = projectProfile(posted.id, edits);
    // If no phone has edited the profile, the post replaces all of it. That also mends a limit that 1.1.0 would not loosen.
    const before = onlyPosted ? current : last ? profileFromWire(last) : projectProfile(posted.id, []);
    const edit = editFor(withPostedChanges(current, before, posted), edits, { instant, offsetMin: 0 });
    if (!edit) return;
    const [outcome] = await appendPosts(transaction, accountId, [{ entries: [edit], asPosted: {} }]);
    if (outcome instanceof Refusal) throw outcome;
  });

/** The lists as phones show them, worked out from the edits. Until the first edit arrives, the posted lists. */
async function describeProfile(db: Db, stream: Selectable<Tables['streams']>): Promise<BackedUpProfile> {
  const { account_id: accountId, profile_id: id, reading_count, deleted_count, last_reading_at } = stream;
  const last = await findLastPost(db, accountId, id);
  const { edits, joinedTo, apartFrom } = await findEdits(db, accountId, id);
  const profile = last && edits.length === 0 ? profileFromWire(last) : projectProfile(id, edits);
  // Edits do not say which recipients are selected, so that comes from the last post.
  const unticked = new Set(last?.recipients?.filter(({ selected }) => !selected).map((one) => one.id));
  const recipients = profile.recipients.map((one) => ({ ...one, selected: !unticked.has(one.id) }));
  return {
    ...profileToWire({ ...profile, recipients }, Math.max(last?.revision ?? 0, edits.length)),
    ...(joinedTo.length > 0 && { joinedTo }),
    ...(apartFrom.length > 0 && { apartFrom }),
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
  const found = await streamsOf(db, accountId)
    .selectAll()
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
