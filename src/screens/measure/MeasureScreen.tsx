import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { Screen } from '../../components/Screen';
import { describeKitchenTime } from '../../domain/day/words';
import { useToast } from '../../components/useToast';
import { isKnownAs, type Profile } from '../../domain/profile/profile';
import type { TaskRef } from '../../domain/measuring/task';
import { useInStep } from '../../hooks/useBackup';
import { useMeasuringSession, useSelection } from '../../hooks/useMeasuring';
import { useProfile } from '../../hooks/useProfiles';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';
import { WIDTHS } from '../../theme/tokens';
import { LimitNews } from '../shared/backup/LimitNews';
import { RestoringNotice } from '../shared/backup/RestoringNotice';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';
import { WrongClockNotice } from '../shared/backup/WrongClockNotice';
import { Arrangement } from './Arrangement';
import { CaptureSteps } from './capture/CaptureSteps';
import { ManualEntrySheet } from './capture/ManualEntrySheet';
import { Guidance } from './Guidance';
import { LatestReadings } from './LatestReadings';
import { MissingLists } from './MissingLists';
import { PracticeControls } from './PracticeControls';
import { ProbeChip } from './ProbeChip';
import { LesserButtons } from './StoreButtons';
import { TodayChip } from './TodayChip';
import { ToDo } from './ToDo';
import { UnitCheckDialog } from './UnitCheckDialog';

/** Starts each task that the route is given, once. */
function useTask(task: TaskRef | undefined) {
  const { t } = useTranslation();
  const { selection } = useServices().measuring;
  const navigation = useNavigation<ScreenProps<'Measure'>['navigation']>();
  const toast = useToast();
  const start = useEffectEvent(async (given: TaskRef) => {
    navigation.setParams({ task: undefined });
    if (!(await selection.start(given))) toast(t('measuring.toDo.gone'));
  });
  useEffect(() => void (task && start(task)), [task]);
}

function Measure({ profile, task }: { profile: Profile; task?: TaskRef }) {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { twoPanes } = useLayout();
  const display = useDisplay();
  const { t } = display;
  const [open, setOpen] = useState<'manualEntry' | 'unitCheck' | null>(null);
  useMeasuringSession(profile);
  useInStep();
  useTask(task);
  const { profile: current, subject, hasTasks, agenda } = useSelection();
  const showsToDo = hasTasks && !subject;
  if (!isKnownAs(profile, current?.id)) return null;

  const kitchenTime = agenda && describeKitchenTime(agenda, display);
  const close = () => setOpen(null);
  const latest = <LatestReadings profileId={profile.id} headed={showsToDo || twoPanes} />;

  return (
    <Screen
      title={profile.name}
      subtitle={profile.practice ? t('measuring.practice.subtitle') : profile.location}
      actions={
        <>
          <TodayChip profileId={profile.id} />
          <ProbeChip practice={profile.practice} />
        </>
      }
      scroll={false}
      maxWidth={twoPanes || width > height ? WIDTHS.twoPanes : WIDTHS.form}
    >
      <View className="flex-1 flex-row">
        <Arrangement
          showsToDo={showsToDo}
          onCheckUnit={() => setOpen('unitCheck')}
          lesserButtons={
            <LesserButtons
              onManualEntry={() => setOpen('manualEntry')}
              onViewReadings={() => navigation.navigate('Readings', { profileId: profile.id })}
            />
          }
        >
          <MissingLists />
          <WrongClockNotice />
          <RestoringNotice profileId={profile.id} />
          <Guidance />
          {kitchenTime && <Notice silent icon="public" text={kitchenTime} />}
          {agenda?.closedToday && (
            <Notice
              icon="do-not-disturb-on"
              text={t('measuring.closed.text')}
              detail={t('measuring.closed.detail')}
            />
          )}
          <LimitNews profileId={profile.id} />
          {profile.practice && <PracticeControls />}
          <ToDo />
          {!profile.practice && <SignInAgainNotice quiet />}
          {!twoPanes && latest}
        </Arrangement>
        {twoPanes && <View className="flex-1 px-4 pb-2">{latest}</View>}
      </View>
      {open === 'manualEntry' && <ManualEntrySheet onClose={close} />}
      {open === 'unitCheck' && <UnitCheckDialog onClose={close} />}
      <CaptureSteps />
    </Screen>
  );
}

export function MeasureScreen({ route }: ScreenProps<'Measure'>) {
  const { t } = useTranslation();
  const profile = useProfile(route.params.profileId);
  return profile.data ? (
    <Measure profile={profile.data} task={route.params.task} />
  ) : (
    <PendingScreen title={t('measuring.title')} query={profile} />
  );
}
