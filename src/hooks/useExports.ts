import type { PrintLayout } from '../domain/export/paper';
import { canList, summarise, type Destination } from '../domain/export/record';
import type { DaySpan } from '../domain/export/week';
import type { ReadingFilter } from '../domain/readings/reading';
import type { Topic } from '../services/changes';
import { useLongAction } from './useLongAction';
import { useServices } from './useServices';
import { useDisplay, useKitchenDisplay } from './useSettings';
import { useStored } from './useStored';

const RECORD: Topic[] = ['record', 'profiles'];

export function useExportOffers(filter: ReadingFilter) {
  const { exports } = useServices();
  return useStored(RECORD, ['exportOffers', filter], () => exports.offers(filter)).data;
}

/** What a filter covers. */
export function useRecord(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  const { data, error, refetch } = useStored(RECORD, ['recordContents', filter], () =>
    exports.contents(filter),
  );
  return {
    data: data && {
      ...data,
      summary: summarise(filter, data, display),
      canList: canList(filter, data),
    },
    error,
    refetch,
  };
}

/** It reads every day that was signed off, so it waits until it is `wanted`. */
export function useListEnding(filter: ReadingFilter, wanted: boolean) {
  const { exports } = useServices();
  return useStored(RECORD, ['listEnding', filter, wanted], async () =>
    wanted ? exports.listEnding(filter) : null,
  );
}

export function useSheetScope(filter: ReadingFilter) {
  const { exports } = useServices();
  return useStored(RECORD, ['sheetScope', filter], () => exports.sheetScope(filter));
}

export function useWeek(profileId: string, days: DaySpan) {
  const { exports } = useServices();
  return useStored(RECORD, ['week', profileId, days], () => exports.week(profileId, days));
}

export function useCsvDelivery(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useDisplay();
  const { input, outcome, ...action } = useLongAction((destination: Destination, watch) =>
    exports.deliverCsv(destination, filter, display, watch),
  );
  return { ...action, destination: input, delivery: outcome };
}

export type CsvDelivery = ReturnType<typeof useCsvDelivery>;

export function usePrinting(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useKitchenDisplay();
  return useLongAction((layout: PrintLayout, watch) => exports.print(layout, filter, display, watch));
}
