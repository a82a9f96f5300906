import type { ProfileForm, TextFormRow } from './form';
import { writtenGroup } from './group';
import { writtenItem } from './item';

const texts = (rows: readonly TextFormRow[]) => rows.map(({ text }) => text);

/** The text of a checklist file. It states every field, so a replaced profile keeps nothing that this one lacks. */
export function writeChecklist({
  name,
  location,
  users,
  groups,
  items,
  notes,
  recipients,
}: ProfileForm): string {
  const file = {
    profile: { name, location },
    users: texts(users),
    groups: groups.map(writtenGroup),
    items: items
      .map(writtenItem)
      .map(({ group = null, ask = null, cooling = null, ...limits }) => ({ ...limits, group, ask, cooling })),
    notes: texts(notes),
    recipients: texts(recipients),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
