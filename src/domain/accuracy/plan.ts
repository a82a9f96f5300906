// What the cook settles before a test: which thermometer, and whether to boil water too.
import { MOST_CHARACTERS, type FieldProblem } from '../basics/fields';
import { toGrid, toTypedDegrees, unitSign, type MilliC, type Unit } from '../basics/temperature';
import { characterCount, tidy } from '../basics/text';
import { parseTypedNumber } from '../basics/typedNumber';
import { BOILING_AT_SEA_LEVEL, isAccurate, type LastTest } from './accuracyTest';

/** From about 6,000 m up, to the shore of the Dead Sea. */
const BOILING = { lowest: 80_000, highest: 105_000 };

export interface AccuracyPlan {
  /** Without it, the probe is tested. */
  typedName?: string;
  boilingAt?: MilliC;
}

interface PlanForm {
  typed: boolean;
  name: string;
  boils: boolean;
  boilingAt: string;
}

/** Starts from the boiling point last used, with boiling water switched on while a thermometer has failed there. */
export function firstPlan(lastTests: readonly LastTest[], unit: Unit, typedName?: string): PlanForm {
  const boiled = lastTests.flatMap(({ boiling }) => boiling ?? []);
  return {
    typed: typedName !== undefined,
    name: typedName ?? '',
    boils: !boiled.every(isAccurate),
    boilingAt: String(toTypedDegrees(boiled[0]?.expected ?? BOILING_AT_SEA_LEVEL, unit)),
  };
}

function nameProblem(name: string): FieldProblem | undefined {
  const most = MOST_CHARACTERS.label;
  if (!name) return { code: 'empty', field: 'userName' };
  if (characterCount(name) > most) return { code: 'tooLong', field: 'userName', most };
}

/** The plan is null while there is a problem. */
export function readPlan(form: PlanForm, unit: Unit) {
  const typedName = tidy(form.name);
  const boilingAt = toGrid(parseTypedNumber(form.boilingAt) ?? NaN, unit);
  const range = {
    low: toTypedDegrees(BOILING.lowest, unit),
    high: toTypedDegrees(BOILING.highest, unit),
    unit: unitSign(unit),
  };
  const plausible = boilingAt >= BOILING.lowest && boilingAt <= BOILING.highest;
  const problems = {
    name: form.typed ? nameProblem(typedName) : undefined,
    boilingAt: form.boils && !plausible ? range : undefined,
  };
  const plan: AccuracyPlan = { ...(form.typed && { typedName }), ...(form.boils && { boilingAt }) };
  return { plan: problems.name || problems.boilingAt ? null : plan, problems };
}
