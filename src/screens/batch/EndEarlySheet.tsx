import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Chips } from '../../components/Chip';
import { NoteField } from '../../components/NoteField';
import type { Batch } from '../../domain/cooling/batch';
import { END_REASONS } from '../../domain/cooling/entries';
import { noteProblem } from '../../domain/readings/note';
import type { Profile } from '../../domain/profile/profile';
import { tidy } from '../../domain/basics/text';
import { useServices } from '../../hooks/useServices';
import { batchTitle } from '../../language/cooling';
import { SigningSheet } from '../shared/day/SigningSheet';

interface EndEarlySheetProps {
  batch: Batch;
  profile: Profile;
  onClose(): void;
}

export function EndEarlySheet({ batch, ...sheet }: EndEarlySheetProps) {
  const { t } = useTranslation();
  const { batches } = useServices();
  const [typed, setTyped] = useState('');
  const reason = tidy(typed);
  const reasonCode = END_REASONS.find((code) => t(`cooling.reason.${code}`) === reason);
  return (
    <SigningSheet
      {...sheet}
      title={t('cooling.end.title')}
      text={t('cooling.end.effect', { label: batchTitle(batch) })}
      submitLabel={t('cooling.end.confirm')}
      disabled={!reason || !!noteProblem(typed)}
      unsaved={!!reason && !reasonCode}
      footer={<NoteField label={t('cooling.end.reason')} text={typed} onChange={setTyped} />}
      write={(by) => batches.end(batch.id, by, reasonCode ? { reasonCode } : { reason })}
    >
      <Chips label={t('cooling.end.usualReasons')}>
        {END_REASONS.map((code) => t(`cooling.reason.${code}`)).map((usual) => (
          <Chip key={usual} label={usual} selected={usual === reason} onPress={() => setTyped(usual)} />
        ))}
      </Chips>
    </SigningSheet>
  );
}
