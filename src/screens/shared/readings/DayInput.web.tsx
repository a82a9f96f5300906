import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { isoDate } from '../../../domain/export/calendar';
import { DAY_MS } from '../../../domain/basics/time';
import { COLORS, FONTS, RADII } from '../../../theme/tokens';
import type { DayInputProps } from './DayInput.types';

const LOOK = {
  colorScheme: 'dark',
  minHeight: 48,
  boxSizing: 'border-box',
  padding: '0 12px',
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: COLORS.line,
  borderRadius: RADII.field,
  background: COLORS.sunken,
  color: COLORS.ink,
  font: `1rem ${FONTS.regular}, sans-serif`,
} as const;

/** The date picker library draws nothing in a browser, which has a picker of its own. */
export function DayInput({ label, initial, onChange }: DayInputProps) {
  const { t } = useTranslation();
  const [leftInvalid, setLeftInvalid] = useState(false);
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-between gap-2 rounded-row bg-card py-2 pl-4 pr-2">
      <AppText aria-hidden kind="title">
        {label}
      </AppText>
      <input
        type="date"
        aria-label={label}
        required
        // A year typed as 26 is the year 26, which finds nothing and yet reads "1 Dec 26".
        min="1900-01-01"
        aria-invalid={leftInvalid}
        max="9999-12-31"
        defaultValue={isoDate(initial)}
        onChange={({ target }) => {
          if (target.validity.valid) setLeftInvalid(false);
          onChange(target.validity.valid ? target.valueAsNumber / DAY_MS : null);
        }}
        onBlur={({ target }) => setLeftInvalid(!target.validity.valid)}
        style={LOOK}
      />
      {leftInvalid && (
        <AppText role="alert" kind="small" tone="fail" className="w-full">
          {t('readings.dates.incomplete')}
        </AppText>
      )}
    </View>
  );
}
