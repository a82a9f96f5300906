import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useId, useMemo } from 'react';

import { lookalikeLabels } from '../domain/checklist/item';
import { activeOnly, type Profile } from '../domain/profile/profile';
import type { ReadingFilter } from '../domain/readings/reading';
import { useProfile } from './useProfiles';
import { useServices, useStored } from './useServices';

/** A filter's readings, newest first, a page at a time. The filter must be the same object until it changes. */
export function useReadingPages(filter: ReadingFilter) {
  const { readings } = useServices();
  const feed = useMemo(() => readings.feed(filter), [readings, filter]);
  const query = useQuery({
    // Each list has scrolled its own way.
    queryKey: ['readingPages', useId(), filter],
    meta: { topics: ['record', 'profiles'] },
    queryFn: feed.read,
    // The feed keeps the rows that did not change. Comparing by place would copy every row below a new one.
    structuralSharing: false,
  });
  return { query, page: query.data, loadMore: () => feed.extend() && void query.refetch() };
}

export function useLatestReadings(profileId: string, count: number) {
  const { readings } = useServices();
  return useStored(['record'], ['latestReadings', profileId, count], () => readings.latest(profileId, count));
}

export function useChartedReadings(filter: ReadingFilter) {
  const { readings } = useServices();
  return useStored(['record'], ['chartedReadings', filter], () => readings.charted(filter));
}

export function useDeletedReadings(filter: ReadingFilter) {
  const { readings } = useServices();
  return useStored(['record'], ['deletedReadings', filter], () => readings.deleted(filter));
}

/** Today's users, then every other name that a reading is signed with. */
export function useSignedNames({ id, users }: Profile): string[] {
  const { readings } = useServices();
  const { data: signed = [] } = useStored(['record'], ['signedNames', id], () => readings.signedNames(id));
  return [...new Set([...activeOnly(users).map(({ name }) => name), ...signed])];
}

export function useReadingCounts(filter: ReadingFilter) {
  const { readings } = useServices();
  return useStored(['record'], ['readingCounts', filter], () => readings.counts(filter));
}

export function useReading(id: string) {
  const { readings } = useServices();
  return useStored(['record', 'backup'], ['reading', id], () => readings.find(id));
}

/** The labels that shorten to the same as another, among the profile's items and these readings' older names. */
export function useAlikeLabels(profileId: string, readings: readonly { label: string }[] | undefined) {
  const items = useProfile(profileId).data?.items;
  return useMemo(() => {
    const labels = new Set([...(items ?? []), ...(readings ?? [])].map(({ label }) => label));
    return new Set(lookalikeLabels([...labels].map((label) => ({ label }))).flat());
  }, [items, readings]);
}

/** The same function on every render, so that rows need not render again. */
export function useOpenReading() {
  const navigation = useNavigation();
  return useCallback(
    (readingId: string) => navigation.navigate('ReadingDetail', { readingId }),
    [navigation],
  );
}
