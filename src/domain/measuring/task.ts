import type { AccuracyPlan } from '../accuracy/plan';

/** Names a task in plain data, so that Today or a reminder can ask Measure to start it. */
export type TaskRef =
  /** The group's check that is open now. */
  | { kind: 'check'; groupId: string }
  | { kind: 'recheck'; failId: string }
  | { kind: 'batch'; batchId: string }
  | ({ kind: 'accuracy' } & AccuracyPlan);
