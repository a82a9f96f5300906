import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import type { Profile } from '../../domain/profile';
import { useMeasuringSession, useSelection } from '../../hooks/useMeasuring';
import { useProfile } from '../../hooks/useProfiles';
import { useLayout } from '../../theme/layout';
import { WIDTHS } from '../../theme/tokens';
import { CaptureSteps } from './capture/CaptureSteps';
import { ManualEntrySheet } from './capture/ManualEntrySheet';
import { Guidance } from './Guidance';
import { LatestReadings } from './LatestReadings';
import { MissingLists } from './MissingLists';
import { ItemBox } from './pickers/ItemBox';
import { UserBox } from './pickers/UserBox';
import { PracticeControls } from './PracticeControls';
import { ProbeChip } from './ProbeChip';
import { Digits } from './readout/Digits';
import { Readout } from './readout/Readout';
import { StoreButtons } from './StoreButtons';
import { TapGuard } from './TapGuard';
import { UnitCheckDialog } from './UnitCheckDialog';

/** A side step that has the cook's attention. The probe's button does nothing meanwhile. */
type Aside = 'picker' | 'manualEntry' | 'unitCheck' | null;

function Measure({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { twoPanes, short, cramped } = useLayout();
  const [aside, setAside] = useState<Aside>(null);
  useMeasuringSession(profile, aside !== null);
  const selection = useSelection();
  if (selection.profile?.id !== profile.id) return null;

  const closeAside = () => setAside(null);
  const onPicking = (open: boolean) =>
    setAside((current) => (open ? 'picker' : current === 'picker' ? null : current));
  const viewReadings = () => navigation.navigate('Readings', { profileId: profile.id });

  const latest = <LatestReadings profileId={profile.id} />;

  return (
    <Screen
      title={profile.name}
      subtitle={profile.practice ? 'Practice, not a real record' : profile.location}
      actions={<ProbeChip practice={profile.practice} />}
      scroll={false}
      maxWidth={twoPanes ? WIDTHS.twoPanes : WIDTHS.form}
    >
      <TapGuard aside={aside}>
        <View className="flex-1">
          {/* Large text makes the rest scroll, and the value must stay in sight for as long as Store is. */}
          {cramped && <Digits />}
          {/* The item list is a child of this view, which would take its first tap to close the keyboard. */}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`grow px-4 ${short ? 'gap-1' : 'gap-2'}`}
          >
            <MissingLists />
            <UserBox onPicking={onPicking} />
            <Readout onCheckUnit={() => setAside('unitCheck')} />
            <ItemBox profileId={profile.id} onPicking={onPicking} />
            <Guidance />
            {profile.practice && <PracticeControls />}
            {!twoPanes && latest}
          </ScrollView>
          <StoreButtons onManualEntry={() => setAside('manualEntry')} onViewReadings={viewReadings} />
        </View>
        {twoPanes && <View className="flex-1 px-4 pb-2">{latest}</View>}
      </TapGuard>
      {aside === 'manualEntry' && <ManualEntrySheet onClose={closeAside} />}
      {aside === 'unitCheck' && <UnitCheckDialog onClose={closeAside} />}
      <CaptureSteps notes={profile.notes} />
    </Screen>
  );
}

export function MeasureScreen({ route }: ScreenProps<'Measure'>) {
  const profile = useProfile(route.params.profileId);
  return profile.data ? (
    <Measure profile={profile.data} />
  ) : (
    <PendingScreen title="Measure" query={profile} />
  );
}
