import type { Subject } from '../../../hooks/useMeasuring';
import { describeLimits } from '../../../language/common';
import type { Display } from '../../../language/display';

export const describeTarget = ({ aim, limits }: Subject, display: Display) =>
  aim?.(display) ??
  display.t('measuring.readout.limits', { limits: describeLimits(limits, display.unit, display.t) });
