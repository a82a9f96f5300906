import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExportFooter } from '../../components/ExportFooter';
import { Notice } from '../../components/Notice';
import { PendingScreen } from '../../components/PendingScreen';
import { RecordCard } from '../../components/RecordCard';
import { Screen } from '../../components/Screen';
import { MOST_PRINTED } from '../../domain/export/print/list';
import { counted } from '../../domain/text';
import { usePrinting, useRecord } from '../../hooks/useExports';
import { WIDTHS } from '../../theme/tokens';
import { PreviewTable } from './PreviewTable';

export function PrintScreen({ route, navigation }: ScreenProps<'Print'>) {
  const { filter } = route.params;
  const record = useRecord(filter);
  const printing = usePrinting(filter);
  if (!record.data) return <PendingScreen title="Print" query={record} />;

  const { total, summary } = record.data;
  if (total > MOST_PRINTED) {
    return (
      <Screen title="Print">
        <EmptyState
          icon="print-disabled"
          title="Too many to print"
          text={`This filter has ${counted(total, 'reading')}, and a print holds up to ${counted(MOST_PRINTED, 'reading')}. A CSV file holds them all.`}
        >
          <Button label="Narrow the filter" onPress={navigation.goBack} />
          <Button
            look="outline"
            label="E-mail results"
            onPress={() => navigation.replace('EmailResults', { filter })}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title="Print"
      scroll={false}
      maxWidth={WIDTHS.list}
      footer={
        <ExportFooter {...printing}>
          {printing.error && (
            <Notice look="alarm" text="Could not print. Try again." detail={printing.error} />
          )}
          <Button icon="print" label="Print" busy={printing.busy} onPress={() => printing.run()} />
        </ExportFooter>
      }
    >
      <PreviewTable filter={filter}>
        <RecordCard summary={summary} />
      </PreviewTable>
    </Screen>
  );
}
