import { useState } from 'react';

import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { StepSheet } from '../../components/StepSheet';
import { canClose, type DayRecord } from '../../domain/day/days';
import { dayOf, type Stamp } from '../../domain/basics/time';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';
import { SigningSheet } from '../shared/day/SigningSheet';
import type { ShownDay } from './shownDay';

function whatClosingDoes({ day, worked, closed }: DayRecord, now: Stamp) {
  if (closed.length > 0) return 'already';
  if (day >= dayOf(now)) return worked ? 'rest' : 'whole';
  return worked ? 'refused' : 'afterwards';
}

/** The chosen day's menu, where the kitchen is said to be closed. */
export function DayMenu({ record, agenda: { profile, now }, onClose }: ShownDay & { onClose(): void }) {
  const { day } = useServices();
  const display = useDisplay();
  const { t } = display;
  const date = display.day(record.day);
  const [closing, setClosing] = useState(false);
  const text = t(`day.closed.effect.${whatClosingDoes(record, now)}`);
  if (closing)
    return (
      <SigningSheet
        profile={profile}
        title={t('day.closed.title', { date })}
        text={text}
        submitLabel={t('day.closed.confirm')}
        write={(by) => day.close(profile.id, record.day, by)}
        onClose={onClose}
      />
    );
  return (
    <StepSheet
      title={date}
      onDismiss={onClose}
      footer={<Button look="quiet" label={t('common.cancel')} onPress={onClose} />}
    >
      <ListRow
        title={t('day.closed.question')}
        detail={text}
        trailing={
          <Button
            look="outline"
            label={t('day.closed.button')}
            disabled={!canClose(record, now)}
            onPress={() => setClosing(true)}
          />
        }
      />
    </StepSheet>
  );
}
