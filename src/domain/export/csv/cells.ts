import { unparse } from 'papaparse';

import { withoutIsolation } from '../../basics/text';

/** The byte-order mark is what makes Excel read the file as UTF-8. */
export const csvStart = (header: string) => `\uFEFF${header}\r\n`;

const TEXT_RULES = {
  // Papa's own pattern misses a formula that has a line break in it.
  escapeFormulae: /^(?:\s*[=+\-@]|[\t\r])/,
  // A spreadsheet may be set to split at these too, and what follows could then start a formula.
  quotes: (text: string) => /[;\t]/.test(text),
};

export const textCell = (text: string) => unparse([[withoutIsolation(text)]], TEXT_RULES);
