import { useInfiniteQuery } from '@tanstack/react-query';

import type { ReadingCursor, ReadingFilter } from '../domain/reading';
import { useCurrentDay } from './useCurrentDay';
import { useServices } from './useServices';
import { useStored } from './useStored';

/** A filter's readings, newest first, a page at a time. */
export function useReadingPages(filter: ReadingFilter, pageSize = 60) {
  const { readings } = useServices();
  return useInfiniteQuery({
    queryKey: ['readingPages', filter, pageSize],
    meta: { topics: ['record'] },
    initialPageParam: undefined as ReadingCursor | undefined,
    queryFn: ({ pageParam }) => readings.page(filter, pageSize, pageParam),
    getNextPageParam: (page) => page[pageSize - 1],
    select: flatten,
  });
}

/** For a list of those pages: it fetches the next one well before the end comes into view. */
export const pagingProps = (pages: ReturnType<typeof useReadingPages>) => ({
  onEndReachedThreshold: 2,
  onEndReached: () => pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false }),
});

const flatten = <Row>({ pages }: { pages: Row[][] }) => pages.flat();

export function useReadingCounts(filter: ReadingFilter) {
  const { readings } = useServices();
  return useStored(['record'], ['readingCounts', filter], () => readings.counts(filter));
}

export function useReading(id: string) {
  const { readings } = useServices();
  return useStored(['record', 'backup'], ['reading', id], () => readings.find(id));
}

export function useTodaysResults(profileId: string) {
  const { readings } = useServices();
  const today = useCurrentDay();
  return useStored(['record'], ['lastResults', profileId, today], () =>
    readings.lastResults(profileId, today),
  );
}
