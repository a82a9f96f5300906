import { refuseWhileRestoring } from '../../db/backup/streams';
import { exportedProfile, readWeek, recordedSpan } from '../../db/readings/exports';
import { countReadings } from '../../db/readings/tallies';
import type { Display } from '../../domain/basics/time';
import { MOST_PAGES, MOST_PRINTED, printedCount, tooMuchToPrint } from '../../domain/export/paper';
import { when } from '../../reports/print/listings';
import { isBlank, weeksOf } from '../../domain/export/week';
import { sheetPrint, weekPages } from '../../reports/weekSheet/weekSheet';
import type { ReadingFilter } from '../../domain/readings/reading';
import { dayOf } from '../../domain/basics/time';
import type { Core } from '../core';
import { stopIfAsked, type Watch } from './snapshot';

/** The days that a filter's week sheets cover, and how many readings they hold. Only its dates count. */
export const sheetScope = ({ db, clock }: Core, filter: ReadingFilter) =>
  db.run(async (sql) => {
    const span = await recordedSpan(sql, filter, dayOf(clock.now()));
    return { span, counts: await countReadings(sql, { profileId: filter.profileId, ...span }) };
  });

/** Each week is one turn in the database's queue, and true to that moment. */
export async function makeSheets(core: Core, filter: ReadingFilter, display: Display, watch: Watch) {
  const { profileId } = filter;
  await core.db.run((sql) => refuseWhileRestoring(sql, profileId));
  const profile = await core.db.run((sql) => exportedProfile(sql, profileId));
  const { span, counts } = await sheetScope(core, filter);
  if (printedCount(counts) > MOST_PRINTED.sheet) throw tooMuchToPrint(MOST_PRINTED.sheet, 'readings');
  const now = core.clock.now();
  const pages: string[] = [];
  let done = 0;
  for (const days of weeksOf(span, display.firstWeekday)) {
    const week = await core.db.run((sql) => readWeek(sql, profileId, days, now));
    stopIfAsked(watch);
    if (!isBlank(week)) pages.push(...weekPages(week, profile, when(now, display), display));
    if (pages.length > MOST_PAGES) throw tooMuchToPrint(MOST_PAGES, 'pages');
    watch.onProgress?.((done += week.readings.length), counts.total);
  }
  // Had it been deleted meanwhile, its last weeks would have seemed blank.
  await core.db.run((sql) => exportedProfile(sql, profileId));
  if (pages.length === 0) throw new Error('Nothing was recorded or owed on these dates.');
  return sheetPrint(profile, pages);
}
