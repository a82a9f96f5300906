import { useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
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
  const [day, setDay] = useState<Day | null>(initial);
  return (
    <StepSheet
      title="Choose a day"
      onDismiss={onDismiss}
      footer={
        <ButtonRow>
          <Button look="outline" label="Today" onPress={() => onChoose(undefined)} />
          <Button
            label="Show this day"
            disabled={day === null}
            onPress={() => day !== null && onChoose(day)}
          />
        </ButtonRow>
      }
    >
      <DayInput label="Date" initial={initial} onChange={setDay} />
    </StepSheet>
  );
}
