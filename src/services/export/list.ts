import { readDays } from '../../db/day/days';
import { hadCheckTimes, pageToPrint, recordedSpan, signedOffDays } from '../../db/readings/exports';
import { deletedReadings } from '../../db/readings/readings';
import { UserError } from '../../domain/basics/errors';
import { dayOf, MONDAY } from '../../domain/basics/time';
import { MOST_PRINTED, printedCount } from '../../domain/export/paper';
import { canList, countChecks } from '../../domain/export/record';
import { weeksOf } from '../../domain/export/week';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Display } from '../../language/display';
import {
  endingListings,
  listPrint,
  printRow,
  withChecks,
  type ListEnding,
  type PrintRow,
} from '../../reports/print/list';
import type { SignedDay } from '../../reports/print/listings';
import { summarise } from '../../reports/summary';
import type { Core } from '../core';
import { stopIfAsked, withSnapshot, type Snapshot, type Watch } from './snapshot';

/** Only a day's whole record tells its checks, and whether it changed after it was signed. A week is read at a time. */
export async function listEnding(
  { db, clock }: Core,
  filter: ReadingFilter,
  { profile, batches, accuracyTests }: Snapshot,
  watch: Watch = {},
): Promise<ListEnding> {
  const now = clock.now();
  const { span, signed, deleted } = await db.run(async (sql) => ({
    span: await recordedSpan(sql, filter, dayOf(now)),
    signed: await signedOffDays(sql, profile.id),
    deleted: await deletedReadings(sql, filter),
  }));
  const timed = await db.run((sql) => hadCheckTimes(sql, profile.id, span, now));
  const checks = countChecks([]);
  const signedDays: SignedDay[] = [];
  for (const { fromDay, toDay } of weeksOf(span, MONDAY)) {
    if (!timed && !signed.some((day) => day >= fromDay && day <= toDay)) continue;
    const days = await db.run((sql) => readDays(sql, profile.id, fromDay, toDay, now));
    stopIfAsked(watch);
    // Readings that a restore has yet to bring would look like misses.
    if (!profile.restoring) countChecks(days, checks);
    for (const { day, closed, signOffs, changedSinceSignOff } of days)
      if (signOffs.length > 0) signedDays.unshift({ day, closed, signOffs, changedSinceSignOff });
  }
  return { batches, accuracyTests, deleted, signedDays, checks };
}

export const makeList = (core: Core, filter: ReadingFilter, display: Display, watch: Watch) =>
  withSnapshot(core, filter, watch, async (snapshot) => {
    const { profile, counts, pages } = snapshot;
    if (!canList(filter, snapshot)) throw new UserError('nothingToPrint');
    if (printedCount(counts) > MOST_PRINTED.list) throw new UserError('tooMuchToPrint');
    const ending = await listEnding(core, filter, snapshot, watch);
    const rows: PrintRow[] = [];
    for await (const page of pages(pageToPrint))
      rows.push(...page.map((reading) => printRow(reading, profile.location, display)));
    const summary = withChecks(summarise(filter, snapshot, display), ending, display);
    return listPrint(
      summary,
      rows,
      endingListings(ending, profile.location, display),
      core.clock.now(),
      display,
    );
  });
