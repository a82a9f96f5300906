import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji takes 15 code units, and no script needs more for one character. */
export const MOST_UNITS_A_CHARACTER = 16;

// Normalising a run of marks takes quadratic time. Unicode's stream-safe format allows 30.
const PILED_MARKS = /(\p{M}{30})\p{M}+/gu;

/** One line of text as it is kept: composed, trimmed, with single spaces and nothing invisible. */
export const tidy = (text: string) =>
  text
    .replace(/[\u200b\u2060\u00ad\p{Cs}]/gu, '')
    .replace(PILED_MARKS, '$1')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Two names are the same when their keys are equal. Each keyboard has its own apostrophe, quote and dash. */
export const nameKey = (name: string) =>
  tidy(name)
    .toLowerCase()
    .replace(/[‘’‚‛ʼʻ′‹›`´＇]/g, "'")
    .replace(/[“”„‟″«»＂]/g, '"')
    .replace(/[\u2010-\u2015−－]/g, '-');

/** Looser still, for finding a name from part of it: "pate4" finds "Pâté 487". */
export const searchKey = (name: string) =>
  nameKey(name)
    .normalize('NFD')
    .replace(/[\s\u0300-\u036f]/g, '');

/** Length as a person counts it, except that a pile of marks on one letter does not count as one. */
export const characterCount = (text: string) =>
  Math.max(countGraphemes(text), Math.ceil(text.length / MOST_UNITS_A_CHARACTER));

/** "1 reading", "1,204 readings" */
export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

/** Hebrew, Arabic and the other scripts that are written from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Keeps right-to-left text in one piece inside a line, or the figures around it would mix with its own.
 * The first mark keeps a line that starts with it from turning round as a whole.
 */
export const isolated = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

/** For a file, whose text is searched and compared as well as read. */
export const withoutIsolation = (text: string) => text.replace(/\u200e\u2068([^\u2069]*)\u2069/g, '$1');

const SHORT_LABEL_LENGTH = 12;

/** The first twelve characters as a person counts them, so that no accent or emoji is cut in half. */
export const shortLabel = (label: string) => [...splitGraphemes(label)].slice(0, SHORT_LABEL_LENGTH).join('');

/** "Poultry: duck", for a reading that has an answer to its item's question. */
export const fullLabel = ({ label, answer }: { label: string; answer?: string | null }) =>
  answer ? `${label}: ${answer}` : label;

type Part = string | false | null | undefined;

/** Each part that has text, on a line of its own. */
export const lines = (...parts: Part[]) => parts.filter(Boolean).join('\n');

export const dotted = (...parts: Part[]) => parts.filter(Boolean).join(' · ');
