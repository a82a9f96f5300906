import { useStore } from 'zustand';

import { userIn } from '../services/userInHand';
import { useServices } from './useServices';

/** The name chosen on Measure, or null when there is none for this profile. */
export const useUserInHand = (profileId: string) =>
  useStore(useServices().userInHand.store, (inHand) => userIn(inHand, profileId));
