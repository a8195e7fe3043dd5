import type { Isms } from '@/domain/records/Records';
import { perRecord, remembered } from '@/domain/records/remembered';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import type { Steps } from '@/domain/steps';

export const ruleStates = ['open', 'noData', 'met'] as const;

export type RuleState = (typeof ruleStates)[number];

export interface Outcome {
  state: RuleState;
  failing: readonly Entry[];
  /** What has no record that could fail, such as identifiers and clause numbers. */
  missing?: readonly string[];
}

/** Something that the records should show. Readiness checks and workflow steps are made of these. */
export interface Rule {
  /** The kind on whose screen the work is done. */
  kind: Kind;
  judge: (isms: Isms) => Outcome;
  /** Does the slow part of judging beforehand, for those who must not hold up the screen. */
  prepare?: (isms: Isms) => Steps<unknown>;
}

type Test<K extends Kind> = (record: RecordOf<K>, isms: Isms) => boolean;

export const rule = (kind: Kind, judge: Rule['judge']): Rule => ({ kind, judge: remembered(judge) });

export function stateFor(hasData: boolean, isMet: boolean): RuleState {
  if (!hasData) return 'noData';
  return isMet ? 'met' : 'open';
}

/** The records of a kind that pass a test, and the rules that can be put to them. An empty set has no data. */
export function among<K extends Kind>(kind: K, belongs: Test<K> = () => true) {
  const members = remembered((isms: Isms) =>
    isms.records.all(kind).filter((record) => belongs(record, isms)),
  );

  function demand(holds: Test<K>, isEnough: (failing: number, all: number) => boolean): Rule {
    const verdicts = perRecord(kind, (record, isms: Isms) => {
      if (!belongs(record, isms)) return 'outside';
      return holds(record, isms) ? 'holds' : entryOf(kind, record);
    });
    function judge(isms: Isms): Outcome {
      const failing: Entry[] = [];
      let all = 0;
      for (const verdict of verdicts(isms)) {
        if (verdict !== 'outside') all++;
        if (typeof verdict === 'object') failing.push(verdict);
      }
      const state = stateFor(all > 0, isEnough(failing.length, all));
      return { state, failing: state === 'open' ? failing : [] };
    }
    return { ...rule(kind, judge), prepare: verdicts.inSteps };
  }
  const every = (holds: Test<K>) => demand(holds, (failing) => failing === 0);

  return {
    members,
    every,
    none: (isFaulty: Test<K>) => every((record, isms) => !isFaulty(record, isms)),
    some: (holds: Test<K> = () => true) => demand(holds, (failing, all) => failing < all),
  };
}
