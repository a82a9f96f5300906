import {
  accuracyEntry,
  testsOf,
  lastOfEach,
  type AccuracyPoint,
  type LastTest,
} from '../../domain/accuracy/accuracyTest';
import { DAY_MS, type Day } from '../../domain/basics/time';
import type { Sql, SqlValue } from '../database';
import { entriesAbout, entriesBetween, newestEntries, selectEntries } from '../journal/entries';
import { profileKey } from '../journal/keys';

const EVERY_DAY = 3_000_000;
/** More than one, since a wrong clock may have dated some too late. */
const NEWEST_OF_ONE = 10;
const NEWEST_OF_ALL = 100;
/** A thermometer that goes this long untested, while others are tested, is no longer in use. */
const RETIRED_AFTER_MS = 35 * DAY_MS;

async function withBoiling(sql: Sql, points: readonly AccuracyPoint[]) {
  const iced = points.filter(({ about }) => about === undefined);
  if (iced.length === 0) return [];
  const ids = iced.map(({ id }) => id);
  return testsOf([...iced, ...(await entriesAbout(sql, accuracyEntry, ids))]);
}

/** By the day on which each began, both ends included. Oldest first. */
export const accuracyTestsBetween = async (
  sql: Sql,
  profileId: string,
  fromDay: Day = -EVERY_DAY,
  toDay: Day = EVERY_DAY,
) => withBoiling(sql, await entriesBetween(sql, profileId, accuracyEntry, fromDay, toDay));

/** Reads the newest tests, and the newest that went on to boiling water, however long ago those were. */
async function lastWhere(sql: Sql, condition: string, params: SqlValue[]): Promise<LastTest | undefined> {
  const newest = (column: string, about: string) => `SELECT * FROM (SELECT ${column} FROM entries
    WHERE kind = 'accuracy' AND ${condition} AND about IS ${about} ORDER BY instant DESC LIMIT ${NEWEST_OF_ONE})`;
  const rest = `entries.id IN (${newest('id', 'NULL')} UNION ${newest('about', 'NOT NULL')})`;
  const points = await selectEntries(sql, accuracyEntry, rest, [...params, ...params]);
  return lastOfEach(await withBoiling(sql, points))[0];
}

/** A test in a practice profile is in no kitchen's record, so it neither clears nor fails a kitchen's probe. */
const PRACTICE_ELSEWHERE = `(SELECT key FROM profiles WHERE practice AND key IS NOT ${profileKey()})`;

/**
 * A probe's last test, in whichever of this phone's profiles it was made. Manual entry names no thermometer,
 * so with a null it is the profile's last typed test.
 */
export const lastAccuracyTest = (sql: Sql, profileId: string, probeId: string | null) =>
  probeId === null
    ? lastWhere(sql, `body ->> 'source' = 'manual' AND profile = ${profileKey()}`, [profileId])
    : lastWhere(sql, `body ->> 'thermometerId' = ? AND profile NOT IN ${PRACTICE_ELSEWHERE}`, [
        probeId,
        profileId,
      ]);

export const failedAccuracy = async (sql: Sql, profileId: string, probeId: string | null) =>
  !!(await lastAccuracyTest(sql, profileId, probeId))?.failedIn;

/** The last test of each thermometer that the profile has in use, the most recent first, and of the paired probe. */
export async function lastAccuracyTests(sql: Sql, profileId: string, now: number, pairedProbeId?: string) {
  const tests = lastOfEach(
    await withBoiling(sql, await newestEntries(sql, profileId, accuracyEntry, NEWEST_OF_ALL)),
  );
  const inUse = tests.filter(({ instant }) => Math.min(now, tests[0]!.instant) - instant < RETIRED_AFTER_MS);
  const last: (LastTest | undefined)[] = [];
  for (const id of new Set([...inUse.map(({ thermometerId }) => thermometerId), pairedProbeId])) {
    const typed = inUse.find((test) => test.typed && test.thermometerId === id);
    if (id) last.push(typed ?? (await lastAccuracyTest(sql, profileId, id)));
  }
  return last.filter((test) => test !== undefined);
}
