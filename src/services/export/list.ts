import { readDays } from '../../db/day/days';
import { hadCheckTimes, recordedSpan, signedOffDays } from '../../db/readings/exports';
import { pageWithFails } from '../../db/readings/fails';
import { deletedReadings } from '../../db/readings/readings';
import { UserError } from '../../domain/basics/errors';
import { dayOf, MONDAY } from '../../domain/basics/time';
import type { Check } from '../../domain/day/checks';
import { MOST_PRINTED, printedCount } from '../../domain/export/paper';
import { canList } from '../../domain/export/record';
import { weeksOf } from '../../domain/export/week';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Display } from '../../language/display';
import { endingListings, listPrint } from '../../reports/print/list';
import { readingWords, type SignedDay } from '../../reports/print/listings';
import { summarise } from '../../reports/summary';
import { stopIfAsked, type Watch } from '../backup/file/watch';
import type { Core } from '../core';
import { takeSnapshot } from './snapshot';

/** A snapshot, with the deleted readings, and the checks and sign-offs of its dates. Those are read a week at a time. */
export async function readList(core: Core, filter: ReadingFilter, watch: Watch = {}) {
  const { db, clock } = core;
  const { profileId } = filter;
  const now = clock.now();
  const snapshot = await takeSnapshot(core, filter, watch);
  const deleted = await db.run((sql) => deletedReadings(sql, filter));
  const span = await db.run((sql) => recordedSpan(sql, filter, dayOf(now)));
  const signedDates = await db.run((sql) => signedOffDays(sql, profileId));
  const timed = await db.run((sql) => hadCheckTimes(sql, profileId, span, now));
  const checks: Check['state'][] = [];
  const signed: SignedDay[] = [];
  for (const { fromDay, toDay } of weeksOf(span, MONDAY)) {
    if (!timed && !signedDates.some((day) => day >= fromDay && day <= toDay)) continue;
    const days = await db.run((sql) => readDays(sql, profileId, fromDay, toDay, now));
    stopIfAsked(watch);
    checks.push(...days.flatMap((day) => day.checks.map(({ state }) => state)));
    for (const { day, closed, signOffs, changedSinceSignOff } of days)
      if (signOffs.length > 0) signed.unshift({ day, closed, signOffs, changedSinceSignOff });
  }
  // Readings that a restore has yet to bring would look like misses.
  return { ...snapshot, deleted, signed, checks: snapshot.profile.restoring ? [] : checks };
}

export async function makeList(core: Core, filter: ReadingFilter, display: Display, watch: Watch) {
  const list = await readList(core, filter, watch);
  if (!canList(filter, list)) throw new UserError('nothingToPrint');
  if (printedCount(list.counts) > MOST_PRINTED.list) throw new UserError('tooMuchToPrint');
  const { location } = list.profile;
  const readings = [];
  for await (const page of list.pages(pageWithFails))
    readings.push(...page.map((reading) => readingWords(reading, location, display)));
  const ending = endingListings(list, location, display);
  return listPrint(summarise(filter, list, display), readings, ending, core.clock.now(), display);
}
