import { actions } from '@/domain/actions/action';
import { approvals } from '@/domain/approvals/approval';
import { assets } from '@/domain/assets/asset';
import { assetTemplates } from '@/domain/assets/assetTemplate';
import { audits } from '@/domain/audits/audit';
import { findings } from '@/domain/audits/finding';
import { keysOf, mapValues } from '@/domain/collections';
import { controls } from '@/domain/controls/control';
import { documents } from '@/domain/documents/document';
import { requirementChecks } from '@/domain/frameworks/grundschutz/requirementCheck';
import { incidents } from '@/domain/incidents/incident';
import { measures } from '@/domain/measures/measure';
import { measurements } from '@/domain/objectives/measurement';
import { objectives } from '@/domain/objectives/objective';
import { organisation } from '@/domain/organisation/organisation';
import { users } from '@/domain/organisation/user';
import { outsideAnswers } from '@/domain/readiness/outsideAnswer';
import { reviews } from '@/domain/reviews/review';
import { acceptances } from '@/domain/risks/acceptance';
import { criteria } from '@/domain/risks/criteria';
import { risks } from '@/domain/risks/risk';
import { scope, scopeVersions } from '@/domain/scope/scope';
import { threats, vulnerabilities } from '@/domain/threats/threat';

import type { Description } from './description';
import { blanksOf, type Field, type Fields } from './fields';
import type { Kind, RecordOf, Values } from './types';

/** Each kind stands after those that it depends on. */
const descriptions: { [K in Kind]: Description<K> } = {
  organisation,
  users,
  criteria,
  scope,
  scopeVersions,
  assets,
  assetTemplates,
  threats,
  vulnerabilities,
  controls,
  measures,
  risks,
  acceptances,
  requirementChecks,
  objectives,
  measurements,
  audits,
  findings,
  reviews,
  incidents,
  actions,
  documents,
  approvals,
  outsideAnswers,
};

export const kinds = keysOf(descriptions);

export const isKind = (name: unknown): name is Kind =>
  typeof name === 'string' && Object.hasOwn(descriptions, name);

export const describe = <K extends Kind>(kind: K): Description<K> => descriptions[kind];

export const isFinal = <K extends Kind>(kind: K, record: RecordOf<K>): boolean =>
  describe(kind).isFinal?.(record) ?? false;

export type NamedField = Field & { name: string };

export const named = (fields: Fields): NamedField[] =>
  Object.entries(fields).map(([name, field]) => ({ ...field, name }));

const fieldLists = mapValues(descriptions, ({ fields }) => named(fields));
const blanks = mapValues(descriptions, ({ fields }) => blanksOf(fields));

export const fieldsOf = (kind: Kind): readonly NamedField[] => fieldLists[kind];

export function fieldOf(kind: Kind, name: string): NamedField {
  const field = fieldsOf(kind).find((each) => each.name === name);
  if (!field) throw new Error(`${kind} have no field ${name}`);
  return field;
}

export const blankValues = <K extends Kind>(kind: K) => blanks[kind] as Values<K>;
