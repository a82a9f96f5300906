import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Pending } from '../../components/Pending';
import { RecordCard } from '../../components/RecordCard';
import { ResultBadge } from '../../components/ResultBadge';
import type { ListedReading } from '../../domain/day/fails';
import type { RecordSummary } from '../../domain/export/record';
import type { ReadingFilter } from '../../domain/readings/reading';
import { useListEnding } from '../../hooks/useExports';
import { pagingProps, useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import type { Display } from '../../language/display';
import { endingListings, printRow, withChecks } from '../../reports/print/list';
import type { TextRow } from '../../reports/print/textTable';
import { useLayout } from '../../theme/layout';
import { PreviewList } from './PreviewList';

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
  <AppText kind="caption" tone="muted">
    {text}
  </AppText>
);

const PreviewRow = memo(function PreviewRow({
  reading,
  location,
  display,
}: {
  reading: ListedReading;
  location: string;
  display: Display;
}) {
  const { date, time, item, user, limits, value, letter, source, note } = printRow(
    reading,
    location,
    display,
  );
  const strong = (text: string) => (
    <AppText kind="label" tone={letter === 'F' ? 'fail' : 'ink'}>
      {text}
    </AppText>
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
      result={<ResultBadge result={letter} />}
      below={
        <>
          {caption(`${user} · ${source}`)}
          {!!note && <AppText kind="caption">{note}</AppText>}
        </>
      }
    />
  );
});

/** A row of what follows the readings. The first of its kind has the title. */
type EndingRow = TextRow & { id: string; title?: string };

function EndingLine({ title, cells: [first, ...others], note, failed }: EndingRow) {
  return (
    <View>
      {title && (
        <AppText role="heading" aria-level={2} kind="title" className="pt-4">
          {title}
        </AppText>
      )}
      <View accessible className="gap-1 border-b border-hairline py-2">
        {caption(first!)}
        <AppText kind="small" tone={failed ? 'fail' : 'ink'}>
          {others.filter(Boolean).join(' · ')}
        </AppText>
        {!!note && <AppText kind="caption">{note}</AppText>}
      </View>
    </View>
  );
}

export function ListPreview({ filter, summary }: { filter: ReadingFilter; summary: RecordSummary }) {
  const { location } = summary;
  const pages = useReadingPages(filter);
  const ending = useListEnding(filter, !!pages.whole);
  const display = useDisplay();
  const { t } = display;
  const { cramped } = useLayout();
  const listings = pages.whole && ending.data ? endingListings(ending.data, location, display) : [];
  const endingRows = listings.flatMap(({ title, rows }) =>
    rows.map((row, at): EndingRow => ({ ...row, id: `${title} ${at}`, title: at === 0 ? title : undefined })),
  );
  const awaited = pages.whole ? ending : pages;
  return (
    <PreviewList
      data={[...(pages.data ?? []), ...endingRows]}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) =>
        'cells' in item ? (
          <EndingLine {...item} />
        ) : (
          <PreviewRow reading={item} location={location} display={display} />
        )
      }
      {...pagingProps(pages)}
      ListHeaderComponent={
        <View className="gap-2">
          <RecordCard summary={ending.data ? withChecks(summary, ending.data, display) : summary} />
          {!cramped && !!pages.data?.length && (
            <Line
              when={caption(t('export.column.date'))}
              what={caption(t('export.column.item'))}
              value={caption(t('export.column.value'))}
              result={caption(t('export.column.letter'))}
            />
          )}
        </View>
      }
      ListFooterComponent={awaited.isSuccess ? null : <Pending query={awaited} />}
    />
  );
}
