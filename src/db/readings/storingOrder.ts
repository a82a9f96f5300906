// The order in which this phone stored its own readings, which no wrong clock can upset.
import type { StoredReading } from '../../domain/readings/reading';
import type { Stamp } from '../../domain/basics/time';
import type { Sql } from '../database';
import { profileKey, wordKey } from '../journal/keys';
import { pageOfReadings, selectReadings } from './readings';

/** A phone that has only been restored to has none of its own, and must not search all the rest for one. */
const LOOK_BACK = 2000;

const RECENT = `FROM readings NOT INDEXED WHERE seq > (SELECT max(seq) FROM readings) - ${LOOK_BACK}`;

// What 1.0.0 stored does not say which phone took it.
const OWN = `${RECENT} AND phone_id = ${wordKey('(SELECT id FROM phone)')}`;

/** When the reading that this phone stored last was taken, in whichever profile. */
export async function lastStoredHere(sql: Sql): Promise<Stamp | null> {
  const [last] = await sql.getAllAsync<Stamp>(
    `SELECT instant, offset_min AS offsetMin ${OWN} ORDER BY seq DESC LIMIT 1`,
    [],
  );
  return last ?? null;
}

/** The last that this phone stored, the latest first, with other phones' newest readings between them. */
export async function latestStored(sql: Sql, profileId: string, count: number): Promise<StoredReading[]> {
  const last = `AND profile = ${profileKey()} AND NOT deleted ORDER BY seq DESC LIMIT ?`;
  const own = await selectReadings(sql, `${OWN} ${last}`, [profileId, count]);
  // The last to arrive may all be old, and the newest by time may all come from a fast clock.
  const arrived = await selectReadings(sql, `${RECENT} ${last}`, [profileId, count]);
  const newest = await pageOfReadings(sql, { profileId }, count);
  const latest = [...own];
  for (const other of [...newest, ...arrived].sort((a, b) => b.instant - a.instant)) {
    if (latest.some(({ id }) => id === other.id)) continue;
    // It must also have arrived later, or a fast clock would keep it on top.
    const earlier = own.find(({ instant, seq }) => instant < other.instant && seq < other.seq);
    latest.splice(earlier ? latest.indexOf(earlier) : latest.length, 0, other);
  }
  return latest.slice(0, count);
}

/** The reading of a profile that this phone stored last, rechecks aside. */
export async function lastReadingHere(sql: Sql, profileId: string): Promise<StoredReading | undefined> {
  const clauses = `${OWN} AND profile = ${profileKey()} AND about IS NULL AND NOT deleted`;
  return (await selectReadings(sql, `${clauses} ORDER BY seq DESC LIMIT 1`, [profileId]))[0];
}
