import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../../components/Chip';
import { describeDates, describeUser, quickRangeName } from '../../../domain/export/filter';
import type { Kitchen } from '../../../domain/profile';
import type { ReadingFilter } from '../../../domain/reading';
import { useCurrentDay } from '../../../hooks/useCurrentDay';
import { useDisplay } from '../../../hooks/useSettings';
import { DatesSheet } from './DatesSheet';
import { UserSheet } from './UserSheet';

interface FilterBarProps {
  kitchen: Kitchen;
  filter: ReadingFilter;
  onChange(filter: ReadingFilter): void;
}

export function FilterBar({ kitchen, filter, onChange }: FilterBarProps) {
  const [open, setOpen] = useState<'dates' | 'user'>();
  const today = useCurrentDay();
  const display = useDisplay();
  const close = () => setOpen(undefined);

  function change(part: Partial<ReadingFilter>) {
    close();
    onChange({ ...filter, ...part });
  }

  return (
    <View role="group" aria-label="Filters" className="flex-row flex-wrap gap-x-2">
      <Chip
        label={quickRangeName(filter, today) ?? describeDates(filter, display)}
        selected={filter.fromDay !== undefined}
        trailingIcon="arrow-drop-down"
        onPress={() => setOpen('dates')}
      />
      <Chip
        label={describeUser(filter, kitchen)}
        selected={!!filter.operatorId}
        trailingIcon="arrow-drop-down"
        onPress={() => setOpen('user')}
      />
      <Chip
        role="checkbox"
        aria-checked={!!filter.failedOnly}
        label="Failed only"
        selected={filter.failedOnly}
        onPress={() => change({ failedOnly: !filter.failedOnly })}
      />
      {open === 'dates' && <DatesSheet range={filter} today={today} onChoose={change} onDismiss={close} />}
      {open === 'user' && (
        <UserSheet
          operators={kitchen.operators}
          chosen={filter.operatorId}
          onChoose={(operatorId) => change({ operatorId })}
          onDismiss={close}
        />
      )}
    </View>
  );
}
