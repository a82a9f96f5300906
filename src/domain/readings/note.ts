// What a cook types on the way to storing.
import { MOST_CHARACTERS } from '../basics/fields';
import { characterCount, nameKey } from '../basics/text';

const MOST_CHIPS = 8;

const lengthProblem = (what: 'note' | 'answer') => (typed: string) =>
  characterCount(typed.trim()) > MOST_CHARACTERS[what]
    ? `Shorten the ${what} to ${MOST_CHARACTERS[what]} characters`
    : undefined;

/** The limit is for each typed entry, so a long note never blocks a later corrective action. */
export const noteProblem = lengthProblem('note');

export const answerProblem = lengthProblem('answer');

/** The answers to offer again, each once, from entries that are newest first. */
export function recentAnswersIn(entries: readonly { answer?: string }[]): string[] {
  const answers = new Map<string, string>();
  for (const { answer } of entries)
    if (answer && !answers.has(nameKey(answer))) answers.set(nameKey(answer), answer);
  return [...answers.values()].slice(0, MOST_CHIPS);
}
