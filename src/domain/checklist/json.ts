import { parseTree, printParseErrorCode, type Node, type ParseError } from 'jsonc-parser';

import { nameKey } from '../basics/text';
import { decodeText, EMPTY_FILE } from './fileText';

/** A parsed file. Unlike JSON.parse it knows its lines, and keeps both values of a repeated key. */
export interface JsonFile {
  root: Node;
  lineOf(node: Node): number;
  sourceOf(node: Node): string;
}

const NOT_UTF8 = 'This is not UTF-8 text. Save the file as UTF-8, then choose it again.';
const FENCED =
  'The checklist is inside a code fence, as a chat shows it. Remove the lines with ``` and any text outside them.';
const NOT_JSON = 'This is not a checklist. A checklist is a JSON file that starts with {.';
const CUT_SHORT = 'The file ends too early: a closing } or ] is missing';
const QUOTES = 'Put text in straight double quotes, like "Milk", and write numbers like -18 or 4.5';

const SYNTAX_ADVICE: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  CommaExpected: 'A comma is missing here, or at the end of the line before',
  ColonExpected: 'A colon is missing',
  ValueExpected: 'A value is missing',
  InvalidCommentToken: 'Remove the comment',
  UnexpectedEndOfString: 'A closing double quote is missing',
  InvalidCharacter: 'Remove the tab or hidden character from the quoted text',
  InvalidEscapeCharacter: 'Write a backslash as \\\\',
  InvalidUnicode: 'Write a backslash as \\\\',
  EndOfFileExpected: 'Remove what follows the last }',
};

function lineFinder(text: string) {
  const breaks = Array.from(text.matchAll(/\r\n?|\n/g), ({ index }) => index);
  return (offset: number) => {
    let [least, most] = [0, breaks.length];
    while (least < most) {
      const middle = (least + most) >> 1;
      if (breaks[middle]! < offset) least = middle + 1;
      else most = middle;
    }
    return least + 1;
  };
}

function explainSyntax(text: string, { error, offset }: ParseError): { offset: number; advice: string } {
  const before = text.slice(0, offset).trimEnd();
  if (offset >= text.length) return { offset: before.length, advice: CUT_SHORT };
  if (before.endsWith(',') && /[\]},]/.test(text.charAt(offset)))
    return { offset: before.length - 1, advice: 'Remove the extra comma' };
  return { offset, advice: SYNTAX_ADVICE[printParseErrorCode(error)] ?? QUOTES };
}

/** The file, or the one reason why it cannot be read. Syntax errors after the first are mostly its echoes. */
export function parseJsonFile(bytes: Uint8Array): JsonFile | string {
  const text = decodeText(bytes);
  if (text === null) return NOT_UTF8;
  if (!text.trim()) return EMPTY_FILE;
  if (/^[ \t]*```/m.test(text)) return FENCED;
  if (!/^\s*[{/]/.test(text)) return NOT_JSON;

  const errors: ParseError[] = [];
  let root: Node | undefined;
  try {
    root = parseTree(text, errors, { disallowComments: true });
  } catch {
    return 'This is not a checklist: its brackets are nested too deeply.';
  }
  const lineAt = lineFinder(text);
  if (errors[0]) {
    const { offset, advice } = explainSyntax(text, errors[0]);
    return `Line ${lineAt(offset)} is not valid JSON: ${advice}`;
  }
  if (!root) return NOT_JSON;
  return {
    root,
    lineOf: (node) => lineAt(node.offset),
    sourceOf: ({ offset, length }) => text.slice(offset, offset + length),
  };
}

/** A list or an object is handed on as its node, which no field accepts. */
export const valueOf = (node: Node | undefined): unknown => (node?.children ? node : node?.value);

/** A node's value, with a number kept as it was written: a user may be called 1.10. */
export const textOf = (file: JsonFile, node: Node | undefined) =>
  node?.type === 'number' ? file.sourceOf(node) : valueOf(node);

/** An object's known keys, in any letter case; those that are given two different values; and its other keys. */
export function membersOf<Key extends string>(file: JsonFile, object: Node, keys: readonly Key[]) {
  const spelling = (node: Node) => nameKey(node.children ? file.sourceOf(node) : String(node.value));
  const members: Partial<Record<Key, Node>> = {};
  const firstSpellings: Partial<Record<Key, string>> = {};
  const ambiguous = new Map<Key, Node>();
  const unknown: string[] = [];
  for (const { children: [name, value] = [] } of object.children ?? []) {
    const written = String(name?.value).trim().toLowerCase();
    const key = keys.find((known) => known === written);
    if (!key) unknown.push(String(name?.value));
    if (!key || !value) continue;
    const first = (members[key] ??= value);
    if (first === value) continue;
    if ((firstSpellings[key] ??= spelling(first)) !== spelling(value)) ambiguous.set(key, value);
  }
  return { members, ambiguous, unknown };
}
