import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Pending } from '../../components/Pending';
import { ResultBadge } from '../../components/ResultBadge';
import { Words } from '../../components/Words';
import type { Display } from '../../domain/display';
import { printRow } from '../../domain/export/print/list';
import type { Reading, ReadingFilter } from '../../domain/reading';
import { pagingProps, useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { useLayout } from '../../theme/layout';

type Cells = Record<'when' | 'what' | 'value' | 'result', ReactNode> & { below?: ReactNode };

/** The print's eight columns folded into four, which stack when the text is large. */
function Line({ when, what, value, result, below }: Cells) {
  const { cramped, textScale } = useLayout();
  const whenWidth = cramped ? undefined : 88 * textScale;
  return (
    <View accessible className="gap-1 border-b border-hairline py-2">
      <View className={cramped ? 'gap-1' : 'flex-row'}>
        <View style={{ width: whenWidth }}>{when}</View>
        <View className={cramped ? '' : 'flex-1 pr-2'}>{what}</View>
        <View className="flex-row items-center gap-2 self-start">
          {value}
          <View className="items-center" style={{ minWidth: 28 }}>
            {result}
          </View>
        </View>
      </View>
      {below && <View style={{ paddingLeft: whenWidth }}>{below}</View>}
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
          {caption(limits)}
        </>
      }
      value={strong(value)}
      result={<ResultBadge result={result} />}
      below={
        <>
          {caption(`${user} · ${source}`)}
          {!!note && <Words kind="caption">{`Note: ${note}`}</Words>}
        </>
      }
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
      {...pagingProps(pages)}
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
