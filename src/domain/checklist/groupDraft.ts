// A group while it stands in the editor's fields.
import { nameKey } from '../basics/text';
import { definedIn, type ChecklistGroup } from './checklist';
import type { ProfileForm } from './form';
import { allGroups, checkGroup, WEEK, writtenDays, writtenTime, type GroupFaults } from './group';

export interface GroupDraft {
  name: string;
  times: string;
  days: number[];
  itemIds: string[];
}

const isNamed = (name: string | undefined, group: ChecklistGroup | null) =>
  !!name && !!group && nameKey(name) === nameKey(group.name);

/** `group` is null for a new one. */
export const groupDraftOf = ({ items }: ProfileForm, group: ChecklistGroup | null): GroupDraft => ({
  name: group?.name ?? '',
  times: group?.times?.map(writtenTime).join(', ') ?? '',
  days: group?.days ?? WEEK,
  itemIds: items.filter((item) => isNamed(item.group, group)).map(({ id }) => id),
});

/** Its items stay, in no group. */
export const withoutGroup = (form: ProfileForm, group: ChecklistGroup | null): ProfileForm => ({
  ...form,
  groups: form.groups.filter(({ name }) => !isNamed(name, group)),
  items: form.items.map((item) =>
    isNamed(item.group, group) ? definedIn({ ...item, group: undefined }) : item,
  ),
});

/** The form with the draft in the place of `old`, or the draft's faults. */
export function withGroupDraft(
  form: ProfileForm,
  old: ChecklistGroup | null,
  draft: GroupDraft,
  newId: () => string,
): { form?: ProfileForm; faults: GroupFaults } {
  const { group, faults } = checkGroup({ ...draft, days: writtenDays(draft.days) });
  const rest = withoutGroup(form, old);
  if (allGroups(rest).some((other) => isNamed(draft.name, other))) faults.name = { code: 'inList' };
  if (!group || faults.name) return { faults };

  const listed = form.groups.find(({ name }) => isNamed(name, old));
  const saved = { times: [], ...group, id: listed?.id ?? newId() };
  const members = new Set(draft.itemIds);
  return {
    faults,
    form: {
      ...form,
      groups: listed
        ? form.groups.map((other) => (other === listed ? saved : other))
        : [...form.groups, saved],
      items: rest.items.map((item) => (members.has(item.id) ? { ...item, group: group.name } : item)),
    },
  };
}
