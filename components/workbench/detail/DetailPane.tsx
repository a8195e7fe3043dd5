import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { routes } from '@/constants/routes';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import { mayAdd } from '@/domain/permissions/grants';
import { holdsOnTo } from '@/domain/sync/openForm';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { draftKey, unsavedId } from '@/store/drafts';

import type { Register, RegisterKind } from '../register';
import { RecordDetail } from './RecordDetail';

interface Props<K extends RegisterKind> {
  register: Register<K>;
  id: string | undefined;
  onSelect: (id: string | undefined) => void;
}

export function DetailPane<K extends RegisterKind>({ register, id, onSelect }: Props<K>) {
  const {
    list: { kind },
    Form,
    FormActions,
  } = register;
  const { t } = useWording();
  const { records } = useIsms();
  const actor = useActor();
  const { drafts, sync } = useWorkspace();
  // A colleague's deletion does not take away a form that is being filled in. Saving it then asks.
  const isHeld = useStore(
    drafts,
    (state) => sync !== undefined && holdsOnTo(state.drafts[draftKey(kind, id ?? '')]),
  );
  const record = isHeld && id ? records.stored(kind).get(id) : records.get(kind, id);
  const close = () => onSelect(undefined);

  if (id === undefined) {
    return (
      <EmptyState
        icon={routes[kind].icon}
        tone="neutral"
        title={t('detail.nothingSelected')}
        text={t(mayAdd(actor, kind) ? 'detail.selectOrCreateHint' : 'detail.selectHint')}
      />
    );
  }
  if (!record && id !== unsavedId) {
    return (
      <EmptyState icon="help-outline" tone="neutral" title={t('detail.gone')} text={t('detail.goneHint')}>
        <Button label={t('common.back')} onPress={close} />
      </EmptyState>
    );
  }
  return (
    <RecordDetail
      kind={kind}
      record={record}
      newTitle={t(`${kind as RegisterKind}.new`)}
      closable={register.wide}
      onCreated={onSelect}
      onClose={close}
      actions={FormActions && <FormActions record={record} />}
    >
      <Form record={record} />
    </RecordDetail>
  );
}
