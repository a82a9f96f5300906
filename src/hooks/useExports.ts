import { useState } from 'react';

import { DOUBLE_TAP_MS } from '../domain/doubleTap';
import { summarise, type Destination } from '../domain/export/record';
import type { ReadingFilter } from '../domain/reading';
import type { Delivery } from '../services/exports';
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

/** An action with progress. Cancel stops it, and so does leaving the screen. */
function useLongAction<Args extends unknown[]>(work: (watch: Watch, ...args: Args) => Promise<unknown>) {
  const { clock } = useServices();

  const [progress, setProgress] = useState<{ done: number; total: number } | null>(null);

  const action = useStoppableAction(async (signal, ...args: Args) => {
    // The second half of a double tap must meet neither a button that is ready again, nor Cancel in its place.
    const startedAt = clock.monotonic();
    const tapOver = new Promise<void>((resolve) => clock.after(DOUBLE_TAP_MS, resolve));
    const onProgress = (done: number, total: number) =>
      setProgress(done < total && clock.monotonic() - startedAt > DOUBLE_TAP_MS ? { done, total } : null);
    try {
      await work({ signal, onProgress }, ...args);
      await tapOver;
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
  });
  return { ...action, progress };
}

export function useCsvDelivery(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  const [last, setLast] = useState<{ destination: Destination; delivery?: Delivery }>();
  const action = useLongAction(async (watch, destination: Destination) => {
    setLast({ destination });
    setLast({ destination, delivery: await exports.deliverCsv(destination, filter, display, watch) });
  });
  return { ...action, ...last };
}

export type CsvDelivery = ReturnType<typeof useCsvDelivery>;

export function usePrinting(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  return useLongAction((watch) => exports.print(filter, display, watch));
}
