import { useState } from 'react';

import { summarise, type Destination } from '../domain/export/record';
import type { ReadingFilter } from '../domain/reading';
import type { Watch } from '../services/exportsSnapshot';
import { useProfile } from './useProfiles';
import { useReadingCounts } from './useReadings';
import { useServices } from './useServices';
import { useDisplay } from './useSettings';
import { useStoppableAction } from './useStoppableAction';

/** What a filter covers, as one query. Its data is null when the profile no longer exists. */
export function useRecord(filter: ReadingFilter) {
  const profile = useProfile(filter.profileId);
  const counts = useReadingCounts(filter);
  const display = useDisplay();
  return {
    data: profile.data &&
      counts.data && {
        profile: profile.data,
        total: counts.data.total,
        summary: summarise(profile.data, filter, counts.data, display),
      },
    error: profile.error ?? counts.error,
    refetch: () => Promise.all([profile.refetch(), counts.refetch()]),
  };
}

/** An export that is over sooner shows no progress, so Cancel never flashes in its button's place. */
const BRIEF_MS = 400;

/** An action with progress. Cancel stops it, and so does leaving the screen. */
function useLongAction<Input, Outcome>(work: (watch: Watch, input: Input) => Promise<Outcome>) {
  const { clock } = useServices();
  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);
  const action = useStoppableAction((signal, input: Input) => {
    const startedAt = clock.monotonic();
    const onProgress = (done: number, total: number) =>
      setProgress(done < total && clock.monotonic() - startedAt > BRIEF_MS ? { done, total } : null);
    return work({ signal, onProgress }, input).finally(() => setProgress(null));
  });
  return { ...action, progress };
}

export function useCsvDelivery(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  const { input, outcome, ...action } = useLongAction((watch, destination: Destination) =>
    exports.deliverCsv(destination, filter, display, watch),
  );
  return { ...action, destination: input, delivery: outcome };
}

export type CsvDelivery = ReturnType<typeof useCsvDelivery>;

export function usePrinting(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  return useLongAction<void, void>((watch) => exports.print(filter, display, watch));
}
