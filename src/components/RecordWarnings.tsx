import { AppText } from './AppText';

/** Why a record that is about to leave the app must not be taken for the whole and real one. */
export function RecordWarnings({ warnings }: { warnings: string[] }) {
  return warnings.map((warning) => (
    <AppText key={warning} kind="small" tone="caution">
      {warning}
    </AppText>
  ));
}
