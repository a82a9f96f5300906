/** Hebrew, Arabic and the other scripts that are written from right to left. */
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * Keeps right-to-left text in one piece inside a line, or the figures around it would mix with its own.
 * The first mark keeps a line that starts with it from turning round as a whole.
 */
export const isolated = (text: string) => (RIGHT_TO_LEFT.test(text) ? `\u200e\u2068${text}\u2069` : text);

/** For a file, whose text is searched and compared as well as read. */
export const withoutIsolation = (text: string) => text.replace(/\u200e\u2068([^\u2069]*)\u2069/g, '$1');
