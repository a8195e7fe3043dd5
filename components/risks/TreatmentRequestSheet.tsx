import { NoteSheet } from '@/components/ui/NoteSheet';
import { useWording } from '@/context/appearance';
import type { Risk } from '@/domain/risks/risk';
import { requestTreatment } from '@/domain/risks/signing';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

export function TreatmentRequestSheet({ risk, onClose }: { risk: Risk; onClose: () => void }) {
  const { t, label } = useWording();
  const { records } = useIsms();
  const write = useWrite();
  return (
    <NoteSheet
      title={t('risks.request.action')}
      subtitle={label('risks', risk, records)}
      label={t('risks.request.note')}
      confirmLabel={t('risks.request.action')}
      onConfirm={(note) =>
        write(({ actor }) => [requestTreatment(risk, note, actor)], t('risks.flags.requested'))
      }
      onClose={onClose}
    />
  );
}
