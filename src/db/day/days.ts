import { agendaOf, MOST_OLDER_FAILS, olderBefore } from '../../domain/day/agenda';
import { daysOf, MARGIN_DAYS, type DayFacts } from '../../domain/day/days';
import {
  closedEntry,
  notInUseEntry,
  signOffEntry,
  takenBackEntry,
  timeZoneEntry,
} from '../../domain/day/entries';
import { timedItems } from '../../domain/day/schedule';
import { kitchenClock } from '../../domain/day/zones';
import type { EntryKind } from '../../domain/journal/entry';
import type { Profile } from '../../domain/profile/profile';
import { DAY_MS, dayOf, type Day, type Stamp } from '../../domain/basics/time';
import { accuracyTestsBetween, lastAccuracyTests } from './accuracy';
import { batchesMatching, countOlderFailedBatches, unsettledBatches } from './batches';
import type { Sql } from '../database';
import { entriesAbout, entriesBetween, instantsOf, selectEntries } from '../journal/entries';
import {
  countNeedingActionBefore,
  failingReadings,
  needingActionSince,
  readingsOfSameFails,
} from '../readings/fails';
import { profileKey } from '../journal/keys';
import { matching, selectReadings } from '../readings/readings';
import { profileVersions } from '../profiles/wholeProfiles';

/** By the day that they speak of, whenever they were said. */
const entriesOfDays = <Parsed>(sql: Sql, profileId: string, kind: EntryKind<Parsed>, from: Day, to: Day) =>
  selectEntries(
    sql,
    kind,
    `kind IN ('closed', 'signOff') AND profile = ${profileKey()} AND body ->> 'day' BETWEEN ? AND ?`,
    [profileId, from, to],
  );

export const zonesOf = (sql: Sql, profileId: string) =>
  selectEntries(sql, timeZoneEntry, `profile = ${profileKey()}`, [profileId]);

export const readKitchenClock = async (sql: Sql, profileId: string) =>
  kitchenClock(await zonesOf(sql, profileId));

/** The facts of these days and their margins. Batches and accuracy tests are left for the caller to read. */
async function factsAround(sql: Sql, profileId: string, first: Day, last: Day, now: Stamp) {
  const [fromDay, toDay] = [first - MARGIN_DAYS, last + MARGIN_DAYS];
  const { clauses, params } = matching({ profileId, fromDay, toDay });
  const readings = await selectReadings(sql, clauses, params);
  const notInUse = await entriesBetween(sql, profileId, notInUseEntry, fromDay, toDay);
  const closed = await entriesOfDays(sql, profileId, closedEntry, fromDay, toDay);
  const said = [...notInUse, ...closed].map(({ id }) => id);
  const span: [number, number] = [instantsOf(fromDay - 1).first, instantsOf(toDay + 1).last];
  return {
    versions: await profileVersions(sql, profileId, span, now),
    zones: await zonesOf(sql, profileId),
    readings: [...readings, ...(await readingsOfSameFails(sql, readings))],
    notInUse,
    closed,
    takenBack: await entriesAbout(sql, takenBackEntry, said),
    signOffs: await entriesOfDays(sql, profileId, signOffEntry, fromDay, toDay),
    batches: [],
    accuracyTests: [],
  } satisfies DayFacts;
}

/** One record for each day, both ends included. */
export async function readDays(sql: Sql, profileId: string, fromDay: Day, toDay: Day, now: Stamp) {
  const facts = await factsAround(sql, profileId, fromDay, toDay, now);
  const batches = await batchesMatching(sql, { profileId, fromDay, toDay }, kitchenClock(facts.zones)(now));
  const accuracyTests = await accuracyTestsBetween(sql, profileId, fromDay, toDay);
  return daysOf({ ...facts, batches, accuracyTests }, fromDay, toDay, now);
}

export async function readAgenda(sql: Sql, profile: Profile, now: Stamp, pairedProbeId?: string) {
  const kitchenNow = (await readKitchenClock(sql, profile.id))(now);
  const today = dayOf(kitchenNow);
  const facts = await factsAround(sql, profile.id, today, today, now);
  // A wrong clock may have dated an open fail after tomorrow.
  const unanswered = await needingActionSince(sql, profile.id, olderBefore(now));
  facts.readings.push(...(await readingsOfSameFails(sql, unanswered)));
  const batches = await unsettledBatches(sql, profile.id, kitchenNow);
  const olderFails =
    (await countNeedingActionBefore(sql, profile.id, olderBefore(now), MOST_OLDER_FAILS + 1)) +
    (await countOlderFailedBatches(sql, profile.id, now, MOST_OLDER_FAILS + 1));
  const accuracy = await lastAccuracyTests(sql, profile.id, now.instant, pairedProbeId);
  // A reading from a clock that was far ahead must not pass for the latest.
  const timed = timedItems(profile).map(({ id }) => id);
  const failing = await failingReadings(sql, profile.id, timed, now.instant + DAY_MS);
  // A batch shows that the kitchen was open, which decides what Closed excuses.
  const started =
    facts.closed.length > 0
      ? await batchesMatching(sql, { profileId: profile.id, fromDay: today - 1 }, now)
      : [];
  return agendaOf(profile, { ...facts, batches: started }, { batches, accuracy, failing, olderFails }, now);
}
