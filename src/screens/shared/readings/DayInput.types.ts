import type { Day } from '../../../domain/basics/time';

export interface DayInputProps {
  label: string;
  initial: Day;
  /** Null while a typed date is incomplete. */
  onChange(day: Day | null): void;
}
