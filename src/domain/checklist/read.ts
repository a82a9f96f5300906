import type { Node } from 'jsonc-parser';
import type { z } from 'zod';

import { emailField, locationField, MOST_CHARACTERS, profileNameField } from '../basics/fields';
import { nameKey, tidy } from '../basics/text';
import {
  isBlank,
  LIST_NAMES,
  MOST_BYTES,
  TEXT_FIELD,
  type Checklist,
  type ChecklistGroup,
  type ChecklistItem,
  type FileList,
  type TextListName,
} from './checklist';
import { type GivenCooling } from './cooling';
import { faultOf, lengthFault, type Fault, type FileProblem, type Subject } from './fault';
import { checkGroup, GROUP_KEYS, groupCountFault } from './group';
import { checkItem, ITEM_KEYS } from './item';
import { membersOf, parseJsonFile, textOf, valueOf, type JsonFile } from './json';

const ITEM = '{"label": "Milk", "low": 0, "high": 5, "unit": "C"}';
const SHAPES = {
  profile: '"profile": {"name": "Main kitchen"}',
  items: `"items": [${ITEM}]`,
  item: ITEM,
  group: '{"name": "Fridges", "times": ["07:00", "12:00"]}',
  cooling: '{"from": 135, "stages": [{"to": 70, "minutes": 120}, {"to": 41, "minutes": 360}]}',
};
const wrongShape = (of: keyof typeof SHAPES): Fault => ({ code: 'shape', of, example: SHAPES[of] });

/** One pass over a file, which gathers its problems as it goes. */
interface Pass extends JsonFile {
  complain(node: Node, subject: Subject, fault: Fault): void;
  ignoredKeys: Set<string>;
  storedAddresses: readonly unknown[];
}

const isAbsent = (node: Node) => node.type === 'null';

function shortened(text: string): string {
  const characters = [...tidy(text)];
  const rest = characters.length > MOST_CHARACTERS.label ? '…' : '';
  return characters.slice(0, MOST_CHARACTERS.label).join('') + rest;
}

function subjectOf(list: FileList, text: unknown, index: number): Subject {
  const named = typeof text === 'string' && !isBlank(text);
  return { list, entry: named ? `"${shortened(text)}"` : String(index + 1) };
}

type Members<Key extends string> = Partial<Record<Key, Node>>;

/** The members of an object, with its repeated and unknown keys noted. */
function readMembers<Key extends string>(
  pass: Pass,
  object: Node,
  keys: readonly Key[],
  subject: (members: Members<Key>) => Subject,
): Members<Key> {
  const { members, ambiguous, unknown } = membersOf(pass, object, keys);
  for (const key of unknown) pass.ignoredKeys.add(shortened(key));
  for (const [key, node] of ambiguous) pass.complain(node, subject(members), { code: 'keyTwice', text: key });
  return members;
}

function readText(pass: Pass, node: Node, subject: Subject, field: z.ZodType<string>) {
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
function entriesOf(pass: Pass, list: FileList, node: Node): Node[] {
  const entries = node.type === 'array' ? node.children?.filter((entry) => !isBlankEntry(entry)) : undefined;
  const fault = entries ? lengthFault(list, entries.length) : ({ code: 'notList' } as const);
  if (!fault) return entries!;
  pass.complain(node, list, fault);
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
    const isStored = list === 'recipients' && pass.storedAddresses.includes(entry.value);
    const text = readText(pass, entry, subject, isStored ? emailField : TEXT_FIELD[list]);
    if (text === undefined) return [];
    const first = firstWith(text, entry);
    // Two users of one name may be two people. A repeated note or address says nothing new.
    if (first && list === 'users')
      pass.complain(entry, subject, { code: 'repeated', key: 'name', line: pass.lineOf(first) });
    return first ? [] : [text];
  });
}

interface NamedList<Key extends string, Parsed> {
  list: FileList;
  /** The first is the entry's name. */
  keys: readonly [Key, ...Key[]];
  check(
    members: Members<Key>,
    subject: Subject,
  ): { entry?: Parsed; faults: Record<string, Fault | undefined> };
}

/** A list of objects, each with a name of its own. */
function readNamed<Key extends string, Parsed>(
  pass: Pass,
  node: Node,
  shape: NamedList<Key, Parsed>,
): Parsed[] {
  const { list, keys, check } = shape;
  const [nameIn] = keys;
  const firstWith = repeatFinder();
  return entriesOf(pass, list, node).flatMap((object, index) => {
    if (object.type !== 'object') {
      pass.complain(
        object,
        subjectOf(list, textOf(pass, object), index),
        wrongShape(list === 'items' ? 'item' : 'group'),
      );
      return [];
    }
    const subjectIn = (found: Members<Key>) => subjectOf(list, textOf(pass, found[nameIn]), index);
    const members = readMembers(pass, object, keys, subjectIn);
    const subject = subjectIn(members);
    const nameNode = members[nameIn] ?? object;
    const name = textOf(pass, members[nameIn]);
    const first = typeof name === 'string' && !isBlank(name) && firstWith(name, nameNode);
    if (first)
      pass.complain(nameNode, subject, {
        code: 'repeated',
        key: list === 'items' ? 'label' : 'name',
        line: pass.lineOf(first),
      });

    const { entry, faults } = check(members, subject);
    for (const [key, fault] of Object.entries(faults))
      if (fault) pass.complain(members[key as Key] ?? object, subject, fault);
    return entry ? [entry] : [];
  });
}

function readCooling(pass: Pass, node: Node | undefined, subject: Subject): GivenCooling | undefined {
  if (!node || isBlank(valueOf(node))) return undefined;
  const valuesIn = <Key extends string>(object: Node, keys: readonly Key[]): Members<Key> =>
    object.type === 'object' ? readMembers(pass, object, keys, () => subject) : {};
  const { from, stages } = valuesIn(node, ['from', 'stages']);
  if (stages?.type !== 'array') {
    pass.complain(node, subject, wrongShape('cooling'));
    return undefined;
  }
  return {
    from: valueOf(from),
    stages: (stages.children ?? []).map((stage) => {
      const { to, minutes } = valuesIn(stage, ['to', 'minutes']);
      return { to: valueOf(to), minutes: valueOf(minutes) };
    }),
  };
}

function readItems(pass: Pass, node: Node | undefined): ChecklistItem[] {
  if (!node || isAbsent(node)) {
    pass.complain(node ?? pass.root, 'items', wrongShape('items'));
    return [];
  }
  return readNamed(pass, node, {
    list: 'items',
    keys: ITEM_KEYS,
    check({ cooling, ...members }, subject) {
      const given = Object.entries(members).map(([key, member]) => [
        key,
        key === 'low' || key === 'high' ? valueOf(member) : textOf(pass, member),
      ]);
      const { item, faults, coolingFaults } = checkItem({
        ...Object.fromEntries(given),
        cooling: readCooling(pass, cooling, subject),
      });
      for (const fault of Object.values(coolingFaults))
        if (fault && cooling) pass.complain(cooling, subject, fault);
      // A key that is given blank is kept as undefined, so that it clears what a replaced item had.
      const stated = Object.keys({ ...members, ...(cooling && { cooling }) }).map((key) => [key, undefined]);
      return { entry: item && { ...Object.fromEntries(stated), ...item }, faults };
    },
  });
}

function readGroups(pass: Pass, node: Node | undefined): ChecklistGroup[] | undefined {
  if (!node || isAbsent(node)) return undefined;
  const listOf = (list: Node | undefined) =>
    list?.type === 'array' ? list.children?.map((entry) => textOf(pass, entry)) : textOf(pass, list);
  return readNamed(pass, node, {
    list: 'groups',
    keys: GROUP_KEYS,
    check({ name, times, days }) {
      const { group, faults } = checkGroup({
        name: textOf(pass, name),
        times: listOf(times),
        days: listOf(days),
      });
      return { entry: group, faults };
    },
  });
}

function readProfile(pass: Pass, node: Node | undefined): Pick<Checklist, 'name' | 'location'> {
  const { name, location } =
    node?.type === 'object' ? readMembers(pass, node, ['name', 'location'], () => 'profile') : {};
  if (!name) pass.complain(node ?? pass.root, 'profile', wrongShape('profile'));
  return {
    name: (name && readText(pass, name, 'profile', profileNameField)) ?? '',
    location:
      location && !isAbsent(location) ? readText(pass, location, 'profile', locationField) : undefined,
  };
}

export type ChecklistOutcome = { checklist: Checklist; ignoredKeys: string[] } | { problems: FileProblem[] };

/**
 * The whole checklist, or all that is wrong with it in the order of its lines: never a part.
 * An address that is stored already is taken in any form, so that an export can always be imported again.
 */
export function readChecklist(bytes: Uint8Array, storedAddresses: readonly string[] = []): ChecklistOutcome {
  if (bytes.length > MOST_BYTES) return { problems: [{ code: 'tooLarge' }] };
  const file = parseJsonFile(bytes);
  if ('code' in file) return { problems: [file] };

  const problems: Extract<FileProblem, { code: 'fault' }>[] = [];
  const pass: Pass = {
    ...file,
    ignoredKeys: new Set(),
    storedAddresses,
    complain(node, subject, fault) {
      problems.push({ code: 'fault', line: file.lineOf(node), subject, fault });
    },
  };
  const members = readMembers(pass, file.root, ['profile', 'groups', ...LIST_NAMES], () => 'checklist');
  const checklist = {
    ...readProfile(pass, members.profile),
    users: readTexts(pass, 'users', members.users),
    groups: readGroups(pass, members.groups),
    items: readItems(pass, members.items),
    notes: readTexts(pass, 'notes', members.notes),
    recipients: readTexts(pass, 'recipients', members.recipients),
  };
  const crowded = groupCountFault(checklist);
  if (crowded) pass.complain(members.groups ?? members.items ?? file.root, 'groups', crowded);
  if (problems.length === 0) return { checklist, ignoredKeys: [...pass.ignoredKeys] };
  return { problems: problems.sort((a, b) => a.line - b.line) };
}
