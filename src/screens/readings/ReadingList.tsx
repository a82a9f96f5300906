import { useMemo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { ReadingRow } from '../../components/ReadingRow';
import { withBatches } from '../../domain/cooling/listing';
import { withDayHeadings } from '../../domain/basics/time';
import type { ReadingFilter } from '../../domain/readings/reading';
import { useAlikeLabels, useOpenReading, useReadingPages } from '../../hooks/useReadings';
import { useBatchPages } from '../../hooks/useBatches';
import { useCurrentDay } from '../../hooks/useDay';
import { useDisplay } from '../../hooks/useSettings';
import { BatchRow } from './BatchRow';
import { DayHeading } from './DayHeading';
import { ItemChart } from './ItemChart';

export function ReadingList({ filter, header }: { filter: ReadingFilter; header?: ReactNode }) {
  const pages = useReadingPages(filter);
  const display = useDisplay();
  const today = useCurrentDay();
  const openReading = useOpenReading();
  const alike = useAlikeLabels(filter.profileId, pages.page?.readings);
  const batches = useBatchPages(filter);
  const list = useMemo(() => {
    if (!pages.page || !batches.page) return null;
    const { rows, shortOf } = withBatches(
      { rows: pages.page.readings, whole: pages.page.whole },
      batches.page,
    );
    return { lines: withDayHeadings(rows), shortOf };
  }, [pages.page, batches.page]);
  const failed = [pages.query, batches.query].find(({ isError }) => isError);
  if (!list) return <Pending query={failed ?? pages.query} />;

  const { profileId: _, ...narrowing } = filter;
  const filtered = Object.values(narrowing).some(Boolean);
  return (
    <FlatList
      testID="reading-list"
      data={list.lines}
      keyExtractor={({ id }) => id}
      // The space is inside each line. The list's spacers leave a `gap` out, and the rows drift out of view.
      renderItem={({ item }) => (
        <View className="pb-2">
          {'heads' in item ? (
            <DayHeading day={item.heads} today={today} counts={pages.page?.dayCounts?.get(item.heads)} />
          ) : 'batch' in item ? (
            <BatchRow
              batch={item.batch}
              display={display}
              today={today}
              alike={alike.has(item.batch.start.label)}
            />
          ) : (
            <ReadingRow
              reading={item}
              display={display}
              today={today}
              alike={alike.has(item.label)}
              onPress={openReading}
            />
          )}
        </View>
      )}
      contentContainerClassName="grow px-4"
      initialNumToRender={16}
      onEndReachedThreshold={3}
      onEndReached={list.shortOf === 'batches' ? batches.loadMore : pages.loadMore}
      ListHeaderComponent={
        <>
          {header}
          {!!filter.itemId && <ItemChart filter={filter} />}
        </>
      }
      ListFooterComponent={failed ? <Pending query={failed} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="list-alt"
          title={display.t('readings.empty.title')}
          text={display.t(filtered ? 'readings.empty.filtered' : 'readings.empty.noneYet')}
        />
      }
    />
  );
}
