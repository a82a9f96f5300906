import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { Words } from '../../components/Words';
import { describeCounts } from '../../domain/export/record';
import type { ReadingFilter } from '../../domain/reading';
import { useProfile } from '../../hooks/useProfiles';
import { useReadingCounts } from '../../hooks/useReadings';
import { WIDTHS } from '../../theme/tokens';
import { FilterBar } from './filters/FilterBar';
import { ReadingList } from './ReadingList';

export function ReadingsScreen({ route, navigation }: ScreenProps<'Readings'>) {
  const { profileId } = route.params;
  const [filter, setFilter] = useState<ReadingFilter>({ profileId });
  const profile = useProfile(profileId);
  const { data: counts } = useReadingCounts(filter);
  if (!profile.data) return <PendingScreen title="Readings" query={profile} />;

  const nothingToSend = !counts?.total;
  return (
    <Screen
      title="Readings"
      subtitle={profile.data.practice ? `Practice only · ${profile.data.name}` : profile.data.name}
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        <ButtonRow>
          <Button
            look="outline"
            icon="print"
            label="Print"
            disabled={nothingToSend}
            onPress={() => navigation.navigate('Print', { filter })}
          />
          <Button
            label="E-mail results"
            disabled={nothingToSend}
            onPress={() => navigation.navigate('EmailResults', { filter })}
          />
        </ButtonRow>
      }
    >
      <View className="px-4 pb-2">
        <FilterBar profile={profile.data} filter={filter} onChange={setFilter} />
        <Words aria-live="polite" kind="caption" tone="muted" className="px-1">
          {counts ? describeCounts(counts) : ' '}
        </Words>
      </View>
      <ReadingList filter={filter} />
    </Screen>
  );
}
