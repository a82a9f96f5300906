import { failOf, type ListedReading } from '../../domain/day/fails';
import type { StoredReading } from '../../domain/readings/reading';
import type { Sql } from '../database';
import { failsOfReadings } from './fails';
import { selectReadings } from './readings';

/** Gives each failed reading and each recheck its fail, whatever filter or page the rest of that falls in. */
export async function withFails(sql: Sql, readings: StoredReading[]): Promise<ListedReading[]> {
  const fails = await failsOfReadings(sql, readings);
  return readings.map((reading) => {
    const fail = failOf(reading, fails);
    return fail ? { ...reading, fail } : reading;
  });
}

/** Deleted or not. */
export async function listedReading(sql: Sql, id: string): Promise<ListedReading | null> {
  const [reading] = await withFails(
    sql,
    await selectReadings(sql, 'FROM readings WHERE readings.id = ?', [id]),
  );
  return reading ?? null;
}
