import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { fromPickerDate, toPickerDate } from '../../../domain/export/calendar';
import type { DayInputProps } from './DayInput.types';

/** On iOS the picker is a small button that opens the system's calendar. */
export function DayInput({ label, initial, onChange }: DayInputProps) {
  const [date, setDate] = useState(() => toPickerDate(initial));
  return (
    <ListRow
      title={label}
      trailing={
        <DateTimePicker
          accessibilityLabel={label}
          mode="date"
          display="compact"
          themeVariant="dark"
          value={date}
          onValueChange={(_, picked) => {
            setDate(picked);
            onChange(fromPickerDate(picked));
          }}
        />
      }
    />
  );
}
