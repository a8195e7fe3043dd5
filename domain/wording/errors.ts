import { unique } from '@/domain/collections';
import { causeOf, Failure } from '@/domain/failure';
import { type RecordProblem, Refusal } from '@/domain/writing/edit';

import type { Wording } from './wording';

export function problemInWords(problem: Omit<RecordProblem, 'id'>, wording: Wording): string {
  const label = problem.field && wording.field(problem.kind, problem.field);
  return label ? `${label}: ${wording.problem(problem)}` : wording.problem(problem);
}

export function errorInWords(error: unknown, wording: Wording): string {
  if (error instanceof Failure) return wording.t(error.key, error.values);
  if (error instanceof Refusal)
    return unique(error.problems.slice(0, 3).map((problem) => problemInWords(problem, wording))).join(' ');
  // Expo's error for an `import()` whose script did not arrive.
  if (error instanceof Error && error.name === 'AsyncRequireError') return wording.t('errors.notLoaded');
  return wording.t('errors.unexpected', { cause: causeOf(error) });
}
