import { derived } from '@/domain/collections';
import { chosenFrameworks } from '@/domain/frameworks/frameworks';
import type { Isms } from '@/domain/records/Records';

import type { Check } from './check';
import { type OutsideAnswer, outsideAnswerTo } from './outsideAnswer';
import type { Outcome } from './rule';

export interface CheckResult extends Outcome {
  check: Check;
  /** Meets the check whatever the records show. Those that fail it stay listed. */
  answer: OutsideAnswer | undefined;
}

export function resultOf(check: Check, isms: Isms): CheckResult {
  const answer = outsideAnswerTo(check.id, isms.records);
  return { ...check.rule.judge(isms), ...(answer && { state: 'met' }), check, answer };
}

export const readinessOf = derived((isms: Isms) =>
  chosenFrameworks(isms.records)
    .flatMap(({ checks }) => checks)
    .map((check) => resultOf(check, isms)),
);

export const metCount = (results: readonly CheckResult[]): number =>
  results.filter(({ state }) => state === 'met').length;
