import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Chip } from '../../../components/Chip';
import { Chips } from '../../../components/Chips';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { noteProblem } from '../../../domain/readings/note';
import type { Profile } from '../../../domain/profile/profile';
import { tidy } from '../../../domain/basics/text';
import { useSigner } from './useSigner';

interface DeleteDialogProps {
  noun: string;
  /** What deleting it will do. */
  text: string;
  reasons: string[];
  profile: Profile;
  write(by: string, reason?: string): Promise<void>;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteDialog({
  noun,
  text,
  reasons,
  profile,
  write,
  onDeleted,
  onCancel,
}: DeleteDialogProps) {
  const { picker, signed } = useSigner(profile);
  const [typed, setTyped] = useState('');
  const problem = noteProblem(typed);
  const reason = tidy(typed) || undefined;
  const remove = useMutation({ mutationFn: (by: string) => write(by, reason), onSuccess: onDeleted });
  return (
    <ConfirmDialog
      danger
      firm={!!reason}
      title={`Delete this ${noun}?`}
      text={text}
      confirmLabel={`Delete ${noun}`}
      busy={remove.isPending}
      onConfirm={() => !problem && signed(remove.mutate)}
      onCancel={onCancel}
    >
      {remove.error && <Notice look="alarm" text="Not deleted" detail={remove.error.message} />}
      {picker}
      <Field label="Reason" returnKeyType="done" value={typed} error={problem} onChangeText={setTyped} />
      <Chips label="Usual reasons">
        {reasons.map((usual) => (
          <Chip key={usual} label={usual} selected={usual === reason} onPress={() => setTyped(usual)} />
        ))}
      </Chips>
    </ConfirmDialog>
  );
}
