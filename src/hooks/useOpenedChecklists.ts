import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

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
