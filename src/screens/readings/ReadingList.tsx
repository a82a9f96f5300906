import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Pending } from '../../components/Pending';
import { ReadingRow } from '../../components/ReadingRow';
import type { ReadingFilter } from '../../domain/reading';
import { useOpenReading } from '../../hooks/useOpenReading';
import { pagingProps, useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';

export function ReadingList({ filter }: { filter: ReadingFilter }) {
  const pages = useReadingPages(filter);
  const display = useDisplay();
  const openReading = useOpenReading();
  if (!pages.data) return <Pending query={pages} />;

  const { profileId: _, ...narrowing } = filter;
  const filtered = Object.values(narrowing).some(Boolean);
  return (
    <FlatList
      data={pages.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReadingRow reading={item} display={display} onPress={openReading} />}
      contentContainerClassName="grow gap-2 px-4 pb-2"
      initialNumToRender={16}
      {...pagingProps(pages)}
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
