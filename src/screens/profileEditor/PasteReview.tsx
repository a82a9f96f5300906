import { useMemo, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Notice } from '../../components/Notice';
import { differences } from '../../domain/checklist/differences';
import { countFault, withPasted, type ProfileForm } from '../../domain/checklist/form';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useServices } from '../../hooks/useServices';
import { ChangeList } from '../shared/checklist/ChangeList';
import { SpreadsheetReview } from '../shared/checklist/SpreadsheetReview';
import { useSpreadsheet } from '../shared/checklist/useSpreadsheet';

interface PasteReviewProps {
  form: ProfileForm;
  spreadsheet: Spreadsheet;
  onConfirm(form: ProfileForm): void;
  onCancel(): void;
}

export function PasteReview({ form, spreadsheet, onConfirm, onCancel }: PasteReviewProps) {
  const { newId } = useServices().profileEditing;
  const state = useSpreadsheet(spreadsheet);
  const [asking, setAsking] = useState(false);
  const after = useMemo(() => withPasted(form, state.items, newId), [form, state.items, newId]);
  const { rules } = useMemo(() => differences(form, after), [form, after]);
  const crowded = countFault(after);
  return (
    <>
      <SpreadsheetReview
        title="Pasted rows"
        state={state}
        after={after.items}
        header={<ChangeList changes={{ rules }} />}
        footer={
          <>
            {!!crowded && <Notice look="alarm" text={crowded} />}
            <ButtonRow>
              <Button
                look="outline"
                label="Cancel"
                onPress={state.answered ? () => setAsking(true) : onCancel}
              />
              <Button
                label="Confirm"
                disabled={!state.settled || !!crowded}
                onPress={() => onConfirm(after)}
              />
            </ButtonRow>
          </>
        }
      />
      {asking && <DiscardDialog onDiscard={onCancel} onKeep={() => setAsking(false)} />}
    </>
  );
}
