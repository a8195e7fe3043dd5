import { useServices } from '@/context/app';
import { mayAdd } from '@/domain/permissions/grants';
import { blankValues, describe } from '@/domain/records/descriptions';
import type { AnyValues, Kind } from '@/domain/records/types';
import { fieldProblems } from '@/domain/records/validation';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useWrite } from '@/hooks/useWrite';

import { useRegister } from '../register';

/** A way to create a record from its title alone, if the kind and the user's role allow that. */
export function useQuickCreate(kind: Kind, title: string, preset?: AnyValues) {
  const { newId } = useServices();
  const actor = useActor();
  const write = useWrite();
  const register = useRegister(kind);
  const { titleField } = describe(kind);
  if (!title || !titleField || !mayAdd(actor, kind)) return undefined;

  const values = { ...(register?.fromTitle?.(title) ?? { [titleField]: title }), ...preset };
  if (fieldProblems(kind, { ...blankValues(kind), ...values }).length > 0) return undefined;

  return async () => {
    const id = newId();
    return (await write([edit(kind, id, values)])) && id;
  };
}
