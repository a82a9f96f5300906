import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { AppText } from '../../components/AppText';
import type { Settings } from '../../domain/basics/settings';
import { useRemindable, useReminderAccess } from '../../hooks/useReminders';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/** A kitchen with no timed checks and no cooling never sees it. */
export function RemindersSection({ onChange }: { onChange(changes: Partial<Settings>): void }) {
  const { reminders } = useServices();
  const { remindersOff } = useSettings();
  const access = useReminderAccess();
  const profiles = useRemindable().data ?? [];
  if (profiles.length === 0) return null;

  const wanted = profiles.some(({ id }) => !remindersOff.includes(id));
  const { allowExactTimes } = reminders;
  const allow = access === 'unasked' ? reminders.ask : reminders.openSettings;
  return (
    <Section title="Reminders">
      {wanted && access && access !== 'granted' && (
        <Notice
          look="caution"
          text="Notifications are not allowed"
          detail={allow ? undefined : "Allow them in the browser's settings for this site."}
          action={allow ? { label: 'Allow', onPress: () => void allow().catch(() => {}) } : undefined}
        />
      )}
      {profiles.map(({ id, name }) => {
        const off = remindersOff.includes(id);
        const toggled = off ? remindersOff.filter((other) => other !== id) : [...remindersOff, id];
        return (
          <ListRow
            key={id}
            title={name}
            detail="Checks that are due, and cooling deadlines"
            choice={{ role: 'switch', checked: !off }}
            onPress={() => onChange({ remindersOff: toggled })}
          />
        );
      })}
      {wanted && allowExactTimes && (
        <ListRow
          icon="alarm"
          title="Get reminders on time"
          detail="Android can be an hour late. Allow “Alarms & reminders” for HACCP Log."
          onPress={() => void allowExactTimes().catch(() => {})}
        />
      )}
      {wanted && reminders.needsOpenApp && (
        <AppText kind="small" tone="muted" className="px-1">
          In a browser, reminders show only while the app is open.
        </AppText>
      )}
    </Section>
  );
}
