import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useShowDialog } from '@/components/ui/DialogHost';
import { Notice } from '@/components/ui/Notice';
import { useEditor } from '@/components/workbench/form/editor';
import type { RecordProps } from '@/components/workbench/register';
import { Signer } from '@/components/workbench/Signer';
import { useWording } from '@/context/appearance';
import { present } from '@/domain/collections';
import { signatureOf } from '@/domain/organisation/signature';
import { nameOf } from '@/domain/organisation/user';
import { finalise, isHeld, mayFinalise } from '@/domain/reviews/finalising';
import { hasDecision, isFinalised, managementAttended, missingInputs } from '@/domain/reviews/review';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useWrite } from '@/hooks/useWrite';

function FinaliseDialog({ reviewId, onClose }: { reviewId: string; onClose: () => void }) {
  const { t, longDate } = useWording();
  const { records, today } = useIsms();
  const actor = useActor();
  const write = useWrite();
  const review = records.get('reviews', reviewId);
  if (!review) return null;

  const missing = missingInputs(review).length;
  const obstacles = present([
    !mayFinalise(actor) && t(actor.mode === 'standalone' ? 'reviews.switchRole' : 'problems.cannotFinalise'),
    !isHeld(review, today) && t('reviews.notHeldYet'),
  ]);
  const gaps = present([
    missing > 0 && t('reviews.gaps.inputs', { count: missing }),
    !hasDecision(review) && t('reviews.gaps.decision'),
    !managementAttended(review, records) && t('reviews.gaps.management'),
  ]);

  return (
    <ConfirmDialog
      title={t('reviews.finaliseTitle')}
      text={t('reviews.finaliseText')}
      icon="lock-closed-outline"
      confirmLabel={t('reviews.finalise')}
      disabled={obstacles.length > 0}
      onConfirm={async () =>
        (await write((context) => [finalise(review, context)], t('reviews.finalised'))) && onClose()
      }
      onClose={onClose}
    >
      <Card>
        <Signer signature={signatureOf(actor, records)} when={longDate(today)} />
      </Card>
      {obstacles.length > 0 && <Notice tone="danger" text={obstacles.join(' ')} />}
      {gaps.length > 0 && <Notice tone="warning" text={gaps.join(' ')} />}
    </ConfirmDialog>
  );
}

export function FinaliseButton({ record }: Partial<RecordProps<'reviews'>>) {
  const { t } = useWording();
  const editor = useEditor();
  const showDialog = useShowDialog();
  if (record && isFinalised(record)) return null;

  async function ask() {
    if (await editor.save()) showDialog((close) => <FinaliseDialog reviewId={editor.id} onClose={close} />);
  }
  return (
    <Button
      icon="lock-closed-outline"
      label={t('reviews.finalise')}
      disabled={editor.readOnly}
      onPress={ask}
    />
  );
}

export function FinalisedNotice({
  record: { finalisedAt, finalisedBy, finalisedRole },
}: RecordProps<'reviews'>) {
  const { t, instant } = useWording();
  const { records } = useIsms();
  if (!finalisedAt || !finalisedRole) return null;
  const text = t('reviews.finalisedBy', {
    name: nameOf(finalisedBy, records),
    role: t(`users.roles.${finalisedRole}`),
    when: instant(finalisedAt),
  });
  return <Notice tone="success" icon="lock-closed-outline" text={text} />;
}
