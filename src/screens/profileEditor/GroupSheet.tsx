import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chips, ToggleChip } from '../../components/Chips';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { StepSheet } from '../../components/StepSheet';
import type { ChecklistGroup } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { WEEK, writtenDay, type GroupFaults } from '../../domain/checklist/group';
import {
  groupDraftOf,
  withGroupDraft,
  withoutGroup,
  type GroupDraft,
} from '../../domain/checklist/groupDraft';
import { useCloseWarning } from '../../hooks/useCloseWarning';
import { useServices } from '../../hooks/useServices';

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
        title={group ? 'Edit group' : 'New group'}
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label="Cancel" onPress={dismiss} />
            <Button label="Done" onPress={submit} />
          </ButtonRow>
        }
      >
        <Field
          label="Group name"
          autoFocus={!group}
          value={draft.name}
          error={faults.name}
          onChangeText={(name) => change('name', name)}
        />
        <Field
          label="Times"
          placeholder="None"
          hint="Such as 7:00, 12:00, 10pm"
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.times}
          error={faults.times}
          onChangeText={(times) => change('times', times)}
        />
        <Section title="Days">
          <Chips label="Days">
            {WEEK.map((day) => (
              <ToggleChip
                key={day}
                label={writtenDay(day)}
                on={draft.days.includes(day)}
                onPress={() => change('days', toggled(draft.days, day))}
              />
            ))}
          </Chips>
          {!!faults.days && <Notice look="alarm" text={faults.days} />}
        </Section>
        {form.items.length > 0 && (
          <Section title="Items">
            <Chips label="Items in the group">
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
            label="Delete group"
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
          title={`Delete ${group.name}?`}
          text="Its items stay, with no set times."
          confirmLabel="Delete"
          onConfirm={() => onDone(withoutGroup(form, group))}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}
