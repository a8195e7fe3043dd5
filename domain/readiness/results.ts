import { derived } from '@/domain/collections';
import { chosenFrameworks } from '@/domain/frameworks/frameworks';
import type { Isms } from '@/domain/records/Records';
import { atOnce, type Steps } from '@/domain/steps';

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

export function* readinessInSteps(isms: Isms): Steps<CheckResult[]> {
  const checks = chosenFrameworks(isms.records).flatMap((framework) => framework.checks);
  const results: CheckResult[] = [];
  for (const check of checks) {
    if (check.rule.prepare) yield* check.rule.prepare(isms);
    results.push(resultOf(check, isms));
    yield results.length / checks.length;
  }
  return results;
}

export const readinessOf = derived((isms: Isms) => atOnce(readinessInSteps(isms)));

export const metCount = (results: readonly CheckResult[]): number =>
  results.filter(({ state }) => state === 'met').length;
