import { counted } from './text';

/** "3 readings and 2 other changes", or nothing. */
export const describeWaiting = ({ readings, others }: { readings: number; others: number }) =>
  [
    readings > 0 && counted(readings, 'reading'),
    others > 0 && counted(others, readings > 0 ? 'other change' : 'change'),
  ]
    .filter(Boolean)
    .join(' and ');
