// What a record is of, in the words that the screens, the mail and the prints share.
import type { TFunction } from 'i18next';

import { dotted, isolated, lines } from '../domain/basics/text';
import type { MailMessage } from '../domain/export/mail';
import type { CheckCounts, RecordContents, RecordHeading, RecordSummary } from '../domain/export/record';
import type { ReadingFilter } from '../domain/readings/reading';
import { describeBatchCounts } from '../language/cooling';
import type { Display } from '../language/display';
import { describeDates, describeItem, describeUser } from '../language/filter';
import { describeCounts } from '../language/readings';

/** The title and warnings see to it that practice, or a part, can never pass for the whole record. */
export function headingOf(profile: RecordHeading, t: TFunction) {
  const cautions = (['restoring', 'practice'] as const).filter((caution) => profile[caution]);
  return {
    title: cautions.reduce((name, caution) => t(`export.caution.${caution}.title`, { name }), profile.name),
    warnings: cautions.map((caution) => t(`export.caution.${caution}.text`)),
  };
}

/** "30 checks: 28 done, 1 late, 1 missed". Empty when there are none. */
export function describeChecks(counts: CheckCounts, t: TFunction): string {
  const count = counts.done + counts.late + counts.missed + counts.notInUse;
  const ends = (['done', 'late', 'missed', 'notInUse'] as const)
    .filter((end) => end !== 'notInUse' || counts[end] > 0)
    .map((end) => t(`export.checks.${end}`, { count: counts[end] }));
  return count > 0 ? t('export.tally.checks', { count, ends: ends.join(', ') }) : '';
}

export function summarise(filter: ReadingFilter, contents: RecordContents, display: Display): RecordSummary {
  const { t } = display;
  const { profile, counts, batchCounts, accuracyTests } = contents;
  const failed = accuracyTests.filter(({ passed }) => !passed).length;
  return {
    ...headingOf(profile, t),
    location: profile.location,
    scope: dotted(
      describeDates(filter, display),
      isolated(describeUser(filter, t)),
      filter.itemId && isolated(describeItem(filter, profile, t)),
      filter.failedOnly && t('export.filter.failedOnly'),
    ),
    tallies: [
      describeCounts(counts, t),
      describeBatchCounts(batchCounts, t),
      accuracyTests.length > 0
        ? t('export.tally.accuracyTests', { count: accuracyTests.length, failed })
        : '',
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
