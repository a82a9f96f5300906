import type { AccuracyTest } from '../accuracy/accuracyTest';
import { isFail, type Batch } from '../cooling/batch';
import { describeBatchCounts } from '../cooling/words';
import { counted, isolated } from '../basics/text';
import type { Profile, ProfileHeading } from '../profile/profile';
import type { ReadingCounts, ReadingFilter } from '../readings/reading';
import { describeCounts } from '../readings/remarks';
import type { DateStyle } from '../basics/time';
import { describeDates, describeItem, describeUser } from './filter';

export type Destination = 'mail' | 'share' | 'save';

export interface RecordHeading extends Pick<ProfileHeading, 'name' | 'practice'> {
  /** A restore has not yet brought all of it to this phone. */
  restoring: boolean;
}

/** All that a filter covers, but the readings themselves. */
export interface RecordContents {
  profile: Profile & RecordHeading;
  counts: ReadingCounts;
  /** Newest first, as the readings are. */
  batches: Batch[];
  /** Those of the filter's dates, for any user or item, as they vouch for every reading then. Newest first. */
  accuracyTests: AccuracyTest[];
}

/** The profile's name wherever a record leaves the app, so that practice or a part can never pass for the whole. */
export const recordTitle = ({ name, practice, restoring }: RecordHeading) =>
  `${practice ? 'PRACTICE ONLY: ' : ''}${restoring ? 'RESTORE UNFINISHED: ' : ''}${name}`;

export const warningsOf = ({ practice, restoring }: RecordHeading) => [
  ...(practice ? ['These are practice readings. They are not a food-safety record.'] : []),
  ...(restoring ? ['This profile is still being restored, so part of its record may be missing.'] : []),
];

/** A probe check alone is no answer to a filter by user, item or result. */
export const canSend = (filter: ReadingFilter, { counts, batches, accuracyTests }: RecordContents) =>
  counts.total + batches.length > 0 ||
  (accuracyTests.length > 0 && filter.userName === undefined && !filter.itemId && !filter.failedOnly);

export const canList = (filter: ReadingFilter, contents: RecordContents) =>
  canSend(filter, contents) || contents.counts.deleted > 0;

/** Where checks are owed, days with no readings still make a week sheet, of misses. */
export const canPrint = (filter: ReadingFilter, contents: RecordContents) =>
  canList(filter, contents) || contents.profile.groups.some(({ times }) => times.length > 0);

/** What a record is of, in the words that the screens, the mail and the print share. */
export interface RecordSummary {
  title: string;
  location: string;
  /** "5 Jan 2027 to 6 Jan 2027 · All users · Failed only" */
  scope: string;
  /** "248 readings, 9 failed · 1 deleted (1 failed)", then a line for each other kind of record. */
  tallies: string[];
  warnings: string[];
}

export const tallyOfBatches = (batches: readonly Batch[]) =>
  describeBatchCounts({ total: batches.length, failed: batches.filter(isFail).length });

export function summarise(filter: ReadingFilter, contents: RecordContents, dates: DateStyle): RecordSummary {
  const { profile, counts, batches, accuracyTests } = contents;
  const scope = [
    describeDates(filter, dates),
    isolated(describeUser(filter)),
    filter.itemId && isolated(describeItem(filter, profile)),
    filter.failedOnly && 'Failed only',
  ];
  const inaccurate = accuracyTests.filter(({ passed }) => !passed).length;
  const tallies = [
    describeCounts(counts),
    tallyOfBatches(batches),
    accuracyTests.length > 0 && `${counted(accuracyTests.length, 'probe check')}, ${inaccurate} failed`,
  ];
  return {
    title: recordTitle(profile),
    location: profile.location,
    scope: scope.filter(Boolean).join(' · '),
    tallies: tallies.flatMap((tally) => tally || []),
    warnings: warningsOf(profile),
  };
}
