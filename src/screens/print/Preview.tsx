import { memo, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Pending } from '../../components/Pending';
import { RecordCard } from '../../components/RecordCard';
import { ResultBadge } from '../../components/ResultBadge';
import { dotted } from '../../domain/basics/text';
import type { ListedReading } from '../../domain/day/fails';
import type { PrintLayout } from '../../domain/export/paper';
import type { RecordContents } from '../../domain/export/record';
import type { ReadingFilter } from '../../domain/readings/reading';
import { useListEnding } from '../../hooks/useExports';
import { useReadingPages } from '../../hooks/useReadings';
import { useDisplay } from '../../hooks/useSettings';
import { endingListings } from '../../reports/print/list';
import { readingWords } from '../../reports/print/listings';
import type { TextRow } from '../../reports/print/textTable';
import { summarise } from '../../reports/summary';
import { useLayout } from '../../theme/layout';

type Cells = Record<'when' | 'what' | 'value' | 'result', ReactNode> & { below?: ReactNode };

/** The print's eight columns folded into four, which stack when the text is large. */
function Line({ when, what, value, result, below }: Cells) {
  const { cramped, textScale } = useLayout();
  const whenWidth = cramped ? undefined : 88 * textScale;
  return (
    <View accessible className="gap-1 border-b border-divider py-2">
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

const ReadingLine = memo(function ReadingLine(props: { reading: ListedReading; location: string }) {
  const words = readingWords(props.reading, props.location, useDisplay());
  const { date, time, item, user, limits, value, letter, source, note } = words;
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
      <View accessible className="gap-1 border-b border-divider py-2">
        {caption(first!)}
        <AppText kind="small" tone={failed ? 'fail' : 'ink'}>
          {dotted(...others)}
        </AppText>
        {!!note && <AppText kind="caption">{note}</AppText>}
      </View>
    </View>
  );
}

interface PreviewProps {
  layout: PrintLayout;
  filter: ReadingFilter;
  contents: RecordContents;
}

/** The filter's readings as a table, and then all that follows them. A week's grid is too wide for a phone. */
export function Preview({ layout, filter, contents }: PreviewProps) {
  const { location } = contents.profile;
  const pages = useReadingPages(filter);
  const { readings = [], whole = false } = pages.page ?? {};
  const ending = useListEnding(filter, whole);
  const display = useDisplay();
  const { t } = display;
  const { cramped } = useLayout();
  const listings = whole && ending.data ? endingListings(ending.data, location, display) : [];
  const endingRows = listings.flatMap(({ title, rows }) =>
    rows.map((row, at): EndingRow => ({ ...row, id: `${title} ${at}`, title: at === 0 ? title : undefined })),
  );
  const awaited = whole ? ending : pages.query;
  return (
    <FlatList
      role="group"
      aria-label={t('export.print.preview')}
      // Nothing in it takes focus, and a keyboard must still be able to scroll it.
      tabIndex={0}
      contentContainerClassName="px-4 pb-2 pt-1"
      data={[...readings, ...endingRows]}
      renderItem={({ item }) =>
        'cells' in item ? <EndingLine {...item} /> : <ReadingLine reading={item} location={location} />
      }
      onEndReachedThreshold={3}
      onEndReached={pages.loadMore}
      ListHeaderComponent={
        <View className="gap-2">
          {layout === 'weekSheet' && caption(t('export.print.weekHint'))}
          <RecordCard summary={summarise(filter, { ...contents, checks: ending.data?.checks }, display)} />
          {!cramped && readings.length > 0 && (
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
