import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Segments } from '../../components/Segments';
import type { PracticeFood } from '../../domain/measuring/probe';
import { usePracticeProbe, useSelection } from '../../hooks/useMeasuring';
import { useServices } from '../../hooks/useServices';

const FOODS = [
  { value: 'cold', label: 'Cold' },
  { value: 'warm', label: 'Warm' },
  { value: 'hot', label: 'Hot' },
] as const;

const WATERS = [
  { value: 'iced', label: 'Iced' },
  { value: 'warm', label: 'Warm' },
  { value: 'boiling', label: 'Boiling' },
] as const;

/** Stands in for the cook's other hand. */
export function PracticeControls() {
  const { practiceProbe } = useServices().probes;
  const { food, on } = usePracticeProbe();
  const options = useSelection().subject?.water ? WATERS : FOODS;
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Segments<PracticeFood>
          label="Food that the practice probe is in"
          options={options}
          value={food}
          onChange={practiceProbe.putInto}
        />
      </View>
      <IconButton
        icon="touch-app"
        label="Press the probe's button"
        disabled={!on}
        onPress={practiceProbe.pressButton}
      />
      <IconButton
        icon={on ? 'power-settings-new' : 'power-off'}
        label={on ? 'Switch the probe off' : 'Switch the probe on'}
        onPress={() => practiceProbe.setOn(!on)}
      />
    </View>
  );
}
