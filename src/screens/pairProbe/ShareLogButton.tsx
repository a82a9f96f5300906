import { useMutation } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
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
      {share.error && (
        <Notice look="alarm" text="The probe log was not shared" detail={share.error.message} />
      )}
    </>
  );
}
