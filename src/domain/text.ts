import { countGraphemes } from 'unicode-segmenter/grapheme';

/** One line of text as it is kept: composed, trimmed, with single spaces and nothing invisible. */
export const tidy = (text: string) =>
  text
    .replace(/[\u200b\u2060\u00ad\p{Cs}]/gu, '')
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Two users, items or profiles have the same name when their keys are equal. */
export const nameKey = (name: string) => tidy(name).toLowerCase();

/** Length as a person counts it. */
export const characterCount = (text: string) => countGraphemes(text);

/** "1 reading", "1,204 readings" */
export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));
