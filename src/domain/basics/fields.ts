import { z } from 'zod';

import { characterCount, MOST_UNITS_A_CHARACTER, tidy } from './text';

export const MOST_CHARACTERS = {
  profileName: 60,
  location: 80,
  userName: 40,
  label: 60,
  group: 40,
  ask: 60,
  answer: 60,
  note: 200,
  email: 254,
};
export const MOST_ENTRIES = { items: 500, users: 100, notes: 100, recipients: 20, groups: 50 };

type Field = keyof typeof MOST_CHARACTERS;
type RequiredField = Exclude<Field, 'location' | 'answer' | 'email'>;

export type FieldProblem =
  | { code: 'notText' | 'notAddress' }
  | { code: 'empty'; field: RequiredField }
  | { code: 'tooLong'; field: Field; most: number };

/** Each refusal has a problem for screens to word, beside the English message that the server gives. */
const refusal = (params: FieldProblem, error: string) => ({ params, error, abort: true });

export function fieldProblem({ issues: [issue] }: z.ZodError): FieldProblem {
  return issue?.code === 'custom' ? (issue.params as FieldProblem) : { code: 'notText' };
}

function line(field: Field, what: string) {
  const most = MOST_CHARACTERS[field];
  const tooLong = refusal({ code: 'tooLong', field, most }, `Shorten the ${what} to ${most} characters`);
  return z
    .string({ error: `Write the ${what} as text` })
    .refine((text) => text.length <= most * MOST_UNITS_A_CHARACTER, tooLong)
    .overwrite(tidy)
    .refine((text) => characterCount(text) <= most, tooLong);
}

const requiredLine = (field: RequiredField, what: string) =>
  line(field, what).refine((text) => text !== '', refusal({ code: 'empty', field }, `Enter the ${what}`));

// The editor, the checklist reader and the server all check text with these.
export const profileNameField = requiredLine('profileName', 'profile name');
export const locationField = line('location', 'location');
export const userNameField = requiredLine('userName', 'name');
export const labelField = requiredLine('label', 'label');
export const presetNoteField = requiredLine('note', 'note');
export const groupNameField = requiredLine('group', 'group name');
export const askField = requiredLine('ask', 'question');

/** In lower case, as the server keeps it. */
export const storedId = z.guid().lowercase();

/** A shortcut: every kind of name allows up to 40 characters with a letter or digit, so these need no counting. */
const SHORT_NAME = /^(?=.*\w).{1,40}$/;

/** Checks text by the app's rule for it, but keeps it exactly as it came: a record tidies nothing. */
export const verbatim = (field: z.ZodType<string>) =>
  z.string().superRefine((text, context) => {
    if (field !== emailField && SHORT_NAME.test(text)) return;
    for (const { message } of field.safeParse(text).error?.issues ?? []) context.addIssue(message);
  });

const ADDRESS_FAULT = refusal({ code: 'notAddress' }, 'Write the address like name@example.com');

/** An address that may be stored already, or be an account's: only its outline is checked. */
export const emailField = line('email', 'address').refine(
  (address) => /^[^\s@,;:<>()"]+@(?:[^\s@,;:<>()".]+\.)+[^\s@,;:<>()".]+$/.test(address),
  ADDRESS_FAULT,
);

const deliverable = z.email({ pattern: z.regexes.rfc5322Email });

/** An address as it is first entered. The library knows only Latin letters, and a domain may have any. */
export const recipientField = emailField.refine(
  (address) =>
    deliverable.safeParse(address.replace(/\.xn--[a-z\d-]+$/i, '.example').replace(/[\p{L}\p{M}]/gu, 'a'))
      .success,
  ADDRESS_FAULT,
);
