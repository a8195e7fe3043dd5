import { useEffect } from 'react';
import { type FieldErrors, useForm } from 'react-hook-form';

import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Kind } from '@/domain/records/types';
import { differingValues } from '@/domain/writing/draft';
import { planWrite } from '@/domain/writing/plan';
import type { RecordDraft } from '@/store/recordDraft';

import type { FormValues } from './editor';

/** Field state for a draft. It validates with a dry run of the write, so a form and a save cannot disagree. */
export function useDraftForm(kind: Kind, id: string, draft: RecordDraft) {
  const { isms, drafts, writer } = useWorkspace();
  const wording = useWording();

  const { control, getValues, getFieldState, setValue, trigger } = useForm<FormValues>({
    defaultValues: draft.shown(),
    resolver(values) {
      const context = writer.context();
      const errors: FieldErrors<FormValues> = {};
      for (const problem of planWrite(draft.edits(draft.current(), context.records), context).problems) {
        if (problem.id === id && problem.field)
          errors[problem.field] ??= { type: problem.code, message: wording.problem(problem) };
      }
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });

  // The fields follow the draft and the record, whatever changed them: typing, an undo, a drag or a sync.
  useEffect(() => {
    function follow() {
      const changed = Object.entries(differingValues(kind, draft.shown(), getValues()));
      for (const [name, value] of changed) setValue(name, value);
      if (Object.keys(getValues()).some((name) => getFieldState(name).invalid)) void trigger();
    }
    const subscriptions = [isms.subscribe(follow), drafts.subscribe(follow)];
    follow();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [kind, draft, isms, drafts, getValues, getFieldState, setValue, trigger]);

  return { control, trigger };
}
