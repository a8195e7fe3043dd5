import { type ReactNode, useMemo, useState } from 'react';

import { useServices } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { mayAdd, mayEdit } from '@/domain/permissions/grants';
import { describe, isFinal } from '@/domain/records/descriptions';
import { type AnyValues, entryOf, type Kind, type RecordOf } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { draftKey, unsavedId } from '@/store/drafts';
import { recordDraft } from '@/store/recordDraft';

import { useOvertaken } from '../conflict/useOvertaken';
import { type Editor, EditorContext } from './editor';
import { useDraftForm } from './useDraftForm';

interface Props<K extends Kind> {
  kind: K;
  /** Absent for a new record. Give the form a `key` if it is to show another. */
  record: RecordOf<K> | undefined;
  /** What a new record starts with. */
  preset?: AnyValues;
  /** Keeps a new record's draft apart from the one in its register. */
  draftId?: string;
  onCreated?: (id: string) => void;
  children: ReactNode;
}

/** Lets the fields inside it edit one record. What is typed is kept as a draft until it is saved or discarded. */
export function RecordForm<K extends Kind>({
  kind,
  record,
  preset,
  draftId = unsavedId,
  onCreated,
  children,
}: Props<K>) {
  const workspace = useWorkspace();
  const { newId } = useServices();
  const { records } = useIsms();
  const { t } = useWording();
  const actor = useActor();
  const write = useWrite();
  const toast = useToast();

  const knownId = describe(kind).lifetime === 'single' ? kind : record?.id;
  const [id] = useState(() => knownId ?? newId());
  const key = draftKey(kind, knownId ?? draftId);
  const isNew = knownId === undefined;
  const readOnly = record
    ? isFinal(kind, record) || !mayEdit(actor, entryOf(kind, record), records)
    : !mayAdd(actor, kind);
  const draft = useMemo(
    () => recordDraft(workspace, kind, id, key, preset),
    [workspace, kind, id, key, preset],
  );
  const { control, trigger } = useDraftForm(kind, id, draft);
  const catchUp = useOvertaken(kind, id, draft);

  const editor = useMemo((): Editor => {
    async function save() {
      if (!isNew && !workspace.drafts.getState().drafts[key]) return true;
      if (!(await catchUp())) return false;
      const saved = draft.current();
      if (
        !(await write(
          (context) => draft.edits(saved, context.records),
          t('detail.saved', { kind: t(`${kind as Kind}.one`) }),
        ))
      ) {
        await trigger(undefined, { shouldFocus: true });
        return false;
      }
      if (isNew) onCreated?.(id);
      draft.settle(saved);
      return true;
    }

    function discard() {
      const discarded = draft.current();
      draft.clear();
      toast.show({
        tone: 'info',
        title: t('detail.discarded'),
        action: { label: t('common.undo'), run: () => draft.keep(discarded) },
      });
    }

    return {
      kind,
      id,
      draftKey: key,
      isNew,
      readOnly,
      control,
      change: draft.change,
      relink: draft.relink,
      save,
      discard,
    };
  }, [
    kind,
    id,
    key,
    isNew,
    readOnly,
    control,
    trigger,
    draft,
    catchUp,
    workspace,
    write,
    toast,
    t,
    onCreated,
  ]);

  return <EditorContext value={editor}>{children}</EditorContext>;
}
