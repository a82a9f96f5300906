import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { NoteField } from '../../components/NoteField';
import { Notice } from '../../components/Notice';
import { PresetNotes } from '../../components/PresetNotes';
import { StepSheet } from '../../components/StepSheet';
import { noteProblem } from '../../domain/note';
import type { PresetNote } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface AddNoteSheetProps {
  readingId: string;
  presets: PresetNote[];
  onClose(): void;
}

export function AddNoteSheet({ readingId, presets, onClose }: AddNoteSheetProps) {
  const { readings } = useServices();
  const [text, setText] = useState('');
  const [discarding, setDiscarding] = useState(false);
  const typed = text.trim() !== '';
  const leave = () => (typed ? setDiscarding(true) : onClose());
  const save = useAction(async (preset: string = '') => {
    if (noteProblem(text)) return;
    await readings.addNote(readingId, preset, text);
    onClose();
  });

  return (
    <>
      <StepSheet
        title="Add note"
        onDismiss={leave}
        footer={
          <>
            {save.error && <Notice look="alarm" text="Not saved" detail={save.error} />}
            <NoteField text={text} onChange={setText} />
            <ButtonRow>
              <Button look="outline" label="Cancel" onPress={leave} />
              <Button
                label="Save note"
                disabled={!typed || !!noteProblem(text)}
                busy={save.busy}
                onPress={save.run}
              />
            </ButtonRow>
          </>
        }
      >
        <PresetNotes notes={presets} onPick={save.run} />
      </StepSheet>
      {discarding && <DiscardDialog onDiscard={onClose} onKeep={() => setDiscarding(false)} />}
    </>
  );
}
