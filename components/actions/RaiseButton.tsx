import { Button, type ButtonProps } from '@/components/ui/Button';
import { useEditor } from '@/components/workbench/form/editor';
import { useWording } from '@/context/appearance';
import type { Raising } from '@/domain/actions/raise';
import { Failure } from '@/domain/failure';
import { mayAdd } from '@/domain/permissions/grants';
import type { Kind, RecordOf } from '@/domain/records/types';
import type { WriteContext } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useOpen } from '@/hooks/useOpen';
import { useWrite } from '@/hooks/useWrite';

interface Props<K extends Kind> extends Partial<Omit<ButtonProps, 'onPress'>> {
  kind: K;
  /** The source, unless it is the form's own record. */
  id?: string;
  raise: (source: RecordOf<K>, context: WriteContext) => Raising;
}

/** Saves the form that it stands in, raises the action and opens it. */
export function RaiseButton<K extends Kind>({ kind, id, raise, disabled, ...button }: Props<K>) {
  const { t } = useWording();
  const actor = useActor();
  const editor = useEditor();
  const open = useOpen();
  const write = useWrite();

  async function raiseAndOpen() {
    let actionId: string | undefined;
    const edits = (context: WriteContext) => {
      const source = context.records.get(kind, id ?? editor.id);
      if (!source) throw new Failure('detail.gone');
      const raising = raise(source, context);
      actionId = raising[0].id;
      return raising;
    };
    const isSaved = editor.readOnly || (await editor.save());
    if (isSaved && (await write(edits, t('actions.raised')))) open.screen('actions', { id: actionId });
  }

  return (
    <Button
      icon="trending-up-outline"
      label={t('actions.raise')}
      disabled={disabled || !mayAdd(actor, 'actions')}
      onPress={raiseAndOpen}
      {...button}
    />
  );
}
