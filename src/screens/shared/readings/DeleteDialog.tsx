import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { Chips } from '../../../components/Chips';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Field } from '../../../components/Field';
import type { DeletionDetails } from '../../../domain/journal/amendments';
import { noteProblem } from '../../../domain/readings/note';
import { REASON_WORDS, type ReasonCode } from '../../../domain/readings/remarks';
import type { Profile } from '../../../domain/profile/profile';
import { tidy } from '../../../domain/basics/text';
import { describeProblem } from '../../../language/errors';
import { useSigner } from './useSigner';

const USUAL_REASONS = {
  reading: ['wrongItem', 'duplicate', 'notInFood'],
  measurement: ['mistyped', 'wrongBatch', 'notInFood'],
} satisfies Record<string, ReasonCode[]>;

interface DeleteDialogProps {
  noun: keyof typeof USUAL_REASONS;
  /** What deleting it will do. */
  text: string;
  needsReason?: boolean;
  profile: Profile;
  write(details: DeletionDetails): Promise<void>;
  onDeleted(): void;
  onCancel(): void;
}

export function DeleteDialog({
  noun,
  text,
  needsReason,
  profile,
  write,
  onDeleted,
  onCancel,
}: DeleteDialogProps) {
  const { t } = useTranslation();
  const { picker, signed } = useSigner(profile);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const reason = tidy(typed) || undefined;
  const reasonCode = USUAL_REASONS[noun].find((code) => REASON_WORDS[code] === reason);
  const problem =
    needsReason && !reason ? 'Pick a reason, or type one' : describeProblem(noteProblem(typed), t);
  const remove = useMutation({
    mutationFn: (by: string) => write(reasonCode ? { by, reasonCode } : { by, reason }),
    onSuccess: onDeleted,
  });
  return (
    <ConfirmDialog
      danger
      firm={!!reason}
      title={`Delete this ${noun}?`}
      text={text}
      confirmLabel={`Delete ${noun}`}
      busy={remove.isPending}
      onConfirm={() => (problem ? setTried(true) : signed(remove.mutate))}
      onCancel={onCancel}
    >
      <ErrorNotice text="Not deleted" error={remove.error} />
      {picker}
      <Field
        label="Reason"
        returnKeyType="done"
        value={typed}
        error={tried || reason ? problem : undefined}
        onChangeText={setTyped}
      />
      <Chips label="Usual reasons">
        {USUAL_REASONS[noun].map((code) => (
          <Chip
            key={code}
            label={REASON_WORDS[code]}
            selected={code === reasonCode}
            onPress={() => setTyped(REASON_WORDS[code])}
          />
        ))}
      </Chips>
    </ConfirmDialog>
  );
}
