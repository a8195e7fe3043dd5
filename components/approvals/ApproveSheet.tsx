import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NoteSheet } from '@/components/ui/NoteSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Signer } from '@/components/workbench/Signer';
import { useStores } from '@/context/app';
import { useWording } from '@/context/appearance';
import { useWorkspace } from '@/context/workspace';
import type { Subject } from '@/domain/approvals/approval';
import { nextVersion } from '@/domain/approvals/approve';
import { approverVerdict } from '@/domain/approvals/permission';
import { tallyControls } from '@/domain/controls/progress';
import { signatureOf } from '@/domain/organisation/signature';
import { useActor } from '@/hooks/useActor';
import { useIsms } from '@/hooks/useIsms';
import { useToast } from '@/hooks/useToast';
import { useWrite } from '@/hooks/useWrite';
import { prepareApproval } from '@/store/approvals';

export function ApproveSheet({ subject, onClose }: { subject: Subject; onClose: () => void }) {
  const { t, label, longDate, problem } = useWording();
  const { records, today } = useIsms();
  const { blobs } = useWorkspace();
  const { launch } = useStores();
  const actor = useActor();
  const write = useWrite();
  const toast = useToast();

  const entry = records.find(subject.id);
  const version = nextVersion(subject, records);
  const obstacle = approverVerdict(actor, subject, records);
  const undecided = subject.kind === 'controls' ? tallyControls(records.all('controls')).undecided : 0;
  const showError = (error: unknown) => toast.showError(t('errors.notSaved'), error);
  const sign = (note: string) =>
    prepareApproval(subject, note, records, blobs).then(
      (edits) => write(edits, t('history.approved', { version })),
      showError,
    );

  return (
    <NoteSheet
      title={t('approvals.approveVersion', { version })}
      subtitle={entry ? label(entry.kind, entry.record, records) : t(`approvals.subjects.${subject.kind}`)}
      label={t('fields.note')}
      placeholder={t('approvals.noteHint')}
      optional
      confirmLabel={t('approvals.sign')}
      blocked={obstacle !== false}
      onConfirm={sign}
      onClose={onClose}
    >
      <Card>
        <Signer signature={signatureOf(actor, records)} when={longDate(today)} />
        <Text variant="caption">{t('approvals.final')}</Text>
      </Card>
      {undecided > 0 && <Notice text={t('approvals.undecided', { count: undecided })} />}
      {obstacle && (
        <Notice
          tone="warning"
          text={problem(obstacle)}
          action={
            actor.mode === 'standalone' && (
              <Button
                variant="link"
                label={t('approvals.actAsManagement')}
                onPress={() => launch.getState().actAs('management').catch(showError)}
              />
            )
          }
        />
      )}
    </NoteSheet>
  );
}
