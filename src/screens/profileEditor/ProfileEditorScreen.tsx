import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/Pending';
import type { ListName } from '../../domain/checklist/checklist';
import { useInStep } from '../../hooks/useBackup';
import { useProfile } from '../../hooks/useProfiles';
import { ProfileEditor } from './ProfileEditor';

function StoredProfileEditor({ profileId, firstList }: { profileId: string; firstList: ListName }) {
  const { t } = useTranslation();
  useInStep();
  const profile = useProfile(profileId);
  // It waits for this phone's last save to be read back, but never for the server.
  const [fresh, setFresh] = useState(false);
  if (!fresh && !profile.isFetching) setFresh(true);
  if (!fresh || !profile.data) return <PendingScreen title={t('profile.editor.edit')} query={profile} />;
  return <ProfileEditor stored={profile.data} firstList={firstList} />;
}

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>) {
  const { profileId, list = 'users' } = route.params;
  if (profileId) return <StoredProfileEditor profileId={profileId} firstList={list} />;
  return <ProfileEditor stored={null} firstList={list} />;
}
