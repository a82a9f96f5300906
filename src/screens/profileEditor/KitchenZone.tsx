import { useMutation, useQuery } from '@tanstack/react-query';

import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { useToast } from '../../components/useToast';
import { describeKitchenTime } from '../../language/day';
import { useServices } from '../../hooks/useServices';
import { useDisplay } from '../../hooks/useSettings';

/** Shown only on a phone whose clock reads otherwise than the kitchen's. */
export function KitchenZone({ profileId }: { profileId: string }) {
  const { day } = useServices();
  const display = useDisplay();
  const { t } = display;
  const toast = useToast();
  const { data: agenda } = useQuery({
    queryKey: ['kitchenZone', profileId],
    queryFn: () => day.agenda(profileId),
    gcTime: 0,
    meta: { topics: ['record'] },
  });
  const change = useMutation({
    mutationFn: () => day.adoptPhoneZone(profileId),
    onSuccess: () => toast(t('profile.zone.changed')),
  });
  const time = agenda && describeKitchenTime(agenda, display);
  if (!time) return null;
  return (
    <>
      <Notice silent icon="public" text={time} detail={t('profile.zone.text')} />
      <ErrorNotice error={change.error} />
      <Button look="outline" label={t('profile.zone.use')} busy={change.isPending} onPress={change.mutate} />
    </>
  );
}
