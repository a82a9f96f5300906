import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips, ToggleChip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { ChecklistGroup } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { WEEK } from '../../domain/checklist/group';
import { groupDraftOf, withGroupDraft, withoutGroup } from '../../domain/checklist/groupDraft';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { useServices } from '../../hooks/useServices';
import { describeFault, nameDays } from '../../language/checklist';
import { DeleteButton } from './DeleteButton';

const toggled = <Value,>(values: Value[], value: Value) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

interface GroupSheetProps {
  form: ProfileForm;
  /** Null for a new one. */
  group: ChecklistGroup | null;
  /** Is given the form as it was, after Cancel. */
  onDone(form: ProfileForm): void;
}

export function GroupSheet({ form, group, onDone }: GroupSheetProps) {
  const { t } = useTranslation();
  const { newId } = useServices().profileEditing;
  const [original] = useState(() => groupDraftOf(form, group));
  const [draft, setDraft] = useState(original);
  const [tried, setTried] = useState(false);
  const checked = withGroupDraft(form, group, draft, newId);
  const faults = tried ? checked.faults : {};
  useCloseWarning(draft !== original);

  return (
    <FormSheet
      title={group ? t('profile.groups.edit') : t('profile.groups.new')}
      submitLabel={t('profile.button.done')}
      unsaved={draft !== original}
      onSubmit={() => (checked.form ? onDone(checked.form) : setTried(true))}
      onClose={() => onDone(form)}
    >
      <Field
        label={t('profile.groups.name')}
        autoFocus={!group}
        value={draft.name}
        error={describeFault(faults.name, t)}
        onChangeText={(name) => setDraft({ ...draft, name })}
      />
      <Field
        label={t('profile.groups.times')}
        placeholder={t('profile.groups.noTimes')}
        hint={t('profile.groups.timesHint')}
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.times}
        error={describeFault(faults.times, t)}
        onChangeText={(times) => setDraft({ ...draft, times })}
      />
      <Section title={t('profile.groups.days')}>
        <Chips label={t('profile.groups.days')}>
          {WEEK.map((day) => (
            <ToggleChip
              key={day}
              label={nameDays([day], t)}
              on={draft.days.includes(day)}
              onPress={() => setDraft({ ...draft, days: toggled(draft.days, day) })}
            />
          ))}
        </Chips>
        {!!faults.days && <Notice look="alarm" text={describeFault(faults.days, t)} />}
      </Section>
      {form.items.length > 0 && (
        <Section title={t('profile.list.items.title')}>
          <Chips label={t('profile.groups.items')}>
            {form.items.map(({ id, label }) => (
              <ToggleChip
                key={id}
                label={label}
                on={draft.itemIds.includes(id)}
                onPress={() => setDraft({ ...draft, itemIds: toggled(draft.itemIds, id) })}
              />
            ))}
          </Chips>
        </Section>
      )}
      {group && (
        <DeleteButton
          label={t('profile.groups.delete')}
          name={group.name}
          consequence={t('profile.groups.deleteText')}
          onDelete={() => onDone(withoutGroup(form, group))}
        />
      )}
    </FormSheet>
  );
}
