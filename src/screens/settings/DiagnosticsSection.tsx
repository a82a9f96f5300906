import { useMutation } from '@tanstack/react-query';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

export function DiagnosticsSection() {
  const { diagnostics, settings } = useServices();
  const optedIn = useSettings().diagnostics;
  const toggle = useMutation({ mutationFn: () => settings.change({ diagnostics: !optedIn }) });
  return (
    <Section title="Diagnostics">
      <ListRow
        title="Send crash reports"
        detail={
          diagnostics.available
            ? 'To Firebase Crashlytics, with no readings, names or addresses. Applies after a restart.'
            : 'Diagnostics are not set up in this build, so nothing is sent.'
        }
        choice={{ role: 'switch', checked: optedIn }}
        onPress={toggle.mutate}
      />
      {toggle.error && <Notice look="alarm" text="Not saved" detail={toggle.error.message} />}
    </Section>
  );
}
