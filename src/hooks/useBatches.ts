import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReadingFilter } from '../domain/readings/reading';
import { useClockQuery } from './useDay';
import { useServices } from './useServices';

const PAGE = 60;

export function useBatch(id: string) {
  const { batches, profiles, clock } = useServices();
  return useClockQuery(['batch', id], async () => {
    const batch = await batches.find(id);
    const profile = await profiles.profile(batch.start.profileId);
    return profile && { batch, profile, now: clock.now().instant };
  });
}

export function useBatchCounts(filter: ReadingFilter) {
  const { batches } = useServices();
  return useClockQuery(['batchCounts', filter], () => batches.counts(filter));
}

/** A filter's finished batches, newest first, a page at a time. */
export function useBatchPages(filter: ReadingFilter) {
  const { batches } = useServices();
  const of = hashKey([filter]);
  const [paged, setPaged] = useState({ of, most: PAGE });
  const most = paged.of === of ? paged.most : PAGE;
  const query = useClockQuery(['batchPages', of, most], async () => {
    const found = await batches.finished(filter, most + 1);
    return { of, rows: found.slice(0, most), whole: found.length <= most };
  });
  return {
    query,
    /** While a longer page loads the shorter stays, but never one of another filter. */
    page: query.data?.of === of ? query.data : undefined,
    loadMore: () => query.isFetching || setPaged({ of, most: most + PAGE }),
  };
}
