import { locationField, profileNameField } from '../fields';
import { activeOnly, type Kitchen, type Profile } from '../profile';
import { nameKey } from '../text';
import { faultOf, type Checklist, type ChecklistItem, type TextListName } from './checklist';

export interface TextEntry {
  id: string;
  text: string;
}

export interface ItemEntry extends ChecklistItem {
  id: string;
}

export type Entry = TextEntry | ItemEntry;

/** A profile as it is edited, imported and exported: its active entries, in order. */
export interface ProfileForm extends Record<TextListName, TextEntry[]> {
  name: string;
  location: string;
  items: ItemEntry[];
}

export const EMPTY_FORM: ProfileForm = {
  name: '',
  location: '',
  users: [],
  items: [],
  notes: [],
  recipients: [],
};

export const titleOf = (entry: Entry) => ('label' in entry ? entry.label : entry.text);

export const formOf = (kitchen: Kitchen): ProfileForm => ({
  name: kitchen.name,
  location: kitchen.location,
  users: activeOnly(kitchen.operators).map(({ id, name }) => ({ id, text: name })),
  items: activeOnly(kitchen.items).map(({ active: _, ...item }) => item),
  notes: kitchen.notes,
  recipients: kitchen.recipients.map(({ id, email }) => ({ id, text: email })),
});

/** The form with all that a file says in its place. */
export function withChecklist(form: ProfileForm, checklist: Checklist, newId: () => string): ProfileForm {
  const entries = (list: TextListName) =>
    checklist[list]?.map((text) => ({ id: newId(), text })) ?? form[list];
  return {
    name: checklist.name,
    location: checklist.location ?? form.location,
    users: entries('users'),
    items: checklist.items.map((item) => ({ id: newId(), ...item })),
    notes: entries('notes'),
    recipients: entries('recipients'),
  };
}

/** The practice profile has no claim on a name, so no file can replace it. */
export const realProfileNamed = <Listed extends Profile>(profiles: readonly Listed[], name: string) =>
  profiles.find((profile) => !profile.practice && nameKey(profile.name) === nameKey(name));

export type HeadingFaults = Partial<Record<'name' | 'location', string>>;

/** The form with its name and location tidied, or their faults. Its entries were checked as they were typed. */
export function checkHeading(form: ProfileForm): { form: ProfileForm } | { faults: HeadingFaults } {
  const name = profileNameField.safeParse(form.name);
  const location = locationField.safeParse(form.location);
  return name.success && location.success
    ? { form: { ...form, name: name.data, location: location.data } }
    : { faults: { name: faultOf(name), location: faultOf(location) } };
}

export const clashesIn = (entries: readonly Entry[], title: string, ownId: string | undefined) =>
  entries.some((entry) => entry.id !== ownId && nameKey(titleOf(entry)) === nameKey(title));
