import { z } from 'zod';

import { characterCount, tidy } from './text';

export const MOST_CHARACTERS = {
  profileName: 60,
  location: 80,
  userName: 40,
  label: 60,
  note: 200,
  email: 254,
};
export const MOST_ENTRIES = { items: 500, users: 100, notes: 100, recipients: 20 };

function line(what: string, most: number) {
  return z
    .string({ error: `Write the ${what} as text` })
    .overwrite(tidy)
    .refine((text) => characterCount(text) <= most, `Shorten the ${what} to ${most} characters`);
}

const requiredLine = (what: string, most: number) => line(what, most).min(1, `Enter the ${what}`);

// The editor, the checklist reader and the server all check text with these.
export const profileNameField = requiredLine('profile name', MOST_CHARACTERS.profileName);
export const locationField = line('location', MOST_CHARACTERS.location);
export const userNameField = requiredLine('name', MOST_CHARACTERS.userName);
export const labelField = requiredLine('label', MOST_CHARACTERS.label);
export const presetNoteField = requiredLine('note', MOST_CHARACTERS.note);
export const emailField = line('address', MOST_CHARACTERS.email).regex(
  /^[^\s@,;:<>()"]+@(?:[^\s@,;:<>()".]+\.)+[^\s@,;:<>()".]+$/,
  'Write the address like name@example.com',
);
