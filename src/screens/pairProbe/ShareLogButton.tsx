import { useMutation } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useServices } from '../../hooks/useServices';

export function ShareLogButton() {
  const share = useMutation({ mutationFn: useServices().shareProbeLog });
  return (
    <>
      <Button
        look="quiet"
        icon="share"
        label="Share probe log"
        busy={share.isPending}
        onPress={share.mutate}
      />
      <ErrorNotice text="The probe log was not shared" error={share.error} />
    </>
  );
}
