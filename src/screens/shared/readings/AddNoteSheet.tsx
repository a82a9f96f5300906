import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components/Button';
import { DiscardDialog } from '../../../components/ConfirmDialog';
import { ErrorNotice } from '../../../components/Notice';
import { ListRow } from '../../../components/ListRow';
import { NoteField } from '../../../components/NoteField';
import { StepSheet } from '../../../components/StepSheet';
import { noteProblem } from '../../../domain/readings/note';
import type { Profile } from '../../../domain/profile/profile';
import { joinNote } from '../../../domain/readings/reading';
import { useServices } from '../../../hooks/useServices';
import { useSigner } from './useSigner';

interface AddNoteSheetProps {
  /** The entry that the note is about. */
  about: string;
  /** That entry began a cooling batch, and is not a reading. */
  ofBatch?: boolean;
  /** The note will close an open fail. */
  corrective?: boolean;
  profile: Profile;
  onClose(): void;
}

/** A later note cannot be taken back, so a preset is only selected until Save note. */
export function AddNoteSheet({ about, ofBatch, corrective, profile, onClose }: AddNoteSheetProps) {
  const { t } = useTranslation();
  const { readings, batches } = useServices();
  const { picker, signed } = useSigner(profile);
  const [presets, setPresets] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const text = joinNote(...presets, typed);
  const leave = () => (typed.trim() ? setDiscarding(true) : onClose());
  const addNote: typeof readings.addNote = ofBatch ? batches.addNote : readings.addNote;
  const save = useMutation({ mutationFn: addNote, onSuccess: onClose });

  const toggle = (preset: string) =>
    setPresets(presets.includes(preset) ? presets.filter((one) => one !== preset) : [...presets, preset]);

  return (
    <>
      <StepSheet
        title={t(corrective ? 'readings.note.addAction' : 'readings.note.add')}
        onDismiss={leave}
        footer={
          <>
            <ErrorNotice error={save.error} />
            <NoteField text={typed} onChange={setTyped} />
            <ButtonRow>
              <Button look="outline" label={t('common.cancel')} onPress={leave} />
              <Button
                label={t('readings.note.save')}
                disabled={!text || !!noteProblem(typed)}
                busy={save.isPending}
                onPress={() =>
                  text && signed((by) => save.mutate({ profileId: profile.id, about, by, text }))
                }
              />
            </ButtonRow>
          </>
        }
      >
        {picker}
        {profile.notes.map((preset) => (
          <ListRow
            key={preset.id}
            title={preset.text}
            choice={{ role: 'checkbox', checked: presets.includes(preset.text) }}
            onPress={() => toggle(preset.text)}
          />
        ))}
      </StepSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
