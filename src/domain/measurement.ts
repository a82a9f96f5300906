import type { Reading } from './reading';

/** What a tap on Store freezes, whatever is being measured. */
export type Measurement = Pick<
  Reading,
  | 'id'
  | 'profileId'
  | 'userId'
  | 'userName'
  | 'value'
  | 'instant'
  | 'offsetMin'
  | 'source'
  | 'probeId'
  | 'probeName'
  | 'doubts'
>;
