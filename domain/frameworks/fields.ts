import { mapValues } from '@/domain/collections';
import type { Fields } from '@/domain/records/fields';

import { grundschutzFields } from './grundschutz/fields';
import { iso27005Fields } from './iso27005/fields';
import { iso27019Fields } from './iso27019/fields';
import { iso31000Fields } from './iso31000/fields';
import { tkgFields } from './tkg/fields';

export const frameworkIds = ['iso27001', 'iso27005', 'iso31000', 'iso27019', 'grundschutz', 'tkg'] as const;

export type FrameworkId = (typeof frameworkIds)[number];

/** Apart from `frameworks.ts`, because records are described by these, and checks and reports read records. */
const declared = {
  iso27001: {},
  iso27005: iso27005Fields,
  iso31000: iso31000Fields,
  iso27019: iso27019Fields,
  grundschutz: grundschutzFields,
  tkg: tkgFields,
};

type ExtensibleKind = 'scope' | 'criteria' | 'assets' | 'risks';

/** Inferring one parameter for all frameworks' functions intersects their fields. */
type FieldsAddedTo<K extends ExtensibleKind> = {
  [Id in FrameworkId]: (fields: (typeof declared)[Id] extends Record<K, infer Own> ? Own : unknown) => void;
}[FrameworkId] extends (fields: infer All) => void
  ? All
  : never;

/** What the frameworks add to a kind: ordinary fields, each tagged with its framework. */
export function frameworkFields<K extends ExtensibleKind>(kind: K): FieldsAddedTo<K> {
  const byFramework: Record<FrameworkId, Partial<Record<ExtensibleKind, Fields>>> = declared;
  const tagged = frameworkIds.map((framework) => {
    const own: Fields = byFramework[framework][kind] ?? {};
    return mapValues(own, (field) => ({ ...field, framework }));
  });
  return Object.assign({}, ...tagged) as FieldsAddedTo<K>;
}
