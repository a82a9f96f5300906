import { describeLimits } from '../../../domain/limits';
import type { Unit } from '../../../domain/temperature';
import type { Subject } from '../../../hooks/useMeasuring';

export const describeTarget = ({ aim, limits }: Subject, unit: Unit) =>
  aim?.(unit) ?? `Limits ${describeLimits(limits, unit)}`;
