import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ButtonRow } from '../../components/Button';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { canPrint, canSend } from '../../domain/export/record';
import type { ReadingFilter } from '../../domain/readings/reading';
import { useRecordContents } from '../../hooks/useExports';
import { useProfile } from '../../hooks/useProfiles';
import { useLayout } from '../../theme/layout';
import { WIDTHS } from '../../theme/tokens';
import { LagNotice } from '../shared/backup/LagNotice';
import { RestoringNotice } from '../shared/backup/RestoringNotice';
import { CountLine } from './CountLine';
import { FilterBar } from './filters/FilterBar';
import { ReadingList } from './ReadingList';

export function ReadingsScreen({ route, navigation }: ScreenProps<'Readings'>) {
  const { t } = useTranslation();
  const { profileId, day } = route.params;
  const [filter, setFilter] = useState<ReadingFilter>({ profileId, fromDay: day, toDay: day });
  const profile = useProfile(profileId);
  const { cramped } = useLayout();
  const contents = useRecordContents(filter).data;
  if (!profile.data) return <PendingScreen title={t('readings.title')} query={profile} />;
  const { name, practice } = profile.data;
  // With large text, the counts scroll away with the list, which would otherwise have no room.
  const counts = <CountLine filter={filter} />;

  return (
    <Screen
      title={t('readings.title')}
      subtitle={practice ? t('readings.practiceSubtitle', { name }) : name}
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        <ButtonRow>
          <Button
            look="outline"
            icon="print"
            label={t('readings.print')}
            disabled={!contents || !canPrint(filter, contents)}
            onPress={() => navigation.navigate('Print', { filter })}
          />
          <Button
            label={t('readings.email')}
            disabled={!contents || !canSend(filter, contents)}
            onPress={() => navigation.navigate('EmailResults', { filter })}
          />
        </ButtonRow>
      }
    >
      <FilterBar profile={profile.data} filter={filter} onChange={setFilter}>
        {!cramped && counts}
      </FilterBar>
      <View className="gap-1 px-4">
        <RestoringNotice profileId={profileId} />
        <LagNotice practice={practice} />
      </View>
      <ReadingList filter={filter} header={cramped && counts} />
    </Screen>
  );
}
