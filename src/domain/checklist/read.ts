import type { Node } from 'jsonc-parser';
import type { z } from 'zod';

import { emailField, locationField, MOST_CHARACTERS, profileNameField } from '../basics/fields';
import { nameKey, tidy } from '../basics/text';
import { isBlank, LIST_NAMES, MOST_BYTES, TEXT_FIELD, type Checklist, type FileList } from './checklist';
import type { GivenCooling } from './cooling';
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
  /** Does nothing if there is no fault. */
  complain(node: Node, subject: Subject, fault: Fault | undefined): undefined;
  ignoredKeys: Set<string>;
  storedAddresses: readonly unknown[];
}

function shortened(text: string): string {
  const characters = [...tidy(text)];
  const rest = characters.length > MOST_CHARACTERS.label ? '…' : '';
  return characters.slice(0, MOST_CHARACTERS.label).join('') + rest;
}

/** The members of an object, with its repeated and unknown keys noted. Any other node has none. */
function readMembers<Key extends string>(pass: Pass, node: Node, subject: Subject, keys: readonly Key[]) {
  const { members, ambiguous, unknown } = membersOf(pass, node, keys);
  for (const key of unknown) pass.ignoredKeys.add(shortened(key));
  for (const [key, value] of ambiguous) pass.complain(value, subject, { code: 'keyTwice', text: key });
  return members;
}

function readText(pass: Pass, node: Node, subject: Subject, field: z.ZodType<string>) {
  const result = field.safeParse(textOf(pass, node) ?? '');
  pass.complain(node, subject, faultOf(result));
  return result.data;
}

/** A template's unused row may still have its unit filled in. */
function isBlankEntry(entry: Node): boolean {
  if (entry.type !== 'object') return isBlank(valueOf(entry));
  return (entry.children ?? []).every(
    ({ children: [key, value] = [] }) => nameKey(String(key?.value)) === 'unit' || isBlank(valueOf(value)),
  );
}

/** The entries of any list, each with a name of its own. Nothing if the list is absent, or is refused whole. */
function readList<Parsed>(
  pass: Pass,
  list: FileList,
  node: Node | undefined,
  readEntry: (pass: Pass, entry: Node, subject: Subject) => Parsed | undefined,
): Parsed[] | undefined {
  if (!node || node.type === 'null') return undefined;
  const entries = node.type === 'array' ? node.children?.filter((entry) => !isBlankEntry(entry)) : undefined;
  const fault = entries ? lengthFault(list, entries.length) : ({ code: 'notList' } as const);
  pass.complain(node, list, fault);
  if (!entries || fault) return undefined;

  const key = list === 'items' ? 'label' : 'name';
  const firsts = new Map<string, Node>();
  return entries.flatMap((entry, index) => {
    const nameNode = membersOf(pass, entry, [key]).members[key] ?? entry;
    const written = textOf(pass, nameNode);
    const name = typeof written === 'string' ? tidy(written) : '';
    const subject = { list, entry: name ? `"${shortened(name)}"` : String(index + 1) };
    const first = name && firsts.get(nameKey(name));
    // Two users of one name may be two people. A repeated note or address says nothing new.
    if (first && (list === 'notes' || list === 'recipients')) return [];
    if (first) pass.complain(nameNode, subject, { code: 'repeated', key, line: pass.lineOf(first) });
    else firsts.set(nameKey(name), nameNode);
    return readEntry(pass, entry, subject) ?? [];
  });
}

const readTexts = (pass: Pass, list: keyof typeof TEXT_FIELD, node: Node | undefined) =>
  readList(pass, list, node, (_, entry, subject) => {
    const isStored = list === 'recipients' && pass.storedAddresses.includes(entry.value);
    return readText(pass, entry, subject, isStored ? emailField : TEXT_FIELD[list]);
  });

function readCooling(pass: Pass, node: Node, subject: Subject): GivenCooling | undefined {
  if (isBlank(valueOf(node))) return undefined;
  const { from, stages } = readMembers(pass, node, subject, ['from', 'stages']);
  if (stages?.type !== 'array') return pass.complain(node, subject, wrongShape('cooling'));
  return {
    from: valueOf(from),
    stages: (stages.children ?? []).map((stage) => {
      const { to, minutes } = readMembers(pass, stage, subject, ['to', 'minutes']);
      return { to: valueOf(to), minutes: valueOf(minutes) };
    }),
  };
}

function readItem(pass: Pass, node: Node, subject: Subject) {
  if (node.type !== 'object') return pass.complain(node, subject, wrongShape('item'));
  const members = readMembers(pass, node, subject, ITEM_KEYS);
  const { item, faults, coolingFaults } = checkItem({
    label: textOf(pass, members.label),
    unit: textOf(pass, members.unit),
    low: valueOf(members.low),
    high: valueOf(members.high),
    group: textOf(pass, members.group),
    ask: textOf(pass, members.ask),
    cooling: members.cooling && readCooling(pass, members.cooling, subject),
  });
  for (const fault of Object.values(coolingFaults)) pass.complain(members.cooling ?? node, subject, fault);
  for (const key of ITEM_KEYS) pass.complain(members[key] ?? node, subject, faults[key]);
  // A key that is given blank is kept as undefined, so that it clears what a replaced item had.
  const stated = Object.fromEntries(Object.keys(members).map((key) => [key, undefined]));
  return item && { ...stated, ...item };
}

function readGroup(pass: Pass, node: Node, subject: Subject) {
  if (node.type !== 'object') return pass.complain(node, subject, wrongShape('group'));
  const members = readMembers(pass, node, subject, GROUP_KEYS);
  const listOf = (list: Node | undefined) =>
    list?.type === 'array' ? list.children?.map((entry) => textOf(pass, entry)) : textOf(pass, list);
  const { name, times, days } = members;
  const checked = checkGroup({ name: textOf(pass, name), times: listOf(times), days: listOf(days) });
  for (const key of GROUP_KEYS) pass.complain(members[key] ?? node, subject, checked.faults[key]);
  return checked.group;
}

function readProfile(pass: Pass, node: Node | undefined) {
  const { name, location } = node ? readMembers(pass, node, 'profile', ['name', 'location']) : {};
  if (!name) pass.complain(node ?? pass.root, 'profile', wrongShape('profile'));
  const hasLocation = location && location.type !== 'null';
  return {
    name: (name && readText(pass, name, 'profile', profileNameField)) ?? '',
    location: hasLocation ? readText(pass, location, 'profile', locationField) : undefined,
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
      if (fault) problems.push({ code: 'fault', line: file.lineOf(node), subject, fault });
    },
  };
  const members = readMembers(pass, file.root, 'checklist', ['profile', 'groups', ...LIST_NAMES]);
  const checklist = {
    ...readProfile(pass, members.profile),
    users: readTexts(pass, 'users', members.users),
    groups: readList(pass, 'groups', members.groups, readGroup),
    items: readList(pass, 'items', members.items, readItem) ?? [],
    notes: readTexts(pass, 'notes', members.notes),
    recipients: readTexts(pass, 'recipients', members.recipients),
  };
  if (valueOf(members.items) == null) pass.complain(members.items ?? file.root, 'items', wrongShape('items'));
  pass.complain(members.groups ?? members.items ?? file.root, 'groups', groupCountFault(checklist));
  if (problems.length === 0) return { checklist, ignoredKeys: [...pass.ignoredKeys] };
  return { problems: problems.sort((a, b) => a.line - b.line) };
}
