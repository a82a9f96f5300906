import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

export function DiagnosticsSection() {
  const { t } = useTranslation();
  const { diagnostics, settings } = useServices();
  const optedIn = useSettings().diagnostics;
  const toggle = useMutation({ mutationFn: () => settings.change({ diagnostics: !optedIn }) });
  return (
    <Section title={t('settings.diagnostics.title')}>
      <ListRow
        title={t('settings.diagnostics.send')}
        detail={t(diagnostics.available ? 'settings.diagnostics.detail' : 'settings.diagnostics.unavailable')}
        choice={{ role: 'switch', checked: optedIn }}
        onPress={toggle.mutate}
      />
      <ErrorNotice error={toggle.error} />
    </Section>
  );
}
