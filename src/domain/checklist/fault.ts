// What can be wrong with a checklist. language/checklist.ts has the words.
import type { z } from 'zod';

import { fieldProblem, MOST_ENTRIES, type FieldProblem } from '../basics/fields';
import type { Unit } from '../basics/temperature';
import type { FileList, Side } from './checklist';

/** The temperatures of an item: its limits, and the start and targets of its cooling. */
export type Figure = Side | 'from' | 'firstTo' | 'to';

/** Of one field or list, in the editor or in a file. */
export type Fault =
  | FieldProblem
  | {
      code:
        'noUnit' | 'noLimits' | 'inList' | 'nameTaken' | 'stages' | 'coolingNeedsHigh' | 'noDays' | 'notList';
    }
  | { code: 'missing'; side: Side; none?: number }
  | { code: 'notNumber'; of: Figure }
  | { code: 'outOfRange'; of: Figure; unit: Unit }
  | { code: 'lowNotLess'; low: number; high: number }
  | { code: 'fromTooCold' | 'firstTooCold' | 'lastNotHigh' | 'notMinutes' | 'lastTooSoon'; figure: number }
  | { code: 'notTime' | 'notDay' | 'keyTwice'; text: string }
  | { code: 'tooClose'; first: string; second: string; minutes: number }
  | { code: 'tooMany'; list: FileList | 'times'; found: number; most: number }
  | { code: 'repeated'; key: 'name' | 'label'; line: number }
  | { code: 'shape'; of: 'profile' | 'items' | 'item' | 'group' | 'cooling'; example: string };

export const faultOf = ({ error }: z.ZodSafeParseResult<unknown>): Fault | undefined =>
  error && fieldProblem(error);

export const lengthFault = (list: FileList, found: number): Fault | undefined =>
  found > MOST_ENTRIES[list] ? { code: 'tooMany', list, found, most: MOST_ENTRIES[list] } : undefined;

export type Syntax =
  | 'cutShort'
  | 'quotes'
  | 'extraComma'
  | 'noComma'
  | 'noColon'
  | 'noValue'
  | 'comment'
  | 'noQuote'
  | 'hiddenCharacter'
  | 'backslash'
  | 'afterEnd';

/** Why a file, or pasted text, cannot be read at all. */
export type Refusal =
  | { code: 'unreadable' | 'tooLarge' | 'empty' | 'notUtf8' | 'noList' | 'tooManyRows' }
  | { code: 'tooBigInside' | 'damaged' | 'oldWorkbook' | 'openDocument' | 'appleNumbers' }
  | { code: 'jsonNotUtf8' | 'fenced' | 'notJson' | 'tooDeep' }
  | { code: 'openQuote'; row: number }
  | { code: 'syntax'; line: number; syntax: Syntax };

/** A key of the file, or an entry of a list by its quoted name or its number. */
export type Subject = string | { list: FileList; entry: string };

export type FileProblem = Refusal | { code: 'fault'; line: number; subject: Subject; fault: Fault };
