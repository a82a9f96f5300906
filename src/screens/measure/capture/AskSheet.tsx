import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip, Chips } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { StepSheet } from '../../../components/StepSheet';
import { answerProblem } from '../../../domain/readings/note';
import { useMeasuring, useRecentAnswers, type Draft, type FlowAt } from '../../../hooks/useMeasuring';
import { describeProblem } from '../../../language/errors';
import { DraftSummary } from './DraftSummary';

export function RecentAnswers() {
  const { t } = useTranslation();
  const { capture } = useMeasuring();
  const recent = useRecentAnswers();
  return (
    recent.length > 0 && (
      <Chips label={t('measuring.ask.recent')}>
        {recent.map((answer) => (
          <Chip key={answer} label={answer} onPress={() => capture.answer(answer)} />
        ))}
      </Chips>
    )
  );
}

export function AnswerField({ draft, onSubmit }: { draft: Draft; onSubmit?(): void }) {
  const { ask = '', answer = '' } = draft;
  const { t } = useTranslation();
  const { capture } = useMeasuring();
  return (
    <Field
      hideLabel
      testID="ask-value"
      label={ask}
      placeholder={t('measuring.ask.placeholder')}
      value={answer}
      onChangeText={capture.typeAnswer}
      onSubmitEditing={() => onSubmit?.()}
      error={describeProblem(answerProblem(answer), t)}
      returnKeyType={onSubmit ? 'next' : 'done'}
    />
  );
}

/** The question of a failed reading. A pass has its question on the Note sheet. */
export function AskSheet({ draft, recovered }: FlowAt<'ask'>) {
  const { t } = useTranslation();
  const { capture } = useMeasuring();
  return (
    <StepSheet
      firm
      title={draft.ask ?? ''}
      onDismiss={() => capture.answer()}
      footer={
        <>
          <AnswerField draft={draft} onSubmit={capture.answer} />
          <Button
            large
            label={t('measuring.ask.continue')}
            disabled={!!answerProblem(draft.answer ?? '')}
            onPress={capture.answer}
          />
        </>
      }
    >
      <DraftSummary draft={draft} recovered={recovered} />
      <RecentAnswers />
    </StepSheet>
  );
}
