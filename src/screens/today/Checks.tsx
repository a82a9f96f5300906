import { useState } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { lateIn, missedIn } from '../../domain/day/days';
import { isOpenAt, isWaiting } from '../../domain/day/checks';
import { checkTitle } from '../../language/day';
import { answeredCount, itemsLeft } from '../../domain/day/progress';
import { hasCheckTimes } from '../../domain/profile/profile';
import { useStartTask } from '../../hooks/useDay';
import { useDisplay } from '../../hooks/useSettings';
import { CheckRow } from './CheckRow';
import { CheckSheet } from './CheckSheet';
import type { ShownDay } from './shownDay';

/** With more than this, what is done or still to come would bury what is waiting. */
const MOST_UNFOLDED = 12;

/** One tap starts a check that is waiting. Any other shows its items. */
export function Checks({ record, agenda }: ShownDay) {
  const { profile, now } = agenda;
  const startTask = useStartTask(profile.id);
  const display = useDisplay();
  const { t } = display;
  const overMidnight = agenda.checks.filter((check) => check.day !== record.day && isOpenAt(check, now));
  const checks = [...(record.isToday ? overMidnight : []), ...record.checks].sort((a, b) => a.at - b.at);
  const [shownId, setShownId] = useState<string>();
  const shown = checks.find(({ id }) => id === shownId);
  const [unfolded, setUnfolded] = useState(false);
  const pressing = [...checks.filter(isWaiting), ...missedIn(checks).reverse(), ...lateIn(checks).reverse()];
  const listed = unfolded || checks.length <= MOST_UNFOLDED ? checks : pressing.slice(0, MOST_UNFOLDED);
  if (checks.length === 0)
    return hasCheckTimes(profile) ? null : (
      <AppText kind="small" tone="muted" className="px-1">
        {t('day.checks.none')}
      </AppText>
    );
  return (
    <Section title={t('day.checks.title')}>
      {listed.map((check) => {
        const show = () => setShownId(check.id);
        const startable = isWaiting(check) && itemsLeft(check).length > 0;
        const label = t('day.check.items', { check: checkTitle(check, display) });
        return (
          <CheckRow
            key={check.id}
            check={check}
            onPress={startable ? () => startTask({ kind: 'check', groupId: check.group.id }) : show}
            trailing={
              startable && answeredCount(check) > 0 && <IconButton icon="list" label={label} onPress={show} />
            }
          />
        );
      })}
      {listed !== checks && (
        <Button
          look="outline"
          label={t('day.checks.showAll', { total: checks.length })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {shown && <CheckSheet {...{ record, agenda }} check={shown} onClose={() => setShownId(undefined)} />}
    </Section>
  );
}
