import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnitSegments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import { TOLERANCE, WINDOW_S } from '../../domain/basics/settings';
import { formatDifference } from '../../domain/basics/temperature';
import { useLinkState } from '../../hooks/useLink';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { BackupSection } from './BackupSection';
import { LanguageRow } from './LanguageRow';
import { RecordsSection } from './RecordsSection';
import { RemindersSection } from './RemindersSection';
import { StepperRow } from './StepperRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { unit, windowS, tolerance, skipNotesOnPass, diagnostics } = useSettings();
  const { mutate: change, isError: unsaved } = useMutation({ mutationFn: services.settings.change });
  const probeName = useLinkState(({ device }) => device?.name);

  return (
    <Screen
      title={t('settings.title')}
      footer={
        unsaved && <Notice look="alarm" text={t('common.notSaved')} detail={t('settings.lostOnClose')} />
      }
    >
      <LanguageRow onChange={(language) => change({ language })} />
      <Section title={t('settings.unit')}>
        <UnitSegments label={t('settings.unit')} value={unit} onChange={(unit) => change({ unit })} />
      </Section>
      <Section title={t('settings.measuring')}>
        <ListRow
          title={t('settings.pairedProbe')}
          detail={probeName ?? t('settings.noProbe')}
          onPress={() => navigation.navigate('PairProbe')}
        />
        <StepperRow
          title={t('settings.window.title')}
          value={windowS}
          range={WINDOW_S}
          describe={(count) => t('settings.window.value', { count })}
          onChange={(windowS) => change({ windowS })}
        />
        <StepperRow
          title={t('settings.tolerance.title')}
          value={tolerance}
          range={TOLERANCE}
          describe={(difference) =>
            t('settings.tolerance.value', { difference: formatDifference(difference, unit) })
          }
          onChange={(tolerance) => change({ tolerance })}
        />
        <ListRow
          title={t('settings.skipNotes.title')}
          detail={t('settings.skipNotes.detail')}
          choice={{ role: 'switch', checked: skipNotesOnPass }}
          onPress={() => change({ skipNotesOnPass: !skipNotesOnPass })}
        />
      </Section>
      <RemindersSection onChange={change} />
      <RecordsSection />
      <BackupSection />
      <Section title={t('settings.diagnostics.title')}>
        <ListRow
          title={t('settings.diagnostics.send')}
          detail={t(`settings.diagnostics.${services.diagnostics.available ? 'detail' : 'unavailable'}`)}
          choice={{ role: 'switch', checked: diagnostics }}
          onPress={() => change({ diagnostics: !diagnostics })}
        />
      </Section>
      <ListRow
        icon="privacy-tip"
        title={t('settings.privacy.title')}
        detail={t('settings.privacy.detail')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <AppText kind="small" tone="muted" className="text-center">
        HACCP Log {version}
      </AppText>
    </Screen>
  );
}
