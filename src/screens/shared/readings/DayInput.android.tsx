import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { fromPickerDate, toPickerDate } from '../../../domain/export/calendar';
import { useDisplay } from '../../../hooks/useSettings';
import type { DayInputProps } from './DayInput.types';

/** On Android the picker is a dialog. Its component form opens it again on every render, so it is called instead. */
export function DayInput({ label, initial, onChange }: DayInputProps) {
  const [day, setDay] = useState(initial);
  const display = useDisplay();
  const open = () =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(day),
      onValueChange(_, date) {
        const picked = fromPickerDate(date);
        setDay(picked);
        onChange(picked);
      },
    });
  return <ListRow title={label} detail={display.day(day)} onPress={open} />;
}
