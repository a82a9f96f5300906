import { Screen } from '../../components/Screen';

export function PrintScreen() {
  return <Screen title="Print" />;
}
