import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { checkTitle, isWaiting, type Check } from '../../domain/day/checks';
import { answeredCount, itemsLeft } from '../../domain/day/progress';
import type { Profile } from '../../domain/profile';
import { useDisplay } from '../../hooks/useSettings';
import { CheckRow } from './CheckRow';
import { CheckSheet } from './CheckSheet';
import { useStartTask } from './useStartTask';

/** One tap starts a check that is waiting. Any other shows its items. */
export function Checks({ checks, profile }: { checks: Check[]; profile: Profile }) {
  const display = useDisplay();
  const start = useStartTask(profile.id);
  const [shownId, setShownId] = useState<string>();
  const shown = checks.find(({ id }) => id === shownId);
  if (checks.length === 0) return null;
  return (
    <Section title="Checks">
      {checks.map((check) => {
        const show = () => setShownId(check.id);
        const startable = isWaiting(check) && itemsLeft(check).length > 0;
        return (
          <View key={check.id} className="flex-row items-center rounded-row bg-card">
            <View className="flex-1">
              <CheckRow
                check={check}
                onPress={startable ? () => start({ kind: 'check', groupId: check.group.id }) : show}
              />
            </View>
            {startable && answeredCount(check) > 0 && (
              <IconButton icon="list" label={`Items of ${checkTitle(check, display)}`} onPress={show} />
            )}
          </View>
        );
      })}
      {shown && <CheckSheet check={shown} profile={profile} onClose={() => setShownId(undefined)} />}
    </Section>
  );
}
