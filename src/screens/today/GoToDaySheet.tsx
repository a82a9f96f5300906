import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components/Button';
import { StepSheet } from '../../components/StepSheet';
import type { Day } from '../../domain/basics/time';
import { DayInput } from '../shared/readings/DayInput';

interface GoToDaySheetProps {
  initial: Day;
  /** Undefined is today, whichever day that comes to be. */
  onChoose(day: Day | undefined): void;
  onDismiss(): void;
}

export function GoToDaySheet({ initial, onChoose, onDismiss }: GoToDaySheetProps) {
  const { t } = useTranslation();
  const [day, setDay] = useState<Day | null>(initial);
  return (
    <StepSheet
      title={t('day.picker.choose')}
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button look="outline" label={t('common.today')} onPress={() => onChoose(undefined)} />
          <Button
            label={t('day.picker.show')}
            disabled={day === null}
            onPress={() => day !== null && onChoose(day)}
          />
        </ButtonRow>
      }
    >
      <DayInput label={t('day.picker.date')} initial={initial} onChange={setDay} />
    </StepSheet>
  );
}
