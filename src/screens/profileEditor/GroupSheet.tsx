import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { Chips, ToggleChip } from '../../components/Chip';
import { ConfirmDialog, DiscardDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StepSheet } from '../../components/StepSheet';
import type { ChecklistGroup } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { WEEK, type GroupFaults } from '../../domain/checklist/group';
import {
  groupDraftOf,
  withGroupDraft,
  withoutGroup,
  type GroupDraft,
} from '../../domain/checklist/groupDraft';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { useServices } from '../../hooks/useServices';
import { describeFault, nameDays } from '../../language/checklist';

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
  const [faults, setFaults] = useState<GroupFaults>({});
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const unsaved = draft !== original;
  useCloseWarning(unsaved);
  const dismiss = () => (unsaved ? setQuestion('discard') : onDone(form));

  function change<Key extends keyof GroupDraft>(key: Key, value: GroupDraft[Key]) {
    setDraft({ ...draft, [key]: value });
    setFaults({ ...faults, [key]: undefined });
  }

  function submit() {
    const checked = withGroupDraft(form, group, draft, newId);
    if (checked.form) onDone(checked.form);
    else setFaults(checked.faults);
  }

  return (
    <>
      <StepSheet
        title={group ? t('profile.groups.edit') : t('profile.groups.new')}
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label={t('common.cancel')} onPress={dismiss} />
            <Button label={t('profile.button.done')} onPress={submit} />
          </ButtonRow>
        }
      >
        <Field
          label={t('profile.groups.name')}
          autoFocus={!group}
          value={draft.name}
          error={describeFault(faults.name, t)}
          onChangeText={(name) => change('name', name)}
        />
        <Field
          label={t('profile.groups.times')}
          placeholder={t('profile.groups.noTimes')}
          hint={t('profile.groups.timesHint')}
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.times}
          error={describeFault(faults.times, t)}
          onChangeText={(times) => change('times', times)}
        />
        <Section title={t('profile.groups.days')}>
          <Chips label={t('profile.groups.days')}>
            {WEEK.map((day) => (
              <ToggleChip
                key={day}
                label={nameDays([day], t)}
                on={draft.days.includes(day)}
                onPress={() => change('days', toggled(draft.days, day))}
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
                  onPress={() => change('itemIds', toggled(draft.itemIds, id))}
                />
              ))}
            </Chips>
          </Section>
        )}
        {group && (
          <Button
            look="quiet"
            icon="delete-outline"
            label={t('profile.groups.delete')}
            onPress={() => setQuestion('delete')}
          />
        )}
      </StepSheet>
      {question === 'discard' && (
        <DiscardDialog onDiscard={() => onDone(form)} onKeep={() => setQuestion(null)} />
      )}
      {question === 'delete' && group && (
        <ConfirmDialog
          danger
          title={t('profile.entry.delete', { name: group.name })}
          text={t('profile.groups.deleteText')}
          confirmLabel={t('profile.button.delete')}
          onConfirm={() => onDone(withoutGroup(form, group))}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}
