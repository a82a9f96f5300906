import type { Node } from 'jsonc-parser';
import type { z } from 'zod';

import { locationField, MOST_CHARACTERS, MOST_ENTRIES, profileNameField } from '../fields';
import { counted, nameKey, tidy } from '../text';
import {
  ENTRY_NOUN,
  faultOf,
  LIST_NAMES,
  MOST_BYTES,
  TEXT_FIELD,
  type Checklist,
  type ChecklistItem,
  type ListName,
  type TextListName,
} from './checklist';
import { checkItem, isBlank } from './item';
import { membersOf, parseJsonFile, textOf, valueOf, type JsonFile } from './json';

export const TOO_LARGE = 'The file is larger than 1 MB, which is the most that a checklist can be.';

const ITEM_KEYS = ['label', 'unit', 'low', 'high'] as const;
const ITEM_SHAPE = '{"label": "Milk", "low": 0, "high": 5, "unit": "C"}';
const PROFILE_SHAPE = '"profile": {"name": "Main kitchen"}';

/** One pass over a file, which gathers its problems as it goes. */
interface Pass extends JsonFile {
  complain(node: Node, subject: string, fault: string): void;
}

const isAbsent = (node: Node) => node.type === 'null';

/** `item "Milk"`, or `item 3` when there is no text to know it by. */
function subjectOf(list: ListName, text: unknown, index: number): string {
  if (typeof text !== 'string' || isBlank(text)) return `${ENTRY_NOUN[list]} ${index + 1}`;
  const characters = [...tidy(text)];
  const rest = characters.length > MOST_CHARACTERS.label ? '…' : '';
  return `${ENTRY_NOUN[list]} "${characters.slice(0, MOST_CHARACTERS.label).join('')}${rest}"`;
}

function complainOfAmbiguity(pass: Pass, subject: string, ambiguous: Map<string, Node>) {
  for (const [key, node] of ambiguous)
    pass.complain(node, subject, `"${key}" is given twice with different values. Keep one`);
}

function readText(pass: Pass, node: Node, subject: string, field: z.ZodType<string>) {
  const result = field.safeParse(textOf(pass, node) ?? '');
  const fault = faultOf(result);
  if (fault) pass.complain(node, subject, fault);
  return result.data;
}

/** A template's unused row may still have its unit filled in. */
function isBlankEntry(entry: Node): boolean {
  if (entry.type !== 'object') return isBlank(valueOf(entry));
  return (entry.children ?? []).every(
    ({ children: [key, value] = [] }) => nameKey(String(key?.value)) === 'unit' || isBlank(valueOf(value)),
  );
}

/** A list that is too long is refused without a look at its entries. */
function entriesOf(pass: Pass, list: ListName, node: Node): Node[] {
  const entries = node.type === 'array' ? node.children?.filter((entry) => !isBlankEntry(entry)) : undefined;
  if (entries && entries.length <= MOST_ENTRIES[list]) return entries;
  pass.complain(
    node,
    list,
    entries
      ? `There are ${counted(entries.length, ENTRY_NOUN[list])}, and the most is ${MOST_ENTRIES[list]}`
      : `Write the ${list} as a list in square brackets`,
  );
  return [];
}

/** Tells, for each name in turn, the entry that had it first. */
function repeatFinder() {
  const firsts = new Map<string, Node>();
  return (name: string, node: Node) => {
    const key = nameKey(name);
    const first = firsts.get(key);
    if (!first) firsts.set(key, node);
    return first;
  };
}

function readTexts(pass: Pass, list: TextListName, node: Node | undefined): string[] | undefined {
  if (!node || isAbsent(node)) return undefined;
  const firstWith = repeatFinder();
  return entriesOf(pass, list, node).flatMap((entry, index) => {
    const subject = subjectOf(list, textOf(pass, entry), index);
    const text = readText(pass, entry, subject, TEXT_FIELD[list]);
    if (text === undefined) return [];
    const first = firstWith(text, entry);
    // Two users of one name may be two people. A repeated note or address says nothing new.
    if (first && list === 'users')
      pass.complain(entry, subject, `This name is also on line ${pass.lineOf(first)}. Give each its own`);
    return first ? [] : [text];
  });
}

function readItems(pass: Pass, node: Node | undefined): ChecklistItem[] {
  if (!node || isAbsent(node)) {
    pass.complain(node ?? pass.root, 'items', `Add the list of items, like "items": [${ITEM_SHAPE}]`);
    return [];
  }
  const firstWith = repeatFinder();
  return entriesOf(pass, 'items', node).flatMap((entry, index) => {
    if (entry.type !== 'object') {
      pass.complain(
        entry,
        subjectOf('items', textOf(pass, entry), index),
        `Write an item like ${ITEM_SHAPE}`,
      );
      return [];
    }
    const { members, ambiguous } = membersOf(pass, entry, ITEM_KEYS);
    const label = textOf(pass, members.label);
    const subject = subjectOf('items', label, index);
    complainOfAmbiguity(pass, subject, ambiguous);

    const first = typeof label === 'string' && !isBlank(label) && firstWith(label, members.label ?? entry);
    if (first) {
      const fault = `This label is also on line ${pass.lineOf(first)}. Give each its own`;
      pass.complain(members.label ?? entry, subject, fault);
    }
    const { item, faults } = checkItem({
      label,
      unit: valueOf(members.unit),
      low: valueOf(members.low),
      high: valueOf(members.high),
    });
    for (const key of ITEM_KEYS) if (faults[key]) pass.complain(members[key] ?? entry, subject, faults[key]);
    return item ? [item] : [];
  });
}

function readProfile(pass: Pass, node: Node | undefined): Pick<Checklist, 'name' | 'location'> {
  const found = node?.type === 'object' ? membersOf(pass, node, ['name', 'location']) : undefined;
  if (found) complainOfAmbiguity(pass, 'profile', found.ambiguous);
  const { name, location } = found?.members ?? {};
  if (!name) pass.complain(node ?? pass.root, 'profile', `Give the profile's name, like ${PROFILE_SHAPE}`);
  return {
    name: (name && readText(pass, name, 'profile', profileNameField)) ?? '',
    location:
      location && !isAbsent(location) ? readText(pass, location, 'profile', locationField) : undefined,
  };
}

export type ChecklistOutcome = { checklist: Checklist } | { problems: string[] };

/** The whole checklist, or all that is wrong with it in the order of its lines: never a part. */
export function readChecklist(bytes: Uint8Array): ChecklistOutcome {
  if (bytes.length > MOST_BYTES) return { problems: [TOO_LARGE] };
  const file = parseJsonFile(bytes);
  if (typeof file === 'string') return { problems: [file] };

  const problems: { line: number; text: string }[] = [];
  const pass: Pass = {
    ...file,
    complain(node, subject, fault) {
      const line = file.lineOf(node);
      problems.push({ line, text: `Line ${line}, ${subject}: ${fault}` });
    },
  };
  const { members, ambiguous } = membersOf(pass, file.root, ['profile', ...LIST_NAMES]);
  complainOfAmbiguity(pass, 'checklist', ambiguous);
  const checklist = {
    ...readProfile(pass, members.profile),
    users: readTexts(pass, 'users', members.users),
    items: readItems(pass, members.items),
    notes: readTexts(pass, 'notes', members.notes),
    recipients: readTexts(pass, 'recipients', members.recipients),
  };
  if (problems.length === 0) return { checklist };
  return { problems: problems.sort((a, b) => a.line - b.line).map(({ text }) => text) };
}
