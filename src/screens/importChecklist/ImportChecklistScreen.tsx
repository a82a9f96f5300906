import { Screen } from '../../components/Screen';

export function ImportChecklistScreen() {
  return <Screen title="Import checklist" />;
}
