import { useMemo } from 'react';
import { FlatList, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { ReadingRow } from '../../components/ReadingRow';
import { withDayHeadings } from '../../domain/dayHeadings';
import type { ReadingFilter } from '../../domain/reading';
import { useAlikeLabels } from '../../hooks/useAlikeLabels';
import { useCurrentDay } from '../../hooks/useCurrentDay';
import { useOpenReading } from '../../hooks/useOpenReading';
import { pagingProps, useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { DayHeading } from './DayHeading';
import { ItemChart } from './ItemChart';

export function ReadingList({ filter }: { filter: ReadingFilter }) {
  const pages = useReadingPages(filter);
  const display = useDisplay();
  const today = useCurrentDay();
  const openReading = useOpenReading();
  const alike = useAlikeLabels(filter.profileId, pages.data);
  const lines = useMemo(() => pages.data && withDayHeadings(pages.data), [pages.data]);
  if (!lines) return <Pending query={pages} />;

  const { profileId: _, ...narrowing } = filter;
  const filtered = Object.values(narrowing).some(Boolean);
  return (
    <FlatList
      testID="reading-list"
      data={lines}
      keyExtractor={({ id }) => id}
      // The space is inside each line. The list's spacers leave a `gap` out, and the rows drift out of view.
      renderItem={({ item }) => (
        <View className="pb-2">
          {'heads' in item ? (
            <DayHeading day={item.heads} today={today} counts={pages.dayCounts?.get(item.heads)} />
          ) : (
            <ReadingRow
              reading={item}
              display={display}
              alike={alike.has(item.label)}
              onPress={openReading}
            />
          )}
        </View>
      )}
      contentContainerClassName="grow px-4"
      initialNumToRender={16}
      {...pagingProps(pages)}
      ListHeaderComponent={filter.itemId ? <ItemChart filter={filter} /> : null}
      ListFooterComponent={pages.isError ? <Pending query={pages} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon="list-alt"
          title="No readings to send"
          text={filtered ? 'None match these filters.' : 'Readings appear here once they are stored.'}
        />
      }
    />
  );
}
