import { Screen } from '../../components/Screen';

export function RestoreScreen() {
  return <Screen title="Restore" />;
}
