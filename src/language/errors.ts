import type { TFunction } from 'i18next';

import { UserError, type Problem } from '../domain/basics/errors';
import { messageOf } from '../domain/basics/text';

/** Nothing for no problem, so that it can go straight to a field's `error`. */
export function describeProblem(problem: Problem, t: TFunction): string;
export function describeProblem(problem: Problem | undefined, t: TFunction): string | undefined;
export function describeProblem(problem: Problem | undefined, t: TFunction): string | undefined {
  if (!problem) return undefined;
  switch (problem.code) {
    case 'empty':
      return t(`errors.empty.${problem.field}`);
    case 'serverSays':
      return t('errors.serverSays', { reason: problem.reason });
    case 'serverStatus':
      return t('errors.serverStatus', { address: problem.address, status: problem.status });
    case 'tooLong':
      return t(`errors.tooLong.${problem.field}`, { most: problem.most });
    case 'tooManyAddresses':
      return t('errors.tooManyAddresses', { most: problem.most });
    default:
      return t(`errors.plain.${problem.code}`);
  }
}

/** Any other error comes from the system or a library, and is shown in their words. */
export const describeError = (error: unknown, t: TFunction) =>
  error instanceof UserError ? describeProblem(error.problem, t) : messageOf(error);
