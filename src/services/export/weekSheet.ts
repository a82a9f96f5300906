import { refuseWhileRestoring } from '../../db/backup/streams';
import { exportedProfile, readWeek, recordedSpan } from '../../db/readings/exports';
import { countReadings } from '../../db/readings/tallies';
import { UserError } from '../../domain/basics/errors';
import { dayOf } from '../../domain/basics/time';
import { MOST_PAGES, MOST_PRINTED, printedCount } from '../../domain/export/paper';
import { isBlank, weeksOf } from '../../domain/export/week';
import type { ReadingFilter } from '../../domain/readings/reading';
import type { Display } from '../../language/display';
import { weekSheetPrint, weekPages } from '../../reports/weekSheet/weekSheet';
import { stopIfAsked, type Watch } from '../backup/file/watch';
import type { Core } from '../core';

/** Only the filter's dates count. Each week is one turn in the database's queue, and true to that moment. */
export async function makeWeekSheets(core: Core, filter: ReadingFilter, display: Display, watch: Watch) {
  const { profileId, fromDay, toDay } = filter;
  await core.db.run((sql) => refuseWhileRestoring(sql, profileId));
  const profile = await core.db.run((sql) => exportedProfile(sql, profileId));
  const counts = await core.db.run((sql) => countReadings(sql, { profileId, fromDay, toDay }));
  if (printedCount(counts) > MOST_PRINTED.weekSheet) throw new UserError('tooMuchToPrint');
  const now = core.clock.now();
  const span = await core.db.run((sql) => recordedSpan(sql, filter, dayOf(now)));
  const pages: string[] = [];
  let done = 0;
  for (const days of weeksOf(span, display.firstWeekday)) {
    const week = await core.db.run((sql) => readWeek(sql, profileId, days, now));
    stopIfAsked(watch);
    if (!isBlank(week)) pages.push(...weekPages(week, profile, now, display));
    if (pages.length > MOST_PAGES) throw new UserError('tooMuchToPrint');
    watch.onProgress?.((done += week.readings.length), counts.total);
  }
  // Had it been deleted meanwhile, its last weeks would have seemed blank.
  await core.db.run((sql) => exportedProfile(sql, profileId));
  if (pages.length === 0) throw new UserError('nothingToPrint');
  return weekSheetPrint(profile, pages, display);
}
