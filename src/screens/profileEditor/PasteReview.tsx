import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { countFault, withPasted, type ProfileForm } from '../../domain/checklist/form';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { useServices } from '../../hooks/useServices';
import { describeFault } from '../../language/checklist';
import { differences } from '../../language/differences';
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
  const { t } = useTranslation();
  const { newId } = useServices().profileEditing;
  const state = useSpreadsheet(spreadsheet);
  const [asking, setAsking] = useState(false);
  const after = useMemo(() => withPasted(form, state.items, newId), [form, state.items, newId]);
  const { rules } = useMemo(() => differences(form, after, t), [form, after, t]);
  const crowded = describeFault(countFault(after), t);
  return (
    <>
      <SpreadsheetReview
        title={t('profile.paste.reviewTitle')}
        state={state}
        after={after.items}
        header={<ChangeList changes={{ rules }} />}
        footer={
          <>
            {!!crowded && <Notice look="alarm" text={crowded} />}
            <ButtonRow>
              <Button
                look="outline"
                label={t('common.cancel')}
                onPress={state.answered ? () => setAsking(true) : onCancel}
              />
              <Button
                label={t('checklist.import.confirm')}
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
