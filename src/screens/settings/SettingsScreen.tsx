import { useState } from 'react';

import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { UnitSegments } from '../../components/UnitSegments';
import { AppText } from '../../components/AppText';
import { STATUS_WORDS } from '../../domain/measuring/probe';
import { TOLERANCE, WINDOW_S, type Settings } from '../../domain/basics/settings';
import { formatDifference } from '../../domain/basics/temperature';
import { counted } from '../../domain/basics/text';
import { useRealLinkState } from '../../hooks/usePairing';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { BackupSection } from './BackupSection';
import { DiagnosticsSection } from './DiagnosticsSection';
import { RecordsSection } from './RecordsSection';
import { RemindersSection } from './RemindersSection';
import { StepperRow } from './StepperRow';

const TOLERANCE_STEP = 100;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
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
      title="Settings"
      footer={
        unsaved && (
          <Notice look="alarm" text="Not saved" detail="The change holds only until the app is closed." />
        )
      }
    >
      <Section title="Temperature unit">
        <UnitSegments label="Temperature unit" value={unit} onChange={(unit) => change({ unit })} />
      </Section>
      <Section title="Measuring">
        <ListRow
          title="Paired probe"
          detail={probeName ?? STATUS_WORDS.unpaired}
          onPress={() => navigation.navigate('PairProbe')}
        />
        <StepperRow
          title="Stability window"
          value={windowS}
          range={WINDOW_S}
          step={1}
          describe={(seconds) => `Steady for ${counted(seconds, 'second')}`}
          onChange={(windowS) => change({ windowS })}
        />
        <StepperRow
          title="Stability tolerance"
          value={tolerance}
          range={TOLERANCE}
          step={TOLERANCE_STEP}
          describe={(difference) => `Within ±${formatDifference(difference, unit)}`}
          onChange={(tolerance) => change({ tolerance })}
        />
        <ListRow
          title="Skip notes on a pass"
          detail="A fail still asks for a corrective action"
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
        title="Privacy"
        detail="What is stored and sent"
        onPress={() => navigation.navigate('Privacy')}
      />
      <AppText kind="small" tone="muted" className="text-center">
        HACCP Log {version}
      </AppText>
    </Screen>
  );
}
