import { parseTree, printParseErrorCode, type Node, type ParseError } from 'jsonc-parser';

import { nameKey } from '../basics/text';
import { decodeText } from './checklist';
import type { Refusal, Syntax } from './fault';

/** A parsed file. Unlike JSON.parse it knows its lines, and keeps both values of a repeated key. */
export interface JsonFile {
  root: Node;
  lineOf(node: Node): number;
  sourceOf(node: Node): string;
}

const SYNTAX: Partial<Record<ReturnType<typeof printParseErrorCode>, Syntax>> = {
  CommaExpected: 'noComma',
  ColonExpected: 'noColon',
  ValueExpected: 'noValue',
  InvalidCommentToken: 'comment',
  UnexpectedEndOfString: 'noQuote',
  InvalidCharacter: 'hiddenCharacter',
  InvalidEscapeCharacter: 'backslash',
  InvalidUnicode: 'backslash',
  EndOfFileExpected: 'afterEnd',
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

function explainSyntax(text: string, { error, offset }: ParseError): { offset: number; syntax: Syntax } {
  const before = text.slice(0, offset).trimEnd();
  if (offset >= text.length) return { offset: before.length, syntax: 'cutShort' };
  if (before.endsWith(',') && /[\]},]/.test(text.charAt(offset)))
    return { offset: before.length - 1, syntax: 'extraComma' };
  return { offset, syntax: SYNTAX[printParseErrorCode(error)] ?? 'quotes' };
}

/** The file, or the one reason why it cannot be read. Syntax errors after the first are mostly its echoes. */
export function parseJsonFile(bytes: Uint8Array): JsonFile | Refusal {
  const text = decodeText(bytes);
  if (text === null) return { code: 'jsonNotUtf8' };
  if (!text.trim()) return { code: 'empty' };
  if (/^[ \t]*```/m.test(text)) return { code: 'fenced' };
  if (!/^\s*[{/]/.test(text)) return { code: 'notJson' };

  const errors: ParseError[] = [];
  let root: Node | undefined;
  try {
    root = parseTree(text, errors, { disallowComments: true });
  } catch {
    return { code: 'tooDeep' };
  }
  const lineAt = lineFinder(text);
  if (errors[0]) {
    const { offset, syntax } = explainSyntax(text, errors[0]);
    return { code: 'syntax', line: lineAt(offset), syntax };
  }
  if (!root) return { code: 'notJson' };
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
  const properties = object.type === 'object' ? object.children : undefined;
  for (const { children: [name, value] = [] } of properties ?? []) {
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
