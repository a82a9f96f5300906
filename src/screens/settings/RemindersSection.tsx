import { useTranslation } from 'react-i18next';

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
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { remindersOff } = useSettings();
  const access = useReminderAccess();
  const profiles = useRemindable().data ?? [];
  if (profiles.length === 0) return null;

  const wanted = profiles.some(({ id }) => !remindersOff.includes(id));
  const { allowExactTimes } = reminders;
  const allow = access === 'unasked' ? reminders.ask : reminders.openSettings;
  return (
    <Section title={t('settings.reminders.title')}>
      {wanted && access && access !== 'granted' && (
        <Notice
          look="caution"
          text={t('settings.reminders.notAllowed')}
          detail={allow ? undefined : t('settings.reminders.allowInBrowser')}
          action={
            allow
              ? { label: t('settings.reminders.allow'), onPress: () => void allow().catch(() => {}) }
              : undefined
          }
        />
      )}
      {profiles.map(({ id, name }) => {
        const off = remindersOff.includes(id);
        const toggled = off ? remindersOff.filter((other) => other !== id) : [...remindersOff, id];
        return (
          <ListRow
            key={id}
            title={name}
            detail={t('settings.reminders.detail')}
            choice={{ role: 'switch', checked: !off }}
            onPress={() => onChange({ remindersOff: toggled })}
          />
        );
      })}
      {wanted && allowExactTimes && (
        <ListRow
          icon="alarm"
          title={t('settings.reminders.onTime')}
          detail={t('settings.reminders.onTimeDetail')}
          onPress={() => void allowExactTimes().catch(() => {})}
        />
      )}
      {wanted && reminders.needsOpenApp && (
        <AppText kind="small" tone="muted" className="px-1">
          {t('settings.reminders.onlyWhileOpen')}
        </AppText>
      )}
    </Section>
  );
}
