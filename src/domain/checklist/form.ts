import { locationField, profileNameField } from '../basics/fields';
import { activeOnly, type Group, type Profile, type ProfileHeading } from '../profile/profile';
import { nameKey } from '../basics/text';
import {
  definedIn,
  TEXT_FIELD,
  type Checklist,
  type ChecklistGroup,
  type ChecklistItem,
  type TextListName,
} from './checklist';
import { faultOf, lengthFault, type Fault } from './fault';
import { groupCountFault, withGroupsSpelledAlike } from './group';
import { itemOver } from './item';

export interface TextFormRow {
  id: string;
  text: string;
}

export interface ItemFormRow extends ChecklistItem {
  id: string;
}

export type FormRow = TextFormRow | ItemFormRow;

/** A profile as it is edited, imported and exported: its active rows, in order. */
export interface ProfileForm extends Record<TextListName, TextFormRow[]> {
  name: string;
  location: string;
  groups: Group[];
  items: ItemFormRow[];
}

export const EMPTY_FORM = {
  name: '',
  location: '',
  users: [],
  groups: [],
  items: [],
  notes: [],
  recipients: [],
} satisfies ProfileForm;

export const titleOf = (row: FormRow) => ('label' in row ? row.label : row.text);

export const formOf = (profile: Profile): ProfileForm => ({
  name: profile.name,
  location: profile.location,
  users: activeOnly(profile.users).map(({ id, name }) => ({ id, text: name })),
  groups: profile.groups,
  items: activeOnly(profile.items).map(({ active: _, ...item }) => item),
  notes: profile.notes,
  recipients: profile.recipients.map(({ id, email }) => ({ id, text: email })),
});

/** The file's items. A field that the file leaves out is taken from the form's item of the same name. */
function itemsOver(known: readonly ItemFormRow[], items: readonly ChecklistItem[], newId: () => string) {
  const namesakes = new Map(known.map((item) => [nameKey(item.label), item]));
  return items.map((item) => {
    const old = namesakes.get(nameKey(item.label));
    return old ? { ...itemOver(old, item), id: old.id } : definedIn({ ...item, id: newId() });
  });
}

function groupsOver(known: readonly Group[], groups: readonly ChecklistGroup[], newId: () => string) {
  return groups.map((group): Group => {
    const old = known.find(({ name }) => nameKey(name) === nameKey(group.name));
    const id = old?.id ?? newId();
    return group.times ? { ...group, times: group.times, id } : { times: [], ...old, ...group, id };
  });
}

/** The form with all that a file says in its place. */
export function withChecklist(form: ProfileForm, checklist: Checklist, newId: () => string): ProfileForm {
  const rows = (list: TextListName) => checklist[list]?.map((text) => ({ id: newId(), text })) ?? form[list];
  const groups = checklist.groups ? groupsOver(form.groups, checklist.groups, newId) : form.groups;
  return {
    name: checklist.name,
    location: checklist.location ?? form.location,
    users: rows('users'),
    groups,
    items: withGroupsSpelledAlike(itemsOver(form.items, checklist.items, newId), groups),
    notes: rows('notes'),
    recipients: rows('recipients'),
  };
}

/** Pasted items join the list, or take the place of their namesakes. */
export function withPasted(
  form: ProfileForm,
  pasted: readonly ChecklistItem[],
  newId: () => string,
): ProfileForm {
  const all = [...form.items, ...itemsOver(form.items, pasted, newId)];
  const items = [...new Map(all.map((item) => [nameKey(item.label), item])).values()];
  return { ...form, items: withGroupsSpelledAlike(items, form.groups) };
}

/** Why a profile cannot hold so many items or groups. */
export const countFault = (lists: { items: readonly ChecklistItem[]; groups?: readonly Group[] }) =>
  lengthFault('items', lists.items.length) ?? groupCountFault(lists);

/** With only what every checklist has: no groups, times, questions or cooling. */
const withoutExtras = (form: ProfileForm): ProfileForm => ({
  ...form,
  groups: [],
  items: form.items.map(({ id, label, low, high, unit }) => ({ id, label, low, high, unit })),
});

/** The practice profile has no claim on a name, so no file can replace it. */
export const realProfileNamed = <Listed extends ProfileHeading>(profiles: readonly Listed[], name: string) =>
  profiles.find((profile) => !profile.practice && nameKey(profile.name) === nameKey(name));

export type HeadingFaults = Partial<Record<'name' | 'location', Fault>>;

/** The form with its name and location tidied, or their faults. Its rows were checked as they were typed. */
export function checkHeading(form: ProfileForm): { form: ProfileForm } | { faults: HeadingFaults } {
  const name = profileNameField.safeParse(form.name);
  const location = locationField.safeParse(form.location);
  return name.success && location.success
    ? { form: { ...form, name: name.data, location: location.data } }
    : { faults: { name: faultOf(name), location: faultOf(location) } };
}

export const withoutRow = <Listed extends FormRow>(rows: readonly Listed[], id: string) =>
  rows.filter((row) => row.id !== id);

/** Inserts the row at this place, and removes any earlier copy of it. */
export function withRowAt<Listed extends FormRow>(rows: readonly Listed[], row: Listed, place: number) {
  const others = withoutRow(rows, row.id);
  return [...others.slice(0, place), row, ...others.slice(place)];
}

export function repeatFault(rows: readonly FormRow[], id: string, title: string): Fault | undefined {
  const key = nameKey(title);
  const repeated = rows.some((row) => row.id !== id && nameKey(titleOf(row)) === key);
  return repeated ? { code: 'inList' } : undefined;
}

export function checkTextRow(
  list: TextListName,
  rows: readonly TextFormRow[],
  { id, text }: TextFormRow,
): { row?: TextFormRow; fault?: Fault } {
  // What is stored already stays usable, even if it would not be taken today.
  if (rows.some((row) => row.id === id && row.text === text)) return { row: { id, text } };
  const checked = TEXT_FIELD[list].safeParse(text);
  const fault = faultOf(checked) ?? repeatFault(rows, id, text);
  return checked.success && !fault ? { row: { id, text: checked.data } } : { fault };
}

/** What the user is asked to confirm. */
export interface Proposal {
  checklist: Checklist;
  /** The profile of its name, as it was shown. */
  replaces: Profile | null;
  /** The groups, times, questions and cooling that the file does not mention are to go. */
  dropsExtras?: boolean;
}

export function proposedForm(
  { checklist, replaces, dropsExtras }: Proposal,
  newId: () => string,
): ProfileForm {
  const before = replaces ? formOf(replaces) : EMPTY_FORM;
  return withChecklist(dropsExtras ? withoutExtras(before) : before, checklist, newId);
}
