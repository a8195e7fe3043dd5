import { type FieldName, type Kind, type Values } from '@/domain/records/types';
import { facts, subheading } from '@/domain/reports/blocks';
import { fieldsFor } from '@/domain/reports/fromRecords';
import type { Block } from '@/domain/reports/model';
import type { ReportSource } from '@/domain/reports/report';

import { chosenFrameworkIds, fieldsAddedBy } from './chosen';

/** What the chosen frameworks add to a record, for the report that shows all that is approved of it. */
export const frameworkFacts = <K extends Kind>(kind: K, values: Values<K>, source: ReportSource): Block[] =>
  chosenFrameworkIds(source.isms.records).flatMap((id) => {
    const { fact } = fieldsFor(kind, source);
    const added = fieldsAddedBy(id, kind).map(({ name }) => fact(values, name as FieldName<K>));
    return added.length > 0 ? [subheading(source.wording.t(`scope.frameworks.${id}`)), facts(added)] : [];
  });
