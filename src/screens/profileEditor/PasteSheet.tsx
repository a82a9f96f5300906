import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { DiscardDialog } from '../../components/ConfirmDialog';
import { Field } from '../../components/Field';
import { StepSheet } from '../../components/StepSheet';
import { openPasted } from '../../domain/checklist/openFile';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { describeFileProblem } from '../../language/checklist';

export interface Pasted {
  text: string;
  /** Set while they are being reviewed. */
  spreadsheet?: Spreadsheet;
}

interface PasteSheetProps {
  text: string;
  /** Null closes it. */
  onChange(pasted: Pasted | null): void;
}

export function PasteSheet({ text, onChange }: PasteSheetProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<string>();
  const [asking, setAsking] = useState(false);
  const close = () => onChange(null);
  const dismiss = () => (text.trim() ? setAsking(true) : close());

  function review() {
    if (!text.trim()) return setProblem(t('profile.paste.empty'));
    const content = openPasted(text);
    if ('code' in content) setProblem(describeFileProblem(content, t));
    else onChange({ text, spreadsheet: content });
  }

  return (
    <>
      <StepSheet
        title={t('profile.paste.title')}
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label={t('common.cancel')} onPress={dismiss} />
            <Button label={t('profile.paste.review')} onPress={review} />
          </ButtonRow>
        }
      >
        <Field
          label={t('profile.paste.rows')}
          multiline
          numberOfLines={5}
          textAlignVertical="top"
          autoFocus
          autoCorrect={false}
          hint={t('profile.paste.hint')}
          value={text}
          error={problem}
          onChangeText={(typed) => {
            setProblem(undefined);
            onChange({ text: typed });
          }}
        />
      </StepSheet>
      {asking && <DiscardDialog onDiscard={close} onKeep={() => setAsking(false)} />}
    </>
  );
}
