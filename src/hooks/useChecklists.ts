import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { realProfileNamed } from '../domain/checklist/form';
import { useProfiles } from './useProfiles';
import { useServices, useStored } from './useServices';

export const useChecklistWaiting = () => useStore(useServices().checklists.store, ({ arrived }) => arrived);

/** Shows each file that arrives by "Open with". Call it once, in a screen that is always mounted. */
export function useOpenedChecklists() {
  const { checklists } = useServices();
  const navigation = useNavigation();
  const waiting = useChecklistWaiting();
  // An open editor would lose its typing to the import, or save over it. So the file waits.
  const editing = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'ProfileEditor'));

  useEffect(() => checklists.watchOpened(), [checklists]);
  useEffect(() => {
    if (!waiting || editing) return;
    checklists.markShown();
    navigation.navigate('ImportChecklist');
  }, [waiting, editing, checklists, navigation]);
}

/** The file under review. It is forgotten when the screen closes. */
export function useChecklistReview() {
  const { checklists } = useServices();
  useEffect(() => checklists.dismiss, [checklists]);
  return { review: useStore(checklists.store, ({ review }) => review), choose: checklists.choose };
}

/** The profile that an import of this name would replace. Until `known`, it may still be loading. */
export function useNamesake(name: string) {
  const { profiles } = useServices();
  const all = useProfiles();
  const listed = all.data && realProfileNamed(all.data, name);
  const whole = useStored(['profiles'], ['namesake', listed?.id], async () =>
    listed ? profiles.profile(listed.id) : null,
  );
  const profile = (listed && whole.data) ?? null;
  return { listed, profile, known: listed ? !!profile : !!all.data, error: all.error ?? whole.error };
}
