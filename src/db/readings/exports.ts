import { UserError } from '../../domain/basics/errors';
import { signOffEntry } from '../../domain/day/entries';
import type { PlainReading } from '../../domain/export/csv/readings';
import type { RecordContents } from '../../domain/export/record';
import { readingsOf, type DaySpan, type Week } from '../../domain/export/weekSheet/week';
import type { ReadingCursor, ReadingFilter } from '../../domain/readings/reading';
import type { ListedReading } from '../../domain/readings/rowWords';
import { dayOf, type Day, type Stamp } from '../../domain/basics/time';
import { accuracyTestsBetween } from '../day/accuracy';
import { batchesMatching } from '../day/batches';
import type { Sql } from '../database';
import { readDays } from '../day/days';
import { selectEntries } from '../journal/entries';
import { failsOfReadings } from './fails';
import { profileKey, wordAt } from '../journal/keys';
import { withFails } from './listedReadings';
import { findProfile } from '../profiles/profiles';
import { deletedReadings, LOCATION, newestFirst, pageOfReadings, selectReadings } from './readings';
import { countReadings } from './tallies';
import { loadProfile } from '../profiles/wholeProfiles';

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
  batches: (await batchesMatching(sql, filter, now)).reverse(),
  accuracyTests: (await accuracyTestsBetween(sql, filter.profileId, filter.fromDay, filter.toDay))
    .filter(({ passed }) => !(filter.failedOnly && passed))
    .reverse(),
});

/** `last` is missing when the page is empty. */
export interface Page<Row> {
  rows: (Row & { seq: number })[];
  last?: ReadingCursor;
}

export type PageReader<Row> = (
  sql: Sql,
  filter: ReadingFilter,
  size: number,
  after?: ReadingCursor,
) => Promise<Page<Row>>;

export const pageToPrint: PageReader<ListedReading> = async (sql, filter, size, after) => {
  const rows = await withFails(sql, await pageOfReadings(sql, filter, size, after));
  return { rows, last: rows.at(-1) };
};

const IS_PLAIN = `NOT (amended OR extra IS NOT NULL OR about IS NOT NULL
  OR (result = 'F' AND EXISTS (SELECT 1 FROM readings AS recheck WHERE recheck.about = readings.id)))`;

/** Reading a row whole takes several times as long, so only those that need it are, and the last for its place. */
export const pageToFile: PageReader<PlainReading | ListedReading> = async (sql, filter, size, after) => {
  const { clauses, params } = newestFirst(filter, after);
  const rows = await sql.getAllAsync<PlainReading & { seq: number; plain: number }>(
    `SELECT seq, instant, offset_min AS offsetMin, ${LOCATION} AS location, ${wordAt('user_name')} AS userName,
       ${wordAt('label')} AS label, low, high, value, result, ${wordAt('source')} AS source, note,
       ${IS_PLAIN} AS plain ${clauses} LIMIT ?`,
    [...params, size],
  );
  const last = rows.at(-1);
  if (!last) return { rows };
  const wanted = [...rows.filter(({ plain }) => !plain), last].map(({ seq }) => seq);
  const found = await selectReadings(sql, 'FROM readings WHERE seq IN (SELECT value FROM json_each(?))', [
    JSON.stringify(wanted),
  ]);
  const whole = new Map((await withFails(sql, found)).map((reading) => [reading.seq, reading]));
  return { rows: rows.map((row) => (row.plain ? row : whole.get(row.seq)!)), last: whole.get(last.seq) };
};

/** The filter's dates, less those before the record begins and after today. A wrong clock can widen both. */
export async function recordedSpan(sql: Sql, filter: ReadingFilter, today: Day): Promise<DaySpan> {
  const { profileId, fromDay = -Infinity, toDay = Infinity } = filter;
  const [known] = await sql.getAllAsync<{ first: Day | null; last: Day | null }>(
    `SELECT min(local_day) AS first, max(local_day) AS last FROM (
       SELECT local_day FROM tallies WHERE profile = ${profileKey()}
       UNION ALL SELECT local_day FROM entries WHERE profile = ${profileKey()})`,
    [profileId, profileId],
  );
  return {
    fromDay: Math.max(fromDay, Math.min(today, known!.first ?? today)),
    toDay: Math.min(toDay, Math.max(today, known!.last ?? today)),
  };
}

/** The days that someone signed off, oldest first. */
export async function signedOffDays(
  sql: Sql,
  { profileId, fromDay = -Infinity, toDay = Infinity }: ReadingFilter,
) {
  const signOffs = await selectEntries(sql, signOffEntry, `profile = ${profileKey()}`, [profileId]);
  const days = new Set(signOffs.map(({ day }) => day));
  return [...days].filter((day) => day >= fromDay && day <= toDay).sort((a, b) => a - b);
}

/** `printed` is the whole run of days of which this week is a part. */
export async function readWeek(
  sql: Sql,
  profileId: string,
  span: DaySpan,
  printed: DaySpan,
  now: Stamp,
): Promise<Week> {
  const { fromDay, toDay } = span;
  const within = (day: Day) => day >= fromDay && day <= toDay;
  const around = await readDays(
    sql,
    profileId,
    fromDay - Number(fromDay === printed.fromDay),
    toDay + Number(toDay === printed.toDay),
    now,
  );
  const days = around.filter(({ day }) => within(day));
  const strays = around
    .flatMap(({ day, readings }) => (within(day) ? [] : readings))
    .filter((reading) => within(dayOf(reading)));
  return {
    days,
    strays,
    fails: await failsOfReadings(sql, readingsOf({ days, strays })),
    deleted: (await deletedReadings(sql, { profileId, ...span })).reverse(),
    batches: await batchesMatching(sql, { profileId, ...span }, now),
    accuracyTests: await accuracyTestsBetween(sql, profileId, fromDay, toDay),
  };
}
