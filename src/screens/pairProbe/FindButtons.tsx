import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { usePairing, useRealLink } from '../../hooks/usePairing';

export function FindButtons({ look }: { look: 'main' | 'outline' }) {
  const { t } = useTranslation();
  const { pairing } = useRealLink();
  const { search, trying } = usePairing();
  const [tried, setTried] = useState(false);
  const find = useMutation({ mutationFn: pairing.find, onSuccess: () => setTried(true) });
  if (search !== 'idle' || trying) return null;
  return (
    <>
      {tried && pairing.findsBy === 'chooser' && (
        <Button look="quiet" label={t('probe.showAll')} onPress={() => find.mutate(true)} />
      )}
      <Button
        look={look}
        icon="bluetooth-searching"
        label={t('probe.find')}
        busy={find.isPending}
        onPress={() => find.mutate(false)}
      />
    </>
  );
}
