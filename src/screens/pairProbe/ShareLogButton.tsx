import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useServices } from '../../hooks/useServices';

export function ShareLogButton() {
  const { t } = useTranslation();
  const share = useMutation({ mutationFn: useServices().shareProbeLog });
  return (
    <>
      <Button
        look="quiet"
        icon="share"
        label={t('probe.log.share')}
        busy={share.isPending}
        onPress={share.mutate}
      />
      <ErrorNotice text={t('probe.log.notShared')} error={share.error} />
    </>
  );
}
