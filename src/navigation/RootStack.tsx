import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { BatchScreen } from '../screens/batch/BatchScreen';
import { RestoreFileScreen } from '../screens/shared/backup/RestoreFileScreen';
import { SaveFileScreen } from '../screens/saveFile/SaveFileScreen';
import { EmailResultsScreen } from '../screens/emailResults/EmailResultsScreen';
import { ImportChecklistScreen } from '../screens/importChecklist/ImportChecklistScreen';
import { MeasureScreen } from '../screens/measure/MeasureScreen';
import { PairProbeScreen } from '../screens/pairProbe/PairProbeScreen';
import { PrintScreen } from '../screens/print/PrintScreen';
import { PrivacyStatementScreen } from '../screens/privacy/PrivacyStatementScreen';
import { ProfileEditorScreen } from '../screens/profileEditor/ProfileEditorScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { ReadingDetailScreen } from '../screens/readingDetail/ReadingDetailScreen';
import { ReadingsScreen } from '../screens/readings/ReadingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { COLORS } from '../theme/tokens';
import type { Routes } from './routes';
import { SHIELDED } from './shielded';
import { useSystemBack } from './useSystemBack';

const Stack = createNativeStackNavigator<Routes>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.ground } };
const DOCUMENT_TITLE = { enabled: false };

/** `openProfileId` starts on Measure, for a reading that was under way when the app last stopped. */
export function RootStack({ openProfileId }: { openProfileId: string | null }) {
  const navigator = useNavigationContainerRef<Routes>();
  useSystemBack(navigator);
  const initialState = openProfileId
    ? { routes: [{ name: 'Profiles' }, { name: 'Measure', params: { profileId: openProfileId } }] }
    : undefined;
  return (
    <NavigationContainer
      ref={navigator}
      theme={THEME}
      initialState={initialState}
      documentTitle={DOCUMENT_TITLE}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} {...SHIELDED}>
        <Stack.Screen name="Profiles" component={ProfilesScreen} />
        <Stack.Screen name="ImportChecklist" component={ImportChecklistScreen} />
        <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
        <Stack.Screen name="Measure" component={MeasureScreen} />
        <Stack.Screen name="Today" component={TodayScreen} />
        <Stack.Screen name="PairProbe" component={PairProbeScreen} />
        <Stack.Screen name="Readings" component={ReadingsScreen} />
        <Stack.Screen name="ReadingDetail" component={ReadingDetailScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="EmailResults" component={EmailResultsScreen} />
        <Stack.Screen name="Print" component={PrintScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyStatementScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="SaveFile" component={SaveFileScreen} />
        <Stack.Screen name="RestoreFile" component={RestoreFileScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
