import type { PrintLayout } from '../domain/export/paper';
import type { Destination } from '../domain/export/record';
import type { ReadingFilter } from '../domain/readings/reading';
import type { Topic } from '../services/changes';
import { useLongAction } from './useLongAction';
import { useServices, useStored } from './useServices';
import { useKitchenDisplay } from './useSettings';

const RECORD: Topic[] = ['record', 'profiles'];

/** What a filter covers. */
export function useRecordContents(filter: ReadingFilter) {
  const { exports } = useServices();
  return useStored(RECORD, ['recordContents', filter], () => exports.contents(filter));
}

/** What a printed list has beside its readings. That is slow to read, so it waits until it is `wanted`. */
export function useListEnding(filter: ReadingFilter, wanted: boolean) {
  const { exports } = useServices();
  return useStored(RECORD, ['list', filter, wanted], async () => (wanted ? exports.list(filter) : null));
}

export function useCsvDelivery(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useKitchenDisplay();
  return useLongAction((to: Destination, watch) => exports.deliverCsv(to, filter, display, watch));
}

export function usePrinting(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useKitchenDisplay();
  return useLongAction((layout: PrintLayout, watch) => exports.print(layout, filter, display, watch));
}
