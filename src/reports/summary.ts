// What a record is of, in the words that the screens, the mail and the prints share.
import type { TFunction } from 'i18next';

import { dotted, isolated, lines } from '../domain/basics/text';
import type { Check } from '../domain/day/checks';
import type { MailMessage } from '../domain/export/mail';
import type { RecordContents, RecordHeading, RecordSummary } from '../domain/export/record';
import type { ReadingFilter } from '../domain/readings/reading';
import { describeBatchCounts } from '../language/cooling';
import type { Display } from '../language/display';
import { describeDates, describeItem } from '../language/filter';
import { describeCounts } from '../language/readings';
import { sum } from './print/measure';

/** The title and warnings see to it that practice, or a part, can never pass for the whole record. */
export function headingOf(profile: RecordHeading, t: TFunction) {
  const cautions = (['restoring', 'practice'] as const).filter((caution) => profile[caution]);
  return {
    title: cautions.reduce((name, caution) => t(`export.caution.${caution}.title`, { name }), profile.name),
    warnings: cautions.map((caution) => t(`export.caution.${caution}.text`)),
  };
}

const CHECK_ENDS = ['done', 'late', 'missed', 'notInUse'] as const;

/** "30 checks: 28 done, 1 late, 1 missed". It leaves out those that are not over, or that Closed excuses. */
export function describeChecks(states: Check['state'][], t: TFunction): string {
  const counts = CHECK_ENDS.map((end) => ({ end, count: states.filter((state) => state === end).length }));
  const count = sum(counts.map((one) => one.count));
  const ends = counts
    .filter((one) => one.end !== 'notInUse' || one.count > 0)
    .map((one) => t(`export.checks.${one.end}`, one));
  return count > 0 ? t('export.tally.checks', { count, ends: ends.join(', ') }) : '';
}

export function summarise(filter: ReadingFilter, contents: RecordContents, display: Display): RecordSummary {
  const { t } = display;
  const { profile, counts, batchCounts, accuracyTests, checks = [] } = contents;
  const failed = accuracyTests.filter(({ passed }) => !passed).length;
  return {
    ...headingOf(profile, t),
    location: profile.location,
    scope: dotted(
      describeDates(filter, display),
      isolated(filter.userName ?? t('export.filter.allUsers')),
      filter.itemId && isolated(describeItem(filter.itemId, profile, t)),
      filter.failedOnly && t('export.filter.failedOnly'),
    ),
    tallies: [
      describeCounts(counts, t),
      describeBatchCounts(batchCounts, t),
      accuracyTests.length > 0
        ? t('export.tally.accuracyTests', { count: accuracyTests.length, failed })
        : '',
      describeChecks(checks, t),
    ].filter(Boolean),
  };
}

export const resultsMail = (
  to: string[],
  { title, location, scope, tallies, warnings }: RecordSummary,
  fileNames: string[],
  t: TFunction,
): MailMessage => ({
  to,
  subject: t('export.mail.subject', { title }),
  body: lines(
    ...warnings,
    title,
    location,
    scope,
    ...tallies,
    ...fileNames.map((name) => t('export.mail.file', { name })),
  ),
});
