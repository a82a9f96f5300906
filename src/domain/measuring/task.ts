import type { AccuracyPlan } from '../accuracy/plan';
import type { Check } from '../day/checks';

/** Names a task in plain data, so that Today or a reminder can ask Measure to start it. */
export type TaskRef =
  /** The group's check that is open now. */
  | { kind: 'check'; groupId: string }
  | { kind: 'recheck'; failId: string }
  | { kind: 'batch'; batchId: string }
  | ({ kind: 'accuracy' } & AccuracyPlan);

/** What is measured. Water has no label, as its name depends on the language. */
export interface Named {
  label: string;
  answer?: string;
  water?: 'iced' | 'boiling';
}

/** What follows a stored value. With no `next`, the list or the check has ended. */
export interface UpNext {
  next: Named | null;
  check?: Check;
}
