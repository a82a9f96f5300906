// Every kind of entry but readings. A new kind needs nothing here.
import { byTime, ofKind, type Entry, type EntryKind } from '../../domain/journal/entry';
import { DAY_MS, dayOf, MINUTE_MS, WIDEST_OFFSET_MIN, type Day } from '../../domain/basics/time';
import type { Sql, SqlValue } from '../database';
import { LAST_SEQ, profileKey } from './keys';

const WIDEST_OFFSET_MS = WIDEST_OFFSET_MIN * MINUTE_MS;

/** The span of instants in which it is that day in at least one time zone. */
export const instantsOf = (day: Day) => ({
  first: day * DAY_MS - WIDEST_OFFSET_MS,
  last: (day + 1) * DAY_MS + WIDEST_OFFSET_MS,
});

export async function thisPhone(sql: Sql): Promise<string> {
  const [phone] = await sql.getAllAsync<{ id: string }>('SELECT id FROM phone', []);
  return phone!.id;
}

/** Adds the entries that are new, in one statement, and counts them. Their drafts are deleted. */
export async function insertEntries(sql: Sql, entries: readonly Entry[]): Promise<number> {
  const rows = entries.map((entry) => {
    const { id, kind, instant, about, profileId } = entry;
    return [id, JSON.stringify(entry), kind, instant, dayOf(entry), about, profileId];
  });
  const { changes } = await sql.runAsync(
    `INSERT INTO entries (seq, id, body, kind, instant, local_day, about, profile)
     SELECT ${LAST_SEQ} + key + 1, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       ${profileKey('value ->> 6')}
     FROM json_each(?) WHERE true ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows)],
  );
  return changes;
}

/** The id that an entry's item has now, or null. */
export const PRESENT_ITEM_ID = `coalesce(
  (SELECT same_as FROM aliases WHERE profile = entries.profile AND aliases.id = body ->> 'itemId'), body ->> 'itemId')`;

/** The entries of a kind that the rest of a WHERE clause picks, oldest first, under their items' present ids. */
export async function selectEntries<Parsed>(
  sql: Sql,
  kind: EntryKind<Parsed>,
  rest: string,
  params: SqlValue[],
) {
  const rows = await sql.getAllAsync<{ body: string; itemId: string | null }>(
    `SELECT body, ${PRESENT_ITEM_ID} AS itemId FROM entries WHERE kind = ? AND ${rest}`,
    [kind.shape.kind.value, ...params],
  );
  const entries = rows.map(({ body, itemId }) => ({
    ...(JSON.parse(body) as Entry),
    ...(itemId && { itemId }),
  }));
  return ofKind(kind, entries.sort(byTime));
}

const OF_PROFILE = `profile = ${profileKey()}`;

/** By each entry's own local date, both ends included. */
export const entriesBetween = <Parsed>(
  sql: Sql,
  profileId: string,
  kind: EntryKind<Parsed>,
  from: Day,
  to: Day,
) =>
  selectEntries(sql, kind, `${OF_PROFILE} AND instant BETWEEN ? AND ? AND local_day BETWEEN ? AND ?`, [
    profileId,
    instantsOf(from).first,
    instantsOf(to).last,
    from,
    to,
  ]);

export const entriesOfKind = <Parsed>(sql: Sql, profileId: string, kind: EntryKind<Parsed>) =>
  selectEntries(sql, kind, OF_PROFILE, [profileId]);

export const newestEntries = <Parsed>(sql: Sql, profileId: string, kind: EntryKind<Parsed>, count: number) =>
  selectEntries(sql, kind, `${OF_PROFILE} ORDER BY instant DESC, entries.id DESC LIMIT ?`, [
    profileId,
    count,
  ]);

export const entriesAbout = <Parsed>(sql: Sql, kind: EntryKind<Parsed>, ids: readonly string[]) =>
  selectEntries(sql, kind, 'about IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);

/** Which profiles have gained which kinds of entry after `seq`. */
export const entryKindsAfter = (sql: Sql, seq: number) =>
  sql.getAllAsync<{ profileId: string; kind: string }>(
    `SELECT DISTINCT profiles.id AS profileId, kind FROM entries NOT INDEXED CROSS JOIN profiles ON key = profile WHERE seq > ?`,
    [seq],
  );
