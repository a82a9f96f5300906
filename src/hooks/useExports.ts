import type { PrintLayout } from '../domain/export/paper';
import { canList, type Destination } from '../domain/export/record';
import type { DaySpan } from '../domain/export/week';
import type { ReadingFilter } from '../domain/readings/reading';
import { summarise } from '../reports/summary';
import type { Topic } from '../services/changes';
import { useLongAction } from './useLongAction';
import { useServices, useStored } from './useServices';
import { useDisplay, useKitchenDisplay } from './useSettings';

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

/** It reads every batch and every day of the filter, so it waits until it is `wanted`. */
export function useListEnding(filter: ReadingFilter, wanted: boolean) {
  const { exports } = useServices();
  return useStored(RECORD, ['listEnding', filter, wanted], async () =>
    wanted ? exports.listEnding(filter) : null,
  );
}

export function useWeekSheetScope(filter: ReadingFilter) {
  const { exports } = useServices();
  return useStored(RECORD, ['weekSheetScope', filter], () => exports.weekSheetScope(filter));
}

export function useWeek(profileId: string, days: DaySpan) {
  const { exports } = useServices();
  return useStored(RECORD, ['week', profileId, days], () => exports.week(profileId, days));
}

export function useCsvDelivery(filter: ReadingFilter) {
  const { exports } = useServices();
  const display = useKitchenDisplay();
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
