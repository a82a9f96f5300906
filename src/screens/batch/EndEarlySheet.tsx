import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import type { Batch } from '../../domain/cooling/batch';
import { batchTitle } from '../../domain/cooling/words';
import { noteProblem } from '../../domain/readings/note';
import type { Profile } from '../../domain/profile/profile';
import { tidy } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
import { SigningSheet } from '../shared/day/SigningSheet';

const REASONS = ['Discarded', 'Reheated', 'Served', 'Started by mistake'];

export function EndEarlySheet({
  batch,
  profile,
  onClose,
}: {
  batch: Batch;
  profile: Profile;
  onClose(): void;
}) {
  const { batches } = useServices();
  const [typed, setTyped] = useState('');
  const [reason, problem] = [tidy(typed), noteProblem(typed)];
  return (
    <SigningSheet
      profile={profile}
      title="End this batch early?"
      text={`${batchTitle(batch)} will be no pass. It prints among the fails, with this reason.`}
      confirmLabel="End batch"
      disabled={!reason || !!problem}
      field={
        <Field label="Reason" returnKeyType="done" value={typed} error={problem} onChangeText={setTyped} />
      }
      write={(by) => batches.end(batch, by, reason)}
      onDone={onClose}
    >
      <Chips label="Usual reasons">
        {REASONS.map((usual) => (
          <Chip key={usual} label={usual} selected={usual === reason} onPress={() => setTyped(usual)} />
        ))}
      </Chips>
    </SigningSheet>
  );
}
