import * as fc from 'fast-check';

/** Seeded, so that a failure repeats. */
export const holds = <Values>(property: fc.IProperty<Values>) =>
  fc.assert(property, { seed: 2027, numRuns: 500 });

export const gridValue = fc.integer({ min: -50_000, max: 300_000 });
export const anyUnit = fc.constantFrom('C' as const, 'F' as const);
