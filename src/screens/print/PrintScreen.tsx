import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { ExportFooter } from '../../components/ExportFooter';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { PendingScreen } from '../../components/PendingScreen';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { MOST_PRINTED, printedCount, type PrintLayout } from '../../domain/export/paper';
import { counted } from '../../domain/basics/text';
import { usePrinting, useRecord, useSheetScope } from '../../hooks/useExports';
import { WIDTHS } from '../../theme/tokens';
import { LagNotice } from '../shared/backup/LagNotice';
import { ListPreview } from './ListPreview';
import { SheetPreview } from './WeekSheetPreview';

const LAYOUTS = [
  { layout: 'list', label: 'List' },
  { layout: 'sheet', label: 'Week sheet' },
] as const;

export function PrintScreen({ route, navigation }: ScreenProps<'Print'>) {
  const { filter } = route.params;
  const record = useRecord(filter);
  const sheets = useSheetScope(filter);
  const printing = usePrinting(filter);
  const [chosen, choose] = useState<PrintLayout>();
  if (!record.data) return <PendingScreen title="Print" query={record} />;

  const { summary, canList, profile } = record.data;
  const layout = chosen ?? (canList ? 'list' : 'sheet');
  const counts = layout === 'list' ? record.data.counts : sheets.data?.counts;
  const count = counts ? printedCount(counts) : 0;
  const tooMany = count > MOST_PRINTED[layout];
  const printable =
    layout === 'list'
      ? canList
      : !profile.restoring && !!sheets.data && sheets.data.span.fromDay <= sheets.data.span.toDay;

  function content() {
    if (tooMany)
      return (
        <EmptyState
          icon="print-disabled"
          title="Too many to print"
          text={`This covers ${counted(count, 'reading')}, and this layout holds up to ${counted(MOST_PRINTED[layout], 'reading')}. A CSV file holds them all.`}
        />
      );
    if (layout === 'sheet' && profile.restoring)
      return (
        <EmptyState
          icon="print-disabled"
          title="Restore not finished"
          text="Print the week sheet when the restore has finished."
        />
      );
    if (layout === 'sheet')
      return sheets.data ? (
        <SheetPreview profileId={filter.profileId} span={sheets.data.span} warnings={summary.warnings} />
      ) : (
        <Pending query={sheets} />
      );
    return canList ? (
      <ListPreview filter={filter} location={summary.location}>
        <RecordCard summary={summary} />
      </ListPreview>
    ) : (
      <EmptyState
        icon="print-disabled"
        title="No readings to print"
        text="The week sheet shows the checks that were missed."
      />
    );
  }

  return (
    <Screen
      title="Print"
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        tooMany ? (
          <>
            <Button
              look="outline"
              label="E-mail results"
              onPress={() => navigation.replace('EmailResults', { filter })}
            />
            <Button label="Narrow the filter" onPress={navigation.goBack} />
          </>
        ) : (
          <ExportFooter {...printing}>
            {printing.error && printing.input === layout && (
              <Notice look="alarm" text="Could not print" detail={printing.error} />
            )}
            <Button
              icon="print"
              label="Print"
              busy={printing.busy}
              disabled={!printable}
              onPress={() => printing.run(layout)}
            />
          </ExportFooter>
        )
      }
    >
      <View className="gap-1 px-4">
        <Chips label="Layout">
          {LAYOUTS.map((one) => (
            <Chip
              key={one.layout}
              label={one.label}
              selected={one.layout === layout}
              accessibilityState={{ selected: one.layout === layout }}
              aria-current={one.layout === layout}
              onPress={() => choose(one.layout)}
            />
          ))}
        </Chips>
        <LagNotice practice={profile.practice} />
      </View>
      {tooMany ? (
        <ScrollView contentContainerClassName="grow" tabIndex={0}>
          {content()}
        </ScrollView>
      ) : (
        content()
      )}
    </Screen>
  );
}
