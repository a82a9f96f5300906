import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { ToggleChip } from '../../../components/Chip';
import { Section } from '../../../components/Section';
import { StepSheet } from '../../../components/StepSheet';
import { quickRangeName, quickRanges, rangeBetween, type DayRange } from '../../../domain/export/filter';
import type { Day } from '../../../domain/basics/time';
import { DayInput } from '../../shared/readings/DayInput';

interface DatesSheetProps {
  range: DayRange;
  today: Day;
  onChoose(range: DayRange): void;
  onDismiss(): void;
}

export function DatesSheet({ range, today, onChoose, onDismiss }: DatesSheetProps) {
  const { t } = useTranslation();
  const [from, setFrom] = useState<Day | null>(range.fromDay ?? today);
  const [to, setTo] = useState<Day | null>(range.toDay ?? today);
  const picked = from !== null && to !== null && rangeBetween(from, to);
  const current = quickRangeName(range, today);
  return (
    <StepSheet
      title={t('readings.dates.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          label={t('readings.dates.show')}
          disabled={!picked}
          onPress={() => picked && onChoose(picked)}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('readings.dates.title')}
        className="flex-row flex-wrap gap-x-2 gap-y-1"
      >
        {quickRanges(today).map(({ name, range: quick }) => (
          <ToggleChip
            key={name}
            radio
            label={t(`export.filter.range.${name}`)}
            on={name === current}
            onPress={() => onChoose(quick)}
          />
        ))}
      </View>
      <Section title={t('readings.dates.range')}>
        <DayInput label={t('readings.dates.from')} initial={range.fromDay ?? today} onChange={setFrom} />
        <DayInput label={t('readings.dates.to')} initial={range.toDay ?? today} onChange={setTo} />
      </Section>
    </StepSheet>
  );
}
