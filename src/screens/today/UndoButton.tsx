import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { Closed, NotInUse } from '../../domain/day/entries';
import type { Profile } from '../../domain/profile/profile';
import { useServices } from '../../hooks/useServices';
import { SigningSheet } from '../shared/day/SigningSheet';

interface UndoButtonProps {
  said: Closed[] | NotInUse[];
  effect: string;
  profile: Profile;
}

/** Takes back a Closed or a Not in use, which two phones may each have said. */
export function UndoButton({ said, effect, profile }: UndoButtonProps) {
  const { day } = useServices();
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="quiet" label={t('day.undo')} onPress={() => setAsking(true)} />
      {asking && (
        <SigningSheet
          profile={profile}
          title={t(said[0]?.kind === 'closed' ? 'day.closed.undo.title' : 'day.check.undo.title')}
          text={effect}
          submitLabel={t('day.undo')}
          write={(by) => day.takeBack(said, by)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
