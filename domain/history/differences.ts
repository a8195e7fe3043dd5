import { dequal } from 'dequal/lite';

import type { NamedField } from '@/domain/records/descriptions';
import { type AnyValues, valueAt } from '@/domain/records/types';

/** The values that differ from their field's blank one. */
export const filledValues = (fields: readonly NamedField[], values: object): AnyValues =>
  Object.fromEntries(
    fields
      .filter(({ name, blank }) => !dequal(valueAt(values, name), blank))
      .map(({ name }) => [name, valueAt(values, name)]),
  );
