import { lightFormat } from 'date-fns/lightFormat';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { recordTitle, type RecordHeading } from './record';

/** File systems allow 255 bytes. The rest is for the words around the name, and a download's own suffix. */
const MOST_BYTES = 200;

/** A profile's name as part of a file name: letters of any script, digits and `-` stay, and other runs become `_`. */
export function safeFileName(name: string): string {
  const words = name.normalize('NFC').match(/(?:[\p{L}\p{Nd}]\p{M}*|-)+/gu) ?? [];
  const encoder = new TextEncoder();
  let kept = '';
  for (const character of splitGraphemes(words.join('_'))) {
    // Apple's systems hand names to the disk decomposed, which makes them longer.
    if (encoder.encode((kept + character).normalize('NFD')).length > MOST_BYTES) break;
    kept += character;
  }
  return kept.replace(/_$/, '') || 'profile';
}

export const csvFileName = (profile: RecordHeading, madeAt: number, of = 'readings') =>
  `${of}_${safeFileName(recordTitle(profile))}_${lightFormat(madeAt, 'yyyyMMdd-HHmm')}.csv`;
