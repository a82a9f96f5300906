import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useToast } from '../../components/useToast';
import { checkFor } from '../../domain/day/agenda';
import { isOnTime } from '../../domain/day/checks';
import { lacks } from '../../domain/day/progress';
import type { User } from '../../domain/profile/profile';
import { useLastAccuracyTest } from '../../hooks/useDay';
import { useLinkState } from '../../hooks/useLink';
import { useMeasuring, useSelection, useSideStep, useUser } from '../../hooks/useMeasuring';
import { useDisplay } from '../../hooks/useSettings';
import { describeWait } from '../../language/day';
import { AccuracyTestSheet } from '../shared/accuracy/AccuracyTestSheet';
import { UserSheet } from './pickers/UserBox';

/** Warns of a thermometer that failed its accuracy test. A null `probeId` is the one whose values are typed. */
export function AccuracyCaution({ profileId, probeId }: { profileId: string; probeId: string | null }) {
  const { t } = useTranslation();
  const last = useLastAccuracyTest(profileId, probeId);
  const [checking, setChecking] = useState(false);
  useSideStep(checking);
  const checkAgain = { label: t('measuring.accuracy.check'), onPress: () => setChecking(true) };
  const caution = last?.typed
    ? { text: t('measuring.accuracy.typedFailed', { name: last.thermometerName }) }
    : { text: t('measuring.accuracy.probeFailed'), action: checkAgain };
  return (
    <>
      {last?.failedIn && <Notice testID="accuracy-caution" look="caution" {...caution} />}
      {checking && <AccuracyTestSheet profileId={profileId} onClose={() => setChecking(false)} />}
    </>
  );
}

/** What to know about the selected item, below its box. */
export function Guidance() {
  const { selection } = useMeasuring();
  const { profile, subject, agenda } = useSelection();
  const user = useUser();
  const caution = useLinkState((link) => link.caution);
  const probeId = useLinkState((link) => link.device?.identity);
  const display = useDisplay();
  const { t } = display;
  const toast = useToast();
  const notInUse = useMutation({
    async mutationFn(by: User) {
      await selection.notInUse(by);
      toast(t('measuring.notInUse.saved', { label: subject?.label ?? '' }));
    },
  });
  const [askingWho, setAskingWho] = useState(false);

  const itemId = subject?.caption ? undefined : subject?.itemId;
  const check = agenda && itemId && checkFor(agenda, itemId);
  const owed = !!check && lacks(check, itemId) && isOnTime(check, agenda.now);
  const hasButton = owed || !!subject?.water;
  const wait = agenda && itemId && describeWait(agenda, itemId, display);

  return (
    <>
      {subject && (
        <View className="flex-row flex-wrap items-center justify-end">
          <AppText
            kind={hasButton ? 'caption' : 'small'}
            tone="muted"
            className={`min-w-40 flex-1 ${hasButton ? 'pl-1' : 'text-center'}`}
          >
            {subject.water ? t('measuring.accuracy.holdTip') : t('measuring.item.insertProbe')}
          </AppText>
          {subject.water && (
            <Button
              look="quiet"
              label={t('measuring.accuracy.stop')}
              className="-mr-3"
              onPress={selection.clear}
            />
          )}
          {owed && (
            <Button
              look="quiet"
              label={t('measuring.notInUse.label')}
              className="-mr-3"
              disabled={notInUse.isPending}
              onPress={() => (user ? notInUse.mutate(user) : setAskingWho(true))}
            />
          )}
        </View>
      )}
      {!!wait && (
        <AppText kind="small" tone="caution" className="text-center">
          {wait}
        </AppText>
      )}
      <ErrorNotice text={t('measuring.notInUse.notSaved')} error={notInUse.error} />
      {caution && <Notice look="caution" text={t(`probe.caution.${caution}`)} />}
      {profile && probeId && !subject?.water && <AccuracyCaution profileId={profile.id} probeId={probeId} />}
      {askingWho && (
        <UserSheet
          onClose={(chosen) => {
            setAskingWho(false);
            if (chosen) notInUse.mutate(chosen);
          }}
        />
      )}
    </>
  );
}
