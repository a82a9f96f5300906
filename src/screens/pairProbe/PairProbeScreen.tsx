import { Screen } from '../../components/Screen';

export function PairProbeScreen() {
  return <Screen title="Pair probe" />;
}
