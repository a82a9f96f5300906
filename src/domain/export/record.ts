import type { AccuracyTest } from '../accuracy/accuracyTest';
import { describeBatchCounts } from '../cooling/words';
import type { DayRecord } from '../day/days';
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

/** All that a filter covers, but the readings and batches themselves. */
export interface RecordContents {
  profile: Profile & RecordHeading;
  counts: ReadingCounts;
  batchCounts: { total: number; failed: number };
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
export const canSend = (filter: ReadingFilter, { counts, batchCounts, accuracyTests }: RecordContents) =>
  counts.total + batchCounts.total > 0 ||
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

/** The checks that are over, by how they ended. One that Closed excuses is not among them. */
export function countChecks(
  days: readonly Pick<DayRecord, 'checks'>[],
  counts = { done: 0, late: 0, missed: 0, notInUse: 0 },
) {
  for (const { checks } of days)
    for (const { state } of checks) if (state in counts) counts[state as keyof typeof counts]++;
  return counts;
}

export type CheckCounts = ReturnType<typeof countChecks>;

/** "30 checks: 28 done, 1 late, 1 missed". Empty when there are none. */
export function describeChecks({ done, late, missed, notInUse }: CheckCounts): string {
  const total = done + late + missed + notInUse;
  const ends = `${done} done, ${late} late, ${missed} missed${notInUse > 0 ? `, ${notInUse} not in use` : ''}`;
  return total > 0 ? `${counted(total, 'check')}: ${ends}` : '';
}

export function summarise(filter: ReadingFilter, contents: RecordContents, dates: DateStyle): RecordSummary {
  const { profile, counts, batchCounts, accuracyTests } = contents;
  const scope = [
    describeDates(filter, dates),
    isolated(describeUser(filter)),
    filter.itemId && isolated(describeItem(filter, profile)),
    filter.failedOnly && 'Failed only',
  ];
  const inaccurate = accuracyTests.filter(({ passed }) => !passed).length;
  const tallies = [
    describeCounts(counts),
    describeBatchCounts(batchCounts),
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
