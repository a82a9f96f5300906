import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { lateIn, missedIn } from '../../domain/day/days';
import { isWaiting, type Check } from '../../domain/day/checks';
import { checkTitle } from '../../language/day';
import type { Fail } from '../../domain/day/fails';
import { answeredCount, itemsLeft } from '../../domain/day/progress';
import type { Profile } from '../../domain/profile/profile';
import { useDisplay } from '../../hooks/useSettings';
import { CheckRow } from './CheckRow';
import { CheckSheet } from './CheckSheet';
import { useStartTask } from './useStartTask';

/** With more than this, what is done or still to come would bury what is waiting. */
const MOST_UNFOLDED = 12;

interface ChecksProps {
  checks: Check[];
  profile: Profile;
  fails: Fail[];
}

/** One tap starts a check that is waiting. Any other shows its items. */
export function Checks({ checks, profile, fails }: ChecksProps) {
  const display = useDisplay();
  const { t } = display;
  const start = useStartTask(profile.id);
  const [shownId, setShownId] = useState<string>();
  const shown = checks.find(({ id }) => id === shownId);
  const [unfolded, setUnfolded] = useState(false);
  const pressing = [...checks.filter(isWaiting), ...missedIn(checks).reverse(), ...lateIn(checks).reverse()];
  const listed = unfolded || checks.length <= MOST_UNFOLDED ? checks : pressing.slice(0, MOST_UNFOLDED);
  if (checks.length === 0) return null;
  return (
    <Section title={t('day.checks.title')}>
      {listed.map((check) => {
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
              <IconButton
                icon="list"
                label={t('day.check.items', { check: checkTitle(check, display) })}
                onPress={show}
              />
            )}
          </View>
        );
      })}
      {listed !== checks && (
        <Button
          look="outline"
          label={t('day.checks.showAll', { total: checks.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {shown && (
        <CheckSheet check={shown} profile={profile} fails={fails} onClose={() => setShownId(undefined)} />
      )}
    </Section>
  );
}
