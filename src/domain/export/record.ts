import type { AccuracyTest } from '../accuracy/accuracyTest';
import type { Check } from '../day/checks';
import { hasCheckTimes, type Profile, type ProfileHeading } from '../profile/profile';
import type { ReadingCounts, ReadingFilter } from '../readings/reading';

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
  /** Of the filter's dates, for every item and user. They are slow to work out, so only a print has them. */
  checks?: Check['state'][];
}

/**
 * The profile's name, for a CSV file and its file name. It is marked if the record is practice, or only
 * partly restored.
 */
export const recordTitle = ({ name, practice, restoring }: RecordHeading) =>
  `${practice ? 'PRACTICE ONLY: ' : ''}${restoring ? 'RESTORE UNFINISHED: ' : ''}${name}`;

/** Accuracy tests alone are worth sending only when there is no filter by user, item or result. */
export const canSend = (filter: ReadingFilter, { counts, batchCounts, accuracyTests }: RecordContents) =>
  counts.total + batchCounts.total > 0 ||
  (accuracyTests.length > 0 && filter.userName === undefined && !filter.itemId && !filter.failedOnly);

export const canList = (filter: ReadingFilter, contents: RecordContents) =>
  canSend(filter, contents) || contents.counts.deleted > 0;

/** Where there are check times, days with no readings still make a week sheet, of misses. */
export const canPrint = (filter: ReadingFilter, contents: RecordContents) =>
  canList(filter, contents) || hasCheckTimes(contents.profile);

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
