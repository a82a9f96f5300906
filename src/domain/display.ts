import type { Unit } from './temperature';
import type { DateStyle } from './time';

/** How this phone shows temperatures, dates and times. */
export interface Display extends DateStyle {
  unit: Unit;
}
