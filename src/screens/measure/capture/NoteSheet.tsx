import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { NoteField } from '../../../components/NoteField';
import { Notice } from '../../../components/Notice';
import { PresetNotes } from '../../../components/PresetNotes';
import { ResultBadge } from '../../../components/ResultBadge';
import { StepSheet } from '../../../components/StepSheet';
import { Words } from '../../../components/Words';
import { formatAgainst } from '../../../domain/limits';
import { noteProblem } from '../../../domain/note';
import type { PresetNote } from '../../../domain/profile';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import type { StepProps } from './step';

const CORRECTIVE_QUESTION = 'Add corrective action?';

export function NoteSheet({
  draft,
  text,
  askedAgain,
  notes,
  frozen,
}: StepProps<'note'> & { notes: PresetNote[] }) {
  const { capture } = useServices().measuring;
  const { unit, date, time } = useDisplay();
  const failed = draft.result === 'F';
  const tone = failed ? 'fail' : 'ink';
  const typed = text.trim() !== '';

  return (
    <StepSheet
      firm
      frozen={frozen}
      title={failed ? CORRECTIVE_QUESTION : 'Add a note?'}
      onDismiss={capture.skip}
      // The field and Skip lie where Store was, so the tail of a double tap can never pick a preset.
      footer={
        <>
          {askedAgain && (
            <Notice
              look="caution"
              text={typed ? 'Skip the note you typed?' : CORRECTIVE_QUESTION}
              detail={typed ? 'It will not be kept.' : 'A failed reading should say what was done.'}
            />
          )}
          <NoteField text={text} onChange={capture.type} />
          <ButtonRow>
            <Button
              large
              look={typed || failed ? 'outline' : 'main'}
              label={askedAgain ? 'Skip anyway' : 'Skip'}
              onPress={capture.skip}
            />
            {typed && (
              <Button large label="Save note" disabled={!!noteProblem(text)} onPress={capture.saveNote} />
            )}
          </ButtonRow>
        </>
      }
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        <ResultBadge result={draft.result} />
        <Words kind="title" tone={tone} className="min-w-[6rem] flex-1">
          {draft.label}
        </Words>
        <Words kind="lead" tone={tone}>
          {formatAgainst(draft.value, draft, unit)}
        </Words>
      </View>
      {/* After a restart, this may be someone else's reading from another day. */}
      <Words kind="caption" tone="muted">
        {draft.userName} · {date(draft)} {time(draft)}
      </Words>
      {!failed && (
        <Button
          look="outline"
          className="self-start"
          icon="undo"
          label="Cancel reading"
          onPress={capture.cancel}
        />
      )}
      <PresetNotes notes={notes} onPick={capture.saveNote} />
    </StepSheet>
  );
}
