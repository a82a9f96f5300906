import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { Notice } from '../../components/Notice';
import { noteProblem } from '../../domain/note';
import type { Profile } from '../../domain/profile';
import { tidy } from '../../domain/text';
import { useServices } from '../../hooks/useServices';
import { useSigner } from './useSigner';

const REASONS = ['Wrong item', 'Duplicate', 'Probe not in the food'];

interface DeleteDialogProps {
  about: string;
  profile: Profile;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteDialog({ about, profile, onDeleted, onCancel }: DeleteDialogProps) {
  const { readings } = useServices();
  const { picker, signed } = useSigner(profile);
  const [typed, setTyped] = useState('');
  const problem = noteProblem(typed);
  const reason = tidy(typed) || undefined;
  const remove = useMutation({ mutationFn: readings.remove, onSuccess: onDeleted });
  return (
    <ConfirmDialog
      danger
      firm={!!reason}
      title="Delete this reading?"
      text="It leaves the list and the CSV for good. The print still shows it, with who deleted it and why."
      confirmLabel="Delete reading"
      busy={remove.isPending}
      onConfirm={() =>
        !problem && signed((by) => remove.mutate({ profileId: profile.id, about, by, reason }))
      }
      onCancel={onCancel}
    >
      {remove.error && <Notice look="alarm" text="Not deleted" detail={remove.error.message} />}
      {picker}
      <Field label="Reason" returnKeyType="done" value={typed} error={problem} onChangeText={setTyped} />
      <Chips label="Usual reasons">
        {REASONS.map((usual) => (
          <Chip key={usual} label={usual} selected={usual === reason} onPress={() => setTyped(usual)} />
        ))}
      </Chips>
    </ConfirmDialog>
  );
}
