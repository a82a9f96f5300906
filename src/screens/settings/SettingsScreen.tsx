import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnitSegments } from '../../components/Segments';
import { AppText } from '../../components/AppText';
import { TOLERANCE, WINDOW_S, type Settings } from '../../domain/basics/settings';
import { formatDifference } from '../../domain/basics/temperature';
import { useRealLinkState } from '../../hooks/usePairing';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { BackupSection } from './BackupSection';
import { DiagnosticsSection } from './DiagnosticsSection';
import { LanguageRow } from './LanguageRow';
import { RecordsSection } from './RecordsSection';
import { RemindersSection } from './RemindersSection';
import { StepperRow } from './StepperRow';

const TOLERANCE_STEP = 100;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { settings } = useServices();
  const { unit, windowS, tolerance, skipNotesOnPass } = useSettings();
  const [unsaved, setUnsaved] = useState(false);
  const probeName = useRealLinkState(({ device }) => device?.name);

  const change = (changes: Partial<Settings>) =>
    void settings.change(changes).then(
      () => setUnsaved(false),
      () => setUnsaved(true),
    );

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
          step={1}
          describe={(count) => t('settings.window.value', { count })}
          onChange={(windowS) => change({ windowS })}
        />
        <StepperRow
          title={t('settings.tolerance.title')}
          value={tolerance}
          range={TOLERANCE}
          step={TOLERANCE_STEP}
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
      <DiagnosticsSection />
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
