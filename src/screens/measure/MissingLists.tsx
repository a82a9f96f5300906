import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useSelection } from '../../hooks/useMeasuring';

export function MissingLists() {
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
