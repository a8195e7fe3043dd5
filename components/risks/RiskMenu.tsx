import { useShowDialog } from '@/components/ui/DialogHost';
import { MenuItem } from '@/components/ui/Menu';
import { NoteSheet } from '@/components/ui/NoteSheet';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { mayEdit } from '@/domain/permissions/grants';
import { entryOf } from '@/domain/records/types';
import { scoreOf } from '@/domain/risks/rating';
import { mayDecide } from '@/domain/risks/signing';
import { isClosed } from '@/domain/risks/state';
import { edit } from '@/domain/writing/edit';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

import { TreatmentRequestSheet } from './TreatmentRequestSheet';

export function RiskMenu({ record: risk }: RecordProps<'risks'>) {
  const { t, label } = useWording();
  const { records, today } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const showDialog = useShowDialog();
  const editable = mayEdit(actor, entryOf('risks', risk), records);
  if (isClosed(risk)) return null;

  const askWhyClosed = (close: () => void) => (
    <NoteSheet
      title={t('risks.closing.action')}
      subtitle={label('risks', risk, records)}
      label={t('risks.fields.closedReason')}
      confirmLabel={t('risks.closing.action')}
      onConfirm={(closedReason) => write([edit('risks', risk.id, { closedReason })], t('risks.closing.done'))}
      onClose={close}
    />
  );

  return (
    <>
      <MenuItem
        icon="checkmark-done-outline"
        label={t('risks.reviewed.action')}
        disabled={!editable || scoreOf(risk) === null}
        onPress={() => write([edit('risks', risk.id, { assessedOn: today })], t('risks.reviewed.done'))}
      />
      <MenuItem
        icon="chatbox-ellipses-outline"
        label={t('risks.request.action')}
        disabled={!mayDecide(actor, risk)}
        onPress={() => showDialog((close) => <TreatmentRequestSheet risk={risk} onClose={close} />)}
      />
      <MenuItem
        icon="archive-outline"
        label={t('risks.closing.action')}
        disabled={!editable}
        onPress={() => showDialog(askWhyClosed)}
      />
    </>
  );
}
