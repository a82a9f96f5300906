import { dotted, isolated } from '../../domain/basics/text';
import type { Stamp } from '../../domain/basics/time';
import { UPRIGHT } from '../../domain/export/paper';
import type { RecordSummary } from '../../domain/export/record';
import type { SideRecords } from '../../domain/export/week';
import type { Display } from '../../language/display';
import {
  describeSignOffs,
  listingOf,
  sideListings,
  when,
  type readingWords,
  type SignedDay,
} from './listings';
import { pagesOf, printout } from './pages';
import { textTable, type Listing } from './textTable';

const COLUMNS = ['date', 'time', 'item', 'user', 'limits', 'value', 'letter', 'source'] as const;

/** The tables that follow the list's readings, on paper and in the preview. */
export function endingListings(
  ending: SideRecords & { signed: SignedDay[] },
  location: string,
  display: Display,
) {
  const signOffs = ending.signed.map((day) => ({
    date: display.day(day.day),
    by: describeSignOffs(day, display),
  }));
  return [
    ...sideListings(ending, location, display),
    listingOf('signOffs', ['date', 'by'], signOffs, display.t),
  ];
}

export function listPrint(
  summary: RecordSummary,
  readings: ReturnType<typeof readingWords>[],
  ending: Listing[],
  now: Stamp,
  display: Display,
) {
  const { t } = display;
  const title = dotted(isolated(summary.title), isolated(summary.location));
  const pages = pagesOf(UPRIGHT, t, {
    title,
    warnings: summary.warnings,
    lines: [
      dotted(t('export.page.readings'), summary.scope),
      dotted(...summary.tallies),
      t('export.page.asOf', { time: when(now, display) }),
    ],
    tables: [listingOf(undefined, COLUMNS, readings, t), ...ending].map((one) => textTable(UPRIGHT, one)),
  });
  return printout(UPRIGHT, display.language, title, pages);
}
