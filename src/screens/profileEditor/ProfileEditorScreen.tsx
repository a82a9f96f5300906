import { Screen } from '../../components/Screen';

export function ProfileEditorScreen() {
  return <Screen title="Profile" />;
}
