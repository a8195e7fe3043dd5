import { keysOf, pick } from '@/domain/collections';
import { frameworkFields, frameworkIds } from '@/domain/frameworks/fields';
import type { Description } from '@/domain/records/description';
import {
  answer,
  blanksOf,
  choices,
  instant,
  line,
  managed,
  number,
  required,
  rows,
  text,
} from '@/domain/records/fields';
import type { Records } from '@/domain/records/Records';
import type { RecordOf, Values } from '@/domain/records/types';
import { type Edit, edit, type WriteContext } from '@/domain/writing/edit';

export const scopeFields = {
  statement: text(),
  interfaces: text(),
  exclusions: text(),
  exclusionReason: text(),
  issuesInt: text(),
  issuesExt: text(),
  climateRelevant: answer(),
  parties: rows({ name: line(), requirement: text() }),
  frameworks: choices('scope.frameworks', frameworkIds),
  ...frameworkFields('scope'),
};

export const scopeVersionFields = {
  ...scopeFields,
  version: managed(number({ min: 1, whole: true })),
  savedAt: managed(required(instant())),
};

export type Scope = Values<'scope'>;
export type ScopeVersion = RecordOf<'scopeVersions'>;

export const saveVersion = (values: Scope, { newId, now }: WriteContext): Edit =>
  edit('scopeVersions', newId(), { ...pick(values, keysOf(scopeFields)), savedAt: now });

export const scope: Description<'scope'> = {
  fields: scopeFields,
  lifetime: 'single',
  followUps: ({ after }, context) => [saveVersion(after, context)],
};

export const scopeVersions: Description<'scopeVersions'> = {
  fields: scopeVersionFields,
  numbering: { field: 'version' },
  lifetime: 'frozen',
};

const blankScope = blanksOf(scopeFields);

export const scopeOf = (records: Records): Scope => records.get('scope', 'scope') ?? blankScope;

export const latestScopeVersion = (records: Records): number => scopeVersionsOf(records)[0]?.version ?? 0;

/** Newest first. */
export const scopeVersionsOf = (records: Records): ScopeVersion[] =>
  [...records.all('scopeVersions')].sort((one, other) => (other.version ?? 0) - (one.version ?? 0));
