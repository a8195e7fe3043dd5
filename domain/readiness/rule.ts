import { derived } from '@/domain/collections';
import type { Isms } from '@/domain/records/Records';
import { type Entry, entryOf, type Kind, type RecordOf } from '@/domain/records/types';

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
}

type Test<K extends Kind> = (record: RecordOf<K>, isms: Isms) => boolean;

export const rule = (kind: Kind, judge: Rule['judge']): Rule => ({ kind, judge: derived(judge) });

export function stateFor(hasData: boolean, isMet: boolean): RuleState {
  if (!hasData) return 'noData';
  return isMet ? 'met' : 'open';
}

/** The records of a kind that pass a test, and the rules that can be put to them. An empty set has no data. */
export function among<K extends Kind>(kind: K, belongs: Test<K> = () => true) {
  const members = derived((isms: Isms) => isms.records.all(kind).filter((record) => belongs(record, isms)));

  const demand = (holds: Test<K>, isEnough: (failing: number, all: number) => boolean) =>
    rule(kind, (isms) => {
      const all = members(isms);
      const failing = all.filter((record) => !holds(record, isms));
      const state = stateFor(all.length > 0, isEnough(failing.length, all.length));
      return { state, failing: state === 'open' ? failing.map((record) => entryOf(kind, record)) : [] };
    });
  const every = (holds: Test<K>) => demand(holds, (failing) => failing === 0);

  return {
    members,
    every,
    none: (isFaulty: Test<K>) => every((record, isms) => !isFaulty(record, isms)),
    some: (holds: Test<K> = () => true) => demand(holds, (failing, all) => failing < all),
  };
}
