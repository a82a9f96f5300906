import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, Chips } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ExportFooter } from '../../components/ExportFooter';
import { ErrorNotice } from '../../components/Notice';
import { PendingScreen } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { MOST_PRINTED, printedCount, type PrintLayout } from '../../domain/export/paper';
import { canList } from '../../domain/export/record';
import { usePrinting, useRecordContents } from '../../hooks/useExports';
import { WIDTHS } from '../../theme/tokens';
import { LagNotice } from '../shared/backup/LagNotice';
import { Preview } from './Preview';

const LAYOUTS = ['list', 'weekSheet'] as const;

export function PrintScreen({ route, navigation }: ScreenProps<'Print'>) {
  const { t } = useTranslation();
  const { filter } = route.params;
  const { profileId, fromDay, toDay } = filter;
  // The week sheet follows only the dates.
  const dates = useMemo(() => ({ profileId, fromDay, toDay }), [profileId, fromDay, toDay]);
  const records = { list: useRecordContents(filter), weekSheet: useRecordContents(dates) };
  const printing = usePrinting(filter);
  const [chosen, choose] = useState<PrintLayout>();
  const nothingToList = !!records.list.data && !canList(filter, records.list.data);
  const layout = chosen ?? (nothingToList ? 'weekSheet' : 'list');
  const contents = records[layout].data;
  if (!contents) return <PendingScreen title={t('export.print.title')} query={records[layout]} />;

  const size = { total: printedCount(contents.counts), most: MOST_PRINTED[layout] };
  const unavailable =
    layout === 'list' ? nothingToList && 'noReadings' : contents.profile.restoring && 'restoring';
  const obstacle = size.total > size.most ? 'tooMany' : unavailable;

  return (
    <Screen
      title={t('export.print.title')}
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        obstacle === 'tooMany' ? (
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
            {printing.input === layout && (
              <ErrorNotice text={t('export.print.failed')} error={printing.error} />
            )}
            <Button
              icon="print"
              label={t('export.print.title')}
              busy={printing.busy}
              disabled={!!obstacle}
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
              onPress={() => choose(one)}
            />
          ))}
        </Chips>
        <LagNotice practice={contents.profile.practice} />
      </View>
      {obstacle ? (
        <ScrollView contentContainerClassName="grow" tabIndex={0}>
          <EmptyState
            icon="print-disabled"
            title={t(`export.print.${obstacle}.title`)}
            text={t(`export.print.${obstacle}.text`, size)}
          />
        </ScrollView>
      ) : (
        <Preview
          key={layout}
          layout={layout}
          filter={layout === 'list' ? filter : dates}
          contents={contents}
        />
      )}
    </Screen>
  );
}
