import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { Pending } from '../../components/Pending';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/Notice';
import type { ProfileHeading } from '../../domain/profile/profile';
import { nameKey } from '../../domain/basics/text';
import { useServices, useStored } from '../../hooks/useServices';

function describeLoss(
  { total, notBackedUp }: { total: number; notBackedUp: number },
  practice: boolean,
  t: TFunction,
) {
  if (total === 0) return t('profile.editor.noReadings');
  const loss = t('profile.delete.loss', { count: total });
  if (practice) return loss;
  if (notBackedUp >= total) return `${loss} ${t('profile.delete.noCopy')}`;
  if (notBackedUp === 0) return `${loss} ${t('profile.delete.allCopied')}`;
  return `${loss} ${t('profile.delete.someCopied', { count: notBackedUp })}`;
}

interface DeleteProfileDialogProps {
  profile: ProfileHeading;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteProfileDialog({ profile, onDeleted, onCancel }: DeleteProfileDialogProps) {
  const { t } = useTranslation();
  const { profileEditing } = useServices();
  const atStake = useStored(['record', 'backup'], ['atStake', profile.id], () =>
    profileEditing.readingsAtStake(profile.id),
  );
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const matches = nameKey(typed) === nameKey(profile.name);

  const removal = useMutation({ mutationFn: () => profileEditing.remove(profile.id), onSuccess: onDeleted });

  function confirm() {
    setTried(true);
    if (matches && atStake.data) removal.mutate();
  }

  return (
    <ConfirmDialog
      danger
      title={t('profile.entry.delete', { name: profile.name })}
      confirmLabel={t('profile.button.delete')}
      busy={removal.isPending}
      onConfirm={confirm}
      onCancel={() => removal.isPending || onCancel()}
    >
      {atStake.data ? (
        <AppText tone="muted">{describeLoss(atStake.data, profile.practice, t)}</AppText>
      ) : (
        <Pending query={atStake} />
      )}
      {!profile.practice && !!atStake.data?.othersNotBackedUp && (
        <AppText tone="muted">
          {t('profile.delete.others', { count: atStake.data.othersNotBackedUp })}
        </AppText>
      )}
      <Field
        label={t('profile.delete.name')}
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={tried && !matches ? t('profile.delete.wrongName', { name: profile.name }) : undefined}
        onChangeText={setTyped}
      />
      <ErrorNotice text={t('profile.delete.failed')} error={removal.error} />
    </ConfirmDialog>
  );
}
