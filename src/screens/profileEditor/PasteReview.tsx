import { useMemo } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { differences } from '../../domain/checklist/differences';
import { countFault, withPasted, type ProfileForm } from '../../domain/checklist/form';
import type { Sheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useServices } from '../../hooks/useServices';
import { ChangeList } from '../shared/checklist/ChangeList';
import { SheetReview } from '../shared/checklist/SpreadsheetReview';
import { useSheetReading } from '../shared/checklist/useSpreadsheet';

interface PasteReviewProps {
  form: ProfileForm;
  sheets: Sheet[];
  onConfirm(form: ProfileForm): void;
  onCancel(): void;
}

export function PasteReview({ form, sheets, onConfirm, onCancel }: PasteReviewProps) {
  const { newId } = useServices().profileEditing;
  const state = useSheetReading(sheets);
  const after = useMemo(() => withPasted(form, state.items, newId), [form, state.items, newId]);
  const { rules } = useMemo(() => differences(form, after), [form, after]);
  const crowded = countFault(after);
  return (
    <SheetReview
      title="Pasted rows"
      state={state}
      header={<ChangeList changes={{ rules }} />}
      footer={
        <>
          {!!crowded && <Notice look="alarm" text={crowded} />}
          <ButtonRow>
            <Button look="outline" label="Cancel" onPress={onCancel} />
            <Button label="Confirm" disabled={!state.settled || !!crowded} onPress={() => onConfirm(after)} />
          </ButtonRow>
        </>
      }
    />
  );
}
