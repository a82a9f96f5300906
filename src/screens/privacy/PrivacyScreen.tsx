import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

/** The privacy statement. This is its only copy, and the docs point here. */
const STATEMENT = {
  'On this device':
    'The app stores your checklists, readings and notes, the names of staff, and the addresses that you mail results to. Your phone’s own iCloud or Google backup may include them.',
  'What you send':
    'A mail, print, backup file or probe log leaves the app only when you ask. Backup files are not encrypted. The probe log holds no person’s name and no item.',
  'Cloud backup':
    'If you sign in, your email address, password and records go to the server that you chose. Whoever runs that server can read the records. They stay there after you sign out.',
  'Crash reports':
    'They are off unless you turn them on. A report goes to Google’s Firebase Crashlytics. It says where the app failed and on what kind of phone, with a random id. It holds no readings, names or addresses.',
  Bluetooth:
    'The app uses Bluetooth only to find and read your probe. Android 11 and older ask for Location before any search, but the app never reads your location.',
  'Deleting your data':
    'Remove the app, or clear the site’s data in a browser. For the copy on a server, ask whoever runs it.',
};

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <AppText className="px-1">HACCP Log needs no account. It has no ads and does not track you.</AppText>
      {Object.entries(STATEMENT).map(([title, text]) => (
        <Section key={title} title={title}>
          <AppText className="rounded-row bg-card p-4">{text}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
