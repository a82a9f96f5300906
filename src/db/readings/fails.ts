import { failIdOf, failOf, failsOf, isOfAFail, type ListedReading } from '../../domain/day/fails';
import type { ReadingCursor, ReadingFilter, StoredReading } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { PRESENT_ITEM_ID } from '../journal/entries';
import { profileKey, wordKey } from '../journal/keys';
import { pageOfReadings, selectReadings } from './readings';

/** Every reading of each fail that one of these readings belongs to. */
export async function readingsOfSameFails(sql: Sql, readings: readonly StoredReading[]) {
  const ids = JSON.stringify([...new Set(readings.filter(isOfAFail).map(failIdOf))]);
  if (ids === '[]') return [];
  const among = 'IN (SELECT value FROM json_each(?))';
  return selectReadings(sql, `FROM readings WHERE readings.id ${among} OR about ${among}`, [ids, ids]);
}

/** By `failIdOf` a reading. */
export async function failsOfReadings(sql: Sql, readings: readonly StoredReading[]) {
  return new Map(failsOf(await readingsOfSameFails(sql, readings)).map((fail) => [fail.id, fail]));
}

/** Gives each failed reading and each recheck its fail, whatever filter or page the rest of that falls in. */
export async function withFails(sql: Sql, readings: StoredReading[]): Promise<ListedReading[]> {
  const fails = await failsOfReadings(sql, readings);
  return readings.map((reading) => ({ ...reading, fail: failOf(reading, fails) }));
}

export const pageWithFails = async (sql: Sql, filter: ReadingFilter, size: number, after?: ReadingCursor) =>
  withFails(sql, await pageOfReadings(sql, filter, size, after));

/** Deleted or not. */
export async function findWithFails(sql: Sql, ids: string[]) {
  const clauses = 'FROM readings WHERE readings.id IN (SELECT value FROM json_each(?))';
  return withFails(sql, await selectReadings(sql, clauses, [JSON.stringify(ids)]));
}

const NEEDING_ACTION = `FROM readings INDEXED BY fails_needing_action
  WHERE needs_action AND profile = ${profileKey()}`;

/** The latest reading of each fail that has no corrective action, from an instant on. */
export const needingActionSince = (sql: Sql, profileId: string, instant: number) =>
  selectReadings(sql, `${NEEDING_ACTION} AND instant >= ?`, [profileId, instant]);

/** The newest of those before an instant. */
export const needingActionBefore = (sql: Sql, profileId: string, instant: number, most: number) =>
  selectReadings(sql, `${NEEDING_ACTION} AND instant < ? ORDER BY instant DESC LIMIT ?`, [
    profileId,
    instant,
    most,
  ]);

/** Stops counting at `most`, so that years of fails that nobody answered cost no more than a month of them. */
export async function countNeedingActionBefore(sql: Sql, profileId: string, instant: number, most: number) {
  const [row] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 ${NEEDING_ACTION} AND instant < ? LIMIT ?)`,
    [profileId, instant, most],
  );
  return row!.count;
}

/** The latest reading of each of these items up to an instant, where it failed and no Not in use has followed. */
export async function failingReadings(sql: Sql, profileId: string, itemIds: string[], until: number) {
  if (itemIds.length === 0) return [];
  return selectReadings(
    sql,
    `FROM readings WHERE seq IN (
       SELECT (SELECT seq FROM readings INDEXED BY readings_by_item
         WHERE profile = ${profileKey()} AND item = ${wordKey('ids.value')} AND instant <= ? AND NOT deleted
         ORDER BY instant DESC, ordinal DESC LIMIT 1)
       FROM json_each(?) AS ids)
     AND result = 'F' AND NOT EXISTS (
       SELECT 1 FROM entries
       WHERE entries.profile = readings.profile AND kind = 'notInUse' AND entries.instant > readings.instant
         AND ${wordKey(PRESENT_ITEM_ID)} = readings.item
         AND NOT EXISTS (SELECT 1 FROM entries AS later WHERE later.about = entries.id AND later.kind = 'takenBack'))
     ORDER BY instant`,
    [profileId, until, JSON.stringify(itemIds)],
  );
}
