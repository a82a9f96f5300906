import { useState } from 'react';

import { Button } from '../../../components/Button';
import { useToast } from '../../../components/useToast';
import { formatAgainst } from '../../../domain/basics/limits';
import { fullLabel } from '../../../domain/basics/text';
import { answerProblem, noteProblem } from '../../../domain/readings/note';
import { useSelection, type Draft } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { useDisplay } from '../../../hooks/useSettings';
import { DeleteDialog } from '../../shared/readings/DeleteDialog';

/** A fail cannot be cancelled, but one that was a mistake can be deleted as it is stored. */
export function WrongReading({ draft }: { draft: Draft }) {
  const { capture } = useServices().measuring;
  const { profile } = useSelection();
  const { t, unit } = useDisplay();
  const reading = `${fullLabel(draft)}, ${formatAgainst(draft.value, draft, unit)}`;
  const toast = useToast();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        look="quiet"
        icon="undo"
        label={t('measuring.wrong.label')}
        className="-mr-3"
        disabled={!!(noteProblem(draft.typed) ?? answerProblem(draft.answer ?? ''))}
        onPress={() => setOpen(true)}
      />
      {open && profile && (
        <DeleteDialog
          needsReason
          noun={draft.entry.kind === 'reading' ? 'reading' : 'measurement'}
          text={t('measuring.wrong.text', { reading })}
          profile={profile}
          write={(details) => new Promise((done) => capture.storeDeleted(details, done))}
          onDeleted={() => toast(t('measuring.wrong.deleted', { reading }))}
          onCancel={() => setOpen(false)}
        />
      )}
    </>
  );
}
