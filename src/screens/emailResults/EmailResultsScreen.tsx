import { Screen } from '../../components/Screen';

export function EmailResultsScreen() {
  return <Screen title="E-mail results" />;
}
