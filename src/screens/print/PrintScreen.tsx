import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ExportFooter } from '../../components/ExportFooter';
import { Notice } from '../../components/Notice';
import { Pending, PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { MOST_PRINTED, printedCount, type PrintLayout } from '../../domain/export/paper';
import { usePrinting, useRecord, useWeekSheetScope } from '../../hooks/useExports';
import { WIDTHS } from '../../theme/tokens';
import { LagNotice } from '../shared/backup/LagNotice';
import { ListPreview } from './ListPreview';
import { WeekSheetPreview } from './WeekSheetPreview';

const LAYOUTS = ['list', 'weekSheet'] as const;

export function PrintScreen({ route, navigation }: ScreenProps<'Print'>) {
  const { t } = useTranslation();
  const { filter } = route.params;
  const record = useRecord(filter);
  const weeks = useWeekSheetScope(filter);
  const printing = usePrinting(filter);
  const [chosen, choose] = useState<PrintLayout>();
  if (!record.data) return <PendingScreen title={t('export.print.title')} query={record} />;

  const { summary, canList, profile } = record.data;
  const layout = chosen ?? (canList ? 'list' : 'weekSheet');
  const counts = layout === 'list' ? record.data.counts : weeks.data?.counts;
  const count = counts ? printedCount(counts) : 0;
  const tooMany = count > MOST_PRINTED[layout];
  const printable =
    layout === 'list'
      ? canList
      : !profile.restoring && !!weeks.data && weeks.data.span.fromDay <= weeks.data.span.toDay;

  function content() {
    if (tooMany)
      return (
        <EmptyState
          icon="print-disabled"
          title={t('export.print.tooMany.title')}
          text={t('export.print.tooMany.text', { total: count, most: MOST_PRINTED[layout] })}
        />
      );
    if (layout === 'weekSheet' && profile.restoring)
      return (
        <EmptyState
          icon="print-disabled"
          title={t('export.print.restoring.title')}
          text={t('export.print.restoring.text')}
        />
      );
    if (layout === 'weekSheet')
      return weeks.data ? (
        <WeekSheetPreview profileId={filter.profileId} span={weeks.data.span} warnings={summary.warnings} />
      ) : (
        <Pending query={weeks} />
      );
    return canList ? (
      <ListPreview filter={filter} summary={summary} />
    ) : (
      <EmptyState
        icon="print-disabled"
        title={t('export.print.noReadings.title')}
        text={t('export.print.noReadings.text')}
      />
    );
  }

  return (
    <Screen
      title={t('export.print.title')}
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        tooMany ? (
          <>
            <Button
              look="outline"
              label={t('export.email.title')}
              onPress={() => navigation.replace('EmailResults', { filter })}
            />
            <Button label={t('export.print.narrow')} onPress={navigation.goBack} />
          </>
        ) : (
          <ExportFooter {...printing}>
            {printing.error && printing.input === layout && (
              <Notice look="alarm" text={t('export.print.failed')} detail={printing.error} />
            )}
            <Button
              icon="print"
              label={t('export.print.title')}
              busy={printing.busy}
              disabled={!printable}
              onPress={() => printing.run(layout)}
            />
          </ExportFooter>
        )
      }
    >
      <View className="gap-1 px-4">
        <Chips label={t('export.print.layouts')}>
          {LAYOUTS.map((one) => (
            <Chip
              key={one}
              label={t(`export.print.layout.${one}`)}
              selected={one === layout}
              accessibilityState={{ selected: one === layout }}
              aria-current={one === layout}
              onPress={() => choose(one)}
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
