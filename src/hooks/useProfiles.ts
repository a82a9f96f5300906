import { activeOnly } from '../domain/profile/profile';
import { useServices, useStored } from './useServices';

export const useProfiles = () => useStored(['profiles', 'record'], ['profiles'], useServices().profiles.list);

/** The profile, for as long as its restore has not finished. */
export const useRestoring = (profileId: string) =>
  useProfiles().data?.find(({ ids, restoring }) => restoring && ids.includes(profileId));

export function useActiveItems(profileIds: string[]) {
  const { profiles } = useServices();
  const { data = [] } = useStored(['profiles'], ['items', profileIds], () =>
    Promise.all(profileIds.map(profiles.profile)),
  );
  return data.flatMap((profile) => activeOnly(profile?.items ?? []));
}

/** Its data is null when the profile no longer exists. */
export function useProfile(profileId: string) {
  const { profiles } = useServices();
  return useStored(['profiles'], ['profile', profileId], () => profiles.profile(profileId));
}
