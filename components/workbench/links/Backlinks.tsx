import { useStore } from 'zustand';

import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { unique } from '@/domain/collections';
import { sortedBy } from '@/domain/lists/sorting';
import { mayEdit } from '@/domain/permissions/grants';
import { refOf } from '@/domain/records/titles';
import type { FieldName, Kind } from '@/domain/records/types';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';

import { useEditor } from '../form/editor';
import { LinksInput } from './LinkInputs';
import type { PickerOptions } from './LinkPicker';

interface Props<K extends Kind> extends PickerOptions {
  kind: K;
  /** The list of links on that kind which holds this record's id. */
  field: FieldName<K>;
  label?: string;
  placeholder?: string;
}

/** Edits links that are stored on the other side. They are part of the draft and saved in the same write. */
export function Backlinks<K extends Kind>({ kind, field, label, offers, ...props }: Props<K>) {
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const editor = useEditor();
  const pending = useStore(useWorkspace().drafts, ({ drafts }) => drafts[editor.draftKey]?.backlinks);
  const changes = new Map(
    pending
      ?.filter((each) => each.kind === kind && each.field === field)
      .map(({ id, linked }) => [id, linked]),
  );
  const stored = sortedBy(records.where(kind, field, editor.id), refOf).map(({ id }) => id);
  const linked = unique([...stored, ...changes.keys()]).filter((id) => changes.get(id) ?? true);

  function onChange(wanted: readonly string[]) {
    for (const id of unique([...linked, ...wanted])) {
      if (linked.includes(id) !== wanted.includes(id))
        editor.relink({ kind, id, field, linked: wanted.includes(id) });
    }
  }

  return (
    <LinksInput
      {...props}
      label={label ?? t(`${kind as Kind}.many`)}
      targets={[kind]}
      offers={(entry) => mayEdit(actor, entry, records) && (offers?.(entry) ?? true)}
      value={linked}
      onChange={onChange}
      readOnly={editor.readOnly}
    />
  );
}
