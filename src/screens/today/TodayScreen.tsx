import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pending, PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { dotted } from '../../domain/basics/text';
import type { Agenda } from '../../domain/day/agenda';
import { canSignOff } from '../../domain/day/days';
import { describeKitchenTime } from '../../language/day';
import { dayOf, type Day } from '../../domain/basics/time';
import { useInStep } from '../../hooks/useBackup';
import { useAgenda, useDays } from '../../hooks/useDay';
import { useRestoring } from '../../hooks/useProfiles';
import { useDisplay } from '../../hooks/useSettings';
import { nameDay } from '../../language/common';
import { LimitNews } from '../shared/backup/LimitNews';
import { RestoringNotice } from '../shared/backup/RestoringNotice';
import { DayMenu } from './DayMenu';
import { DAYS_IN_STRIP, DayPicker } from './DayPicker';
import { DayView } from './DayView';
import { GoToDaySheet } from './GoToDaySheet';
import { SignOffSheet } from './SignOffSheet';

function Days({ agenda, navigation }: { agenda: Agenda } & Pick<ScreenProps<'Today'>, 'navigation'>) {
  const display = useDisplay();
  const { t } = display;
  const { id: profileId, name } = agenda.profile;
  const today = dayOf(agenda.now);
  const [picked, setPicked] = useState<Day>();
  const [sheet, setSheet] = useState<'date' | 'menu' | 'signOff'>();
  const day = picked ?? today;
  const lastInStrip = today + DAYS_IN_STRIP * Math.ceil((day - today) / DAYS_IN_STRIP);
  const firstInStrip = lastInStrip - DAYS_IN_STRIP + 1;
  // The day is asked for first, so that its rows do not wait for a large kitchen's whole week.
  const oneDay = useDays(profileId, day, day);
  const week = useDays(profileId, firstInStrip, lastInStrip);
  const records = [...(oneDay.data ?? []), ...(week.data ?? [])];
  const record = records.find((one) => one.day === day);
  const failed = [oneDay, week].find(({ error }) => error);

  function choose(chosen: Day | undefined) {
    setPicked(chosen === today ? undefined : chosen);
    setSheet(undefined);
  }

  function openOnDay(which: typeof sheet) {
    // Midnight must not change the day under a signature.
    setPicked(day);
    setSheet(which);
  }

  return (
    <Screen
      title={nameDay(day, today, display)}
      subtitle={dotted(describeKitchenTime(agenda, display), name)}
      actions={
        <>
          <IconButton icon="calendar-today" label={t('day.picker.choose')} onPress={() => setSheet('date')} />
          <IconButton icon="more-vert" label={t('day.menu')} onPress={() => openOnDay('menu')} />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            look="outline"
            label={t('measuring.viewReadings')}
            onPress={() => navigation.navigate('Readings', { profileId, day })}
          />
          <Button
            label={t('day.signOff.open')}
            disabled={!record || !canSignOff(record, agenda.profile, agenda.now)}
            onPress={() => openOnDay('signOff')}
          />
        </ButtonRow>
      }
    >
      <LimitNews profileId={profileId} />
      <DayPicker first={firstInStrip} records={records} chosen={day} onChoose={choose} />
      {record && !failed ? (
        <DayView key={day} record={record} agenda={agenda} />
      ) : (
        <Pending query={failed ?? oneDay} />
      )}
      {sheet === 'date' && (
        <GoToDaySheet initial={day} onChoose={choose} onDismiss={() => setSheet(undefined)} />
      )}
      {sheet === 'menu' && record && <DayMenu record={record} agenda={agenda} onClose={() => choose(day)} />}
      {sheet === 'signOff' && record && (
        <SignOffSheet record={record} agenda={agenda} onClose={() => choose(day)} />
      )}
    </Screen>
  );
}

export function TodayScreen({ route, navigation }: ScreenProps<'Today'>) {
  const { t } = useTranslation();
  useInStep();
  const agenda = useAgenda(route.params.profileId);
  const restoring = useRestoring(route.params.profileId);
  if (restoring)
    return (
      <Screen title={t('common.today')} subtitle={restoring.name}>
        <RestoringNotice profileId={restoring.id} />
        <AppText tone="muted">{t('day.restoring')}</AppText>
      </Screen>
    );
  if (!agenda.data || agenda.error) return <PendingScreen title={t('common.today')} query={agenda} />;
  return <Days agenda={agenda.data} navigation={navigation} />;
}
