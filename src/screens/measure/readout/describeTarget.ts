import { describeLimits } from '../../../domain/basics/limits';
import type { Unit } from '../../../domain/basics/temperature';
import type { Subject } from '../../../hooks/useMeasuring';

export const describeTarget = ({ aim, limits }: Subject, unit: Unit) =>
  aim?.(unit) ?? `Limits ${describeLimits(limits, unit)}`;
