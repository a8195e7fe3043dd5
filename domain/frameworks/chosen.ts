import { fieldsOf, type NamedField } from '@/domain/records/descriptions';
import type { Records } from '@/domain/records/Records';
import type { Kind } from '@/domain/records/types';
import { scopeOf } from '@/domain/scope/scope';

import type { FrameworkId } from './fields';

const untilChosen: readonly FrameworkId[] = ['iso27001'];

export const orDefault = (ticked: readonly FrameworkId[]) => (ticked.length > 0 ? ticked : untilChosen);

export const chosenFrameworkIds = (records: Records) => orDefault(scopeOf(records).frameworks);

/** A field or filter that belongs to a framework shows only while that is chosen. */
export const isShown = ({ framework }: { framework?: FrameworkId }, records: Records): boolean =>
  framework === undefined || chosenFrameworkIds(records).includes(framework);

/** The fields to offer or print. Whatever stores or moves records uses `fieldsOf`, so that hiding loses nothing. */
export const shownFieldsOf = (kind: Kind, records: Records): NamedField[] =>
  fieldsOf(kind).filter((field) => isShown(field, records));

export const fieldsAddedBy = (framework: FrameworkId, kind: Kind): NamedField[] =>
  fieldsOf(kind).filter((field) => field.framework === framework);
