import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Field } from '../../../components/Field';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { parseLimit } from '../../../domain/checklist/spreadsheet/limitText';
import type { RowOutcome } from '../../../domain/checklist/spreadsheet/parseList';

const ADVICE = 'Write it like “0 to 5 °C” or “63 °C or above”';

interface RowSheetProps {
  row: RowOutcome;
  /** What was typed for it before. */
  typed: string | undefined;
  /** A limit makes the row an item, a blank leaves it out, and nothing goes back to what the file says. */
  onAnswer(typed: string | undefined): void;
  onClose(): void;
}

export function RowSheet({ row, typed, onAnswer, onClose }: RowSheetProps) {
  const [text, setText] = useState(typed ?? '');
  const [tried, setTried] = useState(false);
  const readable = !!parseLimit(text, 'C');
  const submit = () => (readable ? onAnswer(text) : setTried(true));
  return (
    <StepSheet
      title={row.label}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button look="outline" label="Cancel" onPress={onClose} />
          <Button label={row.kind === 'item' ? 'Change limit' : 'Make it an item'} onPress={submit} />
        </ButtonRow>
      }
    >
      {row.kind === 'leftOut' && <AppText tone="muted">{row.reason}</AppText>}
      <Field
        label="Limit"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        hint={ADVICE}
        error={tried && !readable ? ADVICE : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {row.kind !== 'leftOut' && <Button look="quiet" label="Leave it out" onPress={() => onAnswer('')} />}
      {typed !== undefined && (
        <Button look="quiet" label="Use what the file says" onPress={() => onAnswer(undefined)} />
      )}
    </StepSheet>
  );
}
