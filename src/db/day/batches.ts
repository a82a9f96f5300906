import { batchOf, isFail, isOpenFail, isRunning, type Batch } from '../../domain/cooling/batch';
import { batchStartEntry } from '../../domain/cooling/entries';
import { olderBefore } from '../../domain/day/agenda';
import type { Entry } from '../../domain/journal/entry';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Stamp } from '../../domain/basics/time';
import { attempt, type Sql, type SqlValue, type Transaction } from '../database';
import { instantsOf, selectEntries } from '../journal/entries';
import { profileKey } from '../journal/keys';

/** The batches whose first entries the rest of a WHERE clause picks, oldest first. */
async function selectBatches(sql: Sql, rest: string, params: SqlValue[], now: Stamp): Promise<Batch[]> {
  const starts = await selectEntries(sql, batchStartEntry, rest, params);
  if (starts.length === 0) return [];
  const about = new Map(starts.map(({ id }) => [id, [] as Entry[]]));
  const rows = await sql.getAllAsync<{ about: string; body: string }>(
    'SELECT about, body FROM entries WHERE about IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...about.keys()])],
  );
  for (const row of rows) about.get(row.about)!.push(JSON.parse(row.body) as Entry);
  return starts.map((start) => batchOf(start, about.get(start.id)!, now));
}

export async function findBatch(sql: Sql, id: string, now: Stamp): Promise<Batch | null> {
  const [batch] = await selectBatches(sql, 'entries.id = ?', [id], now);
  return batch ?? null;
}

const VERDICTS = `FROM batch_verdicts WHERE profile = ${profileKey()}`;
const OLDER_OPEN = `${VERDICTS} AND verdict = 'open' AND open_since < ?`;

function verdictOf(batch: Batch): [verdict: string | null, openSince: number | null] {
  if (batch.state === 'failed' && isOpenFail(batch)) return ['open', batch.failure.at.instant];
  return [isRunning(batch) ? null : isFail(batch) ? 'failed' : 'passed', null];
}

async function storeVerdicts(sql: Sql, batches: readonly Batch[]) {
  if (batches.length === 0) return;
  await sql.runAsync(
    `UPDATE batch_verdicts SET verdict = judged.value ->> 1, open_since = judged.value ->> 2
     FROM json_each(?) AS judged
     WHERE batch_verdicts.id = judged.value ->> 0 AND verdict IS NOT judged.value ->> 1`,
    [JSON.stringify(batches.map((batch) => [batch.id, ...verdictOf(batch)]))],
  );
}

const END_OF_TIME: Stamp = { instant: Number.MAX_SAFE_INTEGER, offsetMin: 0 };

const JUDGED_AT_ONCE = 500;

/**
 * Stores the batches' verdicts in advance, so that a cook never waits for years of them after a restore or an upgrade.
 * It needs no clock: a batch that still runs is stored as an open fail from its deadline, and so is judged again later.
 * If this fails nothing is lost, because a batch with no verdict is judged when it is shown.
 */
async function judgeBatches(tx: Transaction, ids: string[]) {
  const rest = `entries.id IN (SELECT id FROM batch_verdicts
    WHERE id IN (SELECT value FROM json_each(?)) AND +verdict IS NULL)`;
  while (ids.length > 0) {
    const some = JSON.stringify(ids.splice(0, JUDGED_AT_ONCE));
    await attempt(tx, async () => storeVerdicts(tx, await selectBatches(tx, rest, [some], END_OF_TIME)));
  }
}

export function judgeArrivingBatches(tx: Transaction, entries: readonly Entry[]) {
  const ids = entries.flatMap(({ id, kind, about }) => (kind === 'batch' ? id : (about ?? [])));
  return judgeBatches(tx, ids);
}

export async function judgeAllBatches(tx: Transaction) {
  const batches = await tx.getAllAsync<{ id: string }>('SELECT id FROM batch_verdicts', []);
  const ids = batches.map(({ id }) => id);
  await judgeBatches(tx, ids);
}

/** Those of every profile that may be running or open by this clock. */
export const batchesInQuestion = (sql: Sql, now: Stamp) =>
  selectBatches(
    sql,
    `entries.id IN (SELECT id FROM batch_verdicts WHERE verdict IS NULL OR open_since >= ?)`,
    [olderBefore(now)],
    now,
  );

const urgency = (batch: Batch) => (isRunning(batch) ? batch.next.deadline.instant : Number.MAX_SAFE_INTEGER);

/**
 * The running batches, the nearest deadline first, and then those that failed in the last day and have no action.
 * It also stores any new verdicts, so that finished batches need not be judged again.
 */
export async function unsettledBatches(sql: Sql, profileId: string, now: Stamp): Promise<Batch[]> {
  const recent = olderBefore(now);
  const batches = await selectBatches(
    sql,
    `entries.id IN (SELECT id ${VERDICTS} AND verdict IS NULL
       UNION ALL SELECT id ${VERDICTS} AND verdict = 'open' AND open_since >= ?)`,
    [profileId, profileId, recent],
    now,
  );
  await storeVerdicts(sql, batches);
  return batches
    .filter((batch) => isRunning(batch) || (verdictOf(batch)[1] ?? -Infinity) >= recent)
    .sort((a, b) => urgency(a) - urgency(b));
}

/** Counts, up to `most`, the failed batches with no action that were too old for `unsettledBatches`. */
export async function countOlderFailedBatches(sql: Sql, profileId: string, now: Stamp, most: number) {
  const [row] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 ${OLDER_OPEN} LIMIT ?)`,
    [profileId, olderBefore(now), most],
  );
  return row!.count;
}

/** The newest of them, newest first. */
export async function olderFailedBatches(sql: Sql, profileId: string, now: Stamp, most: number) {
  const rest = `entries.id IN (SELECT id ${OLDER_OPEN} ORDER BY open_since DESC LIMIT ?)`;
  return (await selectBatches(sql, rest, [profileId, olderBefore(now), most], now)).reverse();
}

const VERDICT = '(SELECT verdict FROM batch_verdicts WHERE batch_verdicts.id = entries.id)';
const FAILED = `${VERDICT} <> 'passed'`;

/** A batch belongs to the day on which it started, and to each user who had a hand in it. */
async function matching(sql: Sql, filter: ReadingFilter, now: Stamp) {
  const { profileId, fromDay, toDay, userName, itemId, failedOnly } = filter;
  await unsettledBatches(sql, profileId, now);
  const conditions: [string, ...SqlValue[]][] = [[`profile = ${profileKey()}`, profileId]];
  if (fromDay !== undefined)
    conditions.push(['local_day >= ? AND instant >= ?', fromDay, instantsOf(fromDay).first]);
  if (toDay !== undefined)
    conditions.push(['local_day <= ? AND instant <= ?', toDay, instantsOf(toDay).last]);
  if (userName !== undefined)
    conditions.push([
      `? IN (SELECT own.body ->> 'by' FROM entries AS own WHERE own.id = entries.id OR own.about = entries.id)`,
      userName,
    ]);
  if (itemId)
    conditions.push([
      `? IN (body ->> 'itemId',
         (SELECT same_as FROM aliases WHERE profile = entries.profile AND aliases.id = body ->> 'itemId'))`,
      itemId,
    ]);
  if (failedOnly) conditions.push([FAILED]);
  return {
    where: conditions.map(([condition]) => condition).join(' AND '),
    params: conditions.flatMap(([, ...values]) => values),
  };
}

/** Oldest first, running ones included. */
export async function batchesMatching(sql: Sql, filter: ReadingFilter, now: Stamp): Promise<Batch[]> {
  const { where, params } = await matching(sql, filter, now);
  return selectBatches(sql, where, params, now);
}

/** The newest of those that are over, newest first. */
export async function finishedBatches(sql: Sql, filter: ReadingFilter, now: Stamp, most: number) {
  const { where, params } = await matching(sql, filter, now);
  const rest = `${where} AND ${VERDICT} IS NOT NULL ORDER BY instant DESC LIMIT ?`;
  return (await selectBatches(sql, rest, [...params, most], now)).reverse();
}

async function countWhere(sql: Sql, filter: ReadingFilter, now: Stamp, counted: string) {
  const { where, params } = await matching(sql, filter, now);
  const [counts] = await sql.getAllAsync<{ total: number; failed: number }>(
    `SELECT count(${counted}) AS total, count(*) FILTER (WHERE ${FAILED}) AS failed
     FROM entries WHERE kind = 'batch' AND ${where}`,
    params,
  );
  return counts!;
}

/** Running ones included. */
export const countBatches = (sql: Sql, filter: ReadingFilter, now: Stamp) =>
  countWhere(sql, filter, now, '*');

export const countFinishedBatches = (sql: Sql, filter: ReadingFilter, now: Stamp) =>
  countWhere(sql, filter, now, VERDICT);

/** Null on a phone that has had no cooling batch, which has no use for it. */
export async function clockLastSeen(sql: Sql): Promise<number | null> {
  const [phone] = await sql.getAllAsync<{ seenAt: number | null }>('SELECT seen_at AS seenAt FROM phone', []);
  return phone!.seenAt;
}

/** Writes nothing for a change of `withinMs` or less. */
export const keepClockSeen = (sql: Sql, instant: number, withinMs: number) =>
  sql.runAsync(
    `UPDATE phone SET seen_at = ?
     WHERE abs(coalesce(seen_at, 0) - ?) > ? AND EXISTS (SELECT 1 FROM batch_verdicts)`,
    [instant, instant, withinMs],
  );
