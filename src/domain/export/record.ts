import type { Profile, ProfileHeading } from '../profile';
import type { ReadingCounts, ReadingFilter, StoredReading } from '../reading';
import { counted } from '../text';
import type { DateStyle } from '../time';
import { describeDates, describeUser } from './filter';

export type Destination = 'mail' | 'share' | 'save';

/** What a CSV line or a printed row needs of a reading. */
export type ExportedReading = Pick<
  StoredReading,
  | 'seq'
  | 'id'
  | 'ordinal'
  | 'instant'
  | 'offsetMin'
  | 'userName'
  | 'label'
  | 'low'
  | 'high'
  | 'value'
  | 'result'
  | 'source'
  | 'note'
>;

/** The profile's name wherever a record leaves the app, so that practice can never pass for the real thing. */
export const recordTitle = ({ name, practice }: ProfileHeading) =>
  practice ? `PRACTICE ONLY: ${name}` : name;

/** What a record is of, in the words that the screens, the mail and the print share. */
export interface RecordSummary {
  title: string;
  location: string;
  /** "5 Jan 2027 to 6 Jan 2027 · All users · Failed only" */
  scope: string;
  /** "248 readings, 9 failed · 1 reading deleted (1 failed)" */
  tally: string;
  warning: string | null;
}

/** "39,959 readings, 1,738 failed" */
export const describeCounts = ({ total, failed }: ReadingCounts) =>
  `${counted(total, 'reading')}, ${failed.toLocaleString('en')} failed`;

export function summarise(
  profile: Profile,
  filter: ReadingFilter,
  counts: ReadingCounts,
  dates: DateStyle,
): RecordSummary {
  const scope = [describeDates(filter, dates), describeUser(filter)];
  if (filter.failedOnly) scope.push('Failed only');
  const { deleted, deletedFailed } = counts;
  const tally = [describeCounts(counts)];
  if (deleted > 0)
    tally.push(`${counted(deleted, 'reading')} deleted (${deletedFailed.toLocaleString('en')} failed)`);
  return {
    title: recordTitle(profile),
    location: profile.location,
    scope: scope.join(' · '),
    tally: tally.join(' · '),
    warning: profile.practice ? 'These are practice readings. They are not a food-safety record.' : null,
  };
}
