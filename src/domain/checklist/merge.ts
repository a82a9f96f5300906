import type { Profile } from '../profile/profile';
import { nameKey } from '../basics/text';
import { EMPTY_FORM, type ProfileForm } from './form';

/** A new row takes over the id, and so the readings, of a stored row of the same name that is no longer in the form. */
function inheritIds<Row extends { id: string; active?: boolean }>(
  rows: Row[],
  stored: readonly Row[],
  nameOf: (row: Row) => string,
): Row[] {
  const continued = new Set(rows.map(({ id }) => id));
  const storedIds = new Set(stored.map(({ id }) => id));
  const vacant = new Map<string, string>();
  for (const row of stored) {
    const key = nameKey(nameOf(row));
    // A rename can leave an active and an inactive row with one name.
    if (!continued.has(row.id) && (row.active || !vacant.has(key))) vacant.set(key, row.id);
  }
  return rows.map((row) =>
    storedIds.has(row.id) ? row : { ...row, id: vacant.get(nameKey(nameOf(row))) ?? row.id },
  );
}

export const emptyProfile = (id: string, now: number): Profile => ({
  ...EMPTY_FORM,
  id,
  practice: false,
  createdAt: now,
  updatedAt: now,
});

/** What to store for a form. Storing keeps the users and items that it leaves out, as inactive. */
export function mergeForm(stored: Profile, form: ProfileForm, now: number): Profile {
  const users = form.users.map(({ id, text }) => ({ id, name: text, active: true }));
  const items = form.items.map((item) => ({ ...item, active: true }));
  const recipients = form.recipients.map(({ id, text }) => ({ id, email: text, selected: true }));
  const unticked = new Set(stored.recipients.filter(({ selected }) => !selected).map(({ id }) => id));
  return {
    ...stored,
    name: form.name,
    location: form.location,
    updatedAt: now,
    users: inheritIds(users, stored.users, ({ name }) => name),
    groups: inheritIds(form.groups, stored.groups, ({ name }) => name),
    items: inheritIds(items, stored.items, ({ label }) => label),
    notes: inheritIds(form.notes, stored.notes, ({ text }) => text),
    recipients: inheritIds(recipients, stored.recipients, ({ email }) => email).map((recipient) => ({
      ...recipient,
      selected: !unticked.has(recipient.id),
    })),
  };
}
