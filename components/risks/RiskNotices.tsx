import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useEditor } from '@/components/workbench/form/editor';
import type { RecordProps } from '@/components/workbench/register';
import { useWording } from '@/context/appearance';
import { nameOf } from '@/domain/organisation/user';
import { criteriaOf } from '@/domain/risks/criteria';
import { exceedsThreshold } from '@/domain/risks/signing';
import { isClosed, renewalReason, standingAcceptance } from '@/domain/risks/state';
import { edit } from '@/domain/writing/edit';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

/** What stands out about the stored risk: closed, a treatment request, or an acceptance to renew. */
export function RiskNotices({ record: risk }: RecordProps<'risks'>) {
  const { t } = useWording();
  const isms = useIsms();
  const { readOnly } = useEditor();
  const write = useWrite();

  if (isClosed(risk)) {
    const reopen = () => write([edit('risks', risk.id, { closedReason: '' })], t('risks.closing.reopened'));
    return (
      <Notice
        tone="neutral"
        icon="archive-outline"
        text={t('risks.closing.notice', { reason: risk.closedReason })}
        action={
          <Button variant="link" label={t('risks.closing.reopen')} disabled={readOnly} onPress={reopen} />
        }
      />
    );
  }

  const acceptance = standingAcceptance(risk, isms.records);
  const reason = acceptance && renewalReason(acceptance, risk, isms);
  const request = { name: nameOf(risk.treatmentRequestedBy, isms.records), note: risk.treatmentRequest };
  return (
    <>
      {request.note !== '' && (
        <Notice tone="warning" icon="chatbox-ellipses-outline" text={t('risks.request.notice', request)} />
      )}
      {reason && <Notice tone="warning" text={t(`acceptances.renewalReasons.${reason}`)} />}
    </>
  );
}

export function RatingWarnings({ score, residual }: { score: number | null; residual: number | null }) {
  const { t } = useWording();
  const { records } = useIsms();
  if (residual === null) return null;
  const threshold = criteriaOf(records).acceptThreshold;
  return (
    <>
      {score !== null && residual > score && <Notice tone="warning" text={t('risks.residualHigher')} />}
      {exceedsThreshold(residual, records) && (
        <Notice tone="warning" text={t('problems.aboveThreshold', { score: residual, threshold })} />
      )}
    </>
  );
}
