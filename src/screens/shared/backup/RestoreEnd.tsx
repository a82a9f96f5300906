import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { useActiveItems } from '../../../hooks/useProfiles';
import { useUnitOffer } from '../checklist/useUnitOffer';

interface RestoreEndProps {
  title: string;
  profileIds: string[];
  finished: boolean;
  children: ReactNode;
}

/** The last screen of either kind of restore. It offers the kitchen's unit. */
export function RestoreEnd({ title, profileIds, finished, children }: RestoreEndProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitOffer = useUnitOffer(useActiveItems(profileIds));
  function leave() {
    void unitOffer.apply();
    navigation.dispatch(StackActions.popToTop());
  }
  return (
    <Screen
      title={title}
      footer={
        <Button look={finished ? 'main' : 'outline'} label={t('backup.restore.done')} onPress={leave} />
      }
    >
      {children}
      {unitOffer.row}
    </Screen>
  );
}
