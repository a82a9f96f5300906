import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';

interface StepperRowProps {
  title: string;
  value: number;
  range: { least: number; most: number; step: number };
  describe(value: number): string;
  onChange(value: number): void;
}

export function StepperRow({ title, value, range, describe, onChange }: StepperRowProps) {
  const { t } = useTranslation();
  const { least, most, step } = range;

  function stepBy(change: number) {
    const next = Math.min(most, Math.max(least, value + change));
    onChange(next);
    AccessibilityInfo.announceForAccessibility(describe(next));
  }

  const setting = title.toLowerCase();
  return (
    <ListRow
      title={title}
      detail={describe(value)}
      trailing={
        <>
          <IconButton
            icon="remove"
            label={t('settings.decrease', { setting })}
            disabled={value <= least}
            onPress={() => stepBy(-step)}
          />
          <IconButton
            icon="add"
            label={t('settings.increase', { setting })}
            disabled={value >= most}
            onPress={() => stepBy(step)}
          />
        </>
      }
    />
  );
}
