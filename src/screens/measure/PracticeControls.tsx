import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import { usePracticeProbe, useSelection } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';

const FOODS = ['cold', 'warm', 'hot'] as const;
const WATERS = ['iced', 'warm', 'boiling'] as const;

/** Stands in for the cook's other hand. */
export function PracticeControls() {
  const { t } = useTranslation();
  const { practiceProbe } = useServices().probes;
  const { food, on } = usePracticeProbe();
  const foods = useSelection().subject?.water ? WATERS : FOODS;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Segments
          label={t('measuring.practice.foods')}
          options={foods.map((value) => ({ value, label: t(`measuring.practice.food.${value}`) }))}
          value={food}
          onChange={practiceProbe.putInto}
        />
      </View>
      <IconButton
        icon="touch-app"
        label={t('measuring.practice.press')}
        disabled={!on}
        onPress={practiceProbe.pressButton}
      />
      <IconButton
        icon={on ? 'power-settings-new' : 'power-off'}
        label={on ? t('measuring.practice.switchOff') : t('measuring.practice.switchOn')}
        onPress={() => practiceProbe.setOn(!on)}
      />
    </View>
  );
}
