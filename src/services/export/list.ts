import { readDays } from '../../db/day/days';
import { pageToPrint, signedOffDays } from '../../db/readings/exports';
import { deletedReadings } from '../../db/readings/readings';
import { MONDAY, type Display } from '../../domain/basics/time';
import { MOST_PRINTED, printedCount, tooMuchToPrint } from '../../domain/export/print/limits';
import {
  endingListings,
  listPrint,
  printRow,
  type ListEnding,
  type PrintRow,
} from '../../domain/export/print/list';
import { when, type SignedDay } from '../../domain/export/print/listings';
import { canList, summarise, type RecordContents } from '../../domain/export/record';
import { weeksOf } from '../../domain/export/weekSheet/week';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Core } from '../core';
import { stopIfAsked, withSnapshot, type Watch } from './snapshot';

/** Newest first. Only the day's whole record shows whether it has changed since, so they are read a week at a time. */
async function signedDays({ db, clock }: Core, filter: ReadingFilter, watch: Watch) {
  const signed = await db.run((sql) => signedOffDays(sql, filter));
  const found: SignedDay[] = [];
  for (const { fromDay, toDay } of weeksOf({ fromDay: signed[0] ?? 1, toDay: signed.at(-1) ?? 0 }, MONDAY)) {
    if (!signed.some((day) => day >= fromDay && day <= toDay)) continue;
    const days = await db.run((sql) => readDays(sql, filter.profileId, fromDay, toDay, clock.now()));
    stopIfAsked(watch);
    for (const { day, closed, signOffs, changedSinceSignOff } of days)
      if (signOffs.length > 0) found.unshift({ day, closed, signOffs, changedSinceSignOff });
  }
  return found;
}

export const listEnding = async (
  core: Core,
  filter: ReadingFilter,
  { batches, accuracyTests }: RecordContents,
  watch: Watch = {},
): Promise<ListEnding> => ({
  batches,
  accuracyTests,
  deleted: await core.db.run((sql) => deletedReadings(sql, filter)),
  signedDays: await signedDays(core, filter, watch),
});

export const makeList = (core: Core, filter: ReadingFilter, display: Display, watch: Watch) =>
  withSnapshot(core, filter, watch, async (snapshot) => {
    const { profile, counts, pages } = snapshot;
    if (!canList(filter, snapshot)) throw new Error('No readings to print.');
    if (printedCount(counts) > MOST_PRINTED.list) throw tooMuchToPrint(MOST_PRINTED.list, 'readings');
    const madeAt = when(core.clock.now(), display);
    const ending = endingListings(await listEnding(core, filter, snapshot, watch), profile.location, display);
    const rows: PrintRow[] = [];
    for await (const page of pages(pageToPrint))
      rows.push(...page.map((reading) => printRow(reading, profile.location, display)));
    return listPrint(summarise(filter, snapshot, display), rows, ending, madeAt);
  });
