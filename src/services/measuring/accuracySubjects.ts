import {
  accuracyEntry,
  ICED_WATER,
  isAccurate,
  limitsAround,
  typedThermometer,
  type AccuracyPoint,
  type LastTest,
} from '../../domain/accuracy/accuracyTest';
import type { AccuracyPlan } from '../../domain/accuracy/plan';
import type { Measurement, Outcome } from '../../domain/measuring/measurement';
import type { Profile } from '../../domain/profile/profile';
import { sortTimeOf, seriesValueOf } from '../../domain/measuring/series';
import { formatTemperature, type MilliC } from '../../domain/basics/temperature';
import type { Subject } from './subject';

const outcomeOf = (point: AccuracyPoint): Outcome =>
  isAccurate(point) ? { entry: point, result: 'P' } : { entry: point, result: 'F', failedIn: point };

/** Iced water, and after a pass there, boiling water if the plan has it. */
export function accuracySubject(
  profile: Profile,
  lastTests: readonly LastTest[],
  { typedName, boilingAt }: AccuracyPlan,
): Subject {
  const typed = typedName !== undefined && typedThermometer(typedName);

  const waterAt = (expected: MilliC): Omit<Subject, 'outcomeOf'> => ({
    key: `water at ${expected}`,
    label: '',
    caption: ({ t }) =>
      typed ? t('measuring.accuracy.typed', { name: typedName }) : t('measuring.accuracy.check'),
    limits: limitsAround(expected),
    // With an aim the readout is not red while the probe is on its way to the water.
    aim: ({ t, unit }) => t('measuring.accuracy.aim', { value: formatTemperature(expected, unit) }),
    water: expected === ICED_WATER ? 'iced' : 'boiling',
  });

  const pointOf = (measurement: Measurement, expected: MilliC): AccuracyPoint => ({
    ...seriesValueOf(measurement),
    ...(typed || { thermometerId: measurement.probeId!, thermometerName: measurement.probeName! }),
    kind: 'accuracy',
    location: profile.location,
    expected,
  });

  const boilingAfter = (iced: AccuracyPoint, expected: MilliC): Subject => ({
    ...waterAt(expected),
    accepts: (probeId) => probeId === (typed ? null : iced.thermometerId),
    outcomeOf: (measurement) => outcomeOf({ ...pointOf(measurement, expected), about: iced.id }),
  });

  return {
    ...waterAt(ICED_WATER),
    accepts: (probeId) => (probeId === null) === !!typed,
    outcomeOf(measurement) {
      const point = pointOf(measurement, ICED_WATER);
      const before = lastTests.find((last) =>
        typed ? last.typed : last.thermometerId === point.thermometerId,
      );
      const outcome = outcomeOf({ ...point, ...(before && { after: sortTimeOf(before.points[0]!) }) });
      if (outcome.result === 'F') return outcome;
      const halfDone = { ...outcome, halfDone: true };
      if (boilingAt !== undefined) return halfDone;
      const { boiling } = lastTests.find((last) => last.thermometerId === point.thermometerId) ?? {};
      return boiling && !isAccurate(boiling) ? { ...halfDone, failedIn: boiling } : outcome;
    },
    next(stored) {
      const iced = accuracyEntry.safeParse(stored).data;
      return iced && boilingAt !== undefined && isAccurate(iced) ? boilingAfter(iced, boilingAt) : null;
    },
  };
}
