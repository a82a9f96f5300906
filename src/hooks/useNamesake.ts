import { realProfileNamed } from '../domain/checklist/form';
import { useProfiles } from './useProfiles';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** The profile that an import of this name would replace. `profile` is null for none, and undefined until known. */
export function useNamesake(name: string) {
  const { profiles } = useServices();
  const all = useProfiles();
  const listed = all.data && realProfileNamed(all.data, name);
  const whole = useStored(['profiles'], ['namesake', listed?.id], async () =>
    listed ? profiles.profile(listed.id) : null,
  );
  return {
    listed,
    profile: all.data && (listed ? whole.data : null),
    error: all.error ?? whole.error,
  };
}
