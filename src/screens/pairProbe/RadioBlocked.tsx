import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { BLOCK_WORDS, type RadioBlock } from '../../domain/measuring/probe';
import { useRealLink, useRealLinkState } from '../../hooks/usePairing';

export function RadioBlocked({ block }: { block: RadioBlock }) {
  const { steps } = useRealLink().remedyFor(block);
  return (
    <EmptyState
      icon={block === 'locationOff' ? 'location-off' : 'bluetooth-disabled'}
      title={BLOCK_WORDS[block]}
      text={`${steps} Manual entry works meanwhile.`}
    />
  );
}

export function RemedyButtons({ block }: { block: RadioBlock }) {
  const link = useRealLink();
  const { button } = link.remedyFor(block);
  // Only a scan can tell whether Location is on now.
  const reconnects = useRealLinkState(({ device }) => device !== null) && block !== 'locationOff';
  return (
    <>
      {block !== 'unsupported' && (
        <Button
          look={button ? 'outline' : 'main'}
          label="Try again"
          onPress={reconnects ? link.reconnect : () => void link.pairing.find()}
        />
      )}
      {!!button && <Button icon="settings" label={button} onPress={link.openSettings} />}
    </>
  );
}
