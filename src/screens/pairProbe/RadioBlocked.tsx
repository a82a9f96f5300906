import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { RadioBlock } from '../../domain/measuring/probe';
import { useLink, useLinkState } from '../../hooks/useLink';

export function RadioBlocked({ block }: { block: RadioBlock }) {
  const { t } = useTranslation();
  const { steps } = useLink().remedyFor(block);
  return (
    <EmptyState
      icon={block === 'locationOff' ? 'location-off' : 'bluetooth-disabled'}
      title={t(`probe.block.${block}`)}
      text={[t(`probe.steps.${steps}`), t('probe.manualWorks')].join(' ')}
    />
  );
}

export function RemedyButtons({ block }: { block: RadioBlock }) {
  const { t } = useTranslation();
  const link = useLink();
  const { page } = link.remedyFor(block);
  // Only a scan can tell whether Location is on now.
  const reconnects = useLinkState(({ device }) => device !== null) && block !== 'locationOff';
  return (
    <>
      {block !== 'unsupported' && (
        <Button
          look={page ? 'outline' : 'main'}
          label={t('common.tryAgain')}
          onPress={reconnects ? link.reconnect : () => void link.pairing.find()}
        />
      )}
      {page && (
        <Button icon="settings" label={t(`probe.open.${page}`)} onPress={() => link.openSettings(block)} />
      )}
    </>
  );
}
