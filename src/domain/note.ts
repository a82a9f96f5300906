import { MOST_CHARACTERS } from './fields';
import { characterCount } from './text';

/** The limit is for each typed entry, so a long note never blocks a later corrective action. */
export const noteProblem = (typed: string) =>
  characterCount(typed.trim()) > MOST_CHARACTERS.note
    ? `Shorten the note to ${MOST_CHARACTERS.note} characters`
    : undefined;
