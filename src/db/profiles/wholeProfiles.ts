import { editFor } from '../../domain/journal/editFor';
import { projectVersions } from '../../domain/journal/project';
import type { Profile } from '../../domain/profile/profile';
import { DAY_MS, stampOf, type Stamp } from '../../domain/basics/time';
import type { Edit } from '../../domain/journal/edit';
import { isRestoring } from '../backup/streams';
import type { Sql, Transaction } from '../database';
import { thisPhone } from '../journal/entries';
import { addEntries } from '../journal/journal';
import { profileKey, wordKey } from '../journal/keys';
import { ensureProfiles, findProfile, setUnticked } from './profiles';
import { editsOf, projectMissing } from './projections';

/** As its edits have it, without this phone's suffix and ticks. */
export async function findProjection(sql: Sql, profileId: string) {
  const [row] = await sql.getAllAsync<{ whole: string; unticked: string }>(
    `SELECT whole, unticked FROM profiles JOIN projections ON profile = key WHERE key = ${profileKey()}`,
    [profileId],
  );
  return row && { whole: JSON.parse(row.whole) as Profile, unticked: JSON.parse(row.unticked) as string[] };
}

/** By any of its ids. Its name and its ticks are this phone's. */
export async function loadProfile(sql: Sql, profileId: string): Promise<Profile | null> {
  const [listed, found] = [await findProfile(sql, profileId), await findProjection(sql, profileId)];
  if (!listed || !found) return null;
  const { whole, unticked } = found;
  const recipients = whole.recipients.map((one) => ({ ...one, selected: !unticked.includes(one.id) }));
  const joined = listed.ids.length > 1 && { joinedIds: [...listed.ids].sort() };
  return { ...whole, name: listed.name, practice: listed.practice, recipients, ...joined };
}

/** The edits whose own phone went on to store a reading that is dated over a day before them. */
async function misdatedAmong(sql: Sql, edits: readonly Edit[]) {
  const suspects = edits.flatMap(({ id, profileId, phoneId, instant, newestReading = Infinity }) =>
    newestReading < instant - DAY_MS
      ? { id, profileId, phoneId, after: newestReading, before: instant - DAY_MS }
      : [],
  );
  if (suspects.length === 0) return [];
  const its = (field: string) => `edit.value ->> '${field}'`;
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT ${its('id')} AS id FROM json_each(?) AS edit WHERE EXISTS (
       SELECT 1 FROM readings WHERE profile = ${profileKey(its('profileId'))}
         AND instant > ${its('after')} AND instant < ${its('before')}
         AND +phone_id = ${wordKey(its('phoneId'))} AND +profile_id = ${wordKey(its('profileId'))})`,
    [JSON.stringify(suspects)],
  );
  return rows.map(({ id }) => id);
}

export async function profileVersions(sql: Sql, id: string, span: [number, number], now: Stamp) {
  const edits = await editsOf(sql, id);
  return projectVersions(id, edits, span, now, await misdatedAmong(sql, edits));
}

/** A reading that is further ahead than this came from a wrong clock itself. */
const MOST_AHEAD_MS = 7 * DAY_MS;

async function newestReadingBy(sql: Sql, profileId: string, instant: number) {
  // Until a restore has finished, the phone does not know which is the newest.
  if (await isRestoring(sql, profileId)) return null;
  const [row] = await sql.getAllAsync<{ instant: number }>(
    `SELECT instant FROM readings WHERE profile = ${profileKey()} AND instant <= ? ORDER BY instant DESC LIMIT 1`,
    [profileId, instant],
  );
  return row?.instant ?? null;
}

/**
 * Creates the profile, or writes what differs from the `revision` that it was loaded at, timed at `updatedAt`.
 * One that is created from a file yields to the kitchen's own edits, should the two be joined.
 */
export async function saveProfile(tx: Transaction, profile: Profile, { fromFile = false } = {}) {
  const [shown, found] = [await findProfile(tx, profile.id), await findProjection(tx, profile.id)];
  await ensureProfiles(tx, [profile.id], profile.practice);
  // A suffix that tells two kitchens apart exists only on this phone, so it is not stored in an edit.
  const name = found && profile.name === shown?.name ? found.whole.name : profile.name;
  const edits = await editsOf(tx, profile.id);
  const seen = profile.revision === edits.length ? edits : edits.slice(0, profile.revision);
  const newestReading = await newestReadingBy(tx, profile.id, profile.updatedAt + MOST_AHEAD_MS);
  const edit = editFor({ ...profile, name }, seen, {
    ...stampOf(new Date(profile.updatedAt)),
    phoneId: await thisPhone(tx),
    ...(newestReading !== null && { newestReading }),
    ...(fromFile && !found && { origin: 'import' }),
  });
  await (edit ? addEntries(tx, [edit]) : projectMissing(tx));
  const unticked = profile.recipients.filter(({ selected }) => !selected).map(({ id }) => id);
  await setUnticked(tx, profile.id, unticked);
}
