import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { Pending } from '../../components/Pending';
import { AppText } from '../../components/AppText';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { ProfileHeading } from '../../domain/profile/profile';
import { counted, nameKey } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';

function describeLoss({ total, notBackedUp }: { total: number; notBackedUp: number }, practice: boolean) {
  if (total === 0) return 'It has no readings.';
  const loss = `This removes its ${counted(total, 'reading')} from this device for good.`;
  if (practice) return loss;
  if (notBackedUp >= total) return `${loss} There is no other copy.`;
  if (notBackedUp === 0) return `${loss} A backup has them all.`;
  return `${loss} With no other copy: ${counted(notBackedUp, 'reading')}. A backup has the rest.`;
}

interface DeleteProfileDialogProps {
  profile: ProfileHeading;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteProfileDialog({ profile, onDeleted, onCancel }: DeleteProfileDialogProps) {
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
      title={`Delete ${profile.name}?`}
      confirmLabel="Delete"
      busy={removal.isPending}
      onConfirm={confirm}
      onCancel={() => removal.isPending || onCancel()}
    >
      {atStake.data ? (
        <AppText tone="muted">{describeLoss(atStake.data, profile.practice)}</AppText>
      ) : (
        <Pending query={atStake} />
      )}
      {!profile.practice && !!atStake.data?.othersNotBackedUp && (
        <AppText tone="muted">
          {`Also lost, with no other copy: ${counted(atStake.data.othersNotBackedUp, 'record')} of cooling, checks or notes.`}
        </AppText>
      )}
      <Field
        label="Type the profile's name"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        error={tried && !matches ? `Type “${profile.name}” to delete it` : undefined}
        onChangeText={setTyped}
      />
      <ErrorNotice text="Not deleted" error={removal.error} />
    </ConfirmDialog>
  );
}
