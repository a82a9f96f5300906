import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import type { Batch } from '../../domain/cooling/batch';
import { END_REASONS } from '../../domain/cooling/entries';
import { batchTitle, END_WORDS } from '../../domain/cooling/words';
import { noteProblem } from '../../domain/readings/note';
import type { Profile } from '../../domain/profile/profile';
import { tidy } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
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
  const [reason, problem] = [tidy(typed), describeProblem(noteProblem(typed), t)];
  const reasonCode = END_REASONS.find((code) => END_WORDS[code] === reason);
  return (
    <SigningSheet
      profile={profile}
      title="End this batch early?"
      text={`${batchTitle(batch)} will count as failed, with this reason.`}
      confirmLabel="End batch"
      disabled={!reason || !!problem}
      field={
        <Field label="Reason" returnKeyType="done" value={typed} error={problem} onChangeText={setTyped} />
      }
      write={(by) => batches.end(batch.id, by, reasonCode ? { reasonCode } : { reason })}
      onDone={onClose}
    >
      <Chips label="Usual reasons">
        {END_REASONS.map((code) => (
          <Chip
            key={code}
            label={END_WORDS[code]}
            selected={code === reasonCode}
            onPress={() => setTyped(END_WORDS[code])}
          />
        ))}
      </Chips>
    </SigningSheet>
  );
}
