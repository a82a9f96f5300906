import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Field } from '../../components/Field';
import { StepSheet } from '../../components/StepSheet';
import { openPasted } from '../../domain/checklist/openFile';
import type { Spreadsheet } from '../../domain/checklist/spreadsheet/worksheet';
import { describeRefusal } from '../../domain/checklist/wording';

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
  const [problem, setProblem] = useState<string>();
  const [asking, setAsking] = useState(false);
  const close = () => onChange(null);
  const dismiss = () => (text.trim() ? setAsking(true) : close());

  function review() {
    if (!text.trim()) return setProblem('Paste the rows first');
    const content = openPasted(text);
    if ('code' in content) setProblem(describeRefusal(content));
    else onChange({ text, spreadsheet: content });
  }

  return (
    <>
      <StepSheet
        title="Paste rows"
        onDismiss={dismiss}
        footer={
          <ButtonRow>
            <Button look="outline" label="Cancel" onPress={dismiss} />
            <Button label="Review" onPress={review} />
          </ButtonRow>
        }
      >
        <Field
          label="Rows"
          multiline
          numberOfLines={5}
          textAlignVertical="top"
          autoFocus
          autoCorrect={false}
          hint="Copy the items and their limits from a spreadsheet, or write a line for each, like “Milk: 0 to 5 °C”."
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
