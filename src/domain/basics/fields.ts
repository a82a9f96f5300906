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

function line(what: string, most: number) {
  const error = `Shorten the ${what} to ${most} characters`;
  return z
    .string({ error: `Write the ${what} as text` })
    .refine((text) => text.length <= most * MOST_UNITS_A_CHARACTER, { error, abort: true })
    .overwrite(tidy)
    .refine((text) => characterCount(text) <= most, { error, abort: true });
}

const requiredLine = (what: string, most: number) => line(what, most).min(1, `Enter the ${what}`);

// The editor, the checklist reader and the server all check text with these.
export const profileNameField = requiredLine('profile name', MOST_CHARACTERS.profileName);
export const locationField = line('location', MOST_CHARACTERS.location);
export const userNameField = requiredLine('name', MOST_CHARACTERS.userName);
export const labelField = requiredLine('label', MOST_CHARACTERS.label);
export const presetNoteField = requiredLine('note', MOST_CHARACTERS.note);
export const groupNameField = requiredLine('group name', MOST_CHARACTERS.group);
export const askField = requiredLine('question', MOST_CHARACTERS.ask);

/** In lower case, as the server keeps it. */
export const storedId = z.guid().lowercase();

/** Short, with a letter or digit. Every name may be that, and it is quicker to see than by counting characters. */
const PLAIN_NAME = /^(?=.*\w).{1,40}$/;

/** Checks text by the app's rule for it, but keeps it exactly as it came: a record tidies nothing. */
export const verbatim = (field: z.ZodType<string>) =>
  z.string().superRefine((text, context) => {
    if (field !== emailField && PLAIN_NAME.test(text)) return;
    for (const { message } of field.safeParse(text).error?.issues ?? []) context.addIssue(message);
  });

const ADDRESS_FAULT = 'Write the address like name@example.com';

/** An address that may be stored already, or be an account's: only its outline is checked. */
export const emailField = line('address', MOST_CHARACTERS.email).regex(
  /^[^\s@,;:<>()"]+@(?:[^\s@,;:<>()".]+\.)+[^\s@,;:<>()".]+$/,
  { error: ADDRESS_FAULT, abort: true },
);

const deliverable = z.email({ pattern: z.regexes.rfc5322Email });

/** An address as it is first entered. The library knows only Latin letters, and a domain may have any. */
export const recipientField = emailField.refine(
  (address) =>
    deliverable.safeParse(address.replace(/\.xn--[a-z\d-]+$/i, '.example').replace(/[\p{L}\p{M}]/gu, 'a'))
      .success,
  ADDRESS_FAULT,
);
