import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices, useStored } from './useServices';

export const useRemindable = () => useStored(['profiles'], ['remindable'], useServices().reminders.profiles);

export const useReminderAccess = () => useStore(useServices().reminders.store, ({ access }) => access);

/** Plans reminders, and opens the task of each that is tapped. Call it once, in a screen that is always mounted. */
export function useReminders(sheetOpen: boolean) {
  const { reminders, measuring } = useServices();
  const navigation = useNavigation();
  const link = useStore(reminders.store, ({ opened }) => opened);
  const inStack = (screen: string) => (state: { routes: { name: string }[] }) =>
    state.routes.some(({ name }) => name === screen);
  const measureOpen = useNavigationState(inStack('Measure'));
  // The task waits for a reading under way, and for an editor or a sheet that would lose its typing.
  const editing = useNavigationState(inStack('ProfileEditor'));
  const storing = useStore(measuring.capture.store, ({ flow }) => !!link && flow.step !== 'idle');
  const waits = storing || editing || sheetOpen;

  useEffect(() => reminders.start(), [reminders]);
  useEffect(() => {
    if (!link || waits) return;
    reminders.markOpened();
    if (measureOpen) navigation.dispatch(StackActions.popTo('Measure', link));
    else navigation.navigate('Measure', link);
  }, [link, waits, measureOpen, reminders, navigation]);
}
