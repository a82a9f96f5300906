import { useNavigation } from '@react-navigation/native';

import type { TaskRef } from '../../domain/measuring/task';

/** Goes back to the Measure that Today was opened from, or puts one in Today's place. */
export function useStartTask(profileId: string) {
  const navigation = useNavigation<ScreenProps<'Today'>['navigation']>();
  return (task: TaskRef) => navigation.popTo('Measure', { profileId, task });
}
