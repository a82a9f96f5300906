import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import type { Limits } from '../../../domain/limits';
import type { Sample } from '../../../domain/stability';
import { plotTrace } from '../../../domain/trace';
import { COLORS } from '../../../theme/tokens';

const HEIGHT = 48;
const DOT = 4;

/** The last seconds of the value over the safe band, so that settling can be seen. */
export function Trace({ run, limits }: { run: readonly Sample[]; limits: Limits | null }) {
  const [width, setWidth] = useState(0);
  const plot = plotTrace(run, limits);
  const points = plot?.points.map(({ x, y }) => [x * (width - 3 * DOT), y * HEIGHT] as const) ?? [];
  const [dotX, dotY] = points.at(-1) ?? [];
  return (
    <View
      aria-hidden
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {plot && width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {plot.safeBand && (
            <Rect
              y={plot.safeBand.top * HEIGHT}
              width={width}
              height={(plot.safeBand.bottom - plot.safeBand.top) * HEIGHT}
              rx={8}
              fill={COLORS.goodGround}
            />
          )}
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={COLORS.ink}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle cx={dotX} cy={dotY} r={DOT} fill={COLORS.ink} />
        </Svg>
      )}
    </View>
  );
}
