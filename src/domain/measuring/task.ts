import type { AccuracyPlan } from '../accuracy/plan';

/** Something that is waiting to be measured. Today, To do and reminders hand one to Measure. */
export type Task =
  /** The group's check that is open now. */
  | { kind: 'check'; groupId: string }
  /** `failId` is the first fail of the chain. */
  | { kind: 'recheck'; failId: string }
  | { kind: 'batch'; batchId: string }
  | ({ kind: 'accuracy' } & AccuracyPlan);
