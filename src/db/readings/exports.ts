import { UserError } from '../../domain/basics/errors';
import { signOffEntry } from '../../domain/day/entries';
import type { BareReading } from '../../domain/export/csv/readings';
import type { RecordContents } from '../../domain/export/record';
import { readingsIn } from '../../domain/day/progress';
import type { DaySpan, Week } from '../../domain/export/week';
import { hasCheckTimes } from '../../domain/profile/profile';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import { type Day, type Stamp } from '../../domain/basics/time';
import { accuracyTestsBetween } from '../day/accuracy';
import { countBatches } from '../day/batches';
import type { Sql } from '../database';
import { readDays, readKitchenClock } from '../day/days';
import { instantsOf, selectEntries } from '../journal/entries';
import { failsOfReadings, findWithFails } from './fails';
import { profileKey, wordAt } from '../journal/keys';
import { findProfile } from '../profiles/profiles';
import { LOCATION, listingClauses } from './readings';
import { countReadings } from './tallies';
import { loadProfile, profileVersions } from '../profiles/wholeProfiles';

/** Under the name that every phone has for it, without this one's suffix. */
export async function exportedProfile(sql: Sql, profileId: string): Promise<RecordContents['profile']> {
  const profile = await loadProfile(sql, profileId);
  const [shared] = await sql.getAllAsync<{ name: string }>(
    `SELECT name FROM projections WHERE profile = ${profileKey()}`,
    [profileId],
  );
  const listed = await findProfile(sql, profileId);
  if (!profile || !shared || !listed) throw new UserError('profileDeleted');
  return { ...profile, name: shared.name, restoring: listed.restoring };
}

export const contentsOf = async (sql: Sql, filter: ReadingFilter, now: Stamp): Promise<RecordContents> => ({
  profile: await exportedProfile(sql, filter.profileId),
  counts: await countReadings(sql, filter),
  batchCounts: await countBatches(sql, filter, now),
  accuracyTests: (await accuracyTestsBetween(sql, filter.profileId, filter.fromDay, filter.toDay))
    .filter(({ passed }) => !(filter.failedOnly && passed))
    .reverse(),
});

const IS_BARE = `NOT (amended OR extra IS NOT NULL OR about IS NOT NULL
  OR (result = 'F' AND EXISTS (SELECT 1 FROM readings AS recheck WHERE recheck.about = readings.id)))`;

/** A page for the CSV. A full row takes several times as long to read, so only those that need it are. */
export async function pageToFile(sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) {
  const { clauses, params } = listingClauses(filter, after);
  const rows = await sql.getAllAsync<BareReading & ReadingCursor & { seq: number; bare: number }>(
    `SELECT seq, id, ordinal, instant, offset_min AS offsetMin, ${LOCATION} AS location,
       ${wordAt('user_name')} AS userName, ${wordAt('label')} AS label, low, high, value, result,
       ${wordAt('source')} AS source, note, ${IS_BARE} AS bare ${clauses} LIMIT ?`,
    [...params, size],
  );
  const wanted = rows.filter(({ bare }) => !bare).map(({ id }) => id);
  const full = new Map((await findWithFails(sql, wanted)).map((reading) => [reading.id, reading]));
  return rows.map((row) => (row.bare ? row : full.get(row.id)!));
}

const LONGEST_PAUSE_DAYS = 5 * 365;

/** The filter's dates, less those before the record begins and after today. A wrong clock can widen both. */
export async function recordedSpan(sql: Sql, filter: ReadingFilter, today: Day): Promise<DaySpan> {
  const { profileId, fromDay = -Infinity, toDay = Infinity } = filter;
  const rows = await sql.getAllAsync<{ day: Day }>(
    `SELECT local_day AS day FROM tallies WHERE profile = ${profileKey()}
     UNION SELECT local_day FROM entries WHERE profile = ${profileKey()} UNION SELECT ? ORDER BY day`,
    [profileId, profileId, today],
  );
  const days = rows.map(({ day }) => day);
  const gaps = days
    .slice(1)
    .flatMap((next, place) =>
      next - days[place]! > LONGEST_PAUSE_DAYS ? { fromDay: days[place]! + 1, toDay: next - 1 } : [],
    );
  return { fromDay: Math.max(fromDay, days[0]!), toDay: Math.min(toDay, days.at(-1)!), gaps };
}

export const signedOffDays = async (sql: Sql, profileId: string) =>
  (await selectEntries(sql, signOffEntry, `profile = ${profileKey()}`, [profileId])).map(({ day }) => day);

/** Whether any group had check times on or near these days. */
export async function hadCheckTimes(sql: Sql, profileId: string, { fromDay, toDay }: DaySpan, now: Stamp) {
  const versions = await profileVersions(
    sql,
    profileId,
    [instantsOf(fromDay).first, instantsOf(toDay).last],
    now,
  );
  return versions.some(({ profile }) => hasCheckTimes(profile));
}

export async function readWeek(sql: Sql, profileId: string, span: DaySpan, now: Stamp): Promise<Week> {
  const { fromDay, toDay } = span;
  const around = await readDays(sql, profileId, fromDay - 1, toDay + 1, now);
  const days = around.slice(1, -1);
  const inChecksOf = (some: typeof days) => some.flatMap(({ checks }) => checks.flatMap(readingsIn));
  const readings = days.flatMap((day) => day.readings);
  return {
    ...span,
    days,
    counts: await countReadings(sql, { profileId, ...span }),
    readings,
    forOtherChecks: new Set(inChecksOf([around[0]!, around.at(-1)!]).map(({ id }) => id)),
    fails: await failsOfReadings(sql, [...readings, ...inChecksOf(days)]),
    inKitchen: await readKitchenClock(sql, profileId),
    deleted: days.flatMap((day) => day.deleted),
    batches: days.flatMap((day) => day.batches),
    accuracyTests: await accuracyTestsBetween(sql, profileId, fromDay, toDay),
  };
}
