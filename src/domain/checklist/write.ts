import type { ProfileForm, TextFormRow } from './form';
import { writtenGroup } from './group';
import { writtenItem } from './item';

const texts = (rows: readonly TextFormRow[]) => rows.map(({ text }) => text);

/** The text of a checklist file. It states every field, so a replaced profile keeps nothing that this one lacks. */
export function writeChecklist(form: ProfileForm): string {
  const file = {
    profile: { name: form.name, location: form.location },
    users: texts(form.users),
    groups: form.groups.map(writtenGroup),
    items: form.items
      .map(writtenItem)
      .map(({ group = null, ask = null, cooling = null, ...limits }) => ({ ...limits, group, ask, cooling })),
    notes: texts(form.notes),
    recipients: texts(form.recipients),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
}
