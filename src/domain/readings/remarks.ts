// What is said of readings beside their figures, in the words that screens, print and CSV share.
import { type Deletion } from '../journal/amendments';
import type { Entry } from '../journal/entry';
import { type Doubt } from './reading';
import { isolated } from '../basics/text';
import { wallClockMs } from '../basics/time';

const DOUBT_WORDS: Record<Doubt, string> = {
  unstable: 'Stored before stable',
  rising: 'Stored while still rising',
  falling: 'Stored while still falling',
  unmoved: 'Probe had not moved since the last reading',
  infrared: 'Infrared, surface only',
  clock: "Phone's clock in doubt",
  inaccurate: 'Probe had failed its accuracy check',
};

/** A later version may have stored a doubt that this one has no words for. */
export const doubtWords = (doubts: readonly string[] = []) =>
  doubts.map((doubt) =>
    Object.hasOwn(DOUBT_WORDS, doubt) ? DOUBT_WORDS[doubt as Doubt] : `In doubt: ${doubt}`,
  );

/** "Late shift, 6 Jan 16:04", by the signer's own clock. It goes into the CSV, so no phone's style may change it. */
export function signature(entry: Pick<Entry, 'by' | 'instant' | 'offsetMin'>): string {
  const [, day, month, , time = ''] = new Date(wallClockMs(entry)).toUTCString().split(' ');
  return [entry.by && isolated(entry.by), `${Number(day)} ${month} ${time.slice(0, 5)}`]
    .filter(Boolean)
    .join(', ');
}

const REASON_WORDS = {
  wrongItem: 'Wrong item',
  wrongBatch: 'Wrong batch',
  duplicate: 'Duplicate',
  mistyped: 'Mistyped',
  notInFood: 'Probe not in the food',
};
type ReasonCode = keyof typeof REASON_WORDS;

/** A code from a later version shows as it is. */
const reasonWords = (code: string) =>
  Object.hasOwn(REASON_WORDS, code) ? REASON_WORDS[code as ReasonCode] : code;

/** "Deleted: Duplicate (Late shift, 6 Jan 16:04)". One that is unsigned has no time of its own either. */
export function describeDeletion(deletion: Omit<Deletion, 'kind'>) {
  const reason = deletion.reasonCode ? reasonWords(deletion.reasonCode) : deletion.reason;
  return `Deleted${reason ? `: ${isolated(reason)}` : ''}${deletion.by ? ` (${signature(deletion)})` : ''}`;
}
