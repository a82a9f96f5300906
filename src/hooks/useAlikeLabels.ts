import { useMemo } from 'react';

import { lookalikeLabels } from '../domain/checklist/item';
import { useProfile } from './useProfiles';

/** The labels that shorten to the same as another, among the profile's items and these readings' older names. */
export function useAlikeLabels(profileId: string, readings: readonly { label: string }[] | undefined) {
  const items = useProfile(profileId).data?.items;
  return useMemo(() => {
    const labels = new Set([...(items ?? []), ...(readings ?? [])].map(({ label }) => label));
    return new Set(lookalikeLabels([...labels].map((label) => ({ label }))).flat());
  }, [items, readings]);
}
