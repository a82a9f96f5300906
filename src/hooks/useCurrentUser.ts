import { useStore } from 'zustand';

import { userIn } from '../services/measuring/currentUser';
import { useServices } from './useServices';

/** The name chosen on Measure, or null when there is none for this profile. */
export const useCurrentUser = (profileId: string) =>
  useStore(useServices().currentUser.store, (state) => userIn(state, profileId));
