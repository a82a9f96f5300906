import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

interface StepperRowProps {
  title: string;
  value: number;
  range: { least: number; most: number };
  step: number;
  describe(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({
  title,
  value,
  range: { least, most },
  step,
  describe,
  onChange,
}: StepperRowProps) {
  function stepBy(change: number) {
    const next = Math.min(most, Math.max(least, value + change));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  const name = title.toLowerCase();
  return (
    <ListRow
      title={title}
      detail={describe(value)}
      trailing={
        <>
          <IconButton
            icon="remove"
            label={`Decrease ${name}`}
            disabled={value <= least}
            onPress={() => stepBy(-step)}
          />
          <IconButton
            icon="add"
            label={`Increase ${name}`}
            disabled={value >= most}
            onPress={() => stepBy(step)}
          />
        </>
      }
    />
  );
}
