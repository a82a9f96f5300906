import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { StepSheet } from '../../components/StepSheet';
import { AppText } from '../../components/AppText';
import type { ChecklistGroup } from '../../domain/checklist/checklist';
import type { ProfileForm } from '../../domain/checklist/form';
import { allGroups } from '../../domain/checklist/group';
import { MOST_ENTRIES } from '../../domain/basics/fields';
import { describeSchedule } from '../../language/checklist';
import { WrongClockNotice } from '../shared/backup/WrongClockNotice';
import { GroupSheet } from './GroupSheet';
import { KitchenZone } from './KitchenZone';

interface GroupsSheetProps {
  /** Undefined for a new profile. */
  profileId?: string;
  form: ProfileForm;
  onChange(form: ProfileForm): void;
  onClose(): void;
}

export function GroupsSheet({ profileId, form, onChange, onClose }: GroupsSheetProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<{ group: ChecklistGroup | null }>();
  const groups = allGroups(form);
  const sizeOf = ({ name }: ChecklistGroup) => form.items.filter(({ group }) => group === name).length;

  if (open)
    return (
      <GroupSheet
        form={form}
        group={open.group}
        onDone={(changed) => {
          onChange(changed);
          setOpen(undefined);
        }}
      />
    );
  return (
    <StepSheet
      title={t('profile.groups.title')}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button
            look="outline"
            icon="add"
            label={t('profile.groups.add')}
            disabled={groups.length >= MOST_ENTRIES.groups}
            onPress={() => setOpen({ group: null })}
          />
          <Button label={t('profile.button.close')} onPress={onClose} />
        </ButtonRow>
      }
    >
      <AppText tone="muted">{t('profile.groups.text')}</AppText>
      <WrongClockNotice />
      {profileId && <KitchenZone profileId={profileId} />}
      {groups.map((group) => (
        <ListRow
          key={group.name}
          title={group.name}
          detail={`${t('checklist.count.items', { count: sizeOf(group) })}, ${describeSchedule(group, t)}`}
          onPress={() => setOpen({ group })}
        />
      ))}
    </StepSheet>
  );
}
