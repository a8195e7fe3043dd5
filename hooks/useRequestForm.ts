import { useState } from 'react';

import { useWording } from '@/context/appearance';
import { keysOf, mapValues } from '@/domain/collections';
import { Failure } from '@/domain/failure';
import { isEmpty } from '@/domain/records/values';
import { errorInWords } from '@/domain/wording/errors';
import type { TextKey } from '@/locales';

import { useBusy } from './useBusy';

interface RequestField {
  initial?: string;
  optional?: boolean;
  /** The failures that are shown beside this field. */
  blamedFor?: readonly TextKey[];
}

/** A few text fields that are sent as one request. Their rules are those of whoever answers it. */
export function useRequestForm<Name extends string>(
  fields: Record<Name, RequestField>,
  send: (values: Record<Name, string>) => Promise<unknown>,
) {
  const wording = useWording();
  const names = keysOf(fields);
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  const valueOf = (name: Name) => typed[name] ?? fields[name].initial ?? '';
  const isMissing = (name: Name) => !fields[name].optional && isEmpty(valueOf(name));
  const blamed = names.find(
    (name) => failure instanceof Failure && fields[name].blamedFor?.includes(failure.key),
  );
  const message = failure === undefined ? undefined : errorInWords(failure, wording);

  const [submit, busy] = useBusy(async () => {
    const isIncomplete = names.some(isMissing);
    setTried(isIncomplete);
    setFailure(undefined);
    if (!isIncomplete) await send(mapValues(fields, (_field, name) => valueOf(name))).catch(setFailure);
  });

  function errorOf(name: Name) {
    if (tried && isMissing(name)) return wording.t('problems.required');
    return name === blamed ? message : undefined;
  }

  return {
    submit,
    busy,
    /** A failure that is no one field's fault. */
    error: blamed ? undefined : message,
    input: (name: Name) => ({
      value: valueOf(name),
      error: errorOf(name),
      onSubmitEditing: () => submit(),
      onChange(value: string) {
        setTyped((others) => ({ ...others, [name]: value }));
        setFailure(undefined);
      },
    }),
  };
}
