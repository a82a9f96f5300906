import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

/** Chips that wrap, under one name for screen readers. */
export function Chips({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}

interface ToggleChipProps {
  label: string;
  on: boolean;
  /** For one of which only one can be on. */
  radio?: boolean;
  onPress(): void;
}

export function ToggleChip({ on, radio, ...chip }: ToggleChipProps) {
  return <Chip role={radio ? 'radio' : 'checkbox'} aria-checked={on} selected={on} {...chip} />;
}
