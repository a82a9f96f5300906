import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { describeKitchenTime } from '../../language/day';
import type { TaskRef } from '../../domain/measuring/task';
import { isKnownAs, type Profile } from '../../domain/profile/profile';
import { useInStep } from '../../hooks/useBackup';
import { useMeasuring, useMeasuringSession, useSelection } from '../../hooks/useMeasuring';
import { useProfile } from '../../hooks/useProfiles';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';
import { WIDTHS } from '../../theme/tokens';
import { LimitNews } from '../shared/backup/LimitNews';
import { RestoringNotice } from '../shared/backup/RestoringNotice';
import { SignInAgainNotice } from '../shared/backup/SignInAgainNotice';
import { WrongClockNotice } from '../shared/backup/WrongClockNotice';
import { Arrangement } from './Arrangement';
import { Guidance } from './Guidance';
import { LatestReadings } from './LatestReadings';
import { ProbeChip, TodayChip } from './HeaderChips';
import { LesserButtons } from './StoreButtons';
import { ToDo } from './ToDo';
import { CaptureSteps } from './capture/CaptureSteps';
import { ManualEntrySheet } from './capture/ManualEntrySheet';

function MissingLists() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, users, items } = useSelection();
  const list = users.length === 0 ? 'users' : items.length === 0 ? 'items' : null;
  if (!list) return null;
  return (
    <Notice
      look="caution"
      text={t(`measuring.missing.${list}`)}
      action={{
        label: t(`measuring.add.${list}`),
        onPress: () => navigation.navigate('ProfileEditor', { profileId: profile?.id, list }),
      }}
    />
  );
}

/** Starts each task that the route is given, once. */
function useTask(task: TaskRef | undefined) {
  const { t } = useTranslation();
  const { selection } = useMeasuring();
  const navigation = useNavigation<ScreenProps<'Measure'>['navigation']>();
  const toast = useToast();
  const start = useEffectEvent(async (given: TaskRef) => {
    navigation.setParams({ task: undefined });
    if (!(await selection.start(given))) toast(t('measuring.toDo.gone'));
  });
  useEffect(() => void (task && start(task)), [task]);
}

function Measure({ profile, task }: { profile: Profile; task?: TaskRef }) {
  const { width, height } = useWindowDimensions();
  const { twoPanes } = useLayout();
  const display = useDisplay();
  const { t } = display;
  const [typing, setTyping] = useState(false);
  useMeasuringSession(profile);
  useInStep();
  useTask(task);
  const { profile: current, subject, hasTasks, agenda } = useSelection();
  const showsToDo = hasTasks && !subject;
  if (!isKnownAs(profile, current?.id)) return null;

  const kitchenTime = agenda && describeKitchenTime(agenda, display);
  const latest = <LatestReadings profileId={profile.id} headed={showsToDo || twoPanes} />;

  return (
    <Screen
      title={profile.name}
      titleLines={1}
      subtitle={profile.practice ? t('measuring.practiceSubtitle') : profile.location}
      actions={
        <>
          <TodayChip profileId={profile.id} />
          <ProbeChip />
        </>
      }
      scroll={false}
      maxWidth={twoPanes || width > height ? WIDTHS.twoPanes : WIDTHS.form}
    >
      <View className="flex-1 flex-row">
        <Arrangement
          showsToDo={showsToDo}
          lesserButtons={<LesserButtons profileId={profile.id} onManualEntry={() => setTyping(true)} />}
        >
          <MissingLists />
          {/* A small phone has room for one notice, and a bad probe matters more than a bad clock. */}
          <Guidance />
          <WrongClockNotice />
          <RestoringNotice profileId={profile.id} />
          {kitchenTime && <Notice silent icon="public" text={kitchenTime} />}
          {agenda?.closedToday && (
            <Notice
              icon="do-not-disturb-on"
              text={t('measuring.closed.text')}
              detail={t('measuring.closed.detail')}
            />
          )}
          <LimitNews profileId={profile.id} />
          <ToDo />
          {!profile.practice && <SignInAgainNotice quiet />}
          {!twoPanes && latest}
        </Arrangement>
        {twoPanes && <View className="flex-1 px-4 pb-2">{latest}</View>}
      </View>
      {typing && <ManualEntrySheet onClose={() => setTyping(false)} />}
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
