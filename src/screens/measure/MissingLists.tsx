import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { useSelection } from '../../hooks/useMeasuring';

export function MissingLists() {
  const navigation = useNavigation();
  const { profile, users, items } = useSelection();
  const list = users.length === 0 ? 'users' : items.length === 0 ? 'items' : null;
  if (!list) return null;
  return (
    <Notice
      look="caution"
      text={`This profile has no ${list}`}
      action={{
        label: `Add ${list}`,
        onPress: () => navigation.navigate('ProfileEditor', { profileId: profile?.id, list }),
      }}
    />
  );
}
