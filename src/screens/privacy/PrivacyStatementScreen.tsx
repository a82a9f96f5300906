import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';

const TOPICS = ['device', 'sending', 'backup', 'crashes', 'bluetooth', 'deleting'] as const;

/** The privacy statement. The catalogues hold its only copy, and the docs point here. */
export function PrivacyStatementScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.privacy.title')}>
      <AppText className="px-1">{t('settings.privacy.summary')}</AppText>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`settings.privacy.${topic}.title`)}>
          <AppText className="rounded-row bg-card p-4">{t(`settings.privacy.${topic}.text`)}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
