import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../../components/Button';
import { Field } from '../../../components/Field';
import { StepSheet } from '../../../components/StepSheet';
import { AppText } from '../../../components/AppText';
import { parseLimit } from '../../../domain/checklist/spreadsheet/limitText';
import type { Answers, ParsedRow } from '../../../domain/checklist/spreadsheet/parseList';
import { describeRowProblem } from '../../../language/checklist';

interface RowSheetProps {
  row: ParsedRow;
  answers: Answers;
  onAnswer(more: Answers): void;
  onClose(): void;
}

export function RowSheet({ row, answers, onAnswer, onClose }: RowSheetProps) {
  const { t } = useTranslation();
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
          <Button look="outline" label={t('common.cancel')} onPress={onClose} />
          <Button
            label={
              row.kind === 'item' || problem?.code === 'lukewarm'
                ? t('checklist.row.change')
                : t('checklist.row.makeItem')
            }
            onPress={submit}
          />
        </ButtonRow>
      }
    >
      {problem && <AppText tone="muted">{describeRowProblem(problem, t)}</AppText>}
      {problem?.code === 'lukewarm' && (
        <Button
          look="outline"
          label={t('checklist.row.keepLukewarm')}
          onPress={() => onAnswer({ confirmed: [...(answers.confirmed ?? []), problem.confirmation] })}
        />
      )}
      <Field
        label={t('checklist.columns.role.limit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        hint={t('checklist.row.advice')}
        error={tried && !readable ? t('checklist.row.advice') : undefined}
        onChangeText={setText}
        onSubmitEditing={submit}
      />
      {!problem && <Button look="quiet" label={t('checklist.row.leaveOut')} onPress={() => answer('')} />}
      {typed !== undefined && (
        <Button look="quiet" label={t('checklist.row.useFile')} onPress={() => answer(undefined)} />
      )}
    </StepSheet>
  );
}
