import type { TFunction } from 'i18next';

import { unitSign, type Unit } from '../domain/basics/temperature';
import { dotted } from '../domain/basics/text';
import type { ChecklistGroup, ChecklistItem } from '../domain/checklist/checklist';
import { writtenCooling } from '../domain/checklist/cooling';
import { EXAMPLES, type Example } from '../domain/checklist/examples';
import type { Fault, FileProblem } from '../domain/checklist/fault';
import { writtenDays, writtenTime } from '../domain/checklist/group';
import type { Remark, RowProblem } from '../domain/checklist/spreadsheet/rowLimits';
import { MOST_ROWS } from '../domain/checklist/spreadsheet/worksheet';
import type { Cooling } from '../domain/profile/profile';
import { describeLimits, describeRange } from './common';
import english from './en/profile';
import { describeProblem } from './errors';

/** "Tue, Wed" */
export const nameDays = (days: readonly number[], t: TFunction) =>
  writtenDays(days)
    .map((day) => t(`checklist.weekday.${day}`))
    .join(', ');

/** "07:00, 12:00 on Tue, Wed" */
export function describeSchedule(group: ChecklistGroup, t: TFunction): string {
  const times = group.times?.map(writtenTime).join(', ');
  if (!times) return t('checklist.schedule.none');
  return group.days
    ? t('checklist.schedule.onDays', { times, days: nameDays(group.days, t) })
    : t('checklist.schedule.daily', { times });
}

/** "from 135 °F to 70 °F in 2 h, and to 41 °F in 6 h" */
export function describeCoolingRule(cooling: Cooling, unit: Unit, t: TFunction): string {
  const { from, stages } = writtenCooling(cooling, unit);
  const [first = '', last] = stages.map(({ to, minutes }, index) => {
    const time =
      minutes % 60
        ? t('checklist.cooling.minutes', { minutes })
        : t('checklist.cooling.hours', { hours: minutes / 60 });
    const stage = { to: `${to} ${unitSign(unit)}`, time };
    return index > 0 || from === undefined
      ? t('checklist.cooling.stage', stage)
      : t('checklist.cooling.stageFrom', { ...stage, from: `${from} ${unitSign(unit)}` });
  });
  return last ? t('checklist.cooling.twoStages', { first, last }) : first;
}

/** What an item has besides its limits. */
export const describeExtras = ({ group, ask, cooling, unit }: ChecklistItem, t: TFunction) => ({
  group,
  ask: ask && `“${ask}”`,
  cooling: cooling && describeCoolingRule(cooling, unit, t),
});

/** "5.0 °C or below · Fridges · “Which food?”" */
export const describeItem = (item: ChecklistItem, t: TFunction) =>
  dotted(describeLimits(item, item.unit, t), ...Object.values(describeExtras(item, t)));

/** Nothing for no fault, so that it can go straight to a field's `error`. */
export function describeFault(fault: Fault, t: TFunction): string;
export function describeFault(fault: Fault | undefined, t: TFunction): string | undefined;
export function describeFault(fault: Fault | undefined, t: TFunction): string | undefined {
  if (!fault) return undefined;
  switch (fault.code) {
    case 'notText':
    case 'notAddress':
    case 'empty':
    case 'tooLong':
      return describeProblem(fault, t);
    case 'missing':
      return fault.none === undefined
        ? t(`checklist.fault.missing.${fault.side}`)
        : t(`checklist.fault.missingOrNone.${fault.side}`, { none: fault.none });
    case 'notNumber':
      return t(`checklist.fault.notNumber.${fault.of}`);
    case 'outOfRange':
      return t(`checklist.fault.outOfRange.${fault.of}`, { range: describeRange(fault.unit, t) });
    case 'lowNotLess':
      return t('checklist.fault.lowNotLess', fault);
    case 'tooClose':
      return t('checklist.fault.tooClose', fault);
    case 'tooMany':
      return t(`checklist.fault.tooMany.${fault.list}`, fault);
    case 'repeated':
      return t(`checklist.fault.repeated.${fault.key}`, fault);
    case 'shape':
      return t(`checklist.fault.shape.${fault.of}`, fault);
  }
  if ('figure' in fault) return t(`checklist.fault.cooling.${fault.code}`, fault);
  return 'text' in fault
    ? t(`checklist.fault.text.${fault.code}`, fault)
    : t(`checklist.fault.plain.${fault.code}`);
}

export function describeFileProblem(problem: FileProblem, t: TFunction): string {
  if (problem.code === 'openQuote') return t('checklist.file.openQuote', problem);
  if (problem.code === 'syntax')
    return t('checklist.file.invalid', {
      line: problem.line,
      advice: t(`checklist.file.syntax.${problem.syntax}`),
    });
  if (problem.code !== 'fault') return t(`checklist.file.refusal.${problem.code}`, { most: MOST_ROWS });
  const { line, subject } = problem;
  const fault = describeFault(problem.fault, t);
  return typeof subject === 'string'
    ? t('checklist.file.atKey', { line, key: subject, fault })
    : t(`checklist.file.atEntry.${subject.list}`, { line, entry: subject.entry, fault });
}

export function describeRowProblem(problem: RowProblem, t: TFunction): string {
  switch (problem.code) {
    case 'unusable':
    case 'unreadable':
    case 'date':
    case 'notAUnit':
      return t(`checklist.row.cell.${problem.code}`, { text: problem.text });
    case 'wrongSide':
      return t(`checklist.row.wrongSide.${problem.side}`, problem);
    case 'sameLabel':
      return t('checklist.row.sameLabel', problem);
    case 'invalid':
      return describeFault(problem.fault, t);
    case 'lukewarm':
      return t('checklist.row.lukewarm', { limits: describeLimits(problem.item, problem.item.unit, t) });
    default:
      return t(`checklist.row.plain.${problem.code}`);
  }
}

export function describeRemark(remark: Remark, t: TFunction): string {
  if (remark.code !== 'madeInclusive') return t(`checklist.remark.${remark.code}`, { text: remark.text });
  const [first = 0, second = 0] = remark.figures;
  return t(`checklist.remark.became.${remark.direction ?? 'range'}`, { text: remark.text, first, second });
}

const keysOf = <Group extends object>(group: Group) => Object.keys(group) as (keyof Group)[];

export const starterActions = (t: TFunction) =>
  keysOf(english.starterActions).map((key) => t(`profile.starterActions.${key}`));

/** An example's file. The catalogue has each English text of the US one, so that it comes in the app's language. */
export const exampleText = (example: Example, t: TFunction) =>
  JSON.stringify(EXAMPLES[example], (_, value: unknown) => {
    const key =
      example === 'us' && keysOf(english.usExample).find((known) => english.usExample[known] === value);
    return key ? t(`profile.usExample.${key}`) : value;
  });
