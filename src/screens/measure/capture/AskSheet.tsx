import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Chips } from '../../../components/Chips';
import { Field } from '../../../components/Field';
import { StepSheet } from '../../../components/StepSheet';
import { answerProblem } from '../../../domain/readings/note';
import { useRecentAnswers } from '../../../hooks/useMeasuring';
import { useServices } from '../../../hooks/useServices';
import { CancelReading, DraftSummary } from './DraftSummary';
import type { StepProps } from './step';

export function AskSheet({ draft, recovered }: StepProps<'ask'>) {
  const { capture } = useServices().measuring;
  const recent = useRecentAnswers();
  const question = draft.ask ?? '';
  const problem = answerProblem(draft.typed);

  return (
    <StepSheet
      firm
      title={question}
      onDismiss={capture.answer}
      footer={
        <>
          <Field
            hideLabel
            testID="ask-value"
            label={question}
            placeholder="Answer, if any"
            value={draft.typed}
            onChangeText={capture.type}
            onSubmitEditing={() => capture.answer()}
            error={problem}
            returnKeyType="next"
          />
          <Button large label="Continue" disabled={!!problem} onPress={capture.answer} />
        </>
      }
    >
      <DraftSummary draft={draft} recovered={recovered} />
      <View className="flex-row">
        <CancelReading draft={draft} />
      </View>
      <Chips label="Recent answers">
        {recent.map((answer) => (
          <Chip key={answer} label={answer} onPress={() => capture.answer(answer)} />
        ))}
      </Chips>
    </StepSheet>
  );
}
