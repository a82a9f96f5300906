import { useServices } from './useServices';
import { useStored } from './useStored';

export const useProfiles = () => useStored(['profiles', 'record'], ['profiles'], useServices().profiles.list);

/** Its data is null when the profile no longer exists. */
export function useProfile(profileId: string) {
  const { profiles } = useServices();
  return useStored(['profiles'], ['profile', profileId], () => profiles.profile(profileId));
}
