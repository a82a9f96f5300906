import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Pending } from '../../components/Pending';
import { ResultBadge } from '../../components/ResultBadge';
import { Words } from '../../components/Words';
import type { Display } from '../../domain/display';
import { printRow } from '../../domain/export/printRow';
import type { Reading, ReadingFilter } from '../../domain/reading';
import { useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';

type Cells = Record<'when' | 'what' | 'value' | 'result', ReactNode>;

/** The print's eight columns folded into four, which stack when the text is large. */
function Line({ when, what, value, result }: Cells) {
  const { cramped, textScale } = useLayout();
  const column = (width: number) => (cramped ? undefined : { width: width * textScale });
  return (
    <View accessible className={`gap-x-2 gap-y-1 border-b border-hairline py-2 ${cramped ? '' : 'flex-row'}`}>
      <View style={column(78)}>{when}</View>
      <View className={cramped ? '' : 'flex-1'}>{what}</View>
      <View className="flex-row items-center gap-2 self-start">
        <View className="items-end" style={column(70)}>
          {value}
        </View>
        <View className="items-center" style={column(28)}>
          {result}
        </View>
      </View>
    </View>
  );
}

const caption = (text: string) => (
  <Words kind="caption" tone="muted">
    {text}
  </Words>
);

const PreviewRow = memo(function PreviewRow({ reading, display }: { reading: Reading; display: Display }) {
  const { date, time, item, user, limits, value, result, source, note } = printRow(reading, display);
  const strong = (text: string) => (
    <Words kind="label" tone={result === 'F' ? 'fail' : 'ink'}>
      {text}
    </Words>
  );
  return (
    <Line
      when={caption(`${date}\n${time}`)}
      what={
        <>
          {strong(item)}
          {caption(`${limits}\n${user} · ${source}`)}
          {note && <Words kind="caption">{`Note: ${note}`}</Words>}
        </>
      }
      value={strong(value)}
      result={<ResultBadge result={result} />}
    />
  );
});

export function PreviewTable({ filter, children }: { filter: ReadingFilter; children: ReactNode }) {
  const pages = useReadingPages(filter);
  const display = useDisplay();
  const { cramped } = useLayout();
  return (
    <FlatList
      role="group"
      aria-label="Preview"
      // Nothing in it takes focus, and a keyboard must still be able to scroll it.
      tabIndex={0}
      data={pages.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PreviewRow reading={item} display={display} />}
      contentContainerClassName="px-4 pb-2 pt-1"
      onEndReachedThreshold={2}
      onEndReached={() => pages.hasNextPage && void pages.fetchNextPage({ cancelRefetch: false })}
      ListHeaderComponent={
        <View className="gap-2">
          {children}
          {!cramped && (
            <Line
              when={caption('Date')}
              what={caption('Item')}
              value={caption('Value')}
              result={caption('P/F')}
            />
          )}
        </View>
      }
      ListFooterComponent={pages.isSuccess ? null : <Pending query={pages} />}
    />
  );
}
