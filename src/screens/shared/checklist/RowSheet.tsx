import { useState } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Field } from '../../../components/Field';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { parseLimit } from '../../../domain/checklist/spreadsheet/limitText';
import type { Answers, ParsedRow } from '../../../domain/checklist/spreadsheet/parseList';
import { describeRowProblem } from '../../../domain/checklist/wording';

const ADVICE = 'Write it like “0 to 5 °C” or “63 °C or above”';

interface RowSheetProps {
  row: ParsedRow;
  answers: Answers;
  onAnswer(more: Answers): void;
  onClose(): void;
}

export function RowSheet({ row, answers, onAnswer, onClose }: RowSheetProps) {
  const typed = answers.typed?.[row.key];
  const problem = row.kind === 'leftOut' ? row.problem : undefined;
  /** A limit makes the row an item, a blank leaves it out, and nothing goes back to what the file says. */
  const answer = (limit: string | undefined) => onAnswer({ typed: { ...answers.typed, [row.key]: limit } });
  const [text, setText] = useState(typed ?? '');
  const [tried, setTried] = useState(false);
  const readable = !!parseLimit(text, 'C');
  const submit = () => (readable ? answer(text) : setTried(true));
  return (
    <StepSheet
      title={row.label}
      onDismiss={onClose}
      footer={
        <ButtonRow>
          <Button look="outline" label="Cancel" onPress={onClose} />
          <Button
            label={row.kind === 'item' || problem?.code === 'lukewarm' ? 'Change limit' : 'Make it an item'}
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      {problem && <AppText tone="muted">{describeRowProblem(problem)}</AppText>}
      {problem?.code === 'lukewarm' && (
        <Button
          look="outline"
          label="Keep this lukewarm limit"
          onPress={() => onAnswer({ confirmed: [...(answers.confirmed ?? []), problem.confirmation] })}
        />
      )}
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
      {!problem && <Button look="quiet" label="Leave it out" onPress={() => answer('')} />}
      {typed !== undefined && (
        <Button look="quiet" label="Use what the file says" onPress={() => answer(undefined)} />
      )}
    </StepSheet>
  );
}
