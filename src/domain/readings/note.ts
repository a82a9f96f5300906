// What a cook types on the way to storing.
import { MOST_CHARACTERS, type FieldProblem } from '../basics/fields';
import { characterCount, nameKey } from '../basics/text';

const MOST_CHIPS = 8;

const lengthProblem =
  (field: 'note' | 'answer') =>
  (typed: string): FieldProblem | undefined =>
    characterCount(typed.trim()) > MOST_CHARACTERS[field]
      ? { code: 'tooLong', field, most: MOST_CHARACTERS[field] }
      : undefined;

/** The limit is for each piece of text that is typed, so a long note never blocks a later corrective action. */
export const noteProblem = lengthProblem('note');

export const answerProblem = lengthProblem('answer');

/** The answers to offer again, each once. The input is newest first. */
export function recentAnswersIn(entries: readonly { answer?: string }[]): string[] {
  const answers = new Map<string, string>();
  for (const { answer } of entries)
    if (answer && !answers.has(nameKey(answer))) answers.set(nameKey(answer), answer);
  return [...answers.values()].slice(0, MOST_CHIPS);
}
