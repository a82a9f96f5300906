import { useState } from 'react';

import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { usePairing, useRealLink } from '../../hooks/usePairing';

export function FindButtons({ look }: { look: 'main' | 'outline' }) {
  const { pairing } = useRealLink();
  const { search, trying } = usePairing();
  const [tried, setTried] = useState(false);
  const find = useAction((anyDevice?: boolean) => pairing.find(anyDevice).then(() => setTried(true)));
  if (search !== 'idle' || trying) return null;
  return (
    <>
      {tried && pairing.findsBy === 'chooser' && (
        <Button look="quiet" label="Not listed? Show all devices" onPress={() => find.run(true)} />
      )}
      <Button look={look} icon="bluetooth-searching" label="Find probe" busy={find.busy} onPress={find.run} />
    </>
  );
}
