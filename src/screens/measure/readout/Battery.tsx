import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { AppText } from '../../../components/AppText';
import { useLinkState } from '../../../hooks/useMeasuring';

export function Battery({ className = '' }: { className?: string }) {
  const { t } = useTranslation();
  const battery = useLinkState((link) => (link.status === 'live' ? link.battery : null));
  if (!battery || (!battery.low && battery.percent === null)) return null;
  const tone = battery.low ? 'caution' : 'faint';
  const level = battery.low ? t('measuring.battery.low') : `${battery.percent}%`;
  return (
    <View
      accessible
      role="img"
      aria-label={t('measuring.battery.label', { level })}
      className={`flex-row items-center ${className}`}
    >
      <Icon name={battery.low ? 'battery-alert' : 'battery-std'} size={14} tone={tone} />
      <AppText kind="caption" tone={tone}>
        {level}
      </AppText>
    </View>
  );
}
