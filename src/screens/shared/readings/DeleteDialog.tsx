import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Chips } from '../../../components/Chip';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice } from '../../../components/Notice';
import { Field } from '../../../components/Field';
import type { DeletionDetails } from '../../../domain/journal/amendments';
import { noteProblem } from '../../../domain/readings/note';
import type { Profile } from '../../../domain/profile/profile';
import { tidy } from '../../../domain/basics/text';
import { describeProblem } from '../../../language/errors';
import { useSigner } from './useSigner';

const USUAL_REASONS = {
  reading: ['wrongItem', 'duplicate', 'notInFood'],
  measurement: ['mistyped', 'wrongBatch', 'notInFood'],
} as const;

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
  const reasonCode = USUAL_REASONS[noun].find((code) => t(`readings.reason.${code}`) === reason);
  const problem =
    needsReason && !reason ? t('readings.delete.needsReason') : describeProblem(noteProblem(typed), t);
  const remove = useMutation({
    mutationFn: (by: string) => write(reasonCode ? { by, reasonCode } : { by, reason }),
    onSuccess: onDeleted,
  });
  return (
    <ConfirmDialog
      danger
      firm={!!reason}
      title={t(`readings.delete.title.${noun}`)}
      text={text}
      confirmLabel={t(`readings.delete.confirm.${noun}`)}
      busy={remove.isPending}
      onConfirm={() => (problem ? setTried(true) : signed(remove.mutate))}
      onCancel={onCancel}
    >
      <ErrorNotice text={t('readings.delete.failed')} error={remove.error} />
      {picker}
      <Field
        label={t('readings.delete.reason')}
        returnKeyType="done"
        value={typed}
        error={tried || reason ? problem : undefined}
        onChangeText={setTyped}
      />
      <Chips label={t('readings.delete.usualReasons')}>
        {USUAL_REASONS[noun].map((code) => (
          <Chip
            key={code}
            label={t(`readings.reason.${code}`)}
            selected={code === reasonCode}
            onPress={() => setTyped(t(`readings.reason.${code}`))}
          />
        ))}
      </Chips>
    </ConfirmDialog>
  );
}
