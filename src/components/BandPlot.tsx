import Svg, { Path, Polyline, Rect } from 'react-native-svg';

import type { Plot, PlotPoint } from '../domain/basics/plot';
import { COLORS } from '../theme/tokens';

// In the order of drawing, so that nothing covers a fail.
const DOTS = [
  { dot: 'pass', size: 5, color: COLORS.ink },
  { dot: 'latest', size: 8, color: COLORS.ink },
  { dot: 'fail', size: 10, color: COLORS.fail },
] as const;

/** Kept free at both sides, so that a dot at either end is whole. */
export const PLOT_MARGIN = 8;

interface BandPlotProps {
  plot: Plot;
  width: number;
  height: number;
  /** No line, which would claim that the values in between were like these. */
  dotsOnly?: boolean;
}

/** A line of temperatures over their safe band. */
export function BandPlot({ plot, width, height, dotsOnly }: BandPlotProps) {
  const xOf = (x: number) => PLOT_MARGIN + x * (width - 2 * PLOT_MARGIN);
  const edgeOf = (x: number) => (x <= 0 ? 0 : x >= 1 ? width : xOf(x));
  const place = ({ x, y }: PlotPoint) => `${xOf(x).toFixed(1)},${(y * height).toFixed(1)}`;
  return (
    <Svg width={width} height={height}>
      {plot.bands.map(({ left, right, top, bottom }, n) => (
        <Rect
          key={n}
          x={edgeOf(left)}
          y={top * height}
          width={Math.max(0, edgeOf(right) - edgeOf(left))}
          height={(bottom - top) * height}
          rx={plot.bands.length === 1 ? 8 : 0}
          fill={COLORS.goodGround}
        />
      ))}
      {!dotsOnly && (
        <Polyline
          testID="plot-line"
          points={plot.points.map(place).join(' ')}
          fill="none"
          stroke={COLORS.ink}
          strokeWidth={1.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
      )}
      {DOTS.map(({ dot, size, color }) => {
        // The round ends of tiny strokes: a year's fails are one native view, not hundreds.
        const strokes = plot.points.flatMap((point) => (point.dot === dot ? `M${place(point)}h0.01` : []));
        return (
          strokes.length > 0 && (
            <Path key={dot} d={strokes.join('')} stroke={color} strokeWidth={size} strokeLinecap="round" />
          )
        );
      })}
    </Svg>
  );
}
