// One web view lays a whole print out at once, and it has no time limit.
import type { ReadingCounts } from '../../readings/reading';

export type PrintLayout = 'list' | 'sheet';

/** In readings. A busy kitchen's year fits on week sheets. */
export const MOST_PRINTED: Record<PrintLayout, number> = { list: 5000, sheet: 120_000 };

/** Missed checks fill pages too. */
export const MOST_PAGES = 1000;

export const printedCount = ({ total, deleted }: ReadingCounts) => total + deleted;

export const tooMuchToPrint = (most: number, what: 'readings' | 'pages') =>
  new Error(`This layout holds up to ${most.toLocaleString('en')} ${what}. Choose fewer dates.`);
