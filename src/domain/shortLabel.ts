import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SHORT_LABEL_LENGTH = 12;

/** The first twelve characters as a person counts them, so that no accent or emoji is cut in half. */
export const shortLabel = (label: string) => [...splitGraphemes(label)].slice(0, SHORT_LABEL_LENGTH).join('');

/** "Poultry: duck", for a reading that has an answer to its item's question. */
export const fullLabel = ({ label, answer }: { label: string; answer?: string | null }) =>
  answer ? `${label}: ${answer}` : label;
