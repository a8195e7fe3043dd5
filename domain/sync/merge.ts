import { blankValues, describe, fieldsOf } from '@/domain/records/descriptions';
import { type AnyValues, type Kind, type RecordOf, valueAt } from '@/domain/records/types';
import { sameAt } from '@/domain/records/values';

/** Two versions of a record, and the one that both were made from. */
export interface Versions {
  kind: Kind;
  base: object | undefined;
  mine: object;
  theirs: RecordOf;
}

export type Side = 'mine' | 'theirs' | 'both';

export interface Difference {
  /** Of a field, or `deleted`. */
  name: string;
  /** `both` is offered for a list that both sides changed. */
  values: Partial<Record<Side, unknown>>;
  /** Both sides changed it. */
  contested: boolean;
  preselected: Side;
}

/** What a record is made from when there was none. */
export const blankVersion = (kind: Kind): AnyValues => ({ ...blankValues(kind), deleted: false });

const identityOf = (item: unknown) =>
  typeof item === 'object' && item !== null ? JSON.stringify(Object.entries(item).sort()) : item;

/** Their list, without what I removed and with what I added. */
function mergedList(base: unknown[], mine: unknown[], theirs: unknown[]): unknown[] {
  const isIn = (list: unknown[]) => {
    const identities = new Set(list.map(identityOf));
    return (item: unknown) => identities.has(identityOf(item));
  };
  const [inBase, inMine, inTheirs] = [isIn(base), isIn(mine), isIn(theirs)];
  return [
    ...theirs.filter((item) => inMine(item) || !inBase(item)),
    ...mine.filter((item) => !inBase(item) && !inTheirs(item)),
  ];
}

function differenceAt(name: string, base: object, mine: object, theirs: object): Difference {
  const [was, own, other] = [base, mine, theirs].map((version) => valueAt(version, name));
  const values = { mine: own, theirs: other };
  const changedHere = !sameAt(base, mine, name);
  const contested = changedHere && !sameAt(base, theirs, name);
  return contested && Array.isArray(was) && Array.isArray(own) && Array.isArray(other)
    ? { name, contested, values: { ...values, both: mergedList(was, own, other) }, preselected: 'both' }
    : { name, contested, values, preselected: changedHere ? 'mine' : 'theirs' };
}

/** What there is to choose, with the side that changed preselected. */
export function differencesOf({ kind, base, mine, theirs }: Versions): Difference[] {
  // A number that was not typed here is the server's to give.
  const isGivenNumber = (name: string) =>
    name === describe(kind).numbering?.field && (!base || sameAt(base, mine, name));
  const offered = fieldsOf(kind).filter(({ name, internal }) => !internal && !isGivenNumber(name));
  return ['deleted', ...offered.map(({ name }) => name)]
    .filter((name) => !sameAt(mine, theirs, name))
    .map((name) => differenceAt(name, base ?? blankVersion(kind), mine, theirs));
}

export type Choices = Readonly<Record<string, Side | undefined>>;

export const chosenValues = (differences: readonly Difference[], choices: Choices = {}): AnyValues =>
  Object.fromEntries(
    differences.map(({ name, values, preselected }) => [name, values[choices[name] ?? preselected]]),
  );
