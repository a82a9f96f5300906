import { useState } from 'react';
import { View } from 'react-native';

import { BandPlot } from '../../../components/BandPlot';
import type { Limits } from '../../../domain/basics/limits';
import type { Sample } from '../../../domain/measuring/stability';
import { plotTrace } from '../../../domain/basics/plot';

const HEIGHT = 48;

/** The last seconds of the value over the safe band, so that settling can be seen. */
export function Trace({ run, limits }: { run: readonly Sample[]; limits: Limits | null }) {
  const [width, setWidth] = useState(0);
  const plot = plotTrace(run, limits);
  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plot && width > 0 && <BandPlot plot={plot} width={width} height={HEIGHT} />}
    </View>
  );
}
