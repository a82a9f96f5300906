import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Chips } from '../../components/Chip';
import { Field } from '../../components/Field';
import type { Batch } from '../../domain/cooling/batch';
import { END_REASONS, type EndReason } from '../../domain/cooling/entries';
import { noteProblem } from '../../domain/readings/note';
import type { Profile } from '../../domain/profile/profile';
import { tidy } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
import { batchTitle } from '../../language/cooling';
import { describeProblem } from '../../language/errors';
import { SigningSheet } from '../shared/day/SigningSheet';

export function EndEarlySheet({
  batch,
  profile,
  onClose,
}: {
  batch: Batch;
  profile: Profile;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { batches } = useServices();
  const [typed, setTyped] = useState('');
  const [reasonCode, setReasonCode] = useState<EndReason>();
  const [reason, problem] = [tidy(typed), describeProblem(noteProblem(typed), t)];
  return (
    <SigningSheet
      profile={profile}
      title={t('cooling.end.title')}
      text={t('cooling.end.effect', { label: batchTitle(batch) })}
      confirmLabel={t('cooling.end.confirm')}
      disabled={!reasonCode && (!reason || !!problem)}
      field={
        <Field
          label={t('cooling.end.reason')}
          returnKeyType="done"
          value={reasonCode ? t(`cooling.reason.${reasonCode}`) : typed}
          error={reasonCode ? undefined : problem}
          onChangeText={(text) => {
            setReasonCode(undefined);
            setTyped(text);
          }}
        />
      }
      write={(by) => batches.end(batch.id, by, reasonCode ? { reasonCode } : { reason })}
      onDone={onClose}
    >
      <Chips label={t('cooling.end.usualReasons')}>
        {END_REASONS.map((code) => (
          <Chip
            key={code}
            label={t(`cooling.reason.${code}`)}
            selected={code === reasonCode}
            onPress={() => setReasonCode(code)}
          />
        ))}
      </Chips>
    </SigningSheet>
  );
}
