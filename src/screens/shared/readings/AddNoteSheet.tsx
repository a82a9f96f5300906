import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { NoteField } from '../../../components/NoteField';
import { noteProblem } from '../../../domain/readings/note';
import type { Profile } from '../../../domain/profile/profile';
import { joinNote } from '../../../domain/readings/reading';
import { useServices } from '../../../hooks/useServices';
import { SigningSheet } from '../day/SigningSheet';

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
  const [presets, setPresets] = useState<string[]>([]);
  const [typed, setTyped] = useState('');
  const text = joinNote(...presets, typed);
  const addNote: typeof readings.addNote = ofBatch ? batches.addNote : readings.addNote;

  const toggle = (preset: string) =>
    setPresets(presets.includes(preset) ? presets.filter((one) => one !== preset) : [...presets, preset]);

  return (
    <SigningSheet
      profile={profile}
      title={t(corrective ? 'readings.note.addAction' : 'readings.note.add')}
      submitLabel={t('readings.note.save')}
      disabled={!text || !!noteProblem(typed)}
      unsaved={!!typed.trim()}
      footer={<NoteField text={typed} onChange={setTyped} />}
      write={(by) => addNote({ profileId: profile.id, about, by, text: text! })}
      onClose={onClose}
    >
      {profile.notes.map((preset) => (
        <ListRow
          key={preset.id}
          title={preset.text}
          choice={{ role: 'checkbox', checked: presets.includes(preset.text) }}
          onPress={() => toggle(preset.text)}
        />
      ))}
    </SigningSheet>
  );
}
