import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { decimalsFor } from '../../domain/basics/limits';
import type { StoredReading } from '../../domain/readings/reading';
import { useDisplay } from '../../hooks/useSettings';
import { describeLimits } from '../../language/common';
import { wholeNote } from '../../language/readings';
import { useLayout } from '../../theme/layout';

export function Facts({ reading, practice }: { reading: StoredReading; practice: boolean }) {
  const display = useDisplay();
  const { t, unit, date, time } = display;
  const { cramped } = useLayout();
  const { location, probeName } = reading;
  const probe = probeName ? t('readings.detail.namedProbe', { name: probeName }) : t('readings.detail.probe');
  const facts = {
    [t('common.note.label')]: wholeNote(reading, display) ?? t('readings.detail.noNote'),
    [t('readings.detail.limits')]: describeLimits(
      reading,
      unit,
      t,
      decimalsFor(reading.value, reading, unit),
    ),
    [t('readings.detail.taken')]: `${date(reading)}, ${time(reading).replaceAll(' ', '\u00a0')}`,
    [t('readings.detail.user')]: reading.userName,
    ...(location && { [t('readings.detail.location')]: location }),
    [t('readings.detail.source')]: reading.source === 'manual' ? t('readings.detail.manual') : probe,
    [t('readings.detail.backup')]: t(`readings.backup.${practice ? 'practice' : reading.syncState}`),
  };
  return (
    <View className="rounded-row bg-card px-4">
      {Object.entries(facts).map(([name, fact], index) => (
        <View
          key={name}
          accessible
          className={`py-3 ${cramped ? '' : 'flex-row gap-3'} ${index > 0 ? 'border-t border-divider' : ''}`}
        >
          <AppText tone="muted" className="min-w-[5rem]">
            {name}
          </AppText>
          <AppText selectable className={cramped ? '' : 'flex-1'}>
            {fact}
          </AppText>
        </View>
      ))}
    </View>
  );
}
